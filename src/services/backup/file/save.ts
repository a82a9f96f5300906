import { lightFormat } from 'date-fns/lightFormat';

import { countEntries, markSaved } from '../../../db/backup/file';
import { lastSeq, pageOfEntries } from '../../../db/journal/journal';
import { listProfiles } from '../../../db/profiles/profiles';
import { entryCount, type FileHead } from '../../../domain/backup/file/format';
import { packFile } from '../../../domain/backup/file/write';
import type { ExportFiles } from '../../../platform/exportFiles.types';
import type { Core } from '../../core';
import { watched, type Watch } from './watch';

const PAGE = 500;

/** Writes the profiles as they are now. What is stored meanwhile goes ahead of it, and is for the next file. */
export async function saveFile(
  { db, clock, changes }: Core,
  exportFiles: ExportFiles,
  { profileIds, way }: { profileIds: string[]; way: 'save' | 'share' },
  watch: Watch,
) {
  const { profiles, throughSeq } = await db.run(async (sql) => {
    const profiles: FileHead['profiles'] = [];
    for (const { id, ids, name, practice, restoring, restoringFrom } of await listProfiles(sql)) {
      if (practice || !ids.some((one) => profileIds.includes(one))) continue;
      const counts = await countEntries(sql, id);
      profiles.push({ ids, name, ...counts, ...(restoring && { partial: true, restoringFrom }) });
    }
    return { profiles, throughSeq: await lastSeq(sql) };
  });
  const chosen = profiles.map(({ ids }) => ids[0]!);

  async function* pages() {
    for (const id of chosen) {
      for (let afterSeq = 0; ;) {
        const page = await db.run((sql) => pageOfEntries(sql, id, afterSeq, PAGE));
        const due = page.filter(({ seq }) => seq <= throughSeq);
        yield due.map(({ entry }) => entry);
        if (due.length < PAGE) break;
        afterSeq = due.at(-1)!.seq;
      }
    }
  }

  const head = { ...clock.now(), profiles };
  const fileName = `backup_${lightFormat(head.instant, 'yyyyMMdd-HHmm')}.haccplog`;
  const written = await exportFiles.write({
    name: fileName,
    mimeType: 'application/octet-stream',
    pieces: packFile(head, watched(pages(), entryCount(profiles), watch)),
  });

  async function confirmKept() {
    await db.transaction(async (tx) => {
      for (const id of chosen) await markSaved(tx, id, throughSeq);
    });
    changes.announce('backup');
  }

  const handover = await written[way]();
  if (handover === 'saved' || handover === 'downloaded') await confirmKept();
  // A share sheet does not tell whether the file went anywhere, so after one the user is asked.
  return { fileName, handover, confirmKept };
}
