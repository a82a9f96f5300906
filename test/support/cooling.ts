import { randomUUID } from 'node:crypto';

import type { AccuracyPoint } from '../../src/domain/accuracy/accuracyTest';
import type { BatchStart } from '../../src/domain/cooling/entries';
import type { Entry } from '../../src/domain/journal/entry';
import type { Cooling, FoodItem } from '../../src/domain/profile/profile';
import { RANGE_LOW, toGrid } from '../../src/domain/basics/temperature';
import { NOON } from './builders';

/** From 135 °F: to 70 °F in two hours, and to 41 °F in six. */
export const TWO_STAGES: Cooling = {
  from: toGrid(135, 'F'),
  stages: [
    { to: toGrid(70, 'F'), minutes: 120 },
    { to: toGrid(41, 'F'), minutes: 360 },
  ],
};

export const aCoolingItem = (changes: Partial<FoodItem> = {}): FoodItem => ({
  id: randomUUID(),
  label: 'Cooling',
  low: RANGE_LOW,
  high: toGrid(41, 'F'),
  unit: 'F',
  active: true,
  cooling: TWO_STAGES,
  ...changes,
});

const measured = (profileId: string) => ({
  id: randomUUID(),
  profileId,
  instant: NOON,
  offsetMin: 0,
  by: 'Early shift',
  source: 'probe' as const,
  location: 'Main line',
});

export const aBatchStart = (profileId: string, changes: Partial<BatchStart> = {}): BatchStart => ({
  ...measured(profileId),
  kind: 'batch',
  itemId: randomUUID(),
  label: 'Cooling',
  answer: 'chicken stock',
  unit: 'F',
  cooling: TWO_STAGES,
  value: toGrid(140, 'F'),
  ...changes,
});

/** A measurement of the batch, unless `fields` name another kind. */
export const aboutBatch = (start: BatchStart, instant: number, fields: object): Entry => ({
  ...measured(start.profileId),
  kind: 'batchMeasurement',
  about: start.id,
  instant,
  ...fields,
});

export const anAccuracyPoint = (profileId: string, changes: Partial<AccuracyPoint> = {}): AccuracyPoint => ({
  ...measured(profileId),
  kind: 'accuracy',
  thermometerId: 'bluetherm:12345678',
  thermometerName: '12345678 ThermapenBlue',
  expected: 0,
  value: 200,
  ...changes,
});
