import { useState } from 'react';

import { Notice } from '../../../components/Notice';
import { counted, nameKey } from '../../../domain/basics/text';
import type { ChecklistItem } from '../../../domain/checklist/checklist';
import { describeItem } from '../../../domain/checklist/differences';
import type { ParsedList, ParsedRow } from '../../../domain/checklist/spreadsheet/parseList';
import { columnLetters } from '../../../domain/checklist/spreadsheet/worksheet';
import { describeRemark, describeRowProblem, SKIPPED_WORDS } from '../../../domain/checklist/wording';
import { ColumnsStep } from './ColumnsStep';
import { Questions } from './Questions';
import { itemLine, ReviewList, type ReviewFrame, type ReviewLine } from './ReviewList';
import { RowSheet } from './RowSheet';
import type { SpreadsheetState } from './useSpreadsheet';
import { WorksheetChoice } from './WorksheetChoice';

/** `after` is the item of the row's name, as it will be stored. */
function lineOf(row: ParsedRow, after: ChecklistItem | undefined, ofSeveral: boolean): ReviewLine {
  if (row.kind === 'item')
    return { ...itemLine(after ?? row.item), remarks: row.remarks.map(describeRemark) };
  if (row.kind === 'waiting') return { title: row.label, detail: 'Waits for your answer above' };
  const remarks = after && [`The item of this name stays: ${describeItem(after)}`];
  if (row.kind === 'heading') {
    const detail = row.group ? `The rows below go in the group ${row.group}` : 'The rows below get no group';
    return { title: row.label, detail, remarks };
  }
  const where = ofSeveral ? `Row ${row.number} of ${row.worksheet}` : `Row ${row.number}`;
  return {
    title: row.problem.code === 'title' ? row.problem.text : row.label || 'No item',
    detail: `${where}: ${describeRowProblem(row.problem)}`,
    remarks,
  };
}

function unusedLines({ unusedColumns }: ParsedList, { chosen, skipped }: SpreadsheetState): ReviewLine[] {
  const columns = chosen.flatMap(({ name }) => {
    const own = unusedColumns.filter(({ worksheet }) => worksheet === name);
    const detail = own.map(({ place, firstCell }) => `${columnLetters(place)}: ${firstCell}`).join(' · ');
    return detail ? { title: chosen.length > 1 ? `Columns of ${name}` : 'Columns', detail } : [];
  });
  return [...columns, ...skipped.map(({ name, why }) => ({ title: name, detail: SKIPPED_WORDS[why] }))];
}

function sectionOf(row: ParsedRow) {
  if (row.kind !== 'leftOut') return row.kind === 'heading' ? 'headings' : 'items';
  return row.problem.code === 'lukewarm' || row.problem.code === 'title' ? row.problem.code : 'leftOut';
}

interface SpreadsheetReviewProps extends ReviewFrame {
  state: SpreadsheetState;
  /** The profile's items as they will be stored. */
  after: readonly ChecklistItem[];
}

/** The review of a spreadsheet or of pasted rows, with the questions that they raise. */
export function SpreadsheetReview({ title, header, footer, state, after }: SpreadsheetReviewProps) {
  const { chosen, list, marks, setMarks, answers, answer } = state;
  const [openRow, setOpenRow] = useState<ParsedRow | null>(null);
  if (!list || marks) return <ColumnsStep title={title} state={state} />;

  const afterByName = new Map(after.map((item) => [nameKey(item.label), item]));
  const imported = new Set(list.rows.flatMap(({ kind, label }) => (kind === 'item' ? nameKey(label) : [])));
  const afterOf = ({ kind, label }: ParsedRow) =>
    kind === 'item' || !imported.has(nameKey(label)) ? afterByName.get(nameKey(label)) : undefined;
  const linesOf = (section: ReturnType<typeof sectionOf>) =>
    list.rows
      .filter((row) => sectionOf(row) === section)
      .map((row) => ({
        ...lineOf(row, afterOf(row), chosen.length > 1),
        onPress: row.label ? () => setOpenRow(row) : undefined,
      }));
  const [lukewarm, leftOut, items] = [linesOf('lukewarm'), linesOf('leftOut'), linesOf('items')];
  const missing = lukewarm.length + leftOut.length;
  const found = counted(items.length, 'item');
  return (
    <ReviewList
      title={title}
      sections={{
        'Left out until you confirm the limit': lukewarm,
        'Left out': leftOut,
        'Not used': [...linesOf('title'), ...unusedLines(list, state)],
        Headings: linesOf('headings'),
        Items: items,
      }}
      footer={footer}
      header={
        <>
          <WorksheetChoice {...state} />
          <Notice
            look={items.length === 0 ? 'alarm' : missing > 0 ? 'caution' : 'plain'}
            text={missing > 0 ? `${found}, and ${counted(missing, 'row')} left out` : found}
            action={
              chosen.length > 1 ? undefined : { label: 'Columns', onPress: () => setMarks(list.columns) }
            }
          />
          <Questions {...state} />
          {header}
        </>
      }
    >
      {openRow && (
        <RowSheet
          row={openRow}
          answers={answers}
          onAnswer={(more) => {
            answer(more);
            setOpenRow(null);
          }}
          onClose={() => setOpenRow(null)}
        />
      )}
    </ReviewList>
  );
}
