import type { z } from 'zod';

import { presetNoteField, recipientField, userNameField } from '../basics/fields';
import type { FoodItem, Group } from '../profile/profile';
import { tidy } from '../basics/text';

export const MOST_BYTES = 1_048_576;

export const LIST_NAMES = ['users', 'items', 'notes', 'recipients'] as const;
export type ListName = (typeof LIST_NAMES)[number];
export type TextListName = Exclude<ListName, 'items'>;
export type FileList = ListName | 'groups';
export type Side = 'low' | 'high';

export const TEXT_FIELD: Record<TextListName, z.ZodType<string>> = {
  users: userNameField,
  notes: presetNoteField,
  recipients: recipientField,
};

export type ChecklistItem = Omit<FoodItem, 'id' | 'active'>;
export type ChecklistGroup = Pick<Group, 'name'> & Partial<Pick<Group, 'times' | 'days'>>;

/** What a valid file says. Whatever it leaves out is undefined, and stays as it is in a replaced profile. */
export interface Checklist {
  name: string;
  location?: string;
  users?: string[];
  groups?: ChecklistGroup[];
  items: ChecklistItem[];
  notes?: string[];
  recipients?: string[];
}

export const isBlank = (value: unknown) => value == null || (typeof value === 'string' && !tidy(value));

/** Without its undefined fields, so that it can be laid over another object, and compares as its JSON does. */
export const definedIn = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

/** Null for anything but UTF-8 text. UTF-16 of plain letters is valid UTF-8, and is known by its zeros. */
export function decodeText(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) return null;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
