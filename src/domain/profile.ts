import type { Limits } from './limits';
import type { Unit } from './temperature';

export interface Profile {
  id: string;
  name: string;
  location: string;
  /** The practice profile takes readings from the practice probe, and is never a real record. */
  practice: boolean;
  createdAt: number;
  updatedAt: number;
}

export interface Operator {
  id: string;
  name: string;
  active: boolean;
}

export interface FoodItem extends Limits {
  id: string;
  label: string;
  /** The unit in which its limits are typed and written to a checklist file. */
  unit: Unit;
  active: boolean;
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

/** A profile with its four lists in order, inactive users and items included. */
export interface Kitchen extends Profile {
  operators: Operator[];
  items: FoodItem[];
  notes: PresetNote[];
  recipients: Recipient[];
}

export const activeOnly = <Entry extends { active: boolean }>(entries: readonly Entry[]) =>
  entries.filter(({ active }) => active);
