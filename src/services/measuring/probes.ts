import type { Clock } from '../../domain/basics/time';
import type { ExportFiles } from '../../platform/exportFiles.types';
import type { Foreground } from '../../platform/foreground';
import type { Storage } from '../../platform/storage';
import { createPairableLink } from '../../probe/probeLink';
import { createMemory } from '../../probe/link/memory';
import { createPractice } from '../../probe/practice/practiceProbe';
import type { Transport } from '../../probe/transports/transport';

const KEY = 'probe';

interface ProbeParts {
  clock: Clock;
  transport: Transport;
  storage: Storage;
  foreground: Foreground;
}

/** Two links that share nothing, so that no real record can come from the practice probe. */
export async function createProbes({ clock, transport, storage, foreground }: ProbeParts) {
  const memory = createMemory(await storage.read(KEY), (remembered) => storage.write(KEY, remembered));
  const practice = createPractice(clock, foreground);
  return {
    real: createPairableLink({ clock, transport, memory, foreground }),
    practice: practice.link,
    practiceProbe: practice.probe,
  };
}

export type Probes = Awaited<ReturnType<typeof createProbes>>;

export async function shareProbeLog({ real }: Probes, files: ExportFiles) {
  const written = await files.write({
    name: 'probe-log.txt',
    mimeType: 'text/plain',
    pieces: real.logLines(),
  });
  await written.share();
}
