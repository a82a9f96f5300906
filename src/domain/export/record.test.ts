import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile } from '../../../test/support/builders';
import { createDateStyle } from '../time';
import { summarise } from './record';

test('a summary names the filter, and writes all its counts alike', () => {
  const profile = aProfile();
  const { scope, tally } = summarise(
    profile,
    { profileId: profile.id, userName: profile.users[1]!.name, fromDay: 0, toDay: 0 },
    { total: 39_959, failed: 1738, deleted: 2100, deletedFailed: 1050 },
    createDateStyle('en-GB', true),
  );
  assert.equal(scope, '1 Jan 1970 · Late shift');
  assert.equal(tally, '39,959 readings, 1,738 failed · 2,100 readings deleted (1,050 failed)');
});
