import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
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
      {problem && (
        <Notice
          look="caution"
          icon="warning"
          text={t(`probe.problem.${problem.code}`, { name: problem.name ?? '' })}
        />
      )}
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
      <Screen key={radio} title={t('probe.title')} footer={footer}>
        <RadioBlocked block={radio} />
        <PairedProbe />
        <ProbeAccuracy />
        <ShareLogButton />
      </Screen>
    );
  }

  const searching = search !== 'idle';
  return (
    <Screen title={t('probe.title')} footer={footer}>
      {hasProbe && <PairedProbe />}
      {searching && <NearbyDevices />}
      {!hasProbe && !searching && (
        <EmptyState icon="thermostat" title={t('probe.first.title')} text={t('probe.first.text')} />
      )}
      {!searching && !trying && <ProbeAccuracy />}
      <ShareLogButton />
    </Screen>
  );
}
