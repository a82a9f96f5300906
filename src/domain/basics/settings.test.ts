import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from './settings';

const DEFAULTS = {
  unit: 'F',
  language: null,
  nameLanguages: [],
  windowS: 3,
  tolerance: 200,
  skipNotesOnPass: false,
  diagnostics: false,
  remindersOff: [],
};

test("absent or damaged settings fall back to the defaults, in the region's unit", () => {
  for (const stored of [null, 'junk', [], {}]) assert.deepEqual(readSettings(stored, 'F'), DEFAULTS);
});

test('one damaged setting does not cost the others', () => {
  const stored = { unit: 'C', windowS: 0, tolerance: 9000, skipNotesOnPass: true, diagnostics: 'yes' };
  assert.deepEqual(readSettings(stored, 'F'), { ...DEFAULTS, unit: 'C', skipNotesOnPass: true });
});
