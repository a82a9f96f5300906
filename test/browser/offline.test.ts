import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';

import type { Page } from 'playwright-core';

import { startServer } from '../support/server';
import { launchBrowser } from './support/browser';
import { chooseUser, storeManually, tap } from './support/jobs';
import { keptOffline, tapWire } from './support/wire';

const serving = startServer();
after(async () => (await serving).stop());

async function openKeptApp(t: TestContext) {
  const wire = await tapWire((await serving).url);
  const app = await launchBrowser(wire.url, { serviceWorkers: 'allow' });
  t.after(() => app.context.close().then(wire.cut));
  await keptOffline(app.page);
  return { ...app, wire };
}

async function storeInPractice(page: Page, opener: RegExp, value: string) {
  await tap(page, opener);
  await chooseUser(page, 'Trainee');
  await storeManually(page, 'Whole milk', value);
}

test('with no connection the app opens again, and stores another reading', async (t) => {
  const { page, wire, faults } = await openKeptApp(t);
  await storeInPractice(page, /^Try the practice probe/, '3');
  wire.cut();
  await page.reload();
  await storeInPractice(page, /^Practice kitchen/, '4');
  await tap(page, /^View Readings/);
  await page.getByText('2 readings').last().waitFor();
  assert.deepEqual(faults, []);
});

test('the browser finds nothing against installing it', async (t) => {
  const { devtools } = await openKeptApp(t);
  assert.deepEqual(await devtools.send('Page.getInstallabilityErrors'), { installabilityErrors: [] });
});

test('a new version waits while the app is in use, also past a second tab, and is there at the next start', async (t) => {
  const { page, context, wire } = await openKeptApp(t);
  await page.getByText('No profiles yet').waitFor();
  const textOf = async (path: string) => (await fetch(wire.url + path)).text();
  const worker = await textOf(/'(.*)'/.exec(await textOf('/sw.js'))![1]!);
  wire.replace('/sw.js', 'text/javascript', worker.replace(/(index\.html",revision:")\w+/, '$1next'));
  wire.replace('/index.html', 'text/html', (await textOf('/')).replace('<html', '<html data-next'));
  const isNext = () => page.evaluate(() => 'next' in document.documentElement.dataset);

  await page.evaluate(async () => {
    const { installing } = (await (
      await navigator.serviceWorker.ready
    ).update()) as never as ServiceWorkerRegistration;
    await new Promise((changed) => installing!.addEventListener('statechange', changed));
  });
  const second = await context.newPage();
  await second.goto(wire.url);
  await second.getByText(/already open in another tab/).waitFor();
  await second.close();
  await storeInPractice(page, /^Try the practice probe/, '3');
  assert.equal(await isNext(), false);

  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('button', { name: /^Practice kitchen/ }).waitFor();
  assert.equal(await isNext(), true);
});
