import { MINUTE_MS } from '../../src/domain/basics/time';
import { CHECKLIST } from '../support/checklist';
import { newDataDir } from '../support/server';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { importChecklist, see, tap, waitForText } from './support/jobs';
import { keptOffline } from './support/wire';

const NOON = new Date('2027-01-06T12:00:00Z').getTime();

/** A reminder is only a timer in the page. The clock must not be wound past its time before it is set. */
const WATCH_TIMERS = `{
  const set = setTimeout;
  window.setTimeout = (job, ms, ...rest) => {
    if (ms > 60_000 && Math.abs(Date.now() + ms - ${NOON}) < 1000) window.reminderIsSet = true;
    return set(job, ms, ...rest);
  };
}`;

test('while the page is open, a reminder shows at its time, and a tap on it opens the check', async ({
  openApp,
}) => {
  const { page, context } = await openApp({
    serviceWorkers: 'allow',
    permissions: ['notifications'],
    // A private window shows no notifications.
    userDataDir: newDataDir(),
    time: NOON - 10 * MINUTE_MS,
  });
  await keptOffline(page);
  await page.evaluate(WATCH_TIMERS);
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
  await expect.poll(() => page.evaluate('window.reminderIsSet')).toBe(true);
  await page.clock.pauseAt(NOON - MINUTE_MS);
  expect(await titles()).toStrictEqual([]);
  await page.clock.fastForward(MINUTE_MS + 1000);
  await page.clock.resume();
  await expect.poll(() => titles()).toStrictEqual(['Fridges, 12:00']);

  // No test can press a system notification, so the worker is sent the event that a press would raise.
  await context.serviceWorkers()[0]!.evaluate(`registration.getNotifications().then(([notification]) => {
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }));
  })`);
  await waitForText(page, 'item-picker', /Fridges, 12:00/);
});
