import { useEffect, useState } from 'react';

import type { Preview } from '../services/backup/file/preview';
import type { Chosen } from '../services/backup/file/restore';
import type { Watch } from '../services/backup/file/watch';
import { useAwakeScreen } from './useAwakeScreen';
import { useCurrentDay } from './useCurrentDay';
import { useServices } from './useServices';
import { useStoppableAction } from './useStoppableAction';
import { useStored } from './useStored';

export type { FiledProfile } from '../services/backup/file/preview';

/** Work through a whole record, which takes minutes for a large one. A locked phone would suspend it. */
function useLongWork<Input, Outcome>(work: (input: Input, watch: Watch) => Promise<Outcome>) {
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const action = useStoppableAction((signal, input: Input) =>
    work(input, { signal, onProgress: (done, total) => setProgress({ done, total }) }).finally(() =>
      setProgress(undefined),
    ),
  );
  useAwakeScreen(action.busy);
  return { ...action, progress };
}

export const useSaveFile = () => useLongWork(useServices().backupFile.save);

export function useChosenFile() {
  const { backupFile } = useServices();
  const choosing = useLongWork((_: void, watch) => backupFile.choose(watch));
  useEffect(() => choosing.outcome?.release, [choosing.outcome]);
  return choosing;
}

export function useRestoreFile(preview: Preview) {
  const { backupFile } = useServices();
  return useLongWork((chosen: Chosen[], watch) => backupFile.restore(preview, chosen, watch));
}

export function useOnlyCopyRisk() {
  const { backupFile } = useServices();
  return useStored(['profiles', 'record', 'backup'], ['onlyCopy', useCurrentDay()], backupFile.risk).data;
}
