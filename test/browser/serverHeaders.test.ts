import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { startServer } from '../support/server';
import { serveApp } from './support/app';
import { chooseUser, storeManually, tap } from './support/jobs';

const openApp = serveApp();

const WATCH_POLICY = `window.broken = [];
  addEventListener('securitypolicyviolation', (event) => broken.push(event.violatedDirective + ' ' + event.blockedURI))`;

/** Loads the page again, and gives the way to ask what its content policy has stopped since. */
async function watchPolicy(page: Page) {
  await page.addInitScript(WATCH_POLICY);
  await page.reload();
  return () => page.evaluate<string[]>('broken');
}

test("the app does its work without breaking the server's content policy", async (t) => {
  const { page } = await openApp(t);
  const stopped = await watchPolicy(page);
  await tap(page, /^Try the practice probe/);
  await chooseUser(page, 'Trainee');
  await storeManually(page, 'Whole milk', '3');
  assert.deepEqual(await stopped(), []);
});

test('a page may read the answer of a backup server on another address', async (t) => {
  const { page } = await openApp(t);
  const other = await startServer();
  t.after(other.stop);
  const refusal = await page.evaluate(async (url) => {
    const headers = { authorization: 'Bearer ended', 'content-type': 'application/json' };
    return (await fetch(`${url}/readings`, { method: 'POST', headers, body: '{}' })).json();
  }, other.url);
  assert.equal(refusal.error, 'unauthorized');
});

test('a script written into the page does not run', async (t) => {
  const { page } = await openApp(t);
  await page.evaluate(
    `document.head.append(Object.assign(document.createElement('script'), { text: 'window.ran = true' }))`,
  );
  assert.equal(await page.evaluate('window.ran'), undefined);
});
