import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test, type TestContext } from 'node:test';

import { parse } from 'papaparse';
import type { Page } from 'playwright-core';

import { layOut, printDocument } from '../../src/domain/export/printPage';
import { printRow } from '../../src/domain/export/printRow';
import type { Reading } from '../../src/domain/reading';
import { createDateStyle } from '../../src/domain/time';
import { aProfile, aReading } from '../support/builders';
import { serveApp } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  chooseUser,
  importChecklist,
  openProfile,
  see,
  shown,
  storeManually,
  tap,
} from './support/jobs';

const openApp = serveApp();

async function openReadings(t: TestContext, values: number[]) {
  const { page } = await openApp(t);
  await importChecklist(page);
  await openProfile(page);
  await chooseUser(page);
  for (const value of values)
    await storeManually(page, 'Whole milk', String(value), value > 5 ? 'Discarded' : 'Skip');
  await tap(page, 'View Readings');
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

async function downloadBy(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

const tickBox = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('acceptance 9: the failed readings go to two ticked recipients as a CSV of a header and 2 rows', async (t) => {
  const page = await openReadings(t, [1, 2, 9.2, 3, 4, 5, 5.02, 0, 1, 2]);
  await tickBox(page, 'Failed only').check();
  await see(page, '2 readings, 2 failed');
  await tap(page, 'E-mail results');
  await tickBox(page, 'quality@example.com').check();
  await tickBox(page, 'manager@example.org').uncheck();
  await page.getByLabel('E-mail address').fill('a&b?c@example.net');
  await tap(page, 'Add address');
  await tickBox(page, 'a&b?c@example.net').waitFor();
  await page.evaluate(CATCH_MAILTO);
  const { name, text } = await downloadBy(page, 'Send');

  await see(page, 'Attach the downloaded file to the e-mail');
  const { pathname } = new URL(await page.evaluate<string>('window.mailto'));
  assert.deepEqual(pathname.split(',').map(decodeURIComponent), ['quality@example.com', 'a&b?c@example.net']);
  assert.match(name, /^readings_Harbour_Kitchen_\d{8}-\d{4}\.csv$/);
  assert.ok(
    text.startsWith(
      '\uFEFFprofile,location,date,time,operator,item,low,high,value,unit,result,source,note\r\n',
    ),
  );
  assert.deepEqual(
    parse<string[]>(text, { skipEmptyLines: true })
      .data.slice(1)
      .map((row) => row.slice(4).join()),
    [
      'Early shift,Whole milk,0.00,5.00,5.02,C,F,manual,Discarded',
      'Early shift,Whole milk,0.0,5.0,9.2,C,F,manual,Discarded',
    ],
  );
  await assertAccessible(page);
});

test('acceptance 10: with no readings there is nothing to send, and E-mail is disabled', async (t) => {
  const page = await openReadings(t, []);
  await see(page, 'No readings to send');
  assert.ok(await button(page, 'E-mail results').isDisabled());
  assert.ok(await button(page, 'Print').isDisabled());
});

test('dates and user narrow the list, and an incomplete date or year cannot be chosen', async (t) => {
  const page = await openReadings(t, [3]);
  await tap(page, 'All dates');
  await assertAccessible(page);
  for (const incomplete of ['', '0020-03-01']) {
    await page.getByLabel('From', { exact: true }).fill(incomplete);
    assert.ok(await button(page, 'Show these dates').isDisabled());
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

test('ticks outlast a restart, a typed address is not lost unasked, and Share and Save give the file', async (t) => {
  const page = await openReadings(t, [3]);
  await tap(page, 'E-mail results');
  await tickBox(page, 'quality@example.com').uncheck();
  await tickBox(page, 'manager@example.org').check();
  await page.evaluate('navigator.share = undefined');
  for (const way of ['Share', 'Save to files'])
    assert.match((await downloadBy(page, way)).text, /,3\.0,C,P,/);
  await page.getByLabel('E-mail address').fill('half@');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await shown(page, 'reading-row').waitFor();

  await page.reload();
  await openProfile(page);
  await tap(page, 'View Readings');
  await tap(page, 'E-mail results');
  assert.equal(await tickBox(page, 'quality@example.com').isChecked(), false);
  assert.equal(await tickBox(page, 'manager@example.org').isChecked(), true);
});

test('Print previews the readings, then prints the record and not the app', async (t) => {
  const page = await openReadings(t, [9.2]);
  await tap(page, 'Print');
  await see(page, 'Note: Discarded');
  await assertAccessible(page);
  await page.evaluate(`document.addEventListener('load', ({ target }) => {
    target.contentWindow.addEventListener('beforeprint', () => (window.printed = target.contentDocument.body.innerText));
  }, true)`);
  await tap(page, 'Print');
  const record = page.frameLocator('#print-frame');
  await record.locator('.F').waitFor({ state: 'attached' });
  assert.equal(await record.locator('.F').evaluate((row) => getComputedStyle(row).fontWeight), '700');
  await page.getByRole('button', { name: 'Print', disabled: false }).waitFor();
  assert.match(await page.evaluate<string>('window.printed'), /Harbour Kitchen.*Note: Discarded.*Signature/s);
});

test("downloads and the print frame work under the server's content policy", async (t) => {
  const page = await openReadings(t, [9.2]);
  const policy = (await page.request.get(page.url())).headers()['content-security-policy'];
  assert.match(policy!, /default-src 'self'/);
  // The console hears of a refusal in the frame too, where no script could listen.
  const refusals: string[] = [];
  page.on('console', (line) => /Content.Security.Policy/i.test(line.text()) && refusals.push(line.text()));

  await tap(page, 'E-mail results');
  assert.match((await downloadBy(page, 'Save to files')).text, /,9\.2,C,F,/);
  await tap(page, 'Back');
  await tap(page, 'Print');
  await see(page, 'Note: Discarded');
  await tap(page, 'Print');
  const box = page.frameLocator('#print-frame').locator('.F .result span');
  assert.equal(await box.evaluate((mark) => getComputedStyle(mark).borderTopStyle), 'solid');
  assert.deepEqual(refusals, []);
});

const TEXTS = [
  'Moved to the walk-in chiller and checked again. ',
  'WARM MEMO ',
  'Перенесено в холодильник ',
  'x',
];
const filled = (n: number, length: number) => ''.padEnd(length, TEXTS[n % TEXTS.length]);

/** Each gives the changes to the nth reading. The names only just fit their column, until they are bold. */
const LONG_PRINTS: Record<string, (n: number) => Partial<Reading>> = {
  'long notes': (n) => ({
    value: n * 100,
    label: filled(n, 1 + (n % 60)),
    note: filled(n >> 2, (n * 37) % 400),
  }),
  'failures of one item': () => ({ value: 9000, label: 'Butter torte for dessert' }),
  'failures in wide letters': () => ({ value: 9000, userName: 'ШЕФ ЮЖНЫЙ' }),
  'failures with a short note': () => ({ value: 9000, note: 'Discarded' }),
};

test('each numbered page of a long print is one sheet, on A4 and on US Letter', async (t) => {
  const { context } = await openApp(t);
  const paper = await context.newPage();
  const profile = aProfile();
  const display = { unit: 'F', ...createDateStyle('en-US', false) } as const;
  const summary = {
    title: filled(1, 60),
    location: filled(0, 80),
    scope: 'All dates',
    tally: '120',
    warning: null,
  };
  for (const [name, changes] of Object.entries(LONG_PRINTS)) {
    await t.test(name, async () => {
      const rows = Array.from({ length: 120 }, (_, n) =>
        layOut(printRow(aReading(profile, changes(n)), display)),
      );
      const html = printDocument(summary, rows, 'Jan 6, 2027');
      await paper.setContent(html);
      for (const format of ['A4', 'Letter']) {
        const sheets = (await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g);
        assert.equal(sheets?.length, html.match(/<section>/g)?.length, format);
      }
    });
  }
});
