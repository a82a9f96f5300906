import type { FileToWrite } from './exportFiles.types';
import type { Statements } from './statements';

export const RECORDS_NAME = 'haccp-log.db';
export const ASIDE_NAME = 'damaged.db';

export interface RecordsFile {
  open(): Promise<Omit<Statements, 'releaseAll'>>;
  /** Moves the database out of the way, in place of any that was before. The next `open` makes an empty one. */
  setAside(): Promise<void>;
  /** The files of the database that was set aside, if one was. */
  aside(): Promise<Omit<FileToWrite, 'mimeType'>[]>;
}
