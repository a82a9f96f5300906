import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Result } from '../domain/basics/limits';
import { resultWord } from '../language/common';
import { useTextScale } from '../theme/textScale';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `doubted` adds a warning mark to its corner. */
export function ResultBadge({ result, doubted }: { result: Result; doubted?: boolean }) {
  const { t } = useTranslation();
  const size = 10 + 14 * useTextScale();
  return (
    <View
      accessible
      role="img"
      aria-label={resultWord(result, t)}
      className={`items-center justify-center rounded-full ${result === 'F' ? 'bg-fail' : 'bg-raised'}`}
      style={{ width: size, height: size }}
    >
      <AppText kind="label" tone={result === 'F' ? 'onAction' : 'ink'}>
        {result}
      </AppText>
      {doubted && (
        <View testID="doubt-mark" className="absolute -left-1.5 -top-2 rounded-full bg-card">
          <Icon name="error" size={size * 0.65} tone="caution" />
        </View>
      )}
    </View>
  );
}
