import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { aCoolingItem } from '../../../test/support/cooling';
import {
  profileFromWire,
  profileToWire,
  readingFromWire,
  readingToWire,
  wireProfile,
  wireReading,
} from './wire';
import { RANGE_HIGH, RANGE_LOW } from '../basics/temperature';
import { WIDEST_OFFSET_MIN } from '../basics/time';

const profile = aProfile();
const overTheWire = (body: unknown): unknown => JSON.parse(JSON.stringify(body));
const aBody = () => readingToWire({ ...aReading(profile), deleted: false, seq: 1 });

test('any reading crosses the wire unchanged', () => {
  const temperature = fc.integer({ min: RANGE_LOW, max: RANGE_HIGH });
  const anyText = fc.string({
    unit: fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code)),
  });
  const fields = fc.record({
    value: temperature,
    instant: fc.oneof(fc.constant(0), fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) })),
    offsetMin: fc.integer({ min: -WIDEST_OFFSET_MIN, max: WIDEST_OFFSET_MIN }),
    label: anyText.map((text) => ` x${text}`),
    probeName: fc.option(anyText),
    note: fc.option(anyText),
  });
  const limits = fc.uniqueArray(temperature, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(fields, limits, fc.boolean(), (changes, ends, deleted) => {
      const reading = {
        ...aReading(profile, { ...changes, low: Math.min(...ends), high: Math.max(...ends) }),
        deleted,
      };
      const received = wireReading.parse(overTheWire(readingToWire({ ...reading, seq: 7 })));
      assert.deepEqual(readingFromWire(received), reading);
    }),
    { seed: 41, numRuns: 1000 },
  );
});

test('a profile crosses the wire unchanged, with its inactive entries', () => {
  const sent = aProfile({
    items: [{ ...profile.items[0]!, low: 57_222, high: RANGE_HIGH, unit: 'F', active: false }],
  });
  const wire = profileToWire(sent, 3);
  assert.deepEqual(wireProfile.parse(overTheWire(wire)), wire);
  assert.deepEqual(profileFromWire(wire), sent);
});

test("a time is written as the kitchen's clock read it, and Z is read as no offset", () => {
  const body = readingToWire({ ...aReading(profile, { offsetMin: -210 }), deleted: false, seq: 1 });
  assert.equal(body.takenAt, '2027-01-06T08:30:00.000-03:30');
  const { instant, offsetMin } = readingFromWire({ ...body, takenAt: '2027-01-06T12:00:00Z' });
  assert.deepEqual([instant, offsetMin], [NOON, 0]);
});

test('binary noise does not decide a result', () => {
  assert.ok(wireReading.safeParse({ ...aBody(), highC: 4.4, valueC: Math.fround(4.4), result: 'P' }).success);
});

test('a bad reading is refused by the name of its field', () => {
  const faults: [string, object][] = [
    ['result', { valueC: 5.001 }],
    ['result', { result: 'F' }],
    ['valueC', { valueC: 300.1 }],
    ['valueC', { valueC: '4' }],
    ['lowC', { lowC: 5 }],
    ['takenAt', { takenAt: '2027-01-06T12:00:00' }],
    ['takenAt', { takenAt: '2027-02-30T12:00:00Z' }],
    // A filter by date would miss it on the phone that restores it.
    ['takenAt', { takenAt: '2027-01-06T12:00:00+23:59' }],
    ['clientId', { clientId: profile.id }],
    ['labelSnapshot', { labelSnapshot: 'x'.repeat(61) }],
    ['operatorName', { operatorName: ' ' }],
    ['profileId', { profileId: '7' }],
  ];
  for (const [field, change] of faults)
    assert.deepEqual(wireReading.safeParse({ ...aBody(), ...change }).error?.issues[0]?.path, [field]);
});

test('a whole profile leaves out its cooling items, which would come back untimed', () => {
  const profile = aProfile();
  const { items } = profileToWire({ ...profile, items: [aCoolingItem(), ...profile.items] }, 1);
  assert.deepEqual(
    items.map(({ id }) => id),
    profile.items.map(({ id }) => id),
  );
});
