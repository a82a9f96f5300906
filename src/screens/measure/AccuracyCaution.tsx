import { useState } from 'react';

import { Notice } from '../../components/Notice';
import { useLastAccuracyTest } from '../../hooks/useAccuracy';
import { useSideStep } from '../../hooks/useMeasuring';
import { CheckAccuracySheet } from '../shared/accuracy/CheckAccuracySheet';

/** Shows while the probe's fail stands. With a null, it speaks of typed values, and offers nothing. */
export function AccuracyCaution({ profileId, probeId }: { profileId: string; probeId: string | null }) {
  const last = useLastAccuracyTest(profileId, probeId);
  const [checking, setChecking] = useState(false);
  useSideStep(checking);
  return (
    <>
      {last?.failedIn && (
        <Notice
          testID="accuracy-caution"
          look="caution"
          text={`${last.typed ? last.thermometerName : 'This probe'} failed its accuracy check`}
          action={last.typed ? undefined : { label: 'Check accuracy', onPress: () => setChecking(true) }}
        />
      )}
      {checking && <CheckAccuracySheet profileId={profileId} onClose={() => setChecking(false)} />}
    </>
  );
}
