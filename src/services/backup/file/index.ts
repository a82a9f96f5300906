import { profilesWithOnlyCopy } from '../../../db/backup/file';
import { RefusedFileError } from '../../../domain/backup/file/format';
import { readHead } from '../../../domain/backup/file/read';
import { DAY_MS } from '../../../domain/basics/time';
import type { ChecklistFiles, OfferedFile } from '../../../platform/checklistFiles.types';
import type { ExportFiles } from '../../../platform/exportFiles.types';
import type { Storage } from '../../../platform/storage';
import { reportAndRethrow, type Core } from '../../core';
import { previewFile, type Preview } from './preview';
import { restoreFile, type Chosen } from './restore';
import { saveFile } from './save';
import type { Watch } from './watch';

export type { OfferedFile };

const AT_RISK_AFTER_DAYS = 14;
const NOT_NOW_MS = 30 * DAY_MS;
const NOT_NOW_KEY = 'backupNoticePutOff';

interface BackupFileDevices {
  files: Pick<ChecklistFiles, 'pick'>;
  exportFiles: ExportFiles;
  storage: Storage;
  /** False where a browser may clear the site's data by itself. */
  recordsAreKept(): Promise<boolean>;
}

const bytesOf = (file: OfferedFile) => ({ size: file.size() ?? 0, at: file.bytesAt });

/** Also true of a truncated, altered or newer backup file, so that the restore can say what is wrong with it. */
export async function isBackupFile(file: OfferedFile) {
  try {
    return !!(await readHead(bytesOf(file)));
  } catch (error) {
    return error instanceof RefusedFileError && error.problem.code !== 'notBackupFile';
  }
}

export function createBackupFile(
  core: Core,
  { files, exportFiles, storage, recordsAreKept }: BackupFileDevices,
) {
  return {
    save: (wanted: Parameters<typeof saveFile>[2], watch: Watch = {}) =>
      saveFile(core, exportFiles, wanted, watch).catch(
        reportAndRethrow(core, 'backup_file_not_saved', watch.signal),
      ),

    /** Asks for a file, unless one is given, and checks all of it. Null when none is chosen. Release it when it is no longer shown. */
    async choose(watch: Watch = {}, given?: OfferedFile) {
      const offered = given ?? (await files.pick());
      if (!offered) return null;
      function release() {
        try {
          offered!.release();
        } catch (error) {
          core.report('backup_file_not_released', error);
        }
      }
      try {
        return { ...(await previewFile(core.db, bytesOf(offered), watch)), release };
      } catch (error) {
        release();
        return reportAndRethrow(core, 'backup_file_not_read', watch.signal)(error);
      }
    },

    restore: (preview: Preview, chosen: Chosen[], watch: Watch = {}) =>
      restoreFile(core, preview, chosen, watch).catch(
        reportAndRethrow(core, 'backup_file_not_restored', watch.signal),
      ),

    /** Why the only copy of some records is at risk, unless it is not or the notice has been put off. */
    async risk(): Promise<'age' | 'browser' | null> {
      const now = core.clock.now().instant;
      const putOff = await storage.read(NOT_NOW_KEY);
      // A time in the future counts too, so that a clock which was wrong then cannot hide the notice for years.
      if (typeof putOff === 'number' && Math.abs(now - putOff) < NOT_NOW_MS) return null;
      const kept = await recordsAreKept();
      const before = kept ? now - AT_RISK_AFTER_DAYS * DAY_MS : undefined;
      if ((await core.db.run((sql) => profilesWithOnlyCopy(sql, before))).length === 0) return null;
      return kept ? 'age' : 'browser';
    },

    async putOffNotice() {
      await storage.write(NOT_NOW_KEY, core.clock.now().instant);
      core.changes.announce('backup');
    },
  };
}
