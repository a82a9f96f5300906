import type { Limits } from './limits';
import type { MilliC, Unit } from './temperature';

export interface ProfileHeading {
  id: string;
  name: string;
  location: string;
  /** The practice profile takes readings from the practice probe, and is never a real record. */
  practice: boolean;
  createdAt: number;
  updatedAt: number;
}

export interface User {
  id: string;
  name: string;
  active: boolean;
}

/** One or two stages, each timed from the start. The last one's `to` is the item's high limit. */
export interface Cooling {
  from?: MilliC;
  stages: { to: MilliC; minutes: number }[];
}

export interface FoodItem extends Limits {
  id: string;
  label: string;
  /** The unit in which its limits are typed and written to a checklist file. */
  unit: Unit;
  active: boolean;
  /** A group's name. A group that only items name has no times. */
  group?: string;
  /** The question that is put before storing. */
  ask?: string;
  cooling?: Cooling;
}

export interface Group {
  id: string;
  name: string;
  /** Minutes after local midnight, in order. */
  times: number[];
  /** 0 is Sunday. Without it, every day. */
  days?: number[];
}

export interface PresetNote {
  id: string;
  text: string;
}

export interface Recipient {
  id: string;
  email: string;
  selected: boolean;
}

/** A profile with its lists in order, inactive users and items included. */
export interface Profile extends ProfileHeading {
  users: User[];
  items: FoodItem[];
  groups: Group[];
  notes: PresetNote[];
  recipients: Recipient[];
}

/** The lists that were in force from an instant until the next version's. */
export interface ProfileVersion {
  since: number;
  profile: Profile;
}

export const activeOnly = <Entry extends { active: boolean }>(entries: readonly Entry[]) =>
  entries.filter(({ active }) => active);
