import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { Locator } from 'playwright-core';

import { CHECKLIST } from '../support/checklist';
import { serveApp } from './support/app';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  importChecklist,
  openProfile,
  see,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const openApp = serveApp();

const checklist = {
  ...CHECKLIST,
  users: [...CHECKLIST.users, ...Array.from({ length: 12 }, (_, n) => `Station ${n + 1}`)],
  items: Array.from({ length: 40 }, (_, n) => ({ label: `Food ${n + 1}`, low: 0, high: 5, unit: 'C' })),
};

async function atFirstFood(t: TestContext) {
  const { page, context } = await openApp(t);
  await context.clock.install();
  await page.reload();
  await importChecklist(page, checklist);
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Food 1');

  /** The page's clock is held, so that the taps are 200 ms apart however slow the machine is. */
  async function doubleTap(target: Locator, second = target) {
    await target.click({ trial: true });
    await context.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    const centreOf = async (one: Locator) => {
      const { x, y, width, height } = (await one.boundingBox())!;
      return [x + width / 2, y + height / 2] as const;
    };
    const first = await centreOf(target);
    await page.mouse.click(...first);
    await context.clock.runFor(200);
    await page.mouse.click(...(second === target ? first : await centreOf(second)));
    await context.clock.runFor(1000);
    await context.clock.resume();
  }

  async function fail() {
    await enterManually(page, '9');
    await tap(page, 'Discarded');
  }

  const caption = async () =>
    /^(Recheck|Item).*(Food \d+)/
      .exec((await shown(page, 'item-picker').textContent())!)
      ?.slice(1)
      .join(' ');
  return { page, doubleTap, fail, caption };
}

test('a double tap on OK does not start a recheck, and one on Recheck does not go on to an earlier fail', async (t) => {
  const { page, doubleTap, fail, caption } = await atFirstFood(t);
  await fail();
  await doubleTap(button(page, 'OK'), button(page, 'Recheck Food 1'));
  assert.equal(await caption(), 'Item Food 2');
  await fail();
  await tap(page, 'OK');
  await doubleTap(button(page, 'Recheck Food 2'));
  await waitForText(page, 'item-picker', 'Recheck');
  assert.equal(await caption(), 'Recheck Food 2');
});

test('a double tap on the item box or the user box does not choose the row that opens under it', async (t) => {
  const { page, doubleTap, caption } = await atFirstFood(t);
  await doubleTap(shown(page, 'item-picker'));
  assert.equal(await caption(), 'Item Food 1');
  await tap(page, 'Close');
  await doubleTap(shown(page, 'user-picker'), button(page, 'Station 3'));
  await see(page, 'Who is measuring?');
  await page.keyboard.press('Escape');
  await waitForText(page, 'user-picker', 'Early shift');
});

test('a double tap does not answer the question about °F', async (t) => {
  const { page, doubleTap } = await atFirstFood(t);
  await tap(page, 'Manual entry');
  await shown(page, 'manual-value').fill('120');
  await doubleTap(
    page.getByRole('dialog').getByRole('button', { name: 'Store Reading' }),
    button(page, 'Store as 120 °C'),
  );
  await see(page, 'Did you mean 120 °F?');
});

test('the item list opens at the item in hand, and a search at its first match', async (t) => {
  const { page } = await atFirstFood(t);
  await chooseItem(page, 'Food 30');
  await shown(page, 'item-picker').click();
  const next = await button(page, /^Food 31/).elementHandle();
  await page.waitForFunction((row) => row!.getBoundingClientRect().bottom < innerHeight, next);

  await page.getByRole('textbox', { name: 'Search items' }).fill('Food');
  const first = await button(page, /^Food 1 /).elementHandle();
  await page.waitForFunction((row) => row!.getBoundingClientRect().top > 0, first);
});
