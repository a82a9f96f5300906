import { useMemo, useState } from 'react';

import type { ChecklistItem } from '../../../domain/checklist/checklist';
import { columnsNamedBy } from '../../../domain/checklist/spreadsheet/columns';
import { rowsUnderHeadings } from '../../../domain/checklist/spreadsheet/layout';
import { readSheet, readSheets, type Answers } from '../../../domain/checklist/spreadsheet/parseList';
import type { Sheet } from '../../../domain/checklist/spreadsheet/worksheet';
import { useSettings } from '../../../hooks/useSettings';

const NO_ITEMS: ChecklistItem[] = [];

/** One of a file's sheets, or all its lists, as read with the answers given so far. */
export function useSheetReading(sheets: Sheet[]) {
  // Held, since confirming may switch the app's unit while the review still shows.
  const [appUnit] = useState(useSettings().unit);
  const lists = useMemo(() => sheets.filter(({ rows }) => rowsUnderHeadings(rows)), [sheets]);
  const [chosen, setChosen] = useState(() => [
    sheets.find(({ rows }) => rows.some(columnsNamedBy)) ?? sheets[0]!,
  ]);
  const [answers, setAnswers] = useState<Answers>({});
  const reading = useMemo(
    () =>
      chosen.length > 1 ? readSheets(chosen, appUnit, answers) : readSheet(chosen[0]!, appUnit, answers),
    [chosen, appUnit, answers],
  );
  return {
    sheets,
    /** The sheets whose headings are clear, which can be read together. */
    lists,
    chosen,
    answers,
    reading,
    items: reading?.items ?? NO_ITEMS,
    settled: !!reading && !reading.problem && reading.rows.every(({ kind }) => kind !== 'waiting'),
    answer: (more: Answers) => setAnswers({ ...answers, ...more }),
    choose(others: Sheet[]) {
      setChosen(others);
      setAnswers({});
    },
  };
}

export type SheetState = ReturnType<typeof useSheetReading>;
