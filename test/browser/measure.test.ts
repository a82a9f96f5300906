import { CHECKLIST } from '../support/checklist';
import { newDataDir } from '../support/server';
import { expect, test, type OpenApp } from './support/app';
import { assertAccessible, SIZES, type AppOptions } from './support/browser';
import { holdClock, windOn, windUntil } from './support/clock';
import {
  button,
  chooseItem,
  chooseUser,
  confirmPass,
  enterManually,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const RED = 'rgb(255, 84, 73)';
const NORMAL = 'rgb(226, 226, 233)';

async function measureMilk(openApp: OpenApp, celsius?: number, options?: AppOptions) {
  const app = await openApp({ checklist: CHECKLIST, ...options });
  const { page } = app;
  await openProfile(page);
  if (celsius !== undefined) await pairProbe(page, celsius);
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  if (celsius !== undefined) await settle(page);
  return app;
}

test('acceptance 1: a fresh install has no profiles, and offers both ways to get one', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await see(page, 'No profiles yet');
  for (const name of ['New profile', 'Import checklist']) await expect(button(page, name)).toBeEnabled();
  await assertAccessible(page);
});

test('acceptance 4: 4.0 °C is confirmed as P, in the normal colour, and is there after a restart', async ({
  openApp,
}) => {
  const userDataDir = newDataDir();
  const { page, context } = await measureMilk(openApp, 4, { userDataDir });
  await assertAccessible(page);
  await tap(page, 'Store Reading');
  await button(page, 'Cancel reading').waitFor();
  await assertAccessible(page);
  // The browser closes while the confirmation shows.
  await holdClock(page);
  await tap(page, 'Skip note');
  await windUntil(shown(page, 'confirmation'), 100);
  await waitForText(page, 'confirmation', /Whole milk4\.0\s°CP/);
  await context.close();

  const { page: restarted } = await openApp({ userDataDir });
  await openProfile(restarted);
  await tap(restarted, 'View Readings');
  await see(restarted, '1 reading, 0 failed');
  const row = shown(restarted, 'reading-row');
  await expect(row).toHaveText(/^Whole milkP6 Jan14:\d\d4\.0\s°C$/);
  await expect(row.getByText('4.0 °C')).toHaveCSS('color', NORMAL);
});

test('acceptance 5: 9.2 °C is red with an alert, asks for a corrective action, and gives a red F row', async ({
  openApp,
}) => {
  const { page, probe } = await measureMilk(openApp, 4);
  const placeOfControls = async () => [
    await button(page, 'Store Reading').boundingBox(),
    await shown(page, 'item-picker').boundingBox(),
  ];
  const before = await placeOfControls();
  await probe.setTemperature(9.2);
  await windOn(page, 1000);
  await waitForText(page, 'limit-alert', 'Too warm: 4.2 °C above the limit');
  await expect(shown(page, 'live-value')).toHaveCSS('color', RED);
  await expect.poll(() => placeOfControls()).toStrictEqual(before);
  await settle(page);
  await assertAccessible(page);

  await tap(page, 'Store Reading');
  await see(page, 'Add corrective action?');
  await tap(page, 'Discarded');
  await waitForText(page, 'confirmation', /9\.2\s°CF/);
  await assertAccessible(page);
  await tap(page, 'OK');
  await tap(page, 'View Readings');
  await see(page, '1 reading, 1 failed');
  const row = button(page, /^Whole milk, Fail/);
  await expect(row.getByText('9.2 °C')).toHaveCSS('color', RED);
  await assertAccessible(page);
  await row.click();
  await see(page, 'Discarded');
  await assertAccessible(page);
});

test('acceptance 7: with no probe Store is disabled, and a manual 3 is saved as manual', async ({
  openApp,
}) => {
  const { page } = await measureMilk(openApp);
  await waitForText(page, 'probe-status', 'Not paired');
  await expect(button(page, 'Store Reading')).toBeDisabled();
  await enterManually(page, '3');
  await confirmPass(page);
  await tap(page, /^Whole milk, Pass, 3\.0\s°C, .*, manual entry$/);
  await see(page, '0.0 to 5.0 °C');
  await see(page, 'Manual entry');
});

test('acceptance 8: a probe that is switched off goes Lost, and Store is disabled', async ({ openApp }) => {
  const { page, probe } = await measureMilk(openApp, 4);
  await expect(button(page, 'Store Reading')).toBeEnabled();
  await probe.switchOff();
  await waitForText(page, 'probe-status', 'Lost');
  await expect(button(page, 'Store Reading')).toBeDisabled();
  await expect(shown(page, 'live-value')).not.toHaveText(/\d/);
});

test('a packet captured from a real instrument shows its value, and an error or 300.1 °C none', async ({
  openApp,
}) => {
  const { page, probe } = await measureMilk(openApp, 4);
  await probe.goSilent();
  // From mylesagray/thermaq-ble-decode.
  await probe.sendPacket('d7b7ac41');
  await waitForText(page, 'live-value', '21.6 °C');
  for (const [celsius, text] of [
    [300.1, 'Out of range'],
    [NaN, '– –'],
  ] as const) {
    await probe.setTemperature(celsius);
    await windOn(page, 1000);
    await waitForText(page, 'live-value', text);
    await expect(button(page, 'Store Reading')).toBeDisabled();
  }
});

test('a reload on the Note sheet comes back to it, and a second tab is told that the app is open', async ({
  openApp,
}) => {
  const { page, context, server } = await measureMilk(openApp);
  await enterManually(page, '7');
  await see(page, 'Add corrective action?');
  await page.reload();
  await tap(page, 'Discarded');
  await waitForText(page, 'confirmation', /7\.0\s°CF/);
  const second = await context.newPage();
  await second.goto(server.url);
  await see(second, /already open in another tab/);
});

test('on a small phone nothing that a reading needs is off screen, with an alert and a recheck showing', async ({
  openApp,
}) => {
  const { page } = await measureMilk(openApp, 30, { viewport: SIZES.small });
  await tap(page, 'Store Reading');
  await tap(page, 'Discarded');
  await tap(page, 'OK');
  await chooseItem(page, 'Whole milk');
  const parts = ['user-picker', 'live-value', 'limit-alert', 'item-picker'].map((id) => shown(page, id));
  const buttons = ['Recheck Whole milk', 'View Readings', 'Store Reading'].map((name) => button(page, name));
  await expect(async () => {
    let edge = 24;
    for (const part of [...parts, ...buttons]) {
      const { y, height } = (await part.boundingBox())!;
      expect(y, `the top of ${part}`).toBeGreaterThanOrEqual(edge);
      edge = y + height;
    }
    expect(edge).toBeLessThanOrEqual(SIZES.small.height - 48);
  }).toPass();
});

test('at 200% text on a small phone the value stays in sight, however far the rest is scrolled', async ({
  openApp,
}) => {
  const { page } = await measureMilk(openApp, 9.2, { viewport: SIZES.small, textScale: 2 });
  await page.getByText(/^Insert the probe/).scrollIntoViewIfNeeded();
  await expect(async () => {
    const { y } = (await shown(page, 'live-value').boundingBox())!;
    const header = (await shown(page, 'probe-status').boundingBox())!;
    expect(y).toBeGreaterThanOrEqual(header.y + header.height);
  }).toPass();
  await expect(shown(page, 'live-value')).toHaveCSS('color', RED);
});

test('the item box finds one of 500 items without regard to accents', async ({ openApp }) => {
  const items = Array.from({ length: 500 }, (_, n) => ({
    label: `Pâté ${n + 1}`,
    low: 0,
    high: 5,
    unit: 'C',
  }));
  const { page } = await openApp({ checklist: { ...CHECKLIST, items } });
  await openProfile(page);
  await shown(page, 'item-picker').click();
  await page.getByRole('textbox', { name: 'Search items' }).fill('pate 487');
  await assertAccessible(page);
  await tap(page, /^Pâté 487/);
  await waitForText(page, 'item-picker', 'Item 487 of 500');
});
