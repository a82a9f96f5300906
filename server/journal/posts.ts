// What each route is sent, as entries for the one store.
import type { WireReading } from '../../src/domain/backup/wire';
import { entriesFromWire, entryToWire } from '../../src/domain/backup/wireEntries';
import { anyEntry, type Entry } from '../../src/domain/journal/entry';
import { readingEntry, type ReadingEntry } from '../../src/domain/journal/readingEntry';
import { checked, Refusal } from '../refusal';

export interface Post {
  accountId: string;
  /** If the first is refused, none is kept. */
  entries: Entry[];
  /** Set unless it came by `POST /entries`: the posted fields that the first entry spells differently. */
  asPosted?: Partial<WireReading>;
}

export function checkedEntry(sent: unknown): Entry {
  const entry = checked(anyEntry, sent);
  for (const field of ['id', 'profileId', 'about'] as const)
    if (entry[field] !== entry[field]?.toLowerCase()) throw new Refusal('invalid', 'Use lower case', field);
  if (entry.kind === 'reading') checked(readingEntry, sent);
  return entry;
}

export function postOfReading(accountId: string, posted: WireReading): Post {
  const entries = entriesFromWire(posted, posted.seq ?? Date.now());
  const rewritten = entryToWire(entries[0] as ReadingEntry);
  const respelled = (['takenAt', 'lowC', 'highC', 'valueC'] as const).filter(
    (field) => posted[field] !== rewritten[field],
  );
  const asPosted = Object.fromEntries(respelled.map((field) => [field, posted[field]]));
  return { accountId, entries, asPosted: { ...asPosted, ...(posted.note === '' && { note: '' }) } };
}
