import { failedAccuracy } from '../../db/day/accuracy';
import { deleteDraft, oldestDraft, saveDraft } from '../../db/readings/drafts';
import { insertReading } from '../../db/readings/readings';
import { lastStoredHere } from '../../db/readings/storingOrder';
import { isClockInDoubt } from '../../domain/measuring/measurement';
import type { Doubt, Reading } from '../../domain/readings/reading';
import type { Core } from '../core';
import { draftOf, type Draft } from './flow';
import { outcomeOfReading } from './foodSubjects';

const withDoubts = (draft: Draft, found: (Doubt | false)[]): Draft => {
  const doubts = [...(draft.doubts ?? []), ...found.filter((doubt) => doubt !== false)];
  return doubts.length > 0 ? { ...draft, doubts } : draft;
};

const entryOf = ({ entry, answer, note, doubts }: Draft) => ({
  ...entry,
  ...(answer && { answer }),
  ...(note && { note }),
  ...(doubts && { doubts }),
});

/** The writes of storing. Each is safe to repeat, and goes ahead of other work. */
export function createDrafts({ db, changes, journal, watchClock }: Core) {
  async function commitReading(draft: Draft) {
    const stored = await db.runFirst(async (sql) => {
      const doubted = withDoubts(draft, [isClockInDoubt(draft, await lastStoredHere(sql)) && 'clock']);
      await insertReading(sql, entryOf(doubted) as unknown as Reading);
      return doubted;
    });
    changes.announce('record');
    return stored;
  }

  return {
    async unfinished(): Promise<Draft | null> {
      const left = await db.run(oldestDraft<Draft | Reading>);
      // What 1.0.0 left on the Note sheet is a bare reading.
      if (!left || 'entry' in left) return left;
      return { ...draftOf(left, left, outcomeOfReading(left)), note: undefined };
    },

    keep: (draft: Draft) => db.runFirst((sql) => saveDraft(sql, draft)),

    discard: (draft: Draft) => db.runFirst((sql) => deleteDraft(sql, draft.id)),

    /** Gives the draft as it was stored, with the doubts that only the record could raise. */
    async commit(taken: Draft): Promise<Draft> {
      const inaccurate =
        taken.entry.kind !== 'accuracy' &&
        (await db.runFirst((sql) => failedAccuracy(sql, taken.profileId, taken.probeId)));
      const draft = withDoubts(taken, [inaccurate && 'inaccurate']);
      if (draft.entry.kind === 'reading') return commitReading(draft);
      // A clock that was put back before a batch began takes none of its time.
      if (draft.entry.kind === 'batch') await db.runFirst(watchClock);
      await journal.add(entryOf(draft));
      return draft;
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
