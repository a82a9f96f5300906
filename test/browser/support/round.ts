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

export const ROUND_WAYS = [
  { way: 'the screen', byButton: false, skipNotes: false, touches: 2 },
  { way: "the probe's button", byButton: true, skipNotes: false, touches: 0 },
  { way: 'the screen, skipping notes', byButton: false, skipNotes: true, touches: 1 },
];

/** From Profiles: imports that many foods of 0 to 5 °C, and stops on the first with the probe Live. */
export async function startRound(page: Page, count: number, celsius: number) {
  const items = Array.from({ length: count }, (_, n) => ({
    label: `Food ${n + 1}`,
    low: 0,
    high: 5,
    unit: 'C',
  }));
  await importChecklist(page, { ...CHECKLIST, items });
  await openProfile(page);
  await pairProbe(page, celsius);
  await chooseUser(page);
  await chooseItem(page, 'Food 1');
}

/** Does a 40-item round with two failures, and gives the screen touches that each pass took. */
export async function walkRound(
  { page, probe, context }: Awaited<ReturnType<typeof launchBrowser>>,
  { byButton, skipNotes }: (typeof ROUND_WAYS)[number],
) {
  // The page's clock runs as usual, and is also wound on, to save waiting for each food to settle.
  await context.clock.install();
  await page.reload();
  const windOn = (ms: number) => context.clock.runFor(ms);
  await page.evaluate(`touches = 0; addEventListener('click', () => touches++, true)`);
  const touchesSoFar = () => page.evaluate<number>('touches');

  if (skipNotes) {
    await tap(page, 'Settings');
    await page.getByRole('switch', { name: /^Skip notes on a pass/ }).click();
    await tap(page, 'Back');
  }
  await startRound(page, ITEMS, 3);

  const step = (name: string) => (byButton ? probe.pressButton() : tap(page, name));
  const touchesForPasses: number[] = [];
  for (let n = 1; n <= ITEMS; n++) {
    const fails = FAILING.includes(n);
    await waitForText(page, 'item-picker', `Item ${n} of ${ITEMS}`);
    await probe.setTemperature(fails ? 9 : 2 + (n % 2));
    await windOn(5000);
    await waitForText(page, 'stability', 'Stable');
    const before = await touchesSoFar();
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
    if (!fails) touchesForPasses.push((await touchesSoFar()) - before);
  }
  return touchesForPasses;
}
