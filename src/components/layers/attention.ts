import { AccessibilityInfo, BackHandler, Keyboard, type View } from 'react-native';

/** Moves the screen reader into a layer and sends the system's Back to it. Returns the way to undo that. */
export function takeAttention(view: View, onBack: () => void): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => {
    back.remove();
    Keyboard.dismiss();
  };
}
