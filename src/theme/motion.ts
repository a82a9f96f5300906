import { Easing } from 'react-native-reanimated';

/** Quick to start and slow to land, as in Material 3. */
const SETTLE = Easing.bezier(0.2, 0, 0, 1);

/** Timings for Reanimated, which skips them when the system asks for reduced motion. */
export const MOTION = {
  sheet: { duration: 220, easing: SETTLE },
  progress: { duration: 300, easing: SETTLE },
};

/** A filled button gives a little under the finger. Everything else only dims or lightens. */
export const PRESSED_IN = { opacity: 0.8, transform: [{ scale: 0.98 }] };
