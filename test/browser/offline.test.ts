import { newDataDir } from '../support/server';
import { expect, test as base } from './support/app';
import type { App } from './support/browser';
import { importChecklist, storeMilk, tap } from './support/jobs';
import { keptOffline, tapWire } from './support/wire';

type KeptApp = App & { wire: Awaited<ReturnType<typeof tapWire>> };

const test = base.extend<{ keptApp: KeptApp }>({
  async keptApp({ openApp, server }, provide) {
    const wire = await tapWire(server.url);
    // A private window cannot install an app.
    const app = await openApp({ url: wire.url, serviceWorkers: 'allow', userDataDir: newDataDir() });
    await keptOffline(app.page);
    await provide({ ...app, wire });
    wire.cut();
  },
});

test('with no connection the app opens again, and stores another reading', async ({ keptApp }) => {
  const { page, wire, faults } = keptApp;
  await importChecklist(page);
  await storeMilk(page, '3');
  wire.cut();
  await page.reload();
  await storeMilk(page, '4');
  await tap(page, /^View Readings/);
  await page.getByText('2 readings').last().waitFor();
  expect(faults).toStrictEqual([]);
});

test('the browser finds nothing against installing it', async ({ keptApp }) => {
  const { devtools } = keptApp;
  await expect
    .poll(() => devtools.send('Page.getInstallabilityErrors'))
    .toStrictEqual({ installabilityErrors: [] });
});

test('a new version waits while the app is in use, also past a second tab, and is there at the next start', async ({
  keptApp,
}) => {
  const { page, context, wire } = keptApp;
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
  await importChecklist(page);
  await storeMilk(page, '3');
  expect(await isNext()).toBe(false);

  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('button', { name: /^Harbour Kitchen/ }).waitFor();
  expect(await isNext()).toBe(true);
});
