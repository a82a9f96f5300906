import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { gridValue, holds } from '../../../test/support/property';
import { judge } from './limits';
import { plotTrace } from './plot';

test('the trace stays in its frame, and ends inside the safe band only for a pass', () =>
  holds(
    fc.property(
      fc.array(gridValue, { minLength: 1, maxLength: 30 }),
      gridValue,
      fc.integer({ min: 1, max: 99_000 }),
      (values, low, width) => {
        const limits = { low, high: low + width };
        const {
          points,
          bands: [safeBand],
        } = plotTrace(
          values.map((value, index) => ({ value, at: index * 1000 })),
          limits,
        )!;
        const { y } = points.at(-1)!;
        assert.ok(points.every((point) => point.x >= 0 && point.x <= 1 && point.y > 0 && point.y < 1));
        assert.equal(y >= safeBand!.top && y <= safeBand!.bottom, judge(values.at(-1)!, limits) === 'P');
      },
    ),
  ));

test('the middle of a narrow band is drawn in its middle, and a one-sided band runs off the edge', () => {
  const chilled = plotTrace([{ value: 2500, at: 0 }], { low: 0, high: 5000 })!;
  assert.equal(chilled.points[0]!.y, (chilled.bands[0]!.top + chilled.bands[0]!.bottom) / 2);
  assert.ok(plotTrace([{ value: 70_000, at: 0 }], { low: 63_000, high: 300_000 })!.bands[0]!.top < 0);
});
