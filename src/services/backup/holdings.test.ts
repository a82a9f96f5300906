import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone } from '../../../test/support/backup';
import { aProfile, aReading } from '../../../test/support/builders';
import { settle } from '../../../test/support/fakeClock';
import { createFakeSyncApi } from '../../../test/support/syncApi';
import { MINUTE_MS } from '../../domain/time';
import { createReadings } from '../readings';

async function backedUp(count: number) {
  const api = createFakeSyncApi();
  const phone = await createPhone(() => api);
  const profile = aProfile();
  const readings = Array.from({ length: count }, () => aReading(profile));
  await phone.save(profile);
  await phone.store(...readings);
  await phone.signIn();
  const copy = () => structuredClone({ profiles: api.profiles, readings: api.readings });
  return { api, phone, profile, readings, copy, log: createReadings(phone) };
}

test('a server that has lost its database gets everything again', async () => {
  const { api, phone } = await backedUp(30);
  Object.assign(api, { profiles: [], readings: [], tokens: new Set() });
  await phone.clock.advance(5 * MINUTE_MS);
  assert.equal(phone.status().signIn, 'expired');

  await phone.signIn();
  assert.deepEqual([api.profiles.length, api.readings.length], [1, 30]);
});

test('a server that was rolled back is noticed before a newer reading can hide it', async () => {
  const { api, phone, profile } = await backedUp(30);
  api.readings.length = 29;

  api.failWith = ({ method }) => (method === 'pushReading' ? 500 : null);
  await phone.store(aReading(profile));
  assert.equal(await phone.backup.countWaiting(), 31);
  api.failWith = () => null;
  await phone.clock.advance(30_000);
  assert.equal(api.readings.length, 31);
});

for (const lost of ['note', 'deletion']) {
  test(`a rollback that lost only a ${lost} is mended within 5 minutes`, async () => {
    const { api, phone, readings, copy, log } = await backedUp(3);
    const before = copy();
    await (lost === 'note' ? log.addNote(readings[0]!.id, 'Discarded') : log.remove(readings[0]!.id));
    await settle();
    const whole = copy();
    assert.notDeepEqual(whole, before);

    Object.assign(api, before);
    await phone.clock.advance(5 * MINUTE_MS);
    assert.deepEqual(copy(), whole);
  });
}

test('a rollback that lost only an edit of a profile is mended at the next start', async () => {
  const { api, phone, profile, copy } = await backedUp(1);
  const before = copy();
  await phone.save({ ...profile, name: 'Quay Kitchen' });
  Object.assign(api, before);
  await phone.relaunch();
  assert.equal(api.profiles[0]?.name, 'Quay Kitchen');
});

test('"Back up now" finds a reading that is missing from the middle', async () => {
  const { api, phone } = await backedUp(3);
  api.readings.splice(1, 1);
  await phone.backup.backUpNow();
  assert.equal(api.readings.length, 3);
});

test('a lost profile that has no readings is sent again at the next sign-in', async () => {
  const { api, phone } = await backedUp(0);
  api.profiles = [];
  await phone.signIn();
  assert.equal(api.profiles.length, 1);
});

test("unsent changes, and another phone's, are not taken for lost data", async () => {
  const { api, phone, profile, readings, log } = await backedUp(2);
  Object.assign(api.readings[1]!, { note: 'Moved by the other phone', deleted: true });
  api.profiles[0]!.revision += 5;
  await phone.backup.backUpNow();

  phone.network.set(false);
  await log.addNote(readings[1]!.id, 'Discarded, with a note that is longer than the other');
  await phone.save({ ...profile, name: 'Quay Kitchen' });
  await phone.store(aReading(profile));
  await phone.backup.backUpNow();
  await phone.backup.backUpNow();
  assert.deepEqual([phone.reports, api.readings.length], [[], 3]);
});

for (const status of [404, 504]) {
  test(`a server that answers ${status} to a listing still gets the readings`, async () => {
    const { api, phone, profile } = await backedUp(1);
    api.failWith = ({ method }) => (method === 'listProfiles' ? status : null);
    await phone.relaunch();
    await phone.store(aReading(profile));
    await phone.clock.advance(30_000);
    assert.deepEqual(phone.states(), ['synced', 'synced']);
  });
}
