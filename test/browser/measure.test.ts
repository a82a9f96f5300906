import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Locator } from 'playwright-core';

import { CHECKLIST } from '../support/checklist';
import { serveApp } from './support/app';
import { assertAccessible, SIZES, type AppOptions } from './support/browser';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  importChecklist,
  openProfile,
  pairProbe,
  see,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const openApp = serveApp();

const RED = 'rgb(255, 84, 73)';
const NORMAL = 'rgb(226, 226, 233)';
const colourOf = (text: Locator) => text.evaluate((element) => getComputedStyle(element).color);

async function measureMilk(t: TestContext, celsius?: number, options?: AppOptions) {
  const app = await openApp(t, options);
  const { page } = app;
  await importChecklist(page);
  await openProfile(page);
  if (celsius !== undefined) await pairProbe(page, celsius);
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  if (celsius !== undefined) await waitForText(page, 'stability', 'Stable');
  return app;
}

test('acceptance 1: a fresh install has no profiles, and offers both ways to get one', async (t) => {
  const { page } = await openApp(t);
  await see(page, 'No profiles yet');
  for (const name of ['New profile', 'Import checklist']) assert.ok(await button(page, name).isEnabled());
  await assertAccessible(page);
});

test('acceptance 4: 4.0 °C is confirmed as P, in the normal colour, and is there after a restart', async (t) => {
  const { page, context, userDataDir } = await measureMilk(t, 4);
  await assertAccessible(page);
  await tap(page, 'Store Reading');
  await button(page, 'Cancel reading').waitFor();
  await assertAccessible(page);
  await tap(page, 'Skip');
  await waitForText(page, 'confirmation', /Whole milk4\.0 °CP/);
  await context.close();

  const { page: restarted } = await openApp(t, { userDataDir });
  await openProfile(restarted);
  await tap(restarted, 'View Readings');
  await see(restarted, '1 reading, 0 failed');
  const row = shown(restarted, 'reading-row');
  assert.match((await row.textContent())!, /^Whole milkP\d+ \w+ \d{4}\d\d:\d\d4\.0 °C$/);
  assert.equal(await colourOf(row.getByText('4.0 °C')), NORMAL);
});

test('acceptance 5: 9.2 °C is red with an alert, asks for a corrective action, and gives a red F row', async (t) => {
  const { page, probe } = await measureMilk(t, 4);
  const placeOfControls = () =>
    Promise.all([button(page, 'Store Reading'), shown(page, 'item-picker')].map((one) => one.boundingBox()));
  const before = await placeOfControls();
  await probe.setTemperature(9.2);
  await waitForText(page, 'limit-alert', 'Too warm: 4.2 °C above the limit');
  assert.equal(await colourOf(shown(page, 'live-value')), RED);
  assert.deepEqual(await placeOfControls(), before);
  await waitForText(page, 'stability', 'Stable');
  await assertAccessible(page);

  await tap(page, 'Store Reading');
  await see(page, 'Add corrective action?');
  await tap(page, 'Discarded');
  await waitForText(page, 'confirmation', /9\.2 °CF/);
  await assertAccessible(page);
  await tap(page, 'OK');
  await tap(page, 'View Readings');
  await see(page, '1 reading, 1 failed');
  const row = button(page, /^Whole milk, Fail/);
  assert.equal(await colourOf(row.getByText('9.2 °C')), RED);
  await assertAccessible(page);
  await row.click();
  await see(page, 'Discarded');
  await assertAccessible(page);
});

test('acceptance 7: with no probe Store is disabled, and a manual 3 is saved as manual', async (t) => {
  const { page } = await measureMilk(t);
  await waitForText(page, 'probe-status', 'Not paired');
  assert.ok(await button(page, 'Store Reading').isDisabled());
  await enterManually(page, '3');
  await tap(page, 'Skip');
  await tap(page, /^Whole milk, Pass, 3\.0 °C, .*, manual entry$/);
  await see(page, '0.0 to 5.0 °C');
  await see(page, 'Manual entry');
});

test('acceptance 8: a probe that is switched off goes Lost, and Store is disabled', async (t) => {
  const { page, probe } = await measureMilk(t, 4);
  assert.ok(await button(page, 'Store Reading').isEnabled());
  await probe.switchOff();
  await waitForText(page, 'probe-status', 'Lost');
  assert.ok(await button(page, 'Store Reading').isDisabled());
  assert.doesNotMatch((await shown(page, 'live-value').textContent())!, /\d/);
});

test('a packet captured from a real instrument shows its value, and an error or 300.1 °C none', async (t) => {
  const { page, probe } = await measureMilk(t, 4);
  await probe.goSilent();
  // From mylesagray/thermaq-ble-decode.
  await probe.sendPacket('d7b7ac41');
  await waitForText(page, 'live-value', '21.6 °C');
  for (const [celsius, text] of [
    [300.1, 'Out of range'],
    [NaN, '– –'],
  ] as const) {
    await probe.setTemperature(celsius);
    await waitForText(page, 'live-value', text);
    assert.ok(await button(page, 'Store Reading').isDisabled());
  }
});

test('a reload on the Note sheet comes back to it, and a second tab is told that the app is open', async (t) => {
  const { page, context, server } = await measureMilk(t);
  await enterManually(page, '7');
  await see(page, 'Add corrective action?');
  await page.reload();
  await tap(page, 'Discarded');
  await waitForText(page, 'confirmation', /7\.0 °CF/);
  const second = await context.newPage();
  await second.goto(server.url);
  await see(second, /already open in another tab/);
});

test('on a small phone nothing that a reading needs is off screen, with an alert and a recheck showing', async (t) => {
  const { page } = await measureMilk(t, 30, { viewport: SIZES.small });
  await tap(page, 'Store Reading');
  await tap(page, 'Discarded');
  await tap(page, 'OK');
  const parts = ['user-picker', 'live-value', 'limit-alert', 'item-picker'].map((id) => shown(page, id));
  let edge = 24;
  for (const part of [
    ...parts,
    ...['Recheck Whole milk', 'View Readings', 'Store Reading'].map((name) => button(page, name)),
  ]) {
    const { y, height } = (await part.boundingBox())!;
    assert.ok(y >= edge, `${part} starts at ${y}, above ${edge}`);
    edge = y + height;
  }
  assert.ok(edge <= SIZES.small.height - 48);
});

test('at 200% text on a small phone the value stays in sight, however far the rest is scrolled', async (t) => {
  const { page } = await measureMilk(t, 9.2, { viewport: SIZES.small, textScale: 2 });
  await page.getByText(/^Insert the probe/).scrollIntoViewIfNeeded();
  const { y } = (await shown(page, 'live-value').boundingBox())!;
  const header = (await shown(page, 'probe-status').boundingBox())!;
  assert.ok(y >= header.y + header.height);
  assert.equal(await colourOf(shown(page, 'live-value')), RED);
});

test('the item box finds one of 500 items without regard to accents', async (t) => {
  const { page } = await openApp(t);
  const items = Array.from({ length: 500 }, (_, n) => ({
    label: `Pâté ${n + 1}`,
    low: 0,
    high: 5,
    unit: 'C',
  }));
  await importChecklist(page, { ...CHECKLIST, items });
  await openProfile(page);
  await shown(page, 'item-picker').click();
  await page.getByRole('textbox', { name: 'Search items' }).fill('pate 487');
  await assertAccessible(page);
  await tap(page, /^Pâté 487/);
  await waitForText(page, 'item-picker', 'Item 487 of 500');
});

test('the practice probe gives a first reading with no hardware', async (t) => {
  const { page } = await openApp(t);
  await tap(page, /^Try the practice probe/);
  await chooseUser(page, 'Trainee');
  await chooseItem(page, 'Whole milk');
  await waitForText(page, 'stability', 'Stable');
  await tap(page, "Press the probe's button");
  await tap(page, 'Skip');
  await waitForText(page, 'confirmation', /Practice reading stored.*Pass/);
});
