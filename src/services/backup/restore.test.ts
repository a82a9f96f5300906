import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone, type Phone } from '../../../test/support/backup';
import { aProfile, aReading, chilledItems, NOON } from '../../../test/support/builders';
import { createFakeSyncApi } from '../../../test/support/syncApi';
import { loadProfile } from '../../db/wholeProfiles';
import { findReading, markDeleted, pageOfReadings, setNote } from '../../db/readings';
import { countReadings } from '../../db/tallies';
import { MOST_ENTRIES } from '../../domain/fields';
import { MINUTE_MS } from '../../domain/time';

async function backedUp(count: number, profile = aProfile()) {
  const api = createFakeSyncApi();
  const [old, fresh] = [await createPhone(() => api), await createPhone(() => api)];
  const readings = Array.from({ length: count }, (_, n) =>
    aReading(profile, { instant: NOON - (n % 7), value: n * 40 }),
  );
  await old.save(profile);
  await old.store(...readings);
  await old.db.run((sql) => markDeleted(sql, readings.at(-1)!.id));
  await old.signIn();
  await fresh.signIn();
  api.calls.length = 0;
  return { api, old, fresh, profile, readings };
}

const recordsOn = (phone: Phone, profileId: string) =>
  phone.db.run(async (sql) => ({
    profile: await loadProfile(sql, profileId),
    counts: await countReadings(sql, { profileId }),
    readings: (await pageOfReadings(sql, { profileId }, 1000)).map(({ seq: _, ...reading }) => reading),
  }));

test('a new phone gets the same ids, order, lists and deletion marks, and sends nothing back', async () => {
  const { api, old, fresh, profile } = await backedUp(250);
  const progress: number[] = [];
  const outcome = await fresh.backup.restore(await fresh.backup.listBackedUp(), {
    onProgress: (done, total) => progress.push(done / total),
  });
  await fresh.backup.backUpNow();

  assert.deepEqual(outcome, [{ id: profile.id, name: profile.name, added: 249 }]);
  assert.deepEqual(progress, [0.4, 0.8, 1]);
  assert.deepEqual(await recordsOn(fresh, profile.id), await recordsOn(old, profile.id));
  assert.equal(await fresh.backup.countWaiting(), 0);
  assert.deepEqual(
    api.calls.filter(({ method }) => method.startsWith('push')),
    [],
  );
});

test('an interrupted restore is finished by the next, and one more adds nothing', async () => {
  const { api, old, fresh, profile } = await backedUp(250);
  const pages = () => api.calls.filter(({ method }) => method === 'listReadings').length;
  api.failWith = () => (pages() === 2 ? 500 : null);
  await assert.rejects(fresh.restoreAll(), /500/);
  api.failWith = () => null;

  const stop = new AbortController();
  const options = { signal: stop.signal, onProgress: () => stop.abort() };
  await fresh.backup.restore(await fresh.backup.listBackedUp(), options);
  assert.equal(fresh.states().length, 100);

  await fresh.restoreAll();
  assert.equal((await fresh.restoreAll())[0]?.added, 0);
  assert.deepEqual(await recordsOn(fresh, profile.id), await recordsOn(old, profile.id));
});

test("a restore never undoes the phone's own note, deletion or edit", async () => {
  const { old, profile, readings } = await backedUp(3);
  old.network.set(false);
  const edited = { ...profile, name: 'Quay Kitchen', notes: [], updatedAt: NOON + 1 };
  await old.save(edited);
  await old.db.run((sql) => setNote(sql, readings[0]!.id, 'Discarded'));
  await old.db.run((sql) => markDeleted(sql, readings[1]!.id));
  const before = await recordsOn(old, profile.id);

  await old.restoreAll();
  assert.deepEqual(await recordsOn(old, profile.id), before);
  assert.equal(await old.backup.countWaiting(), 1);
});

test('what another phone added to a profile is added here too, and an edit after a restore reaches the server', async () => {
  const { api, old, fresh, profile } = await backedUp(2);
  await old.save(profile);
  await fresh.restoreAll();
  const items = [...profile.items, ...chilledItems(['Egg'])];
  await fresh.save({ ...profile, items, updatedAt: NOON + 1 });
  const egg = aReading(profile, { itemId: items[3]!.id, label: 'Egg' });
  await fresh.store(egg);
  assert.equal(api.profiles[0]?.items.length, 4);

  await old.restoreAll();
  await old.backup.backUpNow();
  assert.equal(Date.parse(api.profiles[0].updatedAt), NOON + 1);
  assert.deepEqual((await recordsOn(old, profile.id)).profile?.items, items);
  assert.equal((await old.db.run((sql) => findReading(sql, egg.id)))?.syncState, 'synced');
});

test("another phone's entries neither repeat a name nor overfill a list", async () => {
  const labels = Array.from({ length: MOST_ENTRIES.items - 2 }, (_, n) => `Item ${n}`);
  const { old, fresh, profile } = await backedUp(1, aProfile({ items: chilledItems(labels) }));
  const withItems = (added: string[], updatedAt: number) => ({
    ...profile,
    items: [...profile.items, ...chilledItems(added)],
    updatedAt,
  });
  await fresh.restoreAll();
  await old.save(withItems(['Egg'], NOON + 1));
  const theirs = withItems(['EGG', 'Ham', 'Rice'], NOON + 2);
  await fresh.save({ ...theirs, items: theirs.items.slice(1) });

  await old.restoreAll();
  const { items } = (await recordsOn(old, profile.id)).profile!;
  assert.deepEqual(
    items.map(({ label }) => label),
    [...labels, 'Egg', 'Ham'],
  );
});

test('a different profile whose name is in use gets a suffix, within 60 characters', async () => {
  const name = '🍲'.repeat(60);
  const { fresh, profile } = await backedUp(1, aProfile({ name }));
  await fresh.save(aProfile({ name }));
  await fresh.save(aProfile({ name: `${'🍲'.repeat(56)} (2)` }));
  const outcome = await fresh.restoreAll();
  assert.equal(outcome.find(({ id }) => id === profile.id)?.name, `${'🍲'.repeat(56)} (3)`);
});

test('a restored phone notices when the server loses its database', async () => {
  const { api, fresh } = await backedUp(5);
  await fresh.restoreAll();
  await fresh.backup.backUpNow();
  Object.assign(api, { profiles: [], readings: [] });
  await fresh.clock.advance(5 * MINUTE_MS);
  assert.deepEqual([api.profiles.length, api.readings.length], [1, 5]);
});

test('every profile is listed, past the first page', async () => {
  const { old, fresh } = await backedUp(1);
  for (let n = 0; n < 25; n++) await old.save(aProfile({ name: `Site ${n}` }));
  assert.equal((await fresh.backup.listBackedUp()).length, 26);
});

test('a 401 during a restore asks for a new sign-in', async () => {
  const { api, fresh } = await backedUp(1);
  api.tokens.clear();
  await assert.rejects(fresh.restoreAll());
  assert.equal(fresh.status().signIn, 'expired');
});
