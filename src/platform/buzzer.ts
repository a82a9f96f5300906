import * as Haptics from 'expo-haptics';

export interface Buzzer {
  light(): void;
  strong(): void;
  /** The cook pressed the probe's button without looking, and must look now. */
  attention(): void;
  done(): void;
}

// The banner is the alert. A phone that cannot buzz must not stop a reading.
const quietly = (buzz: () => Promise<void>) => () => void buzz().catch(() => {});

export const deviceBuzzer: Buzzer = {
  light: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  strong: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  attention: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  done: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
