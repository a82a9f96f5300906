import { View } from 'react-native';

import { resultWord, type Result } from '../domain/limits';
import { useTextScale } from '../theme/textScale';
import { Words } from './Words';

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
      <Words kind="label" tone={result === 'F' ? 'onAction' : 'ink'}>
        {result}
      </Words>
    </View>
  );
}
