import { sha256 } from '@noble/hashes/sha2.js';
import { Gzip, strToU8 } from 'fflate';

import { UserError } from '../../basics/errors';
import type { Entry } from '../../journal/entry';
import { entryCount, FORMAT, sealOf, VERSION, type FileHead } from './format';
import { createLineWriter, toLine } from './lines';

/** The file's bytes, a page at a time. It throws, and writes no seal, if the entries are not those of the head. */
export async function* packFile(
  head: Omit<FileHead, 'format' | 'version'>,
  pages: AsyncIterable<Entry[]> | Entry[][],
) {
  const hash = sha256.create();
  const packed: Uint8Array<ArrayBuffer>[] = [];
  const gzip = new Gzip({ level: 3, mtime: 0 }, (bytes) => {
    hash.update(bytes);
    packed.push(bytes);
  });
  const lineOf = createLineWriter();
  let written = 0;

  gzip.push(strToU8(toLine({ format: FORMAT, version: VERSION, ...head })));
  for await (const page of pages) {
    gzip.push(strToU8(page.map(lineOf).join('')));
    written += page.length;
    yield* packed.splice(0);
  }
  if (written !== entryCount(head.profiles)) throw new UserError('changedWhileSaving');
  gzip.push(new Uint8Array(), true);
  yield* packed;
  yield sealOf(hash.digest());
}
