import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from './textScale';
import { WIDTHS } from './tokens';

const ROOMY_HEIGHT = 720;
const NARROWEST_ROW = 300;
const NARROWEST_COLUMNS = 360;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  return {
    textScale,
    twoPanes: width >= WIDTHS.twoPanesFrom,
    short: (height - top - bottom) / textScale < ROOMY_HEIGHT,
    /** A reading's five parts do not fit on one line. */
    narrow: width / textScale < NARROWEST_COLUMNS,
    /** The text is so large for this width that what sat side by side must stack. */
    cramped: width / textScale < NARROWEST_ROW,
  };
}
