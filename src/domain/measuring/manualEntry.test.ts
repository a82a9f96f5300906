import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readManualEntry } from './manualEntry';

test('a typed value lands on the grid in the chosen unit', () => {
  assert.deepEqual(readManualEntry('3,5', 'C'), { value: 3500 });
  assert.deepEqual(readManualEntry('39.2', 'F'), { value: 4000 });
});

test('a Celsius value above boiling may have been meant as Fahrenheit', () => {
  assert.deepEqual(readManualEntry('100', 'C'), { value: 100_000 });
  assert.deepEqual(readManualEntry('120', 'C'), { degrees: 120, value: 120_000, asFahrenheit: 48_889 });
  assert.deepEqual(readManualEntry('120', 'F'), { value: 48_889 });
});

test('text that cannot be stored gives its cause', () => {
  assert.deepEqual(readManualEntry('573', 'F'), { error: 'outOfRange' });
  assert.deepEqual(readManualEntry('warm', 'C'), { error: 'notNumber' });
});
