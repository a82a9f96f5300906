import { useMemo, useState } from 'react';

import type { ChecklistItem } from '../../../domain/checklist/checklist';
import { columnsNamedBy, type Columns } from '../../../domain/checklist/spreadsheet/columns';
import { layoutByHeadings } from '../../../domain/checklist/spreadsheet/layout';
import { itemsOf, parseList, type Answers } from '../../../domain/checklist/spreadsheet/parseList';
import type { Spreadsheet, Worksheet } from '../../../domain/checklist/spreadsheet/worksheet';
import { useSettings } from '../../../hooks/useSettings';

/** The chosen worksheets as one list, with the answers given so far. `stored` are the items that it replaces. */
export function useSpreadsheet({ worksheets, skipped }: Spreadsheet, stored?: readonly ChecklistItem[]) {
  // Held, since confirming may switch the app's unit while the review still shows.
  const [appUnit] = useState(useSettings().unit);
  const withHeadings = useMemo(() => worksheets.filter(layoutByHeadings), [worksheets]);
  const [chosen, setChosen] = useState(() => [
    worksheets.find(({ rows }) => rows.some(columnsNamedBy)) ?? worksheets[0]!,
  ]);
  const [answers, setAnswers] = useState<Answers>({});
  /** Set while the user marks the columns. */
  const [marks, setMarks] = useState<Columns>();
  const list = useMemo(() => parseList(chosen, appUnit, answers), [chosen, appUnit, answers]);
  const items = useMemo(() => itemsOf(list?.rows ?? [], stored), [list, stored]);
  const notChosen = worksheets.filter((worksheet) => !chosen.includes(worksheet));
  return {
    worksheets,
    /** These can be read together. */
    withHeadings,
    chosen,
    skipped: [...notChosen.map(({ name }) => ({ name, why: 'notChosen' }) as const), ...skipped],
    answers,
    marks,
    setMarks,
    list,
    items,
    answered: !!marks || Object.values(answers).some(Boolean),
    settled: !!list?.settled,
    answer: (more: Answers) => setAnswers({ ...answers, ...more }),
    choose(others: Worksheet[]) {
      setChosen(others);
      setMarks(undefined);
      // The other answers were given for many rows at once, and may not hold for these.
      setAnswers({ typed: answers.typed, confirmed: answers.confirmed });
    },
  };
}

export type SpreadsheetState = ReturnType<typeof useSpreadsheet>;
