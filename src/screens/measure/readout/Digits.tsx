import { Text, View } from 'react-native';

import { Words } from '../../../components/Words';
import { formatNumber, unitSign, type MilliC, type Unit } from '../../../domain/temperature';
import { useLayout } from '../../../theme/layout';
import { COLORS } from '../../../theme/tokens';

interface DigitsProps {
  value: MilliC | null;
  outOfRange: boolean;
  unit: Unit;
  failing: boolean;
}

export function Digits({ value, outOfRange, unit, failing }: DigitsProps) {
  const size = useLayout().short ? 68 : 88;
  // Fixed, as a browser would make the line taller for the small unit.
  const height = Math.ceil(size * 1.1);
  const tone = value === null ? 'faint' : failing ? 'fail' : 'ink';
  return (
    <View className="items-center justify-center" style={{ minHeight: height }}>
      {outOfRange ? (
        <Words testID="live-value" kind="headline" tone="caution">
          Out of range
        </Words>
      ) : (
        // Already larger than any text size, and five digits must fit the narrowest phone.
        <Words
          testID="live-value"
          kind="display"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size, lineHeight: height, height }}
        >
          {value === null ? '– –' : formatNumber(value, unit)}
          <Text
            allowFontScaling={false}
            className="font-strong"
            style={{ fontSize: size / 3, color: COLORS[tone] }}
          >
            {` ${unitSign(unit)}`}
          </Text>
        </Words>
      )}
    </View>
  );
}
