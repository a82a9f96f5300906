// How a change to a profile is written down.
import { z } from 'zod';

import { locationField, profileNameField, storedId, verbatim } from '../basics/fields';
import { listOf } from '../basics/listOf';
import { LISTS, milliC, type Profile } from '../profile/profile';
import { entryKind, instantField, shortText } from './entry';

export type List = keyof typeof LISTS;
export const LIST_KEYS = Object.keys(LISTS) as List[];

/** The list of a change to the profile's own fields: its name, its location and the order of each list. */
export const HEADING = 'heading';

/** A row has several ids if several phones added it. Null removes a field. */
const change = z
  .object({ list: shortText, ids: listOf(shortText), set: z.record(z.string(), z.unknown()) })
  .overwrite(({ list, ids, set }) => ({ list, ids: readableIds(list, ids), set: readableIn(list, set) }));
export type Change = z.infer<typeof change>;

/** A row with an id outside the bounds must not become one with a real row of its name. */
function readableIds(list: string, ids: string[]): string[] {
  const known = LIST_KEYS.find((key) => key === list);
  return known ? ids.filter((id) => LISTS[known].shape.id.safeParse(id).success) : ids;
}

/** A field that is unknown, or outside its bounds, is passed over and takes no memory. */
function readableIn(list: string, set: Values): Values {
  const fields = Object.entries(FIELDS[list] ?? {}).filter(([field]) => field in set);
  return Object.fromEntries(
    fields.flatMap(([field, schema]) => {
      const { success, data = null } = schema.safeParse(set[field] ?? undefined);
      return success ? [[field, data]] : [];
    }),
  );
}

export const editEntry = entryKind('edit', {
  /** `import` created its profile from a file. `document` is a whole profile, as 1.0.0 kept it. */
  origin: shortText.optional(),
  /** The edits whose values of these fields its author saw. */
  replaces: listOf(shortText),
  /** The other profiles of this kitchen whose edits its author saw. */
  joined: listOf(shortText).optional(),
  /** When the newest reading on its author's phone was taken. Check times never change from before that. */
  newestReading: instantField.optional(),
  /** Edits from before 1.2.0 have none, and merge as they did then, since past checks were judged by the result. */
  mergeRules: z.int().optional(),
  changes: listOf(change),
});
export type Edit = z.infer<typeof editEntry>;

/** Says that two profiles are one kitchen. Each of the two gets one. */
export const joinEntry = entryKind('join', { other: storedId });

export const changesLists = ({ kind }: { kind: string }) => kind === 'edit' || kind === 'join';

/** The field that is compared to tell whether two phones added the same row. */
export const NAME_FIELD = {
  users: 'name',
  items: 'label',
  groups: 'name',
  notes: 'text',
  recipients: 'email',
} satisfies Record<List, string>;

const limits = z.object({ low: milliC, high: milliC }).refine(({ low, high }) => low < high);

function fieldsOf(list: List): Record<string, z.ZodType> {
  const { id: _, low, high: __, ...shape }: Record<string, z.ZodType> = LISTS[list].shape;
  return { ...shape, active: z.boolean(), ...(low && { limits }) };
}

/** What each field of a change must look like. The two limits are one field, since neither holds without the other. */
const FIELDS: Record<string, Record<string, z.ZodType>> = {
  [HEADING]: {
    name: verbatim(profileNameField),
    location: verbatim(locationField),
    createdAt: instantField,
    ...Object.fromEntries(LIST_KEYS.map((list) => [list, listOf(shortText)])),
  },
  ...Object.fromEntries(LIST_KEYS.map((list) => [list, fieldsOf(list)])),
};

export type Values = Record<string, unknown>;

/** A row of a list as the fields of a change. */
export function toValues(list: List, entry: Profile[List][number]): Values {
  const given: Values = { active: true, ...entry };
  if ('low' in entry) given.limits = { low: entry.low, high: entry.high };
  const fields = Object.entries(FIELDS[list]!).filter(([field]) => given[field] !== undefined);
  return Object.fromEntries(fields.map(([field, schema]) => [field, schema.parse(given[field])]));
}
