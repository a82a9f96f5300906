// The journal on the wire: the two routes that carry entries, and a reading's way through `POST /readings`.
import { z } from 'zod';

import { readingFromWire, readingToWire, type WireReading } from './wire';
import { uuid } from './wireFields';
import type { Entry } from '../journal/entry';
import type { ReadingEntry } from '../journal/readingEntry';
import { unsignedAmendments } from '../journal/frozen';
import { listOf } from '../basics/listOf';

export const MOST_IN_A_PAGE = 1000;

/** Each entry is checked by itself, so that a bad one holds back no other. */
export const entriesPost = z.object({ entries: listOf(z.unknown(), MOST_IN_A_PAGE) });
export const entriesReply = z.object({ refused: z.array(z.object({ index: z.int(), message: z.string() })) });

/** Names one arrival at the server. Null is the start. */
const cursor = z.string().max(100).nullable();

export const newsQuery = z.object({
  profiles: listOf(z.object({ id: uuid, cursor: cursor.default(null) }), MOST_IN_A_PAGE),
  limit: z.int().min(1).max(MOST_IN_A_PAGE).default(500),
  /** Only the entries that are about the profile itself, which make its lists. */
  listsOnly: z.boolean().optional(),
});

/** Only the profiles with news. `lost` says that the server does not know the cursor, so it has lost data. */
export const newsReply = z.object({
  profiles: z.array(z.object({ id: uuid, cursor, entries: z.array(z.unknown()), lost: z.boolean() })),
  more: z.boolean(),
});

export type EntriesReply = z.infer<typeof entriesReply>;
export type NewsQuery = z.infer<typeof newsQuery>;
export type News = z.infer<typeof newsReply>;

/** The spec's body for a reading, with nothing of the entry left out. */
export function entryToWire({ kind: _, ordinal, phoneId, ...reading }: ReadingEntry): WireReading {
  const wire = readingToWire({ ...reading, doubts: [], deleted: false, seq: ordinal });
  if (!phoneId) return wire;
  const carried = readingFromWire(wire);
  const extra = Object.fromEntries(
    Object.entries(reading).filter(([field]) => !Object.hasOwn(carried, field)),
  );
  return { ...wire, phoneId, extra };
}

/** The reading comes first. A body with no `phoneId` may bring a note and a deletion mark, which follow it. */
export function entriesFromWire(wire: WireReading, ordinal = wire.seq ?? 0): Entry[] {
  const { deleted, ...reading } = readingFromWire(wire);
  const { phoneId, extra } = wire;
  if (phoneId) return [{ ...extra, ...reading, kind: 'reading', ordinal, phoneId }];
  return [
    { ...reading, kind: 'reading', ordinal, note: null },
    ...unsignedAmendments({ ...reading, deleted }),
  ];
}
