import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHECKLIST } from '../support/checklist';
import { serveApp } from './support/app';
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
} from './support/jobs';

const openApp = serveApp();

const ITEMS = 40;
const FAILING = [7, 31];
const checklist = {
  ...CHECKLIST,
  items: Array.from({ length: ITEMS }, (_, n) => ({ label: `Food ${n + 1}`, low: 0, high: 5, unit: 'C' })),
};

for (const [way, touchesForAPass] of [
  ['the screen', 2],
  ["the probe's button", 0],
] as const) {
  test(`a 40-item round with two failures takes ${touchesForAPass} touches for each pass by ${way}`, async (t) => {
    const { page, probe, context } = await openApp(t);
    // The page's clock runs as usual, and is also wound on, so that the test need not wait for each food to settle.
    await context.clock.install();
    await page.reload();
    const windOn = (ms: number) => context.clock.runFor(ms);
    let touches = 0;
    await page.exposeFunction('touched', () => touches++);
    await page.evaluate(`addEventListener('click', () => touched(), true)`);

    await importChecklist(page, checklist);
    await openProfile(page);
    await pairProbe(page, 3);
    await chooseUser(page);
    await chooseItem(page, 'Food 1');

    for (let n = 1; n <= ITEMS; n++) {
      const fails = FAILING.includes(n);
      const step = (name: string) => (touchesForAPass > 0 ? tap(page, name) : probe.pressButton());
      await waitForText(page, 'item-picker', `Item ${n} of ${ITEMS}`);
      await probe.setTemperature(fails ? 9 : 2 + (n % 2));
      await windOn(5000);
      await waitForText(page, 'stability', 'Stable');
      touches = 0;
      await step('Store Reading');
      await button(page, 'Skip').waitFor();
      await windOn(400);
      await (fails ? tap(page, 'Discarded') : step('Skip'));
      await waitForText(page, 'confirmation', fails ? 'Fail' : 'Pass');
      await windOn(3000);
      if (fails) await tap(page, 'OK');
      await shown(page, 'confirmation').waitFor({ state: 'hidden' });
      if (!fails) assert.equal(touches, touchesForAPass, `item ${n}`);
    }
    await waitForText(page, 'item-picker', /Round finished38 passed, 2 failed(?!,)/);
  });
}
