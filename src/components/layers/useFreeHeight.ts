import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height between the status bar and the keyboard or the bottom of the screen, and what the keyboard covers. */
export function useFreeHeight() {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  // A keyboard that is open already sends no further event.
  const [keyboard, setKeyboard] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));
  useEffect(() => {
    const show = (event: KeyboardEvent) => setKeyboard(event.endCoordinates);
    const hide = () => setKeyboard(undefined);
    // Only iOS tells beforehand.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // With "Prefer Cross-Fade Transitions", iOS can report 0 for a keyboard that covers nothing.
  const keyboardTop = keyboard?.screenY || height;
  return { freeHeight: keyboardTop - top, keyboardHeight: height - keyboardTop };
}
