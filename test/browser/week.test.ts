import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/domain/basics/time';
import { at } from '../support/dayFacts';
import { expect, test } from './support/app';
import { see, shown, tap, waitForText } from './support/jobs';
import { ITEMS, openKitchenOfTwoPhones, type Phone } from './support/week';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY = Date.UTC(2027, 2, 22) / DAY_MS;
const LAST = `Food ${ITEMS}`;

/** "Tue 07:00" in London, where the clocks go forward at 01:00 on this Sunday. */
function when(moment: string) {
  const [day, time] = moment.split(' ') as [string, string];
  return at(time, MONDAY + DAYS.indexOf(day), day === 'Sun' && time >= '02:00' ? 60 : 0);
}

const chooseDay = (page: Page, day: string) =>
  page.getByRole('radio', { name: new RegExp(`^${day} `) }).click();

async function signAs(page: Page, name: string, confirmLabel: string) {
  await shown(page, 'signer').click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('dialog').last().getByRole('button', { name: confirmLabel, exact: true }).click();
}

const labelsOf = (page: Page, testId: string) =>
  shown(page, testId).evaluateAll((all) => all.map((one) => one.ariaLabel!));

/** From Profiles: all that Today says of the week, and then each failed row. */
async function weekOn({ page }: Phone) {
  await tap(page, /^Today at/);
  await see(page, /· 3 of 3 checks done$/);
  await expect(shown(page, 'strip-day').filter({ hasText: '…' })).toHaveCount(0);
  const days = await labelsOf(page, 'strip-day');
  const summaries = [];
  const checks = [];
  for (const day of DAYS) {
    await chooseDay(page, day);
    await page.getByRole('radio', { name: new RegExp(`^${day} `), checked: true }).waitFor();
    summaries.push(await shown(page, 'day-summary').innerText());
    checks.push(await labelsOf(page, 'check-row'));
  }
  await tap(page, 'View Readings');
  await page.getByRole('group', { name: 'Filters' }).getByRole('button', { name: 'Today' }).click();
  await page.getByRole('radio', { name: 'All dates' }).click();
  await page.getByRole('checkbox', { name: 'Failed only' }).click();
  await see(page, /^6 readings, 6 failed/);
  await waitForText(page, 'reading-row', 'Door closed');
  return { days, summaries, checks, failedRows: await labelsOf(page, 'reading-row') };
}

test('a 40-item kitchen goes through a week on two phones, and both show it as it was', async ({
  openApp,
}) => {
  test.slow();
  const kitchen = await openKitchenOfTwoPhones(openApp, when('Mon 06:30'));
  const { first, second, setClocks } = kitchen;

  async function check(phone: Phone, moment: string, celsius = 4, answers?: string[]) {
    await kitchen.startCheck(phone, when(moment));
    await phone.measure(LAST, celsius, answers);
    await waitForText(phone.page, 'item-picker', 'Done');
    await phone.leave();
  }

  async function recheck(phone: Phone, moment: string, celsius: number, answers?: string[]) {
    await setClocks(when(moment));
    await phone.open();
    await tap(phone.page, new RegExp(`^Recheck ${LAST}`));
    await phone.measure(LAST, celsius, answers);
    await phone.leave();
  }

  await check(first, 'Mon 07:02', 9, ['Door closed', 'OK']);
  await first.restart();
  await recheck(first, 'Mon 07:41', 3.6);
  await check(first, 'Mon 12:00');
  await check(second, 'Mon 22:00');

  await check(first, 'Tue 07:00');
  await check(first, 'Tue 12:00', 9, ['Discarded', 'OK']);

  await check(first, 'Wed 07:00', 9, ['Moved to the walk-in', 'OK']);
  // One check, through a restart and then on the other phone.
  await kitchen.startCheck(first, when('Wed 12:00'), 3);
  await first.measure('Food 38', 4);
  await first.restart();
  await first.open();
  await tap(first.page, /^Fridges, 12:00, .* 38 of 40$/);
  await tap(first.page, 'Not in use');
  await waitForText(first.page, 'item-picker', LAST);
  await first.leave();
  await second.open();
  await tap(second.page, /^Fridges, 12:00, .* 39 of 40$/);
  await second.measure(LAST, 4);
  await second.leave();
  await check(second, 'Wed 22:00');

  await check(first, 'Thu 07:00');
  await check(first, 'Thu 12:00', 9, ['Skip note', 'Skip anyway', 'OK']);
  await check(second, 'Thu 22:00');

  await setClocks(when('Sat 06:00'));
  await second.restart();
  await tap(second.page, /^Today at/);
  await chooseDay(second.page, 'Fri');
  await tap(second.page, 'Menu');
  await tap(second.page, 'Closed');
  await signAs(second.page, 'Supervisor', 'Confirm');
  await see(second.page, /^Closed \(said afterwards by Supervisor, 27 Mar/);
  for (const day of ['Tue', 'Thu']) {
    await chooseDay(second.page, day);
    await tap(second.page, 'Sign off day');
    await see(second.page, day === 'Tue' ? 'Missed · 40 of 40 not measured' : `Open fail: ${LAST}`);
    await signAs(second.page, 'Supervisor', 'Sign off');
    await see(second.page, 'Signed off');
  }
  await second.leave();

  await check(first, 'Sat 07:00', 9, ['Door closed', 'OK']);
  await recheck(second, 'Sat 07:45', 8, ['Discarded', 'OK']);
  await check(first, 'Sat 12:00');
  // Begun before it closes at midnight, and finished after.
  await kitchen.startCheck(second, when('Sat 23:45'));
  await setClocks(when('Sun 00:05'));
  await second.measure(LAST, 4);
  await second.leave();

  await check(first, 'Sun 07:00');
  await check(first, 'Sun 12:00');
  await check(second, 'Sun 22:00');

  await setClocks(when('Sun 23:30'));
  for (const phone of [first, second]) {
    await phone.restart();
    await waitForText(phone.page, 'today-line', /1 open fail · Yesterday: 2 failed[^·]*$/);
  }
  const week = await weekOn(first);
  expect(await weekOn(second)).toStrictEqual(week);
  expect(week.days).toStrictEqual([
    'Mon 22 Mar, 1 failed',
    'Tue 23 Mar, 1 failed, 1 missed, Signed',
    'Wed 24 Mar, 1 failed',
    'Thu 25 Mar, 1 open, Signed',
    'Fri 26 Mar, Closed',
    'Sat 27 Mar, 2 failed',
    'Sun 28 Mar',
  ]);
  expect(week.summaries).toStrictEqual([
    '121 readings, 1 failed · 3 of 3 checks done',
    '80 readings, 1 failed · 2 of 3 checks done, 1 missed',
    '119 readings, 1 failed · 3 of 3 checks done',
    '120 readings, 1 failed · 3 of 3 checks done',
    'No readings',
    '120 readings, 2 failed · 3 of 3 checks done',
    '121 readings, 0 failed · 3 of 3 checks done',
  ]);
  expect(week.checks[1]![2]).toStrictEqual('Fridges, 22:00, Missed · 40 of 40 not measured');
  const ends = [
    /Recheck, Discarded$/,
    /Door closed · still 8\.0\s°C at 07:\d\d · Discarded$/,
    /No action recorded$/,
    /Moved to the walk-in$/,
    /, Discarded$/,
    /Door closed · 3\.6\s°C at 07:\d\d$/,
  ];
  expect(week.failedRows.length).toBe(ends.length);
  ends.forEach((end, n) => expect(week.failedRows[n]!).toMatch(end));
});
