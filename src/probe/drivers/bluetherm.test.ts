import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig, TO_LIVE_MS } from '../../../test/support/probeRig';
import { PROBE_ID } from '../../../test/support/simulatedProbe';
import { BLUETHERM, COMMAND } from './bluetherm';

test('the old value and old press that follow subscribing are discarded', async () => {
  const { probe, goLive, history, presses } = await createProbeRig();
  probe.setTemperature(70);
  probe.pressButton();
  await goLive();
  assert.deepEqual(
    history.flatMap(({ sample }) => sample?.value ?? []),
    [4000],
  );
  assert.deepEqual(presses, []);
});

test('a press is told once, with the reading that follows it', async () => {
  const { probe, goLive, presses, clock } = await createProbeRig();
  await goLive();
  probe.setTemperature(4.5);
  probe.pressButton();
  await clock.advance(3000);
  assert.deepEqual(presses, [4500]);
});

test('a press with no good reading soon after is dropped', async () => {
  const { probe, goLive, presses, clock, brief } = await createProbeRig();
  await goLive();
  probe.setTemperature(NaN);
  probe.pressButton();
  probe.sendPacket('00008040');
  probe.goSilent();
  probe.pressButton();
  await clock.advance(2000);
  probe.sendPacket('0000a040');
  assert.deepEqual([presses, brief()], [[], ['live', 0, 5000]]);
});

test('a shutdown is Lost before the link itself drops', async () => {
  const { probe, goLive, brief } = await createProbeRig();
  await goLive();
  probe.sendPacket('0200', BLUETHERM.control);
  assert.deepEqual(brief(), ['lost', 1, null]);
});

test('an instrument is polled once a second unless it sends that often by itself', async () => {
  for (const [intervalS, polls] of [
    [1, 0],
    [0, 11],
    [30, 11],
  ]) {
    const { probe, goLive, clock, brief } = await createProbeRig();
    probe.configure({ intervalS });
    await goLive();
    await clock.advance(9000);
    assert.deepEqual(probe.commands(), Array(polls).fill(COMMAND.measure));
    assert.deepEqual(brief(), ['live', 0, 4000]);
  }
});

test('while polling, a press counts, unless the polls raise button events themselves', async () => {
  for (const pollsRaiseButton of [false, true]) {
    const { probe, goLive, clock, presses } = await createProbeRig();
    probe.configure({ intervalS: 0, pollsRaiseButton });
    await goLive();
    await clock.advance(5500);
    probe.pressButton();
    await clock.advance(5000);
    assert.deepEqual(presses, pollsRaiseButton ? [] : [4000]);
  }
});

test('an instrument set to °F needs one check, which is remembered for that probe', async () => {
  const { probe, goLive, state, link, history, startApp, clock } = await createProbeRig();
  probe.configure({ unit: 'F' });
  const release = await goLive();
  assert.equal(state().sample?.value, 4000);
  assert.ok(history.every(({ sample, unitCheck }) => !sample || unitCheck === 'needed'));
  link.answerUnitCheck(true);
  assert.equal(state().unitCheck, 'settled');

  release();
  await clock.advance(1000);
  const restarted = await startApp();
  restarted.hold();
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(
    [restarted.store.getState().status, restarted.store.getState().unitCheck],
    ['live', 'settled'],
  );
});

test('an instrument that differs stays blocked in °F, works in °C, and is asked about again once forgotten', async () => {
  const { probe, goLive, state, link, clock, pairWith } = await createProbeRig();
  probe.configure({ unit: 'F' });
  await goLive();
  link.answerUnitCheck(false);
  probe.dropLink();
  await clock.advance(1000 + TO_LIVE_MS);
  assert.equal(state().unitCheck, 'differs');

  probe.configure({ unit: 'C' });
  await clock.advance(1000);
  assert.equal(state().unitCheck, 'settled');

  await link.pairing.forget();
  probe.configure({ unit: 'F' });
  await pairWith(PROBE_ID);
  await clock.advance(TO_LIVE_MS);
  assert.equal(state().unitCheck, 'needed');
});

test('no value gets through unchecked when the unit changes while connected', async () => {
  const { probe, goLive, state, clock, history } = await createProbeRig();
  await goLive();
  probe.configure({ unit: 'F' });
  probe.setTemperature(140);
  probe.sendPacket('00000c43');
  await clock.advance(1000);
  assert.deepEqual([state().sample?.value, state().unitCheck], [140_000, 'needed']);
  assert.ok(history.every(({ sample, unitCheck }) => sample?.value !== 140_000 || unitCheck === 'needed'));
});

test('a value from a unit that differs never shows as settled after a change to °C', async () => {
  const { probe, goLive, link, clock, history } = await createProbeRig();
  probe.configure({ unit: 'F' });
  await goLive();
  link.answerUnitCheck(false);
  probe.configure({ unit: 'C' });
  await clock.advance(500);
  assert.ok(history.every(({ sample, unitCheck }) => !sample || unitCheck !== 'settled'));
});

test('unreadable settings leave the unit in doubt', async () => {
  const { air, goLive, state } = await createProbeRig();
  air[0]!.values.delete(BLUETHERM.settings);
  await goLive();
  assert.deepEqual([state().status, state().unitCheck], ['live', 'needed']);
});

test('an infrared instrument carries a caution', async () => {
  const { probe, goLive, state } = await createProbeRig();
  probe.configure({ infrared: true });
  await goLive();
  assert.equal(state().caution, 'infrared');
});

test('the battery is followed, and Identify sends its command', async () => {
  const { probe, goLive, state, clock, link } = await createProbeRig();
  await goLive();
  assert.deepEqual(state().battery, { percent: 80, low: false });
  probe.setBattery(9);
  await clock.advance(60_000);
  assert.deepEqual(state().battery, { percent: 9, low: true });
  assert.equal(await link.pairing.identify(), true);
  assert.deepEqual(probe.commands(), [COMMAND.identify]);
});
