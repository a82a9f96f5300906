import { sameAccount, type BackupAccount } from '../domain/signIn';
import type { Sql } from './database';

interface BoundAccount extends BackupAccount {
  signedIn: number;
  witnessId: string | null;
  requeueThrough: number;
}

export async function findAccount(sql: Sql): Promise<BoundAccount | null> {
  const [account] = await sql.getAllAsync<BoundAccount>(
    `SELECT server, email, signed_in AS signedIn, witness_id AS witnessId, requeue_through AS requeueThrough
     FROM backup_account`,
    [],
  );
  return account ?? null;
}

/** Call it inside a transaction. What another account holds counts for nothing with this one. */
export async function bindAccount(sql: Sql, account: BackupAccount) {
  const before = await findAccount(sql);
  await sql.runAsync(
    `INSERT INTO backup_account (only_row, server, email, signed_in) VALUES (1, ?, ?, 1)
     ON CONFLICT DO UPDATE SET server = excluded.server, email = excluded.email, signed_in = 1`,
    [account.server, account.email],
  );
  if (before && !sameAccount(before, account)) await forgetWhatWasSent(sql);
  // With no reading to ask after, the phone can't tell whether the server still has the profiles.
  else if (!before?.witnessId) await requeueProfiles(sql);
}

export const markSignedOut = (sql: Sql) => sql.runAsync('UPDATE backup_account SET signed_in = 0', []);

const requeueProfiles = (sql: Sql) =>
  sql.runAsync('UPDATE profiles SET remote_id = NULL, synced_revision = 0', []);

/** Call it inside a transaction, and then `requeuePage` until it is done. */
export async function forgetWhatWasSent(sql: Sql) {
  await requeueProfiles(sql);
  await sql.runAsync(
    `UPDATE backup_account SET witness_id = NULL, requeue_through = (SELECT coalesce(max(seq), 0) FROM readings)`,
    [],
  );
}

/** Call it inside a transaction. Its place is kept on disk, so a killed app goes on from there. */
export async function requeuePage(sql: Sql, size: number) {
  const through = '(SELECT requeue_through FROM backup_account)';
  await sql.runAsync(
    `UPDATE readings SET sync_state = 'local'
     WHERE seq <= ${through} AND seq > ${through} - ? AND sync_state <> 'local'`,
    [size],
  );
  await sql.runAsync(
    `UPDATE backup_account
     SET requeue_through = (SELECT coalesce(max(seq), 0) FROM readings WHERE seq <= ${through} - ?)`,
    [size],
  );
}

/** The witness is the last stored of the readings that the server took: a rollback loses that one first. */
export const advanceWitness = (sql: Sql, { id, seq }: { id: string; seq: number }) =>
  sql.runAsync(
    `UPDATE backup_account SET witness_id = ?
     WHERE NOT EXISTS (SELECT 1 FROM readings WHERE id = witness_id AND seq > ?)`,
    [id, seq],
  );

export const ensureWitness = (sql: Sql, id: string) =>
  sql.runAsync('UPDATE backup_account SET witness_id = ? WHERE witness_id IS NULL', [id]);
