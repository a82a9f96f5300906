// Notices a database that is damaged or has been emptied, and gives the way out.
import type { Sql } from '../db/database';
import { isBlank } from '../db/prepare';
import { listProfiles } from '../db/profiles/profiles';
import { UserError } from '../domain/basics/errors';
import { messageOf } from '../domain/basics/text';
import type { ExportFiles } from '../platform/exportFiles.types';
import type { RecordsFile } from '../platform/recordsFile.types';
import type { Storage } from '../platform/storage';
import type { Core } from './core';

// Both are kept outside the database, which cannot be asked about its own loss.
const DAMAGE_KEY = 'recordsDamage';
const HELD_READINGS_KEY = 'recordsHeldReadings';

/** SQLite's own words. The last is what a flipped bit in the stored schema comes to. */
const DAMAGE =
  /(database disk image is malformed|file is not a database|malformed database schema|unsupported file format|no such (table|column|index)).*/;

/** A browser's words, and SQLite's. */
const FULL = /QuotaExceededError|disk is full/;

export class LostRecordsError extends UserError {
  constructor(
    readonly loss: 'damaged' | 'emptied',
    readonly symptom?: string,
  ) {
    super('recordsLost');
  }
}

interface RecoveryDevices {
  recordsFile: RecordsFile;
  storage: Storage;
  exportFiles: ExportFiles;
}

export function createRecovery({ recordsFile, storage, exportFiles }: RecoveryDevices) {
  async function explain(error: unknown): Promise<never> {
    if (FULL.test(String(error))) throw new UserError('deviceFull');
    const symptom = DAMAGE.exec(messageOf(error))?.[0];
    if (!symptom) throw error;
    await storage.write(DAMAGE_KEY, symptom).catch(() => {});
    throw new LostRecordsError('damaged', symptom);
  }

  return {
    /** Damage can lie in a page that is seldom read. Whenever it is met, the next start stops to say so. */
    async open(): Promise<Sql> {
      const symptom = await storage.read(DAMAGE_KEY);
      if (typeof symptom === 'string') throw new LostRecordsError('damaged', symptom);
      const connection = await recordsFile.open().catch(explain);
      const sql: Sql = {
        execAsync: (source) => connection.execAsync(source).catch(explain),
        runAsync: (source, params) => connection.runAsync(source, params).catch(explain),
        getAllAsync: <Row>(...query: Parameters<Sql['getAllAsync']>) =>
          connection.getAllAsync<Row>(...query).catch(explain),
      };
      if ((await storage.read(HELD_READINGS_KEY)) && (await isBlank(sql)))
        throw new LostRecordsError('emptied');
      return sql;
    },

    /** Records, once, that the database has readings, so that an emptied one can be told from a new one. */
    watchForReadings({ db, changes }: Core) {
      async function look() {
        const profiles = await db.run(listProfiles);
        if (!profiles.some(({ practice, readingCount }) => !practice && readingCount > 0)) return;
        await storage.write(HELD_READINGS_KEY, true);
        stop();
      }
      // After a failure it looks again at the next change.
      const tryToLook = () => look().catch(() => {});
      const stop = changes.subscribe((topics) => void (topics.includes('record') && tryToLook()));
      return tryToLook();
    },

    /** What can still be read may be worth a backup file or a CSV. */
    openAnyway: () => storage.write(DAMAGE_KEY, null),

    async startAfresh(loss: LostRecordsError['loss']) {
      await storage.write(HELD_READINGS_KEY, false);
      await storage.write(DAMAGE_KEY, null);
      // Last, or a kill in between would have the next start set an empty database aside in its place.
      if (loss === 'damaged') await recordsFile.setAside().catch(explain);
    },

    hasDamagedCopy: async () => (await recordsFile.aside()).length > 0,

    /** A file that cannot be read does not hold the others back. */
    async saveDamagedCopy() {
      const aside = await recordsFile.aside();
      const files = [];
      for (const file of aside) {
        const bytes = await file.bytes();
        if (bytes) files.push({ name: file.name, mimeType: 'application/octet-stream', pieces: [bytes] });
      }
      if (files.length > 0) await (await exportFiles.write(...files)).save();
      if (files.length < aside.length) throw new UserError('tooDamagedToSave');
    },
  };
}

export type Recovery = ReturnType<typeof createRecovery>;
