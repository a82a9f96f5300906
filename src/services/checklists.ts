import { createStore } from 'zustand/vanilla';

import type { Sql } from '../db/database';
import { loadProfile, saveProfile } from '../db/wholeProfiles';
import { listProfiles } from '../db/profiles';
import { MOST_BYTES, type Checklist } from '../domain/checklist/checklist';
import { formOf, realProfileNamed, withChecklist, type ProfileForm } from '../domain/checklist/form';
import { emptyProfile, mergeForm } from '../domain/checklist/merge';
import { readChecklist, TOO_LARGE, type ChecklistOutcome } from '../domain/checklist/read';
import { differences, type Proposal } from '../domain/checklist/summary';
import { writeChecklist } from '../domain/checklist/write';
import { safeFileName } from '../domain/export/fileName';
import type { ChecklistFiles, OfferedFile } from '../platform/checklistFiles.types';
import type { ExportFiles } from '../platform/exportFiles.types';
import { reportAndRethrow, type Core } from './core';

const UNREADABLE = 'The file could not be opened. Save it to this device, then choose it again.';

type Review =
  | { stage: 'waiting' | 'reading' }
  | { stage: 'refused'; problems: string[] }
  | { stage: 'proposed'; proposal: Proposal };

interface ImportState {
  review: Review;
  /** A file has come by "Open with", and nobody has been shown it yet. */
  arrived: boolean;
}

async function findNamesake(sql: Sql, name: string) {
  const listed = realProfileNamed(await listProfiles(sql), name);
  const profile = listed && (await loadProfile(sql, listed.id));
  return profile ? { profile, readingCount: listed.readingCount } : null;
}

async function propose(sql: Sql, checklist: Checklist): Promise<Proposal> {
  const namesake = await findNamesake(sql, checklist.name);
  if (!namesake) return { checklist, replaces: null };
  const { profile, readingCount } = namesake;
  const { id, name, updatedAt } = profile;
  return {
    checklist,
    replaces: { id, name, updatedAt, readingCount, ...differences(formOf(profile), checklist) },
  };
}

export function createChecklists(
  core: Core,
  { files, exportFiles }: { files: ChecklistFiles; exportFiles: ExportFiles },
) {
  const store = createStore<ImportState>(() => ({ review: { stage: 'waiting' }, arrived: false }));
  const show = (review: Review) => store.setState({ review });
  let picking = false;

  async function read(file: OfferedFile): Promise<ChecklistOutcome> {
    try {
      if ((file.size() ?? 0) > MOST_BYTES) return { problems: [TOO_LARGE] };
      return readChecklist(await file.bytes());
    } finally {
      try {
        file.release();
      } catch (error) {
        core.report('checklist_copy_left', error);
      }
    }
  }

  async function reviewOf(file: OfferedFile): Promise<Review> {
    const outcome = await read(file);
    if ('checklist' in outcome)
      return { stage: 'proposed', proposal: await core.db.run((sql) => propose(sql, outcome.checklist)) };
    core.report('checklist_refused', new Error('The checklist has errors'));
    return { stage: 'refused', problems: outcome.problems };
  }

  function unreadable(error: unknown): Review {
    core.report('checklist_unreadable', error);
    return { stage: 'refused', problems: [UNREADABLE] };
  }

  async function inspect(file: OfferedFile) {
    const reading: Review = { stage: 'reading' };
    show(reading);
    const review = await reviewOf(file).catch(unreadable);
    // A later file, or leaving the screen, wins over a slow one.
    if (store.getState().review === reading) show(review);
  }

  return {
    store,

    async choose(): Promise<void> {
      if (picking) return;
      picking = true;
      try {
        const file = await files.pick().finally(() => (picking = false));
        if (file) await inspect(file);
      } catch (error) {
        show(unreadable(error));
      }
    },

    /** Each file is read at once, while the sender's permission lasts. Returns the way to stop. */
    watchOpened: () =>
      files.onOpened((file) => {
        void inspect(file);
        store.setState({ arrived: true });
      }),

    markShown: () => store.setState({ arrived: false }),
    dismiss: () => show({ stage: 'waiting' }),

    /** Stores all of it or nothing. False, with a new summary, if the one that was agreed to no longer holds. */
    async confirm({ checklist, replaces }: Proposal): Promise<boolean> {
      const revised = await core.db
        .transaction(async (sql) => {
          const stored = (await findNamesake(sql, checklist.name))?.profile;
          if (stored?.id !== replaces?.id || stored?.updatedAt !== replaces?.updatedAt)
            return propose(sql, checklist);
          const now = core.clock.now().instant;
          const profile = stored ?? emptyProfile(core.newId(), now);
          await saveProfile(
            sql,
            mergeForm(profile, withChecklist(formOf(profile), checklist, core.newId), now),
            { fromFile: true },
          );
          return null;
        })
        .catch(reportAndRethrow(core, 'checklist_not_saved'));
      if (revised) show({ stage: 'proposed', proposal: revised });
      else core.changes.announce('profiles');
      return !revised;
    },

    /** Hands the form, saved or not, to the share sheet; a desktop browser downloads it. */
    async exportForm(form: ProfileForm) {
      const name = `checklist_${safeFileName(form.name)}.json`;
      const handover = await exportFiles
        .write({ name, mimeType: 'application/json', pieces: [writeChecklist(form)] })
        .then((file) => file.share())
        .catch(reportAndRethrow(core, 'checklist_not_exported'));
      return { name, handover };
    },
  };
}
