// A backup file is gzip of JSON lines: a head, the entries, and a seal that holds the SHA-256 of all before it.
import { bytesToHex } from '@noble/hashes/utils.js';
import { gzipSync, strToU8 } from 'fflate';
import { z } from 'zod';

import { UserError } from '../../basics/errors';
import { anyEntry } from '../../journal/entry';

export const FORMAT = 'haccp-log-backup';
export const VERSION = 1;

export const fileHead = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  instant: anyEntry.shape.instant,
  offsetMin: anyEntry.shape.offsetMin,
  profiles: z.array(
    z.object({
      /** A joined profile has several. */
      ids: z.array(z.guid()).min(1),
      name: z.string(),
      /** Deleted ones too. */
      readings: z.int().min(0),
      others: z.int().min(0),
      /** It was saved before its own restore had finished. */
      partial: z.literal(true).optional(),
      /** The account that has the rest. */
      restoringFrom: z.string().nullish(),
    }),
  ),
});
export type FileHead = z.infer<typeof fileHead>;

export const entryCount = (profiles: FileHead['profiles']) =>
  profiles.reduce((sum, { readings, others }) => sum + readings + others, 0);

/** A gzip member of its own, not compressed, so that it is found by its length and `gunzip` still reads the file. */
export const sealOf = (digest: Uint8Array) =>
  gzipSync(strToU8(`{"sha256":"${bytesToHex(digest)}"}\n`), { level: 0, mtime: 0 });

/** The fault is the file's, not the app's. */
export class RefusedFileError extends UserError {}
