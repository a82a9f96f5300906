import type { Sql } from '../database';

/** Null on a phone that has had no cooling batch, which has no use for it. */
export async function clockLastSeen(sql: Sql): Promise<number | null> {
  const [phone] = await sql.getAllAsync<{ seenAt: number | null }>('SELECT seen_at AS seenAt FROM phone', []);
  return phone!.seenAt;
}

/** Writes nothing for a change of `withinMs` or less. */
export const keepClockSeen = (sql: Sql, instant: number, withinMs: number) =>
  sql.runAsync(
    `UPDATE phone SET seen_at = ?
     WHERE abs(coalesce(seen_at, 0) - ?) > ? AND EXISTS (SELECT 1 FROM batch_verdicts)`,
    [instant, instant, withinMs],
  );
