import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { AppText } from '../../../components/AppText';
import { useReadout, useSelection } from '../../../hooks/useMeasuring';
import { useLayout } from '../../../theme/layout';
import { TYPE_SCALE } from '../../../theme/tokens';

function lookOf({ stable, seldom, creep, failing }: ReturnType<typeof useReadout>) {
  if (creep === 'rising') return { word: 'rising', icon: 'trending-up', tone: 'caution' } as const;
  if (creep === 'falling') return { word: 'falling', icon: 'trending-down', tone: 'caution' } as const;
  // A tick, or green, would say that the food is fine.
  if (stable && failing) return { word: 'stable', icon: null, tone: 'ink' } as const;
  if (stable) return { word: 'stable', icon: 'check', tone: 'good' } as const;
  if (seldom) return { word: 'seldom', icon: 'hourglass-empty', tone: 'caution' } as const;
  return { word: 'settling', icon: 'more-horiz', tone: 'muted' } as const;
}

export function StabilityPill() {
  const { t } = useTranslation();
  const readout = useReadout();
  const { subject } = useSelection();
  const { word, icon, tone } = lookOf(readout);
  const { textScale } = useLayout();
  // With nothing to wait for it says nothing, but keeps its room.
  if (!readout.sample || !(subject ?? readout.stable))
    return <View style={{ height: 8 + TYPE_SCALE.small[1] * textScale }} />;
  return (
    <View
      testID="stability-pill"
      className="flex-row items-center justify-center gap-1 rounded-full bg-control px-2 py-1"
      style={{ minWidth: 36 + 62 * textScale }}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText testID="stability" kind="label" tone={tone}>
        {t(`measuring.stability.${word}`)}
      </AppText>
    </View>
  );
}
