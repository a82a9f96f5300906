import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';

import { startServer } from '../../support/server';
import { launchBrowser, type AppOptions } from './browser';

/** Call it once at the top of a test file. Gives the way to open the app, served by the real server. */
export function serveApp() {
  const serving = startServer();
  after(async () => (await serving).stop());
  return async (t: TestContext, options?: AppOptions) => {
    const server = await serving;
    const app = await launchBrowser(server.url, options);
    t.after(async () => {
      await app.context.close();
      assert.deepEqual(app.faults, [], 'the page threw');
    });
    return { ...app, server };
  };
}
