import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { addAccount } from '../../server/accounts';
import { pageOfEntries } from '../../src/db/journal/journal';
import { deleteProfile, type ListedProfile } from '../../src/db/profiles/profiles';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { activeOnly, type Profile } from '../../src/domain/profile/profile';
import { profileToWire } from '../../src/domain/backup/wire';
import { isLagging } from '../../src/domain/backup/lag';
import { DAY_MS, dayOf, MINUTE_MS } from '../../src/domain/basics/time';
import type { Reading } from '../../src/domain/readings/reading';
import { describeError } from '../../src/language/errors';
import { describeLimitNews } from '../../src/language/limitNews';
import { createDay } from '../../src/services/day/day';
import { createExports } from '../../src/services/export';
import { anAmendment } from '../support/amendments';
import { displayIn, english } from '../support/language';
import { SERVER, type Phone } from '../support/backup';
import { backupFileOn } from '../support/backupFile';
import { aProfile, aReading, chilledItems, NOON } from '../support/builders';
import { fridgesAt } from '../support/dayFacts';
import { createFakeOutlets, wholeCsv } from '../support/outlets';
import { bringInStep, CUT, openAccount, type Link } from '../support/phones';
import { EMAIL, PASSWORD } from '../support/serverHarness';

const NOTHING = { readings: 0, others: 0 };
const direct: Link = (_, send) => send();

const cutAfterFirstReadings =
  (phone: Phone): Link =>
  async (_, send) =>
    (await phone.profiles()).some(({ readingCount }) => readingCount > 0) ? Promise.reject(CUT) : send();

const aKitchen = () =>
  aProfile({
    items: chilledItems(['Milk', 'Ham']).map((item) => ({ ...item, high: 8000 })),
    updatedAt: NOON - DAY_MS,
  });

const withMilk = ({ items: [milk, ...others] }: Profile, changes: object, ...added: string[]) => ({
  items: [{ ...milk!, ...changes }, ...others, ...chilledItems(added)],
});

const itemsOn = async (phone: Phone, id: string) =>
  activeOnly((await phone.profile(id)).items).map(({ label, high }) => `${label} ${high / 1000}`);

const csvOn = (phone: Phone, profileId: string) => wholeCsv(phone, { profileId }, 'C');

const entryIdsOn = async (phone: Phone, id: string) =>
  (await phone.db.run((sql) => pageOfEntries(sql, id, 0, 1000))).map(({ entry }) => entry.id).sort();

const limitNewsOn = async (phone: Phone, id: string) =>
  (await phone.backup.limitNews(id))?.news.map((news) => describeLimitNews(news, 'C', english));

/** A has backed up a kitchen with readings, and B has restored it. */
async function twoPhones(t: TestContext, count = 2) {
  const account = await openAccount(t);
  const profile = aKitchen();
  const readings = Array.from({ length: count }, (_, n) => aReading(profile, { instant: NOON + n * 1000 }));

  async function restored() {
    const phone = await account.newPhone();
    await phone.signIn();
    await phone.restoreAll();
    return phone;
  }

  const a = await account.newPhone();
  await a.save(profile);
  await a.store(...readings);
  await a.signIn();
  await a.idle();
  return { account, profile, id: profile.id, readings, a, b: await restored(), restored };
}

test("two phones' edits all stand, on both and on a restored third", async (t) => {
  const { id, a, b, restored } = await twoPhones(t);
  assert.equal(await limitNewsOn(b, id), undefined);
  b.network.set(false);
  await a.edit(id, (profile) => withMilk(profile, { high: 5000 }, 'Oysters'));
  await b.clock.advance(MINUTE_MS);
  await b.edit(id, (profile) => ({
    ...withMilk(profile, { label: 'Whole milk' }, 'Fish'),
    recipients: profile.recipients.map((recipient) => ({ ...recipient, selected: false })),
  }));
  await bringInStep(a, b);

  for (const phone of [a, b, await restored()])
    assert.deepEqual(await itemsOn(phone, id), ['Whole milk 5', 'Ham 8', 'Oysters 5', 'Fish 5']);
  assert.ok((await a.profile(id)).recipients.every(({ selected }) => selected));

  assert.equal(await limitNewsOn(a, id), undefined);
  assert.deepEqual(await limitNewsOn(b, id), ['Whole milk: 0.0 to 5.0 °C, instead of 0.0 to 8.0 °C']);
  await b.backup.dismissLimitNews(id, (await b.backup.limitNews(id))!.through);
  await bringInStep(a, b);
  assert.equal(await limitNewsOn(b, id), undefined);
});

test('of two limits in conflict the tighter holds, and both phones say so', async (t) => {
  const { id, a, b } = await twoPhones(t);
  for (const [phone, high] of [
    [a, 5000],
    [b, 10_000],
  ] as const) {
    phone.network.set(false);
    await phone.edit(id, (profile) => withMilk(profile, { high }));
    assert.equal(await limitNewsOn(phone, id), undefined);
  }
  await bringInStep(a, b);
  const reason = 'Two phones set different limits. The stricter one is used.';
  assert.deepEqual(await limitNewsOn(a, id), [`Milk: 0.0 to 5.0 °C. ${reason}`]);
  assert.deepEqual(await limitNewsOn(b, id), [`Milk: 0.0 to 5.0 °C, instead of 0.0 to 10.0 °C. ${reason}`]);
});

test("an item that both phones add is one, with both phones' readings", async (t) => {
  const { id, a, b } = await twoPhones(t, 0);
  for (const phone of [a, b]) {
    phone.network.set(false);
    await phone.edit(id, (profile) => withMilk(profile, {}, 'Rice'));
    const profile = await phone.profile(id);
    await phone.store(aReading({ ...profile, items: profile.items.slice(-1) }));
  }
  await bringInStep(a, b);
  const [rice, ...others] = (await a.profile(id)).items.filter(({ label }) => label === 'Rice');
  const csv = await wholeCsv(b, { profileId: id, itemId: rice!.id }, 'C');
  assert.deepEqual([others, csv.match(/Rice/g)?.length], [[], 2]);
});

test('a note, a deletion and an unknown kind reach an open profile with no tap', async (t) => {
  const { id, a, b, readings } = await twoPhones(t);
  b.backup.follow();
  await b.idle();
  const unknown = anAmendment(readings[0]!, { kind: 'humidity', percent: { at: [40] } });
  await a.journal.add(
    anAmendment(readings[0]!, { kind: 'note', text: 'Thrown away' }),
    anAmendment(readings[1]!, { kind: 'deletion', reason: 'Duplicate' }),
    unknown,
  );
  await a.idle();
  await b.clock.advance(MINUTE_MS);
  await b.idle();

  assert.match(await csvOn(b, id), /Thrown away \(Late shift/);
  assert.equal(await csvOn(b, id), await csvOn(a, id));
  const { entry } = (await b.db.run((sql) => pageOfEntries(sql, id, 0, 10))).at(-1)!;
  assert.deepEqual({ ...entry, phoneId: 0 }, { ...unknown, phoneId: 0 });
  assert.deepEqual(await b.backup.countWaiting(), NOTHING);
});

test('a deleted profile stays away, even from an answer that was on its way, until it is restored', async (t) => {
  const { id, profile, a, b } = await twoPhones(t);
  await a.store(aReading(profile));
  await a.idle();
  b.link.through = (_, send) => send().finally(() => b.db.transaction((tx) => deleteProfile(tx, id)));
  await bringInStep(b);
  assert.deepEqual(await b.profiles(), []);

  b.link.through = direct;
  await b.restoreAll();
  assert.equal(await csvOn(b, id), await csvOn(a, id));
});

test('a restore that is cut off has the latest limits, says that it is unfinished, and goes on by itself', async (t) => {
  const { account, id, a } = await twoPhones(t, 600);
  await a.edit(id, (profile) => withMilk(profile, { high: 5000 }));
  await a.idle();
  const phone = await account.newPhone();
  await phone.signIn();
  phone.link.through = cutAfterFirstReadings(phone);
  await phone.restoreAll();
  const state = async () =>
    (await phone.profiles()).map(({ name, readingCount, restoring }) => [name, readingCount, restoring]);
  assert.deepEqual(await state(), [['Harbour Kitchen', 499, true]]);
  assert.deepEqual(await itemsOn(phone, id), ['Milk 5', 'Ham 8']);

  phone.link.through = direct;
  await phone.relaunch();
  await phone.idle();
  assert.deepEqual(await state(), [['Harbour Kitchen', 600, false]]);
  assert.equal(await csvOn(phone, id), await csvOn(a, id));
});

test('a note that a rollback lost returns, though another phone has added readings first', async (t) => {
  const { account, id, profile, a, b, readings, restored } = await twoPhones(t);
  b.network.set(false);
  const rollBack = await account.copy();
  await a.journal.add(anAmendment(readings[0]!, { kind: 'note', text: 'Thrown away' }));
  await a.idle();
  await rollBack();
  await b.store(aReading(profile), aReading(profile));
  for (const phone of [b, a, b]) await phone.backup.backUpNow();

  assert.deepEqual([a.reports, b.reports], [['backup_lost_data'], []]);
  assert.match(await csvOn(await restored(), id), /Thrown away/);
  assert.equal(await csvOn(b, id), await csvOn(a, id));
});

test('a reading that was accepted and lost before the next fetch is sent again', async (t) => {
  const { account, profile, a, restored } = await twoPhones(t);
  const rollBack = await account.copy();
  a.link.through = async (method, send) => {
    const reply = await send();
    if (method !== 'pushReading') return reply;
    a.link.through = direct;
    await rollBack();
    return reply;
  };
  await a.store(aReading(profile));
  await a.idle();
  assert.equal((await (await restored()).profiles())[0]!.readingCount, 3);
});

/** A new phone imports last year's checklist of a kitchen whose Milk has since been tightened, and signs in. */
async function withNamesake(t: TestContext) {
  const phones = await twoPhones(t);
  await phones.a.edit(phones.id, (profile) => withMilk(profile, { high: 5000 }));
  await phones.a.idle();
  const c = await phones.account.newPhone();
  const imported = { ...aKitchen(), updatedAt: NOON + DAY_MS };
  await c.db.transaction((tx) => saveProfile(tx, imported, { fromFile: true }));
  await c.store(aReading(imported));
  await c.signIn();
  await c.idle();
  return { ...phones, c, imported, namesake: c.status().namesakes[0]! };
}

test('"Same kitchen" makes one profile on every phone, and the old file loosens nothing', async (t) => {
  const { id, a, b, c, restored, imported, namesake } = await withNamesake(t);
  assert.deepEqual([namesake.otherId, await itemsOn(c, imported.id)], [id, ['Milk 8', 'Ham 8']]);
  await c.backup.answerNamesake(namesake, true);
  await bringInStep(c, a, b);

  for (const phone of [a, b, c, await restored()]) {
    const listed = (await phone.profiles()).map(({ name, readingCount, restoring }) => [
      name,
      readingCount,
      restoring,
    ]);
    assert.deepEqual([listed, phone.status().namesakes], [[['Harbour Kitchen', 3, false]], []]);
    assert.deepEqual(await itemsOn(phone, id), ['Milk 5', 'Ham 8']);
    assert.equal(await csvOn(phone, id), await csvOn(a, id));
  }
  assert.deepEqual(
    (await a.backup.listBackedUp()).map(({ readingCount }) => readingCount),
    [3],
  );
  assert.deepEqual(await limitNewsOn(c, id), ['Milk: 0.0 to 5.0 °C, instead of 0.0 to 8.0 °C']);
});

test('a profile that is deleted while the lists of its join are on their way stays away', async (t) => {
  const { c, imported, namesake } = await withNamesake(t);
  c.network.set(false);
  await c.backup.answerNamesake(namesake, true);
  c.link.through = (method, send) => {
    if (method !== 'fetchNews') return send();
    c.link.through = direct;
    return send().finally(() => c.db.transaction((tx) => deleteProfile(tx, imported.id)));
  };
  await bringInStep(c);
  assert.deepEqual(await c.profiles(), []);
});

test('a join that is cut off has the latest limits, not those that the kitchen had a year ago', async (t) => {
  const { account, id, profile, a } = await twoPhones(t, 0);
  await a.edit(id, (opened) => withMilk(opened, { high: 9000 }));
  await a.store(...Array.from({ length: 600 }, () => aReading(profile)));
  await a.edit(id, (opened) => withMilk(opened, { high: 5000 }));
  await a.idle();
  const c = await account.newPhone();
  const imported = aKitchen();
  await c.db.transaction((tx) => saveProfile(tx, imported, { fromFile: true }));
  await c.signIn();
  await c.idle();
  c.link.through = cutAfterFirstReadings(c);
  await c.backup.answerNamesake(c.status().namesakes[0]!, true);
  await c.backup.backUpNow();

  const [{ restoring, readingCount }] = (await c.profiles()) as [ListedProfile];
  assert.deepEqual([restoring, readingCount > 0], [true, true]);
  assert.deepEqual(await itemsOn(c, imported.id), ['Milk 5', 'Ham 8']);
});

test('"Keep apart" is asked of no phone again, and the second kitchen gets a suffix where both are', async (t) => {
  const { a, c, restored, namesake } = await withNamesake(t);
  await c.backup.answerNamesake(namesake, false);
  await c.idle();
  const both = await restored();
  for (const phone of [a, c, both]) {
    await phone.relaunch();
    await phone.idle();
    assert.deepEqual(phone.status().namesakes, []);
  }
  assert.deepEqual(
    (await both.profiles()).map(({ name }) => name),
    ['Harbour Kitchen', 'Harbour Kitchen (2)'],
  );
  assert.deepEqual(
    (await a.backup.listBackedUp()).map(({ name }) => name),
    ['Harbour Kitchen', 'Harbour Kitchen'],
  );
});

for (const status of [403, 404]) {
  test(`one ${status} in the middle of a restore leaves the record the same as without it`, async (t) => {
    const { account, id, a, readings } = await twoPhones(t, 600);
    await a.journal.add(anAmendment(readings[0]!, { kind: 'note', text: 'Thrown away' }));
    await a.idle();
    const before = await entryIdsOn(a, id);
    const phone = await account.newPhone();
    await phone.signIn();
    // The sixth request asks for the second page of readings.
    let fetches = 0;
    account.proxy.refuses = (path) => (path === '/entries/new' && ++fetches === 6 ? status : null);
    await phone.restoreAll();
    const { problem } = phone.status();

    await bringInStep(phone, a);
    for (const each of [phone, a]) assert.deepEqual(await entryIdsOn(each, id), before);
    assert.equal(await csvOn(phone, id), await csvOn(a, id));
    assert.ok(
      describeError(problem, english).startsWith(`${account.url}/entries/new answered with error ${status}.`),
    );
  });
}

async function passAnHour(phone: Phone) {
  for (let step = 0; step < 16; step++) {
    await phone.clock.advance(5 * MINUTE_MS);
    await phone.idle();
  }
}

test('a phone whose backup has stopped knows since when, also after a restart', async (t) => {
  const { account, b } = await twoPhones(t);
  const lagging = () => isLagging(b.status(), b.clock.now().instant);
  const { instant } = b.clock.now();
  b.network.set(false);
  await b.clock.advance(59 * MINUTE_MS);
  assert.equal(lagging(), false);
  await b.clock.advance(2 * MINUTE_MS);
  assert.deepEqual([lagging(), b.status().syncedAt], [true, instant]);

  await bringInStep(b);
  assert.equal(lagging(), false);
  await b.clock.advance(MINUTE_MS);
  await account.server.db.deleteFrom('sign_ins').execute();
  await b.backup.backUpNow();
  await b.relaunch();
  assert.deepEqual(
    [lagging(), b.status().signIn, b.status().syncedAt],
    [true, 'expired', instant + 61 * MINUTE_MS],
  );
  await b.backup.signOut();
  assert.equal(lagging(), false);
});

test('until a restore ends no check is overdue, and no day is signed, closed or printed', async (t) => {
  const profile = aProfile({ ...fridgesAt('10:00', '18:00'), updatedAt: NOON - DAY_MS });
  const { b } = await halfRestored(t, profile, []);

  const day = createDay(b, { subscribe: () => () => {} });
  const today = dayOf(b.clock.now());
  const [record] = await day.days(profile.id, today, today);
  const states = async () => new Set((await day.agenda(profile.id)).checks.map(({ state }) => state));
  const sign = () => day.signOff(profile.id, record!, 'Late shift', '');
  const display = displayIn('en');
  const print = () =>
    createExports(b, createFakeOutlets()).print('weekSheet', { profileId: profile.id }, display);
  assert.deepEqual(await states(), new Set(['later']));
  for (const step of [sign, print, () => day.close(profile.id, today, 'Late shift')])
    await assert.rejects(step(), /stillRestoring/);

  b.link.through = direct;
  await b.backup.backUpNow();
  assert.ok((await states()).has('overdue'));
  await sign();
  await print();
});

/** B's restore of these readings has been cut off after its first page. */
async function halfRestored(t: TestContext, profile: Profile, readings: Reading[]) {
  const account = await openAccount(t);
  const [a, b] = [await account.newPhone(), await account.newPhone()];
  await a.save(profile);
  await a.store(
    ...readings,
    ...Array.from({ length: 600 }, () => aReading(profile, { instant: NOON - DAY_MS })),
  );
  await a.signIn();
  await a.idle();
  await b.signIn();
  b.link.through = cutAfterFirstReadings(b);
  await b.restoreAll();
  return { account, a, b };
}

test('a rollback during a restore loses nothing that either phone holds', async (t) => {
  const { account, profile, a } = await twoPhones(t);
  const rollBack = await account.copy();
  await a.store(...Array.from({ length: 600 }, () => aReading(profile)));
  await a.idle();
  a.network.set(false);
  const c = await account.newPhone();
  await c.signIn();
  c.link.through = cutAfterFirstReadings(c);
  await c.restoreAll();
  const [cut] = (await c.profiles()) as [ListedProfile];
  assert.equal(cut.restoring, true);

  await rollBack();
  c.link.through = direct;
  await c.backup.backUpNow();
  assert.equal((await c.backup.listBackedUp())[0]!.readingCount, cut.readingCount);
  await bringInStep(a, c);
  const [{ restoring, readingCount }] = (await c.profiles()) as [ListedProfile];
  assert.deepEqual([restoring, readingCount], [false, 602]);
  assert.equal(await csvOn(c, profile.id), await csvOn(a, profile.id));
});

test('only the account that a restore came from ends it, also when its part has gone through a file', async (t) => {
  const profile = aKitchen();
  const { account, b } = await halfRestored(t, profile, []);
  const c = await account.newPhone();
  await backupFileOn(c).restore(await backupFileOn(b).save([profile.id]));
  b.link.through = direct;
  await addAccount(account.server.db, 'other@example.com', PASSWORD);

  for (const phone of [b, c]) {
    await phone.backup.signIn({ server: SERVER, email: 'other@example.com', password: PASSWORD });
    await phone.restoreAll();
    assert.deepEqual(await phone.backup.countWaiting(), NOTHING);
    assert.equal((await phone.profiles())[0]!.restoring, true);
    await phone.signIn();
    await phone.backup.backUpNow();
    const [{ restoring, readingCount }] = (await phone.profiles()) as [ListedProfile];
    assert.deepEqual([restoring, readingCount], [false, 600]);
  }
});

test("until a restore ends, To do has only this phone's fails, and nothing reminds of a check that is open", async (t) => {
  const profile = aProfile({ ...fridgesAt('11:00', '18:00'), updatedAt: NOON - 3 * DAY_MS });
  const aFail = (instant: number) => aReading(profile, { instant, value: 20_000, note: null });
  const { b } = await halfRestored(t, profile, [aFail(NOON - 2 * DAY_MS), aFail(NOON - 23 * 60 * MINUTE_MS)]);
  const own = aFail(NOON - 6 * 60 * MINUTE_MS);
  await b.store(own);
  const day = createDay(b, { subscribe: () => () => {} });
  const failsToDo = async () => {
    const { openFails, olderFails } = await day.agenda(profile.id);
    return [openFails.map(({ id }) => id).indexOf(own.id), openFails.length, olderFails];
  };
  const remindsOfOpenCheck = async () =>
    (await day.outlooks([profile.id]))[0]!.checks.some(({ state }) => state !== 'later');
  assert.deepEqual([await failsToDo(), await remindsOfOpenCheck()], [[0, 1, 0], false]);

  await b.backup.giveUpRestore([profile.id]);
  assert.deepEqual([await failsToDo(), await remindsOfOpenCheck()], [[1, 2, 1], true]);
});

test('a reading that a proxy refuses with 403 fails by itself, however many wait with it', async (t) => {
  const { account, profile, a } = await twoPhones(t, 0);
  const readings = Array.from({ length: 20 }, (_, n) =>
    aReading(profile, { note: n === 3 ? '<script>' : null }),
  );
  a.link.through = (_, send, body) => {
    const suspect = JSON.stringify(body ?? '').includes('<script>');
    let requests = 0;
    account.proxy.refuses = () => (suspect && requests++ === 0 ? 403 : null);
    return send();
  };
  a.network.set(false);
  await a.store(...readings);
  await a.backup.backUpNow();
  assert.deepEqual(
    a.states(),
    readings.map(({ note }) => (note ? 'failed' : 'synced')),
  );
  assert.match(describeError(a.status().problem, english), /answered with error 403/);
});

test('a note whose text is no text is no corrective action, in the count of older fails too', async (t) => {
  const { profile, a } = await twoPhones(t, 0);
  const fail = aReading(profile, { instant: NOON - 2 * DAY_MS, value: 20_000, note: null });
  await a.store(fail);
  const olderFailsAfter = async (text: unknown) => {
    await a.journal.add(anAmendment(fail, { kind: 'note', text }));
    return (await createDay(a, { subscribe: () => () => {} }).agenda(profile.id)).olderFails;
  };
  assert.deepEqual([await olderFailsAfter(7), await olderFailsAfter('Thrown away')], [1, 0]);
});

test('a proxy that refuses only POST /entries is named, is warned of after an hour, and loses nothing', async (t) => {
  const { account, id, a, b, readings } = await twoPhones(t);
  account.proxy.refuses = (path) => (path === '/entries' ? 403 : null);
  await a.journal.add(anAmendment(readings[0]!, { kind: 'note', text: 'Thrown away' }));
  await a.idle();
  await passAnHour(a);
  assert.deepEqual([a.status().stalled, await a.backup.countWaiting()], [true, { readings: 0, others: 1 }]);
  assert.ok(
    describeError(a.status().problem, english).startsWith(`${account.url}/entries answered with error 403.`),
  );

  account.proxy.refuses = () => null;
  await bringInStep(a, b);
  assert.deepEqual([a.status().stalled, a.status().problem], [false, null]);
  assert.match(await csvOn(b, id), /Thrown away/);
});

test('behind a proxy that refuses everything, the backup fails and nothing counts as backed up', async (t) => {
  const { account, profile, a } = await twoPhones(t, 0);
  account.proxy.refuses = () => 403;
  await a.backup.backUpNow();
  assert.match(describeError(a.status().problem, english), /answered with error 403/);
  await a.store(aReading(profile));
  await passAnHour(a);
  assert.deepEqual([a.status().stalled, a.states()], [true, ['failed']]);
});

test("a script's post changes what differs from its post before, on the server and on every phone", async (t) => {
  const account = await openAccount(t);
  const script = await account.server.signIn();
  const phone = await account.newPhone();
  const profile = aKitchen();
  let updatedAt = NOON;

  async function highAfterPosting(high: number) {
    const posted = { ...profile, ...withMilk(profile, { high }), updatedAt: ++updatedAt };
    await script.push('/profiles', profileToWire(posted, 0));
    await phone.restoreAll();
    return [(await script.profiles())[0]!.items[0]!.highC, (await itemsOn(phone, profile.id))[0]];
  }

  await phone.backup.signIn({ server: SERVER, email: EMAIL, password: PASSWORD });
  assert.deepEqual(await highAfterPosting(5000), [5, 'Milk 5']);
  assert.deepEqual(await highAfterPosting(8000), [8, 'Milk 8']);
  await phone.edit(profile.id, (opened) => withMilk(opened, { high: 4000 }));
  await phone.idle();
  assert.deepEqual(await highAfterPosting(8000), [4, 'Milk 4']);
  assert.deepEqual(await highAfterPosting(7000), [7, 'Milk 7']);
});

test('every profile is listed, past the first page', async (t) => {
  const phone = await (await openAccount(t)).newPhone();
  for (let n = 0; n < 23; n++) await phone.save(aProfile({ name: randomUUID() }));
  await phone.signIn();
  await phone.idle();
  assert.equal((await phone.backup.listBackedUp()).length, 23);
});
