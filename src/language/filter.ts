import type { TFunction } from 'i18next';

import type { DayRange } from '../domain/export/filter';
import type { Profile } from '../domain/profile/profile';
import type { Display } from './display';

export function describeDates({ fromDay, toDay }: DayRange, { t, day }: Display): string {
  const [from, to] = [fromDay, toDay].map((end) => (end === undefined ? '' : day(end)));
  if (!from) return to ? t('export.filter.upTo', { to }) : t('export.filter.range.all');
  if (!to) return t('export.filter.from', { from });
  return from === to ? from : t('export.filter.between', { from, to });
}

export const describeItem = (itemId: string, { items }: Profile, t: TFunction) =>
  items.find(({ id }) => id === itemId)?.label ?? t('export.filter.oneItem');
