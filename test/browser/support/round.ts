import type { Page } from '@playwright/test';

import { CHECKLIST } from '../../support/checklist';
import type { App } from './browser';
import { windOn } from './clock';
import {
  button,
  chooseItem,
  chooseUser,
  confirmPass,
  openProfile,
  pairProbe,
  settle,
  shown,
  tap,
  waitForText,
} from './jobs';

const ITEMS = 40;
const FAILING = [7, 31];
/** In the browser's time zone, half an hour before the check. */
export const BEFORE_NOON = new Date('2027-01-06T11:30:00Z');

export const ROUND_WAYS = [
  { way: 'the screen', check: false, byButton: false, skipNotes: false, touches: 2 },
  { way: 'the screen, skipping notes', check: false, byButton: false, skipNotes: true, touches: 1 },
  { way: 'the screen, in a check', check: true, byButton: false, skipNotes: false, touches: 2 },
  { way: "the probe's button, in a check", check: true, byButton: true, skipNotes: false, touches: 0 },
];

/** That many foods of 0 to 5 °C. With `check`, they are one group, due at noon. */
export function checklistOf(count: number, { check = false } = {}) {
  const group = check ? 'Fridges' : undefined;
  const items = Array.from({ length: count }, (_, n) => ({
    label: `Food ${n + 1}`,
    low: 0,
    high: 5,
    unit: 'C',
    group,
  }));
  return { ...CHECKLIST, items, ...(check && { groups: [{ name: group, times: ['12:00'] }] }) };
}

/** From Profiles to Measure, with a user chosen and the probe Live. */
export async function openKitchen(page: Page, celsius: number) {
  await openProfile(page);
  await pairProbe(page, celsius);
  await chooseUser(page);
}

type Way = (typeof ROUND_WAYS)[number];

/** How to open the app for `walkRound`. */
export const kitchenFor = ({ check }: Way) => ({
  time: BEFORE_NOON,
  checklist: checklistOf(ITEMS, { check }),
});

/** Does 40 items with two failures, and gives the screen touches that it took to start, and for each pass. */
export async function walkRound({ page, probe }: App, { check, byButton, skipNotes }: Way) {
  await page.evaluate(`touches = 0; addEventListener('click', () => touches++, true)`);
  async function touchesOf(job: () => Promise<void>) {
    const before = await page.evaluate<number>('touches');
    await job();
    return (await page.evaluate<number>('touches')) - before;
  }

  if (skipNotes) {
    await tap(page, 'Settings');
    await page.getByRole('switch', { name: /^Skip notes on a pass/ }).click();
    await tap(page, 'Back');
  }
  await openKitchen(page, 3);
  const toStart = await touchesOf(() => (check ? tap(page, /^Fridges, 12:00/) : chooseItem(page, 'Food 1')));

  const step = (name: string) => (byButton ? probe.pressButton() : tap(page, name));
  const forPasses: number[] = [];
  for (let n = 1; n <= ITEMS; n++) {
    const fails = FAILING.includes(n);
    await waitForText(page, 'item-picker', `${n} of ${ITEMS}Food ${n}`);
    const celsius = fails ? 9 : 2 + (n % 2);
    await probe.setTemperature(celsius);
    await windOn(page, 5000);
    await settle(page, celsius.toFixed(1));
    const touches = await touchesOf(async () => {
      if (skipNotes && !fails) return confirmPass(page, 'Pass', () => step('Store Reading'));
      await step('Store Reading');
      await button(page, 'Skip note').waitFor();
      if (!fails) return confirmPass(page, 'Pass', () => step('Skip note'));
      await tap(page, 'Discarded');
      await waitForText(page, 'confirmation', 'Fail');
      // Unlike a pass, it is still there after a while.
      await windOn(page, 3000);
      await tap(page, 'OK');
      await shown(page, 'confirmation').waitFor({ state: 'hidden' });
    });
    if (!fails) forPasses.push(touches);
  }
  return { toStart, forPasses };
}
