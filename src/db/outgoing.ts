// What the server is not known to keep. Every entry gets a row here as it is added.
import type { Entry } from '../domain/journal/entry';
import type { SyncState } from '../domain/reading';
import type { Sql, Transaction } from './database';
import { entriesAt } from './journal';
import { profileKey } from './keys';

/** A profile's entries in one state, in the order in which they were added. */
export async function pageOfOutgoing(
  sql: Sql,
  profileId: string,
  state: SyncState,
  size: number,
  afterSeq = 0,
) {
  const rows = await sql.getAllAsync<{ seq: number }>(
    `SELECT seq FROM outgoing WHERE profile = ${profileKey()} AND state = ? AND seq > ? ORDER BY seq LIMIT ?`,
    [profileId, state, afterSeq, size],
  );
  const seqs = rows.map(({ seq }) => seq);
  return entriesAt(sql, seqs);
}

export const markOutgoing = (sql: Sql, seqs: readonly number[], state: SyncState) =>
  sql.runAsync('UPDATE outgoing SET state = ? WHERE seq IN (SELECT value FROM json_each(?))', [
    state,
    JSON.stringify(seqs),
  ]);

/** These came from the server, so it keeps them. A plain copy of a reading does not stand for the phone's own. */
export const confirmKept = (sql: Sql, entries: readonly Entry[]) =>
  sql.runAsync(
    `WITH kept (id, whole) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each(?))
     DELETE FROM outgoing WHERE seq IN (
       SELECT seq FROM kept CROSS JOIN entries USING (id) UNION ALL
       SELECT seq FROM kept CROSS JOIN readings USING (id) WHERE whole OR phone_id IS NULL)`,
    [JSON.stringify(entries.map(({ id, phoneId }) => [id, phoneId !== undefined]))],
  );

/** For another account, or a server that has lost data: nothing of the profile is known to be kept. */
export async function sendAllAgain(tx: Transaction, profileId: string) {
  await tx.runAsync(`DELETE FROM outgoing WHERE profile = ${profileKey()}`, [profileId]);
  for (const table of ['readings', 'entries']) {
    await tx.runAsync(
      `INSERT INTO outgoing (seq, profile) SELECT seq, profile FROM ${table} WHERE profile = ${profileKey()}`,
      [profileId],
    );
  }
}

/** What waits to be sent, in one profile or in all. The practice profile's entries never count. */
export async function countUnsent(sql: Sql, profileId?: string) {
  const [row] = await sql.getAllAsync<{ readings: number; others: number }>(
    `SELECT count(*) - count(entries.seq) AS readings, count(entries.seq) AS others
     FROM profiles CROSS JOIN outgoing ON outgoing.profile = key AND state IN ('local', 'failed')
     LEFT JOIN entries USING (seq) WHERE NOT practice AND (? IS NULL OR key = ${profileKey()})`,
    [profileId ?? null, profileId ?? null],
  );
  return row!;
}
