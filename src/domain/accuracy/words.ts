import type { Day, Display } from '../basics/time';
import { formatAgainst } from '../basics/limits';
import { isSettled } from '../measuring/series';
import { formatTemperature, type Unit } from '../basics/temperature';
import {
  BOILING_AT_SEA_LEVEL,
  dueDay,
  ICED_WATER,
  isDue,
  limitsAround,
  type AccuracyTest,
  type AccuracyPoint,
  type LastTest,
} from './accuracyTest';

export const waterName = ({ expected }: Pick<AccuracyPoint, 'expected'>) =>
  expected === ICED_WATER ? 'Iced water' : 'Boiling water';

export const testResultWord = ({ passed }: AccuracyTest) => (passed ? 'Passed' : 'Failed');

/** "Iced water: 0.2 °C", "Boiling water at 95.0 °C: 94.6 °C" */
function describePoint(point: AccuracyPoint, unit: Unit): string {
  const { expected, value } = point;
  const usual = expected === ICED_WATER || expected === BOILING_AT_SEA_LEVEL;
  const water = usual ? waterName(point) : `${waterName(point)} at ${formatTemperature(expected, unit)}`;
  return `${water}: ${formatAgainst(value, limitsAround(expected), unit)}${isSettled(point) ? '' : ', not stable'}`;
}

export const describePoints = ({ points }: AccuracyTest, unit: Unit) =>
  points.map((point) => describePoint(point, unit)).join(' · ');

const inWater = (point: AccuracyPoint) =>
  point.expected === ICED_WATER ? 'in iced water' : 'in boiling water';

/** "Passed on 4 Jan 2027 · due 11 Jan 2027", "Failed in boiling water on 4 Jan 2027 · due now" */
export function describeStanding(last: LastTest, today: Day, display: Display): string {
  const { failedIn } = last;
  const result = failedIn ? `Failed ${inWater(failedIn)}` : 'Passed';
  const due = isDue(last, today) ? 'due now' : `due ${display.day(dueDay(last))}`;
  return `${result} on ${display.date(failedIn ?? last)} · ${due}`;
}

/** What a fail means for later values. A typed value names no thermometer, so any typed pass ends its warning. */
export const describeFailEffect = (failedIn: AccuracyPoint) =>
  failedIn.source === 'manual'
    ? 'Typed values carry a warning until a thermometer without Bluetooth passes a check.'
    : `Readings from ${failedIn.thermometerName} carry a warning until it passes ${inWater(failedIn)}.`;
