import type { z } from 'zod';

import { emailField, presetNoteField, userNameField } from '../fields';
import type { FoodItem } from '../profile';

export const MOST_BYTES = 1_048_576;

export const LIST_NAMES = ['users', 'items', 'notes', 'recipients'] as const;
export type ListName = (typeof LIST_NAMES)[number];
export type TextListName = Exclude<ListName, 'items'>;

export const ENTRY_NOUN: Record<ListName, string> = {
  users: 'user',
  items: 'item',
  notes: 'note',
  recipients: 'recipient',
};

export const TEXT_FIELD: Record<TextListName, z.ZodType<string>> = {
  users: userNameField,
  notes: presetNoteField,
  recipients: emailField,
};

export type ChecklistItem = Pick<FoodItem, 'label' | 'low' | 'high' | 'unit'>;

/** What a valid file says. Whatever it leaves out is undefined, and stays as it is in a replaced profile. */
export interface Checklist {
  name: string;
  location?: string;
  users?: string[];
  items: ChecklistItem[];
  notes?: string[];
  recipients?: string[];
}

export const faultOf = ({ error }: z.ZodSafeParseResult<unknown>) => error?.issues[0]?.message;
