import { expect, test } from './support/app';
import { waitForText } from './support/jobs';
import { kitchenFor, ROUND_WAYS, walkRound } from './support/round';

for (const how of ROUND_WAYS) {
  test(`of 40 items with two failures, touches for each pass by ${how.way}: ${how.touches}`, async ({
    openApp,
  }) => {
    const app = await openApp(kitchenFor(how));
    expect(await walkRound(app, how)).toStrictEqual({
      toStart: how.check ? 1 : 2,
      forPasses: Array(38).fill(how.touches),
    });
    const end = how.check ? 'Fridges, 12:00 · Done · 40 of 40 · 2 failed.*' : '40 items';
    await waitForText(app.page, 'item-picker', new RegExp(`^${end}Choose an item`));
  });
}
