import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading, chilledItems } from '../../../test/support/builders';
import { createTestCore } from '../../../test/support/core';
import { aGroup } from '../../../test/support/dayFacts';
import { createFakeClock } from '../../../test/support/fakeClock';
import { english, spanish } from '../../../test/support/language';
import { readAgenda } from '../../db/day/days';
import { insertReading } from '../../db/readings/readings';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { tasksOf } from '../../domain/day/agenda';
import { itemsLeft } from '../../domain/day/progress';
import { activeOnly, type Profile } from '../../domain/profile/profile';
import { MINUTE_MS, stampOf } from '../../domain/basics/time';
import { createProfiles } from './profiles';

async function practising(hour: number, minute: number) {
  const { instant, offsetMin } = stampOf(new Date(2027, 0, 6, hour, minute));
  const clock = createFakeClock(instant, offsetMin);
  const core = await createTestCore(undefined, clock);
  const profiles = createProfiles(core);
  return {
    clock,
    async measureAll(profile: Profile) {
      for (const { id: itemId } of profile.items)
        await insertReading(core.sql, aReading(profile, { itemId, ...clock.now() }));
    },
    save: (profile: Profile) => core.db.transaction((tx) => saveProfile(tx, profile)),
    async open(t = english) {
      const profile = (await profiles.profile(await profiles.openPractice(t)))!;
      const agenda = await readAgenda(core.sql, profile, clock.now());
      const due = tasksOf(agenda).flatMap((one) => (one.kind === 'check' ? itemsLeft(one) : []));
      return { profile, due: due.map(({ label }) => label) };
    },
  };
}

test('practice has a check to try at any time of day, and again whenever it is opened', async () => {
  for (const [hour, minute] of [
    [0, 0],
    [3, 7],
    [12, 30],
    [23, 58],
  ] as const) {
    const { clock, open } = await practising(hour, minute);
    for (const wait of [0, 4, 20, 101, 60, 700, 1380, 3000]) {
      clock.skip(wait * MINUTE_MS);
      assert.deepEqual((await open()).due, ['Walk-in', 'Line fridge'], `${hour}:${minute}, then ${wait}`);
    }
  }
});

test('the next trainee gets a check of their own once the last one is done', async () => {
  const { clock, open, measureAll } = await practising(15, 2);
  await measureAll((await open()).profile);
  clock.skip(MINUTE_MS);
  assert.deepEqual((await open()).due, []);
  clock.skip(7 * MINUTE_MS);
  assert.deepEqual((await open()).due, ['Walk-in', 'Line fridge']);
});

test('a practice profile from 1.0.0 keeps what it has and gains the rest, once', async () => {
  const { clock, open, save } = await practising(15, 0);
  const { instant } = clock.now();
  const items = chilledItems(['Whole milk', 'line fridge']);
  await save(aProfile({ practice: true, items, createdAt: instant - 1e9, updatedAt: instant - 1e9 }));
  const { profile, due } = await open();
  assert.deepEqual(profile.items.slice(0, 2), items);
  assert.deepEqual(
    profile.items.slice(2).map(({ label }) => label),
    ['Walk-in', 'Cooked dish', 'Cooling soup'],
  );
  assert.deepEqual(due, ['Walk-in']);

  await save({ ...profile, items, groups: [], updatedAt: instant + 1 });
  assert.deepEqual(activeOnly((await open()).profile.items), items);
});

test("a trainer's own schedule is left alone", async () => {
  const { clock, open, save } = await practising(15, 0);
  const { profile } = await open();
  const groups = [{ ...aGroup('Fridges', ['07:00', '09:00']), id: profile.groups[0]!.id }];
  await save({ ...profile, groups, updatedAt: clock.now().instant + 1 });
  clock.skip(MINUTE_MS);
  assert.deepEqual((await open()).profile.groups, groups);
});

test('practice that is made in Spanish keeps its words, and its check is renewed in any language', async () => {
  const { clock, open } = await practising(9, 0);
  assert.equal((await open(spanish)).profile.name, 'Cocina de práctica');
  clock.skip(600 * MINUTE_MS);
  assert.deepEqual((await open(english)).due, ['Cuarto frío', 'Refrigerador']);
});
