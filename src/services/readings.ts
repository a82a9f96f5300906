import { findReading, lastResultsOn, pageOfReadings } from '../db/readings';
import { countReadings } from '../db/tallies';
import { joinNote, type ReadingCursor, type ReadingFilter } from '../domain/reading';
import type { Day } from '../domain/time';
import type { Core } from './core';

export const createReadings = ({ db, journal }: Core) => ({
  page: (filter: ReadingFilter, size: number, after?: ReadingCursor) =>
    db.run((sql) => pageOfReadings(sql, filter, size, after)),

  counts: (filter: ReadingFilter) => db.run((sql) => countReadings(sql, filter)),

  find: (id: string) => db.run((sql) => findReading(sql, id)),

  lastResults: (profileId: string, day: Day) => db.run((sql) => lastResultsOn(sql, profileId, day)),

  async addNote(id: string, ...entries: string[]) {
    const reading = await db.run((sql) => findReading(sql, id));
    if (!reading) throw new Error('The reading has been deleted.');
    await journal.add({
      kind: 'note',
      profileId: reading.profileId,
      about: id,
      text: joinNote(reading.note, ...entries),
    });
  },

  async remove(id: string) {
    const reading = await db.run((sql) => findReading(sql, id));
    if (reading) await journal.add({ kind: 'deletion', profileId: reading.profileId, about: id });
  },
});
