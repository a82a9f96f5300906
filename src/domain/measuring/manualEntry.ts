import { isInRange, toGrid, type MilliC, type Unit } from '../basics/temperature';
import { parseTypedNumber } from '../basics/typedNumber';

const BOILING_C = 100;

type ManualEntry =
  | { error: 'notNumber' | 'outOfRange' }
  | { value: MilliC }
  /** Few foods are hotter than boiling water, and 120 °F is lukewarm soup. */
  | { degrees: number; value: MilliC; asFahrenheit: MilliC };

export function readManualEntry(text: string, unit: Unit): ManualEntry {
  const degrees = parseTypedNumber(text);
  if (degrees === null) return { error: 'notNumber' };
  const [value, asFahrenheit] = [toGrid(degrees, unit), toGrid(degrees, 'F')];
  if (!isInRange(value)) return { error: 'outOfRange' };
  return unit === 'C' && degrees > BOILING_C ? { degrees, value, asFahrenheit } : { value };
}
