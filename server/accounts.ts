import { randomUUID } from 'node:crypto';

import { counted, tidy } from '../src/domain/basics/text';
import { streamsOf, type Db } from './db/schema';
import { hashNewPassword } from './passwords';

/** Stored addresses are spelled this way, so it must never change. */
export const accountKey = (email: string) => tidy(email).toLowerCase();

export const findAccount = (db: Db, email: string) =>
  db.selectFrom('accounts').selectAll().where('email', '=', accountKey(email)).executeTakeFirst();

/** False when the address already has an account, which then stays as it is. */
export async function addAccount(db: Db, email: string, password: string): Promise<boolean> {
  const added = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email: accountKey(email), password_hash: await hashNewPassword(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return added !== undefined;
}

/** Also signs out every phone. */
export async function changePassword(db: Db, accountId: string, password: string): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', accountId)
      .execute();
    await transaction.deleteFrom('sign_ins').where('account_id', '=', accountId).execute();
  });
}

/** "2 profiles and 1,204 readings", or null for an account that holds nothing. */
export async function describeRecords(db: Db, accountId: string): Promise<string | null> {
  const streams = await streamsOf(db, accountId).select('reading_count').execute();
  const profiles = streams.length;
  const readings = streams.reduce((sum, stream) => sum + Number(stream.reading_count), 0);
  return profiles > 0 ? `${counted(profiles, 'profile')} and ${counted(readings, 'reading')}` : null;
}

/** Its sign-ins and records go with it. */
export const removeAccount = (db: Db, accountId: string) =>
  db.deleteFrom('accounts').where('id', '=', accountId).execute();
