import { COMMAND } from '../../src/probe/drivers/bluetherm';
import { CHECKLIST } from '../support/checklist';
import { PROBE_NAME } from '../support/simulatedProbe';
import { expect, test, type OpenApp } from './support/app';
import { assertAccessible } from './support/browser';
import { windUntil } from './support/clock';
import { button, openProfile, pairProbe, see, shown, tap } from './support/jobs';

async function openMeasure(openApp: OpenApp) {
  const app = await openApp({ checklist: CHECKLIST });
  await openProfile(app.page);
  return app;
}

test('a paired probe is reconnected after a reload, and can be identified and forgotten', async ({
  openApp,
}) => {
  const { page, probe } = await openMeasure(openApp);
  await pairProbe(page, 4);

  await page.reload();
  await openProfile(page);
  await probe.setTemperature(2.5);
  await see(page, 'Tap Reconnect and pick the probe again.');
  await tap(page, 'Reconnect');
  await windUntil(shown(page, 'live-value').filter({ hasText: '2.5' }));

  await shown(page, 'probe-status').click();
  await see(page, PROBE_NAME);
  await see(page, 'Battery 80%');
  await assertAccessible(page);
  await tap(page, 'Identify');
  await see(page, 'Watch for the probe’s light');
  await expect.poll(() => probe.commands()).toStrictEqual([COMMAND.identify]);

  await tap(page, 'Forget');
  await tap(page, 'Forget probe');
  await see(page, 'Switch the probe on');
  await expect.poll(() => probe.isConnected()).toBe(false);
});

test('a device that is no probe says so', async ({ openApp }) => {
  const { page, probe } = await openMeasure(openApp);
  await probe.switchOff();
  await shown(page, 'probe-status').click();
  await tap(page, 'Find probe');
  await tap(page, 'Not listed? Show all devices');
  await see(page, 'Kitchen speaker is not a supported probe.');
  await assertAccessible(page);
});

test('a browser with no Bluetooth says which browsers have it', async ({ openApp }) => {
  const { page } = await openMeasure(openApp);
  await page.evaluate(`Object.defineProperty(navigator, 'bluetooth', { value: undefined })`);
  await shown(page, 'probe-status').click();
  await see(page, /chrome:\/\/flags|Chrome or Edge/);
  await expect(button(page, 'Find probe')).toHaveCount(0);
  await assertAccessible(page);
});
