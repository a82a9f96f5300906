// What a list that is already on screen needs to bring itself up to date.
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { matching, selectReadings } from './readings';

/** The instants of the readings that were stored or amended after `seq`, and of the others in their fails. */
export async function instantsChangedAfter(sql: Sql, seq: number): Promise<number[]> {
  const rows = await sql.getAllAsync<{ instant: number }>(
    `WITH changed (id) AS (
       SELECT coalesce(about, id) FROM readings WHERE seq > ?
       UNION ALL SELECT coalesce(readings.about, readings.id)
         FROM entries NOT INDEXED CROSS JOIN readings ON readings.id = entries.about WHERE entries.seq > ?)
     SELECT instant FROM readings WHERE id IN changed UNION SELECT instant FROM readings WHERE about IN changed`,
    [seq, seq],
  );
  return rows.map(({ instant }) => instant);
}

/** Whether an entry after `seq` may have moved readings to another profile or item. */
export async function regroupedAfter(sql: Sql, seq: number): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM entries WHERE seq > ? AND kind IN ('edit', 'join') LIMIT 1`,
    [seq],
  );
  return rows.length > 0;
}

/** The filter's readings at these instants, in no order. */
export function readingsAt(sql: Sql, filter: ReadingFilter, instants: readonly number[]) {
  const { clauses, params } = matching(filter);
  return selectReadings(sql, `${clauses} AND NOT deleted AND instant IN (SELECT value FROM json_each(?))`, [
    ...params,
    JSON.stringify(instants),
  ]);
}

/** Those of every profile that were stored after `seq`. */
export const readingsAfter = (sql: Sql, seq: number) =>
  selectReadings(sql, 'FROM readings NOT INDEXED WHERE seq > ?', [seq]);
