import type { Page } from '@playwright/test';
import { parse } from 'papaparse';

import { aProfile, NOON } from '../support/builders';
import { CHECKLIST } from '../support/checklist';
import { expect, test, type OpenApp } from './support/app';
import { assertAccessible } from './support/browser';
import { shieldDown } from './support/clock';
import { button, downloadBy, openProfile, see, shown, tap, viewReadings } from './support/jobs';
import { databaseWithReadings } from './support/records';
import { longRecord, OLDEST } from './support/scrolling';

async function openReadings(openApp: OpenApp, values: number[]) {
  const readings = values.map((value, n) => ({
    value: value * 1000,
    instant: NOON + n,
    source: 'manual' as const,
    note: value > 5 ? 'Discarded' : null,
  }));
  const { page } = await openApp({ database: await databaseWithReadings(aProfile(), readings) });
  await viewReadings(page);
  return page;
}

/** Catches the link that would start the machine's mail program. */
const CATCH_MAILTO = `{
  const click = HTMLAnchorElement.prototype.click;
  HTMLAnchorElement.prototype.click = function () {
    if (this.protocol === 'mailto:') window.mailto = this.href;
    else click.call(this);
  };
}`;

const tickBox = (page: Page, name: string) => page.getByRole('checkbox', { name });

/** A recipient's tick shows a moment after the click, which is too late for Playwright's own `check`. */
async function setTick(page: Page, name: string, checked: boolean) {
  if ((await tickBox(page, name).isChecked()) !== checked) await tickBox(page, name).click();
  await page.getByRole('checkbox', { name, checked }).waitFor();
}

test('acceptance 9: the failed readings go to two ticked recipients as a CSV of a header and 2 rows', async ({
  openApp,
}) => {
  const page = await openReadings(openApp, [1, 2, 9.2, 3, 4, 5, 5.02, 0, 1, 2]);
  await tickBox(page, 'Failed only').check();
  await see(page, '2 readings, 2 failed');
  await tap(page, 'E-mail results');
  await setTick(page, 'quality@example.com', true);
  await setTick(page, 'manager@example.org', false);
  await page.getByLabel('E-mail address').fill('a&b?c@example.net');
  await tap(page, 'Add address');
  await tickBox(page, 'a&b?c@example.net').waitFor();
  await page.evaluate(CATCH_MAILTO);
  const { name, text } = await downloadBy(page, 'Send');

  await see(page, 'Attach the downloaded file to the e-mail');
  const { pathname } = new URL(await page.evaluate<string>('window.mailto'));
  expect(pathname.split(',').map(decodeURIComponent)).toStrictEqual([
    'quality@example.com',
    'a&b?c@example.net',
  ]);
  expect(name).toMatch(/^readings_Harbour_Kitchen_\d{8}-\d{4}\.csv$/);
  expect(
    text.startsWith(
      '\uFEFFprofile,location,date,time,operator,item,low,high,value,unit,result,source,note\r\n',
    ),
  ).toBe(true);
  expect(
    parse<string[]>(text, { skipEmptyLines: true })
      .data.slice(1)
      .map((row) => row.slice(4).join()),
  ).toStrictEqual([
    'Early shift,Whole milk,0.00,5.00,5.02,C,F,manual,Discarded',
    'Early shift,Whole milk,0.0,5.0,9.2,C,F,manual,Discarded',
  ]);
  await assertAccessible(page);
});

test('acceptance 10: with no readings there is nothing to send, and E-mail is disabled', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await openProfile(page);
  await tap(page, 'View Readings');
  await see(page, 'No readings to send');
  await expect(button(page, 'E-mail results')).toBeDisabled();
  await expect(button(page, 'Print')).toBeDisabled();
});

test('dates and user narrow the list, and an incomplete date or year cannot be chosen', async ({
  openApp,
}) => {
  const page = await openReadings(openApp, [3]);
  await tap(page, 'All dates');
  await assertAccessible(page);
  for (const incomplete of ['', '0020-03-01']) {
    await page.getByLabel('From', { exact: true }).fill(incomplete);
    await expect(button(page, 'Show these dates')).toBeDisabled();
  }
  await page.getByLabel('To', { exact: true }).focus();
  await see(page, /all four digits of the year$/);
  await page.getByLabel('From', { exact: true }).fill('2020-03-01');
  await page.getByLabel('To', { exact: true }).fill('2020-03-31');
  await tap(page, 'Show these dates');
  await see(page, 'No readings to send');
  await tap(page, '1 Mar 2020 to 31 Mar 2020');
  await page.getByRole('radio', { name: '7 days' }).click();
  await shown(page, 'reading-row').waitFor();
  await tap(page, 'All users');
  await assertAccessible(page);
  await page.getByRole('radio', { name: 'Late shift' }).click();
  await see(page, 'No readings to send');
});

test('ticks outlast a restart, a typed address is not lost unasked, and Share and Save give the file', async ({
  openApp,
}) => {
  const page = await openReadings(openApp, [3]);
  await tap(page, 'E-mail results');
  await setTick(page, 'quality@example.com', false);
  await setTick(page, 'manager@example.org', true);
  await page.evaluate('navigator.share = undefined');
  for (const way of ['Share', 'Save to files'])
    expect((await downloadBy(page, way)).text).toMatch(/,3\.0,C,P,/);
  await page.getByLabel('E-mail address').fill('half@');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await shown(page, 'reading-row').waitFor();

  await page.reload();
  await openProfile(page);
  await tap(page, 'View Readings');
  await tap(page, 'E-mail results');
  await expect(tickBox(page, 'quality@example.com')).not.toBeChecked();
  await expect(tickBox(page, 'manager@example.org')).toBeChecked();
});

test('Print previews the readings, then prints the record and not the app', async ({ openApp }) => {
  const page = await openReadings(openApp, [9.2]);
  await tap(page, 'Print');
  await see(page, /^Note: Discarded/);
  await assertAccessible(page);
  await page.evaluate(`document.addEventListener('load', ({ target }) => {
    if (target.id !== 'print-frame') return;
    target.contentWindow.addEventListener('beforeprint', () => (window.printed = target.contentDocument.body.innerText));
  }, true)`);
  await tap(page, 'Print');
  const record = page.frameLocator('#print-frame');
  await record.locator('.F').waitFor({ state: 'attached' });
  await expect
    .poll(() => record.locator('.F').evaluate((row) => getComputedStyle(row).fontWeight))
    .toBe('700');
  await page.getByRole('button', { name: 'Print', disabled: false }).waitFor();
  await expect
    .poll(() => page.evaluate<string>('window.printed'))
    .toMatch(/Harbour Kitchen.*Note: Discarded.*Signature/s);
});

test("downloads and the print frame work under the server's content policy", async ({ openApp }) => {
  const page = await openReadings(openApp, [9.2]);
  const policy = (await page.request.get(page.url())).headers()['content-security-policy'];
  expect(policy!).toMatch(/default-src 'self'/);
  // The console hears of a refusal in the frame too, where no script could listen.
  const refusals: string[] = [];
  page.on('console', (line) => /Content.Security.Policy/i.test(line.text()) && refusals.push(line.text()));

  await tap(page, 'E-mail results');
  expect((await downloadBy(page, 'Save to files')).text).toMatch(/,9\.2,C,F,/);
  await tap(page, 'Back');
  await tap(page, 'Print');
  await see(page, /^Note: Discarded/);
  await tap(page, 'Print');
  const box = page.frameLocator('#print-frame').locator('.F .result span');
  await expect.poll(() => box.evaluate((mark) => getComputedStyle(mark).borderTopStyle)).toBe('solid');
  expect(refusals).toStrictEqual([]);
});

test('the printed page leaves the browser once the app is used again', async ({ openApp }) => {
  const page = await openReadings(openApp, [3]);
  await tap(page, 'Print');
  await see(page, 'Early shift · Manual');
  await tap(page, 'Print');
  await page.frameLocator('#print-frame').locator('footer').waitFor({ state: 'attached' });
  await tap(page, 'Back');
  await expect.poll(() => page.frames()).toHaveLength(1);
});

test('a double tap on + adds the address once, ticked and with no complaint', async ({ openApp }) => {
  const page = await openReadings(openApp, [3]);
  await tap(page, 'E-mail results');
  await page.getByLabel('E-mail address').fill('inspector@example.net');
  const { x, y, width, height } = (await button(page, 'Add address').boundingBox())!;
  await tap(page, 'Add address');
  await tickBox(page, 'inspector@example.net').waitFor();
  await shieldDown(page);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.evaluate(CATCH_MAILTO);
  await downloadBy(page, 'Send');
  await expect.poll(() => page.evaluate<string>('window.mailto')).toMatch(/inspector@example\.net\?/);
  await expect(page.getByText(/Write the address/)).toHaveCount(0);
});

test('Week sheet previews all of its dates, then prints the grid on its side', async ({ openApp }) => {
  const page = await openReadings(openApp, [3, 9.2]);
  await tickBox(page, 'Failed only').check();
  await tap(page, 'Print');
  await tap(page, 'Week sheet');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('2 readings, 1 failed');
  await assertAccessible(page);
  await tap(page, 'Print');
  const sheet = page.frameLocator('#print-frame');
  const fail = sheet.locator('.grid b');
  await expect
    .poll(() => fail.evaluate((box) => `${box.textContent} ${getComputedStyle(box).borderTopStyle}`))
    .toBe('9.2 solid');
  await expect.poll(() => sheet.locator('style').textContent()).toMatch(/size: landscape/);
});

test('the preview scrolls to its oldest row, and holds only those near the screen', async ({ openApp }) => {
  const database = await databaseWithReadings(aProfile(), longRecord(400));
  // The real clock, for real frames.
  const { page } = await openApp({ database, time: undefined });
  await viewReadings(page);
  await tap(page, 'Print');
  const preview = page.getByRole('group', { name: 'Preview' });
  const oldest = preview.getByText(OLDEST);
  await preview.waitFor();
  await preview.evaluate(async (list, label) => {
    for (let frames = 0; frames < 3000 && !list.textContent!.includes(label); frames++) {
      list.scrollTop += 100;
      await new Promise(requestAnimationFrame);
    }
  }, OLDEST);
  await oldest.scrollIntoViewIfNeeded();
  await expect.poll(async () => await preview.getByText('Whole milk').count()).toBeLessThan(250);
});
