import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
    strictInterpolationChecks: true;
  }
}

export const CATALOGUES = { en, es };
export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];

/** "es-MX" is Spanish. A language that the app lacks gets English. */
export const languageOf = (tag: string): Language =>
  LANGUAGES.find((language) => language === tag.split('-')[0]) ?? 'en';

/** A language's name for itself, which its speakers can find on any screen. */
export const nameLanguage = (language: Language) => tIn(language)('common.languageName');

/** Its current language is the one that the screens show. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: CATALOGUES[code] }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Screens draw text, and the prints escape whole sentences.
  interpolation: { escapeValue: false },
});

// Hermes has no plural rules, so i18next uses this one there. Browsers would want a third Spanish form for a million.
i18n.services.pluralResolver.getSuffix = (_: string, count: number) => (count === 1 ? '_one' : '_other');

// The point is the decimal sign in every language, so it may not also mark thousands.
i18n.services.formatter?.add('number', (value: number) => value.toLocaleString('en'));

// Spanish says "a la 1:00", but "a las 2:00".
i18n.services.formatter?.add(
  'withArticle',
  (time: string) => `${/^0?1\D/.test(time) ? 'la' : 'las'} ${time}`,
);

export const tIn = (language: Language) => i18n.getFixedT(language);
