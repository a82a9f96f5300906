import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import { Pressable } from 'react-native';

/** What the user picks when a picker next opens. Null is a cancel. */
export const calendar = { answer: null as Date | null };

/** Only the date changes: the time of day is that of the value which the picker was given. */
function pick({ value, onValueChange }: AndroidNativeProps | IOSNativeProps) {
  if (!calendar.answer) return;
  const date = new Date(calendar.answer);
  date.setHours(value.getHours(), value.getMinutes());
  onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } }, date);
}

export const DateTimePickerAndroid = { open: pick };

export default function DateTimePicker(props: IOSNativeProps) {
  return <Pressable role="button" aria-label={props.accessibilityLabel} onPress={() => pick(props)} />;
}
