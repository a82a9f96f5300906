import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSql } from './sqlite';

/** A copy of the database that a release wrote, not yet opened by today's app. */
export function releasedDatabase(release: string, folder: string) {
  const copy = join(folder, 'records.db');
  copyFileSync(`test/fixtures/phone-${release}.db`, copy);
  return openSql(copy);
}

/** 1.0.0's database grown to this many readings. One in 10 has a note, one in 50 is deleted, one in 3 waits. */
export async function databaseOf100(count: number, folder: string) {
  const sql = releasedDatabase('1.0.0', folder);
  const same = `profile_id, operator_id, operator_name, item_id, label, low, high, value, result, offset_min, source,
    probe_id, probe_name`;
  sql.raw.exec(`
    WITH RECURSIVE numbers (n) AS (SELECT 5 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
    INSERT INTO readings (id, taken_at, local_day, note, deleted, sync_state, ${same})
    SELECT printf('%08x-0000-4000-8000-000000000000', n * 2654435761 % 4294967296), taken_at - n * 300000,
      (taken_at - n * 300000 + offset_min * 60000) / 86400000, iif(n % 10, NULL, 'Moved' || char(10) || n),
      n % 50 = 0, iif(n % 3, 'synced', 'local'), ${same}
    FROM numbers CROSS JOIN readings ON seq = 1 + n % 4`);
  return { sql, profileId: sql.raw.prepare('SELECT profile_id FROM readings').pluck().get() as string };
}

export const schemaOf = ({ raw }: ReturnType<typeof openSql>) =>
  raw.prepare('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name').pluck().all();
