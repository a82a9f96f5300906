// The words for the codes that the import's rules return.
import { describeLimits } from '../basics/limits';
import { EMPTY_FILE } from './fileText';
import { TOO_LARGE } from './read';
import type { Remark, RowProblem } from './spreadsheet/rowLimits';
import { MOST_ROWS, type Refusal, type SkippedWorksheet } from './spreadsheet/worksheet';
import type { Unlikely } from './unlikely';

export const UNLIKELY_WORDS: Record<Unlikely, string> = {
  lukewarm: 'Lukewarm food would pass. Check the unit, and “or below” or “or above”.',
  fahrenheit: 'This limit looks like °F. Check the unit.',
  coldForHot: 'This limit is cold for hot food. Check the unit.',
  thawed: 'Thawed food would pass. Check for a missing minus.',
  warmForChilled: 'This limit is warm for chilled food. Check the unit.',
  freezing: 'This limit would freeze chilled food. Check the unit.',
};

export const SKIPPED_WORDS: Record<SkippedWorksheet['why'], string> = {
  hidden: 'This sheet is hidden in the workbook',
  tooManyRows: `This sheet has more than ${MOST_ROWS} rows`,
  noList: 'This sheet has no items with limits',
  notChosen: 'This sheet is not chosen',
};

const REFUSAL_WORDS: Record<Exclude<Refusal['code'], 'openQuote'>, string> = {
  tooLarge: TOO_LARGE,
  empty: EMPTY_FILE,
  notUtf8:
    'This is not UTF-8 text. Save it as "CSV UTF-8", or choose the .xlsx. A PDF or picture cannot be imported.',
  noList: 'This is not a checklist. A list needs a column of items and a column of limits.',
  tooManyRows: `There are more than ${MOST_ROWS} rows. Keep only the list of items.`,
  tooBigInside: 'The workbook is too big inside. Copy the list of items into a new workbook.',
  damaged: 'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or "CSV UTF-8".',
  oldWorkbook: 'This is an old .xls workbook, or it has a password. Save it as .xlsx with no password.',
  openDocument: 'This is an OpenDocument file (.ods). Save it as .xlsx or "CSV UTF-8".',
  appleNumbers: 'This is an Apple Numbers file. In Numbers, export it to Excel or CSV.',
};

export const describeRefusal = (refusal: Refusal) =>
  refusal.code === 'openQuote'
    ? `Row ${refusal.row} has a double quote that is not closed. Remove or close it.`
    : REFUSAL_WORDS[refusal.code];

export function describeRowProblem(problem: RowProblem): string {
  switch (problem.code) {
    case 'title':
      return 'Taken for a title or for column headings';
    case 'hidden':
      return 'The row is hidden in the spreadsheet';
    case 'extraCells':
      return 'The row has more cells than there are headings. Put quotes around a cell with a comma';
    case 'byUser':
      return 'You left this row out';
    case 'noItem':
      return 'The row names no item';
    case 'noLimit':
      return 'The row has no limit';
    case 'bothUnits':
      return 'The row has both °C and °F';
    case 'twoLimits':
      return 'The row has a range and another limit';
    case 'unreadable':
      return `“${problem.text}” is not a limit like “0 to 5 °C” or “63 or above”`;
    case 'date':
      return `${problem.text} is a date. A spreadsheet turns “1-5” into a date, so write “1 to 5”`;
    case 'notAUnit':
      return `“${problem.text}” is not °C or °F`;
    case 'wrongSide':
      return problem.side === 'low'
        ? `“${problem.text}” is in the column of low limits`
        : `“${problem.text}” is in the column of high limits`;
    case 'sameLabel':
      return `Row ${problem.row} has the same label`;
    case 'invalid':
      return problem.fault;
    case 'lukewarm':
      return `${describeLimits(problem.item, problem.item.unit)} would pass lukewarm food`;
  }
}

export function describeRemark(remark: Remark): string {
  if (remark.code !== 'madeInclusive')
    return remark.code === 'bothUnits' ? `Written as “${remark.text}”` : `“${remark.text}” is not checked`;
  const { text, figures, direction } = remark;
  if (!direction) return `“${text}” became “${figures[0]} to ${figures[1]}”`;
  return direction === 'below'
    ? `“${text}” became “${figures[0]} or below”`
    : `“${text}” became “${figures[0]} or above”`;
}
