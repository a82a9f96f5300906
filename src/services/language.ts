import { createStore } from 'zustand/vanilla';

import { memoize } from '../domain/basics/memoize';
import type { Settings } from '../domain/basics/settings';
import type { Unit } from '../domain/basics/temperature';
import { nameKey } from '../domain/basics/text';
import type { DateStyle } from '../domain/basics/time';
import { languageOf, type Language } from '../language';
import { createDisplay } from '../language/display';
import type { CurrentUser } from './measuring/currentUser';
import type { SettingsService } from './settings';

export interface Region {
  language: Language;
  dateStyleIn(language: Language): DateStyle;
}

export const kitchenLanguage = ({ language }: Settings, region: Region) =>
  language ? languageOf(language) : region.language;

/** It goes by the name, so it holds in every profile. */
export function languageOfName({ nameLanguages }: Settings, name: string): Language | null {
  const language = new Map(nameLanguages).get(nameKey(name));
  return language ? languageOf(language) : null;
}

export function createLanguage(region: Region, settings: SettingsService, currentUser: CurrentUser) {
  // A new display would redraw every screen, so each is made once.
  const displaysIn = memoize((language: Language) =>
    memoize((unit: Unit) => createDisplay(language, unit, region.dateStyleIn(language))),
  );

  function displays() {
    const chosen = settings.store.getState();
    const { user } = currentUser.store.getState();
    const ofKitchen = kitchenLanguage(chosen, region);
    const ofUser = user && languageOfName(chosen, user.name);
    return {
      /** In the language of whoever has the phone. */
      screens: displaysIn(ofUser ?? ofKitchen)(chosen.unit),
      /** In the language of Settings, for what others read: mail, prints and reminders. */
      kitchen: displaysIn(ofKitchen)(chosen.unit),
    };
  }

  const store = createStore(displays);
  settings.store.subscribe(() => store.setState(displays));
  currentUser.store.subscribe(() => store.setState(displays));

  return {
    store,
    /** With null, the name follows Settings again. */
    chooseFor(name: string, language: Language | null) {
      const byName = new Map(settings.store.getState().nameLanguages);
      if (language) byName.set(nameKey(name), language);
      else byName.delete(nameKey(name));
      return settings.change({ nameLanguages: [...byName] });
    },
  };
}

export type LanguageService = ReturnType<typeof createLanguage>;
