import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Segments } from '../../../components/Segments';
import { UnitSegments } from '../../../components/UnitSegments';
import { AppText } from '../../../components/AppText';
import { someOf } from '../../../domain/basics/text';
import type { SpreadsheetState } from './useSpreadsheet';

const DIRECTIONS = (['below', 'above'] as const).map((value) => ({ value, label: `or ${value}` }));

function Question({ text, labels, children }: { text: string; labels: string[]; children: ReactNode }) {
  return (
    <View className="gap-2 rounded-card bg-card p-4">
      <View>
        <AppText kind="title">{text}</AppText>
        <AppText kind="small" tone="muted">
          For {someOf(labels)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** What the spreadsheet does not say, each asked once. */
export function Questions({ list, answers, answer }: SpreadsheetState) {
  if (!list) return null;
  return (
    <>
      {list.withoutUnit.length > 0 && (
        <Question text="No unit is written. Which is it?" labels={list.withoutUnit}>
          <UnitSegments label="Unit" value={answers.unit} onChange={(unit) => answer({ unit })} />
        </Question>
      )}
      {[...list.bareFigures].map(([figure, labels]) => (
        <Question key={figure} text={`${figure} or below, or above?`} labels={labels}>
          <Segments
            label={figure}
            options={DIRECTIONS}
            value={answers.directions?.[figure]}
            onChange={(direction) => answer({ directions: { ...answers.directions, [figure]: direction } })}
          />
        </Question>
      ))}
    </>
  );
}
