import type { Sql } from '../../db/database';
import { failedAccuracy } from '../../db/day/accuracy';
import { zonesOf } from '../../db/day/days';
import { findProfile } from '../../db/profiles/profiles';
import { deleteDraft, oldestDraft, saveDraft } from '../../db/readings/drafts';
import { insertReading } from '../../db/readings/readings';
import { lastStoredHere } from '../../db/readings/storingOrder';
import type { DeletionDetails } from '../../domain/journal/amendments';
import { sortTimeOf } from '../../domain/measuring/series';
import { clockJump } from '../../domain/measuring/measurement';
import type { Doubt, Reading } from '../../domain/readings/reading';
import type { Core } from '../core';
import type { NewEntry } from '../journal';
import { draftOf, type Draft } from './flow';
import { outcomeOfReading } from './subjects';

const withDoubts = (draft: Draft, found: (Doubt | false)[]): Draft => {
  const doubts = [...new Set([...(draft.doubts ?? []), ...found.filter((doubt) => doubt !== false)])];
  return doubts.length > 0 ? { ...draft, doubts } : draft;
};

const entryOf = ({ entry, answer, note, doubts }: Draft) => ({
  ...entry,
  ...(answer && { answer }),
  ...(note && { note }),
  ...(doubts && { doubts }),
});

function deletionOf({ id, profileId, entry }: Draft, details: DeletionDetails): NewEntry {
  if (entry.kind === 'reading') return { kind: 'deletion', profileId, about: id, ...details };
  const batch = { about: entry.about ?? id, after: sortTimeOf(entry) };
  return { kind: 'measurementDeletion', profileId, ...batch, measurementId: id, ...details };
}

/** The writes of storing. Each is safe to repeat, and goes ahead of other work. */
export function createDrafts({ db, clock, changes, journal, watchClock, report }: Core) {
  let newest: Draft | null = null;

  /** The accuracy tests can only add a warning, so a failure to read them must not stop the store. */
  function notKnown(error: unknown) {
    report('accuracy_not_read', error);
    return false;
  }

  /** A kitchen takes the time zone of the first phone that stores a reading in it. Practice goes where the phone does. */
  async function giveZone(profileId: string) {
    if ((await db.run((sql) => zonesOf(sql, profileId))).length > 0) return;
    const zone = clock.zone();
    if (zone && !(await db.run((sql) => findProfile(sql, profileId)))?.practice)
      await journal.add({ kind: 'timeZone', profileId, zone });
  }

  async function commitReading(draft: Draft, details?: DeletionDetails) {
    async function insert(sql: Sql) {
      const jump = clockJump(draft, await lastStoredHere(sql));
      // A long pause is not marked on the record: a kitchen may close for the winter.
      const doubted = withDoubts({ ...draft, clockJumped: !!jump }, [jump === 'back' && 'clock']);
      await insertReading(sql, entryOf(doubted) as unknown as Reading);
      return doubted;
    }
    const stored = await (details
      ? db.transaction(async (tx) => {
          const doubted = await insert(tx);
          await journal.addWithin(tx, deletionOf(draft, details));
          return doubted;
        })
      : db.runFirst(insert));
    changes.announce('record');
    // The cook does not wait for it, and after a failure the next reading tries again.
    giveZone(draft.profileId).catch((error) => report('zone_not_kept', error));
    return stored;
  }

  return {
    async unfinished(): Promise<Draft | null> {
      const left = await db.run(oldestDraft<Draft | Reading>);
      if (!left) return null;
      // 1.0.0 kept a bare reading, and 1.1.0 kept an unfinished answer as `typed`.
      if (!('entry' in left)) return { ...draftOf(left, left, outcomeOfReading(left)), note: undefined };
      return left.ask && left.answer === undefined ? { ...left, answer: left.typed, typed: '' } : left;
    },

    /** Of the keystrokes that wait for a slow disk, only the last is written. */
    keep(draft: Draft) {
      newest = draft;
      return db.runFirst(async (sql) => draft === newest && saveDraft(sql, draft));
    },

    discard: (draft: Draft) => db.runFirst((sql) => deleteDraft(sql, draft.id)),

    /** Gives the draft as stored, with any warnings found in the record. With `details`, it is stored as deleted. */
    async commit(taken: Draft, details?: DeletionDetails): Promise<Draft> {
      const inaccurate =
        taken.entry.kind !== 'accuracy' &&
        (await db.runFirst((sql) => failedAccuracy(sql, taken.profileId, taken.probeId)).catch(notKnown));
      const draft = withDoubts(taken, [inaccurate && 'inaccurate']);
      if (draft.entry.kind === 'reading') return commitReading(draft, details);
      // A clock that was put back before a batch began takes none of its time.
      if (draft.entry.kind === 'batch') await db.runFirst(watchClock);
      await journal.add(entryOf(draft), ...(details ? [deletionOf(draft, details)] : []));
      return draft;
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
