import { parse } from 'papaparse';

import type { Refusal } from '../fault';
import { splitLimit } from './limitText';
import { cellText, MOST_COLUMNS, MOST_ROWS, type Row, type Spreadsheet } from './worksheet';

/** No text has it, so each line is one cell, as in "Milk: 0,5 to 4 °C". */
const NO_SEPARATOR = '\0';
// In a tie the rarer in ordinary text wins: "Milk;0,5" has a decimal comma.
const SEPARATORS = ['\t', ';', '|', NO_SEPARATOR, ','];
const SAMPLE_UNITS = 20_000;

const holdsOwnLimit = ([line = '']: string[]) => /^[^\t;|,]+$/.test(splitLimit(line)?.label ?? '');

// The library's own guess goes by the average of ten rows, which title and group rows pull below its threshold.
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_UNITS);
  const fitting = SEPARATORS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter });
    return data.filter(delimiter === NO_SEPARATOR ? holdsOwnLimit : (cells) => cells.length > 1).length;
  });
  return SEPARATORS[fitting.indexOf(Math.max(...fitting))]!;
}

/** A quoted cell, which holds no tab, or else a quote that is a cell by itself. */
const QUOTED_OR_DITTO = /(^|[\t\n])(?:"(?!\n")[^"\t]*(?:""[^"\t]*)*"|("))(?=[\t\n]|$)/g;

/** Copied cells have their ditto marks bare, and two of those would enclose the row between them. */
const withDittosQuoted = (text: string) =>
  text.replace(QUOTED_OR_DITTO, (cell, before: string, ditto?: string) => (ditto ? `${before}""""` : cell));

/** The rows of a CSV or TSV file, or of text copied from a spreadsheet. */
export function readSeparated(written: string): Spreadsheet | Refusal {
  const text = written.trimEnd().replace(/\r\n?/g, '\n');
  const rows: Row[] = [];
  let number = 0;
  let refusal: Refusal | undefined;
  const delimiter = separatorOf(text.trimStart());
  // A space after the separator would make a quote part of the text, and its commas separators.
  const closedUp = text.replace(new RegExp(`([${delimiter}\n]) +"`, 'g'), '$1"');
  parse<string[]>(delimiter === '\t' ? withDittosQuoted(closedUp) : closedUp, {
    delimiter,
    step({ data, errors }, parser) {
      number++;
      if (data.length > MOST_COLUMNS) data.push(data.splice(MOST_COLUMNS).join(''));
      const cells = data.map(cellText);
      if (errors.length > 0) refusal = { code: 'openQuote', row: number };
      else if (cells.some(Boolean) && rows.push({ number, cells }) > MOST_ROWS)
        refusal = { code: 'tooManyRows' };
      if (refusal) parser.abort();
    },
  });
  return refusal ?? { worksheets: [{ name: '', rows }], skipped: [] };
}
