import type { Statements } from './statements';

export const RECORDS_NAME = 'haccp-log.db';
export const ASIDE_NAME = 'damaged.db';
/** The name for a damaged database, when this many have been set aside before. */
export const asideName = (earlier: number) => (earlier === 0 ? ASIDE_NAME : `damaged-${earlier + 1}.db`);

export interface RecordsFile {
  open(): Promise<Omit<Statements, 'releaseAll'>>;
  /** Puts the database out of use, and keeps it. The next `open` makes an empty one. */
  setAside(): Promise<void>;
  /** The files of every database that was set aside. In a browser, one whose header is broken gives no bytes. */
  aside(): Promise<{ name: string; bytes(): Promise<Uint8Array<ArrayBuffer> | null> }[]>;
}
