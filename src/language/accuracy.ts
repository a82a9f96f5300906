import type { TFunction } from 'i18next';

import {
  BOILING_AT_SEA_LEVEL,
  dueDay,
  ICED_WATER,
  isDue,
  limitsAround,
  type AccuracyPoint,
  type AccuracyTest,
  type LastTest,
} from '../domain/accuracy/accuracyTest';
import { formatAgainst } from '../domain/basics/limits';
import { formatTemperature } from '../domain/basics/temperature';
import { dotted } from '../domain/basics/text';
import type { Day } from '../domain/basics/time';
import { isSettled } from '../domain/measuring/series';
import type { Display } from './display';

const waterOf = ({ expected }: AccuracyPoint) => (expected === ICED_WATER ? 'iced' : 'boiling');

export const testResultWord = ({ passed }: AccuracyTest, t: TFunction) =>
  t(passed ? 'accuracy.passed' : 'accuracy.failed');

/** "Iced water: 0.2 °C", "Boiling water at 95.0 °C: 94.6 °C" */
function describePoint(point: AccuracyPoint, { t, unit }: Display): string {
  const { expected } = point;
  const value = formatAgainst(point.value, limitsAround(expected), unit);
  const text =
    expected === ICED_WATER || expected === BOILING_AT_SEA_LEVEL
      ? t(`accuracy.point.${waterOf(point)}`, { value })
      : t('accuracy.point.boilingAt', { value, expected: formatTemperature(expected, unit) });
  return isSettled(point) ? text : `${text}, ${t('accuracy.point.notStable')}`;
}

export const describePoints = ({ points }: AccuracyTest, display: Display) =>
  dotted(...points.map((point) => describePoint(point, display)));

/** "Passed on 4 Jan 2027 · due 11 Jan 2027", "Failed in boiling water on 4 Jan 2027 · due now" */
export function describeStanding(last: LastTest, today: Day, { t, date, day }: Display): string {
  const { failedIn } = last;
  return dotted(
    failedIn
      ? t(`accuracy.failedOn.${waterOf(failedIn)}`, { date: date(failedIn) })
      : t('accuracy.passedOn', { date: date(last) }),
    isDue(last, today) ? t('accuracy.dueNow') : t('accuracy.dueOn', { date: day(dueDay(last)) }),
  );
}

/** What a fail means for later values. A typed value names no thermometer, so any typed pass ends its warning. */
export const describeFailEffect = (failedIn: AccuracyPoint, t: TFunction) =>
  failedIn.source === 'manual'
    ? t('accuracy.effect.typed')
    : t(`accuracy.effect.${waterOf(failedIn)}`, { name: failedIn.thermometerName });
