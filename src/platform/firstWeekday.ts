import { getCalendars } from 'expo-localization';

import { MONDAY } from '../domain/basics/time';

/** Sunday is 0. Both systems count from Sunday as 1. */
export function firstWeekday(): number {
  const first = getCalendars()[0].firstWeekday;
  return first ? first - 1 : MONDAY;
}
