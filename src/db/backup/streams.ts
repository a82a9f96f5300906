// How far this phone has read each of its profiles' streams on the server. A joined profile has one for each id.
import { UserError } from '../../domain/basics/errors';
import type { Sql, Transaction } from '../database';
import { LAST_SEQ, profileKey, wordKey } from '../journal/keys';

export interface Stream {
  id: string;
  cursor: string | null;
  restoring: number;
  restoringFrom: string | null;
  resendThrough: number;
}

export const listStreams = (sql: Sql) =>
  sql.getAllAsync<Stream>(
    `SELECT profile_ids.id, cursor, restoring, restoring_from AS restoringFrom, resend_through AS resendThrough
     FROM profile_ids JOIN profiles ON key = profile WHERE NOT practice ORDER BY restoring, key`,
    [],
  );

const AMONG = 'id IN (SELECT value FROM json_each(?))';

export const setCursor = (sql: Sql, id: string, cursor: string | null) =>
  sql.runAsync('UPDATE profile_ids SET cursor = ? WHERE id = ?', [cursor, id]);

/** A restore that has begun keeps its account. A new one is from `from`, or else from the phone's own account. */
export const markRestoring = (sql: Sql, ids: readonly string[], from: string | null = null) =>
  sql.runAsync(
    `UPDATE profile_ids SET restoring = 1,
       restoring_from = coalesce(restoring_from, ?, (SELECT server || ' ' || email FROM backup_account))
     WHERE ${AMONG}`,
    [from, JSON.stringify(ids)],
  );

export const markRestored = (sql: Sql, ids: readonly string[]) =>
  sql.runAsync(`UPDATE profile_ids SET restoring = 0, restoring_from = NULL WHERE ${AMONG}`, [
    JSON.stringify(ids),
  ]);

/** Marks the streams that the phone has gained, as by a join. Their entries are still to be fetched. */
export async function restoreNewStreams(tx: Transaction, known: Stream[]) {
  const ids = (await listStreams(tx)).map(({ id }) => id);
  const fresh = ids.filter((id) => !known.some((stream) => stream.id === id));
  await markRestoring(tx, fresh);
}

/** Until this is false the phone holds only part of the profile's record, so no day can be judged. */
export async function isRestoring(sql: Sql, profileId: string) {
  const query = `SELECT 1 FROM profile_ids WHERE restoring AND profile = ${profileKey()}`;
  return (await sql.getAllAsync(query, [profileId])).length > 0;
}

export async function refuseWhileRestoring(sql: Sql, profileId: string) {
  if (await isRestoring(sql, profileId)) throw new UserError('stillRestoring');
}

/** For another account, or a server that has lost data. Then call `resendPage` until nothing is left. */
export async function forgetStreams(tx: Transaction, ids: readonly string[]) {
  const among = [JSON.stringify(ids)];
  await tx.runAsync(
    `UPDATE profile_ids SET cursor = NULL, resend_through = ${LAST_SEQ} WHERE ${AMONG}`,
    among,
  );
  await tx.runAsync(
    `UPDATE profiles SET posted = 0 WHERE key IN (SELECT profile FROM profile_ids WHERE ${AMONG})`,
    among,
  );
}

/** Queues a page of entries to be sent again, and gives the new `resendThrough`, where a restarted app resumes. */
export async function resendPage(tx: Transaction, id: string, through: number, size: number) {
  const after = Math.max(0, through - size);
  const ofStream = { readings: `profile_id = ${wordKey()}`, entries: `body ->> 'profileId' = ?` };
  for (const [table, condition] of Object.entries(ofStream)) {
    await tx.runAsync(
      `INSERT INTO outgoing (seq, profile)
       SELECT seq, profile FROM ${table} NOT INDEXED WHERE seq > ? AND seq <= ? AND ${condition}
       ON CONFLICT DO UPDATE SET state = 'local'`,
      [after, through, id],
    );
  }
  await tx.runAsync('UPDATE profile_ids SET resend_through = ? WHERE id = ?', [after, id]);
  return after;
}
