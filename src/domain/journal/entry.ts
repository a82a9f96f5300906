import { z } from 'zod';

import { DAY_MS, WIDEST_OFFSET_MIN } from '../basics/time';

/** Years 0 to 9999, which is what a date can be written as. */
const [EARLIEST, LATEST] = [-62_167_219_200_000, 253_402_300_799_999];

// Bounds that several kinds share. What a user types freely, such as a note, is bounded only by the entry's size.
export const instantField = z.int().min(EARLIEST).max(LATEST);
export const offsetField = z.int().min(-WIDEST_OFFSET_MIN).max(WIDEST_OFFSET_MIN);
export const dayField = z
  .int()
  .min(EARLIEST / DAY_MS)
  .max(LATEST / DAY_MS);
/** How many milliseconds a clock has been put back. */
export const lagField = z.int().min(0).max(LATEST);
/** A name, an id or a code. */
export const shortText = z.string().max(2000);

const envelope = {
  id: z.string(),
  profileId: z.string(),
  instant: instantField,
  offsetMin: offsetField,
  /** The phone that wrote it. What came from 1.0.0, or from a script, has none. */
  phoneId: z.string().optional(),
  /** The user who acted. */
  by: z.string().optional(),
  /** The entry that this one amends or continues. */
  about: z.string().optional(),
};

/** One change to a profile's record. It never changes, and fields that this version does not know are kept. */
export const anyEntry = z.looseObject({
  ...envelope,
  kind: z.string().min(1).max(40),
  id: z.guid(),
  profileId: z.guid(),
  phoneId: z.guid().optional(),
  about: z.guid().optional(),
});
export type Entry = z.infer<typeof anyEntry>;

/** The schema of one kind of entry. */
export const entryKind = <Kind extends string, Fields extends z.ZodRawShape>(kind: Kind, fields: Fields) =>
  z.object({ ...envelope, kind: z.literal(kind) }).extend(fields);

export type EntryKind<Parsed = unknown> = z.ZodType<Parsed> & { shape: { kind: z.ZodLiteral<string> } };

/** Those of the entries that are of this kind. One that is outside its bounds is passed over, like an unknown kind. */
export function ofKind<Parsed>(kind: EntryKind<Parsed>, entries: readonly Entry[]): Parsed[] {
  const name = kind.shape.kind.value;
  return entries.flatMap((entry) => (entry.kind === name ? (kind.safeParse(entry).data ?? []) : []));
}

/** Oldest first, in an order that every phone agrees on. */
export const byTime = (a: Pick<Entry, 'id' | 'instant'>, b: Pick<Entry, 'id' | 'instant'>) =>
  a.instant - b.instant || Number(a.id > b.id) - Number(a.id < b.id);
