import { randomUUID } from 'node:crypto';

import { judge } from '../../src/domain/basics/limits';
import type { Profile } from '../../src/domain/profile/profile';
import type { Reading } from '../../src/domain/readings/reading';

export const NOON = Date.UTC(2027, 0, 6, 12);

export const chilledItems = (labels: string[]): Profile['items'] =>
  labels.map((label) => ({ id: randomUUID(), label, low: 0, high: 5000, unit: 'C', active: true }));

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    name: 'Harbour Kitchen',
    location: 'Main line',
    practice: false,
    createdAt: NOON,
    updatedAt: NOON,
    users: ['Early shift', 'Late shift'].map((name) => ({ id: randomUUID(), name, active: true })),
    items: chilledItems(['Whole milk', 'Sliced ham', 'Potato salad']),
    groups: [],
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
export function aReading(profile: Profile, changes: Partial<Omit<Reading, 'result'>> = {}): Reading {
  const user = profile.users[0]!;
  const item = profile.items[0]!;
  const reading = {
    id: randomUUID(),
    profileId: profile.id,
    userId: user.id,
    userName: user.name,
    itemId: item.id,
    label: item.label,
    low: item.low,
    high: item.high,
    value: 4000,
    instant: NOON,
    offsetMin: 0,
    source: 'probe' as const,
    probeId: 'probe-1',
    probeName: '12345678 ThermapenBlue',
    note: null,
    ...changes,
  };
  return { ...reading, result: judge(reading.value, reading) };
}
