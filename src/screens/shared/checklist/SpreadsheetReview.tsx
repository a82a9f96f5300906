import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { lines, nameKey } from '../../../domain/basics/text';
import type { ChecklistItem } from '../../../domain/checklist/checklist';
import type { ParsedList, ParsedRow } from '../../../domain/checklist/spreadsheet/parseList';
import { columnLetters, MOST_ROWS } from '../../../domain/checklist/spreadsheet/worksheet';
import { describeItem, describeRemark, describeRowProblem } from '../../../language/checklist';
import { ColumnsStep } from './ColumnsStep';
import { Questions, WorksheetChoice } from './Questions';
import { itemLine, ReviewList, type ReviewFrame, type ReviewLine } from './ReviewList';
import { RowSheet } from './RowSheet';
import type { SpreadsheetState } from './useSpreadsheet';

/** `after` is the item of the row's name, as it will be stored. */
function lineOf(row: ParsedRow, after: ChecklistItem | undefined, t: TFunction): ReviewLine {
  const { label: title, group, worksheet: sheet } = row;
  if (row.kind === 'waiting') return { title, detail: t('checklist.review.waiting') };
  if (row.kind === 'item') {
    const line = itemLine(after ?? row.item, t);
    return { ...line, detail: lines(line.detail, ...row.remarks.map((remark) => describeRemark(remark, t))) };
  }
  const stays = after && t('checklist.review.stays', { item: describeItem(after, t) });
  if (row.kind === 'heading') {
    const effect = group ? t('checklist.review.inGroup', { group }) : t('checklist.review.inNoGroup');
    return { title, detail: lines(effect, stays) };
  }
  const where = { row: row.number, sheet, problem: describeRowProblem(row.problem, t) };
  return {
    title: row.problem.code === 'title' ? row.problem.text : title || t('checklist.review.noItem'),
    detail: lines(t(sheet ? 'checklist.review.rowOf' : 'checklist.review.row', where), stays),
  };
}

function unusedLines({ unusedColumns }: ParsedList, { chosen, skipped }: SpreadsheetState, t: TFunction) {
  const columns = chosen.map(({ name }) => ({
    title: name ? t('checklist.review.columnsOf', { sheet: name }) : t('checklist.review.columns'),
    detail: unusedColumns
      .filter(({ worksheet }) => worksheet === name)
      .map(({ place, firstCell }) => `${columnLetters(place)}: ${firstCell}`)
      .join(' · '),
  }));
  const sheets = skipped.map(({ name, why }) => ({
    title: name,
    detail: t(`checklist.sheets.skipped.${why}`, { most: MOST_ROWS }),
  }));
  return [...columns.filter(({ detail }) => detail), ...sheets];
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
  const { t } = useTranslation();
  const { chosen, list, marks, setMarks } = state;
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
        ...lineOf(row, afterOf(row), t),
        onPress: row.label ? () => setOpenRow(row) : undefined,
      }));
  const [lukewarm, leftOut, items] = [linesOf('lukewarm'), linesOf('leftOut'), linesOf('items')];
  const unused = [...linesOf('title'), ...unusedLines(list, state, t)];
  const missing = lukewarm.length + leftOut.length;
  const found = t('checklist.count.items', { count: items.length });
  const markColumns = { label: t('checklist.review.columns'), onPress: () => setMarks(list.columns) };
  return (
    <ReviewList
      title={title}
      sections={{ lukewarm, leftOut, unused, headings: linesOf('headings'), items }}
      footer={footer}
      header={
        <>
          <WorksheetChoice {...state} />
          <Notice
            look={items.length === 0 ? 'alarm' : missing > 0 ? 'caution' : 'plain'}
            text={missing > 0 ? `${found}, ${t('checklist.review.leftOut', { count: missing })}` : found}
            action={chosen.length > 1 ? undefined : markColumns}
          />
          <Questions {...state} />
          {header}
        </>
      }
    >
      {openRow && <RowSheet row={openRow} state={state} onClose={() => setOpenRow(null)} />}
    </ReviewList>
  );
}
