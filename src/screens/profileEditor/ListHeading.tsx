import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LookalikeNotice } from '../../components/LookalikeNotice';
import { Segments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import { LIST_NAMES, type ListName } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { MOST_ENTRIES } from '../../domain/basics/fields';

export const isFull = (form: ProfileForm, list: ListName) => form[list].length >= MOST_ENTRIES[list];

interface ListHeadingProps {
  form: ProfileForm;
  list: ListName;
  onChange(list: ListName): void;
  /** Stands under the tabs. */
  children: ReactNode;
}

export function ListHeading({ form, list, onChange, children }: ListHeadingProps) {
  const { t } = useTranslation();
  const { length } = form[list];
  const tabs = LIST_NAMES.map((value) => ({ value, label: t(`profile.list.${value}.title`) }));
  const count = t(`checklist.count.${list}`, { count: length });
  const summary = isFull(form, list) ? `${count} · ${t('profile.editor.full')}` : count;
  return (
    <View className="gap-2">
      <Segments tabs label={t('profile.editor.lists')} options={tabs} value={list} onChange={onChange} />
      {children}
      <AppText aria-live="polite" kind="small" tone="muted" className="px-1">
        {length > 0 ? summary : t(`profile.list.${list}.empty`)}
      </AppText>
      {list === 'items' && <LookalikeNotice items={form.items} />}
    </View>
  );
}
