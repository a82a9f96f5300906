import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Words } from '../../../components/Words';
import type { Creep } from '../../../domain/stability';
import { useLayout } from '../../../theme/layout';

interface StabilityPillProps {
  hasValue: boolean;
  stable: boolean;
  creep: Creep | null;
  failing: boolean;
}

function lookOf({ hasValue, stable, creep, failing }: StabilityPillProps) {
  if (!hasValue) return { text: 'No value', icon: 'remove', tone: 'faint' } as const;
  if (creep === 'rising') return { text: 'Rising', icon: 'trending-up', tone: 'caution' } as const;
  if (creep === 'falling') return { text: 'Falling', icon: 'trending-down', tone: 'caution' } as const;
  // Green would say that all is well.
  if (stable) return { text: 'Stable', icon: 'check', tone: failing ? 'ink' : 'good' } as const;
  return { text: 'Settling', icon: 'more-horiz', tone: 'muted' } as const;
}

export function StabilityPill(props: StabilityPillProps) {
  const { text, icon, tone } = lookOf(props);
  const { textScale } = useLayout();
  return (
    <View
      className="flex-row items-center justify-center gap-1 rounded-full bg-control px-2 py-1"
      style={{ minWidth: 36 + 62 * textScale }}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Words testID="stability" kind="label" tone={tone}>
        {text}
      </Words>
    </View>
  );
}
