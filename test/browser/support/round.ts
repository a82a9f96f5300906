import type { Page } from 'playwright-core';

import { CHECKLIST } from '../../support/checklist';
import type { launchBrowser } from './browser';
import {
  button,
  chooseItem,
  chooseUser,
  importChecklist,
  openProfile,
  pairProbe,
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
export async function openKitchen(page: Page, checklist: object, celsius: number) {
  await importChecklist(page, checklist);
  await openProfile(page);
  await pairProbe(page, celsius);
  await chooseUser(page);
}

/** Does 40 items with two failures, and gives the screen touches that it took to start, and for each pass. */
export async function walkRound(
  { page, probe, context }: Awaited<ReturnType<typeof launchBrowser>>,
  { check, byButton, skipNotes }: (typeof ROUND_WAYS)[number],
) {
  // The page's clock runs as usual, and is also wound on, to save waiting for each food to settle.
  await context.clock.install({ time: BEFORE_NOON });
  await page.reload();
  const windOn = (ms: number) => context.clock.runFor(ms);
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
  await openKitchen(page, checklistOf(ITEMS, { check }), 3);
  const toStart = await touchesOf(() => (check ? tap(page, /^Fridges, 12:00/) : chooseItem(page, 'Food 1')));

  const step = (name: string) => (byButton ? probe.pressButton() : tap(page, name));
  const forPasses: number[] = [];
  for (let n = 1; n <= ITEMS; n++) {
    const fails = FAILING.includes(n);
    await waitForText(page, 'item-picker', `${n} of ${ITEMS}Food ${n}`);
    await probe.setTemperature(fails ? 9 : 2 + (n % 2));
    await windOn(5000);
    await waitForText(page, 'stability', 'Stable');
    const touches = await touchesOf(async () => {
      await step('Store Reading');
      if (fails || !skipNotes) {
        await button(page, 'Skip').waitFor();
        await windOn(400);
        await (fails ? tap(page, 'Discarded') : step('Skip'));
      }
      await waitForText(page, 'confirmation', fails ? 'Fail' : 'Pass');
      await windOn(3000);
      if (fails) await tap(page, 'OK');
      await shown(page, 'confirmation').waitFor({ state: 'hidden' });
    });
    if (!fails) forPasses.push(touches);
  }
  return { toStart, forPasses };
}
