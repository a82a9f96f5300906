// Phones of one kitchen edit its checklist without having seen each other's edits, through the real server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { formOf, type ProfileForm } from '../../src/domain/checklist/form';
import { allGroups } from '../../src/domain/checklist/group';
import { groupDraftOf, withGroupDraft, type GroupDraft } from '../../src/domain/checklist/groupDraft';
import { mergeForm } from '../../src/domain/checklist/merge';
import { describeDroppedChecks, describeLimitNews } from '../../src/language/limitNews';
import { activeOnly, type FoodItem } from '../../src/domain/profile/profile';
import { differences } from '../../src/language/differences';
import type { Phone } from '../support/backup';
import { backupFileOn } from '../support/backupFile';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { english } from '../support/language';
import { bringInStep, openAccount } from '../support/phones';

const HOT = { low: 63_000, high: 100_000 };
const anItem = (label: string, fields: Partial<FoodItem> = {}) => ({
  ...chilledItems([label])[0]!,
  ...fields,
});

const aKitchen = () =>
  aProfile({
    updatedAt: NOON - DAY_MS,
    groups: [
      { id: randomUUID(), name: 'Fridges', times: [420] },
      { id: randomUUID(), name: 'Freezers', times: [540] },
    ],
    items: [
      anItem('Fridge 1', { group: 'Fridges' }),
      anItem('Fridge 2', { group: 'Fridges' }),
      anItem('Chest', { group: 'Freezers' }),
      anItem('Ham', { group: 'Deli' }),
    ],
  });

type Change = (form: ProfileForm) => ProfileForm;

const adding =
  (label: string, fields?: Partial<FoodItem>): Change =>
  (form) => ({ ...form, items: [...form.items, anItem(label, fields)] });

const changingItem =
  (label: string, fields: Partial<FoodItem>): Change =>
  (form) => ({
    ...form,
    items: form.items.map((one) => (one.label === label ? { ...one, ...fields } : one)),
  });

const changingGroup =
  (name: string, typed: Partial<GroupDraft>): Change =>
  (form) => {
    const group = allGroups(form).find((one) => one.name === name)!;
    return withGroupDraft(form, group, { ...groupDraftOf(form, group), ...typed }, randomUUID).form!;
  };

async function twoPhones(t: TestContext) {
  const account = await openAccount(t);
  const kitchen = aKitchen();
  const { id } = kitchen;
  const a = await account.newPhone();
  await a.save(kitchen);
  await a.signIn();
  await a.idle();

  async function restored() {
    const phone = await account.newPhone();
    await phone.signIn();
    await phone.restoreAll();
    await phone.backup.limitNews(id);
    return phone;
  }
  const b = await restored();

  /** A makes its change, and B a minute later makes its own without having seen it. Then they meet. */
  async function meetAfter(first: Change, later: Change = (form) => form) {
    for (const phone of [a, b]) phone.network.set(false);
    for (const [phone, change] of [
      [a, first],
      [b, later],
    ] as const) {
      for (const { clock } of [a, b]) await clock.advance(MINUTE_MS);
      await phone.edit(id, (profile) => mergeForm(profile, change(formOf(profile)), 0));
    }
    await bringInStep(a, b);
    assert.deepEqual(await b.profile(id), await a.profile(id));
  }

  /** Each item, with its group and that group's times. */
  async function checklist() {
    const { items, groups } = await a.profile(id);
    return activeOnly(items).map(({ label, group }) =>
      [label, group, groups.find(({ name }) => name === group)?.times.join()].filter(Boolean).join(' / '),
    );
  }

  async function newsOn(phone: Phone) {
    const { news = [], dropped = [] } = (await phone.backup.limitNews(id)) ?? {};
    return [
      ...dropped.map((checks) => describeDroppedChecks(checks, english)),
      ...news.map((one) => describeLimitNews(one, 'C', english)),
    ];
  }
  return { account, id, a, b, restored, meetAfter, checklist, newsOn };
}

test('where the later edit drops a check time or a day, both phones say so once', async (t) => {
  const { id, a, b, meetAfter, newsOn } = await twoPhones(t);
  await meetAfter(
    changingGroup('Fridges', { times: '7:00, 15:00', days: [1, 2, 3] }),
    changingGroup('Fridges', { times: '7:00, 22:00', days: [1, 2] }),
  );
  for (const phone of [a, b]) {
    assert.deepEqual(await newsOn(phone), [
      'Fridges: 07:00, 22:00 on Mon, Tue. Two phones set different checks. Left out: 15:00, Wed. Add what is missing in Edit profile.',
    ]);
    await phone.backup.dismissLimitNews(id, (await phone.backup.limitNews(id))!.through);
  }
  await meetAfter(adding('Fish'));
  assert.deepEqual([await newsOn(a), await newsOn(b)], [[], []]);
});

test('nothing is said where no check is dropped, or where a time is removed by someone who saw it', async (t) => {
  const { a, b, meetAfter, newsOn } = await twoPhones(t);
  await meetAfter(
    changingGroup('Fridges', { times: '7:00, 15:00' }),
    changingGroup('Fridges', { times: '7:00, 15:00, 22:00', days: [1] }),
  );
  assert.deepEqual([await newsOn(a), await newsOn(b)], [[], []]);
  await meetAfter(changingGroup('Fridges', { times: '7:00' }));
  assert.deepEqual([await newsOn(a), await newsOn(b)], [[], []]);
});

test('a newly restored phone announces nothing that happened before it, from the server or a file', async (t) => {
  const { account, id, a, restored, meetAfter, newsOn } = await twoPhones(t);
  await meetAfter(changingGroup('Fridges', { times: '8:00' }), changingGroup('Fridges', { times: '9:00' }));
  await meetAfter(changingItem('Ham', { high: 3000 }), changingItem('Ham', { high: 4000 }));
  const fromFile = await account.newPhone();
  await backupFileOn(fromFile).restore(await backupFileOn(a).save([id]));
  assert.equal((await newsOn(a)).length, 2);
  assert.deepEqual([await newsOn(await restored()), await newsOn(fromFile)], [[], []]);
});

test('a conflict is called the stricter only where the outcome is', async (t) => {
  const { a, b, meetAfter, newsOn } = await twoPhones(t);
  await meetAfter(changingItem('Ham', { high: 3000 }), changingItem('Ham', HOT));
  for (const phone of [a, b])
    assert.match((await newsOn(phone))[0]!, /^Ham: 63.0 to 100.0 °C.* Check the limits/);
});

test('an item that is added to a renamed group has its checks, also after the old name is used again', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(changingGroup('Fridges', { name: 'Chillers' }), adding('Fridge 3', { group: 'Fridges' }));
  assert.equal((await checklist()).at(-1), 'Fridge 3 / Chillers / 420');
  await meetAfter(adding('Bar fridge', { group: 'Fridges' }));
  assert.deepEqual((await checklist()).slice(-2), ['Fridge 3 / Chillers / 420', 'Bar fridge / Fridges']);
});

test('an item follows a group that only items had named', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(
    changingGroup('Deli', { name: 'Counter', times: '10:00' }),
    adding('Brie', { group: 'Deli' }),
  );
  assert.deepEqual((await checklist()).slice(-2), ['Ham / Counter / 600', 'Brie / Counter / 600']);
});

test("a later rename of a group does not undo an item's move out of it", async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(
    changingItem('Fridge 2', { group: 'Freezers' }),
    changingGroup('Fridges', { name: 'Chillers' }),
  );
  assert.deepEqual((await checklist()).slice(0, 2), [
    'Fridge 1 / Chillers / 420',
    'Fridge 2 / Freezers / 540',
  ]);
});

test('two groups renamed alike stay two, each with its items and times', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(changingGroup('Fridges', { name: 'Cold' }), changingGroup('Freezers', { name: 'Cold' }));
  assert.deepEqual((await checklist()).slice(1, 3), ['Fridge 2 / Cold / 420', 'Chest / Cold (2) / 540']);
  await meetAfter(changingItem('Chest', { group: 'Cold' }));
  assert.equal((await checklist())[2], 'Chest / Cold / 420');
});

test('two fridges renamed alike stay two, and the later gets the suffix', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(changingItem('Fridge 2', { label: 'Dairy' }), changingItem('Fridge 1', { label: 'Dairy' }));
  assert.deepEqual((await checklist()).slice(0, 2), ['Dairy (2) / Fridges / 420', 'Dairy / Fridges / 420']);
});

test('a hot and a cold soup stay two, even once their limits are made alike', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(adding('Soup', HOT), adding('Soup'));
  assert.deepEqual((await checklist()).slice(4), ['Soup', 'Soup (2)']);
  await meetAfter(changingItem('Soup (2)', HOT));
  assert.deepEqual((await checklist()).slice(4), ['Soup', 'Soup (2)']);
});

test('an item that both phones add is one only within one group, whatever that is now called', async (t) => {
  const { meetAfter, checklist } = await twoPhones(t);
  await meetAfter(adding('Bar', { group: 'Fridges' }), adding('Bar', { group: 'Freezers' }));
  await meetAfter(
    (form) => changingGroup('Fridges', { name: 'Chillers' })(adding('Fridge 3', { group: 'Fridges' })(form)),
    adding('Fridge 3', { group: 'Fridges' }),
  );
  assert.deepEqual((await checklist()).slice(4), [
    'Bar / Chillers / 420',
    'Bar (2) / Freezers / 540',
    'Fridge 3 / Chillers / 420',
  ]);
});

test('the "Same kitchen" question lists exactly what joining then changes on this phone', async (t) => {
  const { account, a, id, meetAfter } = await twoPhones(t);
  const c = await account.newPhone();
  const imported = aKitchen();
  imported.groups[0]!.times.push(900);
  await c.db.transaction((tx) => saveProfile(tx, imported, { fromFile: true }));
  await c.signIn();
  await c.idle();
  const namesake = c.status().namesakes[0]!;
  await meetAfter((form) => ({ ...form, items: form.items.filter(({ label }) => label !== 'Fridge 2') }));

  const preview = await c.backup.previewJoin(namesake);
  const { rules, removed, added } = differences(preview.before, preview.after, english);
  assert.deepEqual(
    [rules, removed, added],
    [
      ['Fridges: was 07:00, 15:00 every day, now 07:00 every day'],
      ['Fridge 2 (item, 0.0 to 5.0 °C · Fridges)'],
      [],
    ],
  );
  const filed = await backupFileOn(c).preview(await backupFileOn(a).save([id]));
  assert.deepEqual(filed.profiles[0]!.namesake!.preview, preview);

  await c.backup.answerNamesake(namesake, true);
  await bringInStep(c);
  assert.deepEqual(formOf(await c.profile(id)), preview.after);
});
