import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../theme/layout';
import { MOTION } from '../theme/motion';
import { WIDTHS } from '../theme/tokens';
import { Layer, type LayerProps } from './layers/Layer';
import { shieldMotion } from './layers/shield';
import { useFreeHeight } from './layers/useFreeHeight';
import { AppText } from './AppText';
import { Scroller } from './Scroller';

/** Tells a row that it lies on a sheet's lighter ground. */
export const InSheet = createContext(false);

const HANDLE_HEIGHT = 32;
/** After a resize, the library ignores a move to the very top, so the sheet stops short of it. */
const TOP_GAP = 1;
const RESIZE_SETTLED_MS = 600;

const Handle = () => (
  <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
    <View className="h-1 w-8 rounded-full bg-line" />
  </View>
);

const Background = () => <View className="absolute inset-0 rounded-t-sheet bg-sheet" />;

interface StepSheetProps extends LayerProps {
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** A short step. It is open for as long as it is rendered. */
export function StepSheet({ footer, children, ...layer }: StepSheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { cramped } = useLayout();
  const { keyboardHeight } = useFreeHeight();
  // While it rises, one control after another passes under the finger.
  const [risen, setRisen] = useState(false);
  useLayoutEffect(() => (risen ? undefined : shieldMotion()), [risen]);

  // The library hears of the window's new height and the content's one at a time, and can stop at a place in between.
  const placedFor = useRef(height);
  useEffect(() => {
    if (placedFor.current === height) return;
    placedFor.current = height;
    const timer = setTimeout(() => sheet.current?.snapToIndex(0), RESIZE_SETTLED_MS);
    return () => clearTimeout(timer);
  }, [height]);

  function onSwipedAway() {
    layer.onDismiss();
    // The owner may answer with a question instead of closing.
    sheet.current?.snapToIndex(0);
  }

  return (
    <Layer {...layer}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        topInset={top}
        animationConfigs={MOTION.sheet}
        handleComponent={Handle}
        backgroundComponent={Background}
        style={{ marginHorizontal: Math.max(0, (width - WIDTHS.form) / 2) }}
        onChange={() => setRisen(true)}
        onClose={onSwipedAway}
      >
        <BottomSheetView>
          <InSheet value>
            <View
              className="gap-2"
              style={{
                maxHeight: height - top - TOP_GAP - HANDLE_HEIGHT,
                // The library's own lift misses a keyboard that is open already, and is lost after a swipe.
                paddingBottom: 8 + Math.max(keyboardHeight, bottom),
              }}
            >
              <Scroller className="gap-2 px-4">
                <AppText role="heading" aria-level={2} kind={cramped ? 'title' : 'headline'}>
                  {layer.title}
                </AppText>
                {children}
              </Scroller>
              {footer && <View className="gap-2 px-4">{footer}</View>}
            </View>
          </InSheet>
        </BottomSheetView>
      </BottomSheet>
    </Layer>
  );
}
