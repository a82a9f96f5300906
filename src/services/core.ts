import type { Database } from '../db/database';
import type { Clock } from '../domain/time';
import { createChanges, type Changes } from './changes';
import { createJournal, type Journal } from './journal';

/** What every service is handed. */
export interface Core {
  db: Database;
  clock: Clock;
  newId(): string;
  changes: Changes;
  journal: Journal;
  /** Reports a handled fault under a fixed code. The error's message never leaves the phone. */
  report(code: string, error: unknown): void;
}

export function createCore<Parts extends Omit<Core, 'changes' | 'journal'>>(parts: Parts) {
  const changes = createChanges();
  return { ...parts, changes, journal: createJournal({ ...parts, changes }) };
}

/** For the `catch` of a step whose failure the screen must hear of too. */
export const reportAndRethrow = (core: Core, code: string) => (error: unknown) => {
  core.report(code, error);
  throw error;
};
