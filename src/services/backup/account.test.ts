import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone, SERVER } from '../../../test/support/backup';
import { aProfile, aReading } from '../../../test/support/builders';
import { settle } from '../../../test/support/fakeClock';
import { ACCOUNT, createFakeSyncApi } from '../../../test/support/syncApi';
import { MINUTE_MS } from '../../domain/basics/time';

const OTHER_SERVER = 'https://other.example.com';

async function phoneWith(count: number) {
  const [api, other] = [createFakeSyncApi(), createFakeSyncApi()];
  const phone = await createPhone((server) => (server === SERVER ? api : other));
  const profile = aProfile();
  const readings = Array.from({ length: count }, () => aReading(profile));
  await phone.save(profile);
  await phone.store(...readings);
  return { api, other, phone, profile, readings };
}

test('signed out, storing sets off no request and no watch on the network', async () => {
  const { api, phone, profile } = await phoneWith(0);
  await phone.store(aReading(profile));
  await phone.backup.backUpNow();
  await phone.clock.advance(60 * MINUTE_MS);
  assert.deepEqual([api.calls, phone.network.listeners.size], [[], 0]);
});

test('a wrong password changes nothing', async () => {
  const { phone } = await phoneWith(1);
  await assert.rejects(
    phone.backup.signIn({ ...ACCOUNT, server: SERVER, password: 'wrong' }),
    /wrongPassword/,
  );
  assert.deepEqual([phone.status().signIn, phone.status().account, phone.secrets.kept], ['out', null, null]);
});

test('a 401 stops the queue until the next sign-in, across a restart, and keeps what was done', async () => {
  const { api, phone, profile, readings } = await phoneWith(3);
  api.failWith = ({ id }) => (id === readings[1]!.id ? 401 : null);
  await phone.signIn();
  assert.deepEqual([phone.status().signIn, phone.states()], ['expired', ['synced', 'local', 'local']]);

  api.failWith = () => null;
  api.calls.length = 0;
  await phone.store(aReading(profile));
  await phone.clock.advance(60 * MINUTE_MS);
  await phone.relaunch();
  assert.deepEqual([phone.status().signIn, api.calls], ['expired', []]);

  await phone.signIn();
  assert.equal(api.calls.filter(({ method }) => method === 'pushReading').length, 3);
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 0, others: 0 });
});

test('signing out revokes the token, forgets it and stops in the middle of a pass', async () => {
  const { api, phone, readings } = await phoneWith(5);
  api.delay = async ({ id }) => id === readings[1]!.id && phone.backup.signOut();
  await phone.signIn();
  await phone.relaunch();
  await phone.clock.advance(60 * MINUTE_MS);
  assert.deepEqual([phone.status().signIn, phone.secrets.kept, api.tokens.size], ['out', null, 0]);
  assert.equal(api.calls.at(-1)?.method, 'logout');
});

test('a token left in the keychain by an earlier install is removed unused', async () => {
  const { api, phone } = await phoneWith(1);
  phone.secrets.kept = JSON.stringify({ server: SERVER, email: ACCOUNT.email, token: 'old' });
  await phone.relaunch();
  assert.deepEqual([phone.status().signIn, phone.secrets.kept, api.calls], ['out', null, []]);
});

test("a token that is unreadable, or is another server's, means signing in again", async () => {
  const { api, phone } = await phoneWith(1);
  await phone.signIn();
  api.calls.length = 0;
  phone.secrets.kept = phone.secrets.kept!.replace(SERVER, OTHER_SERVER);
  await phone.relaunch();
  assert.equal(phone.status().signIn, 'expired');
  phone.secrets.read = () => Promise.reject(new Error('locked'));
  await phone.relaunch();
  assert.deepEqual([phone.status().signIn, api.calls], ['expired', []]);
});

test('another account gets everything, even if the app is killed as it signs in', async () => {
  const { other, phone } = await phoneWith(450);
  await phone.signIn();
  await phone.backup.signOut();
  phone.network.set(false);
  await phone.signIn(OTHER_SERVER);
  await phone.relaunch();
  phone.network.set(true);
  await settle();
  assert.deepEqual([other.profiles.length, other.readings().length], [1, 450]);
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 0, others: 0 });
});

test('another account gets everything, though its server cannot say what it lacks', async () => {
  const { other, phone } = await phoneWith(3);
  await phone.signIn();
  await phone.backup.signOut();
  other.failWith = ({ method }) => (method === 'fetchNews' ? 503 : null);
  await phone.signIn(OTHER_SERVER);
  assert.deepEqual([other.profiles.length, other.readings().length], [1, 3]);
});

test('a late answer from the last account does not mark a reading as safe with the next', async () => {
  const { api, other, phone, readings } = await phoneWith(2);
  api.delay = async ({ id }) =>
    id === readings[1]!.id && new Promise<void>((resolve) => phone.clock.after(5000, resolve));
  await phone.signIn();
  other.failWith = ({ method }) => (method === 'pushReading' ? 500 : null);
  await phone.signIn(OTHER_SERVER);
  await phone.clock.advance(5000);
  assert.deepEqual([api.readings().length, phone.states()], [2, ['failed', 'failed']]);
});

test('a sign-in that was abandoned leaves the phone signed out, and its token ended', async () => {
  const { api, phone } = await phoneWith(1);
  const leaving = new AbortController();
  api.delay = async () => leaving.abort();
  await phone.backup.signIn({ ...ACCOUNT, server: SERVER }, leaving.signal);
  await settle();
  assert.deepEqual([phone.status().signIn, api.tokens.size, api.readings()], ['out', 0, []]);
});
