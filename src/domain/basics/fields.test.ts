import assert from 'node:assert/strict';
import { test } from 'node:test';

import { emailField, labelField, locationField, presetNoteField, recipientField } from './fields';
import { characterCount, nameKey } from './text';

// Marks of two classes, which normalising has to sort.
const PILE = `e${'\u0301\u0316'.repeat(32_768)}`;

test('a letter under 128 KB of combining marks is refused, and no long text is ever normalised', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  for (const field of [labelField, locationField, presetNoteField, recipientField])
    assert.match(field.safeParse(PILE).error?.issues[0]?.message ?? '', /^Shorten the/);
  assert.ok(nameKey(PILE).length <= 31);
  assert.ok(characterCount(PILE) > 200);
  assert.ok(normalize.mock.calls.every((call) => String(call.this).length <= 31));
});

test('sixty of the longest emoji are still a label', () => {
  const kiss = '👩🏽‍❤️‍💋‍👨🏿';
  assert.equal(labelField.parse(kiss.repeat(60)), kiss.repeat(60));
  assert.equal(labelField.safeParse(kiss.repeat(61)).success, false);
});

test('a new recipient must have a deliverable form, and a stored one need not', () => {
  for (const address of ['sam@x.com/', 'a..b@x.com', '.a@x.com', 'qa@example.com?x=1']) {
    assert.match(recipientField.safeParse(address).error?.issues[0]?.message ?? '', /like name@example.com/);
    assert.equal(emailField.parse(address), address);
  }
  for (const address of [
    'f&b@hotel.example',
    "o'neill+qa@example.co.uk",
    'josé@bücher.example',
    'qa@example.xn--p1ai',
  ])
    assert.equal(recipientField.parse(address), address);
});
