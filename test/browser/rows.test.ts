import { DAY_MS } from '../../src/domain/basics/time';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { CHECKLIST } from '../support/checklist';
import { MIXED_ROWS } from '../support/mixedRows';
import { expect, test } from './support/app';
import { assertAccessible, SIZES } from './support/browser';
import { assertLeftToRight, crowdedTexts } from './support/drawn';
import { holdImportToast, openProfile, see, shown, tap, viewReadings } from './support/jobs';
import { databaseWithReadings } from './support/records';
import { longRecord, scrollBy } from './support/scrolling';

test('a long list can be scrolled to its oldest row, and is never left blank', async ({ openApp }) => {
  const database = await databaseWithReadings(aProfile(), longRecord(1000));
  // The real clock, for real frames.
  const { page } = await openApp({ database, time: undefined });
  await viewReadings(page);
  const sizes = [];
  for (let view = await scrollBy(page, 0), steps = 0; !view.atOldest; steps++) {
    expect(steps, 'the list is stuck').toBeLessThan(1000);
    view = await scrollBy(page, 600);
    for (let frames = 0; view.isBlank; frames++) {
      expect(frames, `the list stays blank at ${view.offset} px`).toBeLessThan(300);
      view = await scrollBy(page, 0);
    }
    sizes.push(view.elements);
  }
  expect(Math.max(...sizes), 'rows far out of view are let go').toBeLessThan(5000);
});

for (const [locale, freezer] of [
  ['en-GB', '-19.4'],
  ['es-US', '-2.9'],
] as const)
  for (const textScale of [1, 2])
    test(`in ${locale} at ${textScale * 100}% text, a row's parts never touch or leave it, and a short label keeps to one line`, async ({
      openApp,
    }) => {
      const database = await databaseWithReadings(aProfile(), MIXED_ROWS);
      const { page } = await openApp({ database, locale, textScale, viewport: { width: 320, height: 4000 } });
      await openProfile(page, aProfile().name);
      await tap(page, locale === 'es-US' ? 'Ver lecturas' : 'View Readings');
      const rows = page.getByTestId('reading-list').getByTestId('reading-row');
      await expect(rows).toHaveCount(MIXED_ROWS.length);
      await expect(rows.nth(2)).toContainText(freezer);
      for (const width of [320, 360, 390, 600, 1200]) {
        await page.setViewportSize({ width, height: 4000 });
        // The list stops growing at 840 px, which at 200% leaves no room for a user's name.
        const wide = width >= 600 && textScale === 1;
        const label = rows.nth(1).getByText(wide ? 'Tuna mayonnaise' : 'Tuna mayonna…', { exact: true });
        await expect(rows.nth(1).getByText('Early shift')).toHaveCount(wide ? 1 : 0);
        await expect.poll(async () => (await label.boundingBox())!.height).toBeLessThan(30 * textScale);
        await expect.poll(() => crowdedTexts(rows), { message: `at ${width} px` }).toStrictEqual([]);
      }
    });

test('in Hebrew, a date and a note each read from the right, and stay clear of the figures beside them', async ({
  openApp,
}) => {
  const database = await databaseWithReadings(aProfile(), [
    { instant: NOON + 10 * DAY_MS, value: 5020, note: 'נזרק' },
  ]);
  const { page } = await openApp({ database, locale: 'he-IL' });
  await viewReadings(page);
  await assertLeftToRight(shown(page, 'reading-row'), ['5.02\u00a0°C', 'נזרק']);
  await shown(page, 'reading-row').click();
  await assertLeftToRight(page.getByText(/2027.*, 12:00/), ['2027', 'בינו', '16', '12:00']);
});

test('a tap on a point of the chart opens that reading, and every step from there is accessible', async ({
  openApp,
}) => {
  const profile = aProfile({ items: chilledItems(['Line fridge 1', 'Line fridge 2']) });
  const database = await databaseWithReadings(profile, [
    { instant: NOON - DAY_MS, value: 2600, doubts: ['unstable'] },
    { value: 9100, note: 'Door closed' },
  ]);
  const { page } = await openApp({ database });
  await viewReadings(page);
  await tap(page, 'All items');
  await assertAccessible(page);
  await page.getByRole('radio', { name: 'Line fridge 1' }).click();
  const redDot = shown(page, 'item-chart').locator('path[stroke="#ff5449"]');
  await redDot.waitFor({ state: 'attached' });
  await assertAccessible(page);

  const { x, y } = await redDot.evaluate((dot) => dot.getBoundingClientRect().toJSON());
  await page.mouse.click(x + 8, y + 8);
  await see(page, '9.1 °C is above 5.0 °C');
  await assertAccessible(page);
  for (const step of ['Add note', 'Cancel', 'Delete', 'Delete reading']) {
    await tap(page, step);
    await assertAccessible(page);
  }
  await page.getByRole('radio', { name: 'Late shift' }).click();
  await tap(page, 'Delete reading');
  await tap(page, '1 reading, 0 failed · 1 deleted (1 failed)');
  await see(page, 'Line fridge 1, 9.1 °C');
  await assertAccessible(page);
});

test('a toast with a long name stays on the screen', async ({ openApp }) => {
  const { page } = await openApp({ viewport: SIZES.small });
  const toast = await holdImportToast(page, { ...CHECKLIST, profile: { name: 'W'.repeat(60) } });
  const { x, width } = (await toast.boundingBox())!;
  expect(x).toBeGreaterThanOrEqual(0);
  expect(x + width).toBeLessThanOrEqual(SIZES.small.width);
});
