import { useMemo, useState } from 'react';

import { Notice } from '../../../components/Notice';
import type { RowOutcome } from '../../../domain/checklist/spreadsheet/parseList';
import { counted } from '../../../domain/basics/text';
import { ColumnsStep } from './ColumnsStep';
import { Questions } from './Questions';
import { itemLine, ReviewList, type ReviewFrame, type ReviewLine } from './ReviewList';
import { RowSheet } from './RowSheet';
import { SheetChoice } from './WorksheetChoice';
import type { SheetState } from './useSpreadsheet';

function lineOf(row: RowOutcome): ReviewLine {
  if (row.kind === 'item') return { ...itemLine(row.item), remarks: row.remarks };
  if (row.kind === 'leftOut')
    return { title: row.label || 'No item', detail: `Row ${row.number}: ${row.reason}` };
  const detail = row.kind === 'group' ? 'The group of the rows below it' : 'Waits for your answer above';
  return { title: row.label, detail };
}

function sectionsOf(rows: RowOutcome[], open: (row: RowOutcome) => void) {
  const linesOf = (...kinds: RowOutcome['kind'][]) =>
    rows
      .filter(({ kind }) => kinds.includes(kind))
      .map((row) => ({ ...lineOf(row), onPress: row.label ? () => open(row) : undefined }));
  return {
    'Left out': linesOf('leftOut'),
    Groups: linesOf('group'),
    Items: linesOf('item', 'waiting'),
  };
}

/** The review of a spreadsheet or of pasted rows, with the questions that they raise. */
export function SheetReview({ title, header, footer, state }: ReviewFrame & { state: SheetState }) {
  const { chosen, reading, answers, answer } = state;
  const [repicking, setRepicking] = useState(false);
  const [openRow, setOpenRow] = useState<RowOutcome | null>(null);
  const sections = useMemo(() => sectionsOf(reading?.rows ?? [], setOpenRow), [reading]);

  if (!reading || (repicking && reading.columns))
    return (
      <ColumnsStep
        key={chosen[0]!.name}
        title={title}
        state={state}
        onDone={(columns) => {
          answer({ columns });
          setRepicking(false);
        }}
      />
    );

  const leftOut = sections['Left out'].length;
  const found = counted(sections.Items.length, 'item');
  return (
    <ReviewList
      title={title}
      sections={sections}
      footer={footer}
      header={
        <>
          <SheetChoice {...state} />
          <Notice
            look={reading.problem ? 'alarm' : leftOut > 0 ? 'caution' : 'plain'}
            text={
              reading.problem ?? (leftOut > 0 ? `${found}, and ${counted(leftOut, 'row')} left out` : found)
            }
            action={reading.columns && { label: 'Columns', onPress: () => setRepicking(true) }}
          />
          <Questions {...state} />
          {header}
        </>
      }
    >
      {openRow && (
        <RowSheet
          row={openRow}
          typed={answers.typed?.[openRow.number]}
          onAnswer={(text) => {
            answer({ typed: { ...answers.typed, [openRow.number]: text } });
            setOpenRow(null);
          }}
          onClose={() => setOpenRow(null)}
        />
      )}
    </ReviewList>
  );
}
