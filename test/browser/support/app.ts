import { test as base, expect } from '@playwright/test';

import { startServer, type TestServer } from '../../support/server';
import { launchBrowser, openInBrowser, type App, type AppOptions } from './browser';

export { expect };

/** What the app's clock says when a test starts, unless the test gives a time. */
const AFTERNOON = new Date('2027-01-06T14:00:00Z');

/** Each call is another phone. It gets a whole browser of its own only if it is given a `userDataDir`. */
export type OpenApp = (options?: AppOptions & { url?: string }) => Promise<App & { server: TestServer }>;

export const test = base.extend<{ openApp: OpenApp }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async openApp({ browser, server }, provide) {
    const apps: App[] = [];
    await provide(async ({ url = server.url, ...given } = {}) => {
      const options = { time: AFTERNOON, ...given };
      const app = await (given.userDataDir
        ? launchBrowser(url, options)
        : openInBrowser(browser, url, options));
      apps.push(app);
      return { ...app, server };
    });
    for (const { context } of apps) await context.close();
    expect(
      apps.flatMap(({ faults }) => faults),
      'errors that the page threw',
    ).toStrictEqual([]);
  },
});
