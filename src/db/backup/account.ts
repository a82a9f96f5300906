import { sameAccount, type BackupAccount } from '../../domain/backup/signIn';
import type { Sql, Transaction } from '../database';
import { forgetStreams, listStreams } from './streams';

type BoundAccount = BackupAccount & {
  signedIn: number;
  syncedAt: number | null;
  failingSince: number | null;
};

export async function findAccount(sql: Sql): Promise<BoundAccount | null> {
  const [account] = await sql.getAllAsync<BoundAccount>(
    'SELECT server, email, signed_in AS signedIn, synced_at AS syncedAt, failing_since AS failingSince FROM backup_account',
    [],
  );
  return account ?? null;
}

/** A record that was backed up to another account is not backed up to this one. */
export async function bindAccount(tx: Transaction, account: BackupAccount) {
  const before = await findAccount(tx);
  await tx.runAsync(
    `INSERT INTO backup_account (only_row, server, email, signed_in) VALUES (1, ?, ?, 1)
     ON CONFLICT DO UPDATE SET server = excluded.server, email = excluded.email, signed_in = 1`,
    [account.server, account.email],
  );
  if (!before || sameAccount(before, account)) return;
  await noteSynced(tx, null);
  const ids = (await listStreams(tx)).map(({ id }) => id);
  await forgetStreams(tx, ids);
}

export const markSignedOut = (sql: Sql) => sql.runAsync('UPDATE backup_account SET signed_in = 0', []);

/** Records a successful sync, which ends any run of failures. */
export const noteSynced = (sql: Sql, instant: number | null) =>
  sql.runAsync('UPDATE backup_account SET synced_at = ?, failing_since = NULL', [instant]);

/** Takes the time of a run that failed, or null for one that did not. It keeps the first failure in a row. */
export const noteFailing = (sql: Sql, instant: number | null) =>
  sql.runAsync('UPDATE backup_account SET failing_since = ? WHERE (failing_since IS NULL) <> (? IS NULL)', [
    instant,
    instant,
  ]);
