import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from './textScale';
import { WIDTHS } from './tokens';

const ROOMY_HEIGHT = 720;
const NARROWEST_ROW = 300;

/** How a reading's row is drawn. `stacked` is for text so large that its five parts need two lines. */
export type RowSize = 'stacked' | 'small' | 'regular' | 'wide';

const rowSizeFor = (width: number): RowSize =>
  width < 320 ? 'stacked' : width < 390 ? 'small' : width < 600 ? 'regular' : 'wide';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  return {
    textScale,
    twoPanes: width >= WIDTHS.twoPanesFrom,
    short: (height - top - bottom) / textScale < ROOMY_HEIGHT,
    rowSize: rowSizeFor(width / textScale),
    /** The text is so large for this width that what sat side by side must stack. */
    cramped: width / textScale < NARROWEST_ROW,
  };
}
