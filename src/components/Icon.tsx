import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { COLORS, type Color } from '../theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, tone = 'ink', size = 20 }: { name: IconName; tone?: Color; size?: number }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={COLORS[tone]} />;
}
