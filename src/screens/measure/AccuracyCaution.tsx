import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLastAccuracyTest } from '../../hooks/useAccuracy';
import { useSideStep } from '../../hooks/useMeasuring';
import { CheckAccuracySheet } from '../shared/accuracy/CheckAccuracySheet';

/** Shows while the probe's fail stands. With a null, it speaks of typed values, and offers nothing. */
export function AccuracyCaution({ profileId, probeId }: { profileId: string; probeId: string | null }) {
  const { t } = useTranslation();
  const last = useLastAccuracyTest(profileId, probeId);
  const [checking, setChecking] = useState(false);
  useSideStep(checking);
  return (
    <>
      {last?.failedIn && (
        <Notice
          testID="accuracy-caution"
          look="caution"
          text={
            last.typed
              ? t('measuring.accuracy.typedFailed', { name: last.thermometerName })
              : t('measuring.accuracy.probeFailed')
          }
          action={
            last.typed
              ? undefined
              : { label: t('measuring.accuracy.check'), onPress: () => setChecking(true) }
          }
        />
      )}
      {checking && <CheckAccuracySheet profileId={profileId} onClose={() => setChecking(false)} />}
    </>
  );
}
