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

/** Which limits there are, and their figures. Figures that are only near the limits are followed by those typed. */
export function limitFigures({ low, high }: Limits, unit: Unit, decimals: number) {
  const [hasLow, hasHigh] = [low !== RANGE_LOW, high !== RANGE_HIGH];
  const side = hasLow === hasHigh ? 'both' : hasLow ? 'low' : 'high';
  const limits = { both: [low, high], low: [low], high: [high] }[side];
  const written = (inUnit: Unit, places: number) => ({
    low: formatNumber(low, inUnit, places),
    high: formatNumber(high, inUnit, places),
    sign: unitSign(inUnit),
  });

  // A reading does not keep the unit of its limits, but they are roundest in the one that they were typed in.
  const other = unit === 'C' ? 'F' : 'C';
  const [needed, neededInOther] = [exactDecimals(limits, unit), exactDecimals(limits, other)];
  const figures =
    needed > decimals && neededInOther < needed
      ? [written(unit, decimals), written(other, neededInOther)]
      : [written(unit, Math.max(decimals, needed))];
  return { side, figures } as const;
}

/** The figures of a value that is outside its limits, or null. */
export function breachOf(value: MilliC, limits: Limits, unit: Unit) {
  const limit = brokenLimit(value, limits);
  if (limit === null) return null;
  const decimals = decimalsFor(value, limits, unit);
  // Taken between the shown figures, so that the three on screen always add up.
  const gap = Math.abs(toSteps(value, unit, decimals) - toSteps(limit, unit, decimals));
  return {
    side: value > limit ? 'above' : 'below',
    value: formatTemperature(value, unit, decimals),
    limit: formatTemperature(limit, unit, decimals),
    gap: `${formatSteps(gap, decimals)} ${unitSign(unit)}`,
  } as const;
}
