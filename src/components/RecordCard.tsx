import { View } from 'react-native';

import { RecordWarnings } from './RecordWarnings';
import { AppText } from './AppText';
import type { RecordSummary } from '../domain/export/record';

/** Says what is about to leave the app. */
export function RecordCard({
  summary: { title, location, scope, tallies, warnings },
}: {
  summary: RecordSummary;
}) {
  return (
    <View className="gap-1 rounded-row border border-hairline px-4 py-3">
      <AppText kind="title">{title}</AppText>
      <AppText kind="small" tone="muted">
        {[location, scope, ...tallies].filter(Boolean).join('\n')}
      </AppText>
      <RecordWarnings warnings={warnings} />
    </View>
  );
}
