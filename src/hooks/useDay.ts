import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { dayOf, MINUTE_MS, type Day } from '../domain/basics/time';
import { useServices } from './useServices';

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
  const { day } = useServices();
  return useClockQuery(['olderFails', profileId, most], () => day.olderFails(profileId, most));
}

export function useLastWorkingDay(profileId: string) {
  const { day } = useServices();
  return useClockQuery(['lastWorkingDay', profileId], () => day.lastWorkingDay(profileId));
}

/** Today by the phone's clock, kept right over midnight and over a return from the background. */
export function useCurrentDay(): Day {
  const { clock, foreground } = useServices();
  const [day, setDay] = useState(() => dayOf(clock.now()));
  useEffect(() => {
    const look = () => setDay(dayOf(clock.now()));
    const timer = setInterval(look, MINUTE_MS);
    const stop = foreground.subscribe(look);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, foreground]);
  return day;
}
