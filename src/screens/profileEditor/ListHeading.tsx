import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LookalikeNotice } from '../../components/LookalikeNotice';
import { Segments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import { ENTRY_NOUN, LIST_NAMES, type ListName } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { MOST_ENTRIES } from '../../domain/basics/fields';
import { counted } from '../../domain/basics/text';

const LISTS: Record<ListName, { label: string; whenEmpty: string }> = {
  users: { label: 'Users', whenEmpty: 'Add the people who take readings.' },
  items: { label: 'Items', whenEmpty: 'Add the foods to measure, with their limits.' },
  notes: { label: 'Notes', whenEmpty: 'Add corrective actions that users can attach with one tap.' },
  recipients: { label: 'Recipients', whenEmpty: 'Add the addresses to which results are e-mailed.' },
};
const TABS = LIST_NAMES.map((value) => ({ value, label: LISTS[value].label }));

export const isFull = (form: ProfileForm, list: ListName) => form[list].length >= MOST_ENTRIES[list];

interface ListHeadingProps {
  form: ProfileForm;
  list: ListName;
  onChange(list: ListName): void;
  /** Stands under the tabs. */
  children: ReactNode;
}

export function ListHeading({ form, list, onChange, children }: ListHeadingProps) {
  const { length } = form[list];
  const count =
    counted(length, ENTRY_NOUN[list]) + (isFull(form, list) ? ', the most that a profile holds' : '');
  return (
    <View className="gap-2">
      <Segments tabs label="Lists" options={TABS} value={list} onChange={onChange} />
      {children}
      <AppText aria-live="polite" kind="small" tone="muted" className="px-1">
        {length > 0 ? count : `No ${list} yet. ${LISTS[list].whenEmpty}`}
      </AppText>
      {list === 'items' && <LookalikeNotice items={form.items} />}
    </View>
  );
}
