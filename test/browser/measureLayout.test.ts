import type { Locator, Page } from '@playwright/test';

import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { assertAccessible, SIZES } from './support/browser';
import { shieldDown } from './support/clock';
import { assertLeftToRight } from './support/drawn';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  openProfile,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';
import { BEFORE_NOON, checklistOf, openKitchen } from './support/round';

/** Whether all of it is on screen, with nothing over it, and no scroller cutting it. */
const isInSight = (part: Locator) =>
  part.evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      element.contains(document.elementFromPoint((left + right) / 2, y)),
    );
  });

async function assertCoreInSight(page: Page) {
  await shieldDown(page);
  // With no item chosen, a clear layer over Store takes the tap, so its wrapper is looked for.
  const parts = [
    shown(page, 'live-value'),
    shown(page, 'item-picker'),
    button(page, 'Store Reading').locator('..'),
  ];
  for (const part of parts) await expect.poll(() => isInSight(part), `${part} is out of sight`).toBe(true);
}

for (const [name, viewport, textScale] of [
  ['a small phone', SIZES.small, 1],
  ['a phone on its side', { width: 852, height: 393 }, 1],
  ['the narrowest phone', { width: 320, height: 568 }, 1],
  ['a small phone at 200% text', SIZES.small, 2],
] as const) {
  test(`on ${name} the digits, the item and Store stay in sight, in To do and after a fail in a check`, async ({
    openApp,
  }) => {
    const { page } = await openApp({
      viewport,
      textScale,
      time: BEFORE_NOON,
      checklist: checklistOf(10, { check: true }),
    });
    await openKitchen(page, 9.2);
    await shown(page, 'to-do-row').scrollIntoViewIfNeeded();
    await assertCoreInSight(page);
    await tap(page, /^Fridges, 12:00/);
    await settle(page);
    for (const step of ['Store Reading', 'Discarded', 'OK']) await tap(page, step);
    await waitForText(page, 'item-picker', '2 of 10Food 2');
    await shieldDown(page);
    await expect.poll(() => isInSight(shown(page, 'stability')), 'Stable is out of sight').toBe(true);
    await chooseItem(page, 'Food 1');
    await button(page, 'Recheck Food 1').waitFor();
    await assertCoreInSight(page);
  });
}

for (const textScale of [1, 2])
  test(`on the narrowest phone at ${textScale * 100}% text, the Spanish for the probe and the user is whole`, async ({
    openApp,
  }) => {
    const { page } = await openApp({
      locale: 'es-US',
      viewport: { width: 320, height: 640 },
      textScale,
      time: BEFORE_NOON,
      checklist: checklistOf(2, { check: true }),
    });
    await openProfile(page);
    await shown(page, 'to-do-row').waitFor();
    for (const text of ['Sin vincular', 'Elija usuario']) {
      const isWhole = () =>
        page
          .getByText(text, { exact: true })
          .evaluate(
            (one) => one.scrollWidth <= one.clientWidth && one.getBoundingClientRect().right <= innerWidth,
          );
      await expect.poll(isWhole, `${text} is cut off`).toBe(true);
    }
  });

test('however many fails wait for a recheck, the reading just stored is in sight', async ({ openApp }) => {
  const { page } = await openApp({ checklist: checklistOf(5) });
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Food 1');
  for (let fails = 0; fails < 3; fails++) {
    await enterManually(page, '9');
    for (const step of ['Discarded', 'OK']) await tap(page, step);
  }
  await button(page, /^Food 3, Fail/).waitFor();
  await shieldDown(page);
  await expect.poll(() => isInSight(button(page, /^Food 3, Fail/))).toBe(true);
  await chooseItem(page, 'Food 1');
  await assertAccessible(page);
  await tap(page, 'Recheck Food 1');
  await waitForText(page, 'item-picker', /^Recheck of .*Food 1/);
});

test('three tasks are in sight on a small phone, and the latest readings have a heading', async ({
  openApp,
}) => {
  const { page } = await openApp({ viewport: SIZES.small, checklist: checklistOf(3) });
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Food 1');
  for (let fails = 0; fails < 3; fails++) {
    await enterManually(page, '9');
    for (const step of ['Discarded', 'OK']) await tap(page, step);
  }
  await expect(shown(page, 'to-do-row')).toHaveCount(3);
  await assertCoreInSight(page);
  for (const row of await shown(page, 'to-do-row').all()) expect(await isInSight(row)).toBe(true);
  await page.setViewportSize(SIZES.phone);
  await page.getByRole('heading', { name: 'Latest readings' }).waitFor();
  await assertAccessible(page);
});

test('the list of 500 items opens at item 300, and scrolls from there to either end', async ({ openApp }) => {
  const { page } = await openApp({ checklist: checklistOf(500) });
  await openProfile(page);
  await shown(page, 'item-picker').click();
  await page.getByRole('textbox', { name: 'Search items' }).fill('300');
  await tap(page, /^Food 300/);
  await shown(page, 'item-picker').click();
  const list = page.getByRole('group', { name: 'Items' });
  const waitForSight = async (label: string) =>
    page.waitForFunction(
      (row) => row!.getBoundingClientRect().top > 0 && row!.getBoundingClientRect().bottom < innerHeight,
      await list.getByText(label, { exact: true }).elementHandle(),
    );
  await waitForSight('Food 300');
  await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await waitForSight('Food 500');
  await list.evaluate((element) => (element.scrollTop = 0));
  await waitForSight('Food 1');
});

test('To do, the grouped list, a question and the offer of a recheck are accessible', async ({ openApp }) => {
  const fridges = checklistOf(2, { check: true });
  const pie = {
    label: "Shepherd's pie",
    low: 63,
    high: 300,
    unit: 'C',
    group: 'Cooking',
    ask: 'Which tray?',
  };
  const checklist = { ...fridges, items: [...fridges.items, pie] };
  const { page } = await openApp({ time: BEFORE_NOON, checklist });
  await openProfile(page);
  await chooseUser(page);
  await shown(page, 'to-do-row').waitFor();
  await assertAccessible(page);

  await shown(page, 'item-picker').click();
  await page.getByRole('textbox', { name: 'Search items' }).fill('Shepherd’s');
  await page.getByRole('heading', { name: 'Cooking' }).waitFor();
  await tap(page, /^Shepherd's pie/);
  await tap(page, 'Manual entry');
  await shown(page, 'manual-value').fill('50');
  await page.keyboard.press('Enter');
  await shown(page, 'ask-value').fill('top');
  await assertAccessible(page);
  for (const step of ['Continue', 'Discarded']) await tap(page, step);
  await waitForText(page, 'confirmation', "Shepherd's pie: top");
  await assertAccessible(page);
  await tap(page, 'OK');

  await shown(page, 'item-picker').click();
  await button(page, /^Shepherd's pie .* 50\.0\s°C 11:3\d$/).waitFor();
  await assertAccessible(page);
  await tap(page, 'Close');
  await chooseItem(page, "Shepherd's pie");
  await button(page, "Recheck Shepherd's pie: top").waitFor();
  await assertAccessible(page);
});

test('in Hebrew the day, month and year on the Note sheet stay together, before the time', async ({
  openApp,
}) => {
  const { page } = await openApp({ locale: 'he-IL', time: BEFORE_NOON, checklist: CHECKLIST });
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  await enterManually(page, '3');
  await assertLeftToRight(page.getByText(/^Early shift · /), ['2027', '6 ', '11:3']);
});
