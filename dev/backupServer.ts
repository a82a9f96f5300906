// The real backup server, with an account for a tester that holds a sample kitchen.
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addAccount, changePassword, describeRecords, findAccount } from '../server/accounts';
import { openDatabase } from '../server/db/open';
import type { Db } from '../server/db/schema';
import { createApp } from '../server/http/app';
import { createAppender } from '../server/journal/append';
import { saveEntries } from '../server/journal/posts';
import { passwordMatches } from '../server/passwords';
import { sampleKitchen } from './sampleKitchen';

const EMAIL = 'tester@example.com';

/** Made once and kept, because a new password would sign the tester out at each start. */
function passwordIn(dataDir: string) {
  const file = join(dataDir, 'password.txt');
  if (!existsSync(file)) writeFileSync(file, randomBytes(8).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8').trim();
}

async function ensureTester(db: Db, password: string) {
  await addAccount(db, EMAIL, password);
  const account = (await findAccount(db, EMAIL))!;
  if (!(await passwordMatches(password, account.password_hash)))
    await changePassword(db, account.id, password);
  if (!(await describeRecords(db, account.id)))
    await saveEntries(createAppender(db, account.id), [sampleKitchen(new Date())]);
}

export async function startBackupServer(dataDir: string, port: number) {
  const { db } = await openDatabase({ dataDir });
  const password = passwordIn(dataDir);
  await ensureTester(db, password);
  // Expo serves the app, so this server has none.
  const app = await createApp({ db, log: console.error, webRoot: join(dataDir, 'no-app') });
  app.addHook('onClose', () => db.destroy());
  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    email: EMAIL,
    password,
    stop: () => app.close(),
  };
}
