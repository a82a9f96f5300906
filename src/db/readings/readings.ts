import { UserError } from '../../domain/basics/errors';
import type { Entry } from '../../domain/journal/entry';
import { ownNote } from '../../domain/journal/amendments';
import type { Reading, ReadingCursor, ReadingFilter, StoredReading } from '../../domain/readings/reading';
import type { Sql, SqlValue } from '../database';
import { instantsOf } from '../journal/entries';
import { LAST_SEQ, profileKey, wordAt, wordKey } from '../journal/keys';
import { fromRow, insertReadingRows, readingFields, type ReadingRow } from './readingRows';

export const LOCATION = `coalesce(${wordAt('readings.location')},
  (SELECT first_location FROM projections WHERE profile = readings.profile))`;

/** Null, or a JSON list of the entries about a reading. */
const AMENDMENTS = `iif(amended,
  (SELECT '[' || group_concat(body) || ']' FROM entries WHERE entries.about = readings.id), NULL)`;

const STORED_FIELDS = `${readingFields({
  profileId: '(SELECT id FROM profiles WHERE key = readings.profile)',
  itemId: wordAt('item'),
  location: LOCATION,
})}, seq, ${AMENDMENTS} AS amendments,
  coalesce((SELECT state FROM outgoing WHERE outgoing.seq = readings.seq), 'synced') AS syncState`;

/** The readings that the clauses pick, from FROM on, under the present ids of their profile and item. */
export async function selectReadings(sql: Sql, clauses: string, params: SqlValue[]) {
  const rows = await sql.getAllAsync<ReadingRow & { amendments: string | null }>(
    `SELECT ${STORED_FIELDS} ${clauses}`,
    params,
  );
  return rows.map((row) => {
    const amendments = JSON.parse(row.amendments ?? '[]') as Entry[];
    return {
      ...fromRow(row),
      amendments,
      note: ownNote(row.note as string | null, amendments),
    } as StoredReading;
  });
}

/** Stores a reading that this phone took, and removes its draft. Safe to repeat: a retry cannot store it twice. */
export async function insertReading(sql: Sql, reading: Reading) {
  const [here] = await sql.getAllAsync<{ phoneId: string; location: string; ordinal: number }>(
    `SELECT phone.id AS phoneId, location, ${LAST_SEQ} + 1 AS ordinal
     FROM phone, projections WHERE profile = ${profileKey()}`,
    [reading.profileId],
  );
  if (!here) throw new UserError('profileDeleted');
  await insertReadingRows(sql, [{ ...here, ...reading, kind: 'reading' }]);
}

/** The FROM and WHERE clauses for a filter's readings that come after a cursor. Deleted ones are among them. */
export function matching(filter: ReadingFilter, after?: ReadingCursor, index?: string) {
  const { profileId, fromDay, toDay, userName, itemId, failedOnly } = filter;
  const conditions: string[] = [];
  const params: SqlValue[] = [];
  const where = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    params.push(...values);
  };

  where(`profile = ${profileKey()}`, profileId);
  if (userName !== undefined) where(`user_name = ${wordKey()}`, userName);
  if (itemId) where(`item = ${wordKey()}`, itemId);
  if (failedOnly) where(`result = 'F'`);
  // The bounds on the instant only narrow the walk through the index; local_day decides.
  if (fromDay !== undefined) where('local_day >= ? AND instant >= ?', fromDay, instantsOf(fromDay).first);
  if (toDay !== undefined) where('local_day <= ?', toDay);
  if (after)
    where(
      'instant <= ? AND (instant < ? OR (ordinal, readings.id) < (?, ?))',
      after.instant,
      after.instant,
      after.ordinal,
      after.id,
    );
  else if (toDay !== undefined) where('instant <= ?', instantsOf(toDay).last);

  const shape = itemId ? 'item' : userName === undefined ? 'time' : 'user';
  const walked = index ?? `${failedOnly ? 'failures' : 'readings'}_by_${shape}`;
  return { clauses: `FROM readings INDEXED BY ${walked} WHERE ${conditions.join(' AND ')}`, params };
}

/** An order that every phone agrees on. */
const NEWEST_FIRST = 'ORDER BY instant DESC, ordinal DESC, readings.id DESC';

/** The clauses for the readings that a filter lists. */
export function listingClauses(filter: ReadingFilter, after?: ReadingCursor) {
  const { clauses, params } = matching(filter, after);
  return { clauses: `${clauses} AND NOT deleted ${NEWEST_FIRST}`, params };
}

export function pageOfReadings(sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) {
  const { clauses, params } = listingClauses(filter, after);
  return selectReadings(sql, `${clauses} LIMIT ?`, [...params, size]);
}

export function deletedReadings(sql: Sql, filter: ReadingFilter) {
  const { clauses, params } = matching(filter, undefined, 'deleted_by_time');
  return selectReadings(sql, `${clauses} AND deleted ${NEWEST_FIRST}`, params);
}
