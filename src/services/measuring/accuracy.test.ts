import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, chilledItems } from '../../../test/support/builders';
import { aCoolingItem } from '../../../test/support/cooling';
import { displayIn, english } from '../../../test/support/language';
import { cookAt, newKitchen } from '../../../test/support/measuring';
import { PROBE_NAME } from '../../../test/support/simulatedProbe';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { describeAgenda } from '../../language/day';
import { describePoints } from '../../language/accuracy';

type Cook = Awaited<ReturnType<typeof cookAt>>;

async function storeFromProbe(cook: Cook, celsius: number) {
  cook.probe.setTemperature(celsius);
  await cook.wait(7000);
  await cook.tap(cook.storeLive);
  return cook.finish();
}

async function doubtsOfNext(cook: Cook, take: () => Promise<unknown>) {
  cook.choose('Whole milk');
  await take();
  return (await cook.stored())[0]!.doubts;
}

const lastTests = ({ chosen }: Cook) =>
  chosen().agenda!.accuracy.map((check) => [
    check.thermometerName,
    check.by,
    describePoints(check, displayIn('en')),
    check.passed,
  ]);

test('a probe is checked in iced and then in boiling water, and neither value is a reading', async () => {
  const cook = await newKitchen();
  await cook.selection.start({ kind: 'accuracy', boilingAt: 95_000 });
  assert.equal(cook.storeManual(0), false);
  assert.deepEqual(await storeFromProbe(cook, 0.2), ['P', 'Iced water passed', undefined]);
  assert.equal(cook.selected(), 'Boiling water');
  assert.deepEqual(await storeFromProbe(cook, 94.6), ['P', 'Accuracy check passed', undefined]);
  assert.deepEqual(lastTests(cook), [
    [PROBE_NAME, 'Early shift', 'Iced water: 0.2 °C · Boiling water at 95.0 °C: 94.6 °C', true],
  ]);
  assert.deepEqual([cook.selected(), await cook.stored()], [undefined, []]);
});

test('after a fail the probe’s values carry the doubt, unadjusted and through a restart, until a check passes', async () => {
  const before = await newKitchen({ items: [...chilledItems(['Whole milk']), aCoolingItem()] });
  await before.selection.start({ kind: 'accuracy', boilingAt: 100_000 });
  assert.deepEqual((await storeFromProbe(before, -2)).slice(0, 2), ['F', 'Accuracy check failed']);
  assert.equal(before.selected(), undefined);
  before.close();

  const cook = await cookAt(before.core, before.profile);
  assert.deepEqual(await doubtsOfNext(cook, () => storeFromProbe(cook, 4)), ['inaccurate']);
  assert.equal((await cook.stored())[0]!.value, 4000);
  assert.equal(await doubtsOfNext(cook, () => cook.type(4)), undefined);
  cook.choose('Cooling');
  await storeFromProbe(cook, 70);
  assert.deepEqual(cook.chosen().agenda!.batches[0]!.start.doubts, ['inaccurate']);

  await cook.selection.start({ kind: 'accuracy' });
  await storeFromProbe(cook, 0.5);
  assert.equal(await doubtsOfNext(cook, () => storeFromProbe(cook, 4)), undefined);
});

test('a thermometer without Bluetooth is typed in, and its fail puts typed values in doubt', async () => {
  const cook = await newKitchen();
  await cook.selection.start({ kind: 'accuracy', typedName: 'Red dial' });
  cook.probe.setTemperature(0);
  await cook.wait(7000);
  await cook.tap(cook.storeLive);
  assert.equal(cook.step(), 'idle');
  await cook.type(2);
  assert.deepEqual(lastTests(cook), [['Red dial', 'Early shift', 'Iced water: 2.0 °C', false]]);
  assert.deepEqual(await doubtsOfNext(cook, () => cook.type(4)), ['inaccurate']);
  assert.equal(await doubtsOfNext(cook, () => storeFromProbe(cook, 4)), undefined);
});

test('a probe that failed in boiling water is cleared only there, however often it passes in ice', async () => {
  const cook = await newKitchen();
  async function check(plan: { boilingAt?: number }, ...values: number[]) {
    await cook.selection.start({ kind: 'accuracy', ...plan });
    const confirmations = [];
    for (const value of values) confirmations.push(await storeFromProbe(cook, value));
    return confirmations.at(-1)!;
  }
  const doubts = () => doubtsOfNext(cook, () => storeFromProbe(cook, 4));
  await check({ boilingAt: 100_000 }, 0.2, 96.5);
  await check({ boilingAt: 100_000 }, 0.2);
  assert.deepEqual(await doubts(), ['inaccurate']);
  for (let weeks = 0; weeks < 12; weeks++) await check({}, 0.2);
  assert.deepEqual(await check({}, 0.2), [
    'P',
    'Iced water passed',
    `Readings from ${PROBE_NAME} carry a warning until it passes in boiling water.`,
  ]);
  assert.deepEqual(await doubts(), ['inaccurate']);
  await check({ boilingAt: 100_000 }, 0.2, 99.5);
  assert.equal(await doubts(), undefined);
});

test('the readout is not red on the way to the water', async () => {
  const cook = await newKitchen();
  await cook.selection.start({ kind: 'accuracy' });
  cook.probe.setTemperature(21);
  await cook.wait(7000);
  assert.equal(cook.readout.getState().failing, false);
});

test('the card names the paired probe’s fail in every profile, until it passes in the same water', async () => {
  const cook = await newKitchen();
  await cook.selection.start({ kind: 'accuracy', boilingAt: 100_000 });
  for (const value of [0.2, 96.5]) await storeFromProbe(cook, value);
  await cook.selection.start({ kind: 'accuracy' });
  await storeFromProbe(cook, 0.2);
  const other = aProfile({ name: 'Bar' });
  await cook.core.db.transaction((tx) => saveProfile(tx, other));
  const probeId = cook.link.store.getState().device!.identity;
  for (const { id } of [cook.profile, other])
    assert.equal(describeAgenda(await cook.day.agenda(id), english, probeId), 'Accuracy check failed');
});

test('a pass in a practice profile does not clear a probe that failed in a real kitchen', async () => {
  const cook = await newKitchen();
  await cook.selection.start({ kind: 'accuracy' });
  await storeFromProbe(cook, 3);
  cook.close();
  const practice = aProfile({ practice: true });
  await cook.core.db.transaction((tx) => saveProfile(tx, practice));
  const trainee = await cookAt(cook.core, practice);
  await trainee.selection.start({ kind: 'accuracy' });
  await storeFromProbe(trainee, 0.2);
  assert.deepEqual(lastTests(trainee), [[PROBE_NAME, 'Early shift', 'Iced water: 0.2 °C', true]]);
  trainee.close();

  const back = await cookAt(cook.core, cook.profile);
  assert.deepEqual(lastTests(back), [[PROBE_NAME, 'Early shift', 'Iced water: 3.0 °C', false]]);
  assert.deepEqual(await doubtsOfNext(back, () => storeFromProbe(back, 4)), ['inaccurate']);
});
