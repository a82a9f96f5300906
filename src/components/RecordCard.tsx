import { View } from 'react-native';

import { lines } from '../domain/basics/text';
import type { RecordSummary } from '../domain/export/record';
import { AppText } from './AppText';

/** Says what is about to leave the app. */
export function RecordCard({
  summary: { title, location, scope, tallies, warnings },
}: {
  summary: RecordSummary;
}) {
  return (
    <View className="gap-1 rounded-row border border-divider px-4 py-3">
      <AppText kind="title">{title}</AppText>
      <AppText kind="small" tone="muted">
        {lines(location, scope, ...tallies)}
      </AppText>
      <RecordWarnings warnings={warnings} />
    </View>
  );
}

/** Why a record that is about to leave the app must not be taken for the whole and real one. */
export function RecordWarnings({ warnings }: { warnings: string[] }) {
  return warnings.map((warning) => (
    <AppText key={warning} kind="small" tone="caution">
      {warning}
    </AppText>
  ));
}
