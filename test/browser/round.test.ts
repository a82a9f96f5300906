import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp } from './support/app';
import { waitForText } from './support/jobs';
import { ROUND_WAYS, walkRound } from './support/round';

const openApp = serveApp();

for (const how of ROUND_WAYS) {
  test(`of 40 items with two failures, touches for each pass by ${how.way}: ${how.touches}`, async (t) => {
    const app = await openApp(t);
    assert.deepEqual(await walkRound(app, how), {
      toStart: how.check ? 1 : 2,
      forPasses: Array(38).fill(how.touches),
    });
    const end = how.check ? 'Fridges, 12:00 · Done' : 'Round finished';
    await waitForText(app.page, 'item-picker', new RegExp(`${end}38 passed, 2 failed(?!,)`));
  });
}
