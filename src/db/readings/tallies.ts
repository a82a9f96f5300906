import type { ReadingCounts, ReadingFilter } from '../../domain/readings/reading';
import type { Day } from '../../domain/basics/time';
import type { Sql } from '../database';
import { profileKey, wordKey } from '../journal/keys';
import { matching } from './readings';

function talliesOf(filter: ReadingFilter) {
  // Tallies by item would be nearly as many as the readings, so one item's own index is walked.
  if (filter.itemId) {
    const { clauses, params } = matching(filter);
    return { source: `SELECT local_day, result, 1 AS stored, deleted ${clauses}`, params };
  }
  const {
    profileId,
    fromDay = Number.MIN_SAFE_INTEGER,
    toDay = Number.MAX_SAFE_INTEGER,
    userName = null,
  } = filter;
  return {
    source: `SELECT local_day, result, stored, deleted FROM tallies WHERE profile = ${profileKey()} AND local_day BETWEEN ? AND ?
      AND (? IS NULL OR user_name = ${wordKey()}) AND result = coalesce(?, result)`,
    params: [profileId, fromDay, toDay, userName, userName, filter.failedOnly ? 'F' : null],
  };
}

const COUNTS = `total(stored - deleted) AS total, total(stored - deleted) FILTER (WHERE result = 'F') AS failed,
  total(deleted) AS deleted, total(deleted) FILTER (WHERE result = 'F') AS deletedFailed`;

export async function countReadings(sql: Sql, filter: ReadingFilter): Promise<ReadingCounts> {
  const { source, params } = talliesOf(filter);
  const rows = await sql.getAllAsync<ReadingCounts>(`SELECT ${COUNTS} FROM (${source})`, params);
  // An aggregate always gives one row.
  return rows[0]!;
}

export async function countsByDay(sql: Sql, filter: ReadingFilter): Promise<Map<Day, ReadingCounts>> {
  const { source, params } = talliesOf(filter);
  const rows = await sql.getAllAsync<ReadingCounts & { day: Day }>(
    `SELECT local_day AS day, ${COUNTS} FROM (${source}) GROUP BY local_day`,
    params,
  );
  return new Map(rows.map(({ day, ...counts }) => [day, counts]));
}

/** The names that a profile's readings are signed with. */
export async function signedNames(sql: Sql, profileId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ text: string }>(
    `SELECT text FROM words WHERE key IN (SELECT user_name FROM tallies WHERE profile = ${profileKey()})`,
    [profileId],
  );
  return rows.map(({ text }) => text);
}
