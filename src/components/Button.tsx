import { Children, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useLayout } from '../theme/layout';
import { PRESSED_IN } from '../theme/motion';
import { COLORS, type Color } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Look = { frame: string; tone: Color };

const LOOKS = {
  main: { frame: 'bg-action', tone: 'onAction' },
  tonal: { frame: 'bg-tonal', tone: 'onTonal' },
  outline: { frame: 'border border-line', tone: 'ink' },
  quiet: { frame: '', tone: 'ink' },
  danger: { frame: 'bg-alarm', tone: 'onAlarm' },
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  /** A small second line, such as why it is disabled. */
  hint?: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For the one button that is pressed with gloves on. */
  large?: boolean;
  className?: string;
}

export function Button({
  label,
  hint,
  onPress,
  look = 'main',
  icon,
  disabled,
  busy,
  large,
  className = '',
}: ButtonProps) {
  const filled = look !== 'outline' && look !== 'quiet';
  const { frame, tone }: Look = disabled
    ? { frame: filled ? 'bg-control' : LOOKS[look].frame, tone: 'faint' }
    : LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`rounded-full ${filled ? '' : 'active:bg-raised'} ${className}`}
    >
      {({ pressed }) => (
        <View
          className={`grow flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${large ? 'min-h-16' : 'min-h-12'} ${frame}`}
          style={pressed && filled && PRESSED_IN}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={COLORS[tone]} />
          ) : (
            icon && <Icon name={icon} tone={tone} />
          )}
          <View className="shrink">
            <AppText
              kind={large ? 'lead' : look === 'main' ? 'title' : 'label'}
              tone={tone}
              className="text-center"
            >
              {label}
            </AppText>
            {!!hint && (
              <AppText kind="caption" className="text-center">
                ({hint})
              </AppText>
            )}
          </View>
        </View>
      )}
    </Pressable>
  );
}

/** Equal buttons side by side, or stacked when the text is too large for that. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { cramped } = useLayout();
  return (
    <View className={cramped ? 'gap-2' : 'flex-row gap-2'}>
      {Children.map(
        children,
        (child) => child && <View className={cramped ? '' : 'flex-1 justify-center'}>{child}</View>,
      )}
    </View>
  );
}
