import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION } from '../theme/motion';
import { COLORS, type Color } from '../theme/tokens';
import { AppText } from './AppText';

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const percent = total > 0 ? Math.min(100, Math.floor((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <AppText kind="small" tone="muted">
        {label}
      </AppText>
      <ProgressBar share={percent / 100} />
    </View>
  );
}

/** How far along something is, from 0 to 1. Decoration only: the words beside it say the same. */
export function ProgressBar({ share, tone = 'ink' }: { share: number; tone?: Color }) {
  const percent = 100 * Math.min(1, Math.max(0, share || 0));
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, MOTION.progress) }));
  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-raised">
      <Animated.View style={[{ height: '100%', backgroundColor: COLORS[tone] }, filled]} />
    </View>
  );
}
