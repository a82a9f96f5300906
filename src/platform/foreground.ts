import { AppState } from 'react-native';

export interface Foreground {
  /** Hears true on each return from the background, and false on each leaving. Returns the way to stop. */
  subscribe(listener: (inFront: boolean) => void): () => void;
}

export const appForeground: Foreground = {
  subscribe(listener) {
    let inFront = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a system prompt, with timers and Bluetooth still running.
      if (state === 'inactive' || (state === 'active') === inFront) return;
      inFront = !inFront;
      listener(inFront);
    });
    return () => subscription.remove();
  },
};
