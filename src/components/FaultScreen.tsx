import { useTranslation } from 'react-i18next';

import { describeError } from '../language/errors';
import { Button } from './Button';
import { FaultFrame } from './FaultFrame';
import { AppText } from './AppText';

interface FaultScreenProps {
  kind: 'crashed' | 'notOpened';
  error: unknown;
  onRetry(): void;
}

export function FaultScreen({ kind, error, onRetry }: FaultScreenProps) {
  const { t } = useTranslation();
  return (
    <FaultFrame title={t(`errors.fault.${kind}`)} text={describeError(error, t)}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      <AppText kind="small" tone="muted" className="text-center">
        {t('errors.fault.nothingLost')}
      </AppText>
    </FaultFrame>
  );
}
