import type { SQLiteDatabase } from 'expo-sqlite';

import type { FileToWrite } from './exportFiles.types';

export const RECORDS_NAME = 'haccp-log.db';
export const ASIDE_NAME = 'damaged.db';

type Value = string | number | null;

export interface RecordsFile {
  open(): Promise<
    Pick<SQLiteDatabase, 'execAsync'> & {
      runAsync(source: string, params: Value[]): Promise<{ changes: number }>;
      getAllAsync<Row>(source: string, params: Value[]): Promise<Row[]>;
    }
  >;
  /** Moves the database out of the way, in place of any that was before. The next `open` makes an empty one. */
  setAside(): Promise<void>;
  /** The files of the database that was set aside, if one was. */
  aside(): Promise<Omit<FileToWrite, 'mimeType'>[]>;
}
