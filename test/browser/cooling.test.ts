import type { Page } from '@playwright/test';

import { MINUTE_MS } from '../../src/domain/basics/time';
import { CHECKLIST } from '../support/checklist';
import { startServer } from '../support/server';
import { ACCOUNT } from '../support/syncApi';
import { expect, test, type OpenApp } from './support/app';
import { assertAccessible } from './support/browser';
import { holdClock, releaseClock, windOn, windUntil } from './support/clock';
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
import { signIn } from './support/signIn';

const COOLING = {
  label: 'Cooling',
  low: -50,
  high: 5,
  unit: 'C',
  ask: 'Which food?',
  cooling: {
    from: 57,
    stages: [
      { to: 21, minutes: 120 },
      { to: 5, minutes: 360 },
    ],
  },
};

const setTime = (page: Page, time: string) => page.clock.setSystemTime(`2027-01-06T${time}:00Z`);

/** The app is closed, and opened again at this time. */
async function reopenAt(page: Page, time: string) {
  await setTime(page, time);
  await page.reload();
  await openProfile(page);
  await see(page, 'To do');
  await chooseUser(page);
}

async function openKitchen(openApp: OpenApp) {
  const checklist = { ...CHECKLIST, items: [...CHECKLIST.items, COOLING] };
  const app = await openApp({ checklist, time: new Date('2027-01-06T09:50:00Z') });
  await openProfile(app.page);
  await chooseUser(app.page);
  return app;
}

async function confirm(page: Page, text: RegExp) {
  await waitForText(page, 'confirmation', text);
  await assertAccessible(page);
  await tap(page, 'OK');
}

async function nameBatch(page: Page, food: string) {
  await shown(page, 'ask-value').fill(food);
  await tap(page, 'Skip note');
  await confirm(page, /Cooling started.*Goal: 21\s°C or below by 12:0/);
}

async function storeStable(page: Page, digits: string) {
  await settle(page, digits);
  await tap(page, 'Store Reading');
}

const rows = (page: Page, testId: string, text: string | RegExp) =>
  shown(page, testId).filter({ hasText: text });

test('batches are started, measured, ended, failed with the app closed, answered and listed', async ({
  openApp,
}) => {
  const { page } = await openKitchen(openApp);
  await pairProbe(page, 61);
  await chooseItem(page, 'Cooling');
  await settle(page, '61.0');
  // However slow the machine is, the batch starts at 10:00 and is looked at 18 minutes before its deadline.
  await holdClock(page);
  await setTime(page, '10:00');
  await windOn(page, 1000);
  await tap(page, 'Store Reading');
  await releaseClock(page);
  await nameBatch(page, 'chicken stock');
  for (const food of ['rice', 'gravy']) {
    await chooseItem(page, 'Cooling');
    await button(page, /^Cooling: chicken stock, Batch from 10:00/).waitFor();
    await assertAccessible(page);
    await tap(page, /^New batch/);
    await enterManually(page, '70');
    await nameBatch(page, food);
  }

  await reopenAt(page, '11:30');
  await holdClock(page);
  await setTime(page, '11:41');
  await windOn(page, MINUTE_MS);
  await windUntil(rows(page, 'to-do-row', /chicken stock.*21\s°C or below by 12:00.*18 min/), 1);
  await releaseClock(page);
  await assertAccessible(page);
  await rows(page, 'to-do-row', 'chicken stock').click();
  await waitForText(page, 'item-picker', 'Batch from 10:00');
  await assertAccessible(page);
  await enterManually(page, '20');
  await tap(page, 'Skip note');
  await confirm(page, /Still cooling.*Goal: 5\s°C or below by 16:00/);

  await tap(page, 'Today');
  await rows(page, 'cooling-row', 'gravy').click();
  await waitForText(page, 'batch-verdict', /min left/);
  await assertAccessible(page);
  await tap(page, 'End early');
  await tap(page, 'Reheated');
  await assertAccessible(page);
  await tap(page, 'End batch');
  await waitForText(page, 'batch-verdict', 'Ended early: Reheated');

  await reopenAt(page, '15:50');
  await tap(page, 'Today');
  await waitForText(page, 'open-fail', /rice.*Not measured by 12:0.*No action recorded/);
  await assertAccessible(page);
  await shown(page, 'open-fail').getByText('Cooling: rice').click();
  await waitForText(page, 'batch-verdict', 'Failed');
  await tap(page, 'Add an action');
  await page.getByRole('checkbox', { name: 'Discarded' }).click();
  await tap(page, 'Save note');
  await button(page, 'Add note').waitFor();
  await assertAccessible(page);
  await tap(page, 'Back');
  await waitForText(page, 'cooling-row', /rice.*Discarded/);
  await rows(page, 'cooling-row', 'chicken stock').click();
  await tap(page, 'Measure');
  await waitForText(page, 'item-picker', 'chicken stock');
  await enterManually(page, '40');
  await tap(page, 'Skip note');
  await tap(page, 'Skip anyway');
  await confirm(page, /Cooling failed.*Back above 21\s°C/);
  await rows(page, 'to-do-row', 'chicken stock').click();
  await tap(page, /^Delete 40\.0\s°C/);
  await tap(page, 'Mistyped');
  await assertAccessible(page);
  await tap(page, 'Delete measurement');
  await waitForText(page, 'batch-verdict', /min left/);
  await assertAccessible(page);
  await tap(page, 'Measure');
  await waitForText(page, 'item-picker', 'chicken stock');
  await enterManually(page, '4');
  await tap(page, 'Skip note');
  await confirm(page, /Cooling passed/);

  await tap(page, 'View Readings');
  await see(page, '0 readings, 0 failed · 3 cooling batches, 2 failed');
  await waitForText(page, 'cooling-row', /P.?6 Jan10:00.*4\.0\s°C.*Reached 5\s°C in 5 h 5\d min/);
  await expect(rows(page, 'cooling-row', 'chicken stock')).toHaveAccessibleName(
    /4\.0\s°C at 15:5.*1 measurement deleted/,
  );
  await assertAccessible(page);
  await page.getByRole('checkbox', { name: 'Failed only' }).click();
  await see(page, '0 readings, 0 failed · 2 cooling batches, 2 failed');
  await waitForText(page, 'cooling-row', 'gravy');
  await expect(shown(page, 'cooling-row')).toHaveCount(2);
});

test('a probe that fails its check is doubted until one passes, and a typed thermometer can be checked', async ({
  openApp,
}) => {
  const { page, probe } = await openKitchen(openApp);
  await pairProbe(page, -2);
  await shown(page, 'probe-status').click();
  await see(page, "This probe's accuracy has not been checked yet.");
  await assertAccessible(page);
  await tap(page, 'Check accuracy');
  await tap(page, 'Start');
  await waitForText(page, 'item-picker', 'Iced water');
  await expect(button(page, 'Manual entry')).toBeDisabled();
  await storeStable(page, '-2.0');
  await confirm(page, /Accuracy check failed/);

  await probe.setTemperature(3);
  await chooseItem(page, CHECKLIST.items[0]!.label);
  await shown(page, 'accuracy-caution').waitFor();
  await assertAccessible(page);
  await storeStable(page, '3.0');
  await confirmPass(page);
  await waitForText(page, 'item-picker', CHECKLIST.items[1]!.label);
  await tap(page, 'View Readings');
  await expect(shown(page, 'reading-row')).toHaveAccessibleName(/Probe had failed its accuracy check/);
  await tap(page, 'Back');

  await probe.setTemperature(0.2);
  await tap(page, 'Check accuracy');
  await page.getByRole('switch', { name: 'Boiling water too' }).click();
  await page.getByLabel('Water boils here at').fill('95');
  await assertAccessible(page);
  await tap(page, 'Start');
  await waitForText(page, 'item-picker', 'Iced water');
  await storeStable(page, '0.2');
  await waitForText(page, 'item-picker', 'Boiling water');
  await probe.setTemperature(94.6);
  await storeStable(page, '94.6');
  await shown(page, 'item-picker').filter({ hasText: 'Boiling water' }).waitFor({ state: 'hidden' });
  await expect(shown(page, 'accuracy-caution')).toHaveCount(0);

  await tap(page, 'Today');
  await tap(page, 'Check accuracy');
  await page.getByRole('radio', { name: 'Without Bluetooth' }).click();
  await tap(page, 'Start');
  await see(page, 'Enter the name');
  await assertAccessible(page);
  await page.getByLabel('Name of the thermometer').fill('Red dial');
  await tap(page, 'Start');
  await waitForText(page, 'item-picker', 'Red dial');
  await enterManually(page, '0,5');
  await shown(page, 'item-picker').filter({ hasText: 'Iced water' }).waitFor({ state: 'hidden' });
  await tap(page, 'Today');
  await waitForText(page, 'accuracy-row', /Red dialPassed on 6 Jan 2027 · due 13 Jan 2027/);
  await waitForText(page, 'accuracy-row', /ThermapenBlue.*Failed · Iced water: -2\.0\s°C/);
  await assertAccessible(page);
});

test('a slow clock is noticed by the time of a backup server on another origin', async ({ openApp }) => {
  const time = Date.now() - 60 * MINUTE_MS;
  const { page } = await openApp({ checklist: CHECKLIST, time, realServerTime: true });
  const other = await startServer();
  try {
    await other.addAccount(ACCOUNT.email, ACCOUNT.password);
    await signIn(page, { url: other.url });
    await tap(page, 'Back');
    await openProfile(page);
    await waitForText(page, 'wrong-clock', /The phone says .*\d:\d\d.*, and the server says .*\d:\d\d/);
    await assertAccessible(page);

    await page.clock.setSystemTime(Date.now());
    await page.clock.runFor(MINUTE_MS);
    await expect(shown(page, 'wrong-clock')).toHaveCount(0);
  } finally {
    await other.stop();
  }
});
