import { useEffect, useState } from 'react';

import { dayOf, MINUTE_MS, type Day } from '../domain/basics/time';
import { useServices } from './useServices';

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
