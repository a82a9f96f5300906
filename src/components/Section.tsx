import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} kind="label" tone="muted" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
