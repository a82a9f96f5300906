import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { AppText } from '../../components/AppText';
import { useCurrentDay, useLastAccuracyTest } from '../../hooks/useDay';
import { useSelection } from '../../hooks/useMeasuring';
import { useLinkState } from '../../hooks/useLink';
import { useProfiles } from '../../hooks/useProfiles';
import { useDisplay } from '../../hooks/useSettings';
import { describeStanding } from '../../language/accuracy';
import { AccuracyTestSheet } from '../shared/accuracy/AccuracyTestSheet';

/** The profiles that a test could be recorded in: the one that is open on Measure, or else any real one. */
function useRecordingProfiles() {
  const profiles = useProfiles().data ?? [];
  const measuring = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Measure'));
  const current = useSelection().profile;
  const open = profiles.filter(({ id }) => measuring && id === current?.id);
  return open.length > 0 ? open : profiles.filter(({ practice }) => !practice);
}

export function ProbeAccuracy() {
  const profiles = useRecordingProfiles();
  const [first, second] = profiles;
  const probeId = useLinkState(({ device }) => device?.identity ?? null);
  const last = useLastAccuracyTest(first?.id ?? '', probeId);
  const display = useDisplay();
  const { t } = display;
  const today = useCurrentDay();
  const [step, setStep] = useState<{ profileId?: string }>();
  const close = () => setStep(undefined);
  if (!first) return null;

  const never = probeId ? t('accuracy.neverChecked') : t('accuracy.anyThermometer');
  return (
    <>
      <View className="gap-2">
        <AppText kind="small" tone={last?.failedIn ? 'caution' : 'muted'} className="px-1">
          {probeId && last
            ? t('accuracy.standing', { standing: describeStanding(last, today, display) })
            : never}
        </AppText>
        <Button
          look="outline"
          icon="thermostat"
          label={t('accuracy.check')}
          onPress={() => setStep({ profileId: second ? undefined : first.id })}
        />
      </View>
      {step && !step.profileId && (
        <ChoiceSheet
          title={t('accuracy.whichProfile')}
          choices={profiles.map(({ id, name, location }) => ({ value: id, name, detail: location }))}
          chosen={step.profileId}
          onChoose={(profileId) => setStep({ profileId })}
          onDismiss={close}
        />
      )}
      {step?.profileId && <AccuracyTestSheet profileId={step.profileId} onClose={close} />}
    </>
  );
}
