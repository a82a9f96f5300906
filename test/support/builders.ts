import { randomUUID } from 'node:crypto';

import { judge } from '../../src/domain/limits';
import type { Kitchen } from '../../src/domain/profile';
import type { Reading } from '../../src/domain/reading';

export const NOON = Date.UTC(2027, 0, 6, 12);

export const chilledItems = (labels: string[]): Kitchen['items'] =>
  labels.map((label) => ({ id: randomUUID(), label, low: 0, high: 5000, unit: 'C', active: true }));

export function aKitchen(changes: Partial<Kitchen> = {}): Kitchen {
  return {
    id: randomUUID(),
    name: 'Harbour Kitchen',
    location: 'Main line',
    practice: false,
    createdAt: NOON,
    updatedAt: NOON,
    operators: ['Early shift', 'Late shift'].map((name) => ({ id: randomUUID(), name, active: true })),
    items: chilledItems(['Whole milk', 'Sliced ham', 'Potato salad']),
    notes: ['Moved to walk-in chiller', 'Discarded'].map((text) => ({ id: randomUUID(), text })),
    recipients: ['quality@example.com', 'manager@example.org'].map((email) => ({
      id: randomUUID(),
      email,
      selected: true,
    })),
    ...changes,
  };
}

/** A reading of the kitchen's first item by its first user, with the result that its value deserves. */
export function aReading(kitchen: Kitchen, changes: Partial<Omit<Reading, 'result'>> = {}): Reading {
  const operator = kitchen.operators[0]!;
  const item = kitchen.items[0]!;
  const reading = {
    id: randomUUID(),
    profileId: kitchen.id,
    operatorId: operator.id,
    operatorName: operator.name,
    itemId: item.id,
    label: item.label,
    low: item.low,
    high: item.high,
    value: 4000,
    takenAt: NOON,
    offsetMin: 0,
    source: 'probe' as const,
    probeId: 'probe-1',
    probeName: '12345678 ThermapenBlue',
    note: null,
    ...changes,
  };
  return { ...reading, result: judge(reading.value, reading) };
}
