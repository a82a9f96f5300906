import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../src/domain/basics/time';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { CHECKLIST } from '../support/checklist';
import { serveApp } from './support/app';
import { assertAccessible, SIZES } from './support/browser';
import { assertLeftToRight, boxesOf } from './support/drawn';
import { importChecklist, see, shieldDown, shown, tap } from './support/jobs';
import { viewSeeded } from './support/records';
import { longRecord, scrollBy } from './support/scrolling';

const openApp = serveApp();

test('a long list can be scrolled to its oldest row, and is never left blank', async (t) => {
  const { page } = await openApp(t);
  await viewSeeded(page, aProfile(), longRecord(1000));
  const sizes = [];
  for (let view = await scrollBy(page, 0), steps = 0; !view.atOldest; steps++) {
    assert.ok(steps < 1000, 'the list is stuck');
    view = await scrollBy(page, 600);
    for (let frames = 0; view.isBlank; frames++) {
      assert.ok(frames < 300, `the list stays blank at ${view.offset} px`);
      view = await scrollBy(page, 0);
    }
    sizes.push(view.elements);
  }
  assert.ok(Math.max(...sizes) < 5000, 'rows far out of view are let go');
});

for (const [width, textScale] of [
  [320, 1],
  [360, 1],
  [360, 2],
] as const) {
  test(`at ${width} px and ${textScale * 100}% text, no part of a row wraps or is cut off`, async (t) => {
    const { page } = await openApp(t, { viewport: { width, height: 640 }, textScale });
    await viewSeeded(page, aProfile(), [{ label: 'Tuna mayonnaise', value: -19_500, source: 'manual' }]);
    const boxes = await boxesOf(shown(page, 'reading-row'), [
      'Tuna mayonna',
      '6 Jan 2027',
      '12:00',
      '-19.5 °C',
    ]);
    for (const { left, right, lines } of boxes) assert.ok(lines === 1 && left > 16 && right < width - 16);
  });
}

test('in Hebrew, a date and a note each read from the right, and stay clear of the figures beside them', async (t) => {
  const { page } = await openApp(t, { locale: 'he-IL' });
  await viewSeeded(page, aProfile(), [{ instant: NOON + 10 * DAY_MS, value: 5020, note: 'נזרק' }]);
  await assertLeftToRight(shown(page, 'reading-row'), ['5.02 °C', 'נזרק', 'not rechecked']);
  await shown(page, 'reading-row').click();
  await assertLeftToRight(page.getByText(/2027.*, 12:00/), ['2027', 'בינו', '16', '12:00']);
});

test('a tap on a point of the chart opens that reading, and every step from there is accessible', async (t) => {
  const { page } = await openApp(t);
  const profile = aProfile({ items: chilledItems(['Line fridge 1', 'Line fridge 2']) });
  await viewSeeded(page, profile, [
    { instant: NOON - DAY_MS, value: 2600, doubts: ['unstable'] },
    { value: 9100, note: 'Door closed' },
  ]);
  await tap(page, 'All items');
  await shieldDown(page);
  await assertAccessible(page);
  await page.getByRole('radio', { name: 'Line fridge 1' }).click();
  const redDot = shown(page, 'item-chart').locator('path[stroke="#ff5449"]');
  await redDot.waitFor({ state: 'attached' });
  await shieldDown(page);
  await assertAccessible(page);

  const { x, y } = await redDot.evaluate((dot) => dot.getBoundingClientRect().toJSON());
  await page.mouse.click(x + 8, y + 8);
  await see(page, '9.1 °C is above 5.0 °C');
  await assertAccessible(page);
  for (const step of ['Add note', 'Cancel', 'Delete', 'Delete reading']) {
    await tap(page, step);
    await shieldDown(page);
    await assertAccessible(page);
  }
  await page.getByRole('radio', { name: 'Late shift' }).click();
  await tap(page, 'Delete reading');
  await tap(page, '1 reading, 0 failed · 1 deleted (1 failed)');
  await see(page, 'Line fridge 1, 9.1 °C');
  await shieldDown(page);
  await assertAccessible(page);
});

test('a toast with a long name stays on the screen', async (t) => {
  const { page } = await openApp(t, { viewport: SIZES.small });
  await importChecklist(page, { ...CHECKLIST, profile: { name: 'W'.repeat(60) } });
  const { x, width } = (await page.getByRole('status').filter({ hasText: 'Imported' }).boundingBox())!;
  assert.ok(x >= 0 && x + width <= SIZES.small.width);
});
