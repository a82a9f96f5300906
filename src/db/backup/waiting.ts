// What waits to be sent. Each new entry gets a row in `outgoing`, which stays until the server sends the entry back.
import type { Entry } from '../../domain/journal/entry';
import type { SyncState } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { entriesAt } from '../journal/journal';
import { profileKey } from '../journal/keys';

/** What waits in every profile but the practice one, in the order in which it was added. */
export async function pageOfWaiting(sql: Sql, afterSeq: number, size: number) {
  const rows = await sql.getAllAsync<{ seq: number }>(
    `SELECT due.seq FROM profiles CROSS JOIN json_each('["local", "failed"]') AS states CROSS JOIN outgoing AS due
     WHERE NOT practice AND due.seq IN (
       SELECT seq FROM outgoing WHERE profile = profiles.key AND state = states.value AND seq > ? ORDER BY seq LIMIT ?)
     ORDER BY due.seq LIMIT ?`,
    [afterSeq, size, size],
  );
  const seqs = rows.map(({ seq }) => seq);
  return seqs.length > 0 ? entriesAt(sql, seqs) : [];
}

/** Maps each id of the profiles that `POST /profiles` has yet to name to that profile's id on this phone. */
export async function findUnposted(sql: Sql) {
  const rows = await sql.getAllAsync<{ id: string; own: string }>(
    `SELECT profile_ids.id, profiles.id AS own FROM profile_ids JOIN profiles ON key = profile WHERE NOT posted`,
    [],
  );
  return new Map(rows.map(({ id, own }) => [id, own]));
}

export const markPosted = (sql: Sql, profileId: string) =>
  sql.runAsync(`UPDATE profiles SET posted = 1 WHERE key = ${profileKey()}`, [profileId]);

export const setSyncState = (sql: Sql, seqs: readonly number[], state: SyncState) =>
  sql.runAsync('UPDATE outgoing SET state = ? WHERE seq IN (SELECT value FROM json_each(?))', [
    state,
    JSON.stringify(seqs),
  ]);

/** For entries that the server gave ahead of the cursor: they stay until they come back in their turn. */
export const markSyncedAfter = (sql: Sql, seq: number) =>
  sql.runAsync(`UPDATE outgoing SET state = 'synced' WHERE seq > ?`, [seq]);

/** These came from the server, so it keeps them. */
export const confirmKept = (sql: Sql, entries: readonly Entry[]) =>
  sql.runAsync(
    `WITH kept (id) AS MATERIALIZED (SELECT value FROM json_each(?))
     DELETE FROM outgoing WHERE seq IN (
       SELECT seq FROM kept CROSS JOIN entries USING (id) UNION ALL SELECT seq FROM kept CROSS JOIN readings USING (id))`,
    [JSON.stringify(entries.map(({ id }) => id))],
  );

/** After a complete fetch, what the server accepted and did not send back is lost, so it waits again. Gives how many. */
export async function sendUnconfirmedAgain(sql: Sql, most: number) {
  const { changes } = await sql.runAsync(
    `UPDATE outgoing SET state = 'local' WHERE seq IN (
       SELECT seq FROM profiles CROSS JOIN outgoing ON profile = key AND state = 'synced' LIMIT ?)`,
    [most],
  );
  return changes;
}

/** What waits to be sent, in one profile or in all. The practice profile's entries never count. */
export async function countWaiting(sql: Sql, profileId?: string) {
  const [row] = await sql.getAllAsync<{ readings: number; others: number }>(
    `SELECT coalesce(sum(waiting - waiting_others), 0) AS readings, coalesce(sum(waiting_others), 0) AS others
     FROM profiles WHERE NOT practice AND (? IS NULL OR key = ${profileKey()})`,
    [profileId ?? null, profileId ?? null],
  );
  return row!;
}
