import { z } from 'zod';

import {
  askField,
  emailField,
  groupNameField,
  labelField,
  presetNoteField,
  storedId as id,
  userNameField,
  verbatim,
} from '../basics/fields';
import { listOf } from '../basics/listOf';
import { RANGE_HIGH, RANGE_LOW, UNITS } from '../basics/temperature';
import { nameKey } from '../basics/text';

export const milliC = z.int().min(RANGE_LOW).max(RANGE_HIGH);

export const MOST_COOLING_MINUTES = 48 * 60;
/** Merged edits can leave a group with more times than one editor may give it. */
const MOST_MERGED_TIMES = 96;

const active = z.boolean();

/** One or two stages, each timed from the start. The last one's `to` is the item's high limit. */
export const cooling = z.object({
  from: milliC.optional(),
  stages: listOf(z.object({ to: milliC, minutes: z.int().min(1).max(MOST_COOLING_MINUTES) }), 2).refine(
    ({ length }) => length > 0,
  ),
});

/** What a profile's lists hold. A field that is added here is stored, merged and backed up with no more code. */
export const LISTS = {
  users: z.object({ id, name: verbatim(userNameField), active }),
  items: z.object({
    id,
    label: verbatim(labelField),
    low: milliC,
    high: milliC,
    /** The unit in which its limits are typed and written to a checklist file. */
    unit: z.enum(UNITS),
    active,
    /** A group's name. A group that only items name has no times. */
    group: verbatim(groupNameField).optional(),
    /** The question that is put before storing. */
    ask: verbatim(askField).optional(),
    cooling: cooling.optional(),
  }),
  groups: z.object({
    id: z.string(),
    name: verbatim(groupNameField),
    /** Minutes after local midnight, in order. */
    times: listOf(z.int().min(0).max(1439), MOST_MERGED_TIMES),
    /** 0 is Sunday. Without it, every day. */
    days: listOf(z.int().min(0).max(6), 7).optional(),
  }),
  notes: z.object({ id, text: verbatim(presetNoteField) }),
  recipients: z.object({ id, email: verbatim(emailField) }),
};

export type User = z.infer<typeof LISTS.users>;
export type FoodItem = z.infer<typeof LISTS.items>;
export type Cooling = z.infer<typeof cooling>;
export type Group = z.infer<typeof LISTS.groups>;
export type PresetNote = z.infer<typeof LISTS.notes>;
/** The tick belongs to this phone. */
export type Recipient = z.infer<typeof LISTS.recipients> & { selected: boolean };

export interface ProfileHeading {
  id: string;
  name: string;
  location: string;
  /** Versions up to 1.2.0 made such a profile, with simulated readings. It must never pass for a real record. */
  practice: boolean;
  createdAt: number;
  updatedAt: number;
}

/** A profile with its lists in order, inactive users and items included. */
export interface Profile extends ProfileHeading {
  users: User[];
  items: FoodItem[];
  groups: Group[];
  notes: PresetNote[];
  recipients: Recipient[];
  /** How many edits it reflects. Saving a changed copy overrides only those, and merges with any since. */
  revision?: number;
  /** Where two phones each added one user or item: the id that it now has, by each other id. */
  sameAs?: Record<string, string>;
  /** Where profiles were joined into this one: the id of each, its own included. */
  joinedIds?: string[];
  /** The items whose limits two phones set differently, neither having seen the other's. */
  conflicts?: string[];
}

/** The lists that were in force from an instant until the next version's. */
export interface ProfileVersion {
  since: number;
  /** That of the clock on which the edit was made. */
  offsetMin: number;
  profile: Profile;
}

/** A user's or item's id, which changes when it turns out to be another phone's one of the same name. */
export const presentId = ({ sameAs = {} }: Profile, id: string) =>
  Object.hasOwn(sameAs, id) ? sameAs[id]! : id;

/** Also by an id that it had before it was joined to another. */
export const isKnownAs = ({ id: own, joinedIds = [own] }: Profile, id: string | null | undefined) =>
  !!id && joinedIds.includes(id);

export const activeOnly = <Listed extends { active: boolean }>(entries: readonly Listed[]) =>
  entries.filter(({ active }) => active);

export const groupKey = ({ group }: { group?: string }) => nameKey(group ?? '');

export const hasCheckTimes = ({ groups }: Profile) => groups.some(({ times }) => times.length > 0);

/** The order of measuring: file order, with each group's items moved up to its first. */
export function inListOrder<Item extends { group?: string }>(items: readonly Item[]): Item[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) if (!groups.get(groupKey(item))?.push(item)) groups.set(groupKey(item), [item]);
  return [...groups.values()].flat();
}
