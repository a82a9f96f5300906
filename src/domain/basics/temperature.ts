export const UNITS = ['C', 'F'] as const;
export type Unit = (typeof UNITS)[number];

/** Whole thousandths of a degree Celsius. Integers compare exactly, so binary noise cannot decide a result. */
export type MilliC = number;

export const RANGE_LOW: MilliC = -50_000;
export const RANGE_HIGH: MilliC = 300_000;

/** Enough to tell any two grid values apart in either unit. */
export const MOST_DECIMALS = 3;

// Ten-thousandths hold every grid value exactly in both units.
const EXACT_DECIMALS = 4;
const SCALE = [1, 10, 100, 1000, 10_000] as const;
const scaleOf = (decimals: number) => SCALE[decimals] ?? 10 ** decimals;

function roundHalfAway(value: number): number {
  const size = Math.round(Math.abs(value));
  return value < 0 && size > 0 ? -size : size;
}

/** Every value and limit passes through here once, as it enters the app. */
export function toGrid(degrees: number, unit: Unit): MilliC {
  return roundHalfAway(unit === 'C' ? degrees * 1000 : ((degrees - 32) * 5000) / 9);
}

export const isInRange = (value: MilliC) => value >= RANGE_LOW && value <= RANGE_HIGH;

/** The value as shown, counted in its last decimal: 4.35 °C at one decimal is 44. */
export function toSteps(value: MilliC, unit: Unit, decimals: number): number {
  const exact = unit === 'C' ? value * 10 : value * 18 + 320_000;
  return roundHalfAway(exact / scaleOf(EXACT_DECIMALS - decimals));
}

export const formatSteps = (steps: number, decimals: number) => (steps / scaleOf(decimals)).toFixed(decimals);

export const formatNumber = (value: MilliC, unit: Unit, decimals = 1) =>
  formatSteps(toSteps(value, unit, decimals), decimals);

export const unitSign = (unit: Unit) => `°${unit}`;

export const formatTemperature = (value: MilliC, unit: Unit, decimals = 1) =>
  `${formatNumber(value, unit, decimals)} ${unitSign(unit)}`;

/** A difference has no zero point: 0.2 °C is 0.36 °F. */
export const formatDifference = (difference: MilliC, unit: Unit) =>
  `${(difference * (unit === 'C' ? 10 : 18)) / 10_000} ${unitSign(unit)}`;

/** The shortest number that lands on the same grid point again: 57.222 °C is written 135 °F. */
export function toTypedDegrees(value: MilliC, unit: Unit): number {
  for (let decimals = 0; ; decimals++) {
    const degrees = toSteps(value, unit, decimals) / scaleOf(decimals);
    if (decimals === EXACT_DECIMALS || toGrid(degrees, unit) === value) return degrees;
  }
}
