import { isInRange, toGrid, type Unit } from '../basics/temperature';
import { parseTypedNumber } from '../basics/typedNumber';
import { type Fault, type Figure } from './fault';

/**
 * Lower-case text, with every character that looks like a degree sign turned into one. The letter o is left
 * to the patterns.
 */
export const withDegreeSigns = (text: string) =>
  text
    .replace(/[º˚◦⁰ᵒ]/g, '°')
    .replace(/℃/g, '°c')
    .replace(/℉/g, '°f')
    .toLowerCase();

/** A unit in plain, lower-case text. Its one group is the name. */
export const UNIT_PATTERN = String.raw`(?:°|o|deg(?:rees?)?\.?|grados?)? ?(celsius|centigrade|centigrados|fahrenheit|c|f)`;
const UNIT_ALONE = new RegExp(`^${UNIT_PATTERN}$`);

export const unitNamed = (name: string): Unit => (name.startsWith('c') ? 'C' : 'F');

export function parseUnit(given: unknown): Unit | undefined {
  const name = typeof given === 'string' && UNIT_ALONE.exec(withDegreeSigns(given).trim())?.[1];
  return name ? unitNamed(name) : undefined;
}

/** A number from a file or a field, in quotes or not. */
export function numberIn(given: unknown): number | null {
  if (typeof given === 'string') return parseTypedNumber(given);
  return typeof given === 'number' ? given : null;
}

/** A temperature as written. Without a unit, its range cannot be checked. */
export function checkDegrees(
  of: Figure,
  given: unknown,
  unit: Unit | undefined,
): { degrees?: number; fault?: Fault } {
  const degrees = numberIn(given);
  if (degrees === null) return { fault: { code: 'notNumber', of } };
  if (unit && !isInRange(toGrid(degrees, unit))) return { fault: { code: 'outOfRange', of, unit } };
  return { degrees };
}
