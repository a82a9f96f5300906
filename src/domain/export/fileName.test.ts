import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aProfile } from '../../../test/support/builders';
import { csvFileName, safeFileName } from './fileName';

const MADE_AT = new Date(2027, 0, 6, 14, 5).getTime();
const fileNameOf = (name: string, practice = false) => csvFileName(aProfile({ name, practice }), MADE_AT);

test('a file is named for the profile and the minute on the phone’s clock', () => {
  assert.equal(fileNameOf('Bar/Grill: #2'), 'readings_Bar_Grill_2_20270106-1405.csv');
  assert.equal(fileNameOf('../'), 'readings_profile_20270106-1405.csv');
  assert.equal(fileNameOf('Demo', true), 'readings_PRACTICE_ONLY_Demo_20270106-1405.csv');
});

test('letters of any script stay, with their marks', () => {
  assert.equal(safeFileName('Cafe\u0301 Nord-Süd'), 'Café_Nord-Süd');
  assert.equal(safeFileName('रसोई घर ٣'), 'रसोई_घर_٣');
  assert.equal(safeFileName('厨房 ❄️ [2]|b'), '厨房_2_b');
});

test('a name of 60 characters fits the file system in any script, and is cut between characters', () => {
  for (const character of ['Ж', '厨', '𠮷', '한', 'स्त्री']) {
    const name = character.repeat(60);
    assert.ok(Buffer.byteLength(fileNameOf(name, true).normalize('NFD')) <= 240, character);
    assert.match(safeFileName(name), new RegExp(`^(${character}){10,}$`, 'u'));
  }
  assert.equal(safeFileName('Ж'.repeat(60)), 'Ж'.repeat(60));
});

test('no text gives a name that is empty, too long or able to leave its folder', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const safe = safeFileName(name);
      assert.match(safe, /^[\p{L}\p{M}\p{Nd}_-]+$/u);
      assert.ok(Buffer.byteLength(fileNameOf(name)) <= 240);
    }),
    { seed: 34 },
  );
});
