// Reads a limit as people write it in a cell. Any word that it does not know could turn the meaning round
// ("discard if above 8"), so one such word makes the whole cell unreadable.
import { toGrid, type Unit } from '../../basics/temperature';
import { withAsciiDigits } from '../../basics/typedNumber';
import { UNIT_PATTERN, unitNamed, withDegreeSigns } from '../degrees';

export type Direction = 'below' | 'above';

export interface WrittenLimit {
  /** One, or the ends of a range with the colder first. */
  figures: number[];
  /** Of a single figure, where it is written. */
  direction?: Direction;
  unit?: Unit;
  /** "under 40" leaves 40 out, which a limit cannot. */
  strict: boolean;
  /** It is written in the other unit too. */
  paired: boolean;
  /** A time that it names, such as "15 seconds". */
  duration?: string;
}

const LONGEST_TEXT = 120;
/** Food codes round their pairs: 135 °F and 57 °C. */
const PAIR_TOLERANCE = 1000;
/** "-2-4" is a chiller's range, but "-18-22" is as likely to end at -22, and "-20-5" at -5. */
const FARTHEST_END_BESIDE_A_DASH = 9;
/** The dash of "max - 8" may be no minus, and "5 ≥" is read both ways. */
const TWO_MEANINGS = /(?:max|min|mum|im[oa])[.:]?(?: ?- |-)\d|[≤⩽≦≥⩾≧=<>][^\d]*$/;

const WARMER = '(?:above|over|more|higher|greater|warmer|hotter)';
const COLDER = '(?:below|under|less|lower|colder|cooler)';
const NEGATED = '(?:must )?(?:no|not)(?: to)?(?: be)? ';
const inclusive = (way: string) =>
  `(?:or|and|&) ${way}|(?:at|equal to) or ${way}(?: than)?|${way} than or equal to`;

const MAS = '(?:mas(?: caliente| alt[oa])?|mayor|superior|(?:por )?encima|arriba)';
const MENOS = '(?:menos|mas (?:fri|baj)[oa]|menor|inferior|(?:por )?debajo|abajo)';
const QUE = ' (?:de|que|a)';

// Each kind of word has a letter: b is "or below", a is "or above", B and A are "below" and "above", and t is
// "to". A slash stands for any mark that separates two parts, as in "41°F (5°C)".
const WORDS = [
  ['b', `${inclusive(COLDER)}|${NEGATED}(?:${WARMER}(?: than)?|exceed(?:ing)?)|at most|up to|max(?:imum)?`],
  ['a', `${inclusive(WARMER)}|${NEGATED}${COLDER}(?: than)?|at least|min(?:imum)?|and up|plus`],
  ['b', `o ${MENOS}|menor o igual${QUE}|no ${MAS}${QUE}|(?:como )?maxim[oa]|hasta`],
  ['a', `o ${MAS}|mayor o igual${QUE}|no ${MENOS}${QUE}|(?:como )?minim[oa]|(?:al|por lo) menos`],
  ['B', `${COLDER}(?: than)?|${MENOS}${QUE}`],
  ['A', `${WARMER}(?: than)?|${MAS}${QUE}`],
  ['t', 'to|and|through|a|y|bis'],
  ['', 'between|from|of|at|keep|hold|held|must be|core|internal|temp(?:eratur[ea])?|entre|de|mantener'],
].map(([kind, words]) => ({ kind, pattern: new RegExp(`^(?:${words})(?![a-z])[.:]?`) }));

const SIGNS = Object.entries({
  b: /^(?:[≤⩽≦]|<=|=<)/,
  a: /^(?:[≥⩾≧]|>=|=>)/,
  B: /^</,
  A: /^>/,
  t: /^(?:\.\.\.?|…|~)/,
  '/': /^[/()[\];]|^,(?!\d)/,
  '': /^[.*]$/,
}).map(([kind, pattern]) => ({ kind, pattern }));

const FIGURE = new RegExp(
  String.raw`^(minus|[+-])? ?(\d+(?:[.,]\d+)?|[.,]\d+)(?:(?: ?(?:${UNIT_PATTERN}|°|deg(?:rees?)?|grados?)|o)(?![a-z]))?`,
);
const DURATION =
  /(?:\b(?:for|within|in|por|durante|en) |[×@] ?|\bx ?)?(?:at least )?(\d+(?:[.,]\d+)? ?(?:s|secs?|seconds?|mins?|minutes?|h|hrs?|hours?|seg(?:undos?)?|minutos?|horas?))(?![a-z])\.?/g;

/** For lower-case text: people type "maximo" as often as "máximo". */
export const withoutAccents = (text: string) =>
  text.replace(/[à-ü]/g, (letter) => letter.normalize('NFD')[0]!);

interface Figure {
  degrees: number;
  unit?: Unit;
}

interface Scanned {
  /** A letter for each word, and "n" for each figure: "max 5" is "bn", and "0 to 5" is "ntn". */
  shape: string;
  figures: Figure[];
}

function scan(text: string): Scanned | undefined {
  let shape = '';
  const figures: Figure[] = [];
  for (let rest = text.trim(); rest; rest = rest.trimStart()) {
    const afterFigure = shape.endsWith('n');
    const figure = !afterFigure || /^\d/.test(rest) ? FIGURE.exec(rest) : null;
    const word = [...WORDS, ...SIGNS].find(({ pattern }) => pattern.test(rest));
    if (figure) {
      const [whole, sign, digits = '', unit] = figure;
      const size = Number(digits.replace(',', '.'));
      figures.push({
        degrees: sign && sign !== '+' ? 0 - size : size,
        unit: unit ? unitNamed(unit) : undefined,
      });
      shape += 'n';
      rest = rest.slice(whole.length);
    } else if (word) {
      shape += word.kind;
      rest = rest.replace(word.pattern, '');
    } else if (afterFigure && /^(?:-|\+(?! ?\d))/.test(rest)) {
      shape += rest.startsWith('+') ? 'a' : /^- ?[+]/.test(rest) ? 't' : '-';
      rest = rest.slice(1);
    } else return undefined;
  }
  return { shape, figures };
}

/** Of a limit in both units, the part in this one; nothing if the two do not say the same. */
function partIn(unit: Unit, { shape, figures }: Scanned): Scanned | undefined {
  const own = figures.filter((figure) => figure.unit === unit);
  const other = figures.filter((figure) => figure.unit !== unit);
  const gridOf = (part: Figure[]) =>
    part.map((figure) => toGrid(figure.degrees, figure.unit!)).sort((a, b) => a - b);
  const [ownValues, otherValues] = [gridOf(own), gridOf(other)];
  const agree = ownValues.every((value, index) => Math.abs(value - otherValues[index]!) <= PAIR_TOLERANCE);
  if (own.length !== other.length || !agree) return undefined;
  let index = 0;
  const ownShape = shape.replace(/n/g, () => (figures[index++]!.unit === unit ? 'n' : ''));
  // What is left of the other part is its joining word, or the same direction again.
  const [direction, ...others] = new Set(ownShape.match(/[ab]/gi));
  if (own.length === 1 && others.length === 0 && !/[t-]/.test(ownShape))
    return { shape: `n${direction ?? ''}`, figures: own };
  if (own.length === 2 && !direction && /n\/*[t-]\/*n/.test(ownShape)) return { shape: 'ntn', figures: own };
  return undefined;
}

function meaningOf({ shape, figures }: Scanned): Pick<WrittenLimit, 'figures' | 'direction'> | undefined {
  const degrees = figures.map((figure) => figure.degrees);
  const [first = 0, second = 0] = degrees;
  const words = shape.replaceAll('/', '').toLowerCase();
  const range = { figures: [Math.min(first, second), Math.max(first, second)] };
  if (shape === 'n') return { figures: degrees };
  if (/^(?:b+nb*|nb+)$/.test(words)) return { figures: degrees, direction: 'below' };
  if (/^(?:a+na*|na+)$/.test(words)) return { figures: degrees, direction: 'above' };
  if (words === 'n-n')
    return first < 0 && second > 0 && Math.max(-first, second) > FARTHEST_END_BESIDE_A_DASH
      ? undefined
      : range;
  if (words === 'ntn') return range;
  if (/^(?:ant?bn|nat?nb|ant?nb)$/.test(words)) return first < second ? range : undefined;
  if (/^(?:bnt?an|nbt?na|bnt?na)$/.test(words)) return first > second ? range : undefined;
  return undefined;
}

/** Nothing if the text is not plainly a limit. Of one in both units, it takes the figure in `preferred`. */
export function parseLimit(written: string, preferred: Unit): WrittenLimit | undefined {
  if (written.length > LONGEST_TEXT) return undefined;
  let text = withoutAccents(withDegreeSigns(withAsciiDigits(written)))
    .replace(/[\u2010-\u2015−]/g, '-')
    // A CSV puts this before a minus, so that it is not run as a formula.
    .replace(/^'/, '');
  // In "63 min" and "max 5, 0 min" the word is "minimum": neither a first figure nor a bare one after "max" is a time.
  const timed = [...text.matchAll(DURATION)].find(({ index, 0: time }) => {
    const before = text.slice(0, index);
    return /\d/.test(before) && !(/max/.test(before) && /^[\d., ]+min\.?$/.test(time));
  });
  if (timed) {
    const [before, after] = [text.slice(0, timed.index), text.slice(timed.index + timed[0].length)];
    text = `${before} ${after}`.replace(/[\s/,()]+$/, '');
  }
  if (TWO_MEANINGS.test(text)) return undefined;

  const whole = scan(text);
  if (!whole) return undefined;
  // In "0 to 5 °C" one unit is written for both ends.
  const joined = whole.shape.split('n').slice(1, -1);
  const figures = whole.figures.map((figure, index, all) => {
    const partner = joined[index]?.match(/^[t-]$/)
      ? all[index + 1]
      : joined[index - 1]?.match(/^[t-]$/) && all[index - 1];
    return { ...figure, unit: figure.unit ?? partner?.unit };
  });
  const units = new Set(figures.flatMap(({ unit }) => unit ?? []));
  const paired = units.size > 1;
  if (paired && figures.some(({ unit }) => !unit)) return undefined;
  const part = paired ? partIn(preferred, { ...whole, figures }) : whole;
  const meaning = part && meaningOf(part);
  if (!meaning) return undefined;
  // "135 to 70 in 2 hours" is a rule for cooling, and no range to pass in.
  const [from, to] = part.figures;
  if (timed && to && (/^(?:within|in|en) /.test(timed[0]) || from!.degrees > to.degrees)) return undefined;
  // After the figure, "40 below" is how some say -40.
  if (/^n[AB]$/.test(whole.shape)) return undefined;
  const unit = paired ? preferred : [...units][0];
  return { ...meaning, unit, strict: /[AB]/.test(whole.shape), paired, duration: timed?.[1] };
}

/** "Freezer - 18°C" may be at -18, and "Freezer 2 -18°C" is no range from 2 to 18. */
const DASH_OR_MINUS = /^(?:[-–—−] (?:[1-9]|[1-5]\d)(?!\d)|[1-9]\d* [-–—−])/;
/** A limit may start with these, but they end a label more often: "Hot hold 135°F+". */
const END_OF_A_LABEL = /^(?:[-–—−] |(?:hold|core|internal|temp\w*)\b)/i;

const hasDegrees = (text: string) => /\d ?°/.test(withDegreeSigns(text));

/**
 * Parts "Minced lamb max. +2°C" at the first word from which the rest is a limit. Nothing if it holds no
 * temperature. If it holds one that is not clear, the whole text is given as the limit, and cannot be read.
 */
export function splitLimit(text: string): { label: string; limit: string } | undefined {
  if (text.length > 2 * LONGEST_TEXT || !/\d/.test(text)) return undefined;
  for (const { index, 0: gap } of text.matchAll(/[:=] ?| /g)) {
    const rest = text.slice(index + gap.length);
    const label = text.slice(0, index).replace(/[\s–—-]+$/, '');
    const limit = parseLimit(rest, 'C');
    const followsColon = gap !== ' ';
    if (!limit || !(followsColon || limit.unit || limit.direction || limit.figures.length > 1)) continue;
    if (hasDegrees(label)) break;
    if (!followsColon && DASH_OR_MINUS.test(rest)) return { label, limit: text };
    if (followsColon || !END_OF_A_LABEL.test(rest)) return { label, limit: rest };
  }
  return hasDegrees(text) ? { label: text, limit: text } : undefined;
}
