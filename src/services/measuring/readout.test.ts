import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readyAt } from '../../../test/support/measuring';

/** Stores 4.0 °C, puts the probe into the next food at once, and waits for the next item to show. */
async function onToTheNext(celsius: number) {
  const cook = await readyAt(4);
  await cook.tap(cook.storeLive);
  cook.probe.setTemperature(celsius);
  await cook.wait(1000);
  cook.capture.skip();
  await cook.wait(3100);
  assert.equal(cook.selected(), 'Sliced ham');
  return cook;
}

test('a probe that settled in the next food during the confirmation is Stable as that item shows', async () => {
  assert.equal((await onToTheNext(2)).readout.getState().stable, true);
});

test('a probe that has not moved must be steady for a whole window again', async () => {
  const { readout, wait } = await onToTheNext(4.1);
  assert.equal(readout.getState().stable, false);
  await wait(4000);
  assert.equal(readout.getState().stable, true);
});

test('at every moment of a silence, Store warns exactly when the readout is not Stable', async () => {
  const seen = new Set<boolean>();
  for (let silence = 0; silence < 4000; silence += 250) {
    const { probe, wait, readout, storeLive, step } = await readyAt(4);
    probe.goSilent();
    await wait(silence);
    const { stable } = readout.getState();
    storeLive();
    assert.equal(step(), stable ? 'drafting' : 'warning', `after ${silence} ms`);
    seen.add(stable);
  }
  assert.equal(seen.size, 2);
});
