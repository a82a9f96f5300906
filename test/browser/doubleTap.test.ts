import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp } from './support/app';
import { button, chooseUser, importChecklist, openProfile, see, storeManually, tap } from './support/jobs';

const openApp = serveApp();

test('the second half of a double tap does not answer the dialog that the first half opened', async (t) => {
  const { page } = await openApp(t);
  await importChecklist(page);
  await openProfile(page);
  await chooseUser(page);
  await storeManually(page, 'Whole milk', '3');
  await tap(page, /^Whole milk, Pass/);
  await button(page, 'Delete').dblclick();
  await see(page, 'Delete this reading?');
  await tap(page, 'Delete reading');
  await see(page, 'Stored readings appear here');
  assert.equal(await page.getByRole('dialog').count(), 0);
});
