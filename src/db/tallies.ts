import type { ReadingCounts, ReadingFilter } from '../domain/reading';
import type { Sql } from './database';

export async function countReadings(sql: Sql, filter: ReadingFilter): Promise<ReadingCounts> {
  const { profileId, fromDay = Number.MIN_SAFE_INTEGER, toDay = Number.MAX_SAFE_INTEGER } = filter;
  const rows = await sql.getAllAsync<ReadingCounts>(
    `SELECT total(stored - deleted) AS total, total(stored - deleted) FILTER (WHERE result = 'F') AS failed,
            total(deleted) AS deleted, total(deleted) FILTER (WHERE result = 'F') AS deletedFailed
     FROM tallies
     WHERE profile_id = ? AND local_day BETWEEN ? AND ? AND operator_id = coalesce(?, operator_id)
       AND result = coalesce(?, result)`,
    [profileId, fromDay, toDay, filter.userId ?? null, filter.failedOnly ? 'F' : null],
  );
  // An aggregate always gives one row.
  return rows[0]!;
}
