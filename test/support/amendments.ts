import { randomUUID } from 'node:crypto';

import type { Sql } from '../../src/db/database';
import { insertEntries } from '../../src/db/journal/entries';
import type { Entry } from '../../src/domain/journal/entry';
import type { Reading } from '../../src/domain/readings/reading';

/** An entry about a reading, made a minute after it. */
export const anAmendment = (reading: Reading, fields: Pick<Entry, 'kind'> & Partial<Entry>): Entry => ({
  id: randomUUID(),
  profileId: reading.profileId,
  instant: reading.instant + 60_000,
  offsetMin: reading.offsetMin,
  by: 'Late shift',
  about: reading.id,
  ...fields,
});

export const addNote = (sql: Sql, reading: Reading, text: string) =>
  insertEntries(sql, [anAmendment(reading, { kind: 'note', text })]);

export const markDeleted = (sql: Sql, reading: Reading) =>
  insertEntries(sql, [anAmendment(reading, { kind: 'deletion', reason: 'Duplicate' })]);
