import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WIDTHS } from '../theme/tokens';
import { AppText } from './AppText';

// The library's own frame lies over the screen's main button, and would take its taps if it had any height.
function Untouchable({ children }: { children?: ReactNode }) {
  const { width } = useWindowDimensions();
  return (
    <View pointerEvents="none" style={{ width }}>
      <View className="absolute inset-x-0 bottom-0 items-center">{children}</View>
    </View>
  );
}

const useGluestackToast = createToastHook(Untouchable, Untouchable);

// Clear of the buttons at the foot of a screen.
const LIFT = 140;

/** A short message that needs no answer. Failures and alerts belong in a Notice. */
export function useToast() {
  const { show, closeAll } = useGluestackToast();
  const { bottom } = useSafeAreaInsets();
  // Without it, a long name with no space in it sets the width.
  const maxWidth = Math.min(WIDTHS.dialog, useWindowDimensions().width - 32);
  return useCallback(
    (message: string) => {
      closeAll();
      AccessibilityInfo.announceForAccessibility(message);
      show({
        duration: 3000,
        render: () => (
          <View
            role="status"
            className="rounded-row bg-ink px-4 py-3"
            style={{ maxWidth, transform: [{ translateY: -LIFT - bottom }] }}
          >
            <AppText kind="label" tone="onAction">
              {message}
            </AppText>
          </View>
        ),
      });
    },
    [show, closeAll, bottom, maxWidth],
  );
}
