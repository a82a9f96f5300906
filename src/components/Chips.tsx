import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Chips that wrap, under one name for screen readers. */
export function Chips({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
