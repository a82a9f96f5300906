import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { Color } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps extends Pick<PressableProps, 'testID' | 'role' | 'aria-label'> {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** Adds a border, for a background of the chip's own colour. */
  outlined?: boolean;
  tone?: Color;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A small pill with a full-size touch target. One that toggles has the role of a checkbox or a radio. */
export function Chip({
  label,
  onPress,
  selected,
  outlined,
  tone = 'ink',
  icon,
  trailingIcon,
  ...rest
}: ChipProps) {
  const ink = selected ? 'onAction' : tone;
  // A browser lets no button be "selected", and a phone knows no "current".
  const state = rest.role
    ? { 'aria-checked': !!selected }
    : { 'aria-current': selected, accessibilityState: { selected } };
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...state}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center active:opacity-70"
      {...rest}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 py-1 ${selected ? 'bg-action' : 'bg-control'} ${outlined ? 'border border-line' : ''}`}
      >
        {icon && <Icon name={icon} size={16} tone={ink} />}
        <AppText kind="label" tone={ink} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} tone={ink} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap, under one name for screen readers. */
export function Chips({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}

interface ToggleChipProps {
  label: string;
  on: boolean;
  /** Only one chip of its group can be on. */
  radio?: boolean;
  onPress(): void;
}

export function ToggleChip({ on, radio, ...chip }: ToggleChipProps) {
  return <Chip role={radio ? 'radio' : 'checkbox'} selected={on} {...chip} />;
}
