import { createStore } from 'zustand/vanilla';

import { readSettings, type Settings } from '../domain/basics/settings';
import type { Unit } from '../domain/basics/temperature';
import type { Storage } from '../platform/storage';

const KEY = 'settings';

export async function createSettings(storage: Storage, regionalUnit: Unit) {
  const stored = readSettings(await storage.read(KEY), regionalUnit);
  const store = createStore<Settings>(() => stored);
  return {
    store,
    /** Takes effect at once, and rejects if it could not be kept for the next start. */
    change(changes: Partial<Settings>): Promise<void> {
      store.setState(changes);
      return storage.write(KEY, store.getState());
    },
  };
}

export type SettingsService = Awaited<ReturnType<typeof createSettings>>;
