import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aBatchStart } from '../../../test/support/cooling';
import { holds } from '../../../test/support/property';
import { batchOf } from './batch';
import { withBatches } from './listing';

const PAGE = 3;
const instants = fc.array(fc.nat(40), { maxLength: 12 }).map((all) => all.sort((a, b) => b - a));
const pageOf = <Row>(all: Row[], size: number) => ({ rows: all.slice(0, size), whole: all.length <= size });

test('paging shows every reading and batch in order, and never puts a newer row above those on show', () => {
  holds(
    fc.property(instants, instants, (readingTimes, batchTimes) => {
      const readings = readingTimes.map((instant) => ({ instant, offsetMin: 0 }));
      const batches = batchTimes.map((instant) =>
        batchOf(aBatchStart(randomUUID(), { instant }), [], { instant, offsetMin: 0 }),
      );
      const all = [...readingTimes, ...batchTimes].sort((a, b) => b - a);
      const sizes = { readings: PAGE, batches: PAGE };
      let shown: number[] = [];
      for (let page = 0; page <= all.length / PAGE + 1; page++) {
        const { rows, shortOf } = withBatches(
          pageOf(readings, sizes.readings),
          pageOf(batches, sizes.batches),
        );
        shown = rows.map(({ instant }) => instant);
        assert.deepEqual(shown, all.slice(0, shown.length));
        sizes[shortOf] += PAGE;
      }
      assert.deepEqual(shown, all);
    }),
  );
});
