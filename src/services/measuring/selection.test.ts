import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aReading, chilledItems } from '../../../test/support/builders';
import { cookAt, newKitchen, readyAt } from '../../../test/support/measuring';
import { createRandom } from '../../../test/support/random';
import { insertReading } from '../../db/readings/readings';
import { tasksOf } from '../../domain/day/agenda';
import { answeredCount } from '../../domain/day/progress';
import { MINUTE_MS } from '../../domain/basics/time';
import { checkAt } from './place';

type Cook = Awaited<ReturnType<typeof newKitchen>>;

function countOf({ chosen }: Cook) {
  const check = checkAt(chosen().agenda, chosen().place)!;
  return `${answeredCount(check)} of ${check.items.length}`;
}
const waiting = ({ chosen }: Cook) => tasksOf(chosen().agenda!).map(({ kind }) => kind);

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

const FIVE = ['Milk', 'Ham', 'Salad', 'Ice cream', 'Soup'];

test('with a plain checklist the next item is the next in the list, and a pass is two taps, whatever came before', async () => {
  let passes = 0;
  for (let seed = 0; seed < 8; seed++) {
    const random = createRandom(seed);
    let cook = await newKitchen({ items: chilledItems(FIVE) });
    const { core, profile } = cook;
    for (let step = 0; step < 25; step++) {
      const where = `seed ${seed}, step ${step}`;
      const laterMs = random.pick([0, 0, 0, 10, 45, 300]) * MINUTE_MS;
      if (laterMs > 0) cook = await restart(cook, laterMs);
      const { id: itemId, label } = random.pick(profile.items);
      const ofOtherPhone = { itemId, label, value: random.pick([3000, 9000]), phoneId: randomUUID() };
      if (random.chance(0.3))
        await insertReading(core.sql, aReading(profile, { ...ofOtherPhone, ...core.clock.now() }));

      const chosen = !cook.selected() || random.chance(0.4) ? random.pick(FIVE) : undefined;
      if (chosen) cook.choose(chosen);
      const measured = chosen ?? cook.selected()!;
      assert.deepEqual([cook.selected(), cook.chosen().offers], [measured, null], where);
      if (random.chance(0.3)) await cook.type(9, random.pick([undefined, 'Binned']));
      else {
        cook.probe.setTemperature(random.pick([1, 3]));
        await cook.wait(12_000);
        await cook.tap(cook.storeLive);
        await cook.tap(cook.capture.skip);
        await cook.wait(3000);
        passes++;
      }
      const [newest] = await cook.stored();
      assert.deepEqual(
        [cook.step(), newest?.label, newest?.about, cook.selected()],
        ['idle', measured, undefined, FIVE[FIVE.indexOf(measured) + 1]],
        where,
      );
    }
    cook.close();
  }
  assert.ok(passes > 100);
});

test('advancing keeps to a group, passes over questions and cooling, and lists nothing as unfinished', async () => {
  const [milk, ham, delivery, stock, cream, brie] = chilledItems([
    'Milk',
    'Ham',
    'Delivery',
    'Stock',
    'Cream',
    'Brie',
  ]);
  const cooling = { stages: [{ to: 5000, minutes: 90 }] };
  const bar = [milk!, { ...delivery!, ask: 'From?' }, { ...stock!, cooling }, cream!].map((item) => ({
    ...item,
    group: 'Bar',
  }));
  const cook = await newKitchen({ items: [bar[0]!, ham!, ...bar.slice(1), brie!] });
  assert.deepEqual(
    cook.chosen().items.map(({ label }) => label),
    ['Milk', 'Delivery', 'Stock', 'Cream', 'Ham', 'Brie'],
  );
  cook.choose('Milk');
  await cook.type(3);
  assert.deepEqual([cook.selected(), waiting(cook)], ['Cream', []]);
  await cook.type(3);
  assert.deepEqual([cook.selected(), cook.upNext()], [undefined, 'End of the list']);
});

test("reopened within an hour of this phone's last reading, with nothing on To do, Measure goes on from it", async () => {
  const cook = await newKitchen();
  const { core, profile } = cook;
  cook.choose('Whole milk');
  await cook.type(3);
  const ofOtherPhone = { itemId: profile.items[1]!.id, phoneId: randomUUID(), ...core.clock.now() };
  await insertReading(core.sql, aReading(profile, ofOtherPhone));
  const soon = await restart(cook, 59 * MINUTE_MS);
  assert.equal(soon.selected(), 'Sliced ham');
  const later = await restart(soon, MINUTE_MS);
  assert.deepEqual([later.selected(), waiting(later)], [undefined, []]);
  later.choose('Whole milk');
  await later.type(9);
  assert.equal((await restart(later)).selected(), undefined);
});

test('an item that is left for an hour is cleared, so that To do shows', async () => {
  const cook = await newKitchen();
  cook.choose('Sliced ham');
  cook.probe.switchOff();
  await cook.wait(59 * MINUTE_MS);
  assert.equal(cook.selected(), 'Sliced ham');
  await cook.wait(2 * MINUTE_MS);
  assert.equal(cook.selected(), undefined);
});

test('a check goes down its group, takes Not in use, and stops at the end', async () => {
  const cook = await withFridges();
  assert.deepEqual([cook.selected(), waiting(cook)], [undefined, ['check']]);
  assert.ok(await startFridges(cook));
  await cook.type(3);
  await cook.selection.notInUse(cook.profile.users[1]!);
  assert.equal(cook.selected(), 'Fridge 3');
  await cook.type(3);
  assert.deepEqual([cook.selected(), cook.upNext(), waiting(cook)], [undefined, 'Check done', []]);
  const check = checkAt(cook.chosen().agenda, cook.chosen().place);
  assert.equal(check?.items[1]?.notInUse[0]?.by, 'Late shift');
  assert.equal(await startFridges(cook), false);
});

test('a reading of another item, and a recheck, each return to the check', async () => {
  const cook = await withFridges();
  await startFridges(cook);
  await cook.type(9, 'Door closed');
  cook.choose('Milk');
  await cook.type(3);
  assert.equal(cook.selected(), 'Fridge 2');
  await cook.selection.start({ kind: 'recheck', failId: cook.chosen().agenda!.rechecks[0]!.id });
  await cook.type(3);
  assert.deepEqual([cook.selected(), countOf(cook)], ['Fridge 2', '1 of 3']);
});

test('between its checks a group is still measured in order, and does not run on into other items', async () => {
  const cook = await restart(await withFridges(), 5 * 60 * MINUTE_MS);
  cook.choose('Fridge 2');
  await cook.type(3);
  assert.equal(cook.selected(), 'Fridge 3');
  await cook.type(3);
  assert.equal(cook.selected(), undefined);
});

test('a recheck from To do goes back to To do, and a recheck of the selected item moves on', async () => {
  const before = await newKitchen();
  before.choose('Whole milk');
  await before.type(9, 'Moved to walk-in chiller');
  const cook = await restart(before);
  const [first] = await cook.stored();
  const recheck = () => cook.selection.start({ kind: 'recheck', failId: first!.id });

  await recheck();
  await cook.type(7);
  assert.deepEqual([cook.selected(), waiting(cook)], [undefined, ['fail', 'recheck']]);
  cook.choose('Whole milk');
  await recheck();
  await cook.type(4);
  assert.deepEqual([cook.selected(), waiting(cook)], ['Sliced ham', []]);
  assert.deepEqual(
    (await cook.stored()).map(({ about }) => about),
    [first!.id, first!.id, undefined],
  );
});

test('a selected recheck is cleared when another phone has dismissed it', async () => {
  const cook = await newKitchen();
  cook.choose('Whole milk');
  await cook.type(9, 'Discarded');
  const [fail] = await cook.stored();
  await cook.selection.start({ kind: 'recheck', failId: fail!.id });
  await cook.tap(() => cook.day.dismissRecheck(fail!, 'Late shift'));
  assert.equal(cook.selected(), undefined);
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
  cook.choose('Ham');
  await cook.type(3);
  assert.equal(cook.selected(), undefined);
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
  assert.equal(cook.selected(), 'Delivery: Fish');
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
  assert.deepEqual([(await cook.stored())[0]?.label, cook.selected()], ['Milk', 'Fridge 1']);
});

test('a probe left in the food that failed is not “unmoved” for its recheck', async () => {
  const cook = await readyAt(9);
  for (const step of [cook.storeLive, () => cook.capture.saveNote('Iced'), cook.capture.acknowledge])
    await cook.tap(step);
  assert.equal(cook.readout.getState().unmovedSince?.label, 'Whole milk');
  await cook.selection.start({ kind: 'recheck', failId: (await cook.stored())[0]!.id });
  assert.equal(cook.readout.getState().unmovedSince, null);
});

test('the selected user and item stay when they turn out to be another phone’s of the same names', async () => {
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
