// The fixture was written by release 1.0.0, and its JSON is what was posted to it. Neither is ever regenerated.
import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import accounts from '../../test/fixtures/server-1.0.0.json';
import { newDataDir } from '../../test/support/server';
import { openServer } from '../../test/support/serverHarness';
import { DATABASE_FILE } from './sqlite';

test('a database written by 1.0.0 opens whole, with its passwords and sign-ins', async (t) => {
  const dataDir = newDataDir();
  copyFileSync(join(__dirname, '../../test/fixtures/server-1.0.0.db'), join(dataDir, DATABASE_FILE));
  const server = await openServer(t, { dataDir });

  assert.equal(accounts.length, 2);
  for (const { email, password, token, profiles, readings } of accounts) {
    await server.signIn(email, password);
    const phone = server.phoneWith(token);
    assert.deepEqual(
      (await phone.profiles()).map(({ lastReadingAt: _, ...profile }) => profile),
      profiles,
    );
    assert.deepEqual(await phone.readings(), readings);
    // A phone that sends them again meets no conflict.
    for (const reading of readings) await phone.push('/readings', reading);
  }
});
