import type { Sql } from '../database';
import { profileKey } from '../journal/keys';

/** A value that is captured but not yet stored. It is deleted when the entry with the same id is stored. */
interface Draft {
  id: string;
  profileId: string;
  instant?: number;
}

export const saveDraft = <Shape extends Draft>(sql: Sql, draft: Shape) =>
  sql.runAsync(
    `INSERT OR REPLACE INTO drafts (id, profile, instant, body) VALUES (?, ${profileKey()}, ?, ?)`,
    [draft.id, draft.profileId, draft.instant ?? null, JSON.stringify(draft)],
  );

export const deleteDraft = (sql: Sql, id: string) => sql.runAsync('DELETE FROM drafts WHERE id = ?', [id]);

/** One that 1.0.0 left behind has the shape of a `Reading`. */
export async function oldestDraft<Shape extends Draft>(sql: Sql): Promise<Shape | null> {
  const [row] = await sql.getAllAsync<{ body: string }>(
    'SELECT body FROM drafts ORDER BY instant LIMIT 1',
    [],
  );
  return row ? (JSON.parse(row.body) as Shape) : null;
}
