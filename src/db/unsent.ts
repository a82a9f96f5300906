import type { Sql } from './database';

/** Readings that the backup lacks, in one profile or in all. Practice and deleted readings never count. */
export async function countUnsent(sql: Sql, profileId?: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ unsent: number }>(
    'SELECT total(reading_count - synced_count) AS unsent FROM profiles WHERE NOT practice AND id = coalesce(?, id)',
    [profileId ?? null],
  );
  return row?.unsent ?? 0;
}
