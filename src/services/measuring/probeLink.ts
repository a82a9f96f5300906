import type { ExportFiles } from '../../platform/exportFiles.types';
import type { Storage } from '../../platform/storage';
import { createLink, type LinkParts } from '../../probe/link/link';
import { createMemory } from '../../probe/link/memory';
import { createProbeLog } from '../../probe/log';
import { createPairing } from '../../probe/pairing/pairing';

const KEY = 'probe';

type ProbeParts = Omit<LinkParts, 'memory'> & { storage: Storage };

/** The phone's one link to a probe, which every profile shares. */
export async function createProbeLink({ clock, transport, storage, foreground }: ProbeParts) {
  const memory = createMemory(await storage.read(KEY), (remembered) => storage.write(KEY, remembered));
  const log = createProbeLog(clock, transport);
  const parts = { clock, transport: log.transport, memory, foreground };
  const link = createLink(parts);
  link.store.subscribe(log.noteState);
  return { ...link, pairing: createPairing(link, parts), logLines: log.lines };
}

export async function shareProbeLog(lines: string[], files: ExportFiles) {
  const file = await files.write({ name: 'probe-log.txt', mimeType: 'text/plain', pieces: lines });
  await file.share();
}
