// The page's fake clock runs at the usual pace. Tests wind it on in place of waiting, and hold it to time a touch.
import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '../../../src/domain/basics/time';
import { PATIENCE_MS } from './chromium';

const faked = new WeakSet<Page>();

const shieldOf = (page: Page) => page.getByTestId('shield');

/**
 * Before each action or assertion, Playwright winds the clock on until the app takes touches again.
 * Use a page's locators one at a time: of two that meet the shield together, one waits for ever.
 */
const skipShields = (page: Page) =>
  page.addLocatorHandler(
    shieldOf(page),
    async (shield) => {
      while (await shield.isVisible()) await page.clock.runFor(DOUBLE_TAP_MS);
    },
    { noWaitAfter: true },
  );

export async function installClock(page: Page, time: Date | number) {
  await page.clock.install({ time });
  faked.add(page);
  await skipShields(page);
}

/** On a real clock, as in a benchmark, it waits. */
export const windOn = (page: Page, ms: number) =>
  faked.has(page) ? page.clock.runFor(ms) : page.waitForTimeout(ms);

/** Winds the clock on in steps until this shows. */
export async function windUntil(target: Locator, stepMs = 1000) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await target.isVisible())) {
    if (Date.now() > deadline) throw new Error(`${target} never showed`);
    await windOn(target.page(), stepMs);
  }
}

/** For the mouse and the keyboard, which do not wait for the shield as a locator does. */
export async function shieldDown(page: Page) {
  while (await shieldOf(page).isVisible()) await windOn(page, DOUBLE_TAP_MS);
}

/** From here on, time passes only by `windOn`, however slow the machine is. A shield stays up as long. */
export async function holdClock(page: Page) {
  await shieldDown(page);
  if (!faked.has(page)) return;
  await page.removeLocatorHandler(shieldOf(page));
  // A running clock can pass the moment at which it is to pause, so the date is fixed first.
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

export async function releaseClock(page: Page) {
  if (!faked.has(page)) return;
  await page.clock.resume();
  await skipShields(page);
}

const DATE_REPLIES = `{
  const realFetch = fetch;
  globalThis.fetch = async (...request) => {
    const reply = await realFetch(...request);
    const headers = new Headers(reply.headers);
    if (headers.has('date')) headers.set('date', new Date().toUTCString());
    return Object.defineProperty(reply, 'headers', { value: headers });
  };
}`;

/** Dates the server's replies by the page's clock. Otherwise the app would rightly find its fake clock wrong. */
export const agreeWithServer = (page: Page) => page.addInitScript(DATE_REPLIES);
