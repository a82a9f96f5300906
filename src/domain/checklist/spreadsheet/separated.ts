import { parse } from 'papaparse';

import { MOST_ROWS, rowOf, TOO_MANY_ROWS, type Row, type Sheet } from './worksheet';

// In a tie the rarer in ordinary text wins: "Milk;0,5" has a decimal comma.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_UNITS = 20_000;

// The library's own guess goes by the average of ten rows, which title and group rows pull below its threshold.
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_UNITS);
  const splitRows = SEPARATORS.map(
    (delimiter) => parse<string[]>(sample, { delimiter }).data.filter((cells) => cells.length > 1).length,
  );
  return SEPARATORS[splitRows.indexOf(Math.max(...splitRows))]!;
}

/** The rows of a CSV or TSV file, or of text copied from a spreadsheet; or why they cannot be read. */
export function readSeparated(written: string): Sheet | string {
  const text = written.trimEnd().replace(/\r\n?/g, '\n');
  const rows: Row[] = [];
  let number = 0;
  let problem: string | undefined;
  // A space after the separator would make a quote part of the text, and its commas separators.
  const delimiter = separatorOf(text.trimStart());
  parse<string[]>(text.replace(new RegExp(`([${delimiter}\n]) +"`, 'g'), '$1"'), {
    delimiter,
    step({ data, errors }, parser) {
      const row = rowOf(++number, data);
      if (errors.length > 0)
        problem = `Row ${number} has a double quote that is not closed. Remove or close it.`;
      else if (row && rows.push(row) > MOST_ROWS) problem = TOO_MANY_ROWS;
      if (problem) parser.abort();
    },
  });
  return problem ?? { name: '', rows };
}
