import type { TFunction } from 'i18next';

import type { Unit } from '../domain/basics/temperature';
import type { DateStyle } from '../domain/basics/time';
import { tIn, type Language } from '.';

/** How words, temperatures, dates and times are shown to one reader. */
export interface Display extends DateStyle {
  language: Language;
  t: TFunction;
  unit: Unit;
}

export const createDisplay = (language: Language, unit: Unit, dates: DateStyle): Display => ({
  ...dates,
  language,
  t: tIn(language),
  unit,
});
