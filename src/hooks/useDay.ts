import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { dayOf, type Day } from '../domain/basics/time';
import type { TaskRef } from '../domain/measuring/task';
import { useServices, useStored } from './useServices';

/** Stored data that the clock changes too. A screen that lies under another catches up when it is seen again. */
export function useClockQuery<Data>(queryKey: unknown[], queryFn: () => Promise<Data>) {
  const { day } = useServices();
  const queries = useQueryClient();
  const age = useEffectEvent(() => void queries.invalidateQueries({ queryKey }, { cancelRefetch: false }));
  useEffect(() => day.onTick(age), [day]);
  return useQuery({
    queryKey,
    queryFn,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    meta: { topics: ['profiles', 'record'] },
  });
}

export function useAgenda(profileId: string) {
  const { day } = useServices();
  return useClockQuery(['agenda', profileId], () => day.agenda(profileId));
}

export function useDays(profileId: string, fromDay: Day, toDay: Day) {
  const { day } = useServices();
  return useClockQuery(['days', profileId, fromDay, toDay], () => day.days(profileId, fromDay, toDay));
}

export function useOlderFails(profileId: string, most: number) {
  const { day, batches } = useServices();
  return useClockQuery(['olderFails', profileId, most], async () => ({
    fails: await day.olderFails(profileId, most),
    batches: await batches.olderFails(profileId, most),
  }));
}

export function useLastWorkingDay(profileId: string) {
  const { day } = useServices();
  return useClockQuery(['lastWorkingDay', profileId], () => day.lastWorkingDay(profileId));
}

/** Today by the phone's clock, kept right over midnight and over a return from the background. */
export function useCurrentDay(): Day {
  const { clock, day } = useServices();
  return useSyncExternalStore(day.onTick, () => dayOf(clock.now()));
}

/** The last test of a probe or, for a null, of a thermometer whose values are typed. */
export function useLastAccuracyTest(profileId: string, probeId: string | null) {
  const { day } = useServices();
  return useStored(['record'], ['lastTest', profileId, probeId], () => day.lastTest(profileId, probeId)).data;
}

/** Goes back to the Measure that this screen was opened from, or puts one in this screen's place. */
export function useStartTask(profileId: string) {
  const navigation = useNavigation<ScreenProps<'Today'>['navigation']>();
  return (task: TaskRef) => navigation.popTo('Measure', { profileId, task });
}
