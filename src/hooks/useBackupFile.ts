import { useEffect, useEffectEvent } from 'react';

import type { OfferedFile } from '../services/backup/file';
import type { Preview } from '../services/backup/file/preview';
import type { Chosen } from '../services/backup/file/restore';
import { useCurrentDay } from './useDay';
import { useLongAction } from './useLongAction';
import { useServices, useStored } from './useServices';

export type { OfferedFile };
export type { FiledProfile } from '../services/backup/file/preview';

export const useSaveFile = () => useLongAction(useServices().backupFile.save);

/** A file that is `offered` is checked at once. */
export function useChosenFile(offered?: OfferedFile) {
  const { backupFile } = useServices();
  const choosing = useLongAction((given: OfferedFile | undefined, watch) => backupFile.choose(watch, given));
  useEffect(() => choosing.outcome?.release, [choosing.outcome]);
  const check = useEffectEvent(choosing.run);
  useEffect(() => offered && check(offered), [offered]);
  return choosing;
}

export function useRestoreFile(preview: Preview) {
  const { backupFile } = useServices();
  return useLongAction((chosen: Chosen[], watch) => backupFile.restore(preview, chosen, watch));
}

export function useOnlyCopyRisk() {
  const { backupFile } = useServices();
  return useStored(['profiles', 'record', 'backup'], ['onlyCopy', useCurrentDay()], backupFile.risk).data;
}
