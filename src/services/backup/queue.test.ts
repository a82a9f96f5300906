import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone } from '../../../test/support/backup';
import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { settle } from '../../../test/support/fakeClock';
import { createFakeSyncApi, type Call } from '../../../test/support/syncApi';
import { markDeleted, setNote } from '../../db/readings';
import { MINUTE_MS } from '../../domain/time';

async function signedIn() {
  const api = createFakeSyncApi();
  const phone = await createPhone(() => api);
  const profile = aProfile();
  await phone.save(profile);
  await phone.signIn();
  const pushes = () => api.calls.filter(({ method }) => method === 'pushReading').map(({ id }) => id);
  return { api, phone, profile, pushes };
}

const onPush = (status: number, id?: string) => (call: Call) =>
  call.method === 'pushReading' && (!id || call.id === id) ? status : null;

test('a reading is sent as soon as it is stored', async () => {
  const { api, phone, profile } = await signedIn();
  const reading = aReading(profile);
  await phone.store(reading);
  assert.deepEqual(phone.states(), ['synced']);
  assert.equal(api.readings[0]?.clientId, reading.id);
});

test('offline, readings stay local; on reconnect the profile goes first and then the oldest reading', async () => {
  const { api, phone } = await signedIn();
  phone.network.set(false);
  api.calls.length = 0;
  const profile = aProfile({ name: 'Bakery' });
  const readings = Array.from({ length: 60 }, (_, n) =>
    aReading(profile, { instant: n < 30 ? NOON : NOON - 1 }),
  );
  await phone.save(profile);
  await phone.store(...readings);
  await phone.clock.advance(30 * MINUTE_MS);
  assert.deepEqual([api.calls.length, new Set(phone.states())], [0, new Set(['local'])]);
  assert.equal(await phone.backup.countWaiting(), 60);

  let announcements = 0;
  phone.changes.subscribe(() => announcements++);
  phone.network.set(true);
  await settle();
  assert.deepEqual(
    api.calls.filter(({ method }) => method.startsWith('push')).map(({ id }) => id),
    [profile, ...readings.slice(30), ...readings.slice(0, 30)].map(({ id }) => id),
  );
  assert.equal(await phone.backup.countWaiting(), 0);
  assert.equal(announcements, 4, 'one for the profile and one for each page');
});

for (const status of [500, 408, 429]) {
  test(`after a ${status} the queue waits 30 s, 2 min and then 10 min each time, whatever is stored meanwhile`, async () => {
    const { api, phone, profile, pushes } = await signedIn();
    api.failWith = onPush(status);
    await phone.store(aReading(profile));
    assert.deepEqual(phone.states(), ['failed']);

    for (const [tries, wait] of [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS].entries()) {
      await phone.store(aReading(profile));
      await phone.clock.advance(wait - 1);
      assert.equal(pushes().length, tries + 1);
      await phone.clock.advance(1);
      assert.equal(pushes().length, tries + 2);
    }
    assert.deepEqual(phone.reports, ['backup_failed']);

    api.failWith = () => null;
    await phone.clock.advance(10 * MINUTE_MS);
    assert.deepEqual([api.readings.length, phone.status().problem], [5, null]);
  });
}

test('a reconnect and "Back up now" cut the backoff short, and a success starts it afresh', async () => {
  const { api, phone, profile, pushes } = await signedIn();
  api.failWith = onPush(503);
  await phone.store(aReading(profile));
  phone.network.set(false);
  phone.network.set(true);
  await settle();
  assert.equal(pushes().length, 2);

  api.failWith = () => null;
  await phone.backup.backUpNow();
  api.failWith = onPush(503);
  await phone.store(aReading(profile));
  api.failWith = () => null;
  await phone.clock.advance(30_000);
  assert.deepEqual(phone.states(), ['synced', 'synced']);
});

test('a server that is down before any reading is tried still fails the oldest one', async () => {
  const { api, phone, profile } = await signedIn();
  await phone.store(aReading(profile));
  api.failWith = () => 502;
  await phone.store(aReading(profile), aReading(profile));
  assert.deepEqual(phone.states(), ['synced', 'failed', 'local']);
});

test('a 4xx fails that reading only, and it is tried again every 5 minutes, not with each new reading', async () => {
  const { api, phone, profile, pushes } = await signedIn();
  const refused = aReading(profile);
  const tries = () => pushes().filter((id) => id === refused.id).length;
  api.failWith = onPush(422, refused.id);
  await phone.store(refused, aReading(profile));
  await phone.clock.advance(4 * MINUTE_MS);
  await phone.store(aReading(profile));
  assert.deepEqual([phone.states(), tries()], [['failed', 'synced', 'synced'], 1]);
  assert.match(phone.status().problem!, /refused.*422/);

  api.failWith = () => null;
  await phone.clock.advance(MINUTE_MS);
  assert.deepEqual([phone.states()[0], tries(), phone.status().problem], ['synced', 2, null]);
});

test('a server that refuses everything gets a few readings again at a time, each in its turn', async () => {
  const { api, phone, profile, pushes } = await signedIn();
  api.failWith = onPush(404);
  await phone.store(...Array.from({ length: 150 }, () => aReading(profile)));
  api.calls.length = 0;
  await phone.clock.advance(5 * MINUTE_MS);
  assert.equal(pushes().length, 50);
  await phone.clock.advance(10 * MINUTE_MS);
  assert.deepEqual([pushes().length, new Set(pushes()).size], [150, 150]);
});

test("a refused profile holds back its own readings and no one else's", async () => {
  const { api, phone, profile } = await signedIn();
  const refused = aProfile({ name: 'Bakery' });
  api.failWith = ({ id }) => (id === refused.id ? 400 : null);
  await phone.save(refused);
  await phone.store(...Array.from({ length: 30 }, () => aReading(refused)), aReading(profile));
  assert.deepEqual([api.readings.length, await phone.backup.countWaiting()], [1, 30]);
  assert.equal(api.calls.filter(({ id }) => id === refused.id).length, 1);

  api.failWith = () => null;
  await phone.save({ ...refused, name: 'Bakehouse' });
  assert.equal(api.readings.length, 31);
});

test('a note or a deletion is sent again under the same id, even when it is made during the upload', async () => {
  const { api, phone, profile } = await signedIn();
  const reading = aReading(profile);
  api.delay = () => new Promise<void>((resolve) => phone.clock.after(1000, resolve));
  await phone.store(reading);
  await phone.db.run((sql) => setNote(sql, reading.id, 'Discarded'));
  phone.changes.announce('record');
  await phone.clock.advance(1000);
  assert.deepEqual([api.readings[0]?.note, phone.states()], [null, ['local']]);
  await phone.clock.advance(2000);
  assert.deepEqual([api.readings[0]?.note, phone.states()], ['Discarded', ['synced']]);

  await phone.db.run((sql) => markDeleted(sql, reading.id));
  phone.changes.announce('record');
  await phone.clock.advance(2000);
  assert.deepEqual(
    api.readings.map(({ deleted }) => deleted),
    [true],
  );
});

test('a profile that is edited during its upload is sent again', async () => {
  const { api, phone, profile } = await signedIn();
  api.delay = () => new Promise<void>((resolve) => phone.clock.after(1000, resolve));
  await phone.save({ ...profile, name: 'First' });
  await phone.save({ ...profile, name: 'Second' });
  await phone.clock.advance(2000);
  assert.equal(api.profiles[0]?.name, 'Second');
});

test('timer, reconnect and button together still make one worker', async () => {
  const { api, phone, profile, pushes } = await signedIn();
  api.delay = () => new Promise<void>((resolve) => phone.clock.after(9000, resolve));
  await phone.clock.advance(5 * MINUTE_MS - 1);
  await phone.store(aReading(profile));
  phone.network.set(false);
  phone.network.set(true);
  void phone.backup.backUpNow();
  await phone.clock.advance(MINUTE_MS);
  assert.deepEqual([pushes().length, phone.states()], [1, ['synced']]);
});

test('the practice profile is never sent, counted or failed', async () => {
  const { api, phone } = await signedIn();
  const practice = aProfile({ name: 'Practice', practice: true });
  await phone.save(practice);
  await phone.store(aReading(practice));
  assert.deepEqual([api.profiles.length, api.readings, await phone.backup.countWaiting()], [1, [], 0]);

  api.failWith = () => 500;
  await phone.save(aProfile({ name: 'Bakery' }));
  assert.deepEqual(phone.states(), ['local']);
});

test('what was waiting when the app was killed is sent at the next start', async () => {
  const { api, phone, profile } = await signedIn();
  api.delay = () => new Promise(() => {});
  await phone.store(aReading(profile));
  api.delay = async () => null;
  await phone.relaunch();
  assert.deepEqual(phone.states(), ['synced']);
});
