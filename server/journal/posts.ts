// Turns what `POST /entries` and `POST /readings` are sent into posts for the one store.
import type { WireReading } from '../../src/domain/backup/wire';
import { entriesFromWire, entryToWire, type EntriesReply } from '../../src/domain/backup/wireEntries';
import { anyEntry, type Entry } from '../../src/domain/journal/entry';
import { readingEntry, type ReadingEntry } from '../../src/domain/journal/readingEntry';
import { checked, Refusal } from '../refusal';
import type { Appender, Post } from './append';

export function checkedEntry(sent: unknown): Entry {
  const entry = checked(anyEntry, sent);
  for (const field of ['id', 'profileId', 'about'] as const)
    if (entry[field] !== entry[field]?.toLowerCase()) throw new Refusal('invalid', 'Use lower case', field);
  if (entry.kind === 'reading') checked(readingEntry, sent);
  return entry;
}

function postOfEntry(sent: unknown): Post | Refusal {
  try {
    return { entries: [checkedEntry(sent)] };
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export async function saveEntries(append: Appender, sent: unknown[]): Promise<EntriesReply> {
  const posts = sent.map(postOfEntry);
  const outcomes = await append(posts.filter((post) => 'entries' in post));
  const refused = posts.flatMap((post, index) => {
    const outcome = post instanceof Refusal ? post : outcomes.shift();
    return outcome instanceof Refusal ? { index, message: outcome.message } : [];
  });
  return { refused };
}

export function postOfReading(posted: WireReading): Post {
  const entries = entriesFromWire(posted, posted.seq ?? Date.now());
  if (posted.extra) checkedEntry(entries[0]);
  const rewritten = entryToWire(entries[0] as ReadingEntry);
  const respelled = (['takenAt', 'lowC', 'highC', 'valueC'] as const).filter(
    (field) => posted[field] !== rewritten[field],
  );
  const asPosted = Object.fromEntries(respelled.map((field) => [field, posted[field]]));
  return { entries, asPosted: { ...asPosted, ...(posted.note === '' && { note: '' }) } };
}
