import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp } from './support/app';
import { waitForText } from './support/jobs';
import { ROUND_WAYS, walkRound } from './support/round';

const openApp = serveApp();

for (const how of ROUND_WAYS) {
  test(`in a 40-item round with two failures, touches for each pass by ${how.way}: ${how.touches}`, async (t) => {
    const app = await openApp(t);
    assert.deepEqual(await walkRound(app, how), Array(38).fill(how.touches));
    await waitForText(app.page, 'item-picker', /Round finished38 passed, 2 failed(?!,)/);
  });
}
