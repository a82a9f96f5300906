// Each command gives the line to print.
import { addAccount, changePassword, describeRecords, findAccount, removeAccount } from '../accounts';
import type { Engine } from '../db/schema';
import { askPassword } from './askPassword';

async function accountIdOf({ db, place }: Engine, email: string) {
  const account = await findAccount(db, email);
  if (!account) throw new Error(`There is no account for ${email} in ${place}`);
  return account.id;
}

export async function runAdd({ db, place }: Engine, email: string) {
  const added = !(await findAccount(db, email)) && (await addAccount(db, email, await askPassword()));
  if (!added) throw new Error(`${email} already has an account. "account password" gives it a new password.`);
  return `Added ${email} to ${place}`;
}

export async function runPassword(engine: Engine, email: string) {
  await changePassword(engine.db, await accountIdOf(engine, email), await askPassword());
  return `Changed the password of ${email}. Its phones must sign in again.`;
}

export async function runRemove(engine: Engine, email: string, { deleteRecords = false }) {
  const accountId = await accountIdOf(engine, email);
  const records = await describeRecords(engine.db, accountId);
  if (records && !deleteRecords)
    throw new Error(
      `${email} holds ${records}, so it was not removed. Add --delete-records to destroy them for good, ` +
        'or use "account password" to shut its phones out and keep them.',
    );
  await removeAccount(engine.db, accountId);
  return records ? `Removed ${email}, with ${records}` : `Removed ${email}`;
}
