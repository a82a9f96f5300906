import type { Page } from '@playwright/test';

import { startServer } from '../support/server';
import { expect, test } from './support/app';
import { importChecklist, storeMilk } from './support/jobs';

const WATCH_POLICY = `window.broken = [];
  addEventListener('securitypolicyviolation', (event) => broken.push(event.violatedDirective + ' ' + event.blockedURI))`;

/** Loads the page again, and gives the way to ask what its content policy has stopped since. */
async function watchPolicy(page: Page) {
  await page.addInitScript(WATCH_POLICY);
  await page.reload();
  return () => page.evaluate<string[]>('broken');
}

test("the app does its work without breaking the server's content policy", async ({ openApp }) => {
  const { page } = await openApp();
  const stopped = await watchPolicy(page);
  await importChecklist(page);
  await storeMilk(page);
  expect(await stopped()).toStrictEqual([]);
});

test('a page may read the answer of a backup server on another address', async ({ openApp }) => {
  const { page } = await openApp();
  const other = await startServer();
  const refusal = await page.evaluate(async (url) => {
    const headers = { authorization: 'Bearer ended', 'content-type': 'application/json' };
    return (await fetch(`${url}/readings`, { method: 'POST', headers, body: '{}' })).json();
  }, other.url);
  await other.stop();
  expect(refusal.error).toBe('unauthorized');
});

test('a script written into the page does not run', async ({ openApp }) => {
  const { page } = await openApp();
  await page.evaluate(
    `document.head.append(Object.assign(document.createElement('script'), { text: 'window.ran = true' }))`,
  );
  expect(await page.evaluate('window.ran')).toBe(undefined);
});
