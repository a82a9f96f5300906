import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../theme/layout';

/** Short fields side by side with their tops level, or stacked when the text is too large for that. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { cramped } = useLayout();
  if (cramped) return children;
  return (
    <View className="flex-row gap-2">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
