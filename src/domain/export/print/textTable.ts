import { heightOf, sum, widthFor, wordsOf } from './measure';
import { escape, type Block, type Paper, type Table } from './paper';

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

/** Each column gets room for its longest word, and what is left goes to those that would wrap. */
function shareWidth(paper: Paper, { columns, rows }: Listing): number[] {
  const needs = columns.map(({ heading, kind }, index) => {
    const texts = new Set([heading, ...rows.map(({ cells }) => cells[index]!)]);
    const most = widthFor(paper, texts) + (kind === 'value' ? 2 * paper.across : 0);
    return { kind, most, least: kind ? most : widthFor(paper, wordsOf(texts)) };
  });
  // Only where the words cannot all fit across the page do the longest break.
  for (let cap = paper.width; sum(needs.map(({ least }) => least)) > paper.width && cap > 30; cap -= 5)
    for (const need of needs) if (!need.kind) need.least = Math.min(need.least, cap);

  const [allLeast, allMost] = [sum(needs.map(({ least }) => least)), sum(needs.map(({ most }) => most))];
  if (allMost <= paper.width) return needs.map(({ most }) => (most * paper.width) / allMost);
  const share = (paper.width - allLeast) / (allMost - allLeast);
  return needs.map(({ least, most }) => least + (most - least) * share);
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

  function layOut({ cells, note, failed }: TextRow): Block {
    const line = cells.map((text, at) => {
      const boxed = failed && columns[at]!.kind === 'result';
      return `<td${classes[at]}>${boxed ? `<span>${escape(text)}</span>` : escape(text)}</td>`;
    });
    const under =
      note && `<tr><td></td><td class="note" colspan="${cells.length - 1}">${escape(note)}</td></tr>`;
    return {
      html: `<tbody${failed ? ' class="F"' : ''}><tr>${line.join('')}</tr>${under ?? ''}</tbody>`,
      height: tallest(cells) + (note ? heightOf(paper, note, paper.width - widths[0]!) - paper.down : 0),
    };
  }

  const headings = columns.map(({ heading }) => heading);
  const headed = headings.some(Boolean);
  const headingCells = headings.map((heading, at) => `<th${classes[at]}>${escape(heading)}</th>`).join('');
  return {
    head: {
      html: `${title ? `<h2>${escape(title)}</h2>` : ''}<table>${columnTags(paper, widths)}${headed ? `<thead><tr>${headingCells}</tr></thead>` : ''}`,
      height: (title ? HEADING_GAP + heightOf(paper, title) : 0) + (headed ? tallest(headings) : 1),
    },
    rows: rows.map(layOut),
  };
}
