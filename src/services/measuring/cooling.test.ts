import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chilledItems } from '../../../test/support/builders';
import { aCoolingItem } from '../../../test/support/cooling';
import { cookAt, newKitchen } from '../../../test/support/measuring';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { MINUTE_MS } from '../../domain/basics/time';
import { createBatches } from '../day/batches';

type Cook = Awaited<ReturnType<typeof cookAt>>;

const openKitchen = (item = aCoolingItem()) =>
  newKitchen({ items: [...chilledItems(['Whole milk', 'Sliced ham']), item] });

const batchesOf = ({ chosen }: Cook) => chosen().agenda!.batches;

async function pass(cook: Cook, minutes: number) {
  cook.core.clock.skip(minutes * MINUTE_MS);
  await cook.wait(0);
  cook.chooseUser(cook.profile.users[0]!);
}

async function start(cook: Cook, celsius: number) {
  cook.choose('Cooling');
  const fresh = cook.chosen().offers?.at(-1);
  if (fresh) cook.selection.take(fresh);
  return cook.type(celsius);
}

async function measure(cook: Cook, celsius: number, note?: string) {
  assert.ok(await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id }));
  return cook.type(celsius, note);
}

test('a batch is started, measured and passed through Measure, and none of it is a reading', async () => {
  const cook = await openKitchen();
  assert.deepEqual(await start(cook, 60), [
    null,
    'Cooling started',
    'Goal: 21.1 °C (70 °F) or below by 13:30',
  ]);
  await pass(cook, 115);
  assert.deepEqual(await measure(cook, 20), [null, 'Still cooling', 'Goal: 5 °C or below by 17:30']);
  await pass(cook, 200);
  assert.deepEqual(await measure(cook, 4), ['P', 'Cooling passed', 'Reached 5 °C in 5 h 16 min']);
  assert.deepEqual([batchesOf(cook), await cook.stored(), cook.draftCount()], [[], [], 0]);
});

test('a deadline across a change of the clocks is shown as the clock will read then, and stays so', async () => {
  const cook = await openKitchen();
  const { clock } = cook.core;
  const goBack = Date.parse('2027-10-31T01:00Z');
  clock.offsetAt = (instant) => (instant < goBack ? 60 : 0);
  Object.assign(clock.wall, { start: Date.parse('2027-10-30T21:30Z') - clock.monotonic(), offsetMin: 60 });
  await pass(cook, 0);
  assert.match((await start(cook, 60))[2]!, /by 00:30$/);
  await pass(cook, 60);
  assert.match((await measure(cook, 20))[2]!, /by 03:30$/);
  clock.wall.offsetMin = 0;
  await pass(cook, 360);
  assert.equal((await measure(cook, 4))[2], 'Not measured by 03:30');
});

test('a warm value is no alert, but a start that is too cool is red before it is stored', async () => {
  const cook = await openKitchen();
  await start(cook, 60);
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  cook.probe.setTemperature(40);
  cook.buzzes.length = 0;
  await cook.wait(7000);
  assert.deepEqual([cook.readout.getState().failing, cook.buzzes], [false, []]);
  cook.choose('Cooling');
  cook.selection.take(cook.chosen().offers!.at(-1)!);
  assert.equal(cook.readout.getState().failing, true);
  assert.deepEqual((await cook.type(40)).slice(0, 2), ['F', 'Cooling failed']);
});

test('several run at once, are offered before a new one, and keep their own answers', async () => {
  const cook = await openKitchen(aCoolingItem({ ask: 'Which food?' }));
  for (const food of ['stock', 'rice']) {
    cook.choose('Cooling');
    const fresh = cook.chosen().offers?.at(-1);
    if (fresh) cook.selection.take(fresh);
    await cook.tap(() => cook.storeManual(70_000));
    await cook.tap(() => cook.capture.answer(food));
    await cook.tap(cook.capture.acknowledge);
    await pass(cook, 10);
  }
  cook.choose('Cooling');
  const offers = cook.chosen().offers!;
  assert.deepEqual(
    offers.map(({ offer }) => offer?.(cook.display()).title),
    ['Cooling: stock', 'Cooling: rice', 'New batch'],
  );
  assert.deepEqual(await offers.at(-1)!.recentAnswers!(), ['rice', 'stock']);
  cook.selection.take(offers[1]!);
  await cook.type(3);
  assert.deepEqual(
    batchesOf(cook).map(({ start }) => start.answer),
    ['stock'],
  );
});

test('a batch measured in the middle of a round leads back to the round', async () => {
  const cook = await openKitchen();
  cook.choose('Whole milk');
  await cook.type(3);
  await start(cook, 60);
  assert.equal(cook.selected(), 'Sliced ham');
});

test('a deadline that passes with the app closed has failed the batch when it opens', async () => {
  const before = await openKitchen();
  await start(before, 60);
  before.close();
  before.core.clock.skip(5 * 60 * MINUTE_MS);
  const cook = await cookAt(before.core, before.profile);
  assert.deepEqual(
    batchesOf(cook).map(({ state }) => state),
    ['failed'],
  );
  assert.deepEqual(await measure(cook, 19, 'Discarded'), ['F', 'Cooling failed', 'Not measured by 13:30']);
  assert.deepEqual(batchesOf(cook), []);
});

test('a measurement frozen in time still counts when the app is killed before it is stored', async () => {
  const before = await openKitchen();
  await start(before, 60);
  await pass(before, 119);
  await before.selection.start({ kind: 'batch', batchId: batchesOf(before)[0]!.id });
  await before.tap(() => before.storeManual(20_000));
  before.close();
  before.core.clock.skip(30 * MINUTE_MS);
  const cook = await cookAt(before.core, before.profile);
  await cook.wait(500);
  await cook.tap(cook.capture.skip);
  assert.deepEqual(
    batchesOf(cook).map(({ state }) => state),
    ['running'],
  );
});

test('food that proves to be still hot has its miss withdrawn, and the cook is told', async () => {
  const cook = await openKitchen();
  await start(cook, 71);
  await pass(cook, 130);
  const [result, , detail] = await measure(cook, 59);
  assert.equal(result, null);
  assert.match(detail!, /missed deadline of 13:30 no longer counts.*by 15:40$/);
});

test('a value stored before stable, or after the clock was put back, passes nothing, and the cook is told', async () => {
  const cook = await openKitchen();
  await start(cook, 60);
  await pass(cook, 30);
  cook.probe.setTemperature(3);
  await cook.wait(3000);
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  await cook.tap(cook.storeLive);
  await cook.tap(cook.capture.storeAnyway);
  assert.match((await cook.finish())[2]!, /^Not counted: the value was not stable/);
  cook.core.clock.wall.start -= 10 * MINUTE_MS;
  assert.match((await measure(cook, 3))[2]!, /^Not counted: the phone's clock was wrong/);
  assert.equal(batchesOf(cook)[0]?.state, 'running');
});

test('a value that creeps up on the last target draws the warning while the first is still to come', async () => {
  const cook = await openKitchen();
  await start(cook, 60);
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  for (const celsius of [4.62, 4.68, 4.74, 4.8, 4.86, 4.92]) {
    cook.probe.setTemperature(celsius);
    await cook.wait(1000);
  }
  assert.equal(cook.readout.getState().creep, 'rising');
});

test('a batch keeps the rule that it started with, runs on without its item, and can be ended early', async () => {
  const cook = await openKitchen();
  await start(cook, 60);
  const edited = { ...cook.chosen().agenda!.profile, updatedAt: 1 };
  edited.items = edited.items.slice(0, 2);
  await cook.core.db.transaction((tx) => saveProfile(tx, edited));
  cook.selection.setProfile(edited);
  await pass(cook, 60);
  await cook.selection.start({ kind: 'batch', batchId: batchesOf(cook)[0]!.id });
  await cook.wait(31_000);
  assert.deepEqual(await cook.type(20), [null, 'Still cooling', 'Goal: 5 °C or below by 17:30']);

  const [batch] = batchesOf(cook);
  const batches = createBatches(cook.core);
  await batches.end(batch!.id, 'Late shift', { reasonCode: 'reheated' });
  assert.equal((await batches.find(batch!.id))?.state, 'ended');
  assert.equal(await cook.selection.start({ kind: 'batch', batchId: batch!.id }), false);
});

test('a batch that is begun in English is finished in Spanish, also after a restart', async () => {
  const cook = await openKitchen();
  cook.choose('Cooling');
  await cook.tap(() => cook.storeManual(70_000));
  cook.capture.type('Ice bath');
  await cook.wait(0);
  cook.close();

  const again = await cookAt(cook.core, cook.profile);
  await again.language.chooseFor(cook.profile.users[0]!.name, 'es');
  await again.tap(() => {});
  await again.tap(again.capture.saveNote);
  const [, title, detail] = await again.finish();
  assert.equal(title, 'Enfriamiento iniciado');
  assert.match(detail!, /^Meta: /);
  assert.match(again.spoken.at(-1)!, /^Se guardó: Cooling, 70\.0/);
  const { value, note } = batchesOf(again)[0]!.start;
  assert.deepEqual([value, note], [70_000, 'Ice bath']);
});
