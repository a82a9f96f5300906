/** What changed on disk: a profile's lists, any other entry, or only the sync state, which changes most often. */
export type Topic = 'profiles' | 'record' | 'backup';

export function createChanges() {
  const listeners = new Set<(topics: Topic[]) => void>();
  return {
    announce: (...topics: Topic[]) => listeners.forEach((listener) => listener(topics)),
    subscribe(listener: (topics: Topic[]) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Changes = ReturnType<typeof createChanges>;
