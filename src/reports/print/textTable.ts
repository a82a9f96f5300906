import { escape, type Block, type Paper, type Table } from '../../domain/export/paper';
import { heightOf, sum, widthFor } from './measure';

export interface Column {
  heading: string;
  /** None of these wraps. A `value` is set to the right, and a failed `result` is boxed. */
  kind?: 'whole' | 'value' | 'result';
}

export interface TextRow {
  cells: string[];
  /** On a line of its own under the cells, where a long one takes the least paper. */
  note?: string;
  failed?: boolean;
}

/** A part of the record in words, which a print sets as a table and its preview as rows. */
export interface Listing {
  title?: string;
  columns: Column[];
  rows: TextRow[];
}

/** A word wider than this is broken rather than given a column of its width. */
const WIDEST_WORD = 125;
const NARROWEST_COLUMN = 30;
const WIDTH_STEP = 3;
/** Outweighs any number of wrapped lines. */
const BROKEN_WORD_COST = 1e6;

/** Narrows the columns that wrap the fewest rows, so that one long name squeezes no other row. */
function shareWidth(paper: Paper, { columns, rows }: Listing): number[] {
  const sized = columns.map(({ heading, kind }, index) => {
    const counts = new Map([[heading, 1]]);
    for (const { cells } of rows) counts.set(cells[index]!, (counts.get(cells[index]!) ?? 0) + 1);
    const words = [...counts.keys()]
      .flatMap((text) => text.split(/[ \n]/))
      .filter((word) => widthFor(paper, [word]) <= WIDEST_WORD);
    return {
      kind,
      width: widthFor(paper, counts.keys()) + (kind === 'value' ? 2 * paper.across : 0),
      longestWord: widthFor(paper, words),
      texts: [...counts].map(([text, count]) => ({ width: widthFor(paper, [text]), count })),
    };
  });
  /** Roughly the lines that one more step would add. */
  function costOfNarrowing({ width, longestWord, texts }: (typeof sized)[number]) {
    const next = width - WIDTH_STEP;
    const wrapped = sum(texts.map((text) => (text.width > next ? text.width * text.count : 0)));
    return (wrapped + (next < longestWord ? BROKEN_WORD_COST : 0)) / next ** 2;
  }
  const total = () => sum(sized.map(({ width }) => width));
  while (total() > paper.width) {
    const wrapping = sized.filter(({ kind, width }) => !kind && width > NARROWEST_COLUMN);
    if (wrapping.length === 0) break;
    const costs = wrapping.map(costOfNarrowing);
    wrapping[costs.indexOf(Math.min(...costs))]!.width -= WIDTH_STEP;
  }
  return sized.map(({ width }) => (width * paper.width) / total());
}

/** A note that would take half a page is halved, at a line's end or else a word's, so that it can cross pages. */
function piecesOf(paper: Paper, note: string, width: number): string[] {
  if (heightOf(paper, note, width) < paper.height / 2 - 4 * paper.line) return [note];
  const between = note.includes('\n') ? '\n' : ' ';
  const parts = note.split(between);
  if (parts.length === 1) return parts;
  const half = Math.floor(parts.length / 2);
  return [parts.slice(0, half), parts.slice(half)].flatMap((some) =>
    piecesOf(paper, some.join(between), width),
  );
}

export const columnTags = (paper: Paper, widths: number[], classOf = (_index: number) => '') =>
  widths
    .map(
      (width, index) =>
        `<col class="${classOf(index)}" style="width: ${((100 * width) / paper.width).toFixed(3)}%">`,
    )
    .join('');

export const HEADING_GAP = 4.5;

export function textTable(paper: Paper, listing: Listing): Table {
  const { title, columns, rows } = listing;
  const widths = shareWidth(paper, listing);
  const classes = columns.map(({ kind }) => (kind ? ` class="${kind}"` : ''));
  const tallest = (texts: string[]) =>
    Math.max(...texts.map((text, at) => heightOf(paper, text, widths[at])));

  const noteWidth = paper.width - widths[0]!;

  function layOut({ cells, note, failed }: TextRow): Block[] {
    const line = cells.map((text, at) => {
      const boxed = failed && columns[at]!.kind === 'result';
      return `<td${classes[at]}>${boxed ? `<span>${escape(text)}</span>` : escape(text)}</td>`;
    });
    return (note ? piecesOf(paper, note, noteWidth) : ['']).map((piece, at) => {
      const under =
        piece && `<tr><td></td><td class="note" colspan="${cells.length - 1}">${escape(piece)}</td></tr>`;
      return {
        html: `<tbody${failed ? ' class="F"' : ''}>${at === 0 ? `<tr>${line.join('')}</tr>` : ''}${under}</tbody>`,
        height:
          (at === 0 ? tallest(cells) : 0) + (piece ? heightOf(paper, piece, noteWidth) - paper.down : 0),
      };
    });
  }

  const headings = columns.map(({ heading }) => heading);
  const headed = headings.some(Boolean);
  const headingCells = headings.map((heading, at) => `<th${classes[at]}>${escape(heading)}</th>`).join('');
  return {
    head: {
      html: `${title ? `<h2>${escape(title)}</h2>` : ''}<table>${columnTags(paper, widths)}${headed ? `<thead><tr>${headingCells}</tr></thead>` : ''}`,
      height: (title ? HEADING_GAP + heightOf(paper, title) : 0) + (headed ? tallest(headings) : 1),
    },
    rows: rows.flatMap(layOut),
  };
}
