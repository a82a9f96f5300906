import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useJustChanged } from '../useJustChanged';
import { takeAttention } from './attention';
import { useLayerStack, type LayerProps } from './stack';

/** Takes a covered view away from screen readers, and in a browser from the keyboard too. */
const coveredProps = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });

/** Takes every touch. */
const Shield = () => <View collapsable={false} style={StyleSheet.absoluteFill} />;

function Surface({
  title,
  onDismiss,
  firm,
  frozen,
  testID,
  children,
  covered,
}: LayerProps & { covered: boolean }) {
  const view = useRef<View>(null);
  const dismiss = useEffectEvent(onDismiss);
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
      {frozen && <Shield />}
    </View>
  );
}

/** Holds the screens, and above them whatever sheets and dialogs are open. */
export function LayerHost({ children }: { children: ReactNode }) {
  const layers = [...useLayerStack((stack) => stack.layers)];
  const justChanged = useJustChanged(layers.at(-1)?.[0] ?? false);
  return (
    <View className="flex-1">
      <View collapsable={false} className="flex-1" {...coveredProps(layers.length > 0)}>
        {children}
      </View>
      {layers.map(([id, props], index) => (
        <Surface key={id} {...props} covered={index < layers.length - 1} />
      ))}
      {/* The second half of a double tap must not land on what has just appeared. */}
      {justChanged && <Shield />}
    </View>
  );
}
