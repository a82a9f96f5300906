import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import type { NearbyDevice } from '../../domain/measuring/probe';
import { usePairing, useRealLink } from '../../hooks/usePairing';
import { COLORS } from '../../theme/tokens';

function signalOf(rssi: number | null) {
  if (rssi === null) return { icon: 'signal-cellular-off', words: 'No signal' } as const;
  if (rssi >= -65) return { icon: 'signal-cellular-alt', words: `Strong signal, ${rssi} dBm` } as const;
  if (rssi >= -80) return { icon: 'signal-cellular-alt-2-bar', words: `Fair signal, ${rssi} dBm` } as const;
  return { icon: 'signal-cellular-alt-1-bar', words: `Weak signal, ${rssi} dBm` } as const;
}

export function NearbyDevices() {
  const { pairing } = useRealLink();
  const { nearby, search } = usePairing();
  const [showsOthers, setShowsOthers] = useState(false);
  const probes = nearby.filter(({ isProbe }) => isProbe);
  const others = nearby.filter(({ isProbe }) => !isProbe);

  const rowOf = ({ id, name, rssi }: NearbyDevice) => {
    const { icon, words } = signalOf(rssi);
    return <ListRow key={id} icon={icon} title={name} detail={words} onPress={() => pairing.pair(id)} />;
  };

  return (
    <>
      <Section title="Probes nearby">
        {probes.map(rowOf)}
        <View className="min-h-12 flex-row items-center gap-3 px-4">
          <ActivityIndicator aria-hidden color={COLORS.muted} />
          <AppText role="status" aria-live="polite" kind="small" tone="muted" className="flex-1">
            {search === 'waiting'
              ? 'The phone has paused the search. It goes on within half a minute.'
              : probes.length
                ? 'Tap your probe to connect.'
                : 'Searching. The probe must be on, and not connected to another phone.'}
          </AppText>
        </View>
      </Section>
      {others.length > 0 &&
        (showsOthers ? (
          <Section title="Other devices">{others.map(rowOf)}</Section>
        ) : (
          <Button look="quiet" label="Not listed? Show all devices" onPress={() => setShowsOthers(true)} />
        ))}
    </>
  );
}
