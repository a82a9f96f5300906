import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { AppText } from '../../../components/AppText';
import { useReadout } from '../../../hooks/useMeasuring';
import { useLayout } from '../../../theme/layout';

function lookOf({ sample, stable, seldom, creep, failing }: ReturnType<typeof useReadout>) {
  if (!sample) return { text: 'No value', icon: 'remove', tone: 'faint' } as const;
  if (creep === 'rising') return { text: 'Rising', icon: 'trending-up', tone: 'caution' } as const;
  if (creep === 'falling') return { text: 'Falling', icon: 'trending-down', tone: 'caution' } as const;
  // A tick, or green, would say that the food is fine.
  if (stable && failing) return { text: 'Stable', icon: null, tone: 'ink' } as const;
  if (stable) return { text: 'Stable', icon: 'check', tone: 'good' } as const;
  if (seldom) return { text: 'Too slow', icon: 'hourglass-empty', tone: 'caution' } as const;
  return { text: 'Settling', icon: 'more-horiz', tone: 'muted' } as const;
}

export function StabilityPill() {
  const { text, icon, tone } = lookOf(useReadout());
  const { textScale } = useLayout();
  return (
    <View
      testID="stability-pill"
      className="flex-row items-center justify-center gap-1 rounded-full bg-control px-2 py-1"
      style={{ minWidth: 36 + 62 * textScale }}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText testID="stability" kind="label" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}
