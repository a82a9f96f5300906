import { useStore } from 'zustand';

import { languageOfName } from '../services/language';
import { useServices } from './useServices';

export const useSettings = () => useStore(useServices().settings.store);

export const useDisplay = () => useStore(useServices().language.store, ({ screens }) => screens);

/** For mail and prints, which are in the language of Settings whoever has the phone. */
export const useKitchenDisplay = () => useStore(useServices().language.store, ({ kitchen }) => kitchen);

/** Null for a name that follows Settings. */
export function useLanguageOfName() {
  const settings = useSettings();
  return (name: string) => languageOfName(settings, name);
}
