import type { TFunction } from 'i18next';

import type { DayRange } from '../domain/export/filter';
import type { Profile } from '../domain/profile/profile';
import type { ReadingFilter } from '../domain/readings/reading';
import type { Display } from './display';

export function describeDates({ fromDay, toDay }: DayRange, { t, day }: Display): string {
  const [from, to] = [fromDay, toDay].map((end) => (end === undefined ? '' : day(end)));
  if (!from) return to ? t('export.filter.upTo', { to }) : t('export.filter.range.all');
  if (!to) return t('export.filter.from', { from });
  return from === to ? from : t('export.filter.between', { from, to });
}

export const describeUser = ({ userName }: ReadingFilter, t: TFunction) =>
  userName ?? t('export.filter.allUsers');

export const describeItem = ({ itemId }: ReadingFilter, { items }: Profile, t: TFunction) =>
  itemId
    ? (items.find(({ id }) => id === itemId)?.label ?? t('export.filter.oneItem'))
    : t('export.filter.allItems');
