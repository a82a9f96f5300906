import { Text, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatNumber, formatTemperature, unitSign } from '../../../domain/basics/temperature';
import { useReadout } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { useLayout } from '../../../theme/layout';
import { COLORS } from '../../../theme/tokens';

/** The live value on one line, while To do has the screen. */
export function ReadoutLine() {
  const { sample, outOfRange } = useReadout();
  const { t, unit } = useDisplay();
  return (
    <AppText testID="live-value" kind="lead" tone={sample ? 'ink' : 'faint'} className="min-w-20 text-right">
      {outOfRange ? t('probe.outOfRange') : sample ? formatTemperature(sample.value, unit) : '– –'}
    </AppText>
  );
}

export function Digits() {
  const { sample, outOfRange, failing } = useReadout();
  const { t, unit } = useDisplay();
  const { short, twoPanes } = useLayout();
  const size = short ? 68 : twoPanes ? 128 : 88;
  // Fixed, as a browser would make the line taller for the small unit.
  const height = Math.ceil(size * 1.1);
  const tone = !sample ? 'faint' : failing ? 'fail' : 'ink';
  return (
    <View className="items-center justify-center" style={{ minHeight: height }}>
      {outOfRange ? (
        <AppText testID="live-value" kind="headline" tone="caution">
          {t('probe.outOfRange')}
        </AppText>
      ) : (
        // Already larger than any text size, and five digits must fit the narrowest phone.
        <AppText
          testID="live-value"
          kind="display"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size, lineHeight: height, height, letterSpacing: -size / 25 }}
        >
          {sample ? formatNumber(sample.value, unit) : '– –'}
          <Text
            allowFontScaling={false}
            className="font-strong"
            style={{ fontSize: size / 3, letterSpacing: 0, color: COLORS[tone] }}
          >
            {` ${unitSign(unit)}`}
          </Text>
        </AppText>
      )}
    </View>
  );
}
