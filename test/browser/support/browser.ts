import { chromium, expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import axe from 'axe-core';

import { newDataDir } from '../../support/server';
import { installBluetooth, probeOf } from './bluetooth';
import { LAUNCH, PATIENCE_MS } from './chromium';
import { agreeWithServer, installClock, shieldDown } from './clock';
import { databaseWithChecklist, plantDatabase } from './records';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const PHONE: BrowserContextOptions = {
  viewport: SIZES.phone,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  // Only the tests of offline use need the app's files kept.
  serviceWorkers: 'block',
};

export interface AppOptions extends BrowserContextOptions {
  /** Starts a fake clock at this time. With none, the clock is the real one. */
  time?: Date | number;
  /** Lets the app see the real time on the server's replies. */
  realServerTime?: boolean;
  /** The app starts with this checklist file imported. */
  checklist?: object;
  /** The app starts with this SQLite file as its database. */
  database?: Buffer;
  /** 2 is the system's 200% text size. */
  textScale?: number;
  /** The browser's profile folder. Give the same one again to restart the browser. */
  userDataDir?: string;
}

/** Opens the production build, with a phone's insets and a probe in range. */
async function load(page: Page, url: string, options: AppOptions) {
  const { time, realServerTime, checklist, database, textScale = 1 } = options;
  const context = page.context();
  context.setDefaultTimeout(PATIENCE_MS);
  const records = checklist ? await databaseWithChecklist(checklist, Number(time ?? Date.now())) : database;
  if (records) await plantDatabase(page, url, records);
  if (time !== undefined) await installClock(page, time);
  if (!realServerTime) await agreeWithServer(page);
  await installBluetooth(context);
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 48 } });
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  await page.goto(url);
  return { page, context, devtools, probe: probeOf(page), faults };
}

export type App = Awaited<ReturnType<typeof load>>;

/** Opens the app in a private window of this browser. */
export async function openInBrowser(browser: Browser, url: string, options: AppOptions) {
  const context = await browser.newContext({ ...PHONE, ...options });
  return load(await context.newPage(), url, options);
}

/** Opens the app in a browser of its own, which keeps its storage on disk. */
export async function launchBrowser(
  url: string,
  { userDataDir = newDataDir(), ...options }: AppOptions = {},
) {
  const context = await chromium.launchPersistentContext(userDataDir, { ...LAUNCH, ...PHONE, ...options });
  return { ...(await load(context.pages()[0]!, url, options)), userDataDir };
}

// A row shows a short label and "F", and is rightly spoken with the whole label and "Fail".
const SPOKEN_IN_FULL = /^label-content-name-mismatch: .*(reading|cooling)-row/;

export async function assertAccessible(page: Page) {
  await shieldDown(page);
  if (!(await page.evaluate(`'axe' in window`))) await page.evaluate(axe.source);
  // The page's one landmark is the app's root; a dropdown and the announcer are outside it by design.
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'], rules: { region: { enabled: false } } }).then((all) => all.violations)`,
  );
  expect(
    violations
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
      .filter((fault) => !SPOKEN_IN_FULL.test(fault)),
  ).toStrictEqual([]);
}
