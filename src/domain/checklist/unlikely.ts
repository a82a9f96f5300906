import type { Limits } from '../basics/limits';
import type { ChecklistItem } from './checklist';

const LUKEWARM = { low: 25_000, high: 50_000 };

/** Bacteria grow fastest here, so such a limit is right only for the likes of dough and hand-wash water. */
export const passesLukewarm = ({ low, high }: Limits) => low <= LUKEWARM.high && high >= LUKEWARM.low;

/** The first that fits a name counts. */
const KINDS = Object.entries({
  cooling: /\b(?:cool(?:ed|ing)|chilling|enfria\w+)\b/i,
  hot: /\b(?:hot (?:h[oe]ld\w*|side|line|wells?|food)|cooking|reheat\w*|calientes?)\b/i,
  frozen: /\b(?:frozen|freezers?|ice cream|congelad\w+)\b/i,
  chilled: /\b(?:chill(?:ed|ers?)|cold|coolers?|fridges?|fr[ií][oa]s?|refrigera\w+)\b/i,
});

const kindOf = (name = '') => KINDS.find(([, words]) => words.test(name))?.[0];

type Unlikely =
  'lukewarm' | 'fahrenheit' | 'coldForHot' | 'hotInCold' | 'thawed' | 'warmForChilled' | 'freezing';

/** Why a valid limit is probably not what was meant: a lost minus, the wrong direction or the wrong unit. */
export function whyUnlikely(item: ChecklistItem): Unlikely | undefined {
  const { label, group, low, high, unit, cooling } = item;
  if (passesLukewarm(item)) return 'lukewarm';
  const kinds = [kindOf(label), kindOf(group)];
  // The figures of the US code, such as 135 and 165, mean nothing for food in °C.
  if (unit === 'C' && low >= 130_000) return 'fahrenheit';
  if (low > LUKEWARM.high) return kinds[1] === 'chilled' || kinds[1] === 'frozen' ? 'hotInCold' : undefined;
  if (cooling) return undefined;
  const kind = kinds[0] ?? kinds[1];
  if (kind === 'hot') return 'coldForHot';
  if (kind === 'frozen' || (kind === 'chilled' && kinds[1] === 'frozen'))
    return high > 0 ? 'thawed' : undefined;
  if (kind === 'chilled') return high > 15_000 ? 'warmForChilled' : high < -5000 ? 'freezing' : undefined;
  return undefined;
}
