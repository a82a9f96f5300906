import type { TFunction } from 'i18next';

import { breachOf, limitFigures, type Limits, type Result } from '../domain/basics/limits';
import {
  RANGE_HIGH,
  RANGE_LOW,
  toTypedDegrees,
  unitSign,
  type MilliC,
  type Unit,
} from '../domain/basics/temperature';
import type { Day } from '../domain/basics/time';
import type { Display } from './display';

export const resultWord = (result: Result, t: TFunction) => t(`common.result.${result}`);

/** "0.0 to 5.0 °C", "57.2 °C (135 °F) or above" */
export function describeLimits(limits: Limits, unit: Unit, t: TFunction, decimals = 1): string {
  const { side, figures } = limitFigures(limits, unit, decimals);
  const [shown, typed] = figures.map(({ low, high, sign }) =>
    side === 'both'
      ? t('common.limits.range', { low, high, unit: sign })
      : `${side === 'low' ? low : high} ${sign}`,
  );
  const limit = typed ? `${shown} (${typed})` : shown!;
  return side === 'both' ? limit : t(`common.limits.${side}`, { limit });
}

/** What a probe can measure: "-50 to 300 °C". */
export const describeRange = (unit: Unit, t: TFunction) =>
  t('common.limits.range', {
    low: toTypedDegrees(RANGE_LOW, unit),
    high: toTypedDegrees(RANGE_HIGH, unit),
    unit: unitSign(unit),
  });

export function describeBreach(value: MilliC, limits: Limits, unit: Unit, t: TFunction) {
  const breach = breachOf(value, limits, unit);
  return (
    breach && {
      /** "Too warm: 4.2 °C above the limit" */
      alert: t(`common.alert.${breach.side}`, { gap: breach.gap }),
      /** "5.02 °C is above 5.00 °C" */
      comparison: t(`common.comparison.${breach.side}`, { value: breach.value, limit: breach.limit }),
    }
  );
}

/** "Today", "Yesterday", "Mon 4 Jan 2027" */
export function nameDay(day: Day, today: Day, display: Display): string {
  if (day === today) return display.t('common.today');
  return day === today - 1 ? display.t('common.yesterday') : `${display.weekday(day)} ${display.day(day)}`;
}

/** “Milk”, “Ham” and 3 more */
export function someOf(all: readonly string[], t: TFunction, most = 4): string {
  const names = all
    .slice(0, most)
    .map((name) => `“${name}”`)
    .join(', ');
  return all.length > most ? t('common.namesAndMore', { names, count: all.length - most }) : names;
}
