import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCapture, useJustChanged, useSelection } from '../../hooks/useMeasuring';

/**
 * Ignores touches just after a dialog closes or the item changes. A confirmation's OK lies over Recheck, so the
 * tail of a double tap would otherwise put the next food's value under the item that failed.
 */
export function TapGuard({ aside, children }: { aside: string | null; children: ReactNode }) {
  const { flow } = useCapture();
  const { item } = useSelection();
  const deaf = useJustChanged([flow.step, aside, item?.id].join());
  return (
    <View collapsable={false} pointerEvents={deaf ? 'none' : 'auto'} className="flex-1 flex-row">
      {children}
    </View>
  );
}
