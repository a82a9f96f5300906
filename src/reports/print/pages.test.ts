import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { heightOf, sum } from './measure';
import { paginate } from './pages';
import { UPRIGHT } from '../../domain/export/paper';

test('every row is on exactly one page, in order, under its own head, and only a lone row runs over', () => {
  const block = (max: number) => fc.record({ html: fc.string(), height: fc.integer({ min: 10, max }) });
  const tables = fc.array(fc.record({ head: block(40), rows: fc.array(block(700)) }));
  fc.assert(
    fc.property(tables, (all) => {
      const pages = paginate(all, 600, 50);
      const headed = (some: typeof all) => some.flatMap(({ head, rows }) => rows.map((row) => [head, row]));
      assert.deepEqual(headed(pages.flat()), headed(all));
      for (const page of pages) {
        const height = sum(page.flatMap(({ head, rows }) => [head, ...rows].map((part) => part.height)));
        assert.ok(height <= 600 || headed(page).length === 1);
        assert.ok(page.length > 0 || headed(all).length === 0);
      }
    }),
    { seed: 35 },
  );
});

test('the signature takes the last row with it sooner than stand alone', () => {
  const table = { head: { html: '', height: 20 }, rows: Array(6).fill({ html: '', height: 100 }) };
  const sizes = (ending: number) => paginate([table], 620, ending).map(([part]) => part!.rows.length);
  assert.deepEqual([sizes(0), sizes(50)], [[6], [5, 1]]);
});

test('line breaks, long words and wide scripts all take room', () => {
  const height = (text: string) => heightOf(UPRIGHT, text);
  assert.ok(height('a\nb') > height('a b'));
  assert.ok(height('a'.repeat(200)) > height('a'));
  assert.ok(height('冷'.repeat(60)) > height('a'.repeat(60)));
});
