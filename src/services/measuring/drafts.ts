import { deleteDraft, oldestDraft, saveDraft } from '../../db/drafts';
import { insertReading } from '../../db/readings';
import { lastStoredHere } from '../../db/storingOrder';
import type { Reading } from '../../domain/reading';
import type { Core } from '../core';

/** The writes of storing a reading. Each is one statement, safe to repeat, and goes ahead of other work. */
export const createDrafts = ({ db, changes }: Core) => ({
  unfinished: () => db.run(oldestDraft<Reading>),

  keep: (draft: Reading) => db.runFirst((sql) => saveDraft(sql, draft)),

  discard: (draft: Reading) => db.runFirst((sql) => deleteDraft(sql, draft.id)),

  async commit(reading: Reading): Promise<{ clockWentBack: boolean }> {
    const newest = await db.runFirst(async (sql) => {
      const instant = (await lastStoredHere(sql))?.instant ?? null;
      await insertReading(sql, reading);
      return instant;
    });
    changes.announce('record');
    return { clockWentBack: newest !== null && reading.instant < newest };
  },
});

export type Drafts = ReturnType<typeof createDrafts>;
