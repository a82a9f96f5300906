import type { Locator } from '@playwright/test';

import { CHECKLIST } from '../support/checklist';
import { expect, test, type OpenApp } from './support/app';
import { holdClock, releaseClock, windOn } from './support/clock';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  openProfile,
  see,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const checklist = {
  ...CHECKLIST,
  users: [...CHECKLIST.users, ...Array.from({ length: 12 }, (_, n) => `Station ${n + 1}`)],
  items: Array.from({ length: 40 }, (_, n) => ({ label: `Food ${n + 1}`, low: 0, high: 5, unit: 'C' })),
};

async function atFirstFood(openApp: OpenApp) {
  const { page } = await openApp({ checklist });
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Food 1');

  /** The page's clock is held, so that the taps are 200 ms apart however slow the machine is. */
  async function doubleTap(target: Locator, second = target) {
    await target.click({ trial: true });
    await holdClock(page);
    const centreOf = async (one: Locator) => {
      const { x, y, width, height } = (await one.boundingBox())!;
      return [x + width / 2, y + height / 2] as const;
    };
    const first = await centreOf(target);
    await page.mouse.click(...first);
    await windOn(page, 200);
    await page.mouse.click(...(second === target ? first : await centreOf(second)));
    await windOn(page, 1000);
    await releaseClock(page);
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

test('a double tap on OK does not start the recheck that To do then shows', async ({ openApp }) => {
  const { page, doubleTap, fail } = await atFirstFood(openApp);
  await chooseItem(page, 'Food 40');
  await fail();
  await doubleTap(button(page, 'OK'), button(page, /^Recheck Food 40/));
  await waitForText(page, 'item-picker', 'Choose an item');
  await tap(page, /^Recheck Food 40/);
  await waitForText(page, 'item-picker', /^Recheck of .*Food 40/);
});

test('a double tap on the item box or the user box does not choose the row that opens under it', async ({
  openApp,
}) => {
  const { page, doubleTap, caption } = await atFirstFood(openApp);
  await doubleTap(shown(page, 'item-picker'));
  await expect.poll(() => caption()).toBe('Item Food 1');
  await tap(page, 'Close');
  await doubleTap(shown(page, 'user-picker'), button(page, 'Station 3'));
  await see(page, 'Who is measuring?');
  await page.keyboard.press('Escape');
  await waitForText(page, 'user-picker', 'Early shift');
});

test('a double tap does not answer the question about °F', async ({ openApp }) => {
  const { page, doubleTap } = await atFirstFood(openApp);
  await tap(page, 'Manual entry');
  await shown(page, 'manual-value').fill('120');
  await doubleTap(
    page.getByRole('dialog').getByRole('button', { name: 'Store Reading' }),
    button(page, 'Store as 120 °C'),
  );
  await see(page, 'Did you mean 120 °F?');
});

test('the item list opens at the selected item, and a search at its first match', async ({ openApp }) => {
  const { page } = await atFirstFood(openApp);
  await chooseItem(page, 'Food 30');
  await shown(page, 'item-picker').click();
  const next = await button(page, /^Food 31/).elementHandle();
  await page.waitForFunction((row) => row!.getBoundingClientRect().bottom < innerHeight, next);

  await page.getByRole('textbox', { name: 'Search items' }).fill('Food');
  const first = await button(page, /^Food 1 /).elementHandle();
  await page.waitForFunction((row) => row!.getBoundingClientRect().top > 0, first);
});
