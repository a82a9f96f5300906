import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { markDeleted } from '../../../test/support/amendments';
import { aReading, chilledItems } from '../../../test/support/builders';
import { cookAt, newKitchen, readyAt } from '../../../test/support/measuring';
import { insertReading } from '../../db/readings/readings';
import { toDoOf } from '../../domain/day/agenda';
import { describeCount } from '../../domain/day/progress';
import { DAY_MS, MINUTE_MS } from '../../domain/basics/time';
import { progressAt } from './place';

type Cook = Awaited<ReturnType<typeof newKitchen>>;

const countOf = ({ chosen }: Cook) => describeCount(progressAt(chosen().agenda, chosen().place)!);
const waiting = ({ chosen }: Cook) => toDoOf(chosen().agenda!).map(({ kind }) => kind);

function restart(cook: Cook, laterMs = 0) {
  cook.close();
  cook.core.clock.wall.start += laterMs;
  return cookAt(cook.core, cook.profile);
}

const FRIDGES = { id: randomUUID(), name: 'Fridges', times: [12 * 60] };

/** At 11:30, so the check at noon is due. */
const withFridges = () =>
  newKitchen({
    groups: [FRIDGES],
    items: [
      ...chilledItems(['Fridge 1', 'Fridge 2', 'Fridge 3']).map((item) => ({ ...item, group: 'Fridges' })),
      ...chilledItems(['Milk', 'Ham']),
      { ...chilledItems(['Delivery'])[0]!, ask: 'Which supplier?' },
    ],
  });

const startFridges = (cook: Cook) => cook.selection.start({ kind: 'check', groupId: FRIDGES.id });

test('a skipped item is all that is left of its round, and measuring it ends the round', async () => {
  const cook = await newKitchen();
  cook.choose('Whole milk');
  await cook.type(3);
  cook.choose('Potato salad');
  await cook.type(3);
  assert.deepEqual([cook.inHand(), countOf(cook), waiting(cook)], [undefined, '2 of 3', ['round']]);
  cook.selection.resume(cook.chosen().agenda!.rounds[0]!);
  assert.equal(cook.inHand(), 'Sliced ham');
  await cook.type(3);
  assert.deepEqual([cook.inHand(), countOf(cook), waiting(cook)], [undefined, '3 of 3', []]);
});

test('a round goes on after a restart, and half of one from yesterday counts for nothing', async () => {
  const cook = await newKitchen();
  cook.choose('Whole milk');
  await cook.type(3);
  const soon = await restart(cook, 10 * MINUTE_MS);
  assert.equal(soon.inHand(), 'Sliced ham');
  const nextDay = await restart(soon, DAY_MS);
  assert.deepEqual([nextDay.inHand(), waiting(nextDay)], [undefined, []]);
  nextDay.choose('Sliced ham');
  await nextDay.type(3);
  assert.equal(countOf(nextDay), '1 of 3');
});

test('a deleted reading does not count, and one from another phone does', async () => {
  const cook = await newKitchen();
  const { core, profile } = cook;
  const ham = aReading(profile, { itemId: profile.items[1]!.id, label: 'Sliced ham', ...core.clock.now() });
  await insertReading(core.sql, ham);
  cook.choose('Whole milk');
  await cook.type(3);
  assert.deepEqual([cook.inHand(), countOf(cook)], ['Potato salad', '2 of 3']);
  await markDeleted(core.sql, ham);
  await cook.type(3);
  assert.deepEqual([cook.inHand(), countOf(cook)], [undefined, '2 of 3']);
});

test('an item left in hand for an hour is put down, so that To do shows', async () => {
  const cook = await newKitchen();
  cook.choose('Sliced ham');
  cook.probe.switchOff();
  await cook.wait(59 * MINUTE_MS);
  assert.equal(cook.inHand(), 'Sliced ham');
  await cook.wait(2 * MINUTE_MS);
  assert.equal(cook.inHand(), undefined);
});

test('a check goes down its group, takes Not in use, and stops at the end', async () => {
  const cook = await withFridges();
  assert.deepEqual([cook.inHand(), waiting(cook)], [undefined, ['check']]);
  assert.ok(await startFridges(cook));
  await cook.type(3);
  await cook.selection.notInUse(cook.profile.users[1]!);
  assert.equal(cook.inHand(), 'Fridge 3');
  await cook.type(3);
  assert.deepEqual([cook.inHand(), cook.chosen().upNext, waiting(cook)], [undefined, 'Check done', []]);
  const check = progressAt(cook.chosen().agenda, cook.chosen().place);
  assert.equal(check?.items[1]?.notInUse[0]?.by, 'Late shift');
  assert.equal(await startFridges(cook), false);
});

test('a reading of another item, and a recheck, each return to the check', async () => {
  const cook = await withFridges();
  await startFridges(cook);
  await cook.type(9, 'Door closed');
  cook.choose('Milk');
  await cook.type(3);
  assert.equal(cook.inHand(), 'Fridge 2');
  await cook.selection.start({ kind: 'recheck', failId: cook.chosen().agenda!.openFails[0]!.id });
  await cook.type(3);
  assert.deepEqual([cook.inHand(), countOf(cook)], ['Fridge 2', '1 of 3']);
});

test('between its checks a group is still measured in order, and does not run on into other items', async () => {
  const cook = await restart(await withFridges(), 5 * 60 * MINUTE_MS);
  cook.choose('Fridge 2');
  await cook.type(3);
  assert.equal(cook.inHand(), 'Fridge 3');
  await cook.type(3);
  assert.equal(cook.inHand(), undefined);
});

test('two fails are both offered after a restart, and only a recheck closes one', async () => {
  const before = await newKitchen();
  before.choose('Whole milk');
  await before.type(9, 'Moved to walk-in chiller');
  await before.type(8);
  const cook = await restart(before);
  assert.deepEqual(waiting(cook), ['fail', 'fail', 'round']);

  const take = (title: string) => {
    cook.choose('Whole milk');
    const offers = cook.chosen().offers!;
    assert.deepEqual(
      offers.map(({ offer }) => offer?.title),
      ['Recheck Whole milk', 'New reading'],
    );
    cook.selection.take(offers.find(({ offer }) => offer?.title === title)!);
  };
  take('New reading');
  await cook.type(3);
  take('Recheck Whole milk');
  await cook.type(7, 'Turned down');
  take('Recheck Whole milk');
  await cook.type(4);

  const [passed, stillWarm, fresh, , first] = await cook.stored();
  assert.deepEqual([passed?.about, stillWarm?.about, fresh?.about], [first?.id, first?.id, undefined]);
  assert.deepEqual(
    cook.chosen().agenda?.openFails.map(({ first }) => first.label),
    ['Sliced ham'],
  );
  assert.equal(cook.inHand(), 'Sliced ham');
});

test('a recheck in hand is put down when another phone has closed its fail', async () => {
  const cook = await newKitchen();
  cook.choose('Whole milk');
  await cook.type(9, 'Discarded');
  const [fail] = await cook.stored();
  await cook.selection.start({ kind: 'recheck', failId: fail!.id });
  await cook.tap(() => cook.day.noRecheck(fail!, 'Late shift'));
  assert.equal(cook.inHand(), undefined);
  assert.equal(await cook.selection.start({ kind: 'recheck', failId: fail!.id }), false);
});

test('an item that asks keeps its answer, offers it again, and is never chosen by advancing', async () => {
  const cook = await withFridges();
  const { tap, capture } = cook;
  async function deliver(answer: () => unknown) {
    cook.choose('Delivery');
    await tap(() => cook.storeManual(3000));
    for (const step of [answer, capture.acknowledge]) await tap(step);
    await cook.wait(500);
  }
  cook.choose('Ham');
  await deliver(() => (capture.typeAnswer(' Dairy  van '), capture.skip()));
  await deliver(capture.answer);
  await deliver(() => capture.answer('dairy van'));
  assert.deepEqual(
    (await cook.stored()).map(({ answer, note }) => [answer, note]),
    [
      ['dairy van', null],
      [undefined, null],
      ['Dairy van', null],
    ],
  );
  assert.equal(cook.inHand(), 'Ham');
  await cook.type(3);
  assert.equal(cook.inHand(), undefined);
  cook.choose('Delivery');
  assert.deepEqual(await cook.chosen().subject?.recentAnswers?.(), ['dairy van']);
});

test('a question survives a kill, refuses 61 characters, is not answered by the probe, and carries to a recheck', async () => {
  const before = await withFridges();
  before.choose('Delivery');
  await before.tap(() => before.storeManual(9000));
  await before.tap(() => before.capture.typeAnswer('x'.repeat(61)));
  const cook = await restart(before);
  await cook.wait(7000);
  await cook.tap(cook.probe.pressButton);
  await cook.tap(cook.capture.answer);
  assert.equal(cook.step(), 'ask');
  await cook.tap(() => cook.capture.answer('Fish'));
  await cook.tap(() => cook.capture.saveNote('Iced'));
  await cook.tap(cook.capture.acknowledge);

  await cook.selection.start({ kind: 'recheck', failId: (await cook.stored())[0]!.id });
  assert.equal(cook.inHand(), 'Delivery: Fish');
  await cook.type(3);
  assert.deepEqual(
    (await cook.stored()).map(({ label, answer }) => [label, answer]),
    Array(2).fill(['Delivery', 'Fish']),
  );
});

test('a task from a reminder waits until the reading under way is over', async () => {
  const cook = await withFridges();
  cook.choose('Milk');
  const closeSheet = cook.stepAside();
  await cook.tap(() => startFridges(cook));
  assert.ok(cook.storeManual(3000));
  for (const step of [closeSheet, cook.capture.skip, cook.capture.acknowledge]) await cook.tap(step);
  assert.deepEqual([(await cook.stored())[0]?.label, cook.inHand()], ['Milk', 'Fridge 1']);
});

test('a probe left in the food that failed is not “unmoved” for its recheck', async () => {
  const cook = await readyAt(9);
  for (const step of [cook.storeLive, () => cook.capture.saveNote('Iced'), cook.capture.acknowledge])
    await cook.tap(step);
  assert.equal(cook.readout.getState().unmovedSince, 'Whole milk');
  await cook.selection.start({ kind: 'recheck', failId: (await cook.stored())[0]!.id });
  assert.equal(cook.readout.getState().unmovedSince, null);
});

test('the user and item in hand stay when they turn out to be another phone’s of the same names', async () => {
  const { profile, selection, chosen, readout } = await readyAt(4);
  const [user, item] = [
    { ...profile.users[0]!, id: randomUUID() },
    { ...profile.items[0]!, id: randomUUID() },
  ];
  const sameAs = { [profile.users[0]!.id]: user.id, [profile.items[0]!.id]: item.id };
  selection.setProfile({ ...profile, users: [user], items: [item], sameAs });
  assert.deepEqual(
    [chosen().user, chosen().subject?.itemId, readout.getState().stable],
    [user, item.id, true],
  );
});
