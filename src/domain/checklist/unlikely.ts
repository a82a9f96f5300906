import { RANGE_HIGH, RANGE_LOW } from '../basics/temperature';
import type { ChecklistItem } from './checklist';

const FROZEN = /\b(?:frozen|freezers?|ice cream)\b/i;
const CHILLED = /\b(?:chill(?:ed|ers?)|cold|coolers?|fridges?|refrigerat\w+)\b/i;
const HOT = /\b(?:hot (?:h[oe]ld\w*|side|line|wells?|food)|cooking|reheat\w*)\b/i;

/** Why a valid limit is probably not what was meant: a lost minus, the wrong direction or the wrong unit. */
export function whyUnlikely({
  label,
  group = '',
  low,
  high,
  unit,
  cooling,
}: ChecklistItem): string | undefined {
  if (cooling) return undefined;
  const names = `${label} ${group}`;
  if (high === RANGE_HIGH && low !== RANGE_LOW && low <= 10_000)
    return 'Any warm food would pass. Should it be “or below”?';
  if (high === RANGE_HIGH && low !== RANGE_LOW && low < 40_000)
    return 'Lukewarm food would pass. Is the unit right?';
  // The figures of the US code, such as 41 and 135, mean nothing for food in °C.
  if (unit === 'C' && (high === RANGE_HIGH ? low >= 130_000 : high >= 38_000 && high <= 45_000))
    return 'That looks like °F. Is the unit right?';
  if (low === RANGE_LOW && high !== RANGE_HIGH && high >= 50_000)
    return 'Any cold food would pass. Should it be “or above”?';
  if (HOT.test(names))
    return low < 40_000 && high < 40_000 ? 'That is cold for hot food. Is the unit right?' : undefined;
  if (high === RANGE_HIGH) return undefined;
  if (FROZEN.test(names) && high > 0) return 'Thawed food would pass. Is a minus missing?';
  if (CHILLED.test(names) && high > 15_000) return 'That is warm for chilled food. Is the unit right?';
  if (CHILLED.test(names) && !FROZEN.test(names) && high < -5000)
    return 'That is freezing, for chilled food. Is the unit right?';
  return undefined;
}
