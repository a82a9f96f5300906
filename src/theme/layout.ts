import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from './textScale';
import { WIDTHS } from './tokens';

const ROOMY_HEIGHT = 720;
const NARROWEST_ROW = 300;

/**
 * How a reading's row is drawn. A `narrow` one has its date and time under the label.
 * `stacked` is for text so large that the result and the value go under those.
 */
export type RowSize = 'stacked' | 'narrow' | 'small' | 'regular' | 'wide';

function rowSizeFor(width: number): RowSize {
  if (width < 360) return width < 280 ? 'stacked' : 'narrow';
  return width < 390 ? 'small' : width < 600 ? 'regular' : 'wide';
}

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  return {
    textScale,
    twoPanes: width >= WIDTHS.twoPanesFrom,
    short: (height - top - bottom) / textScale < ROOMY_HEIGHT,
    rowSize: rowSizeFor(Math.min(width, WIDTHS.list) / textScale),
    /** The text is so large for this width that what sat side by side must stack. */
    cramped: width / textScale < NARROWEST_ROW,
  };
}
