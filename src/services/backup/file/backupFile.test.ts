import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { addNote, anAmendment, markDeleted } from '../../../../test/support/amendments';
import { backupFileOn } from '../../../../test/support/backupFile';
import { aProfile, aReading, chilledItems, NOON } from '../../../../test/support/builders';
import { anOfferedFile } from '../../../../test/support/checklistFiles';
import { createImporter } from '../../../../test/support/checklistServices';
import { createTestCore, joinProfiles } from '../../../../test/support/core';
import { english, displayIn } from '../../../../test/support/language';
import { createFakeExportFiles, wholeCsv } from '../../../../test/support/outlets';
import { addEntries, pageOfEntries } from '../../../db/journal/journal';
import { isRestoring, markRestoring } from '../../../db/backup/streams';
import { setSyncState } from '../../../db/backup/waiting';
import { deleteProfile, listProfiles } from '../../../db/profiles/profiles';
import { insertReading, pageOfReadings } from '../../../db/readings/readings';
import { loadProfile, saveProfile } from '../../../db/profiles/wholeProfiles';
import type { Profile } from '../../../domain/profile/profile';
import { DAY_MS } from '../../../domain/basics/time';
import { describeLimitNews } from '../../../language/limitNews';
import { wholeNote } from '../../../language/readings';
import { saveFile } from './save';

async function aPhone(options?: { recordsAreKept: boolean }) {
  const core = await createTestCore();
  const keep = (profile: Profile, fromFile = false) =>
    core.db.transaction((tx) => saveProfile(tx, profile, { fromFile }));
  return {
    ...backupFileOn(core, options),
    core,
    keep,
    async store(profile: Profile, count = 1, instant = NOON) {
      const readings = Array.from({ length: count }, (_, n) => aReading(profile, { instant: instant + n }));
      for (const reading of readings) await insertReading(core.sql, reading);
      return readings;
    },
    async setMilk(profileId: string, high: number, updatedAt: number) {
      const profile = (await loadProfile(core.sql, profileId))!;
      await keep({
        ...profile,
        updatedAt,
        items: profile.items.map((item, n) => (n ? item : { ...item, high })),
      });
    },
    listed: async () => (await listProfiles(core.sql)).map(({ name, readingCount }) => [name, readingCount]),
    entries: async (id: string) => (await pageOfEntries(core.sql, id, 0, 1e4)).map(({ entry }) => entry),
    csv: (profileId: string) => wholeCsv(core, { profileId }, 'C'),
  };
}

/** Phone A holds a kitchen, and B nothing. */
async function twoPhones(readingCount = 3) {
  const [a, b, kitchen] = [await aPhone(), await aPhone(), aProfile()];
  await a.keep(kitchen);
  return { a, b, kitchen, readings: await a.store(kitchen, readingCount) };
}

test('a new phone gets every entry, of kinds it does not know too, and gives the same CSV', async () => {
  const { a, b, kitchen, readings } = await twoPhones(1203);
  await addNote(a.core.sql, readings[0]!, 'Jeté');
  await markDeleted(a.core.sql, readings[1]!);
  await a.core.db.transaction((tx) =>
    addEntries(tx, [anAmendment(readings[2]!, { kind: 'photo', size: [4, 3] })]),
  );
  const file = await a.save([kitchen.id]);

  assert.deepEqual(await b.restore(file), { readings: 1202, others: 4 });
  const byId = async (phone: typeof a) =>
    new Map((await phone.entries(kitchen.id)).map((one) => [one.id, one]));
  assert.deepEqual(await byId(b), await byId(a));
  assert.equal(await b.csv(kitchen.id), await a.csv(kitchen.id));
  assert.deepEqual(await b.restore(file), { readings: 0, others: 0 });
});

test('a file counts its readings as the profile did, without the deleted ones', async () => {
  const { a, b, kitchen, readings } = await twoPhones();
  await markDeleted(a.core.sql, readings[0]!);
  const file = await a.save([kitchen.id]);
  assert.deepEqual(await a.listed(), [['Harbour Kitchen', 2]]);
  assert.equal((await b.preview(file)).profiles[0]!.readings, 2);
  assert.equal((await b.restore(file)).readings, 2);
});

test('a file saved during a restore says so, and only a complete file completes it', async () => {
  const { a, b, kitchen } = await twoPhones();
  const whole = await a.save([kitchen.id]);
  await markRestoring(a.core.sql, [kitchen.id]);
  const part = await a.save([kitchen.id]);
  assert.equal((await b.preview(part)).profiles[0]!.partial, true);

  const unfinishedAfter = async (file: Uint8Array) => (
    await b.restore(file),
    isRestoring(b.core.sql, kitchen.id)
  );
  assert.equal(await unfinishedAfter(part), true);
  assert.equal(await unfinishedAfter(part), true);
  assert.equal(await unfinishedAfter(whole), false);
  assert.equal(await unfinishedAfter(part), false);
});

test('Import checklist passes a backup file on to its restore, and a cut one too', async () => {
  const { a, b, kitchen } = await twoPhones();
  const file = await a.save([kitchen.id]);
  const stageOf = async (bytes: Uint8Array) =>
    (await createImporter(b.core).choose(anOfferedFile(bytes))).stage;
  assert.equal(await stageOf(file), 'backupFile');
  assert.equal(await stageOf(file.subarray(0, -9)), 'backupFile');
  assert.equal(await stageOf(gzipSync('Item,Limit')), 'refused');
});

test('a file of format 1, as it was released, still restores', async () => {
  const { core, restore } = await aPhone();
  assert.deepEqual(await restore(readFileSync('test/fixtures/backup-1.haccplog')), {
    readings: 3,
    others: 3,
  });
  const [profile] = await listProfiles(core.sql);
  const readings = await pageOfReadings(core.sql, { profileId: profile!.id }, 10);
  assert.deepEqual(
    readings.map((reading) => [
      reading.label,
      reading.value,
      reading.result,
      wholeNote(reading, displayIn('en')),
    ]),
    [
      ['Crème brûlée', 3100, 'P', null],
      ['Crème brûlée', 9200, 'F', 'Thrown away (Late shift, 6 Jan 12:02)'],
      ['Crème brûlée', 4000, 'P', null],
    ],
  );
});

test('only the chosen profiles are saved and restored, and never the practice one', async () => {
  const { a, b, kitchen } = await twoPhones();
  const [bar, cellar] = [aProfile({ name: 'Bar' }), aProfile({ name: 'Cellar' })];
  const practice = aProfile({ name: 'Practice', practice: true });
  for (const profile of [bar, cellar, practice]) await a.keep(profile);

  const shown = await b.preview(await a.save([kitchen.id, bar.id, practice.id]));
  assert.deepEqual(
    shown.profiles.map(({ name }) => name),
    ['Bar', 'Harbour Kitchen'],
  );
  await b.service.restore(shown, [{ profile: shown.profiles[1]! }]);
  assert.deepEqual(await b.listed(), [['Harbour Kitchen', 3]]);
});

test('the preview gives the counts, deletions and changes of limits, and changes nothing', async () => {
  const { a, b, kitchen, readings } = await twoPhones();
  await b.restore(await a.save([kitchen.id]));
  const [later] = await a.store(kitchen, 2);
  for (const reading of [readings[0]!, later!]) await markDeleted(a.core.sql, reading);
  await a.setMilk(kitchen.id, 8000, NOON + 1);
  const before = await b.entries(kitchen.id);

  const { additions, ...shown } = (await b.preview(await a.save([kitchen.id]))).profiles[0]!;
  assert.deepEqual([shown.readings, additions.readings, additions.others, additions.deletions], [3, 1, 3, 2]);
  assert.deepEqual(
    additions.struckOut.map(({ reading, deletion }) => [reading.id, deletion.by]),
    [[readings[0]!.id, 'Late shift']],
  );
  assert.deepEqual(
    shown.limitChanges.map(({ was, item }) => [item.label, was.high, item.high]),
    [['Whole milk', 5000, 8000]],
  );
  assert.deepEqual([shown.addsTo, shown.namesake], [['Harbour Kitchen'], undefined]);
  assert.deepEqual(await b.entries(kitchen.id), before);
});

test('the preview names a cooling rule that the file would change', async () => {
  const { a, b, kitchen } = await twoPhones();
  async function fileWithCooling(minutes: number) {
    const opened = (await loadProfile(a.core.sql, kitchen.id))!;
    const [first, ...others] = opened.items;
    const cooling = { stages: [{ to: first!.high, minutes }] };
    await a.keep({ ...opened, items: [{ ...first!, cooling }, ...others], updatedAt: NOON + minutes });
    return a.save([kitchen.id]);
  }
  await b.restore(await fileWithCooling(90));
  const { limitChanges } = (await b.preview(await fileWithCooling(240))).profiles[0]!;
  assert.deepEqual(
    limitChanges.map((change) => describeLimitNews(change, 'C', english)),
    ['Whole milk: cooling to 5 °C in 4 h, instead of cooling to 5 °C in 90 min'],
  );
});

test('an old file brings back neither a deleted reading nor an old limit', async () => {
  const { a, kitchen, readings } = await twoPhones();
  const old = await a.save([kitchen.id]);
  await markDeleted(a.core.sql, readings[0]!);
  await a.setMilk(kitchen.id, 3000, NOON + 1);
  assert.deepEqual((await a.preview(old)).profiles[0]!.limitChanges, []);
  await a.restore(old);
  assert.deepEqual(await a.listed(), [['Harbour Kitchen', 2]]);
  assert.equal((await loadProfile(a.core.sql, kitchen.id))!.items[0]!.high, 3000);
});

async function withLookalike() {
  const phones = await twoPhones();
  const items = chilledItems(['Whole milk']).map((item) => ({ ...item, high: 8000 }));
  const imported = aProfile({ name: 'harbour kitchen', items, createdAt: NOON + 1, updatedAt: NOON + 1 });
  await phones.b.keep(imported, true);
  await phones.b.store(imported);
  return { ...phones, imported, file: await phones.a.save([phones.kitchen.id]) };
}

test('"Same kitchen" makes one profile with all the readings and the kitchen\'s own limits, on both phones', async () => {
  const { a, b, kitchen, imported, file } = await withLookalike();
  const { namesake } = (await b.preview(file)).profiles[0]!;
  assert.equal(namesake!.id, imported.id);
  assert.deepEqual(
    namesake!.limitChanges.map(({ was, item }) => [was.high, item.high]),
    [[8000, 5000]],
  );

  await b.restore(file, { sameKitchen: true });
  await a.restore(await b.save([imported.id]));
  for (const phone of [a, b]) {
    assert.deepEqual(await phone.listed(), [['Harbour Kitchen', 4]]);
    assert.equal((await loadProfile(phone.core.sql, kitchen.id))!.items[0]!.high, 5000);
  }
  assert.equal(await b.csv(imported.id), await a.csv(kitchen.id));
});

test('"Keep apart" leaves two profiles, and is not asked again', async () => {
  const { a, b, kitchen, imported, file } = await withLookalike();
  await b.restore(file);
  assert.equal((await b.listed()).length, 2);
  assert.equal((await b.preview(file)).profiles[0]!.namesake, undefined);
  await b.core.db.transaction((tx) => deleteProfile(tx, kitchen.id));
  assert.equal((await b.preview(file)).profiles[0]!.namesake, undefined);
  assert.equal((await a.preview(await b.save([imported.id]))).profiles[0]!.namesake, undefined);
});

test('a profile at another location is not taken for the same kitchen', async () => {
  const { a, b, kitchen } = await twoPhones();
  await b.keep(aProfile({ location: 'Airport' }));
  assert.equal((await b.preview(await a.save([kitchen.id]))).profiles[0]!.namesake, undefined);
});

test('a restore that is stopped, or whose file goes bad after the preview, changes nothing', async () => {
  const { a, b, kitchen } = await twoPhones(1203);
  const file = await a.save([kitchen.id]);
  const shown = await b.preview(file);
  const chosen = [{ profile: shown.profiles[0]! }];

  const stopper = new AbortController();
  const onProgress = (done: number) => done > 0 && stopper.abort();
  await assert.rejects(b.service.restore(shown, chosen, { signal: stopper.signal, onProgress }), /stopped/);
  file[file.length - 20]! ^= 1;
  await assert.rejects(b.service.restore(shown, chosen), /backupAltered/);
  assert.deepEqual([await b.listed(), b.core.reports], [[], []]);
});

test('a reading that is stored while a file is written goes ahead, and is not counted as saved', async () => {
  const { a, b, kitchen } = await twoPhones(600);
  const exportFiles = createFakeExportFiles();
  const progress: number[] = [];
  const onProgress = (done: number) => {
    if (progress.push(done) === 2) void a.core.db.runFirst(() => a.store(kitchen));
  };
  const saved = await saveFile(
    a.core,
    exportFiles,
    { profileIds: [kitchen.id], way: 'save' },
    { onProgress },
  );
  await saved.confirmKept();
  assert.deepEqual(progress, [0, 500, 601]);
  assert.equal((await b.restore(exportFiles.handed[0]!.bytes)).readings, 600);
  a.core.clock.skip(15 * DAY_MS);
  assert.equal(await a.service.risk(), 'age');
});

test('the notice is due once a reading is over 14 days old, until it is in a file or on a server', async () => {
  const { a, b, kitchen } = await twoPhones();
  const { clock, sql } = a.core;
  clock.skip(14 * DAY_MS);
  assert.equal(await a.service.risk(), null);
  clock.skip(DAY_MS);
  assert.equal(await a.service.risk(), 'age');

  // A share sheet may have been closed.
  await a.service.save({ profileIds: [kitchen.id], way: 'share' });
  assert.equal(await a.service.risk(), 'age');
  b.core.clock.skip(15 * DAY_MS);
  await b.restore(await a.save([kitchen.id]));
  assert.deepEqual([await a.service.risk(), await b.service.risk()], [null, null]);

  await a.store(kitchen);
  assert.equal(await a.service.risk(), 'age');
  await setSyncState(sql, [(await pageOfEntries(sql, kitchen.id, 0, 9)).at(-1)!.seq], 'synced');
  assert.equal(await a.service.risk(), null);
});

test("a restore or a join does not pass the phone's own readings off as saved", async () => {
  const { b, file } = await withLookalike();
  await b.restore(file, { sameKitchen: true });
  b.core.clock.skip(15 * DAY_MS);
  assert.equal(await b.service.risk(), 'age');

  const { a, kitchen } = await twoPhones();
  const other = aProfile();
  await a.keep(other);
  await a.store(other);
  await a.save([kitchen.id]);
  await joinProfiles(a.core, kitchen.id, other.id);
  a.core.clock.skip(15 * DAY_MS);
  assert.equal(await a.service.risk(), 'age');
});

test('"Not now" lasts 30 days', async () => {
  const { a } = await twoPhones();
  a.core.clock.skip(15 * DAY_MS);
  await a.service.putOffNotice();
  a.core.clock.skip(30 * DAY_MS - 1);
  assert.equal(await a.service.risk(), null);
  a.core.clock.skip(1);
  assert.equal(await a.service.risk(), 'age');
});

test('where the browser may clear its data the notice comes with the first real reading', async () => {
  const phone = await aPhone({ recordsAreKept: false });
  const [kitchen, practice] = [aProfile(), aProfile({ practice: true })];
  for (const profile of [kitchen, practice]) await phone.keep(profile);
  await phone.store(practice);
  assert.equal(await phone.service.risk(), null);
  await phone.store(kitchen);
  assert.equal(await phone.service.risk(), 'browser');
});
