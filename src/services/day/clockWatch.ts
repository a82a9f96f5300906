import { batchesInQuestion, clockLastSeen, keepClockSeen } from '../../db/day/batches';
import type { Sql } from '../../db/database';
import { insertEntries, thisPhone } from '../../db/journal/entries';
import { afterClockBack, canMeasure } from '../../domain/cooling/batch';
import { MOST_CLOCK_DIFFERENCE_MS, type Clock, type Stamp } from '../../domain/basics/time';
import type { Changes } from '../changes';
import type { ServerClock } from './serverClock';

/** A phone corrects its own clock by steps of up to this. */
const UPKEEP_MS = 5000;

interface ClockWatchParts {
  clock: Clock;
  newId(): string;
  changes: Changes;
  serverClock: ServerClock;
  report(code: string, error: unknown): void;
}

/**
 * Reads the clock. If it has been put back, that is first written into each batch that would gain time by it. This is
 * the only guard of a phone that has no server to compare its clock with.
 */
export function createClockWatch({ clock, newId, changes, serverClock, report }: ClockWatchParts) {
  let last: { instant: number; monotonic: number; serverTime: number } | undefined;

  async function tellBatches(sql: Sql, now: Stamp, lost: number) {
    const phoneId = await thisPhone(sql);
    // Correcting a fast clock must not shorten a batch that another phone started at the true time.
    const putRight =
      last && last.serverTime < last.instant && now.instant > last.serverTime - MOST_CLOCK_DIFFERENCE_MS;
    const batches = (await batchesInQuestion(sql, now)).filter(
      (batch) => canMeasure(batch, now.instant) && !(putRight && batch.timedFrom.phoneId !== phoneId),
    );
    if (batches.length === 0) return;
    const told = { kind: 'clockBack', ...now, phoneId };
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
      last = { instant: now.instant, monotonic, serverTime: serverClock.timeAt(now.instant) };
      await keepClockSeen(sql, now.instant, UPKEEP_MS);
    } catch (error) {
      // A full disk must not hide what is cooling. The next look tries again.
      report('clock_not_kept', error);
    }
    return now;
  };
}

export type ClockWatch = ReturnType<typeof createClockWatch>;
