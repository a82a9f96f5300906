import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile } from '../../test/support/builders';
import { displayIn } from '../../test/support/language';
import { summarise } from './summary';

test('a summary names the filter, and writes all its counts alike', () => {
  const profile = { ...aProfile(), restoring: false };
  const { scope, tallies } = summarise(
    { profileId: profile.id, userName: 'Late shift', itemId: profile.items[1]!.id, fromDay: 0, toDay: 0 },
    {
      profile,
      counts: { total: 39_959, failed: 1738, deleted: 2100, deletedFailed: 1050 },
      batchCounts: { total: 0, failed: 0 },
      accuracyTests: [],
    },
    displayIn('en'),
  );
  assert.equal(scope, '1 Jan 1970 · Late shift · Sliced ham');
  assert.deepEqual(tallies, ['39,959 readings, 1,738 failed · 2,100 deleted (1,050 failed)']);
});
