import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading } from '../../../test/support/builders';
import { anyEntry } from './entry';
import { editOfDocument, unsignedAmendments } from './frozen';
import { ownNote } from './amendments';

const id = (digit: number) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
const profile = aProfile({
  id: id(1),
  users: [{ id: id(2), name: 'Early shift', active: true }],
  items: [{ id: id(3), label: 'Milk', low: 0, high: 5000, unit: 'C', active: true }],
  notes: [{ id: id(4), text: 'Discarded' }],
  recipients: [{ id: id(5), email: 'quality@example.com', selected: false }],
});
const reading = aReading(profile, { id: id(6) });
const copiesOf = (...notes: string[]) =>
  notes.flatMap((note) => unsignedAmendments({ ...reading, note, deleted: false }));

test('the ids made for 1.0.0 data never change, or an upgraded phone and server would hold it twice', () => {
  const made = [
    editOfDocument(profile),
    ...unsignedAmendments({ ...reading, note: 'Discarded', deleted: true }),
  ];
  assert.deepEqual(
    made.map((entry) => anyEntry.parse(entry).id),
    [
      'd9237661-8b37-89a7-8b29-107b47f43b90',
      '5205cc5f-5beb-87e9-8690-3a67c1385009',
      '22dcf947-6b11-8366-8359-3f9364d7294c',
    ],
  );
});

test('the copies of a 1.0.0 note give its longest text, with the lines that only another phone added', () => {
  assert.equal(ownNote(null, copiesOf('Moved', 'Moved\nMoved', 'Mov')), 'Moved\nMoved');
  assert.equal(ownNote('Moved', copiesOf('Moved')), 'Moved');
  for (const notes of [
    ['Moved\nBinned', 'Moved\nDiscarded'],
    ['Moved\nDiscarded', 'Moved\nBinned'],
  ])
    assert.equal(ownNote(null, copiesOf(...notes)), 'Moved\nDiscarded\nBinned');
});
