import assert from 'node:assert/strict';
import { test } from 'node:test';

import { batched } from './batched';

test('calls made together share runs of bounded size, and each gets its own answer', async () => {
  const runs: number[][] = [];
  const doubled = batched(async (inputs: number[]) => {
    runs.push(inputs);
    return inputs.map((input) => input * 2);
  }, 3);
  assert.deepEqual(await Promise.all([1, 2, 3, 4].map(doubled)), [2, 4, 6, 8]);
  assert.equal(await doubled(5), 10);
  assert.deepEqual(runs, [[1, 2, 3], [4], [5]]);
});

test('a failed run fails its own calls and no others', async () => {
  const echo = batched(async (inputs: string[]) => {
    if (inputs.includes('bad')) throw new Error('Disk full');
    return inputs;
  }, 2);
  const outcomes = await Promise.allSettled(['a', 'bad', 'c'].map(echo));
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['rejected', 'rejected', 'fulfilled'],
  );
});
