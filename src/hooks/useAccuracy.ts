import type { Day } from '../domain/basics/time';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** The last check of a probe or, for a null, of a thermometer whose values are typed. */
export function useLastCheck(profileId: string, probeId: string | null) {
  const { accuracy } = useServices();
  return useStored(['record'], ['lastCheck', profileId, probeId], () => accuracy.last(profileId, probeId))
    .data;
}

export function useChecksOn(profileId: string, day: Day) {
  const { accuracy } = useServices();
  return useStored(['record'], ['checksOn', profileId, day], () => accuracy.madeOn(profileId, day));
}
