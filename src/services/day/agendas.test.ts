import assert from 'node:assert/strict';
import { test } from 'node:test';

import { anAmendment } from '../../../test/support/amendments';
import { aProfile, aReading } from '../../../test/support/builders';
import { aBatchStart, anAccuracyPoint } from '../../../test/support/cooling';
import { createTestCore } from '../../../test/support/core';
import { aGroup, at, inGroup, TODAY } from '../../../test/support/dayFacts';
import { createFakeForeground } from '../../../test/support/devices';
import { createFakeClock } from '../../../test/support/fakeClock';
import { createRandom } from '../../../test/support/random';
import { countStatements } from '../../../test/support/sqlite';
import { markRestoring } from '../../db/backup/streams';
import { addEntries } from '../../db/journal/journal';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { insertReading } from '../../db/readings/readings';
import { MINUTE_MS } from '../../domain/basics/time';
import { type DayRecord, glanceAt } from '../../domain/day/days';
import type { Entry } from '../../domain/journal/entry';
import { createDay } from './day';

async function aPhone() {
  const clock = createFakeClock(at('06:00').instant);
  const core = await createTestCore(undefined, clock);
  const made = at('12:00', TODAY - 9).instant;
  const [profile, other] = ['Harbour Kitchen', 'Hill Kitchen'].map((name) =>
    aProfile({
      name,
      groups: [
        aGroup('Fridges', ['00:15', '07:00', '07:30', '12:00', '23:30']),
        aGroup('Wells', ['11:00', '18:00']),
      ],
      items: [...inGroup('Fridges', ['Walk-in', 'Line fridge']), ...inGroup('Wells', ['Soup', 'Rice'])],
      createdAt: made,
      updatedAt: made,
    }),
  ) as [ReturnType<typeof aProfile>, ReturnType<typeof aProfile>];
  for (const one of [profile, other]) await core.db.transaction((tx) => saveProfile(tx, one));
  const openDay = () => createDay(core, createFakeForeground(), () => 'probe-1');
  return { core, clock, profile, other, openDay };
}

const verdictOn = (record: DayRecord | null) => record && [record.day, record.fingerprint, glanceAt(record)];

for (let seed = 1; seed <= (process.env.FULL ? 12 : 2); seed++) {
  test(`whatever happens, a kept agenda is the same as one that is read afresh (seed ${seed})`, async () => {
    const { core, clock, profile, other, openDay } = await aPhone();
    const [day, random, profileId] = [openDay(), createRandom(seed), profile.id];
    const statements = countStatements(core.sql);
    const receive = (entry: Entry) => core.db.transaction((tx) => addEntries(tx, [entry]));
    const minutesAway = (minutes: number) => clock.now().instant + Math.round(minutes * MINUTE_MS);
    let last = aReading(profile, clock.now());
    function read(changes = {}) {
      const { id: itemId, label } = random.pick(profile.items);
      return insertReading(
        core.sql,
        (last = aReading(profile, { itemId, label, ...clock.now(), ...changes })),
      );
    }
    async function removeOrRestoreItem() {
      const shown = (await loadProfile(core.sql, profileId))!;
      const items = shown.items.map((item) =>
        item.label === 'Rice' ? { ...item, active: !item.active } : item,
      );
      const updatedAt = minutesAway(random.pick([0, 0, 40]));
      await core.db.transaction((tx) => saveProfile(tx, { ...shown, items, updatedAt }));
    }
    const rareEvents = [
      () => read({ value: 9000 }),
      () => read({ value: 9000, instant: minutesAway(random.pick([-1400, -230, 300])) }),
      () => read({ instant: minutesAway(random.between(-90, 30)) }),
      () => read({ offsetMin: 60 }),
      () => last.result === 'F' && read({ itemId: last.itemId, about: last.id }),
      () => receive(anAmendment(last, { kind: 'deletion' })),
      () => receive(aBatchStart(profileId, clock.now())),
      () => receive(anAccuracyPoint(other.id, { ...clock.now(), thermometerId: 'probe-1' })),
      () => insertReading(core.sql, aReading(other, clock.now())),
      () => day.notInUse(profileId, random.pick(profile.items).id, 'Late shift'),
      () => core.journal.add({ kind: 'closed', profileId, day: TODAY + random.below(12) }),
      () =>
        core.journal.add({
          kind: 'timeZone',
          profileId,
          zone: random.pick(['UTC', 'Europe/Paris']),
          chosen: true,
        }),
      () => (clock.wall.start -= random.pick([1, 45]) * MINUTE_MS),
      () => (clock.wall.offsetMin = random.pick([0, 0, 60])),
      removeOrRestoreItem,
    ];

    let carried = 0;
    for (let step = 0; step < 250; step++) {
      clock.skip(random.pick([0.5, 5, 15, 40]) * MINUTE_MS);
      while (random.chance(0.4)) {
        await read();
        clock.skip(1000);
      }
      if (random.chance(0.2)) await random.pick<() => unknown>(rareEvents)();
      const count = statements();
      const kept = await day.agenda(profileId);
      if (statements() - count < 10) carried++;
      const afresh = openDay();
      const fresh = await afresh.agenda(profileId);
      assert.deepEqual({ ...kept, completeTo: 0 }, { ...fresh, completeTo: 0 }, `step ${step}`);
      if (step % 4 > 0) continue;
      const [before, after] = [await day.lastWorkingDay(profileId), await afresh.lastWorkingDay(profileId)];
      assert.deepEqual(verdictOn(before), verdictOn(after), `step ${step}`);
    }
    assert.ok(carried > 60, `only ${carried} were carried on`);
  });
}

test('a check that opens during a restore is not called due', async () => {
  const { core, clock, profile, openDay } = await aPhone();
  const day = openDay();
  await markRestoring(core.sql, [profile.id]);
  await day.agenda(profile.id);
  clock.skip(300 * MINUTE_MS);
  const { checks } = await day.agenda(profile.id);
  assert.deepEqual([...new Set(checks.map(({ state }) => state))], ['later']);
});

test('an agenda that could not be read is read again, with the readings that came meanwhile', async (t) => {
  const { core, clock, profile, openDay } = await aPhone();
  const day = openDay();
  await day.agenda(profile.id);
  clock.skip(MINUTE_MS);
  await insertReading(core.sql, aReading(profile, clock.now()));
  const broken = t.mock.method(core.sql, 'getAllAsync', () => Promise.reject(new Error('Disk fault')));
  await assert.rejects(day.agenda(profile.id), /Disk fault/);
  broken.mock.restore();
  assert.equal((await day.agenda(profile.id)).lastToday.size, 1);
});

test('an earlier pass that arrives from another phone does not hide a later fail', async () => {
  const { core, clock, profile, openDay } = await aPhone();
  const day = openDay();
  await insertReading(core.sql, aReading(profile, { ...clock.now(), value: 9000 }));
  await day.agenda(profile.id);
  await insertReading(core.sql, aReading(profile, at('05:50')));
  const { failing, lastToday } = await day.agenda(profile.id);
  assert.deepEqual([failing.length, lastToday.get(profile.items[0]!.id)!.result], [1, 'F']);
});
