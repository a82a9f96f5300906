import { batchesInQuestion } from '../../db/day/batches';
import { clockLastSeen, keepClockSeen } from '../../db/day/clockSeen';
import type { Sql } from '../../db/database';
import { insertEntries, thisPhone } from '../../db/journal/entries';
import { afterClockBack, canMeasure } from '../../domain/cooling/batch';
import type { Clock, Stamp } from '../../domain/basics/time';
import type { Changes } from '../changes';

/** A clock that keeps itself right takes steps up to this. */
const UPKEEP_MS = 5000;

interface ClockWatchParts {
  clock: Clock;
  newId(): string;
  changes: Changes;
  report(code: string, error: unknown): void;
}

/** Reads the clock. If it has been put back, that is first written into each batch that would gain by it. */
export function createClockWatch({ clock, newId, changes, report }: ClockWatchParts) {
  let last: { instant: number; monotonic: number } | undefined;

  async function tellBatches(sql: Sql, now: Stamp, lost: number) {
    const batches = (await batchesInQuestion(sql, now)).filter((batch) => canMeasure(batch, now.instant));
    if (batches.length === 0) return;
    const told = { kind: 'clockBack', ...now, phoneId: await thisPhone(sql) };
    await insertEntries(
      sql,
      batches.map((batch) => ({
        ...told,
        id: newId(),
        profileId: batch.start.profileId,
        about: batch.id,
        ...afterClockBack(batch, now.instant, lost),
      })),
    );
    changes.announce('record');
  }

  return async (sql: Sql): Promise<Stamp> => {
    const [now, monotonic] = [clock.now(), clock.monotonic()];
    try {
      // The monotonic clock stops while the phone sleeps, so it is at least this late.
      const reached = last ? last.instant + monotonic - last.monotonic : await clockLastSeen(sql);
      const lost = Math.round((reached ?? now.instant) - now.instant);
      if (lost > UPKEEP_MS) await tellBatches(sql, now, lost);
      last = { instant: now.instant, monotonic };
      await keepClockSeen(sql, now.instant, UPKEEP_MS);
    } catch (error) {
      // A full disk must not hide what is cooling. The next look tries again.
      report('clock_not_kept', error);
    }
    return now;
  };
}

export type ClockWatch = ReturnType<typeof createClockWatch>;
