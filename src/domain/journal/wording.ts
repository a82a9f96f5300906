// The words for what other phones have changed.
import { describeLimits } from '../basics/limits';
import type { Unit } from '../basics/temperature';
import { describeCoolingRule } from '../checklist/cooling';
import { describeSchedule, writtenDays, writtenTime } from '../checklist/group';
import type { FoodItem } from '../profile/profile';
import type { DroppedChecks, LimitNews } from './limitNews';

const describeRule = (item: FoodItem, unit: Unit) =>
  item.cooling ? `cooling ${describeCoolingRule(item.cooling, unit)}` : describeLimits(item, unit);

const CONFLICTS = {
  stricter: 'Two phones set different limits. The stricter one is used.',
  looser: 'Two phones set different limits. Check the limits in Edit profile.',
};

/** "Whole milk: 0.0 to 5.0 °C, in place of 0.0 to 8.0 °C" */
export function describeLimitNews({ item, was, conflict }: LimitNews, unit: Unit) {
  const change = `${item.label}: ${describeRule(item, unit)}${was ? `, in place of ${describeRule(was, unit)}` : ''}`;
  return conflict ? `${change}. ${CONFLICTS[conflict]}` : change;
}

export const describeDroppedChecks = ({ group, times, days }: DroppedChecks) =>
  `${group.name}: ${describeSchedule(group)}. Two phones set different checks. Left out: ${[...times.map(writtenTime), ...writtenDays(days)].join(', ')}. Add what is missing in Edit profile.`;
