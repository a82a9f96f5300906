import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, type Color } from '../theme/tokens';

const KINDS = {
  display: 'text-display font-heavy',
  headline: 'text-headline font-heavy',
  lead: 'text-lead font-strong',
  title: 'text-body font-strong',
  body: 'text-body font-regular',
  label: 'text-small font-strong',
  small: 'text-small font-regular',
  caption: 'text-caption font-medium',
};

interface AppTextProps extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Color;
}

const keepUnitWithValue = (part: ReactNode) =>
  typeof part === 'string' ? part.replaceAll(' °', '\u00a0°') : part;

/** All text goes through here, because the typeface is not inherited on a phone. */
export function AppText({ kind = 'body', tone = 'ink', className = '', style, ...rest }: AppTextProps) {
  return (
    <Text
      className={`${KINDS[kind]} ${className}`}
      style={[{ color: COLORS[tone], fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    >
      {Children.map(rest.children, keepUnitWithValue)}
    </Text>
  );
}
