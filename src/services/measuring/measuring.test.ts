import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile } from '../../../test/support/builders';
import { openMeasure, readyAt } from '../../../test/support/measuring';
import type { Flow } from './flow';

test('a pass takes two taps, closes its own confirmation and moves on', async () => {
  const { tap, storeLive, capture, step, stored, wait, chosen, draftCount } = await readyAt(4);
  await tap(storeLive);
  assert.deepEqual([step(), draftCount(), await stored()], ['note', 1, []]);
  await tap(capture.skip);
  assert.deepEqual([step(), draftCount(), chosen().subject?.label], ['confirmed', 0, 'Whole milk']);
  const [{ value, result, source, userName, note }] = (await stored()) as [never];
  assert.deepEqual([value, result, source, userName, note], [4000, 'P', 'probe', 'Early shift', null]);
  await wait(2500);
  assert.deepEqual([step(), chosen().subject?.label], ['idle', 'Sliced ham']);
});

test('the tap freezes the value and the time, whatever the probe does next', async () => {
  const { tap, storeLive, capture, probe, wait, stored, core } = await readyAt(4);
  const tappedAt = core.clock.now().instant;
  await tap(storeLive);
  probe.setTemperature(21);
  await wait(3000);
  probe.switchOff();
  await wait(40_000);
  await tap(capture.skip);
  assert.deepEqual(
    (await stored()).map(({ value, result, instant }) => [value, result, instant]),
    [[4000, 'P', tappedAt]],
  );
});

test('a fail asks once more before Skip works, cannot be cancelled, and waits for OK', async () => {
  const { tap, storeLive, capture, step, stored, wait } = await readyAt(9.2);
  await tap(storeLive);
  await tap(capture.cancel);
  capture.skip();
  await tap(capture.skip);
  assert.equal(step(), 'note', 'a double tap on Skip does not answer the question');
  await tap(capture.skip);
  await wait(60_000);
  assert.deepEqual([step(), (await stored())[0]?.result], ['confirmed', 'F']);
});

test('a preset saves in one tap, joined to the typed text', async () => {
  const { tap, storeLive, capture, stored } = await readyAt(9.2);
  await tap(storeLive);
  capture.type('x'.repeat(201));
  await tap(() => capture.saveNote('Discarded'));
  assert.deepEqual(await stored(), []);
  capture.type(' door left open ');
  await tap(() => capture.saveNote('Discarded'));
  assert.equal((await stored())[0]?.note, 'Discarded\ndoor left open');
});

test('typed text is not skipped without a question, nor by the probe’s button', async () => {
  const { tap, storeLive, capture, probe, step } = await readyAt(4);
  await tap(storeLive);
  capture.type('new batch');
  await tap(capture.skip);
  await tap(probe.pressButton);
  assert.equal(step(), 'note');
});

test('a cancelled pass leaves nothing, and the item stays', async () => {
  const { tap, storeLive, capture, step, stored, draftCount, chosen } = await readyAt(4);
  await tap(storeLive);
  await tap(capture.cancel);
  assert.deepEqual(
    [step(), draftCount(), await stored(), chosen().subject?.label],
    ['idle', 0, [], 'Whole milk'],
  );
});

test('three taps during a slow write give one reading, one confirmation and one advance', async () => {
  const { storeLive, capture, settings, core, wait, stored, chosen } = await readyAt(4);
  await settings.change({ skipNotesOnPass: true });
  const { runAsync } = core.sql;
  core.sql.runAsync = (...args) =>
    new Promise((done) => core.clock.after(3000, () => done(runAsync(...args))));
  let confirmations = 0;
  capture.store.subscribe(
    ({ flow }, before) => (confirmations += Number(flow !== before.flow && flow.step === 'confirmed')),
  );
  for (const pause of [150, 1750, 20_000]) {
    storeLive();
    await wait(pause);
  }
  assert.deepEqual([(await stored()).length, confirmations, chosen().subject?.label], [1, 1, 'Sliced ham']);
});

test('a second tap within two seconds is ignored even when the flow has already ended', async () => {
  const { tap, storeManual, capture, settings, wait } = await readyAt(4);
  await settings.change({ skipNotesOnPass: true });
  await tap(() => storeManual(3000));
  await tap(capture.acknowledge);
  await wait(900);
  assert.equal(storeManual(3000), false);
  await wait(100);
  assert.equal(storeManual(3000), true);
});

test('a failed write says so, keeps the draft, does not advance, and can be retried', async () => {
  const { tap, storeLive, capture, core, step, stored, draftCount, chosen, wait } = await readyAt(9.2);
  await tap(storeLive);
  core.sql.raw.pragma('query_only = ON');
  await tap(() => capture.saveNote('Discarded'));
  await wait(10_000);
  assert.deepEqual(
    [step(), draftCount(), chosen().subject?.label, core.reports],
    ['notSaved', 1, 'Whole milk', ['reading_not_saved']],
  );
  core.sql.raw.pragma('query_only = OFF');
  await tap(capture.retry);
  assert.deepEqual([step(), (await stored()).map(({ note }) => note)], ['confirmed', ['Discarded']]);
});

test('after a kill the Note sheet of the draft opens again, with no user chosen', async () => {
  const { tap, storeLive, flow, core, profile } = await readyAt(9.2);
  await tap(storeLive);
  const restarted = await openMeasure(core, profile);
  assert.deepEqual([restarted.flow(), restarted.chosen().user], [{ ...flow(), recovered: true }, null]);
});

test('before Stable, Store warns with the frozen value', async () => {
  const { tap, storeLive, capture, probe, wait, flow, step, stored } = await readyAt(1);
  probe.setTemperature(3);
  await wait(1000);
  await tap(storeLive);
  assert.deepEqual(flow(), { ...flow(), step: 'warning', warning: { doubt: 'unstable' } });
  probe.setTemperature(4.5);
  await wait(5000);
  await tap(probe.pressButton);
  assert.equal(step(), 'warning', 'the button never answers a warning');
  await tap(capture.storeAnyway);
  await tap(capture.skip);
  assert.equal((await stored())[0]?.value, 3000);
});

test('a stable value that is creeping toward its limit draws the warning too', async () => {
  const { tap, storeLive, probe, wait, flow, readout } = await readyAt(4.72);
  for (const celsius of [4.79, 4.85, 4.9]) {
    probe.setTemperature(celsius);
    await wait(1000);
  }
  assert.equal(readout.getState().stable, true);
  await tap(storeLive);
  assert.deepEqual(flow(), { ...flow(), step: 'warning', warning: { doubt: 'rising' } });
});

test("the probe's button stores and skips a pass, and does nothing past a fail's sheet", async () => {
  const { tap, probe, step, wait, stored } = await readyAt(4);
  await tap(probe.pressButton);
  await tap(probe.pressButton);
  assert.equal(step(), 'confirmed');
  probe.setTemperature(9);
  await wait(8000);
  for (let presses = 0; presses < 4; presses++) await tap(probe.pressButton);
  assert.deepEqual([step(), (await stored()).length], ['note', 1]);
});

test("the probe's button does nothing while the cook is elsewhere", async () => {
  const { tap, probe, step, stepAside } = await readyAt(4);
  stepAside();
  await tap(probe.pressButton);
  assert.equal(step(), 'idle');
});

const unmovedIn = (flow: Flow) =>
  flow.step === 'warning' && flow.warning.doubt === 'unmoved' && flow.warning.since.label;

test('an unmoved probe is a hint for a tap, and a warning for its button', async () => {
  const { tap, storeLive, capture, probe, wait, flow, step, readout } = await readyAt(4);
  await tap(storeLive);
  await tap(capture.skip);
  probe.setTemperature(4.4);
  await wait(8000);
  assert.equal(readout.getState().unmovedSince?.label, 'Whole milk');
  await tap(probe.pressButton);
  assert.equal(unmovedIn(flow()), 'Whole milk');
  await tap(capture.wait);
  await wait(2000);
  await tap(storeLive);
  assert.equal(step(), 'note');
  await tap(capture.skip);
  probe.setTemperature(3.9);
  await wait(4000);
  assert.equal(readout.getState().unmovedSince, null);
});

test('cancelling a reading from an unmoved probe keeps the warning for its button', async () => {
  const { tap, storeLive, capture, probe, wait, flow } = await readyAt(4);
  await tap(storeLive);
  await tap(capture.skip);
  await wait(8000);
  await tap(storeLive);
  await tap(capture.cancel);
  await wait(2000);
  await tap(probe.pressButton);
  assert.equal(unmovedIn(flow()), 'Whole milk');
});

test('a press that meets a fail, or stores nothing, calls the cook to the screen', async () => {
  const { tap, probe, capture, buzzes, selection, profile, wait } = await readyAt(9.2);
  const buzzesOfAPress = async () => {
    buzzes.length = 0;
    await tap(probe.pressButton);
    return buzzes.join();
  };
  assert.deepEqual([await buzzesOfAPress(), await buzzesOfAPress()], ['attention', 'attention']);
  await tap(() => capture.saveNote('Discarded'));
  await tap(capture.acknowledge);
  selection.setProfile({ ...profile, users: [] });
  await wait(8000);
  assert.equal(await buzzesOfAPress(), 'attention');
});

test('a press meant for a confirmation that has just closed does not store the next item', async () => {
  const { tap, storeLive, capture, probe, wait, step } = await readyAt(4);
  await tap(storeLive);
  capture.skip();
  await wait(3100);
  await tap(probe.pressButton);
  assert.equal(step(), 'idle');
});

test('bad food buzzes strongly even when the probe has already settled in the air', async () => {
  const { buzzes, probe, wait } = await readyAt(22);
  for (const celsius of [22.6, 9.2, 9.8]) {
    probe.setTemperature(celsius);
    await wait(8000);
  }
  assert.deepEqual(buzzes, ['light', 'strong', 'strong']);
});

test('a lost link and a return from the background each restart the window', async () => {
  const { readout, wait, probe, foreground } = await readyAt(4);
  const upsets = [probe.dropLink, () => [false, true].forEach(foreground.set)];
  for (const upset of upsets) {
    assert.equal(readout.getState().stable, true);
    upset();
    await wait(2900);
    assert.equal(readout.getState().stable, false);
    await wait(8000);
  }
});

test('nothing is stored from a stale sample, a sensor error, a value out of range or an unchecked °F probe', async () => {
  const spoilers: ((ready: Awaited<ReturnType<typeof readyAt>>) => unknown)[] = [
    ({ core }) => core.clock.skip(5000),
    ({ probe }) => probe.sendPacket('ffffffff'),
    ({ probe, wait }) => (probe.setTemperature(300.1), wait(5000)),
    ({ probe, wait }) => (probe.configure({ unit: 'F' }), wait(8000)),
  ];
  for (const spoil of spoilers) {
    const ready = await readyAt(4);
    await spoil(ready);
    ready.storeLive();
    assert.equal(ready.step(), 'idle', String(spoil));
  }
});

test('an alert buzzes once lightly and once strongly for an item, and samples are not read out', async () => {
  const { buzzes, spoken, wait } = await readyAt(9.2);
  await wait(60_000);
  assert.deepEqual(buzzes, ['light', 'strong']);
  assert.deepEqual(spoken, [
    'Too warm: 4.2 °C above the limit',
    'Stable at 9.2 °C. Too warm: 4.2 °C above the limit',
  ]);
});

test('under a screen reader a passing confirmation waits for OK', async () => {
  const { tap, storeLive, capture, wait, step, spoken } = await readyAt(4, { screenReaderOn: true });
  await tap(storeLive);
  await tap(capture.skip);
  await wait(60_000);
  assert.deepEqual([step(), spoken.at(-1)], ['confirmed', 'Stored: Whole milk, 4.0 °C, Pass']);
});

test('the user lapses after 30 idle minutes, also while the phone sleeps, and with a change of profile', async () => {
  const { selection, chooseUser, profile, chosen, core, probe, wait, storeManual } = await readyAt(4);
  const signIn = () => chooseUser(profile.users[0]!);
  probe.switchOff();
  await wait(29 * 60_000);
  assert.ok(chosen().user);
  await wait(60_000);
  assert.equal(chosen().user, null);

  signIn();
  core.clock.wall.start += 30 * 60_000;
  assert.equal(storeManual(3000), false);

  signIn();
  selection.setProfile(aProfile());
  assert.deepEqual([chosen().user, chosen().subject], [null, null]);
});

test('an edited limit applies to the selected item', async () => {
  const { selection, profile, tap, storeLive, capture, stored } = await readyAt(4);
  selection.setProfile({ ...profile, items: profile.items.map((item) => ({ ...item, high: 3000 })) });
  await tap(storeLive);
  await tap(capture.storeAnyway);
  await tap(() => capture.saveNote('Discarded'));
  assert.deepEqual(
    (await stored()).map(({ high, result }) => [high, result]),
    [[3000, 'F']],
  );
});

test('a practice profile measures with the paired probe, and says that the reading is practice', async () => {
  const { tap, storeLive, finish, stored } = await readyAt(40, { practice: true });
  await tap(storeLive);
  assert.deepEqual(await finish('Discarded'), ['F', 'Practice reading stored', undefined]);
  assert.equal((await stored())[0]?.value, 40_000);
});

test('a value whose samples have paused is no longer stored as stable', async () => {
  const { probe, wait, storeLive, step } = await readyAt(4);
  probe.goSilent();
  await wait(3000);
  storeLive();
  assert.equal(step(), 'warning');
});

test('“Skip notes on a pass” never skips the corrective action of a fail', async () => {
  const { settings, tap, storeLive, step } = await readyAt(9.2);
  await settings.change({ skipNotesOnPass: true });
  await tap(storeLive);
  assert.equal(step(), 'note');
});

test('Cancel reading does nothing once Skip is being written', async () => {
  const { tap, storeLive, capture, step, stored } = await readyAt(4);
  await tap(storeLive);
  capture.skip();
  await tap(capture.cancel);
  assert.deepEqual([step(), (await stored()).length], ['confirmed', 1]);
});

test('a user who is removed, or whose phone wakes after half an hour, is no longer shown', async () => {
  const { selection, chooseUser, profile, chosen, core, foreground } = await readyAt(4);
  core.clock.wall.start += 30 * 60_000;
  [false, true].forEach(foreground.set);
  assert.equal(chosen().user, null);

  chooseUser(profile.users[0]!);
  selection.setProfile({ ...profile, users: profile.users.slice(1) });
  assert.equal(chosen().user, null);
});

test('taking the probe out on the Note sheet raises no alert', async () => {
  const { tap, storeLive, probe, wait, buzzes } = await readyAt(4);
  await tap(storeLive);
  probe.setTemperature(22);
  await wait(8000);
  assert.deepEqual(buzzes, []);
});
