import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, FONTS, TYPE_SCALE } from '../theme/tokens';
import { INPUT_TEXT_SCALE, SIGNED_KEYPAD } from './inputs';
import { useAnnounced } from './useAnnounced';
import { AppText } from './AppText';

interface FieldProps extends Omit<TextInputProps, 'style' | 'className' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The placeholder says it all. The label is still the field's name for screen readers. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Stands inside the field, after the text: a unit or a counter. */
  suffix?: ReactNode;
  /** Gets a keypad with a minus. */
  number?: boolean;
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, hint, suffix, number, large, ...input }: FieldProps) {
  useAnnounced(error);
  const [focused, setFocused] = useState(false);
  const [size] = TYPE_SCALE[large ? 'display' : 'body'];
  const fontSize = size * INPUT_TEXT_SCALE;
  return (
    <View className="gap-1">
      {!hideLabel && (
        <AppText aria-hidden kind="label" tone="muted" className="px-1">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center rounded-field border bg-sunken ${error ? 'border-fail' : focused ? 'border-action' : 'border-line'}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.faint}
          selectionColor={COLORS.faint}
          keyboardAppearance="dark"
          {...(number && { keyboardType: SIGNED_KEYPAD, autoCorrect: false, autoComplete: 'off' })}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            maxHeight: fontSize * 9,
            paddingHorizontal: 16,
            paddingVertical: 12,
            outlineWidth: 0,
            outlineStyle: 'solid',
            color: COLORS.ink,
            fontFamily: large ? FONTS.heavy : FONTS.regular,
            fontSize,
          }}
        />
        {suffix && <View className="pr-4">{suffix}</View>}
      </View>
      {!!(error ?? hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          kind="small"
          tone={error ? 'fail' : 'muted'}
          className="px-1"
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}
