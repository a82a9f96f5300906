import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../theme/layout';

/** Equal buttons side by side, or stacked when the text is too large for that. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { cramped } = useLayout();
  return (
    <View className={cramped ? 'gap-2' : 'flex-row gap-2'}>
      {Children.map(
        children,
        (child) => child && <View className={cramped ? '' : 'flex-1 justify-center'}>{child}</View>,
      )}
    </View>
  );
}
