import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, dense, children }: { title: string; dense?: boolean; children: ReactNode }) {
  return (
    <View className={dense ? 'gap-1' : 'gap-2'}>
      <AppText role="heading" aria-level={2} kind="label" tone="muted" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
