import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { aChecklist, anItem } from '../support/checklistFiles';
import { serveApp } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  chooseFile,
  chooseUser,
  importChecklist,
  openProfile,
  see,
  shown,
  storeManually,
  tap,
} from './support/jobs';

const openApp = serveApp();

test('acceptance 2: an imported file gives its 3 users and 5 items, and Measure lists them in file order', async (t) => {
  const { page } = await openApp(t);
  await tap(page, 'Import checklist');
  await button(page, 'Choose file').waitFor();
  await assertAccessible(page);
  await chooseFile(page, aChecklist());
  for (const text of ['Station Café', '3 users', '5 items', '2 notes']) await see(page, text);
  await assertAccessible(page);
  await tap(page, 'Confirm');

  await tap(page, 'Edit Station Café');
  await see(page, '3 users');
  await page.getByRole('tab', { name: 'Items' }).click();
  await see(page, '5 items');
  await tap(page, 'Back');

  await openProfile(page, 'Station Café');
  await shown(page, 'user-picker').click();
  await button(page, 'Manager').waitFor();
  assert.match(await page.getByRole('dialog').innerText(), /Opener.*Closer.*Manager/s);
  await tap(page, 'Opener');
  await shown(page, 'item-picker').click();
  const items = page.getByRole('group', { name: 'Items' });
  await items.getByText('Coleslaw').waitFor();
  assert.match(await items.innerText(), /Yoghurt.*Pâté.*Ice cream.*Gravy.*Coleslaw/s);
});

test('acceptance 3: an item with low 10 and high 5 is named in the error, and no profile is created', async (t) => {
  const { page } = await openApp(t);
  await tap(page, 'Import checklist');
  await chooseFile(page, aChecklist({ items: [anItem('Yoghurt'), anItem('Brie', { low: 10, high: 5 })] }));
  await see(page, '1 problem with this file');
  assert.match(await shown(page, 'import-problem').innerText(), /"Brie": The low limit \(10\) must be less/);
  assert.equal(await button(page, 'Confirm').count(), 0);
  await assertAccessible(page);

  await chooseFile(page, Buffer.alloc(2_000_000, ' '));
  await see(page, /larger than 1 MB/);
  await page.reload();
  await see(page, 'No profiles yet');
});

test('a replace asks first, shows the changed limits and keeps the readings', async (t) => {
  const { page } = await openApp(t);
  await importChecklist(page, aChecklist());
  await openProfile(page, 'Station Café');
  await chooseUser(page, 'Opener');
  await storeManually(page, 'Pâté', '4');
  await tap(page, 'Back');

  await tap(page, 'Import checklist');
  await chooseFile(page, { profile: { name: 'station café' }, items: [anItem('Yoghurt', { high: 3 })] });
  await see(page, 'The users stay as they are');
  await tap(page, 'Confirm');
  const question = await page.getByRole('dialog').innerText();
  assert.match(
    question,
    /keeps its 1 reading.*Yoghurt: was 0.0 to 5.0\s°C, now 0.0 to 3.0\s°C.*Pâté \(item,/s,
  );
  await assertAccessible(page);
  await tap(page, 'Replace');

  await openProfile(page, 'station café');
  await tap(page, 'View Readings');
  await button(page, /^Pâté, Pass/).waitFor();
});

test('Export checklist downloads the file that was imported', async (t) => {
  const { page } = await openApp(t);
  await importChecklist(page, aChecklist());
  await tap(page, 'Edit Station Café');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export checklist/)]);
  assert.equal(download.suggestedFilename(), 'checklist_Station_Café.json');
  assert.deepEqual(JSON.parse(await readFile(await download.path(), 'utf8')), aChecklist());
});
