import type { ExportFiles } from '../../platform/exportFiles.types';
import type { Storage } from '../../platform/storage';
import { createLink, type LinkParts } from '../../probe/link/link';
import { createMemory } from '../../probe/link/memory';
import { createProbeLog } from '../../probe/log';
import { createPairing } from '../../probe/pairing/pairing';
import { createPractice } from '../../probe/practice/practiceProbe';

const KEY = 'probe';

type ProbeParts = Omit<LinkParts, 'memory'> & { storage: Storage };

/** Two links that share nothing, so that no real record can come from the practice probe. */
export async function createProbes({ clock, transport, storage, foreground }: ProbeParts) {
  const memory = createMemory(await storage.read(KEY), (remembered) => storage.write(KEY, remembered));
  const log = createProbeLog(clock, transport);
  const parts = { clock, transport: log.transport, memory, foreground };
  const link = createLink(parts);
  link.store.subscribe(log.noteState);
  const practice = createPractice(clock, foreground);
  return {
    real: { ...link, pairing: createPairing(link, parts), logLines: log.lines },
    practice: practice.link,
    practiceProbe: practice.probe,
  };
}

export type Probes = Awaited<ReturnType<typeof createProbes>>;

export async function shareProbeLog({ real }: Probes, files: ExportFiles) {
  const file = await files.write({ name: 'probe-log.txt', mimeType: 'text/plain', pieces: real.logLines() });
  await file.share();
}
