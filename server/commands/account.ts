import { addAccount, changePassword, describeRecords, findAccount, removeAccount } from '../accounts';
import { openDatabase, type Storage } from '../db/open';
import type { Engine } from '../db/schema';
import { askPassword } from './askPassword';

/** Runs a command on the open database, and prints what it says. */
async function withDatabase(storage: Storage, command: (engine: Engine) => Promise<string>) {
  const engine = await openDatabase(storage);
  try {
    console.log(await command(engine));
  } finally {
    await engine.db.destroy();
  }
}

async function accountIdOf({ db, place }: Engine, email: string) {
  const account = await findAccount(db, email);
  if (!account) throw new Error(`There is no account for ${email} in ${place}`);
  return account.id;
}

export const runAdd = (storage: Storage, email: string) =>
  withDatabase(storage, async ({ db, place }) => {
    const added = !(await findAccount(db, email)) && (await addAccount(db, email, await askPassword()));
    if (!added)
      throw new Error(`${email} already has an account. "account password" gives it a new password.`);
    return `Added ${email} to ${place}`;
  });

export const runPassword = (storage: Storage, email: string) =>
  withDatabase(storage, async (engine) => {
    await changePassword(engine.db, await accountIdOf(engine, email), await askPassword());
    return `Changed the password of ${email}. Its phones must sign in again.`;
  });

export const runRemove = (storage: Storage, email: string, deleteRecords: boolean) =>
  withDatabase(storage, async (engine) => {
    const accountId = await accountIdOf(engine, email);
    const records = await describeRecords(engine.db, accountId);
    if (records && !deleteRecords)
      throw new Error(
        `${email} holds ${records}, so it was not removed. Add --delete-records to destroy them for good, ` +
          'or use "account password" to shut its phones out and keep them.',
      );
    await removeAccount(engine.db, accountId);
    return records ? `Removed ${email}, with ${records}` : `Removed ${email}`;
  });
