import { useEffect } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isBlocked } from '../../domain/probe';
import { useAction } from '../../hooks/useAction';
import { usePairing, useRealLink, useRealLinkState } from '../../hooks/usePairing';
import { NearbyDevices } from './NearbyDevices';
import { PairedProbe } from './PairedProbe';
import { RadioBlocked, RemedyButtons } from './RadioBlocked';

export function PairProbeScreen({ navigation }: ScreenProps<'PairProbe'>) {
  const { pairing } = useRealLink();
  const { search, trying, paired, problem } = usePairing();
  const radio = useRealLinkState((link) => link.radio);
  const hasProbe = useRealLinkState((link) => link.device !== null);
  const done = useRealLinkState((link) => link.status === 'live') && paired;
  const find = useAction(pairing.find);

  useEffect(() => pairing.open(), [pairing]);
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);

  const searching = search !== 'idle';
  const findButtons = !searching && !trying && (
    <>
      {pairing.findsBy === 'chooser' && (
        <Button look="quiet" label="Not listed? Show all devices" onPress={() => find.run(true)} />
      )}
      <Button
        look={hasProbe ? 'outline' : 'main'}
        icon="bluetooth-searching"
        label="Find probe"
        busy={find.busy}
        onPress={find.run}
      />
    </>
  );

  return (
    <Screen
      title="Pair probe"
      footer={isBlocked(radio) ? <RemedyButtons block={radio} onFind={find.run} /> : findButtons}
    >
      {!!problem && <Notice look="caution" icon="warning" text={problem} />}
      {isBlocked(radio) && <RadioBlocked block={radio} />}
      {hasProbe && <PairedProbe />}
      {searching && <NearbyDevices />}
      {!isBlocked(radio) && !hasProbe && !searching && (
        <EmptyState
          icon="thermostat"
          title="Switch the probe on"
          text="Keep it close by and away from other phones that use it, then tap Find probe."
        />
      )}
    </Screen>
  );
}
