import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Words } from './Words';

const Plain = ({ children }: { children?: ReactNode }) => children;
const useGluestackToast = createToastHook(Plain, Plain);

// Clear of the buttons at the foot of a screen.
const LIFT = 140;

/** A short message that needs no answer. Failures and alerts belong in a Notice. */
export function useToast() {
  const { show, closeAll } = useGluestackToast();
  const { bottom } = useSafeAreaInsets();
  return useCallback(
    (message: string) => {
      closeAll();
      AccessibilityInfo.announceForAccessibility(message);
      show({
        duration: 3000,
        render: () => (
          <View
            pointerEvents="none"
            role="status"
            className="mx-4 rounded-row bg-ink px-4 py-3"
            style={{ transform: [{ translateY: -LIFT - bottom }] }}
          >
            <Words kind="label" tone="onAction">
              {message}
            </Words>
          </View>
        ),
      });
    },
    [show, closeAll, bottom],
  );
}
