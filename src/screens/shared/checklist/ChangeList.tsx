import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Differences } from '../../../language/differences';

export function ChangeList({ changes }: { changes: Partial<Differences> }) {
  const { t } = useTranslation();
  return Object.entries(changes).map(
    ([kind, lines]) =>
      lines.length > 0 && (
        <View key={kind} className="gap-1">
          <AppText kind="label">{t(`checklist.changes.title.${kind as keyof Differences}`)}</AppText>
          <AppText kind="small" tone="muted">
            {lines.map((line) => `• ${line}`).join('\n')}
          </AppText>
        </View>
      ),
  );
}
