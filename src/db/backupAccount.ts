import { sameAccount, type BackupAccount } from '../domain/signIn';
import type { Sql } from './database';

interface BoundAccount extends BackupAccount {
  signedIn: number;
  requeueThrough: number;
}

export async function findAccount(sql: Sql): Promise<BoundAccount | null> {
  const [account] = await sql.getAllAsync<BoundAccount>(
    `SELECT server, email, signed_in AS signedIn, requeue_through AS requeueThrough FROM backup_account`,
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
}

export const markSignedOut = (sql: Sql) => sql.runAsync('UPDATE backup_account SET signed_in = 0', []);

/** Call it inside a transaction, and then `requeuePage` until it is done. */
export async function forgetWhatWasSent(sql: Sql) {
  await sql.runAsync('UPDATE profiles SET remote_id = NULL, synced_revision = 0', []);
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

/** The witness is the reading that the server took last, new or amended: a rollback loses that post first. */
export const setWitness = (sql: Sql, id: string) =>
  sql.runAsync('UPDATE backup_account SET witness_id = ?', [id]);

export const ensureWitness = (sql: Sql, id: string) =>
  sql.runAsync('UPDATE backup_account SET witness_id = ? WHERE witness_id IS NULL', [id]);

/** With the note and the deletion mark that the server must have: none, once the reading has changed again. */
export async function findWitness(sql: Sql) {
  const [witness] = await sql.getAllAsync<{ id: string; note: string | null; deleted: number | null }>(
    `SELECT witness_id AS id, note, deleted FROM backup_account
     LEFT JOIN readings ON readings.id = witness_id AND sync_state = 'synced' WHERE witness_id IS NOT NULL`,
    [],
  );
  return witness ?? null;
}

/** The revision of each profile that the server took, and how many of its readings, deleted ones aside. */
export const acceptedProfiles = (sql: Sql) =>
  sql.getAllAsync<{ id: string; revision: number; readings: number }>(
    `SELECT id, synced_revision AS revision, synced_count AS readings FROM profiles WHERE remote_id IS NOT NULL`,
    [],
  );
