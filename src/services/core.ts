import type { Database } from '../db/database';
import { RefusedFileError } from '../domain/backup/file/format';
import type { Clock } from '../domain/basics/time';
import { createChanges, type Changes } from './changes';
import { createClockWatch, type ClockWatch } from './day/clockWatch';
import { createServerClock, type ServerClock } from './day/serverClock';
import { createJournal, type Journal } from './journal';

/** What every service is handed. */
export interface Core {
  db: Database;
  clock: Clock;
  newId(): string;
  changes: Changes;
  journal: Journal;
  watchClock: ClockWatch;
  serverClock: ServerClock;
  /** Reports a handled fault under a fixed code. The error's message never leaves the phone. */
  report(code: string, error: unknown): void;
}

export function createCore<Parts extends Omit<Core, 'changes' | 'journal' | 'watchClock' | 'serverClock'>>(
  parts: Parts,
) {
  const changes = createChanges();
  const base = { ...parts, changes, serverClock: createServerClock(parts.clock) };
  return { ...base, journal: createJournal(base), watchClock: createClockWatch(base) };
}

/** For the `catch` of a step whose failure the screen must hear of too. A cancelled step or a bad file is no fault. */
export const reportAndRethrow = (core: Core, code: string, signal?: AbortSignal) => (error: unknown) => {
  if (!signal?.aborted && !(error instanceof RefusedFileError)) core.report(code, error);
  throw error;
};
