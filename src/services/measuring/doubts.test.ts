import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aReading } from '../../../test/support/builders';
import { cookAt, newKitchen, readyAt } from '../../../test/support/measuring';
import { saveDraft } from '../../db/readings/drafts';
import { DAY_MS } from '../../domain/basics/time';

type Cook = Awaited<ReturnType<typeof readyAt>>;

async function moveTo({ probe, wait }: Cook, ...values: number[]) {
  for (const celsius of values) {
    probe.setTemperature(celsius);
    await wait(1000);
  }
}

const doubtsOf = async (cook: Cook) => (await cook.stored()).map(({ doubts }) => doubts);

for (const [later, name] of [
  [[9], 'is outside the limits'],
  [[9, 4], 'has been outside them'],
  [[301], 'has left its range'],
] as const) {
  test(`a pass under a warning cannot be stored once the probe ${name}`, async () => {
    const cook = await readyAt(1);
    await moveTo(cook, 4.9);
    await cook.tap(cook.storeLive);
    await moveTo(cook, ...later);
    await cook.tap(cook.capture.storeAnyway);
    assert.deepEqual([cook.step(), cook.draftCount()], ['warning', 0]);
    await cook.tap(cook.capture.wait);
    assert.deepEqual([cook.step(), cook.selected(), await cook.stored()], ['idle', 'Whole milk', []]);
  });
}

test('a fail under a warning can be stored whatever the probe does next', async () => {
  const cook = await readyAt(1);
  await moveTo(cook, 7);
  await cook.tap(cook.storeLive);
  await moveTo(cook, 3, 12);
  await cook.tap(cook.capture.storeAnyway);
  await cook.tap(() => cook.capture.saveNote('Discarded'));
  assert.deepEqual(await doubtsOf(cook), [['unstable']]);
});

test('an ordinary pass has no doubt, and keeps the location that the profile had', async () => {
  const cook = await readyAt(4);
  await cook.tap(cook.storeLive);
  await cook.tap(cook.capture.skip);
  const [reading] = await cook.stored();
  assert.deepEqual([reading?.doubts, reading?.note, reading?.location], [undefined, null, 'Main line']);
});

test('a warning that is overridden stays with its reading', async () => {
  const cook = await readyAt(4.72);
  const override = async (store: () => void) => {
    for (const step of [store, cook.capture.storeAnyway, cook.capture.skip, cook.capture.acknowledge])
      await cook.tap(step);
  };
  await moveTo(cook, 4.79, 4.85, 4.9);
  await override(cook.storeLive);
  await override(cook.probe.pressButton);
  assert.deepEqual(await doubtsOf(cook), [['unmoved', 'unstable'], ['rising']]);
});

test('an infrared value is stored with that doubt, at no extra tap', async () => {
  const cook = await readyAt(4);
  cook.link.store.setState({ caution: 'infrared' });
  await cook.tap(cook.storeLive);
  await cook.tap(cook.capture.skip);
  assert.deepEqual(await doubtsOf(cook), [['infrared']]);
});

test('a clock set a year ahead and put right draws two warnings that wait for OK, and marks only the step back', async () => {
  const cook = await newKitchen();
  const waited: boolean[] = [];
  for (const days of [0, 365, -365, 0, 59]) {
    cook.core.clock.wall.start += days * DAY_MS;
    cook.chooseUser(cook.profile.users[0]!);
    cook.choose('Whole milk');
    await cook.tap(() => cook.storeManual(3000));
    await cook.tap(cook.capture.skip);
    await cook.wait(10_000);
    await cook.tap(cook.probe.pressButton);
    waited.push(cook.step() === 'confirmed');
    await cook.tap(cook.capture.acknowledge);
  }
  assert.deepEqual(waited, [false, true, true, false, false]);
  const inOrder = (await cook.stored()).sort((a, b) => a.ordinal - b.ordinal);
  assert.deepEqual(
    inOrder.map(({ doubts }) => doubts),
    [undefined, undefined, ['clock'], undefined, undefined],
  );
});

test('a corrective action that was typed before a kill is there again, and is stored once', async () => {
  const cook = await readyAt(9.2);
  await cook.tap(cook.storeLive);
  await cook.tap(() => ['Door', 'Door left open'].forEach(cook.capture.type));
  cook.close();

  const again = await cookAt(cook.core, cook.profile);
  const flow = again.flow();
  assert.deepEqual(flow.step === 'note' && [flow.draft.typed, flow.recovered], ['Door left open', true]);
  await again.wait(500);
  again.capture.saveNote();
  await again.tap(() => again.capture.type('a late keystroke'));
  assert.deepEqual(
    [(await again.stored()).map(({ note }) => note), again.draftCount()],
    [['Door left open'], 0],
  );
});

test('a draft that 1.0.0 left behind opens on its Note sheet, and is stored', async () => {
  const { core, profile } = await newKitchen();
  const left = aReading(profile, { value: 9000 });
  await saveDraft(core.sql, left);
  const cook = await cookAt(core, profile);
  await cook.wait(500);
  await cook.tap(() => cook.capture.saveNote('Discarded'));
  assert.deepEqual(
    (await cook.stored()).map(({ id, result, note }) => [id, result, note]),
    [[left.id, 'F', 'Discarded']],
  );
});

test('the last food’s value is red for the next, but buzzes only once the probe has moved', async () => {
  const cook = await readyAt(4);
  const { profile, selection } = cook;
  const items = profile.items.map((item, place) =>
    place === 1 ? { ...item, low: 63_000, high: 90_000 } : item,
  );
  selection.setProfile({ ...profile, items });
  for (const step of [cook.storeLive, cook.capture.skip, cook.capture.acknowledge]) await cook.tap(step);
  cook.buzzes.length = 0;
  await cook.wait(8000);
  assert.deepEqual([cook.readout.getState().failing, cook.buzzes], [true, []]);
  await moveTo(cook, 30, 50, 50, 50, 50, 50);
  assert.deepEqual(cook.buzzes, ['light', 'strong']);
});

test('a probe that sends too seldom to be Stable is told from one that missed a beat', async () => {
  const { probe, wait, readout } = await readyAt(4);
  probe.goSilent();
  const seen = [];
  for (const gap of [3000, 3000, 1000]) {
    await wait(gap);
    probe.sendPacket('00008040');
    await wait(0);
    seen.push(readout.getState().seldom);
  }
  assert.deepEqual(seen, [false, true, false]);
});

test('an edit from elsewhere neither restarts the window nor touches a reading under way', async () => {
  const cook = await readyAt(4);
  const { profile, selection } = cook;
  selection.setProfile({ ...profile, items: profile.items.map((item) => ({ ...item })) });
  assert.equal(cook.readout.getState().stable, true);

  await cook.tap(cook.storeLive);
  const [, ham, salad] = profile.items;
  selection.setProfile({ ...profile, notes: [], users: [], items: [{ ...ham!, high: 3000 }, salad!] });
  assert.deepEqual([cook.chosen().profile?.notes, cook.selected()], [profile.notes, 'Whole milk']);
  await cook.tap(cook.capture.skip);
  await cook.tap(cook.capture.acknowledge);
  assert.deepEqual(
    (await cook.stored()).map(({ label, result }) => [label, result]),
    [['Whole milk', 'P']],
  );
  assert.deepEqual([cook.chosen().subject?.limits.high, cook.chosen().user], [3000, null]);
});

test('an item that is removed while its value is typed is still stored, and otherwise put down', async () => {
  const cook = await readyAt(4);
  const without = (count: number) => ({ ...cook.profile, items: cook.profile.items.slice(count) });
  const closeSheet = cook.stepAside();
  cook.selection.setProfile(without(1));
  assert.ok(cook.storeManual(3000));
  await cook.tap(closeSheet);
  await cook.tap(cook.capture.skip);
  await cook.tap(cook.capture.acknowledge);
  assert.deepEqual([(await cook.stored())[0]?.label, cook.selected()], ['Whole milk', 'Sliced ham']);
  cook.selection.setProfile(without(2));
  assert.equal(cook.selected(), undefined);
});
