// The words for what other phones have changed.
import type { TFunction } from 'i18next';

import type { Unit } from '../domain/basics/temperature';
import { writtenTime } from '../domain/checklist/group';
import type { DroppedChecks, LimitNews } from '../domain/journal/limitNews';
import type { FoodItem } from '../domain/profile/profile';
import { describeCoolingRule, describeSchedule, nameDays } from './checklist';
import { describeLimits } from './common';

/** "Whole milk: 0.0 to 5.0 °C, instead of 0.0 to 8.0 °C" */
export function describeLimitNews({ item, was, conflict }: LimitNews, unit: Unit, t: TFunction) {
  const ruleOf = ({ cooling, ...limits }: FoodItem) =>
    cooling
      ? t('checklist.news.cooling', { rule: describeCoolingRule(cooling, unit, t) })
      : describeLimits(limits, unit, t);
  const rule = was ? t('checklist.news.changed', { now: ruleOf(item), was: ruleOf(was) }) : ruleOf(item);
  return `${item.label}: ${rule}${conflict ? `. ${t(`checklist.news.conflict.${conflict}`)}` : ''}`;
}

export const describeDroppedChecks = ({ group, times, days }: DroppedChecks, t: TFunction) =>
  t('checklist.news.dropped', {
    group: group.name,
    schedule: describeSchedule(group, t),
    dropped: [...times.map(writtenTime), nameDays(days, t)].filter(Boolean).join(', '),
  });
