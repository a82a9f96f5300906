import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screenReader.types';

export const deviceScreenReader: ScreenReader = {
  watch(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener, () => {});
    AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  },
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
};
