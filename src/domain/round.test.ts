import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading } from '../../test/support/builders';
import { advance, describeTally, NEW_ROUND, pickItem, startRecheck, type Round } from './round';

const profile = aProfile();
const [milk, ham, salad] = profile.items.map(({ id }) => id) as [string, string, string];
const measure = (round: Round, value: number) =>
  advance(round, profile.items, aReading(profile, { itemId: round.itemId!, value }));

test('the list moves on in order, ends with a tally and never wraps', () => {
  const second = measure(pickItem(NEW_ROUND, milk), 4000);
  assert.equal(second.itemId, ham);
  const ended = measure(measure(second, 9000), 4000);
  assert.deepEqual(
    [ended.itemId, ended.finished, describeTally(ended, profile.items)],
    [null, true, '2 passed, 1 failed'],
  );
  assert.deepEqual(pickItem(ended, milk), { ...NEW_ROUND, itemId: milk });
});

test('the tally owns up to a skipped item, and going back for it keeps the round', () => {
  const ended = measure(pickItem(measure(pickItem(NEW_ROUND, milk), 9000), salad), 4000);
  assert.equal(describeTally(ended, profile.items), '1 passed, 1 failed, 1 skipped');
  const mended = measure(pickItem(ended, ham), 4000);
  assert.deepEqual([describeTally(mended, profile.items), mended.toRecheck], ['2 passed, 1 failed', [milk]]);
});

test('a recheck returns to where the list was', () => {
  const atSalad = measure(measure(pickItem(NEW_ROUND, milk), 9000), 4000);
  assert.deepEqual(atSalad.toRecheck, [milk]);
  const failedAgain = measure(startRecheck(atSalad, milk), 8000);
  assert.deepEqual([failedAgain.itemId, failedAgain.toRecheck], [salad, [milk]]);
  const mended = measure(startRecheck(failedAgain, milk), 4000);
  assert.deepEqual([mended.itemId, mended.toRecheck, mended.finished], [salad, [], false]);
});

test('a recheck after the last item returns to the tally', () => {
  const rechecked = measure(startRecheck(measure(pickItem(NEW_ROUND, salad), 9000), salad), 4000);
  assert.deepEqual(
    [rechecked.itemId, rechecked.finished, describeTally(rechecked, profile.items)],
    [null, true, '1 passed, 1 failed'],
  );
});
