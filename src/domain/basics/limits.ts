import {
  formatSteps,
  formatTemperature,
  formatNumber,
  MOST_DECIMALS,
  RANGE_HIGH,
  RANGE_LOW,
  toGrid,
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

/** The fewest decimals at which figures in this unit land exactly on all of the limits. */
function exactDecimals(limits: MilliC[], unit: Unit): number {
  const lands = (decimals: number) =>
    limits.every((limit) => toGrid(Number(formatNumber(limit, unit, decimals)), unit) === limit);
  return [0, 1, 2].find(lands) ?? MOST_DECIMALS;
}

/** "0.0 to 5.0 °C". A figure that is only near its limit is followed by the one typed: "57.2 °C (135 °F) or above". */
export function describeLimits({ low, high }: Limits, unit: Unit, decimals = 1): string {
  const [hasLow, hasHigh] = [low !== RANGE_LOW, high !== RANGE_HIGH];
  const [limits, side] =
    hasLow === hasHigh ? [[low, high], ''] : hasLow ? [[low], ' or above'] : [[high], ' or below'];
  const written = (inUnit: Unit, places: number) =>
    `${limits.map((limit) => formatNumber(limit, inUnit, places)).join(' to ')} ${unitSign(inUnit)}`;

  // A reading does not keep the unit of its limits, but they are roundest in the one that they were typed in.
  const other = unit === 'C' ? 'F' : 'C';
  const [needed, neededInOther] = [exactDecimals(limits, unit), exactDecimals(limits, other)];
  return needed > decimals && neededInOther < needed
    ? `${written(unit, decimals)} (${written(other, neededInOther)})${side}`
    : `${written(unit, Math.max(decimals, needed))}${side}`;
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
