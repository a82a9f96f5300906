import {
  formatSteps,
  formatTemperature,
  formatNumber,
  MOST_DECIMALS,
  RANGE_HIGH,
  RANGE_LOW,
  toSteps,
  unitSign,
  type MilliC,
  type Unit,
} from './temperature';

export type Result = 'P' | 'F';

export interface Limits {
  low: MilliC;
  high: MilliC;
}

export const judge = (value: MilliC, { low, high }: Limits): Result =>
  value >= low && value <= high ? 'P' : 'F';

export const resultWord = (result: Result) => (result === 'P' ? 'Pass' : 'Fail');

const brokenLimit = (value: MilliC, { low, high }: Limits) =>
  value > high ? high : value < low ? low : null;

/** One decimal, or the fewest at which a failing value no longer prints the same as the limit it broke. */
export function decimalsFor(value: MilliC, limits: Limits, unit: Unit): number {
  const limit = brokenLimit(value, limits);
  if (limit === null) return 1;
  let decimals = 1;
  while (decimals < MOST_DECIMALS && toSteps(value, unit, decimals) === toSteps(limit, unit, decimals))
    decimals++;
  return decimals;
}

/** The value written so that a fail cannot be mistaken for its limit. */
export const formatAgainst = (value: MilliC, limits: Limits, unit: Unit) =>
  formatTemperature(value, unit, decimalsFor(value, limits, unit));

export function describeLimits({ low, high }: Limits, unit: Unit, decimals = 1): string {
  if (low === RANGE_LOW && high !== RANGE_HIGH) return `${formatTemperature(high, unit, decimals)} or below`;
  if (high === RANGE_HIGH && low !== RANGE_LOW) return `${formatTemperature(low, unit, decimals)} or above`;
  return `${formatNumber(low, unit, decimals)} to ${formatTemperature(high, unit, decimals)}`;
}

interface Breach {
  /** "Too warm: 4.2 °C above the limit" */
  alert: string;
  /** "5.02 °C is above 5.00 °C" */
  comparison: string;
}

export function describeBreach(value: MilliC, limits: Limits, unit: Unit): Breach | null {
  const limit = brokenLimit(value, limits);
  if (limit === null) return null;
  const decimals = decimalsFor(value, limits, unit);
  const [direction, side] =
    value > limit ? (['Too warm', 'above'] as const) : (['Too cold', 'below'] as const);
  // Taken between the shown figures, so that the three on screen always add up.
  const gap = Math.abs(toSteps(value, unit, decimals) - toSteps(limit, unit, decimals));
  return {
    alert: `${direction}: ${formatSteps(gap, decimals)} ${unitSign(unit)} ${side} the limit`,
    comparison: `${formatTemperature(value, unit, decimals)} is ${side} ${formatTemperature(limit, unit, decimals)}`,
  };
}
