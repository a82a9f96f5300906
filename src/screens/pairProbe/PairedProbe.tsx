import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { AppText } from '../../components/AppText';
import { isBlocked, MOST_RETRIES, type LinkState } from '../../domain/measuring/probe';
import { formatTemperature, isInRange } from '../../domain/basics/temperature';
import { usePairing, useLink, useLinkState } from '../../hooks/useLink';
import { useDisplay } from '../../hooks/useSettings';
import type { Display } from '../../language/display';

const TONES = { unpaired: 'muted', connecting: 'muted', live: 'good', lost: 'caution' } as const;

function describeValue({ sample, retry }: LinkState, { t, unit }: Display) {
  if (sample) return isInRange(sample.value) ? formatTemperature(sample.value, unit) : t('probe.outOfRange');
  return retry > 0 ? t('probe.reconnecting', { retry, most: MOST_RETRIES }) : null;
}

function describeBattery({ percent, low }: NonNullable<LinkState['battery']>, { t }: Display) {
  if (percent === null) return t(low ? 'probe.battery.low' : 'probe.battery.ok');
  return t(low ? 'probe.battery.lowAt' : 'probe.battery.at', { percent });
}

export function PairedProbe() {
  const { pairing, reconnect } = useLink();
  const state = useLinkState((link) => link);
  const { trying } = usePairing();
  const display = useDisplay();
  const { t } = display;
  const toast = useToast();
  const [forgetting, setForgetting] = useState(false);
  const identify = useMutation({
    mutationFn: pairing.identify,
    onSuccess: (sent) => sent && toast(t('probe.watchLight')),
  });

  const { device, status, battery, radio, fault, caution } = state;
  if (!device) return null;
  const value = describeValue(state, display);
  const warning = fault ? t(`probe.fault.${fault}`) : caution && t(`probe.caution.${caution}`);

  return (
    <Section title={trying ? t('probe.pairing') : t('probe.yours')}>
      <View className="gap-3 rounded-card bg-card p-4">
        <View className="gap-1">
          <AppText kind="title">{device.name}</AppText>
          <View className="flex-row flex-wrap gap-x-4">
            <AppText role="status" aria-live="polite" kind="title" tone={TONES[status]}>
              {t(`probe.status.${status}`)}
            </AppText>
            {!!value && <AppText tone="muted">{value}</AppText>}
            {battery && (
              <AppText tone={battery.low ? 'caution' : 'muted'}>{describeBattery(battery, display)}</AppText>
            )}
          </View>
        </View>
        {!!warning && <Notice look="caution" text={warning} />}
        {status === 'lost' && !isBlocked(radio) && (
          <Button label={t('probe.reconnect')} onPress={reconnect} />
        )}
        {!trying && (
          <ButtonRow>
            {state.identify && (
              <Button
                look="outline"
                label={t('probe.identify')}
                busy={identify.isPending}
                onPress={identify.mutate}
              />
            )}
            <Button look="outline" label={t('probe.forget.open')} onPress={() => setForgetting(true)} />
          </ButtonRow>
        )}
      </View>
      {forgetting && (
        <ConfirmDialog
          title={t('probe.forget.title')}
          text={t('probe.forget.text', { name: device.name })}
          confirmLabel={t('probe.forget.confirm')}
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
