import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from './Words';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Words role="heading" aria-level={2} kind="label" tone="muted" className="px-1">
        {title}
      </Words>
      {children}
    </View>
  );
}
