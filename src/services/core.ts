import type { Database } from '../db/database';
import type { Clock } from '../domain/time';

/** What changed on disk. `backup` is only the sync state, which changes far more often than the rest. */
export type Topic = 'profiles' | 'readings' | 'backup';

export interface Changes {
  announce(...topics: Topic[]): void;
  subscribe(listener: (topics: Topic[]) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(topics: Topic[]) => void>();
  return {
    announce: (...topics) => listeners.forEach((listener) => listener(topics)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** What every service is handed. */
export interface Core {
  db: Database;
  clock: Clock;
  newId(): string;
  changes: Changes;
  /** Reports a handled fault under a fixed code. The error's message never leaves the phone. */
  report(code: string, error: unknown): void;
}

/** For the `catch` of a step whose failure the screen must hear of too. */
export const reportAndRethrow = (core: Core, code: string) => (error: unknown) => {
  core.report(code, error);
  throw error;
};
