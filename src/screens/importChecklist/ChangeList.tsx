import { View } from 'react-native';

import { Words } from '../../components/Words';
import type { Differences } from '../../domain/checklist/differences';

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
          <Words kind="label">{TITLES[kind as keyof Differences]}</Words>
          <Words kind="small" tone="muted">
            {lines.map((line) => `• ${line}`).join('\n')}
          </Words>
        </View>
      ),
  );
}
