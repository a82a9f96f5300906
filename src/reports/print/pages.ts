// WebKit may not repeat a table's headings, so the rows are shared out among pages here.
import type { TFunction } from 'i18next';

import { escape, type Paper, type Printout, type Table } from '../../domain/export/paper';
import type { Language } from '../../language';
import { heightOf, sum } from './measure';
import { HEADING_GAP } from './textTable';

/**
 * Fills pages in order. `ending` is taken on the last, which always has a row too.
 * A row that is taller than a page gets one to itself and runs over.
 */
export function paginate(tables: Table[], room: number, ending: number): Table[][] {
  const pages: Table[][] = [[]];
  let left = sum(tables.map(({ rows }) => rows.length));
  let used = 0;
  for (const { head, rows } of tables) {
    let part: Table | undefined;
    for (const row of rows) {
      const needed = (part ? 0 : head.height) + row.height + (--left === 0 ? ending : 0);
      if (used > 0 && used + needed > room) {
        pages.push([]);
        used = 0;
        part = undefined;
      }
      if (!part) {
        pages.at(-1)!.push((part = { head, rows: [] }));
        used += head.height;
      }
      part.rows.push(row);
      used += row.height;
    }
  }
  return pages;
}

/** Pages that are numbered and signed together. Each says what it is part of, so a loose sheet makes sense. */
interface Chapter {
  title: string;
  warnings: string[];
  /** The page's number is added to the last. */
  lines: string[];
  /** What the marks mean, under each page. */
  key?: string;
  tables: Table[];
}

const TITLE_SCALE = 1.5;
const signatureGap = (paper: Paper) => 2 * paper.line;
const FOOTER = ['reviewer', 'signature', 'date'] as const;

const paragraphs = (texts: string[], attributes = '') =>
  texts.map((text) => `<p${attributes}>${escape(text)}</p>`).join('');

const tableHtml = ({ head, rows }: Table) => `${head.html}${rows.map(({ html }) => html).join('')}</table>`;

export function pagesOf(paper: Paper, t: TFunction, { title, warnings, lines, key, tables }: Chapter) {
  const headingLines = (page: number, pages: number) => [
    ...lines.slice(0, -1),
    `${lines.at(-1)} · ${t('export.page.number', { page, pages })}`,
  ];
  const keyLines = key ? [key] : [];
  const onEveryPage = [...warnings, ...headingLines(999, 999), ...keyLines].map((text) =>
    heightOf(paper, text),
  );
  const room = paper.height - heightOf(paper, title, paper.width, TITLE_SCALE) - sum(onEveryPage);
  const top = `<h1>${escape(title)}</h1>${paragraphs(warnings, ' class="warning"')}`;
  const footer = `<footer>${paragraphs(FOOTER.map((blank) => t(`export.footer.${blank}`)))}</footer>`;

  return paginate(tables, room, signatureGap(paper) + heightOf(paper, '')).map((parts, index, { length }) => {
    const heading = paragraphs(headingLines(index + 1, length));
    const bottom = paragraphs(keyLines) + (index === length - 1 ? footer : '');
    return `<section>${top}${heading}${parts.map(tableHtml).join('')}${bottom}</section>`;
  });
}

// Printers drop backgrounds and colour, so a failure is told by weight and by a box.
const styleOf = (paper: Paper) => `
html { -webkit-text-size-adjust: none }
body { margin: 0; color: #000; font: ${paper.font}pt/${paper.line}pt Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
section + section { break-before: page; page-break-before: always }
h1 { margin: 0; font-size: ${paper.font * TITLE_SCALE}pt; line-height: ${paper.line * TITLE_SCALE}pt }
h2 { margin: 0; margin-top: ${HEADING_GAP}pt; font-size: 1.15em }
p { margin: 0 }
h1, h2, p, th, td { padding: ${paper.across}pt; padding-top: ${paper.down}pt; padding-bottom: ${paper.down}pt }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { text-align: left; vertical-align: top; white-space: pre-wrap }
tbody:first-of-type { border-top: 1pt solid }
tbody { border-bottom: 0.5pt solid #888; break-inside: avoid; page-break-inside: avoid }
.value { text-align: right; padding-right: ${3 * paper.across}pt }
.whole, .value, .result { white-space: nowrap }
.note { padding-top: 0; font-weight: normal }
.F, .warning { font-weight: bold }
.result span { margin: 0 -3pt; padding: 0 1.5pt; border: 1.5pt solid }
footer { display: flex; padding-top: ${signatureGap(paper)}pt; break-inside: avoid }
footer p { flex: 1; margin-right: 12pt; border-top: 0.5pt solid }`;

export const printout = (
  paper: Paper,
  language: Language,
  title: string,
  pages: string[],
  moreStyle = '',
): Printout => ({
  paper,
  html:
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8"><title>${escape(title)}</title>` +
    `<style>${styleOf(paper)}${moreStyle}</style></head><body>${pages.join('')}</body></html>`,
});
