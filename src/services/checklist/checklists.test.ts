import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aProfile, aReading, chilledItems } from '../../../test/support/builders';
import { aChecklist, anItem, anOfferedFile, fileBytes } from '../../../test/support/checklistFiles';
import { allProfiles, createImporter } from '../../../test/support/checklistServices';
import { createTestCore } from '../../../test/support/core';
import { settle } from '../../../test/support/fakeClock';
import { english } from '../../../test/support/language';
import { openSql } from '../../../test/support/sqlite';
import { deleteProfile } from '../../db/profiles/profiles';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { insertReading, pageOfReadings } from '../../db/readings/readings';
import { MOST_BYTES } from '../../domain/checklist/checklist';
import { activeOnly } from '../../domain/profile/profile';
import { formOf, proposedForm, type Proposal } from '../../domain/checklist/form';
import { labelField } from '../../domain/basics/fields';
import type { Profile } from '../../domain/profile/profile';
import { RANGE_HIGH, RANGE_LOW, UNITS } from '../../domain/basics/temperature';
import { nameKey } from '../../domain/basics/text';
import { areNone, differences } from '../../language/differences';

async function setUp(profiles: Profile[] = [], sql = openSql()) {
  const core = await createTestCore(sql);
  for (const profile of profiles) await core.db.transaction((sql) => saveProfile(sql, profile));
  return { core, ...createImporter(core), only: async () => (await allProfiles(core))[0]! };
}

const changesIn = (proposal: Proposal) =>
  differences(
    formOf(proposal.replaces!),
    proposedForm(proposal, () => ''),
    english,
  );

const deli = () => aProfile({ name: 'Deli', items: chilledItems(['Milk', 'Ham']) });
const deliFile = (changes: object) => ({ profile: { name: ' DELI ' }, items: [], ...changes });

test('nothing is stored until the summary is confirmed, and then the lists are in file order', async () => {
  const { core, checklists, propose, only } = await setUp();
  const proposal = await propose(aChecklist());
  assert.deepEqual([proposal.replaces, await allProfiles(core)], [null, []]);

  await checklists.confirm(proposal);
  const { users, items } = formOf(await only());
  assert.deepEqual(
    users.map(({ text }) => text),
    ['Opener', 'Closer', 'Manager'],
  );
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Yoghurt', 'Pâté', 'Ice cream', 'Gravy', 'Coleslaw'],
  );
});

test('a replace keeps the readings and the ids of matching names, and a later file revives an item', async () => {
  const profile = deli();
  const [milk, ham] = profile.items;
  const { core, importFile, only } = await setUp([profile]);
  for (let n = 0; n < 10; n++) {
    const { id: itemId, label } = n % 2 ? milk! : ham!;
    await core.db.run((sql) => insertReading(sql, aReading(profile, { itemId, label })));
  }
  const readings = () => core.db.run((sql) => pageOfReadings(sql, { profileId: profile.id }, 20));
  const before = await readings();

  await importFile(deliFile({ items: [anItem('Egg'), anItem('milk', { high: 3 })] }));
  const replaced = await only();
  assert.deepEqual(
    formOf(replaced).items.map(({ label }) => label),
    ['Egg', 'milk'],
  );
  assert.deepEqual([replaced.id, formOf(replaced).items[1]?.id], [profile.id, milk?.id]);
  assert.equal(replaced.items.find(({ id }) => id === ham?.id)?.active, false);
  assert.deepEqual([before.length, await readings()], [10, before]);

  await importFile(deliFile({ items: [anItem('HAM')] }));
  assert.deepEqual(
    formOf(await only()).items.map(({ id }) => id),
    [ham?.id],
  );
});

test('an absent list or location stays, an empty list is cleared, and an unticked address stays so', async () => {
  const profile = deli();
  profile.recipients[0]!.selected = false;
  const { importFile, only } = await setUp([profile]);
  await importFile(deliFile({ notes: [], recipients: ['new@example.com', 'Quality@example.com'] }));
  const { location, users, notes, recipients } = await only();
  assert.deepEqual([location, users, notes], [profile.location, profile.users, []]);
  assert.deepEqual(
    recipients.map(({ selected }) => selected),
    [true, false],
  );
});

test('the summary of a replace lists changed limits, however small, and what would be removed and added', async () => {
  const { propose } = await setUp([
    aProfile({ name: 'Deli', items: chilledItems(['Milk', 'Ham', 'Egg', 'Cod']) }),
  ]);
  const items = [anItem('milk', { high: 5.02 }), anItem('Egg', { low: 32, high: 41, unit: 'F' })];
  const proposal = await propose(
    deliFile({
      items: [...items, anItem('Cod', { low: -50, high: 2 }), anItem('Hamm', { high: 50 })],
      users: ['late shift', 'Porter'],
    }),
  );
  const changes = changesIn(proposal);
  assert.deepEqual(changes.rules, [
    'milk: was 0.0 to 5.0 °C, now 0.00 to 5.02 °C',
    'Cod: was 0.0 to 5.0 °C, now 2.0 °C or below',
  ]);
  assert.deepEqual(changes.removed, ['Early shift (user)', 'Ham (item, 0.0 to 5.0 °C)']);
  assert.deepEqual(changes.added, ['Porter (user)', 'Hamm (item, 0.0 to 50.0 °C)']);
});

test('a replace also tells of a new name, location, spelling, unit display and order', async () => {
  const { propose } = await setUp([deli()]);
  const items = [anItem('ham'), anItem('Milk', { low: 32, high: 41, unit: 'F' })];
  assert.deepEqual(changesIn(await propose({ profile: { name: 'DELI', location: 'Quay' }, items })).other, [
    'Name: was Deli, now DELI',
    'Location: was Main line, now Quay',
    'Spelling: was Ham, now ham',
    'Milk, unit display: was °C, now °F',
    'The items are in a new order',
  ]);
  assert.ok(
    areNone(changesIn(await propose({ profile: { name: 'Deli' }, items: [anItem('Milk'), anItem('Ham')] }))),
  );
});

const COOLING = {
  from: 57,
  stages: [
    { to: 21, minutes: 120 },
    { to: 5, minutes: 360 },
  ],
};
const TIMED = deliFile({
  groups: [{ name: 'Fridges', times: ['7am', '12:00'], days: ['Tue', 'Sat'] }],
  items: [anItem('Milk', { group: 'fridges' }), anItem('Stock', { ask: 'Which food?', cooling: COOLING })],
});

test('groups, times, questions and cooling stay when a file does not mention them, unless told to go', async () => {
  const { checklists, importFile, propose, only } = await setUp();
  await importFile(TIMED);
  const before = formOf(await only());
  assert.deepEqual(
    [before.groups[0]?.times, before.groups[0]?.days, before.items[0]?.group],
    [[420, 720], [2, 6], 'Fridges'],
  );

  const plain = deliFile({ items: [anItem('Milk'), anItem('Stock')] });
  await importFile(plain);
  assert.deepEqual(formOf(await only()), before);
  await importFile({ ...plain, groups: [{ name: 'Fridges' }] });
  assert.deepEqual(formOf(await only()), before);

  await checklists.confirm({ ...(await propose(plain)), dropsExtras: true });
  const { groups, items } = formOf(await only());
  assert.deepEqual([groups, items], [[], before.items.map(({ group, ask, cooling, ...item }) => item)]);
});

test('changes to groups, times, questions and cooling are listed with the limits', async () => {
  const { importFile, propose } = await setUp();
  await importFile(TIMED);
  const items = [anItem('Milk', { group: 'Bar', ask: 'Which jug?' }), anItem('Stock', { high: 8 })];
  const { rules, added } = changesIn(
    await propose(deliFile({ groups: [{ name: 'Fridges', times: ['8:00'] }], items })),
  );
  assert.deepEqual(rules, [
    'Milk, group: was Fridges, now Bar',
    'Milk, question: was none, now “Which jug?”',
    'Stock: was 0.0 to 5.0 °C, now 0.0 to 8.0 °C',
    'Stock, cooling: was from 57 °C to 21 °C in 2 h, and to 5 °C in 6 h, now from 57 °C to 21 °C in 2 h, and to 8 °C in 6 h',
    'Fridges: was 07:00, 12:00 on Tue, Sat, now 08:00 every day',
  ]);
  assert.deepEqual(added, ['Bar (group, no set times)']);
});

test('an export with groups, questions and cooling gives the same checklist on another phone', async () => {
  const [desk, phone] = [await setUp(), await setUp()];
  await desk.importFile(TIMED);
  await desk.checklists.exportForm(formOf(await desk.only()));
  const { text } = desk.exportFiles.handed.at(-1)!;
  await phone.importFile(text);
  assert.ok(areNone(differences(formOf(await desk.only()), formOf(await phone.only()), english)));
  assert.deepEqual(JSON.parse(text).items[1].cooling, COOLING);
});

test('an export over a profile that has more gives exactly the exported profile, with no tick', async () => {
  const [desk, phone] = [await setUp(), await setUp()];
  await phone.importFile(TIMED);
  await desk.importFile(deliFile({ items: [anItem('Milk'), anItem('Stock')] }));
  await desk.checklists.exportForm(formOf(await desk.only()));
  await phone.importFile(desk.exportFiles.handed.at(-1)!.text);
  const changes = differences(formOf(await desk.only()), formOf(await phone.only()), english);
  assert.deepEqual(Object.values(changes).flat(), []);
});

test('an address of a doubtful form is refused in a file, unless it is stored already', async () => {
  const file = deliFile({ recipients: ['sam@x.com/'] });
  const refusal = await (await setUp()).choose(anOfferedFile(fileBytes(file)));
  assert.match(JSON.stringify(refusal), /notAddress/);
  const { id } = deli().users[0]!;
  const { importFile, only } = await setUp([
    { ...deli(), recipients: [{ id, email: 'sam@x.com/', selected: true }] },
  ]);
  await importFile(file);
  assert.equal((await only()).recipients[0]?.id, id);
});

test('a file with the name of the practice profile makes a real profile beside it', async () => {
  const practice = { ...deli(), practice: true };
  const { core, importFile } = await setUp([practice]);
  await importFile(deliFile({}));
  const [real, untouched] = await allProfiles(core);
  assert.deepEqual([real?.practice, untouched], [false, practice]);
});

test('a profile that appears after the summary is not replaced without a new question', async () => {
  const { core, checklists, propose } = await setUp();
  const proposal = await propose(deliFile({}));
  const restored = deli();
  await core.db.transaction((sql) => saveProfile(sql, restored));

  assert.equal(await checklists.confirm(proposal), false);
  assert.deepEqual(await allProfiles(core), [restored]);
});

test('a limit that is edited after the summary is not overwritten without a new question', async () => {
  const profile = deli();
  const { core, checklists, propose, only } = await setUp([profile]);
  const proposal = await propose(deliFile({ items: [anItem('Milk')] }));
  const items = [{ ...profile.items[0]!, low: 1000 }];
  await core.db.transaction((sql) =>
    saveProfile(sql, { ...profile, items, updatedAt: profile.updatedAt + 1 }),
  );

  assert.equal(await checklists.confirm(proposal), false);
  assert.deepEqual(activeOnly((await only()).items), items);
});

test('an import is announced, so that open screens take the new limits', async () => {
  const { core, importFile } = await setUp([deli()]);
  const announced: string[] = [];
  core.changes.subscribe((topics) => announced.push(...topics));
  await importFile(deliFile({}));
  assert.deepEqual(announced, ['profiles']);
});

test('a file continues the item in use, not an inactive one of the same name', async () => {
  for (const active of [
    [true, false],
    [false, true],
  ]) {
    const items = chilledItems(['Milk', 'Milk']).map((item, n) => ({ ...item, active: active[n]! }));
    const { importFile, only } = await setUp([aProfile({ name: 'Deli', items })]);
    await importFile(deliFile({ items: [anItem('Milk')] }));
    assert.deepEqual(
      activeOnly((await only()).items),
      items.filter(({ active }) => active),
    );
  }
});

test('a file over 1 MB is refused unread, and its copy is deleted', async () => {
  const { choose } = await setUp();
  const calls: string[] = [];
  const huge = anOfferedFile(new Uint8Array(MOST_BYTES + 1));
  const refused = { stage: 'refused', problems: [{ code: 'tooLarge' }] };
  const watched = {
    ...huge,
    bytes: () => (calls.push('read'), huge.bytes()),
    release: () => calls.push('release'),
  };
  assert.deepEqual(await choose(watched), refused);
  assert.deepEqual(calls, ['release']);
  assert.deepEqual(await choose({ ...huge, size: () => null }), refused);
});

test('a file that cannot be opened says so and is reported, and a cancelled picker changes nothing', async () => {
  const { core, choose } = await setUp();
  const review = await choose(
    anOfferedFile(fileBytes('{}'), { bytes: () => Promise.reject(new Error('EACCES')) }),
  );
  assert.deepEqual(review, { stage: 'refused', problems: [{ code: 'unreadable' }] });
  assert.deepEqual(core.reports, ['checklist_unreadable']);
  assert.equal(await choose(null), review);
});

test('of two opened files the later one is shown, even if the first is slower', async () => {
  const { checklists, openWith, review } = await setUp();
  checklists.watchOpened();
  let finish = () => {};
  const slow = new Promise<Uint8Array>((resolve) => (finish = () => resolve(fileBytes('{}'))));
  openWith(anOfferedFile(fileBytes('{}'), { bytes: () => slow }));
  openWith(anOfferedFile(fileBytes(aChecklist())));
  await settle();
  finish();
  await settle();
  assert.deepEqual([review().stage, checklists.store.getState().arrived], ['checklist', true]);
});

test('a kill or a failed write at any statement of a replace leaves the old checklist whole', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'haccp-replace-'));
  t.after(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'live'));
  const sql = openSql(join(folder, 'live', 'records.db'));
  const profile = deli();
  const { core, checklists, propose, only } = await setUp([profile], sql);
  const proposal = await propose(aChecklist({ profile: { name: 'Deli' } }));

  const { runAsync } = sql;
  let fatal = 0;
  for (; ; fatal++) {
    const image = join(folder, String(fatal));
    let written = 0;
    sql.runAsync = async (source, params) => {
      const outcome = await runAsync(source, params);
      if (written++ < fatal) return outcome;
      // The files as a killed process would leave them.
      cpSync(join(folder, 'live'), image, { recursive: true });
      throw new Error('disk I/O error');
    };
    if (await checklists.confirm(proposal).catch(() => false)) break;
    const reopened = await createTestCore(openSql(join(image, 'records.db')));
    assert.deepEqual([await allProfiles(reopened), await allProfiles(core)], [[profile], [profile]]);
    reopened.sql.raw.close();
  }
  assert.ok(fatal > 4);
  assert.equal(activeOnly((await only()).items).length, 5);
  sql.raw.close();
});

test('exporting a checklist and importing it again changes nothing', async () => {
  const text = fc
    .string({ unit: fc.oneof(fc.constantFrom(...'"\\{,é '), fc.string({ unit: 'grapheme', maxLength: 1 })) })
    .map((typed) => labelField.safeParse(typed).data ?? 'Tray');
  const texts = fc.uniqueArray(text, { selector: nameKey, maxLength: 6 });
  const limits = fc.uniqueArray(fc.integer({ min: RANGE_LOW, max: RANGE_HIGH }), {
    minLength: 2,
    maxLength: 2,
  });
  const item = fc.record({ label: text, limits, unit: fc.constantFrom(...UNITS) });
  const items = fc.uniqueArray(item, { selector: ({ label }) => nameKey(label), maxLength: 6 });
  const { core, checklists, exportFiles, importFile, only } = await setUp();

  await fc.assert(
    fc.asyncProperty(text, texts, items, async (name, names, typedItems) => {
      const profile = aProfile({
        name,
        updatedAt: core.clock.now().instant,
        users: names.map((name) => ({ id: core.newId(), name, active: true })),
        notes: names.map((text) => ({ id: core.newId(), text })),
        items: typedItems.map(({ limits, ...item }) => ({
          ...item,
          id: core.newId(),
          low: Math.min(...limits),
          high: Math.max(...limits),
          active: true,
        })),
      });
      await core.db.transaction((sql) => saveProfile(sql, profile));
      await checklists.exportForm(formOf(profile));
      await importFile(exportFiles.handed.at(-1)!.text);
      assert.deepEqual(await only(), profile);
      await core.db.transaction((tx) => deleteProfile(tx, profile.id));
    }),
    { seed: 32, numRuns: 200 },
  );
});
