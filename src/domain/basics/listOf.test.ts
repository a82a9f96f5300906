import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { listOf } from './listOf';

test('a list names only its first fault, and one that is too long is not looked into', () => {
  const list = listOf(z.object({ low: z.int().default(0) }), 3);
  const pathsIn = (given: unknown) => list.safeParse(given).error?.issues.map(({ path }) => path);
  assert.deepEqual(list.parse([{}, { low: 2 }]), [{ low: 0 }, { low: 2 }]);
  assert.deepEqual(pathsIn([{}, { low: 'x' }, null]), [[1, 'low']]);
  assert.deepEqual(pathsIn([null, null, null, null]), [[]]);
});
