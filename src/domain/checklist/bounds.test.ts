import assert from 'node:assert/strict';
import { test } from 'node:test';

import { coolingTo } from './cooling';
import { checkGroup } from './group';

test('check times may be exactly 30 minutes apart, across midnight too', () => {
  const timesOf = (times: string) => checkGroup({ name: 'Line', times }).group?.times;
  assert.deepEqual(['23:45, 00:15', '23:45, 00:14'].map(timesOf), [[15, 1425], undefined]);
});

test('cooling loses the figures that a new high limit has overtaken', () => {
  const cooling = {
    from: 57_000,
    stages: [
      { to: 21_000, minutes: 120 },
      { to: 5000, minutes: 360 },
    ],
  };
  assert.deepEqual(coolingTo(cooling, 21_000), { from: 57_000, stages: [{ to: 21_000, minutes: 360 }] });
  assert.deepEqual(coolingTo(cooling, 57_000), { stages: [{ to: 57_000, minutes: 360 }] });
});
