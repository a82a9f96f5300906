// A batch's figures, which are written alike in every language and in the CSV.
import { formatAgainst } from '../basics/limits';
import {
  formatTemperature,
  RANGE_HIGH,
  RANGE_LOW,
  toGrid,
  toSteps,
  toTypedDegrees,
  unitSign,
  type MilliC,
  type Unit,
} from '../basics/temperature';
import type { Batch } from './batch';

/** "70 °F", or "21.1 °C (70 °F)" where the figure is not exact in the unit shown. */
export function describeTarget(target: MilliC, writtenIn: Unit, unit: Unit): string {
  const typed = (as: Unit) => `${toTypedDegrees(target, as)} ${unitSign(as)}`;
  const exact = unit === writtenIn || toGrid(toSteps(target, unit, 1) / 10, unit) === target;
  return exact ? typed(unit) : `${formatTemperature(target, unit)} (${typed(writtenIn)})`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function describeMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

/** With the decimals that tell it from a figure of the rule that it only just missed. */
export function formatBatchValue({ start: { cooling } }: Batch, value: MilliC, unit: Unit): string {
  const missed = cooling.stages.map(({ to }) => ({ low: RANGE_LOW, high: to }));
  if (cooling.from !== undefined) missed.push({ low: cooling.from, high: RANGE_HIGH });
  return missed
    .map((limits) => formatAgainst(value, limits, unit))
    .reduce((longest, text) => (text.length > longest.length ? text : longest));
}
