import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { joinNote } from '../readings/reading';
import { mergeNotes } from './amendments';

const entries = fc.array(fc.constantFrom('Moved', 'Discarded', 'Rechecked', 'Told the supervisor'), {
  maxLength: 5,
});
const linesOf = (note: string | null) => note?.split('\n') ?? [];

test("one phone's posts give its latest note, in whatever order they arrive", () => {
  const histories = entries.chain((all) => {
    const versions = [null, ...all.map((_, index) => joinNote(...all.slice(0, index + 1)))];
    return fc.tuple(
      fc.constant(joinNote(...all)),
      fc.shuffledSubarray(versions, { minLength: versions.length }),
    );
  });
  fc.assert(
    fc.property(histories, ([latest, posts]) => assert.equal(posts.reduce(mergeNotes), latest)),
    { seed: 41 },
  );
});

test("two phones' notes lose no line, gain none twice, and settle", () => {
  fc.assert(
    fc.property(entries, entries, (ours, theirs) => {
      const [stored, posted] = [joinNote(...ours), joinNote(...theirs)];
      const merged = mergeNotes(stored, posted);
      assert.deepEqual(linesOf(merged).slice(0, ours.length), ours);
      for (const entry of [...ours, ...theirs]) {
        const timesIn = (lines: string[]) => lines.filter((line) => line === entry).length;
        assert.equal(timesIn(linesOf(merged)), Math.max(timesIn(ours), timesIn(theirs)));
      }
      assert.equal(mergeNotes(mergeNotes(merged, stored), posted), merged);
    }),
    { seed: 41, numRuns: 500 },
  );
});
