import type { Day } from '../domain/basics/time';
import { useServices, useStored } from './useServices';

/** The last test of a probe or, for a null, of a thermometer whose values are typed. */
export function useLastAccuracyTest(profileId: string, probeId: string | null) {
  const { accuracy } = useServices();
  return useStored(['record'], ['lastCheck', profileId, probeId], () => accuracy.last(profileId, probeId))
    .data;
}

export function useAccuracyTestsOn(profileId: string, day: Day) {
  const { accuracy } = useServices();
  return useStored(['record'], ['checksOn', profileId, day], () => accuracy.madeOn(profileId, day));
}
