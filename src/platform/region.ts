import { getCalendars, getLocales } from 'expo-localization';

import type { Unit } from '../domain/basics/temperature';
import { createDateStyle } from '../domain/basics/time';
import { languageOf, type Language } from '../language';
import { firstWeekday } from './firstWeekday';

export const regionalUnit = (): Unit => (getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C');

export function phoneRegion() {
  const { languageTag, regionCode } = getLocales()[0];
  const language = languageOf(languageTag);
  return {
    language,
    /** Another language keeps the phone's country, and so its clock and its week. */
    dateStyleIn: (shown: Language) =>
      createDateStyle(
        shown === language ? languageTag : [shown, regionCode].filter(Boolean).join('-'),
        getCalendars()[0].uses24hourClock,
        firstWeekday(),
      ),
  };
}
