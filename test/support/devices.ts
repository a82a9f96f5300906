import type { Foreground } from '../../src/platform/foreground';
import type { Storage } from '../../src/platform/storage';

export function createMemoryStorage(): Storage {
  const values = new Map<string, string>();
  return {
    read: async (key) => JSON.parse(values.get(key) ?? 'null'),
    write: async (key, value) => void values.set(key, JSON.stringify(value)),
  };
}

export function createFakeForeground(): Foreground & { set(inFront: boolean): void } {
  const listeners = new Set<(inFront: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set: (inFront) => listeners.forEach((listener) => listener(inFront)),
  };
}
