import { createStore } from 'zustand/vanilla';

import type { Sql } from '../../db/database';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { listProfiles } from '../../db/profiles/profiles';
import { MOST_BYTES, type Checklist } from '../../domain/checklist/checklist';
import type { FileProblem } from '../../domain/checklist/fault';
import { realProfileNamed, type ProfileForm, proposedForm, type Proposal } from '../../domain/checklist/form';
import { emptyProfile, mergeForm } from '../../domain/checklist/merge';
import { nameFromFile, openFile, type FileContent } from '../../domain/checklist/openFile';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { writeChecklist } from '../../domain/checklist/write';
import { safeFileName } from '../../domain/export/fileName';
import type { ChecklistFiles, OfferedFile } from '../../platform/checklistFiles.types';
import type { ExportFiles } from '../../platform/exportFiles.types';
import { isBackupFile } from '../backup/file';
import { reportAndRethrow, type Core } from '../core';

type Review =
  | { stage: 'waiting' | 'reading' }
  | { stage: 'backupFile'; file: OfferedFile }
  | { stage: 'refused'; problems: FileProblem[] }
  | { stage: 'checklist'; checklist: Checklist; ignoredKeys: string[] }
  | { stage: 'spreadsheet'; spreadsheet: Spreadsheet; fileName: string };

interface ImportState {
  review: Review;
  /** A file has come by "Open with", and nobody has been shown it yet. */
  arrived: boolean;
}

async function storedAddresses(sql: Sql): Promise<string[]> {
  const addresses = [];
  for (const { id } of await listProfiles(sql))
    for (const { email } of (await loadProfile(sql, id))?.recipients ?? []) addresses.push(email);
  return addresses;
}

export function createChecklists(
  core: Core,
  { files, exportFiles }: { files: ChecklistFiles; exportFiles: ExportFiles },
) {
  const store = createStore<ImportState>(() => ({ review: { stage: 'waiting' }, arrived: false }));
  const show = (review: Review) => store.setState({ review });
  let picking = false;

  async function read(file: OfferedFile): Promise<FileContent> {
    try {
      if ((file.size() ?? 0) > MOST_BYTES) return { code: 'tooLarge' };
      return openFile(await file.bytes(), await core.db.run(storedAddresses));
    } finally {
      try {
        file.release();
      } catch (error) {
        core.report('checklist_copy_left', error);
      }
    }
  }

  async function reviewOf(file: OfferedFile): Promise<Review> {
    if (await isBackupFile(file)) return { stage: 'backupFile', file };
    const outcome = await read(file);
    if ('checklist' in outcome) return { stage: 'checklist', ...outcome };
    if ('worksheets' in outcome)
      return { stage: 'spreadsheet', spreadsheet: outcome, fileName: nameFromFile(file.name) };
    core.report('checklist_refused', new Error('checklist_refused'));
    return { stage: 'refused', problems: 'code' in outcome ? [outcome] : outcome.problems };
  }

  function unreadable(error: unknown): Review {
    core.report('checklist_unreadable', error);
    return { stage: 'refused', problems: [{ code: 'unreadable' }] };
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

    /** Stores all of it or nothing. False if the profile of its name is no longer the one that was shown. */
    async confirm(proposal: Proposal): Promise<boolean> {
      const { checklist, replaces } = proposal;
      const saved = await core.db
        .transaction(async (sql) => {
          const namesake = realProfileNamed(await listProfiles(sql), checklist.name);
          const stored = namesake && (await loadProfile(sql, namesake.id));
          if (stored?.id !== replaces?.id || stored?.revision !== replaces?.revision) return false;
          const now = core.clock.now().instant;
          const before = stored ?? emptyProfile(core.newId(), now);
          const after = mergeForm(before, proposedForm(proposal, core.newId), now);
          core.serverClock.refuseNewTimesIfWrong(before, after);
          await saveProfile(sql, after, { fromFile: true });
          return true;
        })
        .catch(reportAndRethrow(core, 'checklist_not_saved'));
      core.changes.announce('profiles');
      return saved;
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
