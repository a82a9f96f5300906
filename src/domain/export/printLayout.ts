// Lengths are points. WebKit may not repeat a table's headings, so the rows are shared out among pages here.
export const MARGIN_PT = 36;
export const FONT_PT = 9;
export const LINE_PT = 11.5;
export const CELL_PADDING = { across: 4, down: 2.5 };

/** What fits on both A4 and US Letter, less some room for a system that prints a little larger. */
const PAGE = { width: 505, height: 670 };

/** The most that letters take in bold Helvetica, as a failure is set, in ems. The first match counts. */
const WIDTHS: [letters: RegExp, ems: number][] = [
  [/[\s.,'|ijlI]/, 0.28],
  [/[:;!°frt()-]/, 0.4],
  [/[bdghnopquF]/, 0.62],
  [/[mwMW@%ÆŒæœЖМФШЩЫЮфшщыю]/, 1.03],
  [/[a-z0-9]/, 0.56],
  [/[^\u0900-\uffff]/, 0.78],
];

/** Asian scripts and emoji. */
const WIDEST_EMS = 1.1;

const emsOf = (character: string) => WIDTHS.find(([letters]) => letters.test(character))?.[1] ?? WIDEST_EMS;

function linesOfParagraph(paragraph: string, room: number): number {
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(' ')) {
    const width = [...word].reduce((sum, character) => sum + emsOf(character), 0);
    if (used > 0 && used + width > room) {
      lines++;
      used = 0;
    }
    lines += Math.floor(width / room);
    used += (width % room) + emsOf(' ');
  }
  return lines;
}

/** The height of a cell that is given this percentage of the page's width. */
export function heightOf(text: string, percent = 100, fontScale = 1): number {
  const room = ((PAGE.width * percent) / 100 - 2 * CELL_PADDING.across) / (FONT_PT * fontScale);
  const lines = text.split('\n').reduce((sum, paragraph) => sum + linesOfParagraph(paragraph, room), 0);
  return lines * LINE_PT * fontScale + 2 * CELL_PADDING.down + 1;
}

/**
 * Fills pages in order. `top` is taken on every page, and `ending` on the last, which always has a row too.
 * A row that is taller than a page gets one to itself and runs over.
 */
export function paginate<Row extends { height: number }>(rows: Row[], top: number, ending: number): Row[][] {
  const pages: Row[][] = [];
  let page: Row[] = [];
  let used = top;
  for (const [index, row] of rows.entries()) {
    const needed = row.height + (index === rows.length - 1 ? ending : 0);
    if (page.length > 0 && used + needed > PAGE.height) {
      pages.push(page);
      page = [];
      used = top;
    }
    page.push(row);
    used += row.height;
  }
  return [...pages, page];
}
