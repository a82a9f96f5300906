import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { COMMAND } from '../../src/probe/drivers/bluetherm';
import { PROBE_NAME } from '../support/simulatedProbe';
import { serveApp } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  importChecklist,
  openProfile,
  pairProbe,
  see,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const openApp = serveApp();

async function openMeasure(t: TestContext) {
  const app = await openApp(t);
  await importChecklist(app.page);
  await openProfile(app.page);
  return app;
}

test('a paired probe is reconnected after a reload, and can be identified and forgotten', async (t) => {
  const { page, probe } = await openMeasure(t);
  await pairProbe(page, 4);

  await page.reload();
  await openProfile(page);
  await probe.setTemperature(2.5);
  await see(page, 'Tap Reconnect and pick the probe again.');
  await tap(page, 'Reconnect');
  await waitForText(page, 'live-value', '2.5');

  await shown(page, 'probe-status').click();
  await see(page, PROBE_NAME);
  await see(page, 'Battery 80%');
  await assertAccessible(page);
  await tap(page, 'Identify');
  await see(page, 'Watch for the probe’s light');
  assert.deepEqual(await probe.commands(), [COMMAND.identify]);

  await tap(page, 'Forget');
  await tap(page, 'Forget probe');
  await see(page, 'Switch the probe on');
  assert.equal(await probe.isConnected(), false);
});

test('a device that is no probe says so', async (t) => {
  const { page, probe } = await openMeasure(t);
  await probe.switchOff();
  await shown(page, 'probe-status').click();
  await tap(page, 'Find probe');
  await tap(page, 'Not listed? Show all devices');
  await see(page, 'Kitchen speaker is not a supported probe.');
  await assertAccessible(page);
});

test('a browser with no Bluetooth says which browsers have it', async (t) => {
  const { page } = await openMeasure(t);
  await page.evaluate(`Object.defineProperty(navigator, 'bluetooth', { value: undefined })`);
  await shown(page, 'probe-status').click();
  await see(page, /chrome:\/\/flags|Chrome or Edge/);
  assert.equal(await button(page, 'Find probe').count(), 0);
  await assertAccessible(page);
});
