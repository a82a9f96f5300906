import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addNote, anAmendment, markDeleted } from '../../../test/support/amendments';
import { aProfile, aReading, chilledItems, NOON } from '../../../test/support/builders';
import { createTestCore, joinProfiles } from '../../../test/support/core';
import { createRandom } from '../../../test/support/random';
import { byTime, type Entry } from '../../domain/journal/entry';
import type { Profile } from '../../domain/profile/profile';
import { addEntries, lastSeq, pageOfEntries } from './journal';
import { deleteProfile, listProfiles } from '../profiles/profiles';
import { deletedReadings, insertReading, pageOfReadings } from '../readings/readings';
import { latestStored } from '../readings/storingOrder';
import { countReadings, signedNames } from '../readings/tallies';
import { loadProfile, saveProfile } from '../profiles/wholeProfiles';

async function aPhone(...profiles: Profile[]) {
  const core = await createTestCore();
  const phone = {
    ...core,
    save: (profile: Profile) => core.db.transaction((tx) => saveProfile(tx, profile)),
    take: (entries: Entry[]) => core.db.transaction((tx) => addEntries(tx, entries)),
    async stream(profileId: string) {
      const all = [];
      for (let page; (page = await pageOfEntries(core.sql, profileId, all.at(-1)?.seq ?? 0, 3)).length > 0;)
        all.push(...page);
      return all.map(({ entry }) => entry);
    },
    /** What screens show, less what is this phone's own. */
    async shown(profileId: string) {
      const filter = { profileId };
      const readings = [
        ...(await pageOfReadings(core.sql, filter, 999)),
        ...(await deletedReadings(core.sql, filter)),
      ];
      return {
        profile: { ...(await loadProfile(core.sql, profileId)), id: profileId },
        counts: await countReadings(core.sql, filter),
        listed: (await listProfiles(core.sql)).map(({ readingCount }) => readingCount),
        readings: readings.map((one) => ({
          ...one,
          seq: 0,
          profileId,
          amendments: one.amendments.sort(byTime),
        })),
      };
    },
  };
  for (const profile of profiles) await phone.save(profile);
  return phone;
}

test('the database itself refuses to alter or remove a stored entry', async () => {
  const profile = aProfile();
  const { sql } = await aPhone(profile);
  const reading = aReading(profile, { note: 'Moved' });
  await insertReading(sql, reading);
  await markDeleted(sql, reading);
  const derived = ['profile', 'item', 'local_day', 'amended', 'needs_action'];
  for (const table of ['readings', 'entries']) {
    const columns = sql.raw.pragma(`table_info(${table})`) as { name: string }[];
    for (const { name } of columns.filter((column) => !derived.includes(column.name)))
      assert.throws(() => sql.raw.exec(`UPDATE ${table} SET ${name} = 0`), /cannot be altered/, name);
    assert.throws(() => sql.raw.exec(`DELETE FROM ${table}`), /cannot be altered/);
    assert.throws(() => sql.raw.exec(`REPLACE INTO ${table} SELECT * FROM ${table}`), /cannot be altered/);
  }
});

test('kinds and fields that this version does not know are kept and passed on', async () => {
  const profile = aProfile();
  const phone = await aPhone();
  const reading = { ...aReading(profile), kind: 'reading', ordinal: 1, humidity: { percent: 40 }, by: 'Ann' };
  const entries = [
    reading,
    anAmendment(reading, { kind: 'photo', pixels: [1, null, 'é\0'] }),
    { ...reading, id: randomUUID(), source: 'logger' },
    anAmendment(reading, {
      kind: 'edit',
      replaces: [],
      changes: [{ list: 'suppliers', ids: ['a'], set: {} }],
    }),
  ];
  await phone.take(entries);
  assert.deepEqual(new Set(await phone.stream(profile.id)), new Set(entries));
  assert.equal((await countReadings(phone.sql, { profileId: profile.id })).total, 1);
});

test('entries in any order and any number of times show the same, through edits, deletions and a join', async () => {
  for (let seed = 0; seed < 8; seed++) {
    const random = createRandom(seed);
    const kitchens = [aProfile(), aProfile({ items: chilledItems(['Sliced ham', 'Rice']) })];
    const entries: Entry[] = [];
    for (const profile of kitchens) {
      const phone = await aPhone(profile);
      for (let n = 0; n < 12; n++) {
        const { id: itemId, label } = random.pick(profile.items);
        const reading = aReading(profile, {
          itemId,
          label,
          value: random.pick([4000, 9000]),
          instant: NOON + (n % 3),
        });
        await insertReading(phone.sql, reading);
        if (random.chance(0.3)) await addNote(phone.sql, reading, 'Discarded');
        for (let twice = 0; twice < 2; twice++) if (random.chance(0.2)) await markDeleted(phone.sql, reading);
      }
      if (profile === kitchens[1]) await joinProfiles(phone, profile.id, kitchens[0]!.id);
      entries.push(...(await phone.stream(profile.id)));
    }

    const [atOnce, inPieces] = [await aPhone(), await aPhone()];
    await atOnce.take(entries);
    for (const left = [...entries, ...entries]; left.length > 0;)
      await inPieces.take(left.splice(random.below(left.length), 1 + random.below(3)));
    const shown = await atOnce.shown(kitchens[0]!.id);
    assert.deepEqual(await inPieces.shown(kitchens[0]!.id), shown);
    assert.deepEqual([shown.listed, shown.readings.length], [[shown.counts.total], 24]);
    const ham = shown.profile.items!.filter(({ label }) => label === 'Sliced ham');
    assert.equal(
      (await countReadings(inPieces.sql, { profileId: kitchens[1]!.id, itemId: ham[0]!.id })).total,
      shown.readings.filter(
        (one) => one.label === 'Sliced ham' && !one.amendments.some(({ kind }) => kind === 'deletion'),
      ).length,
    );
    assert.equal(ham.length, 1);
  }
});

test('a second copy of a reading changes nothing of the first', async () => {
  const profile = aProfile();
  const phone = await aPhone(profile);
  const first = { ...aReading(profile), kind: 'reading', ordinal: 2 };
  await phone.take([first]);
  await phone.take([{ ...first, phoneId: profile.id, answer: 'duck' }]);
  assert.deepEqual((await phone.stream(profile.id)).at(-1), first);
  assert.throws(() => phone.sql.raw.exec('UPDATE readings SET phone_id = 1'), /cannot be altered/);
});

test('the past keeps its location and its names', async () => {
  const profile = aProfile({ location: 'Dock 1' });
  const phone = await aPhone(profile);
  await insertReading(phone.sql, aReading(profile, { userName: 'Ann' }));
  await phone.take([{ ...aReading(profile, { userName: 'Ann' }), kind: 'reading', ordinal: 0 }]);
  await phone.save({ ...profile, location: 'Dock 2', updatedAt: NOON + 1 });
  await insertReading(phone.sql, aReading(profile, { userName: 'Zoe', instant: NOON - 1 }));
  const readings = await pageOfReadings(phone.sql, { profileId: profile.id }, 9);
  assert.deepEqual(
    readings.map(({ location }) => location),
    ['Dock 1', 'Dock 1', 'Dock 2'],
  );
  assert.deepEqual(await signedNames(phone.sql, profile.id), ['Ann', 'Zoe']);
  assert.equal(
    (await latestStored(phone.sql, profile.id, 3))[0]!.userName,
    'Zoe',
    'the last stored, on any clock',
  );
});

test('saving a profile as it was opened leaves a change that arrived meanwhile', async () => {
  const profile = aProfile();
  const phone = await aPhone(profile);
  const opened = (await loadProfile(phone.sql, profile.id))!;
  const withHigh = (high: number) => opened.items.map((item, place) => (place ? item : { ...item, high }));
  await phone.save({ ...opened, items: withHigh(3000), notes: [], updatedAt: NOON + 1 });
  await phone.save({ ...opened, items: withHigh(4000), location: 'Bar', updatedAt: NOON + 2 });
  const { items, notes, location } = (await loadProfile(phone.sql, profile.id))!;
  assert.deepEqual([items[0]!.high, notes, location], [3000, [], 'Bar']);
});

test('saving a profile that was joined to another while it was open changes only what was touched', async () => {
  const other = aProfile({ items: chilledItems(['Milk', 'Oysters']) });
  const own = aProfile({ items: chilledItems(['Milk']).map((item) => ({ ...item, high: 8000 })) });
  const phone = await aPhone(other, own);
  const opened = (await loadProfile(phone.sql, own.id))!;
  await joinProfiles(phone, own.id, other.id);
  await phone.save({ ...opened, location: 'Bar', updatedAt: NOON + 1 });
  const { items, location } = (await loadProfile(phone.sql, own.id))!;
  assert.deepEqual(
    [location, ...items.map(({ label, high, active }) => `${label} ${high} ${active}`).sort()],
    ['Bar', 'Milk 5000 true', 'Oysters 5000 true'],
  );
});

test("a second kitchen of one name has a suffix that is this phone's alone", async () => {
  const [first, second] = [aProfile(), aProfile({ location: 'Bar' })];
  const [phone, other] = [await aPhone(first, second, aProfile({ practice: true })), await aPhone()];
  const shown = (await loadProfile(phone.sql, second.id))!;
  await phone.save({ ...shown, notes: [] });
  await other.take(await phone.stream(second.id));
  const names = async ({ sql }: typeof phone) => (await listProfiles(sql)).map(({ name }) => name);
  assert.deepEqual(await names(phone), ['Harbour Kitchen', 'Harbour Kitchen (2)', 'Harbour Kitchen']);
  assert.deepEqual(await names(other), ['Harbour Kitchen']);
});

test('a deleted profile leaves no name behind, takes no more entries, and its numbers are not used again', async () => {
  const [kept, gone] = [aProfile(), aProfile()];
  const phone = await aPhone(kept, gone);
  await insertReading(phone.sql, aReading(gone, { userName: 'Ann' }));
  const before = await lastSeq(phone.sql);
  await phone.db.transaction((tx) => deleteProfile(tx, gone.id));
  assert.deepEqual(phone.sql.raw.prepare('SELECT text FROM words').all(), []);
  await assert.rejects(insertReading(phone.sql, aReading(gone)), /profileDeleted/);
  await assert.rejects(phone.journal.add({ kind: 'note', profileId: gone.id }), /profileDeleted/);
  await insertReading(phone.sql, aReading(kept));
  assert.equal(await lastSeq(phone.sql), before + 1);
});
