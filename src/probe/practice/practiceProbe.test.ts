import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig, TO_LIVE_MS } from '../../../test/support/probeRig';
import { PROBE_NAME } from '../../../test/support/simulatedProbe';

async function practising() {
  const rig = await createProbeRig(null);
  const { practice, practiceProbe } = rig.probes;
  practice.hold();
  await rig.clock.advance(TO_LIVE_MS);
  const degrees = () => Math.round(practice.store.getState().sample!.value / 1000);
  return { ...rig, practice, practiceProbe, degrees };
}

test('it starts in cold food and settles toward each new food, with no Bluetooth', async () => {
  const { practiceProbe, clock, degrees, phone } = await practising();
  assert.equal(degrees(), 3);
  practiceProbe.putInto('hot');
  await clock.advance(1000);
  assert.ok(degrees() > 22 && degrees() < 75);
  await clock.advance(5000);
  assert.equal(degrees(), 78);
  practiceProbe.putInto('warm');
  await clock.advance(6000);
  assert.deepEqual([degrees(), phone.calls], [22, []]);
});

test('its button reaches only the practice link', async () => {
  const { practice, practiceProbe, presses } = await practising();
  let heard = 0;
  practice.onButton(() => heard++);
  practiceProbe.pressButton();
  assert.deepEqual([heard, presses], [1, []]);
});

test('switched off it is Lost, and switched on it is found by the next try', async () => {
  const { practice, practiceProbe, clock, degrees } = await practising();
  practiceProbe.setOn(false);
  assert.equal(practice.store.getState().status, 'lost');
  practiceProbe.setOn(true);
  await clock.advance(1000 + TO_LIVE_MS);
  assert.equal(degrees(), 3);
});

test('a search on the real link cannot find it', async () => {
  const { link, clock } = await createProbeRig(null);
  link.pairing.open();
  await link.pairing.find();
  await clock.advance(2000);
  assert.deepEqual(
    link.pairing.store.getState().nearby.map(({ name }) => name),
    [PROBE_NAME],
  );
});
