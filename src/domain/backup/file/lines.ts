// Most readings differ from an earlier one in four fields only, and are written as [pattern, id, instant, ordinal,
// value]. That leaves a seventh of the text to compress, which is what takes the time on a phone.
import { z } from 'zod';

import { anyEntry, type Entry } from '../../journal/entry';
import { DEEPEST, hasTooManyValues, isOversized, LARGEST_ENTRY, measureJson } from '../../journal/size';
import { RefusedFileError } from './format';

/** Each reading that is written in full is the next pattern, from 0. After this many, the numbers start again. */
const MOST_PATTERNS = 5000;
const LONGEST_PATTERN = 2000;
/** Stands for an entry that was stored before there was a size limit, and would get the whole file refused. */
const LEFT_OUT = 'null';

const repeat = z.tuple([z.int(), anyEntry.shape.id, anyEntry.shape.instant, z.number(), z.number()]);

const isPattern = ({ kind, ordinal, value }: Entry, line: string) =>
  kind === 'reading' &&
  typeof ordinal === 'number' &&
  typeof value === 'number' &&
  line.length <= LONGEST_PATTERN;

/** Only ASCII, since a phone decodes UTF-8 in JavaScript, a byte at a time. */
export const toLine = (value: unknown) =>
  `${JSON.stringify(value).replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)}\n`;

export function createLineWriter() {
  const patterns = new Map<string, number>();
  return (entry: Entry): string => {
    const { id, instant, ordinal, value, ...rest } = entry;
    const key = JSON.stringify(rest);
    const pattern = patterns.get(key);
    if (pattern !== undefined && isPattern(entry, '')) return toLine([pattern, id, instant, ordinal, value]);
    if (isOversized(entry)) return `${LEFT_OUT}\n`;
    const line = toLine(entry);
    if (isPattern(entry, line.trimEnd())) {
      if (patterns.size === MOST_PATTERNS) patterns.clear();
      patterns.set(key, patterns.size);
    }
    return line;
  };
}

export function parseLine(line: string): unknown {
  if (hasTooManyValues(line)) throw new RefusedFileError('backupOversized');
  try {
    return JSON.parse(line);
  } catch {
    throw new RefusedFileError('backupAltered');
  }
}

export function createLineReader() {
  const patterns: Entry[] = [];
  return (line: string): Entry | [] => {
    if (line === LEFT_OUT) return [];
    const parsed = parseLine(line);
    if (repeat.safeParse(parsed).success) {
      const [number, id, instant, ordinal, value] = parsed as z.infer<typeof repeat>;
      const pattern = patterns[number];
      if (pattern) return { ...pattern, id, instant, ordinal, value };
    }
    if (!anyEntry.safeParse(parsed).success || measureJson(line).depth > DEEPEST)
      throw new RefusedFileError('backupAltered');
    if (line.length > LARGEST_ENTRY && isOversized(parsed)) throw new RefusedFileError('backupOversized');
    // As it was written, not as the schema would order it.
    const entry = parsed as Entry;
    if (isPattern(entry, line)) {
      if (patterns.length === MOST_PATTERNS) patterns.length = 0;
      patterns.push(entry);
    }
    return entry;
  };
}
