import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

export interface Buzzer {
  light(): void;
  strong(): void;
  /** The cook pressed the probe's button without looking, and must look now. */
  attention(): void;
  done(): void;
}

// The banner is the alert. A phone that cannot buzz must not stop a reading.
const quietly = (buzz: () => Promise<void>) => () => void buzz().catch(() => {});

/** iOS has one length of buzz, and takes only the times between their starts. */
const TWO_LONG = Platform.OS === 'ios' ? [0, 600] : [0, 450, 150, 450];

export const deviceBuzzer: Buzzer = {
  light: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  // On Android no haptic effect reaches a third of the motor's strength, which is not felt through a glove.
  strong: () => Vibration.vibrate(TWO_LONG),
  attention: () => Vibration.vibrate(),
  done: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
