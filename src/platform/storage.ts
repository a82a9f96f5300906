import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON values that are not records: the settings and the remembered probe. */
export interface Storage {
  /** Null when the value is absent or damaged. The caller checks its shape. */
  read(key: string): Promise<unknown>;
  write(key: string, value: unknown): Promise<void>;
}

export const deviceStorage: Storage = {
  read: (key) =>
    AsyncStorage.getItem(key)
      .then((json) => JSON.parse(json ?? 'null'))
      .catch(() => null),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
};
