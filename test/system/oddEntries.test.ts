// No entry may stop a kitchen. Each goes through the real server to a phone, and on to what its screens ask for.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { insertEntries } from '../../src/db/journal/entries';
import { addEntries, pageOfEntries } from '../../src/db/journal/journal';
import { DAY_MS, dayOf, MINUTE_MS } from '../../src/domain/basics/time';
import { batchStory } from '../../src/reports/notes';
import type { Entry } from '../../src/domain/journal/entry';
import { chartOf } from '../../src/domain/readings/chart';
import { rowWords } from '../../src/language/rowWords';
import { createBatches } from '../../src/services/day/batches';
import { createDay } from '../../src/services/day/day';
import { createExports } from '../../src/services/export';
import { createReadings } from '../../src/services/readings/readings';
import { anAmendment } from '../support/amendments';
import { displayIn } from '../support/language';
import type { Phone } from '../support/backup';
import { backupFileOn } from '../support/backupFile';
import { aProfile, aReading, NOON } from '../support/builders';
import { aBatchStart, aboutBatch, aCoolingItem, anAccuracyPoint } from '../support/cooling';
import { createTestCore } from '../support/core';
import { aGroup } from '../support/dayFacts';
import { createFakeOutlets } from '../support/outlets';
import { bringInStep, openAccount } from '../support/phones';
import { createRandom, type Random } from '../support/random';
import { releasedDatabase } from '../support/releasedPhone';
import { newDataDir } from '../support/server';
import { countStatements } from '../support/sqlite';
import { ACCOUNT } from '../support/syncApi';

const ROUNDS = process.env.FULL ? 200 : 4;
const MUTANTS_OF_EACH = 4;
const TODAY = dayOf({ instant: NOON, offsetMin: 0 });
const MORNING = NOON - 120 * MINUTE_MS;
const display = displayIn('en');

const ODD_VALUES: unknown[] = [
  ...[0, -1, 7, 33.33333, 1440, 2880, 300_000, -50_001, 1e12, -1e12, 9e15, -9e15, 1e300],
  ...[-62_167_219_200_000, 253_402_300_799_999],
  ...['', ' ', 'milk', '\0', '\ud83d', '__proto__', 'constructor', 'x'.repeat(61), 'x'.repeat(5000)],
  ...[undefined, null, true, {}, [], [null], [[]], [0, 0], [''], Array<number>(200).fill(600)],
];

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

/** A new entry, like this one but for a field or two. A number mostly stays a number, to get past the type. */
function mutate(entry: Entry, others: Entry[], random: Random): Entry {
  const mutant = structuredClone({ ...entry, id: randomUUID(), instant: entry.instant + 1 });
  do {
    const path = random.pick(pathsIn(mutant).filter(([field]) => field !== 'id' && field !== 'profileId'));
    const field = path.pop()!;
    const holder = path.reduce((outer, key) => outer[key] as typeof outer, mutant as Record<string, unknown>);
    const [other, old] = [random.pick(others), holder[field]];
    const values = [...ODD_VALUES, mutant.id, other.id, other.id.toUpperCase(), other.kind];
    const alike = values.filter((value) => typeof value === typeof old);
    holder[field] = structuredClone(random.pick(random.chance(0.7) ? alike : values));
  } while (random.chance(0.3));
  return mutant;
}

const entriesOn = async (phone: Pick<Phone, 'db'>, profileId: string) =>
  (await phone.db.run((sql) => pageOfEntries(sql, profileId, 0, 9999))).map(({ entry }) => entry);

/** A kitchen on two phones, and a script that can post to its account. */
async function openKitchen(t: TestContext) {
  const account = await openAccount(t);
  const [phone, other] = [await account.newPhone(), await account.newPhone()];
  const plain = aProfile({ createdAt: NOON - 2 * DAY_MS, updatedAt: NOON - 2 * DAY_MS });
  const profile = {
    ...plain,
    groups: [{ ...aGroup('Fridges', ['07:00', '10:00']), days: [1, 2, 3] }],
    items: [{ ...plain.items[0]!, group: 'Fridges' }, aCoolingItem({ ask: 'Which food?' })],
  };
  await phone.save(profile);
  for (const one of [phone, other]) await one.signIn();
  await bringInStep(phone);
  await other.restoreAll();
  const script = await account.server.signIn(ACCOUNT.email, ACCOUNT.password);
  const [edit] = await entriesOn(phone, profile.id);

  /** Gives those that the server took. */
  async function post(...entries: Entry[]) {
    const reply = await script.post('/entries', { entries });
    assert.equal(reply.statusCode, 200, reply.body);
    const refused = reply.json().refused.map(({ index }: { index: number }) => index);
    return entries.filter((_, index) => !refused.includes(index));
  }

  /** Both phones fetch to the end, show all their screens, and pass a new reading of each item between them. */
  async function assertWorks(posted: Entry[]) {
    await bringInStep(phone, other);
    const items = [profile.items[0]!, ...(await phone.profile(profile.id)).items];
    const readings = items.map((item) => aReading({ ...profile, items: [item] }));
    await phone.store(...readings);
    await showScreens(phone, profile.id);
    await bringInStep(phone, other);
    const held = new Set((await entriesOn(other, profile.id)).map(({ id }) => id));
    assert.deepEqual(
      [...posted, ...readings].filter(({ id }) => !held.has(id)),
      [],
    );
    assert.ok((await other.backup.listBackedUp()).length > 0);
    assert.equal((await script.get('/readings')).statusCode, 200);
    assert.deepEqual([account.server.logged, phone.reports, other.reports], [[], [], []]);
  }

  return { phone, other, profile, edit: edit!, post, assertWorks };
}

/** Makes the queries of Measure, Today, View Readings, the prints and the CSV. Gives the cooling batches. */
async function showScreens(core: Awaited<ReturnType<typeof createTestCore>>, profileId: string) {
  const range = { fromDay: TODAY - 6, toDay: TODAY };
  const [all, week] = [{ profileId }, { profileId, ...range }];
  const day = createDay(core, { subscribe: () => () => {} } as never);
  const [readings, exports] = [createReadings(core), createExports(core, createFakeOutlets())];

  const agenda = await day.agenda(profileId);
  await day.days(profileId, TODAY - 6, TODAY + 7);
  await day.olderFails(profileId, 99);
  for (const reading of (await readings.feed(all).read()).readings) rowWords(reading, display, TODAY);
  chartOf(await readings.charted({ ...week, itemId: agenda.profile.items[0]?.id }), range, display, 4);
  await readings.deleted(all);
  const batches = [...agenda.batches, ...(await createBatches(core).finished(all, 99))];
  for (const batch of batches) {
    batchStory(batch, display);
    for (const { deadline } of batch.stages) display.time(deadline);
  }
  await exports.print('weekSheet', week, display);
  await exports.print('list', all, display);
  await exports.deliverCsv('mail', all, display);
  return batches;
}

/** One of each kind but an edit, with every field that it can have. */
function oneOfEachKind({ profile }: Awaited<ReturnType<typeof openKitchen>>): Entry[] {
  const profileId = profile.id;
  const said = { profileId, instant: MORNING, offsetMin: 0, phoneId: randomUUID(), by: 'Late shift' };
  const say = (kind: string, fields: object) => ({ id: randomUUID(), kind, ...said, ...fields });
  const taken = { ...said, location: 'Dock', answer: 'Hill Farm', doubts: ['clock' as const] };
  const [pass, fail] = [aReading(profile, taken), aReading(profile, { ...taken, value: 9000 })];
  const series = { instant: MORNING, note: 'Stirred', after: MORNING, behind: 0, doubts: [] };
  const start = aBatchStart(profileId, { ...series, deadlineOffsets: [0, 60], probeName: 'Thermapen' });
  const later = (fields: object) => aboutBatch(start, MORNING + MINUTE_MS, { after: MORNING, ...fields });
  const [measurement, iced] = [later({ ...series, value: 20_000 }), anAccuracyPoint(profileId, series)];
  const closed = say('closed', { day: TODAY - 1 });
  const reason = { reason: 'Dropped', reasonCode: 'duplicate' };
  return [
    ...[pass, fail, aReading(profile, { ...taken, about: fail.id })].map((reading, ordinal) => ({
      ...reading,
      kind: 'reading',
      ordinal,
    })),
    anAmendment(fail, { kind: 'note', text: 'Moved' }),
    anAmendment(pass, { kind: 'deletion', ...reason }),
    start,
    measurement,
    later({ kind: 'note', text: 'Iced' }),
    later({ kind: 'clockBack', behind: MINUTE_MS }),
    later({ kind: 'measurementDeletion', measurementId: measurement.id, ...reason }),
    later({ kind: 'batchEnd', ...reason }),
    iced,
    anAccuracyPoint(profileId, { about: iced.id, expected: 100_000, value: 99_000 }),
    closed,
    say('takenBack', { about: closed.id }),
    say('notInUse', { itemId: profile.items[0]!.id }),
    say('noRecheck', { about: fail.id }),
    say('signOff', { day: TODAY - 1, comment: 'Fine', seen: 'then' }),
    say('timeZone', { zone: 'Europe/London', chosen: true }),
    say('apart', { other: randomUUID() }),
    say('join', { other: randomUUID() }),
  ];
}

for (let seed = 1; seed <= ROUNDS; seed++) {
  test(`mutated entries of every kind stop no phone and no server, seed ${seed}`, async (t) => {
    const random = createRandom(seed);
    const kitchen = await openKitchen(t);
    const { phone, profile, edit, post, assertWorks } = kitchen;
    const real = oneOfEachKind(kitchen);
    const edits = (edit.changes as object[]).map((change) => ({
      ...edit,
      replaces: [edit.id],
      newestReading: MORNING,
      changes: [change],
    }));
    const mutants = [...real, ...edits].flatMap((entry) =>
      Array.from({ length: MUTANTS_OF_EACH }, () => mutate(entry, real, random)),
    );
    await assertWorks(await post(...real, ...mutants));

    const restored = await createTestCore();
    await backupFileOn(restored).restore(await backupFileOn(phone).save([profile.id]));
    assert.equal((await entriesOn(restored, profile.id)).length, (await entriesOn(phone, profile.id)).length);
  });
}

test('entries dated in the years 0 and 9999 make no screen read the years between', async (t) => {
  const kitchen = await openKitchen(t);
  const { phone, profile, edit, post } = kitchen;
  await post(
    ...[-62_167_219_200_000, 253_402_300_799_999].flatMap((instant) =>
      [...oneOfEachKind(kitchen), { ...edit, id: randomUUID() }].map((entry) => ({ ...entry, instant })),
    ),
  );
  await bringInStep(phone);
  // It stops the screens at the limit, since reading every week would take hours.
  const [statements, read] = [countStatements(phone.sql), phone.sql.getAllAsync];
  phone.sql.getAllAsync = (...query) => {
    assert.ok(statements() < 2000, 'the screens read without end');
    return read(...query);
  };
  await showScreens(phone, profile.id);
});

const coolingIn = (minutes: number) => ({ cooling: { stages: [{ to: 5000, minutes }] }, instant: MORNING });

test('a batch with impossible minutes is kept and passed over', async (t) => {
  const { phone, profile, post, assertWorks } = await openKitchen(t);
  const starts = [240, 33.33333, 1e12].map((minutes) => aBatchStart(profile.id, coolingIn(minutes)));
  await assertWorks(await post(...starts));
  assert.deepEqual(
    (await showScreens(phone, profile.id)).map(({ id }) => id),
    [starts[0]!.id],
  );
});

test('what an edit holds outside the bounds is passed over, and the rest of it holds', async (t) => {
  const { phone, profile, edit, post, assertWorks } = await openKitchen(t);
  const item = { label: 'Cream', unit: 'C', active: true, limits: { low: 0, high: 5000 } };
  const changes = [
    { list: 'heading', ids: [], set: { createdAt: 9e15, location: 'Dock 2' } },
    { list: 'items', ids: ['cream'], set: item },
    { list: 'items', ids: ['constructor'], set: { ...item, label: 'Whole milk' } },
    { list: 'items', ids: [profile.items[0]!.id], set: { label: 'x'.repeat(61) } },
  ];
  await assertWorks(
    await post({ ...edit, id: randomUUID(), instant: MORNING, replaces: [edit.id], changes }),
  );
  const { createdAt, location, items } = await phone.profile(profile.id);
  assert.deepEqual([createdAt, location, items], [profile.createdAt, 'Dock 2', profile.items]);
});

test('a reading that was taken of an item whose id is no UUID is backed up', async (t) => {
  const { phone, other, profile } = await openKitchen(t);
  await phone.store(aReading(profile, { itemId: 'cream' }));
  await bringInStep(phone, other);
  assert.equal((await entriesOn(other, profile.id)).at(-1)!.itemId, 'cream');
});

test('such a batch is passed over too where 1.1.0 had stored and judged it', async () => {
  const sql = releasedDatabase('1.1.0', newDataDir());
  const profileId = sql.raw.prepare('SELECT id FROM profiles').pluck().get() as string;
  const start = aBatchStart(profileId, coolingIn(1e12));
  await insertEntries(sql, [start]);
  sql.raw.prepare(`UPDATE batch_verdicts SET verdict = 'open', open_since = 6e16 WHERE id = ?`).run(start.id);
  const core = await createTestCore(sql);
  assert.ok((await showScreens(core, profileId)).every(({ id }) => id !== start.id));
  assert.equal((await createBatches(core).counts({ profileId })).total, 2);
});

test('a fault in judging a batch loses nothing that came with it', async (t) => {
  const { phone, profile, post } = await openKitchen(t);
  phone.sql.raw.exec(
    `CREATE TRIGGER fault BEFORE UPDATE ON batch_verdicts BEGIN SELECT RAISE(ABORT, 'No'); END`,
  );
  const [start, reading] = [aBatchStart(profile.id), { ...aReading(profile), kind: 'reading', ordinal: 1 }];
  await post(start, reading);
  await bringInStep(phone);
  assert.equal((await entriesOn(phone, profile.id)).length, 3);

  // As on a full disk, where SQLite gives up the whole transaction.
  phone.sql.raw.exec(`DROP TRIGGER fault;
    CREATE TRIGGER fault BEFORE UPDATE ON batch_verdicts BEGIN SELECT RAISE(ROLLBACK, 'Full'); END`);
  await assert.rejects(
    phone.db.transaction((tx) => addEntries(tx, [aBatchStart(profile.id)])),
    /Full/,
  );
});
