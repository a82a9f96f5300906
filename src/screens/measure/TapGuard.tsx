import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useJustChanged } from '../../components/useJustChanged';
import { useSelection } from '../../hooks/useMeasuring';

/**
 * Ignores touches just after the item changes or its list closes. The tail of a double tap could otherwise land
 * on Recheck, and put the next food's value under an item that failed.
 */
export function TapGuard({ aside, children }: { aside: string | null; children: ReactNode }) {
  const { item } = useSelection();
  const deaf = useJustChanged([aside, item?.id].join());
  return (
    <View collapsable={false} pointerEvents={deaf ? 'none' : 'auto'} className="flex-1 flex-row">
      {children}
    </View>
  );
}
