import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Differences } from '../../../language/differences';

/** It takes the focus, so that a keyboard can scroll a long list in a dialog. */
export function ChangeList({ changes }: { changes: Partial<Differences> }) {
  const { t } = useTranslation();
  return Object.entries(changes).map(
    ([kind, lines]) =>
      lines.length > 0 && (
        <View key={kind} className="gap-1" tabIndex={0}>
          <AppText kind="label">{t(`checklist.changes.title.${kind as keyof Differences}`)}</AppText>
          <AppText kind="small" tone="muted">
            {lines.map((line) => `• ${line}`).join('\n')}
          </AppText>
        </View>
      ),
  );
}
