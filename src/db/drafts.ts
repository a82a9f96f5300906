import type { Reading } from '../domain/reading';
import type { Sql } from './database';
import { SNAPSHOT_AS_FIELDS, SNAPSHOT_COLUMNS, SNAPSHOT_SLOTS, snapshotValues } from './snapshot';

export const saveDraft = (sql: Sql, draft: Reading) =>
  sql.runAsync(
    `INSERT OR REPLACE INTO drafts (${SNAPSHOT_COLUMNS}) VALUES (${SNAPSHOT_SLOTS})`,
    snapshotValues(draft),
  );

export const deleteDraft = (sql: Sql, id: string) => sql.runAsync('DELETE FROM drafts WHERE id = ?', [id]);

export async function oldestDraft(sql: Sql): Promise<Reading | null> {
  const [draft] = await sql.getAllAsync<Reading>(
    `SELECT ${SNAPSHOT_AS_FIELDS} FROM drafts ORDER BY taken_at LIMIT 1`,
    [],
  );
  return draft ?? null;
}
