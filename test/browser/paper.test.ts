// The prints as Chromium lays them out, without the app around them.

import { expect, test, type Page } from '@playwright/test';

import { createDateStyle } from '../../src/domain/basics/time';
import { listPrint } from '../../src/reports/print/list';
import { readingWords } from '../../src/reports/print/listings';
import { UPRIGHT, type Printout } from '../../src/domain/export/paper';
import type { Reading } from '../../src/domain/readings/reading';
import { createDisplay } from '../../src/language/display';
import { makeList } from '../../src/services/export/list';
import { makeWeekSheets } from '../../src/services/export/weekSheet';
import { aProfile, aReading } from '../support/builders';
import { at, DISPLAY, TODAY } from '../support/dayFacts';
import { openKitchen } from '../support/handedOver';
import { displayIn } from '../support/language';
import { HOURLY, seedKitchen, THRICE_DAILY, type KitchenPlan } from '../support/seededKitchen';
import { assertLeftToRight } from './support/drawn';
import { pressOn, PAPER_SIZES, pagesIn } from './support/press';

const TEXTS = [
  'Moved to the walk-in chiller and checked again. ',
  'WARM MEMO ',
  'Перенесено в холодильник ',
  'x',
];
const filled = (n: number, length: number) => ''.padEnd(length, TEXTS[n % TEXTS.length]);

const display = createDisplay('en', 'F', createDateStyle('en-US', false));

function listOf(changes: (n: number) => Partial<Reading>) {
  const profile = aProfile();
  const location = filled(0, 80);
  const summary = { title: filled(1, 60), location, scope: 'All dates', tallies: ['120'], warnings: [] };
  const stored = { seq: 0, ordinal: 0, syncState: 'local' as const, amendments: [], location };
  const rows = Array.from({ length: 120 }, (_, n) =>
    readingWords({ ...aReading(profile, changes(n)), ...stored }, location, display),
  );
  return listPrint(summary, rows, [], at('12:00'), display);
}

/** Also at the narrowest width that it allows for, which is how WebKit lays out US Letter. */
async function assertPagesFit(page: Page, printout: Printout) {
  const press = pressOn(page);
  for (const size of PAPER_SIZES) expect(await press.sheets(printout, size), size).toBe(pagesIn(printout));
  const { tallest, spilling } = await page.evaluate(() => ({
    tallest: Math.max(...[...document.querySelectorAll('section')].map(({ offsetHeight }) => offsetHeight)),
    spilling: [...document.querySelectorAll('td, th')].filter(
      (cell) => cell.scrollWidth > cell.clientWidth + 1,
    ).length,
  }));
  expect(tallest * 0.75, `a page is ${tallest * 0.75} points high`).toBeLessThanOrEqual(
    printout.paper.height,
  );
  expect(spilling).toBe(0);
}

/** Each gives the changes to the nth reading. */
const LONG_PRINTS: Record<string, (n: number) => Partial<Reading>> = {
  'long notes': (n) => ({
    value: n * 100,
    label: filled(n, 1 + (n % 60)),
    note: filled(n >> 2, (n * 37) % 400),
  }),
  'failures of one item': () => ({ value: 9000, label: 'Butter torte for dessert' }),
  'failures in wide letters': () => ({ value: 9000, userName: 'ШЕФ ЮЖНЫЙ', label: 'W'.repeat(60) }),
  'failures with a short note': () => ({ value: 9000, note: 'Discarded' }),
};

for (const [name, changes] of Object.entries(LONG_PRINTS)) {
  test(`each numbered page of a list of ${name} is one sheet, on A4 and on US Letter`, async ({ page }) => {
    await assertPagesFit(page, listOf(changes));
  });
}

test('a long name is not broken in the middle', async ({ page }) => {
  const press = pressOn(page);
  const userName = 'Wolfeschlegelsteinhausen';
  await press.show(listOf(() => ({ value: 9000, userName, label: 'Chicken and sweetcorn soup, hot well' })));
  const lines = await page
    .getByText(userName)
    .first()
    .evaluate((cell) => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return range.getClientRects().length;
    });
  expect(lines).toBe(1);
});

test('in Hebrew, a note reads from the right, and its signer’s name stays clear of the date', async ({
  page,
}) => {
  const kitchen = await openKitchen();
  const { id: about } = await kitchen.read('Whole milk', at('12:00'));
  await kitchen.say('note', at('16:04'), { about, by: 'ערב', text: '5 מגשים' });
  const press = pressOn(page);
  const html = await kitchen.print('list', {}, createDisplay('en', 'C', createDateStyle('he-IL', true)));
  await press.show({ paper: UPRIGHT, html });
  await assertLeftToRight(page.locator('.note'), ['מגשים', '5', 'ערב', 'בינו', '6', '16:04']);
});

const WEEKS: Record<string, Omit<KitchenPlan, 'firstDay' | 'days'>> = {
  'three checks a day': { items: 40, times: THRICE_DAILY, failsOneIn: 10, lateChecks: true },
  'four checks a day': { items: 12, times: ['07:00', '11:00', '15:00', '22:00'], failsOneIn: 10 },
  '24 checks a day': { items: 8, times: HOURLY },
  'a plain checklist': { items: 40, times: THRICE_DAILY, plain: true },
  'a plain checklist measured hourly': { items: 4, times: HOURLY, plain: true },
  '500 items': { items: 500, times: ['07:00'] },
};

for (const [name, plan] of Object.entries(WEEKS)) {
  test(`each numbered page of a week of ${name} is one sheet, on A4 and on US Letter`, async ({ page }) => {
    const { core, filter } = await seedKitchen({ ...plan, firstDay: TODAY - 2, days: 7 });
    await assertPagesFit(page, await makeWeekSheets(core, filter, display, {}));
  });
}

test('in Spanish too, each numbered page of both prints is one sheet', async ({ page }) => {
  const { core, filter } = await seedKitchen({
    ...WEEKS['three checks a day']!,
    items: 12,
    firstDay: TODAY - 2,
    days: 7,
  });
  for (const make of [makeList, makeWeekSheets])
    await assertPagesFit(page, await make(core, filter, displayIn('es', 'F'), {}));
});

test('a week of 40 items and three checks a day takes four pages at most, and its fails’ list fits too', async ({
  page,
}) => {
  const { core, filter } = await seedKitchen({
    firstDay: TODAY - 2,
    days: 7,
    items: 40,
    times: THRICE_DAILY,
  });
  expect(pagesIn(await makeWeekSheets(core, filter, DISPLAY, {}))).toBeLessThanOrEqual(4);
  await assertPagesFit(page, await makeList(core, { ...filter, failedOnly: true }, display, {}));
});
