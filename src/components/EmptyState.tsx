import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-control">
        <Icon name={icon} size={32} tone="muted" />
      </View>
      <AppText role="heading" aria-level={2} kind="headline" className="text-center">
        {title}
      </AppText>
      {!!text && (
        <AppText tone="muted" className="max-w-[420px] text-center">
          {text}
        </AppText>
      )}
      {children && <View className="mt-4 w-full max-w-[420px] gap-2">{children}</View>}
    </View>
  );
}
