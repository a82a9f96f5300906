import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Differences } from '../../../domain/checklist/differences';

const TITLES: Record<keyof Differences, string> = {
  rules: 'Changed limits and checks',
  removed: 'Removed',
  added: 'Added',
  other: 'Other changes',
};

export function ChangeList({ changes }: { changes: Partial<Differences> }) {
  return Object.entries(changes).map(
    ([kind, lines]) =>
      lines.length > 0 && (
        <View key={kind} className="gap-1">
          <AppText kind="label">{TITLES[kind as keyof Differences]}</AppText>
          <AppText kind="small" tone="muted">
            {lines.map((line) => `• ${line}`).join('\n')}
          </AppText>
        </View>
      ),
  );
}
