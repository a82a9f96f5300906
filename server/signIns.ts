import { hash, randomBytes } from 'node:crypto';

import type { Credentials } from '../src/domain/backup/wire';
import { DAY_MS } from '../src/domain/basics/time';
import { findAccount } from './accounts';
import { batched } from './batched';
import type { Db } from './db/schema';
import { passwordMatches } from './passwords';

/** A token that has gone unused for this long is on a phone in a drawer, or in a stranger's hands. */
const LONGEST_UNUSED_MS = 180 * DAY_MS;

/** One phone's sign-in to one account. */
export interface SignIn {
  accountId: string;
  tokenHash: string;
}

// A token is too random to guess, so a fast hash is enough to make a copy of the database useless for signing in.
const hashOf = (token: string) => hash('sha256', token);

/** A new token, or null when the address or the password is wrong. */
export async function signIn(db: Db, { email, password }: Credentials): Promise<string | null> {
  const account = await findAccount(db, email);
  const matches = await passwordMatches(password, account?.password_hash);
  if (!account || !matches) return null;

  return db.transaction().execute(async (transaction) => {
    // Locks the account, so that a password changed during the slow check cannot leave this token alive.
    const unchanged = await transaction
      .updateTable('accounts')
      .set({ password_hash: account.password_hash })
      .where('id', '=', account.id)
      .where('password_hash', '=', account.password_hash)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) return null;

    const token = randomBytes(32).toString('base64url');
    await transaction
      .insertInto('sign_ins')
      .values({ token_hash: hashOf(token), account_id: account.id, used_at: Date.now() })
      .execute();
    await transaction
      .deleteFrom('sign_ins')
      .where('account_id', '=', account.id)
      .where('used_at', '<', Date.now() - LONGEST_UNUSED_MS)
      .execute();
    return token;
  });
}

/** Asks the database every time, so a token that was ended on another server is refused at once. */
export const createSignInFinder = (db: Db) =>
  batched(async (tokens: string[]): Promise<(SignIn | undefined)[]> => {
    const now = Date.now();
    const hashes = tokens.map(hashOf);
    const found = await db
      .selectFrom('sign_ins')
      .select(['account_id as accountId', 'token_hash as tokenHash', 'used_at as usedAt'])
      .where('token_hash', 'in', hashes)
      .where('used_at', '>=', now - LONGEST_UNUSED_MS)
      .execute();
    // Once a day is often enough to write down a use.
    for (const { tokenHash } of found.filter(({ usedAt }) => Number(usedAt) < now - DAY_MS))
      await db.updateTable('sign_ins').set({ used_at: now }).where('token_hash', '=', tokenHash).execute();
    return hashes.map((wanted) => found.find(({ tokenHash }) => tokenHash === wanted));
  });

export const signOut = (db: Db, { tokenHash }: SignIn) =>
  db.deleteFrom('sign_ins').where('token_hash', '=', tokenHash).execute();
