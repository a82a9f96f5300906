// What each route is sent, as entries for the one store.
import {
  profileFromWire,
  wireReading,
  type WireProfile,
  type WireReading,
} from '../../src/domain/backup/wire';
import { entriesFromWire, entryToWire } from '../../src/domain/backup/wireEntries';
import { HEADING, type Edit } from '../../src/domain/journal/edit';
import { anyEntry, type Entry } from '../../src/domain/journal/entry';
import { readingEntry, type ReadingEntry } from '../../src/domain/journal/readingEntry';
import { editOfDocument } from '../../src/domain/journal/frozen';
import { checked, Refusal } from '../refusal';

export interface Post {
  accountId: string;
  /** If the first is refused, none is kept. */
  entries: Entry[];
  /** Set when a plain route made the first entry: the fields that it would give back in another spelling. */
  asPosted?: Partial<WireReading>;
}

export const NO_LISTS = { operators: [], items: [], notes: [], recipients: [] };

export function checkedEntry(sent: unknown): Entry {
  const entry = checked(anyEntry, sent);
  for (const field of ['id', 'profileId', 'about'] as const)
    if (entry[field] !== entry[field]?.toLowerCase()) throw new Refusal('invalid', 'Use lower case', field);
  if (entry.kind === 'reading') checked(wireReading, entryToWire(checked(readingEntry, sent)));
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

/** The edit says nothing of a list that the post leaves out. */
export function postOfDocument(accountId: string, posted: WireProfile): Post {
  const edit: Edit = editOfDocument(profileFromWire({ ...NO_LISTS, ...posted }));
  const { operators: users, items, notes, recipients } = posted;
  const heading = edit.changes.find(({ list }) => list === HEADING)!;
  for (const [list, given] of Object.entries({ users, items, notes, recipients }))
    if (!given) delete heading.set[list];
  return { accountId, entries: [edit], asPosted: {} };
}
