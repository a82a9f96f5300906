import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { takeAttention } from './attention';
import { coveredProps } from './covered';
import { useLayerStack, type LayerProps } from './Layer';
import { dropShield, raiseShield, useShield, useShieldUp } from './shield';

/** When a dialog goes by itself, a finger may be on its way to the button that was there. */
const VANISHED_MS = 1000;

/** Takes every touch while it is up. */
function Shield() {
  useEffect(() => dropShield, []);
  return useShieldUp() && <View testID="shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}

function Surface({ title, onDismiss, firm, testID, children, covered }: LayerProps & { covered: boolean }) {
  const answered = useRef(false);
  useLayoutEffect(
    () => () => {
      if (!answered.current && useLayerStack.getState().layers.size === 0) raiseShield(VANISHED_MS);
    },
    [],
  );

  const view = useRef<View>(null);
  const dismiss = useEffectEvent(() => {
    answered.current = true;
    onDismiss();
  });
  useEffect(
    () => (covered || !view.current ? undefined : takeAttention(view.current, () => dismiss())),
    [covered],
  );

  return (
    <View
      ref={view}
      // Or a phone makes no view for it, and it can take neither the focus nor VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal={!covered}
      aria-label={title}
      tabIndex={-1}
      testID={testID}
      onAccessibilityEscape={onDismiss}
      onStartShouldSetResponderCapture={() => {
        answered.current = true;
        return false;
      }}
      style={StyleSheet.absoluteFill}
      {...coveredProps(covered)}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={firm ? undefined : () => onDismiss()}
        className="absolute inset-0 bg-scrim"
      />
      {children}
    </View>
  );
}

/** Holds the screens, and above them whatever sheets and dialogs are open. */
export function LayerHost({ children }: { children: ReactNode }) {
  const layers = [...useLayerStack((stack) => stack.layers)];
  useShield(layers.at(-1)?.[0]);
  return (
    <View className="flex-1">
      <View collapsable={false} className="flex-1" {...coveredProps(layers.length > 0)}>
        {children}
      </View>
      {layers.map(([id, props], index) => (
        <Surface key={id} {...props} covered={index < layers.length - 1} />
      ))}
      <Shield />
    </View>
  );
}
