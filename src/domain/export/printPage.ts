import { CELL_PADDING, FONT_PT, heightOf, LINE_PT, MARGIN_PT, paginate } from './printLayout';
import type { PrintRow } from './printRow';
import type { RecordSummary } from './record';

const COLUMNS = [
  { field: 'date', heading: 'Date', percent: 13 },
  { field: 'time', heading: 'Time', percent: 10 },
  { field: 'item', heading: 'Item', percent: 20 },
  { field: 'user', heading: 'User', percent: 13 },
  { field: 'limits', heading: 'Limits', percent: 19 },
  { field: 'value', heading: 'Value', percent: 11 },
  { field: 'result', heading: 'P/F', percent: 5 },
  { field: 'source', heading: 'Source', percent: 9 },
] as const;

const TITLE_SCALE = 1.5;
const SIGNATURE_PT = 50;

// Printers drop backgrounds and colour, so a failure is told by weight and by a box.
const STYLE = `
@page { margin: ${MARGIN_PT}pt }
body { margin: 0; color: #000; font: ${FONT_PT}pt/${LINE_PT}pt Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
section + section { break-before: page; page-break-before: always }
h1 { margin: 0; font-size: ${FONT_PT * TITLE_SCALE}pt; line-height: ${LINE_PT * TITLE_SCALE}pt }
p { margin: 0 }
h1, p, th, td { padding: ${CELL_PADDING.down}pt ${CELL_PADDING.across}pt }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { text-align: left; vertical-align: top; white-space: pre-wrap }
th { border-bottom: 1pt solid; white-space: nowrap }
tbody { border-bottom: 0.5pt solid #888; break-inside: avoid; page-break-inside: avoid }
.value { text-align: right }
.result { text-align: center; white-space: nowrap }
.note { padding-top: 0; font-weight: normal }
.F, .warning { font-weight: bold }
.F .result span { padding: 0 2.5pt; border: 1.5pt solid }
footer { display: flex; padding-top: ${SIGNATURE_PT - 2 * LINE_PT}pt; break-inside: avoid }
footer p { flex: 1; margin-right: 12pt; border-top: 0.5pt solid }`;

const escape = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const HEADINGS = COLUMNS.map(
  ({ field, heading, percent }) => `<th class="${field}" style="width: ${percent}%">${heading}</th>`,
).join('');

const SIGNATURE = '<footer><p>Reviewed by</p><p>Signature</p><p>Date</p></footer>';

export interface LaidOutRow {
  html: string;
  height: number;
}

/** The note has a line of its own under the reading, where a long one takes the least paper. */
export function layOut(row: PrintRow): LaidOutRow {
  const cells = COLUMNS.map(({ field }) => `<td class="${field}"><span>${escape(row[field])}</span></td>`);
  const height = Math.max(...COLUMNS.map(({ field, percent }) => heightOf(row[field], percent)));
  const note = row.note && `Note: ${row.note}`;
  const noteRow = note
    ? `<tr><td colspan="2"></td><td class="note" colspan="${COLUMNS.length - 2}">${escape(note)}</td></tr>`
    : '';
  const noteWidth = 100 - COLUMNS[0].percent - COLUMNS[1].percent;
  return {
    html: `<tbody class="${row.result}"><tr>${cells.join('')}</tr>${noteRow}</tbody>`,
    height: height + (note ? heightOf(note, noteWidth) - CELL_PADDING.down : 0),
  };
}

/** The whole print. Every page says what it is part of, so that a loose sheet still makes sense. */
export function printDocument(summary: RecordSummary, rows: LaidOutRow[], madeAt: string): string {
  const title = [summary.title, summary.location].filter(Boolean).join(' · ');
  const scope = `Temperature readings · ${summary.scope}`;
  const tally = (page: number, pages: number) =>
    `${summary.tally} · As of ${madeAt} · Page ${page} of ${pages}`;
  const warning = summary.warning ? `<p class="warning">${escape(summary.warning)}</p>` : '';
  const top = [scope, tally(rows.length, rows.length), summary.warning, 'Headings'].reduce(
    (sum, text) => sum + (text ? heightOf(text) : 0),
    heightOf(title, 100, TITLE_SCALE),
  );

  const sections = paginate(rows, top, SIGNATURE_PT).map(
    (page, index, { length }) =>
      `<section><h1>${escape(title)}</h1>${warning}<p>${escape(scope)}</p><p>${escape(tally(index + 1, length))}</p>` +
      `<table><thead><tr>${HEADINGS}</tr></thead>${page.map(({ html }) => html).join('')}</table></section>`,
  );
  return (
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>` +
    `<style>${STYLE}</style></head><body>${sections.join('')}${SIGNATURE}</body></html>`
  );
}
