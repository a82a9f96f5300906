import type { Result } from '../domain/limits';
import type { Reading, ReadingCursor, ReadingFilter, StoredReading } from '../domain/reading';
import { DAY_MS, dayOf, MINUTE_MS, WIDEST_OFFSET_MIN, type Day } from '../domain/time';
import type { Sql, SqlValue } from './database';
import { SNAPSHOT_AS_FIELDS, SNAPSHOT_COLUMNS, SNAPSHOT_SLOTS, snapshotValues } from './snapshot';

const STORED_AS_FIELDS = `${SNAPSHOT_AS_FIELDS}, seq, sync_state AS syncState`;

const WIDEST_OFFSET_MS = WIDEST_OFFSET_MIN * MINUTE_MS;

/** Also removes the draft of the same id. Safe to repeat, so a retry cannot store a reading twice. */
export const insertReading = (sql: Sql, reading: Reading) =>
  sql.runAsync(
    `INSERT INTO readings (${SNAPSHOT_COLUMNS}, local_day) VALUES (${SNAPSHOT_SLOTS}, ?) ON CONFLICT (id) DO NOTHING`,
    [...snapshotValues(reading), dayOf(reading)],
  );

/** The FROM, WHERE and ORDER BY clauses for a filter's readings, newest first, that come after a cursor. */
export function newestFirst(
  filter: ReadingFilter,
  after?: ReadingCursor,
): { clauses: string; params: SqlValue[] } {
  const { profileId, fromDay, toDay, userId, failedOnly } = filter;
  const conditions = ['NOT deleted'];
  const params: SqlValue[] = [];
  const where = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    params.push(...values);
  };

  where('profile_id = ?', profileId);
  if (userId) where('operator_id = ?', userId);
  if (failedOnly) where(`result = 'F'`);
  // The bounds on taken_at only narrow the walk through the index; local_day decides.
  if (fromDay !== undefined)
    where('local_day >= ? AND taken_at >= ?', fromDay, fromDay * DAY_MS - WIDEST_OFFSET_MS);
  if (toDay !== undefined) where('local_day <= ?', toDay);
  if (after) where('taken_at <= ? AND (taken_at < ? OR seq < ?)', after.instant, after.instant, after.seq);
  else if (toDay !== undefined) where('taken_at < ?', (toDay + 1) * DAY_MS + WIDEST_OFFSET_MS);

  const index = `${failedOnly ? 'failures' : 'readings'}_by_${userId ? 'operator' : 'time'}`;
  return {
    clauses: `FROM readings INDEXED BY ${index} WHERE ${conditions.join(' AND ')} ORDER BY taken_at DESC, seq DESC`,
    params,
  };
}

const unamended = (row: StoredReading): StoredReading => ({ ...row, amendments: [] });

export async function pageOfReadings(sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) {
  const { clauses, params } = newestFirst(filter, after);
  return (
    await sql.getAllAsync<StoredReading>(`SELECT ${STORED_AS_FIELDS} ${clauses} LIMIT ?`, [...params, size])
  ).map(unamended);
}

export async function findReading(sql: Sql, id: string): Promise<StoredReading | null> {
  const [reading] = await sql.getAllAsync<StoredReading>(
    `SELECT ${STORED_AS_FIELDS} FROM readings WHERE id = ? AND NOT deleted`,
    [id],
  );
  return reading ? unamended(reading) : null;
}

export async function newestInstant(sql: Sql, profileId: string): Promise<number | null> {
  const { clauses, params } = newestFirst({ profileId });
  const [newest] = await sql.getAllAsync<{ taken_at: number }>(`SELECT taken_at ${clauses} LIMIT 1`, params);
  return newest?.taken_at ?? null;
}

/** Each item's last result on that day, by item id. */
export async function lastResultsOn(sql: Sql, profileId: string, day: Day): Promise<Map<string, Result>> {
  const { clauses, params } = newestFirst({ profileId, fromDay: day, toDay: day });
  const rows = await sql.getAllAsync<{ item_id: string; result: Result }>(
    `SELECT item_id, result ${clauses}`,
    params,
  );
  return new Map(rows.reverse().map((row) => [row.item_id, row.result]));
}

// A new revision tells an upload under way that it is already out of date.
const SEND_AGAIN = `sync_state = 'local', revision = revision + 1`;

export const setNote = (sql: Sql, id: string, note: string | null) =>
  sql.runAsync(`UPDATE readings SET note = ?, ${SEND_AGAIN} WHERE id = ?`, [note, id]);

export const markDeleted = (sql: Sql, id: string) =>
  sql.runAsync(`UPDATE readings SET deleted = 1, ${SEND_AGAIN} WHERE id = ? AND NOT deleted`, [id]);
