// Reads a print back from its HTML, as an inspector would from the paper.
import assert from 'node:assert/strict';

/** The text, with a bar for each run of tags. */
export const textOf = (html: string) =>
  html
    .replace(/^.*<body>/s, '')
    .replace(/(<[^>]+>)+/g, '|')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

const inside = (tag: string, html: string) =>
  [...html.matchAll(new RegExp(`<${tag}(?: [^>]*)?>(.*?)</${tag}>`, 'gs'))].map(([, content]) => content!);

const plain = (html: string) => textOf(html).replaceAll('|', '');

const largePrint = (html: string) => plain(html.split('<small>')[0]!);

/** The rows under a title, from all pages. A row's note is its last cell. Readings in the list have no title. */
export function rowsUnder(title: string | null, html: string): string[][] {
  const tables = [...html.matchAll(/(?:<h2>([^<]*)<\/h2>)?<table>(.*?)<\/table>/gs)];
  return tables
    .filter(([, heading]) => (heading ?? null) === title)
    .flatMap(([, , table]) => inside('tbody', table!))
    .map((row) => inside('td', row).map(plain).filter(Boolean));
}

export interface GridPiece {
  group: string;
  label: string;
  limits: string;
  /** "Wed 6 Jan" */
  day: string;
  /** The check's time, where it has one. */
  time?: string;
  text: string;
  small: string;
  boxed: boolean;
}

/** Everything in the cells of the week sheet's grids. */
export function gridPieces(html: string): GridPiece[] {
  return [...html.matchAll(/<table class="grid".*?<\/table>/gs)].flatMap(([table]) => {
    const [head, timeRow] = inside('tr', inside('thead', table)[0]!);
    const days = [...head!.matchAll(/colspan="(\d+)">([^<]*)/g)].flatMap(([, span, day]) =>
      Array<string>(Number(span)).fill(day!),
    );
    const times = timeRow ? inside('th', timeRow) : [];
    const group = plain(inside('th', head!)[0]!);
    return inside('tr', table.split('</tfoot>')[1]!).flatMap((row) => {
      const [label, limits] = inside('th', row).map(largePrint) as [string, string];
      const cells = inside('td', row);
      assert.equal(cells.length, days.length);
      return cells.flatMap((cell, at) =>
        (cell.startsWith('<div') ? inside('div', cell) : [cell]).filter(Boolean).map((piece) => ({
          ...{ group, label, limits, day: days[at]!, time: times[at] },
          text: largePrint(piece),
          small: plain(inside('small', piece)[0] ?? ''),
          boxed: piece.startsWith('<b'),
        })),
      );
    });
  });
}
