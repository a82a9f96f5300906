import { useEffect } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isBlocked } from '../../domain/measuring/probe';
import { usePairing, useRealLink, useRealLinkState } from '../../hooks/usePairing';
import { FindButtons } from './FindButtons';
import { NearbyDevices } from './NearbyDevices';
import { PairedProbe } from './PairedProbe';
import { ProbeAccuracy } from './ProbeAccuracy';
import { RadioBlocked, RemedyButtons } from './RadioBlocked';
import { ShareLogButton } from './ShareLogButton';

export function PairProbeScreen({ navigation }: ScreenProps<'PairProbe'>) {
  const { pairing } = useRealLink();
  const { search, trying, paired, problem } = usePairing();
  const radio = useRealLinkState((link) => link.radio);
  const hasProbe = useRealLinkState((link) => link.device !== null);
  const done = useRealLinkState((link) => link.status === 'live') && paired;

  useEffect(() => pairing.open(), [pairing]);
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);

  const footer = (
    <>
      {!!problem && <Notice look="caution" icon="warning" text={problem} />}
      {isBlocked(radio) ? (
        <RemedyButtons block={radio} />
      ) : (
        <FindButtons look={hasProbe ? 'outline' : 'main'} />
      )}
    </>
  );

  if (isBlocked(radio)) {
    return (
      // The key starts it at the top, however far the list was scrolled.
      <Screen key={radio} title="Pair probe" footer={footer}>
        <RadioBlocked block={radio} />
        <PairedProbe />
        <ProbeAccuracy />
        <ShareLogButton />
      </Screen>
    );
  }

  const searching = search !== 'idle';
  return (
    <Screen title="Pair probe" footer={footer}>
      {hasProbe && <PairedProbe />}
      {searching && <NearbyDevices />}
      {!hasProbe && !searching && (
        <EmptyState
          icon="thermostat"
          title="Switch the probe on"
          text="Keep it close by and tap Find probe. It must not be connected to another phone."
        />
      )}
      {!searching && !trying && <ProbeAccuracy />}
      <ShareLogButton />
    </Screen>
  );
}
