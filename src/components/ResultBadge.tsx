import { View } from 'react-native';

import { resultWord, type Result } from '../domain/basics/limits';
import { useTextScale } from '../theme/textScale';
import { AppText } from './AppText';

export function ResultBadge({ result }: { result: Result }) {
  const size = 14 + 14 * useTextScale();
  return (
    <View
      accessible
      role="img"
      aria-label={resultWord(result)}
      className={`items-center justify-center rounded-full ${result === 'F' ? 'bg-fail' : 'bg-raised'}`}
      style={{ width: size, height: size }}
    >
      <AppText kind="label" tone={result === 'F' ? 'onAction' : 'ink'}>
        {result}
      </AppText>
    </View>
  );
}
