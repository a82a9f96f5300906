import type { Unit } from '../../src/domain/basics/temperature';
import { createDateStyle } from '../../src/domain/basics/time';
import { tIn, type Language } from '../../src/language';
import { createDisplay } from '../../src/language/display';
import type { Region } from '../../src/services/language';

export const english = tIn('en');
export const spanish = tIn('es');

/** An English phone on the 24-hour clock. */
export const REGION: Region = {
  language: 'en',
  dateStyleIn: (language) => createDateStyle({ en: 'en-GB', es: 'es-US' }[language], true),
};

export const displayIn = (language: Language, unit: Unit = 'C') =>
  createDisplay(language, unit, REGION.dateStyleIn(language));
