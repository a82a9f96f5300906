import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import type { NearbyDevice } from '../../domain/measuring/probe';
import { usePairing, useLink } from '../../hooks/useLink';
import { COLORS } from '../../theme/tokens';

const SIGNAL_ICONS = {
  none: 'signal-cellular-off',
  strong: 'signal-cellular-alt',
  fair: 'signal-cellular-alt-2-bar',
  weak: 'signal-cellular-alt-1-bar',
} as const;

function signalOf(rssi: number | null) {
  if (rssi === null) return 'none';
  return rssi >= -65 ? 'strong' : rssi >= -80 ? 'fair' : 'weak';
}

export function NearbyDevices() {
  const { t } = useTranslation();
  const { pairing } = useLink();
  const { nearby, search } = usePairing();
  const [showsOthers, setShowsOthers] = useState(false);
  const probes = nearby.filter(({ isProbe }) => isProbe);
  const others = nearby.filter(({ isProbe }) => !isProbe);

  const rowOf = ({ id, name, rssi }: NearbyDevice) => {
    const signal = signalOf(rssi);
    return (
      <ListRow
        key={id}
        icon={SIGNAL_ICONS[signal]}
        title={name}
        detail={t(`probe.signal.${signal}`, { rssi: String(rssi) })}
        onPress={() => pairing.pair(id)}
      />
    );
  };

  return (
    <>
      <Section title={t('probe.nearby.probes')}>
        {probes.map(rowOf)}
        <View className="min-h-12 flex-row items-center gap-3 px-4">
          <ActivityIndicator aria-hidden color={COLORS.muted} />
          <AppText role="status" aria-live="polite" kind="small" tone="muted" className="flex-1">
            {search === 'waiting'
              ? t('probe.nearby.paused')
              : probes.length
                ? t('probe.nearby.found')
                : t('probe.nearby.searching')}
          </AppText>
        </View>
      </Section>
      {others.length > 0 &&
        (showsOthers ? (
          <Section title={t('probe.nearby.others')}>{others.map(rowOf)}</Section>
        ) : (
          <Button look="quiet" label={t('probe.showAll')} onPress={() => setShowsOthers(true)} />
        ))}
    </>
  );
}
