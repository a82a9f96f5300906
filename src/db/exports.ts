import type { ExportedReading } from '../domain/export/record';
import type { Entry } from '../domain/journal/entry';
import { ownNote } from '../domain/journal/released';
import type { ReadingCursor, ReadingFilter } from '../domain/reading';
import type { Sql } from './database';
import { wordAt } from './keys';
import { AMENDMENTS, newestFirst } from './readings';

export async function pageToExport(sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) {
  const { clauses, params } = newestFirst(filter, after);
  const rows = await sql.getAllAsync<ExportedReading & { amendments: string | null }>(
    `SELECT seq, id, ordinal, instant, offset_min AS offsetMin, ${wordAt('user_name')} AS userName,
       ${wordAt('label')} AS label, low, high, value, result, ${wordAt('source')} AS source, note,
       ${AMENDMENTS} AS amendments ${clauses} LIMIT ?`,
    [...params, size],
  );
  for (const row of rows)
    if (row.amendments) row.note = ownNote(row.note, JSON.parse(row.amendments) as Entry[]);
  return rows;
}
