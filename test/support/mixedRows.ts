import type { Reading } from '../../src/domain/readings/reading';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { RANGE_HIGH, RANGE_LOW } from '../../src/domain/basics/temperature';
import { NOON } from './builders';

const HOT = { low: 63_000, high: RANGE_HIGH };
const FROZEN = { low: RANGE_LOW, high: -18_000 };

/** Newest first: the widest values, the longest words, and each thing that a row can say. */
export const MIXED_ROWS: Partial<Reading>[] = [
  { label: 'Chicken soup', ...HOT, value: 74_500 },
  { label: 'Tuna mayonnaise', value: 9200, note: 'Thrown away' },
  { label: 'Freezer', ...FROZEN, value: -19_400 },
  {
    label: 'Delivery',
    answer: 'Hill Farm',
    value: 3100,
    userName: 'Maria Fernanda de los Santos Villanueva',
  },
  { label: 'Whole milk', source: 'manual' as const },
  { label: 'Cooked', answer: 'Chicken pie', ...HOT, value: 48_889, note: 'Cooked longer' },
  { label: 'Line fridge 1', value: 2800, doubts: ['unstable' as const] },
  { label: 'Line fridge 2', value: 5020 },
  { label: 'Fryer oil', ...HOT, value: RANGE_HIGH },
  {
    label: 'Blast freezer',
    ...FROZEN,
    value: -48_800,
    source: 'manual' as const,
    doubts: ['clock' as const],
  },
  { label: 'W'.repeat(60), value: 8800, note: 'The door was left open overnight. '.repeat(5).trim() },
  { label: 'Ice cream', ...FROZEN, value: -10_000, instant: NOON - 9 * DAY_MS },
].map((fields, n) => ({ instant: NOON - n * 7 * MINUTE_MS, ...fields }));
