import { CHECKLIST } from '../support/checklist';
import { newDataDir } from '../support/server';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { importChecklist, see, tap, waitForText } from './support/jobs';
import { keptOffline } from './support/wire';

test('while the page is open, a reminder shows at its time, and a tap on it opens the check', async ({
  openApp,
}) => {
  const { page, context } = await openApp({
    serviceWorkers: 'allow',
    permissions: ['notifications'],
    // A private window shows no notifications.
    userDataDir: newDataDir(),
    time: new Date('2027-01-06T11:50:00Z'),
  });
  await keptOffline(page);
  await importChecklist(page, {
    ...CHECKLIST,
    groups: [{ name: 'Fridges', times: ['12:00'] }],
    items: CHECKLIST.items.map((item) => ({ ...item, group: 'Fridges' })),
  });
  await tap(page, 'Settings');
  await see(page, 'In a browser, reminders show only while the app is open.');
  await assertAccessible(page);

  const titles = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  await page.clock.fastForward('00:05');
  await expect.poll(() => titles()).toStrictEqual([]);
  for (let minute = 0; minute < 20 && (await titles()).length === 0; minute++)
    await page.clock.fastForward('01:00');
  await expect.poll(() => titles()).toStrictEqual(['Fridges, 12:00']);

  // No test can press a system notification, so the worker is sent the event that a press would raise.
  await context.serviceWorkers()[0]!.evaluate(`registration.getNotifications().then(([notification]) => {
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }));
  })`);
  await waitForText(page, 'item-picker', /Fridges, 12:00/);
});
