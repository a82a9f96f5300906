import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aProfile, aReading } from '../../../test/support/builders';
import { allProfiles } from '../../../test/support/checklistServices';
import { createTestCore } from '../../../test/support/core';
import { markSaved, profilesWithOnlyCopy } from '../../db/backup/file';
import { lastSeq } from '../../db/journal/journal';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { setSyncState } from '../../db/backup/waiting';
import { insertReading, pageOfReadings } from '../../db/readings/readings';
import { EMPTY_FORM, formOf, type ItemFormRow, type ProfileForm } from '../../domain/checklist/form';
import { activeOnly } from '../../domain/profile/profile';
import { createProfileEditing } from './profileEditing';

/** A kitchen with one reading, of its first item by its first user. */
async function setUp(profile = aProfile()) {
  const core = await createTestCore();
  await core.db.transaction((sql) => saveProfile(sql, profile));
  await core.db.run((sql) => insertReading(sql, aReading(profile)));
  const editing = createProfileEditing(core);
  const stored = async () => (await allProfiles(core)).find(({ id }) => id === profile.id)!;
  async function change(changes: Partial<ProfileForm>) {
    assert.equal(await editing.save(profile.id, { ...formOf(await stored()), ...changes }), null);
    return stored();
  }
  const readings = () => core.db.run((sql) => pageOfReadings(sql, { profileId: profile.id }, 10));
  return { core, profile, editing, change, readings };
}

test('a new profile is tidied, and saving it twice makes one', async () => {
  const core = await createTestCore();
  const editing = createProfileEditing(core);
  const save = () => editing.save('van', { ...EMPTY_FORM, name: ' Food  van ' });
  assert.deepEqual(await Promise.all([save(), save()]), [null, null]);
  assert.deepEqual(
    (await allProfiles(core)).map(({ name }) => name),
    ['Food van'],
  );
});

test('a missing, long or taken name is refused and nothing is stored', async () => {
  const { core, profile, editing } = await setUp();
  const faultsOf = (changes: Partial<ProfileForm>) => editing.save('new', { ...EMPTY_FORM, ...changes });
  assert.deepEqual(await faultsOf({ name: ' ', location: 'x'.repeat(81) }), {
    name: { code: 'empty', field: 'profileName' },
    location: { code: 'tooLong', field: 'location', most: 80 },
  });
  assert.deepEqual(await faultsOf({ name: 'harbour  KITCHEN' }), { name: { code: 'nameTaken' } });
  assert.deepEqual(await allProfiles(core), [profile]);
});

test('the practice profile and a real one may share a name, and it stays practice', async () => {
  const { profile, editing, change } = await setUp(aProfile({ practice: true }));
  assert.equal(await editing.save('real', { ...EMPTY_FORM, name: profile.name }), null);
  assert.equal((await change({ location: 'Office' })).practice, true);
});

test('a renamed item keeps its id and leaves its readings as they were', async () => {
  const { profile, change, readings } = await setUp();
  const before = await readings();
  const [milk, another] = [formOf(profile).items[0]!, randomUUID()];
  const { items } = await change({
    items: [
      { ...milk, id: another },
      { ...milk, label: 'Cream', high: 3000 },
    ],
  });
  assert.deepEqual(
    activeOnly(items).map(({ id }) => id),
    [another, milk.id],
  );
  assert.deepEqual([before[0]?.label, await readings()], ['Whole milk', before]);
});

test('a deleted user or item goes inactive, and adding its name revives it', async () => {
  const { profile, change } = await setUp();
  const emptied = await change({ users: [], items: [] });
  assert.deepEqual(
    emptied.users,
    profile.users.map((user) => ({ ...user, active: false })),
  );
  assert.deepEqual(
    emptied.items,
    profile.items.map((item) => ({ ...item, active: false })),
  );

  const { users } = await change({ users: [{ id: 'new', text: 'EARLY shift' }] });
  assert.deepEqual(users[0], { id: profile.users[0]?.id, name: 'EARLY shift', active: true });
});

test('deleting a profile tells its cost first, then removes its readings and no others', async () => {
  const { core, profile, editing, readings } = await setUp();
  const other = aProfile({ name: 'Van' });
  await core.db.transaction((sql) => saveProfile(sql, other));
  await core.db.run((sql) => insertReading(sql, aReading(other)));
  assert.deepEqual(await editing.readingsAtStake(profile.id), {
    total: 1,
    notBackedUp: 1,
    othersNotBackedUp: 0,
  });
  await core.db.run(async (sql) =>
    setSyncState(sql, [(await pageOfReadings(sql, { profileId: profile.id }, 1))[0]!.seq], 'synced'),
  );
  assert.deepEqual(await editing.readingsAtStake(profile.id), {
    total: 1,
    notBackedUp: 0,
    othersNotBackedUp: 0,
  });

  await editing.remove(profile.id);
  assert.deepEqual([await allProfiles(core), await readings()], [[other], []]);
  assert.equal((await editing.readingsAtStake(other.id)).total, 1);
});

test('Save writes only what was changed since the editor opened, so a change from elsewhere stands', async () => {
  const { core, profile, editing, change } = await setUp();
  const opened = (await core.db.run((sql) => loadProfile(sql, profile.id)))!;
  const form = formOf(opened);
  const [milk, ham, salad] = form.items as [ItemFormRow, ItemFormRow, ItemFormRow];
  const oysters = { ...milk, id: core.newId(), label: 'Oysters' };
  await change({ location: 'Quay', items: [{ ...milk, high: 3000 }, ham, oysters] });

  const items = [{ ...milk, label: 'Milk' }, { ...ham, high: 4000 }, salad];
  assert.equal(await editing.save(profile.id, { ...form, items }, opened), null);
  const saved = formOf((await allProfiles(core))[0]!);
  assert.equal(saved.location, 'Quay');
  assert.deepEqual(saved.items, [{ ...milk, label: 'Milk', high: 3000 }, { ...ham, high: 4000 }, oysters]);
});

test('Save does not bring back a profile that was deleted while its editor was open', async () => {
  const { core, profile, editing } = await setUp();
  await editing.remove(profile.id);
  await assert.rejects(editing.save(profile.id, formOf(profile), profile), /profileDeleted/);
  assert.deepEqual(await allProfiles(core), []);
});

test('a reading that is in a backup file has a copy, and a later one has none', async () => {
  const { core, profile, editing } = await setUp();
  await core.db.run(async (sql) => markSaved(sql, profile.id, await lastSeq(sql)));
  await core.db.run((sql) => insertReading(sql, aReading(profile)));
  assert.deepEqual(await editing.readingsAtStake(profile.id), {
    total: 2,
    notBackedUp: 1,
    othersNotBackedUp: 0,
  });
});

test('a record that is no reading can be the only copy too, and an edit of the lists is no such record', async () => {
  const { core, profile, editing, change } = await setUp();
  const atRisk = async () => [
    (await editing.readingsAtStake(profile.id)).othersNotBackedUp,
    await core.db.run((sql) => profilesWithOnlyCopy(sql)),
  ];
  const save = () => core.db.run(async (sql) => markSaved(sql, profile.id, await lastSeq(sql)));
  await save();
  await change({ location: 'Quay' });
  assert.deepEqual(await atRisk(), [0, []]);

  const [reading] = await core.db.run((sql) => pageOfReadings(sql, { profileId: profile.id }, 1));
  await core.journal.add({
    kind: 'note',
    profileId: profile.id,
    about: reading!.id,
    by: 'Chef',
    text: 'Discarded',
  });
  assert.deepEqual(await atRisk(), [1, [profile.id]]);
  await save();
  assert.deepEqual(await atRisk(), [0, []]);
});
