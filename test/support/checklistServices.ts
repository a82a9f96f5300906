import assert from 'node:assert/strict';

import { loadProfile } from '../../src/db/profiles/wholeProfiles';
import { listProfiles } from '../../src/db/profiles/profiles';
import type { Checklist } from '../../src/domain/checklist/checklist';
import { realProfileNamed, type Proposal } from '../../src/domain/checklist/form';
import type { OfferedFile } from '../../src/platform/checklistFiles.types';
import { createChecklists } from '../../src/services/checklist/checklists';
import type { Core } from '../../src/services/core';
import { anOfferedFile, fileBytes } from './checklistFiles';
import { createFakeExportFiles } from './outlets';

export async function allProfiles({ db }: Core) {
  const profiles = await db.run(listProfiles);
  const loaded = await Promise.all(profiles.map(({ id }) => db.run((sql) => loadProfile(sql, id))));
  return loaded.map((profile) => {
    const { revision: _, ...lists } = profile!;
    return lists;
  });
}

/** The import service, with a picker and a mail app that hand over whatever the test gives them. */
export function createImporter(core: Core) {
  const exportFiles = createFakeExportFiles();
  let picked: OfferedFile | null = null;
  let open: (file: OfferedFile) => void = () => {};
  const checklists = createChecklists(core, {
    exportFiles,
    files: {
      pick: async () => picked,
      onOpened(listener) {
        open = listener;
        return () => {};
      },
    },
  });
  const review = () => checklists.store.getState().review;

  async function choose(file: OfferedFile | null) {
    picked = file;
    await checklists.choose();
    return review();
  }

  async function proposalFor(checklist: Checklist): Promise<Proposal> {
    const namesake = realProfileNamed(await core.db.run(listProfiles), checklist.name);
    return {
      checklist,
      replaces: namesake ? await core.db.run((sql) => loadProfile(sql, namesake.id)) : null,
    };
  }

  async function propose(content: object | string) {
    const outcome = await choose(anOfferedFile(fileBytes(content)));
    assert.ok(outcome.stage === 'checklist', JSON.stringify(outcome));
    return proposalFor(outcome.checklist);
  }

  return {
    checklists,
    exportFiles,
    review,
    choose,
    propose,
    proposalFor,
    openWith: (file: OfferedFile) => open(file),
    importFile: async (content: object | string) =>
      assert.ok(await checklists.confirm(await propose(content))),
  };
}
