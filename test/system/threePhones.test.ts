// Three phones, the real server and backup files, through a seeded run of bad luck.
// FULL=1 runs it to 10,000 entries, and SEED chooses another run.
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Storage } from '../../server/db/open';
import { pageOfEntries } from '../../src/db/journal/journal';
import { editsOf } from '../../src/db/profiles/projections';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { contentId } from '../../src/domain/journal/frozen';
import { activeOnly, type FoodItem, type Group, type Profile } from '../../src/domain/profile/profile';
import type { Reading } from '../../src/domain/readings/reading';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { backupFileOn } from '../support/backupFile';
import { aProfile, aReading } from '../support/builders';
import { wholeCsv } from '../support/outlets';
import { bringInStep, CUT, openAccount } from '../support/phones';
import { createRandom } from '../support/random';
import { NEEDS_POSTGRES } from '../support/server';
import { postgresStorage } from '../support/serverHarness';
import { openSql } from '../support/sqlite';

const ENTRIES = process.env.FULL ? 10_000 : 400;
const SEED = Number(process.env.SEED ?? 1);

const FOODS = [
  'Milk',
  'Ham',
  'Rice',
  'Crème brûlée',
  '=Soup 🍲',
  'Fish',
  'Oysters',
  'Eggs',
  'Cream',
  'Salad',
];
const GROUPS = ['Fridges', 'Freezers', 'Deli', 'Bar', 'Cellar'];
const NAMES = ['Early shift', 'Late shift', 'Night shift', 'Weekend'];

class Killed extends Error {}

/** A database that runs so many more statements, and then none until the app starts again. */
function mortalRecords() {
  const records = openSql();
  const life = { left: Infinity };
  const mortal =
    <Args extends [string, ...unknown[]], Outcome>(run: (...args: Args) => Promise<Outcome>) =>
    // SQLite itself rolls back what a killed app had not committed.
    async (...args: Args) =>
      args[0] === 'ROLLBACK' || life.left-- > 0 ? run(...args) : Promise.reject(new Killed());
  const { raw, execAsync, runAsync, getAllAsync } = records;
  const sql = {
    raw,
    execAsync: mortal(execAsync),
    runAsync: mortal(runAsync),
    getAllAsync: mortal(getAllAsync),
  };
  return { life, sql: sql as typeof records };
}

/** A high limit that someone set, and the earlier ones of that item which their phone had. */
interface LimitSet {
  editId: string;
  itemId: string;
  high: number;
  saw: LimitSet[];
}

async function simulate(t: TestContext, storage?: Storage) {
  const random = createRandom(SEED);
  const newId = () => contentId(random.next(), random.next());
  const account = await openAccount(t, storage);
  const luck = {
    'lost replies': 0,
    kills: 0,
    rollbacks: 0,
    files: 0,
    'wrong clocks': 0,
    offline: 0,
    edits: 0,
    'renamed groups': 0,
    'renamed items': 0,
  };
  const confirmed = new Set<string>();
  const limits: LimitSet[] = [];
  const copies = [await account.copy()];
  let unlucky = false;

  const anItem = (label: string, group: string, high = 8000): FoodItem => ({
    id: newId(),
    label,
    group,
    low: 0,
    high,
    unit: 'C',
    active: true,
  });
  const checklist = () =>
    aProfile({
      id: newId(),
      groups: GROUPS.slice(0, 2).map((name, place) => ({ id: newId(), name, times: [420 + 60 * place] })),
      items: FOODS.slice(0, 4).map((label, place) => anItem(label, GROUPS[place % 2]!)),
      users: NAMES.slice(0, 2).map((name) => ({ id: newId(), name, active: true })),
      notes: [{ id: newId(), text: 'Discarded' }],
      recipients: [{ id: newId(), email: 'quality@example.com', selected: true }],
    });

  async function newPhone() {
    const { life, sql } = mortalRecords();
    const phone = await account.newPhone(sql);
    const phoneId = newId();
    sql.raw.prepare('UPDATE phone SET id = ?').run(phoneId);
    phone.link.through = async (_, send) => {
      if (life.left <= 0) throw new Killed();
      const reply = await send();
      if (!unlucky || !random.chance(0.06)) return reply;
      luck['lost replies']++;
      throw CUT;
    };
    await phone.signIn();
    return Object.assign(phone, { life, phoneId, files: backupFileOn(phone), readings: [] as Reading[] });
  }

  type Phone = Awaited<ReturnType<typeof newPhone>>;
  const kitchenOn = async (phone: Phone) => phone.profile((await phone.profiles())[0]!.id);
  const presentId = ({ sameAs }: Profile, id: string) => sameAs?.[id] ?? id;

  async function limitsOn(phone: Phone, kitchen: Profile) {
    const had = new Set((await phone.db.run((sql) => editsOf(sql, kitchen.id))).map(({ id }) => id));
    return limits.filter(({ editId }) => had.has(editId));
  }

  /** Every limit that the phone has heard of holds, unless someone who had seen it set another. */
  async function assertNoneLoosened(phone: Phone) {
    const kitchen = await kitchenOn(phone);
    const known = await limitsOn(phone, kitchen);
    const overruled = new Set(known.flatMap(({ saw }) => saw));
    for (const { itemId, high } of known.filter((one) => !overruled.has(one))) {
      const item = kitchen.items.find(({ id }) => id === presentId(kitchen, itemId));
      assert.ok(!item || item.high <= high, `${item?.label} is at ${item?.high}, above ${high}`);
    }
  }

  /** However they were renamed, no two items have one label, and each is in a group with checks. */
  async function assertAllChecked(phone: Phone) {
    const { items, groups } = await kitchenOn(phone);
    const labels = activeOnly(items).map(({ label }) => label);
    assert.equal(new Set(labels).size, labels.length);
    assert.ok(groups.length >= 2, 'two groups have become one');
    for (const { label, group } of activeOnly(items))
      assert.ok(
        groups.some(({ name }) => name === group),
        `${label} is in ${group}, which has no checks`,
      );
  }

  function changeOf(kitchen: Profile): Partial<Profile> {
    const items = activeOnly(kitchen.items);
    const item = random.pick(items);
    const changed = (changes: Partial<FoodItem>) => ({
      items: kitchen.items.map((one) => (one === item ? { ...one, ...changes } : one)),
    });
    const label = random.pick(FOODS.filter((food) => !items.some((one) => one.label === food)));
    const name = random.pick(NAMES);
    const user = kitchen.users.find((one) => one.name === name);
    const high = 1000 * (2 + random.below(10));
    const group = random.pick(kitchen.groups);
    const groupName = random.pick(GROUPS.filter((free) => !kitchen.groups.some((one) => one.name === free)));
    const changedGroup = (changes: Partial<Group>) => ({
      groups: kitchen.groups.map((one) => (one === group ? { ...one, ...changes } : one)),
      items: kitchen.items.map((one) =>
        one.active && one.group === group.name ? { ...one, group: changes.name ?? group.name } : one,
      ),
    });
    return random.pick([
      changedGroup({ name: groupName }),
      changedGroup({ times: [420, 720 + 60 * random.below(10)] }),
      changed({ group: group.name }),
      changed({ high }),
      changed({ high }),
      label ? changed({ label }) : {},
      label ? { items: [...kitchen.items, anItem(label, group.name, high)] } : {},
      items.length > 4 ? changed({ active: false }) : {},
      { items: [...items].reverse().concat(kitchen.items.filter(({ active }) => !active)) },
      {
        users: user
          ? kitchen.users.map((one) => (one === user ? { ...one, active: !one.active } : one))
          : [...kitchen.users, { id: newId(), name, active: true }],
      },
      // Until the two are joined, they must look alike.
      kitchen.sameAs && (kitchen.revision ?? 0) > 20 ? { location: `Dock ${random.below(3)}` } : {},
    ]);
  }

  async function edit(phone: Phone, before: Profile) {
    const after = { ...before, ...changeOf(before), updatedAt: phone.clock.now().instant };
    const known = await limitsOn(phone, before);
    const edits = await phone.db.transaction(async (tx) => {
      await saveProfile(tx, after);
      return editsOf(tx, before.id);
    });
    if (edits.length === before.revision) return;
    const editId = edits.at(-1)!.id;
    luck.edits++;
    if (after.groups.some(({ name }, place) => name !== before.groups[place]!.name)) luck['renamed groups']++;
    if (after.items.some(({ id, label }) => before.items.some((was) => was.id === id && was.label !== label)))
      luck['renamed items']++;
    confirmed.add(editId);
    for (const { id, high } of after.items.filter(
      (item) => before.items.find((was) => was.id === item.id)?.high !== item.high,
    ))
      limits.push({
        editId,
        itemId: id,
        high,
        saw: known.filter(({ itemId }) => presentId(before, itemId) === id),
      });
    phone.changes.announce('profiles');
  }

  async function store(phone: Phone, kitchen: Profile) {
    const readings = Array.from({ length: random.chance(0.8) ? 1 : random.below(30) }, () =>
      aReading(
        { ...kitchen, items: [random.pick(activeOnly(kitchen.items))], users: [random.pick(kitchen.users)] },
        {
          id: newId(),
          ...phone.clock.now(),
          value: random.below(12_000) - 1000,
          note: random.chance(0.1) ? 'Moved,\n"walk-in"' : null,
          ...(random.chance(0.1) && { doubts: ['unstable'] }),
        },
      ),
    );
    await phone.store(...readings);
    for (const { id } of readings) confirmed.add(id);
    phone.readings.push(...readings);
  }

  async function amend(phone: Phone, kitchen: Profile) {
    const mine = phone.sql.raw
      .prepare('SELECT id FROM readings ORDER BY seq DESC LIMIT 50')
      .pluck()
      .all() as string[];
    if (mine.length === 0) return;
    const id = newId();
    const fields = random.pick([
      { kind: 'note', text: `Note ${id}` },
      { kind: 'deletion' },
      { kind: 'photo', size: [4, 3] },
    ]);
    await phone.journal.add({
      id,
      profileId: kitchen.id,
      about: random.pick(mine),
      by: random.pick(NAMES),
      ...fields,
    });
    confirmed.add(id);
  }

  const [a, b, c] = [await newPhone(), await newPhone(), await newPhone()] as [Phone, Phone, Phone];
  const phones = [a, b, c];
  const original = checklist();
  await a.save(original);
  await a.idle();
  await b.restoreAll();
  // The third starts from an old copy of the checklist, and is asked about it once it is online.
  c.network.set(false);
  await c.db.transaction((tx) => saveProfile(tx, checklist(), { fromFile: true }));

  const ACTS: [weight: number, act: (phone: Phone, kitchen: Profile) => unknown][] = [
    [30, store],
    [18, amend],
    [14, edit],
    [12, (phone) => phone.clock.advance(random.pick([1000, MINUTE_MS, 11 * MINUTE_MS]))],
    [8, (phone) => (phone.network.set(!phone.status().online), luck.offline++)],
    [
      3,
      ({ clock }) => {
        Object.assign(clock.wall, {
          start: original.createdAt + random.pick([0, 0, -400, 1, 400]) * DAY_MS,
          offsetMin: random.pick([0, -300, 345]),
        });
        luck['wrong clocks']++;
      },
    ],
    [
      1200 / ENTRIES,
      async (phone, kitchen) => {
        await random
          .pick(phones.filter((other) => other !== phone))
          .files.restore(await phone.files.save([kitchen.id]), { sameKitchen: true });
        luck.files++;
      },
    ],
    [1200 / ENTRIES, async () => copies.push(await account.copy())],
    [1500 / ENTRIES, async () => (await random.pick(copies.slice(-3))(), luck.rollbacks++)],
  ];
  const totalWeight = ACTS.reduce((sum, [weight]) => sum + weight, 0);

  async function answerQuestions(phone: Phone) {
    for (const namesake of phone.status().namesakes) await phone.backup.answerNamesake(namesake, true);
    await phone.idle();
  }

  unlucky = true;
  while (confirmed.size < ENTRIES) {
    const phone = random.pick(phones);
    const kitchen = await kitchenOn(phone);
    let draw = random.next() * totalWeight;
    const [, act] = ACTS.find(([weight]) => (draw -= weight) < 0)!;
    if (random.chance(0.12)) phone.life.left = random.below(40);
    try {
      await act(phone, kitchen);
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
    }
    for (const one of phones) await one.idle();
    const killed = phone.life.left <= 0;
    phone.life.left = Infinity;
    if (killed) {
      luck.kills++;
      await phone.relaunch();
      await phone.idle();
    }
    await answerQuestions(phone);
    if (act === edit || random.chance(0.1)) await assertNoneLoosened(phone);
  }

  unlucky = false;
  await bringInStep(...phones);
  for (const phone of phones) await answerQuestions(phone);
  await bringInStep(...phones);
  const restored = await newPhone();
  await restored.restoreAll();
  t.diagnostic(`${confirmed.size} entries through ${JSON.stringify(luck)}`);
  assert.ok(Object.values(luck).every((count) => count > 0));

  async function recordOn(phone: Phone) {
    const { name, location, users, groups, items, notes, recipients } = await phone.profile(original.id);
    const entries = (await phone.db.run((sql) => pageOfEntries(sql, original.id, 0, 2 * ENTRIES))).map(
      ({ entry }) => entry,
    );
    return {
      profiles: (await phone.profiles()).map(({ readingCount, restoring }) => ({ readingCount, restoring })),
      lists: { name, location, users, groups, items, notes, recipients },
      entries: entries.sort((one, other) => (one.id < other.id ? -1 : 1)),
      csv: await wholeCsv(phone, { profileId: original.id }, 'C'),
    };
  }

  const record = await recordOn(restored);
  for (const phone of phones) {
    assert.deepEqual(await recordOn(phone), record);
    assert.deepEqual(
      [phone.status().problem, await phone.backup.countWaiting()],
      [null, { readings: 0, others: 0 }],
    );
    await assertNoneLoosened(phone);
    await assertAllChecked(phone);
  }

  const written = record.entries.filter(
    ({ kind, id }) => confirmed.has(id) || (kind !== 'join' && kind !== 'edit'),
  );
  assert.deepEqual(
    written.map(({ id }) => id),
    [...confirmed].sort(),
  );
  const deleted = new Set(record.entries.filter(({ kind }) => kind === 'deletion').map(({ about }) => about));
  const standing = phones.flatMap(({ readings }) => readings).filter(({ id }) => !deleted.has(id));
  assert.deepEqual(record.profiles, [{ readingCount: standing.length, restoring: false }]);
  assert.equal(record.csv.match(/^Harbour Kitchen,/gm)!.length, standing.length);
  assert.deepEqual(
    (await a.backup.listBackedUp()).map(({ readingCount }) => readingCount),
    [standing.length],
  );
}

test('three phones end with one record: nothing lost, nothing doubled and no limit loosened unseen', (t) =>
  simulate(t));

test('the same holds on PostgreSQL', NEEDS_POSTGRES, async (t) => simulate(t, await postgresStorage(t)));
