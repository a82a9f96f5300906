import { sha256 } from '@noble/hashes/sha2.js';
import { Gunzip, strFromU8 } from 'fflate';
import { z } from 'zod';

import type { Entry } from '../../journal/entry';
import { LARGEST_ENTRY } from '../../journal/size';
import { entryCount, fileHead, FORMAT, sealOf, VERSION, type FileHead, RefusedFileError } from './format';
import { createLineReader, parseLine } from './lines';

export interface FileBytes {
  size: number;
  /** Fewer at the end of the file. */
  at(start: number, length: number): Promise<Uint8Array>;
}

/** gzip unpacks to 1,000 times its size at most, so this bounds the memory of a step. */
const STEP_BYTES = 8192;
const MOST_PAGE_ENTRIES = 500;
/** A character outside ASCII is written as six. */
const LONGEST_LINE = 6 * LARGEST_ENTRY;
/** A page ends at this many characters, since parsed they can take twenty times the memory. */
const PAGE_CHARACTERS = 500_000;
/** Real files unpack to between 2 and 15 times their size. */
const mostUnpacked = (size: number) => 32e6 + 50 * size;

const BLANK_SEAL = strFromU8(sealOf(new Uint8Array(sha256.outputLen)), true);
const SEAL_START = BLANK_SEAL.slice(0, BLANK_SEAL.indexOf(':"'));
const HEAD_START = `{"format":"${FORMAT}"`;
const GZIP_START = '\x1f\x8b';

const textAt = async (file: FileBytes, start: number, length: number) =>
  strFromU8(await file.at(start, length), true);

/** The whole lines in each step through the bytes before `end`. */
async function* linesOf(file: FileBytes, end: number, onBytes?: (bytes: Uint8Array) => void) {
  let [unfinished, text, unpacked] = ['', '', 0];
  const gunzip = new Gunzip((bytes) => {
    unpacked += bytes.length;
    text += strFromU8(bytes, true);
  });
  for (let start = 0; start < end; start += STEP_BYTES) {
    const bytes = await file.at(start, Math.min(STEP_BYTES, end - start));
    onBytes?.(bytes);
    try {
      gunzip.push(bytes);
    } catch {
      throw new RefusedFileError('backupAltered');
    }
    if (start === 0 && !HEAD_START.startsWith(text.slice(0, HEAD_START.length)))
      throw new RefusedFileError('notBackupFile');
    const lines = text.split('\n');
    [lines[0], text] = [unfinished + lines[0], ''];
    if (unpacked > mostUnpacked(file.size) || lines.some(({ length }) => length > LONGEST_LINE))
      throw new RefusedFileError('backupOversized');
    unfinished = lines.pop()!;
    yield lines;
  }
}

async function endsWithSealLine(file: FileBytes) {
  let last = '';
  for await (const lines of linesOf(file, file.size)) last = lines.at(-1) ?? last;
  return last.startsWith('{"sha256"');
}

const newerHead = z.object({ version: z.number().gt(VERSION) });

/** Reads only the two ends of the file. */
export async function readHead(file: FileBytes): Promise<FileHead> {
  if ((await textAt(file, 0, GZIP_START.length)) !== GZIP_START) throw new RefusedFileError('notBackupFile');
  for await (const [line] of linesOf(file, file.size)) {
    if (line === undefined) continue;
    const head = parseLine(line);
    if (newerHead.safeParse(head).success) throw new RefusedFileError('backupNewer');
    const end = await textAt(file, Math.max(0, file.size - BLANK_SEAL.length), BLANK_SEAL.length);
    if (!end.startsWith(SEAL_START)) {
      // A file that was unzipped and zipped again still has its seal, but now compressed with the rest.
      const repacked = !end.includes(SEAL_START) && (await endsWithSealLine(file));
      throw new RefusedFileError(repacked ? 'backupAltered' : 'backupCut');
    }
    const { data } = fileHead.safeParse(head);
    if (!data) throw new RefusedFileError('backupAltered');
    return data;
  }
  throw new RefusedFileError('backupCut');
}

function* inPages(lines: string[]) {
  for (let start = 0, end = 0; start < lines.length; start = end) {
    const last = Math.min(lines.length, start + MOST_PAGE_ENTRIES);
    for (let size = 0; end < last && size < PAGE_CHARACTERS; end++) size += lines[end]!.length;
    yield lines.slice(start, end);
  }
}

/** The entries, a page at a time. Only at its end is the file known to be whole, so trust none before then. */
export async function* unpackFile(file: FileBytes, head: FileHead): AsyncGenerator<Entry[]> {
  const end = file.size - BLANK_SEAL.length;
  const hash = sha256.create();
  const entryOf = createLineReader();
  const profileIds = new Set(head.profiles.flatMap(({ ids }) => ids));
  let [unread, pastHead] = [entryCount(head.profiles), false];

  for await (const lines of linesOf(file, end, (bytes) => hash.update(bytes))) {
    pastHead ||= lines.shift() !== undefined;
    for (const pageLines of inPages(lines)) {
      const page = pageLines.flatMap(entryOf);
      unread -= pageLines.length;
      if (unread < 0 || page.some(({ profileId }) => !profileIds.has(profileId)))
        throw new RefusedFileError('backupAltered');
      yield page;
    }
  }
  const seal = await textAt(file, end, BLANK_SEAL.length);
  if (unread > 0 || seal !== strFromU8(sealOf(hash.digest()), true))
    throw new RefusedFileError('backupAltered');
}
