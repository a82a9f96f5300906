import { sameAccount, type BackupAccount } from '../domain/signIn';
import type { Sql, Transaction } from './database';
import { sendAllAgain } from './outgoing';
import { listProfiles } from './profiles';

export async function findAccount(sql: Sql): Promise<(BackupAccount & { signedIn: number }) | null> {
  const [account] = await sql.getAllAsync<BackupAccount & { signedIn: number }>(
    'SELECT server, email, signed_in AS signedIn FROM backup_account',
    [],
  );
  return account ?? null;
}

/** What another account holds counts for nothing with this one. */
export async function bindAccount(tx: Transaction, account: BackupAccount) {
  const before = await findAccount(tx);
  await tx.runAsync(
    `INSERT INTO backup_account (only_row, server, email, signed_in) VALUES (1, ?, ?, 1)
     ON CONFLICT DO UPDATE SET server = excluded.server, email = excluded.email, signed_in = 1`,
    [account.server, account.email],
  );
  if (before && !sameAccount(before, account))
    for (const { id } of await listProfiles(tx)) await sendAllAgain(tx, id);
}

export const markSignedOut = (sql: Sql) => sql.runAsync('UPDATE backup_account SET signed_in = 0', []);
