import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { NOON } from '../../../test/support/builders';
import { aBatchStart, aboutBatch } from '../../../test/support/cooling';
import { batchNote } from '../export/csv/words';
import type { Entry } from '../journal/entry';
import { toGrid } from '../basics/temperature';
import { MINUTE_MS } from '../basics/time';
import { batchOf, isOpenFail } from './batch';
import type { BatchStart } from './entries';

const at = (minutes: number) => NOON + minutes * MINUTE_MS;

function begun(changes: Partial<BatchStart> = {}) {
  const start = aBatchStart(randomUUID(), changes);
  return {
    start,
    measured: (minutes: number, degrees: number, more = {}) =>
      aboutBatch(start, at(minutes), { value: toGrid(degrees, 'F'), ...more }),
    deleted: (minutes: number, { id }: Entry) =>
      aboutBatch(start, at(minutes), { kind: 'measurementDeletion', measurementId: id, reason: 'Mistyped' }),
    after: (minutes: number, ...entries: Entry[]) =>
      batchOf(start, entries, { instant: at(minutes), offsetMin: 0 }),
  };
}

test('a batch is judged again without a deleted measurement, which its record still shows once', () => {
  const { measured, deleted, after } = begun();
  const [cool, slip] = [measured(100, 68), measured(130, 500, { note: 'Stirred' })];
  assert.equal(after(131, cool, slip).state, 'failed');
  const batch = after(135, cool, slip, deleted(132, slip), deleted(133, slip));
  assert.deepEqual([batch.state, batch.last.id], ['running', cool.id]);
  assert.deepEqual(batchNote(batch, 'F').split('\n'), [
    '500.0 °F (Early shift, 6 Jan 14:10), Stirred · Deleted: Mistyped (Early shift, 6 Jan 14:12)',
  ]);
});

test('deleting the only proof takes the pass away', () => {
  const { measured, deleted, after } = begun();
  const slip = measured(100, 6.8);
  assert.equal(after(101, slip).state, 'passed');
  assert.equal(after(101, slip, deleted(101, slip)).state, 'running');
  assert.ok(isOpenFail(after(130, slip, deleted(130, slip))));
});

test('deleting a late measurement does not turn the clock back', () => {
  const { measured, deleted, after } = begun();
  const late = measured(130, 90);
  assert.equal(after(60, late, deleted(60, late)).state, 'failed');
});

test('deleting the first measurement ends the batch as no pass, and hides no miss', () => {
  const { start, measured, deleted, after } = begun();
  assert.equal(after(70, measured(60, 38), deleted(70, start)).state, 'ended');
  assert.equal(after(130, deleted(130, start)).state, 'failed');
  const slip = begun({ value: toGrid(14, 'F') });
  assert.ok(isOpenFail(slip.after(1)));
  assert.equal(slip.after(500, slip.deleted(1, slip.start)).state, 'ended');
});
