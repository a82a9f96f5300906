import type { Charted } from '../../domain/readings/chart';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { matching } from './readings';

/** About one for every two pixels of a phone's chart. */
const COLUMNS = 150;

/**
 * What a chart of the filter needs, oldest first: the first and the last reading, every fail, and of each column
 * the highest and the lowest under each pair of limits.
 */
export function chartedReadings(sql: Sql, filter: ReadingFilter): Promise<Charted[]> {
  const { clauses, params } = matching(filter);
  // Beside min() or max(), SQLite takes the other columns from the row that has it.
  return sql.getAllAsync<Charted>(
    `WITH taken AS MATERIALIZED (SELECT seq, instant, value, low, high, result ${clauses} AND NOT deleted),
       placed AS MATERIALIZED (
         SELECT *, iif(count > 2 * ${COLUMNS}, (instant - first) * ${COLUMNS} / span, seq) AS col FROM taken,
           (SELECT count(*) AS count, min(instant) AS first, max(instant) - min(instant) + 1 AS span FROM taken)),
       kept (seq, extreme) AS (
         SELECT seq, value FROM taken WHERE result = 'F'
         UNION ALL SELECT seq, min(instant) FROM taken
         UNION ALL SELECT seq, max(instant) FROM taken
         UNION ALL SELECT seq, min(value) FROM placed GROUP BY col, low, high
         UNION ALL SELECT seq, max(value) FROM placed GROUP BY col, low, high)
     SELECT id, instant, offset_min AS offsetMin, value, low, high FROM readings
     WHERE seq IN (SELECT seq FROM kept) ORDER BY instant, ordinal, id`,
    params,
  );
}
