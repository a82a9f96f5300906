import assert from 'node:assert/strict';

import axe from 'axe-core';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';

import { ensureBrowser } from '../../../scripts/browser';
import { newDataDir } from '../../support/server';
import { installBluetooth, probeOf } from './bluetooth';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export interface AppOptions extends BrowserContextOptions {
  /** 2 is the system's 200% text size. */
  textScale?: number;
  /** The browser's profile folder. Give the same one again to restart the browser. */
  userDataDir?: string;
}

/** Opens the production build in a browser of its own, with a phone's insets and a probe in range. */
export async function launchBrowser(
  url: string,
  { textScale = 1, userDataDir = newDataDir(), ...options }: AppOptions = {},
) {
  const context = await chromium.launchPersistentContext(userDataDir, {
    executablePath: ensureBrowser(),
    viewport: SIZES.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Only the tests of offline use need the app's files kept.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(30_000);
  await installBluetooth(context);
  const page = context.pages()[0]!;
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 48 } });
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  await page.goto(url);
  return { page, context, devtools, probe: probeOf(page), userDataDir, faults };
}

// A row shows a short label and "F", and is rightly spoken with the whole label and "Fail".
const SPOKEN_IN_FULL = /^label-content-name-mismatch: .*(reading|cooling)-row/;

export async function assertAccessible(page: Page) {
  await page.evaluate(axe.source);
  // The page's one landmark is the app's root; a dropdown and the announcer are outside it by design.
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ rules: { region: { enabled: false } } })`,
  );
  assert.deepEqual(
    violations
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
      .filter((fault) => !SPOKEN_IN_FULL.test(fault)),
    [],
  );
}
