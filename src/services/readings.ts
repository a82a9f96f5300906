import { findReading, lastResultsOn, markDeleted, pageOfReadings, setNote } from '../db/readings';
import { countReadings } from '../db/tallies';
import { joinNote, type ReadingCursor, type ReadingFilter } from '../domain/reading';
import type { Day } from '../domain/time';
import type { Core } from './core';

export const createReadings = ({ db, changes }: Core) => ({
  page: (filter: ReadingFilter, size: number, after?: ReadingCursor) =>
    db.run((sql) => pageOfReadings(sql, filter, size, after)),

  counts: (filter: ReadingFilter) => db.run((sql) => countReadings(sql, filter)),

  find: (id: string) => db.run((sql) => findReading(sql, id)),

  lastResults: (profileId: string, day: Day) => db.run((sql) => lastResultsOn(sql, profileId, day)),

  /** The note is the only part of a reading that can change, and it only grows. */
  async addNote(id: string, ...entries: string[]) {
    await db.transaction(async (sql) => {
      const reading = await findReading(sql, id);
      if (!reading) throw new Error('The reading has been deleted.');
      await setNote(sql, id, joinNote(reading.note, ...entries));
    });
    changes.announce('readings');
  },

  async remove(id: string) {
    await db.run((sql) => markDeleted(sql, id));
    changes.announce('readings');
  },
});
