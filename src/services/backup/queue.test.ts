import assert from 'node:assert/strict';
import { test } from 'node:test';

import { anAmendment } from '../../../test/support/amendments';
import { createPhone } from '../../../test/support/backup';
import { aProfile, aReading } from '../../../test/support/builders';
import { settle } from '../../../test/support/fakeClock';
import { english } from '../../../test/support/language';
import { createFakeSyncApi, type Call } from '../../../test/support/syncApi';
import { SyncError } from '../../domain/backup/syncApi';
import { MINUTE_MS } from '../../domain/basics/time';
import { describeError } from '../../language/errors';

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
  assert.equal(api.readings()[0]?.clientId, reading.id);
});

test('offline, readings stay local; on reconnect the profile goes first and then the oldest reading', async () => {
  const { api, phone, profile: first } = await signedIn();
  phone.network.set(false);
  api.calls.length = 0;
  const profile = aProfile({ name: 'Bakery' });
  const readings = [profile, first, profile].map((owner) => aReading(owner));
  await phone.save(profile);
  await phone.store(...readings);
  await phone.clock.advance(30 * MINUTE_MS);
  assert.deepEqual([api.calls.length, new Set(phone.states())], [0, new Set(['local'])]);
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 3, others: 1 });

  phone.network.set(true);
  await settle();
  assert.deepEqual(
    api.calls.flatMap(({ id }) => id ?? []),
    [profile, ...readings].map(({ id }) => id),
  );
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 0, others: 0 });
});

test('a backlog goes in pages, which shrink for a server that takes only small ones', async () => {
  const { api, phone, profile, pushes } = await signedIn();
  const { pushEntries } = api;
  const sizes: number[] = [];
  api.pushEntries = async (token, entries) => {
    sizes.push(entries.length);
    if (entries.length > 300) throw new SyncError('refused', { code: 'serverSays', reason: 'Error 413' });
    return pushEntries(token, entries);
  };
  const readings = Array.from({ length: 520 }, () => aReading(profile));
  await phone.store(...readings);
  assert.deepEqual(
    [sizes, pushes(), new Set(phone.states())],
    [[500, 250, 250, 20], [], new Set(['synced'])],
  );
  assert.deepEqual(
    api.readings().map(({ id }) => id),
    readings.map(({ id }) => id),
  );
});

test('a link too slow for a full page gets smaller ones', async () => {
  const { api, phone, profile } = await signedIn();
  const { pushEntries } = api;
  api.pushEntries = async (token, entries) => {
    if (entries.length > 130) throw new SyncError('unavailable', 'serverUnreachable');
    return pushEntries(token, entries);
  };
  await phone.store(...Array.from({ length: 200 }, () => aReading(profile)));
  await phone.clock.advance(30_000);
  assert.equal(api.readings().length, 200);
});

test('a run with nothing new is one request, and an open profile gets one each minute', async () => {
  const { api, phone } = await signedIn();
  api.calls.length = 0;
  await phone.clock.advance(5 * MINUTE_MS);
  assert.deepEqual(api.calls, [{ method: 'fetchNews' }]);

  const close = phone.backup.follow();
  await phone.clock.advance(3 * MINUTE_MS);
  close();
  await phone.clock.advance(MINUTE_MS);
  assert.equal(api.calls.length, 1 + 4);
});

test('a backup that has failed for over an hour says so, also after a restart, until it succeeds', async () => {
  const { api, phone, profile } = await signedIn();
  api.failWith = () => 503;
  await phone.store(aReading(profile));
  await phone.clock.advance(55 * MINUTE_MS);
  assert.equal(phone.status().stalled, false);
  await phone.clock.advance(6 * MINUTE_MS);
  await phone.relaunch();
  assert.equal(phone.status().stalled, true);
  api.failWith = () => null;
  await phone.backup.backUpNow();
  assert.equal(phone.status().stalled, false);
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
    assert.deepEqual([api.readings().length, phone.status().problem], [5, null]);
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

test('a server that is down before any reading is tried still fails those that wait', async () => {
  const { api, phone, profile } = await signedIn();
  await phone.store(aReading(profile));
  api.failWith = () => 502;
  phone.network.set(false);
  const bakery = aProfile({ name: 'Bakery' });
  await phone.save(bakery);
  await phone.store(aReading(bakery));
  await phone.backup.backUpNow();
  assert.deepEqual(phone.states(), ['synced', 'failed']);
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
  assert.equal(describeError(phone.status().problem, english), 'The server says: Error 422');

  api.failWith = () => null;
  await phone.clock.advance(MINUTE_MS);
  assert.deepEqual([phone.states()[0], tries(), phone.status().problem], ['synced', 2, null]);
});

test('a reading that is refused within a page stays failed, and the rest of the page is backed up', async () => {
  const { api, phone, profile } = await signedIn();
  const readings = Array.from({ length: 12 }, (_, n) => aReading(profile, n ? {} : { label: '' }));
  // With no fetch to correct it, the state is what the answer to the page said.
  api.failWith = ({ method }) => (method === 'fetchNews' ? 503 : null);
  await phone.store(...readings);
  assert.deepEqual(phone.states(), ['failed', ...Array<string>(11).fill('synced')]);
});

test('a server that refuses everything gets a few readings again at a time, each in its turn', async () => {
  const { api, phone, profile } = await signedIn();
  const offered: string[] = [];
  api.pushEntries = async (_, entries) => {
    offered.push(...entries.map(({ id }) => id));
    return { refused: entries.map((__, index) => ({ index, message: 'No' })) };
  };
  await phone.store(...Array.from({ length: 150 }, () => aReading(profile)));
  offered.length = 0;
  await phone.clock.advance(5 * MINUTE_MS);
  assert.equal(offered.length, 50);
  await phone.clock.advance(10 * MINUTE_MS);
  assert.deepEqual([offered.length, new Set(offered).size], [150, 150]);
});

test("a refused profile holds back its own readings and no one else's", async () => {
  const { api, phone, profile } = await signedIn();
  const refused = aProfile({ name: 'Bakery' });
  api.failWith = ({ id }) => (id === refused.id ? 400 : null);
  await phone.save(refused);
  await phone.store(...Array.from({ length: 30 }, () => aReading(refused)), aReading(profile));
  assert.deepEqual([api.readings().length, (await phone.backup.countWaiting()).readings], [1, 30]);
  assert.equal(api.calls.filter(({ id }) => id === refused.id).length, 1);

  api.failWith = () => null;
  await phone.save({ ...refused, name: 'Bakehouse' });
  assert.equal(api.readings().length, 31);
});

test('a note and an edit that are made during an upload follow it', async () => {
  const { api, phone, profile } = await signedIn();
  const reading = aReading(profile);
  api.delay = () => new Promise<void>((resolve) => phone.clock.after(1000, resolve));
  await phone.store(reading);
  await phone.journal.add(anAmendment(reading, { kind: 'note', text: 'Discarded' }));
  await phone.save({ ...profile, name: 'Quay Kitchen' });
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 1, others: 2 });
  await phone.clock.advance(10_000);
  assert.deepEqual(await phone.backup.countWaiting(), { readings: 0, others: 0 });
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
  assert.deepEqual(
    [api.profiles.length, api.readings(), await phone.backup.countWaiting()],
    [1, [], { readings: 0, others: 0 }],
  );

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
