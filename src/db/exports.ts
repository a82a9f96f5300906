import type { ExportedReading } from '../domain/export/record';
import type { ReadingCursor, ReadingFilter } from '../domain/reading';
import type { Sql } from './database';
import { newestFirst } from './readings';

/** Every reading that is stored from now on gets a higher `seq`. */
export async function lastSeq(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ seq: number | null }>('SELECT max(seq) AS seq FROM readings', []);
  return row?.seq ?? 0;
}

export function pageToExport(sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) {
  const { clauses, params } = newestFirst(filter, after);
  return sql.getAllAsync<ExportedReading>(
    `SELECT seq, taken_at AS instant, offset_min AS offsetMin, operator_name AS userName, label, low, high,
       value, result, source, note ${clauses} LIMIT ?`,
    [...params, size],
  );
}
