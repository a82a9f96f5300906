// Pages are filled before any browser sees them, so the room that a text takes is estimated, on the safe side.
import { memoize } from '../../domain/basics/memoize';
import type { Paper } from '../../domain/export/paper';

/** The most that letters take in bold Helvetica, as a failure is set, in ems. The first match counts. */
const WIDTHS: [letters: RegExp, ems: number][] = [
  [/\p{Cf}/u, 0],
  [/[\s.,'·|ijlI]/, 0.28],
  [/[:;!ft()-]/, 0.34],
  [/[°r]/, 0.4],
  [/[bdghnopquFLTZ]/, 0.62],
  [/[EPSVXY]/, 0.67],
  [/[ABCDHKNRU]/, 0.73],
  [/[mwM]/, 0.89],
  [/[W@%ÆŒæœЖМФШЩЫЮфшщыю]/, 1.03],
  [/[a-z0-9#J]/, 0.56],
  [/[^\u0900-\uffff]/, 0.78],
];

/** Asian scripts and emoji. */
const WIDEST_EMS = 1.1;

const emsOfLetter = memoize(
  (letter: string) => WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST_EMS,
);

export const emsOf = memoize((text: string) =>
  [...text].reduce((sum, letter) => sum + emsOfLetter(letter), 0),
);

function linesOfParagraph(paragraph: string, room: number): number {
  if (emsOf(paragraph) <= room) return 1;
  let lines = 1;
  let used = 0;
  for (const width of paragraph.split(' ').map(emsOf)) {
    if (used > 0 && used + width > room) {
      lines++;
      used = 0;
    }
    lines += Math.floor(width / room);
    used += (width % room) + emsOf(' ');
  }
  return lines;
}

export const linesOf = (text: string, roomInEms: number) =>
  text.split('\n').reduce((sum, paragraph) => sum + linesOfParagraph(paragraph, roomInEms), 0);

/** The height of a cell of this width, with its padding and its rule. */
export function heightOf(paper: Paper, text: string, width = paper.width, fontScale = 1): number {
  const room = (width - 2 * paper.across) / (paper.font * fontScale);
  return linesOf(text, room) * paper.line * fontScale + 2 * paper.down + 1;
}

/** The width of a cell in which the widest of these texts stays on one line. */
export function widthFor(paper: Paper, texts: Iterable<string>): number {
  let ems = 0;
  for (const text of texts) ems = Math.max(ems, emsOf(text));
  return ems * paper.font + 2 * paper.across + 1;
}

export const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
