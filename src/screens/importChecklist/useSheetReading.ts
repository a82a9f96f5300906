import { useMemo, useState } from 'react';

import type { ChecklistItem } from '../../domain/checklist/checklist';
import { columnsNamedBy } from '../../domain/checklist/sheet/columns';
import { readSheet, type Answers } from '../../domain/checklist/sheet/readSheet';
import type { Sheet } from '../../domain/checklist/sheet/sheet';
import { useSettings } from '../../hooks/useSettings';

const NO_ITEMS: ChecklistItem[] = [];

/** One of a file's sheets, as it reads with the answers given so far. */
export function useSheetReading(sheets: Sheet[]) {
  // Held, since confirming may switch the app's unit while the review still shows.
  const [appUnit] = useState(useSettings().unit);
  const [sheet, setSheet] = useState(
    () => sheets.find(({ rows }) => rows.some(columnsNamedBy)) ?? sheets[0]!,
  );
  const [answers, setAnswers] = useState<Answers>({});
  const reading = useMemo(() => readSheet(sheet, appUnit, answers), [sheet, appUnit, answers]);
  return {
    sheets,
    sheet,
    answers,
    reading,
    items: reading?.items ?? NO_ITEMS,
    settled: !!reading && !reading.problem && reading.rows.every(({ kind }) => kind !== 'waiting'),
    answer: (more: Answers) => setAnswers({ ...answers, ...more }),
    chooseSheet(chosen: Sheet) {
      setSheet(chosen);
      setAnswers({});
    },
  };
}

export type SheetState = ReturnType<typeof useSheetReading>;
