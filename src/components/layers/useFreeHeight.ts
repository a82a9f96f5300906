import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height between the status bar and the keyboard, or the bottom of the screen when it is closed. */
export function useFreeHeight() {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', (event) =>
      setKeyboardTop(event.endCoordinates.screenY),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return { freeHeight: (keyboardTop ?? height) - top, keyboardOpen: keyboardTop !== null };
}
