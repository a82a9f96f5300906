import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { AppText } from '../../components/AppText';
import { isBlocked, MOST_RETRIES, STATUS_WORDS, type LinkState } from '../../domain/measuring/probe';
import { formatTemperature, isInRange, type Unit } from '../../domain/basics/temperature';
import { usePairing, useRealLink, useRealLinkState } from '../../hooks/usePairing';
import { useSettings } from '../../hooks/useSettings';

const TONES = { unpaired: 'muted', connecting: 'muted', live: 'good', lost: 'caution' } as const;

function describeValue({ sample, retry }: LinkState, unit: Unit) {
  if (sample) return isInRange(sample.value) ? formatTemperature(sample.value, unit) : 'Out of range';
  return retry > 0 ? `Reconnecting, ${retry} of ${MOST_RETRIES}` : null;
}

function describeBattery({ percent, low }: NonNullable<LinkState['battery']>) {
  if (percent === null) return low ? 'Battery low' : 'Battery OK';
  return low ? `Battery low, ${percent}%` : `Battery ${percent}%`;
}

export function PairedProbe() {
  const { pairing, reconnect } = useRealLink();
  const state = useRealLinkState((link) => link);
  const { trying } = usePairing();
  const { unit } = useSettings();
  const toast = useToast();
  const [forgetting, setForgetting] = useState(false);
  const identify = useMutation({
    mutationFn: pairing.identify,
    onSuccess: (sent) => sent && toast('Watch for the probe’s light'),
  });

  const { device, status, battery, radio } = state;
  if (!device) return null;
  const value = describeValue(state, unit);
  const warning = state.fault ?? state.caution;

  return (
    <Section title={trying ? 'Pairing' : 'Your probe'}>
      <View className="gap-3 rounded-card bg-card p-4">
        <View className="gap-1">
          <AppText kind="title">{device.name}</AppText>
          <View className="flex-row flex-wrap gap-x-4">
            <AppText role="status" aria-live="polite" kind="title" tone={TONES[status]}>
              {STATUS_WORDS[status]}
            </AppText>
            {!!value && <AppText tone="muted">{value}</AppText>}
            {battery && (
              <AppText tone={battery.low ? 'caution' : 'muted'}>{describeBattery(battery)}</AppText>
            )}
          </View>
        </View>
        {!!warning && <Notice look="caution" text={warning} />}
        {status === 'lost' && !isBlocked(radio) && <Button label="Reconnect" onPress={reconnect} />}
        {!trying && (
          <ButtonRow>
            {state.canIdentify && (
              <Button
                look="outline"
                icon="flare"
                label="Identify"
                busy={identify.isPending}
                onPress={identify.mutate}
              />
            )}
            <Button look="outline" icon="link-off" label="Forget" onPress={() => setForgetting(true)} />
          </ButtonRow>
        )}
      </View>
      {forgetting && (
        <ConfirmDialog
          title="Forget this probe?"
          text={`The app will no longer connect to ${device.name}. Its readings stay.`}
          confirmLabel="Forget probe"
          danger
          onCancel={() => setForgetting(false)}
          onConfirm={() => {
            setForgetting(false);
            void pairing.forget();
          }}
        />
      )}
    </Section>
  );
}
