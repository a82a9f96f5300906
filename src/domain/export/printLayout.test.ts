import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { heightOf, paginate } from './printLayout';

test('every row is on exactly one page, in order, and no page is empty', () => {
  const rows = fc.array(fc.record({ height: fc.integer({ min: 10, max: 900 }) }), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(rows, (all) => {
      const pages = paginate(all, 80, 50);
      assert.deepEqual(pages.flat(), all);
      assert.ok(pages.every((page) => page.length > 0));
    }),
    { seed: 35 },
  );
});

test('the signature takes the last row with it sooner than stand alone', () => {
  const rows = Array.from({ length: 6 }, () => ({ height: 100 }));
  const sizes = (ending: number) => paginate(rows, 50, ending).map((page) => page.length);
  assert.deepEqual([sizes(0), sizes(50)], [[6], [5, 1]]);
});

test('line breaks, long words and wide scripts all take room', () => {
  assert.ok(heightOf('a\nb') > heightOf('a b'));
  assert.ok(heightOf('a'.repeat(200)) > heightOf('a'));
  assert.ok(heightOf('冷'.repeat(60)) > heightOf('a'.repeat(60)));
});
