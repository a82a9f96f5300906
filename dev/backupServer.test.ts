import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { newDataDir } from '../test/support/server';
import { startBackupServer } from './backupServer';

/** Starts the server, signs in as it says, and stops it. */
async function visit(dataDir: string) {
  const { url, email, password, stop } = await startBackupServer(dataDir, 0);
  try {
    const login = await fetch(`${url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password }),
    });
    assert.equal(login.status, 200);
    const headers = { authorization: `Bearer ${(await login.json()).token}` };
    const { profiles } = await (await fetch(`${url}/profiles`, { headers })).json();
    return { password, kitchens: profiles.map(({ name }: { name: string }) => name) };
  } finally {
    await stop();
  }
}

test('the tester has the same password and one sample kitchen at every start', async () => {
  const dataDir = join(newDataDir(), 'data');
  const { password } = await visit(dataDir);
  assert.deepEqual(await visit(dataDir), { password, kitchens: ['Sample kitchen'] });
});

test('without its file the password is made anew, and the new one works', async () => {
  const dataDir = newDataDir();
  const { password } = await visit(dataDir);
  rmSync(join(dataDir, 'password.txt'));
  assert.notEqual((await visit(dataDir)).password, password);
});
