import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ResultBadge } from './ResultBadge';
import { AppText } from './AppText';

interface OpenFailCardProps {
  label: string;
  value: string;
  story: string;
  onOpen(): void;
  /** The buttons that answer it. */
  children: ReactNode;
}

/** A failed reading or batch that is waiting for something to be done. */
export function OpenFailCard({ label, value, story, onOpen, children }: OpenFailCardProps) {
  return (
    <View testID="open-fail" className="gap-2 rounded-row bg-failGround p-3">
      <Pressable role="button" onPress={() => onOpen()} className="gap-1 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <ResultBadge result="F" />
          <AppText kind="title" tone="fail" className="flex-1">
            {label}
          </AppText>
          <AppText kind="title" tone="fail">
            {value}
          </AppText>
        </View>
        <AppText kind="caption" tone="muted">
          {story}
        </AppText>
      </Pressable>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
