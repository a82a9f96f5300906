import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Locator } from 'playwright-core';

import { serveApp } from './support/app';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  importChecklist,
  openProfile,
  shieldDown,
  shown,
  tap,
} from './support/jobs';

const openApp = serveApp();

async function openWithClock(t: TestContext) {
  const { page, context } = await openApp(t);
  await context.clock.install();
  await page.reload();
  await importChecklist(page);

  async function holdClock() {
    await shieldDown(page);
    await context.clock.pauseAt((await page.evaluate(() => Date.now())) + 1500);
  }

  /** Unlike a locator's click, this does not wait for the shield. */
  async function touch(target: Locator) {
    const { x, y, width, height } = (await target.boundingBox())!;
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  return { page, clock: context.clock, holdClock, touch };
}

test('the second half of a double tap does not land on the screen that the first half opened', async (t) => {
  const { page, clock, holdClock, touch } = await openWithClock(t);
  await holdClock();
  await touch(button(page, 'Settings'));
  await clock.runFor(200);
  await touch(button(page, 'Back'));
  await clock.runFor(300);
  assert.equal(await button(page, 'New profile').count(), 0);
  await touch(button(page, 'Back'));
  await button(page, 'New profile').waitFor();
});

test('a tap meant for a confirmation that has just closed by itself lands on nothing', async (t) => {
  const { page, clock, holdClock, touch } = await openWithClock(t);
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  await enterManually(page, '3');
  await button(page, 'Skip').waitFor();
  await holdClock();
  await touch(button(page, 'Skip'));
  await shown(page, 'confirmation').waitFor();
  await clock.runFor(3000);
  await shown(page, 'confirmation').waitFor({ state: 'detached' });
  await clock.runFor(600);
  await touch(button(page, 'View Readings'));
  await clock.resume();
  await shieldDown(page);
  assert.equal(await button(page, 'E-mail results').count(), 0);
});

test('a sheet takes no touch until it has risen, however long its frames take', async (t) => {
  const { page, clock, holdClock } = await openWithClock(t);
  await openProfile(page);
  await tap(page, 'View Readings');
  await holdClock();
  await button(page, 'All dates').dispatchEvent('click');
  // Timers fire, but at most one frame is drawn.
  await clock.fastForward(600);
  assert.equal(await page.getByTestId('shield').count(), 1);
  await page.getByRole('dialog').waitFor();
  await clock.runFor(1000);
  await page.getByTestId('shield').waitFor({ state: 'detached' });
});
