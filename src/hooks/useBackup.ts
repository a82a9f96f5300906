import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { describeEntries } from '../language/backup';
import type { Namesake } from '../services/backup/namesakes';
import { useServices, useStored } from './useServices';

export const useBackupStatus = () => useStore(useServices().backup.store);

/** What has yet to be sent, in words. It is empty when that is nothing, and undefined until it is counted. */
export function useWaiting() {
  const { t } = useTranslation();
  const { data } = useStored(
    ['profiles', 'record', 'backup'],
    ['waiting'],
    useServices().backup.countWaiting,
  );
  return data && describeEntries(data, t);
}

export function useBackedUpProfiles() {
  const { backup } = useServices();
  const { account, signIn } = useBackupStatus();
  return useStored([], ['backedUp', account, signIn], backup.listBackedUp);
}

/** For a screen that shows a profile: what other phones write arrives within a minute. */
export function useInStep() {
  const { backup } = useServices();
  useEffect(() => backup.follow(), [backup]);
}

export function useJoinPreview(namesake: Namesake | undefined) {
  const { backup } = useServices();
  const { online } = useBackupStatus();
  return useStored(['profiles'], ['joinPreview', namesake, online], async () =>
    namesake ? backup.previewJoin(namesake) : null,
  ).data;
}

export function useLimitNews(profileId: string) {
  const { backup } = useServices();
  return useStored(['profiles'], ['limitNews', profileId], () => backup.limitNews(profileId)).data;
}

/** How far this phone's clock is ahead of the server's. It is 0 unless the clock is wrong. */
export const useClockDifference = () => useStore(useServices().backup.clockDifference);
