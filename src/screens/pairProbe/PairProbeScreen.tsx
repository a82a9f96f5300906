import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isBlocked } from '../../domain/measuring/probe';
import { usePairing, useLink, useLinkState } from '../../hooks/useLink';
import { useServices } from '../../hooks/useServices';
import { NearbyDevices } from './NearbyDevices';
import { PairedProbe } from './PairedProbe';
import { ProbeAccuracy } from './ProbeAccuracy';
import { RadioBlocked, RemedyButtons } from './RadioBlocked';

function FindButtons({ look }: { look: 'main' | 'outline' }) {
  const { t } = useTranslation();
  const { pairing } = useLink();
  const { search, trying } = usePairing();
  const [tried, setTried] = useState(false);
  const find = useMutation({ mutationFn: pairing.find, onSuccess: () => setTried(true) });
  if (search !== 'idle' || trying) return null;
  return (
    <>
      {tried && pairing.findsBy === 'chooser' && (
        <Button look="quiet" label={t('probe.showAll')} onPress={() => find.mutate(true)} />
      )}
      <Button
        look={look}
        icon="bluetooth-searching"
        label={t('probe.find')}
        busy={find.isPending}
        onPress={() => find.mutate(false)}
      />
    </>
  );
}

function ShareLogButton() {
  const { t } = useTranslation();
  const share = useMutation({ mutationFn: useServices().shareProbeLog });
  return (
    <>
      <Button
        look="quiet"
        icon="share"
        label={t('probe.log.share')}
        busy={share.isPending}
        onPress={share.mutate}
      />
      <ErrorNotice text={t('probe.log.notShared')} error={share.error} />
    </>
  );
}

export function PairProbeScreen({ navigation }: ScreenProps<'PairProbe'>) {
  const { t } = useTranslation();
  const { pairing } = useLink();
  const { search, trying, paired, problem } = usePairing();
  const radio = useLinkState((link) => link.radio);
  const hasProbe = useLinkState((link) => link.device !== null);
  const done = useLinkState((link) => link.status === 'live') && paired;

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

  const blocked = isBlocked(radio);
  const searching = !blocked && search !== 'idle';
  return (
    // The key starts a blocked screen at the top, however far the list was scrolled.
    <Screen key={blocked ? radio : 'usable'} title={t('probe.title')} footer={footer}>
      {blocked && <RadioBlocked block={radio} />}
      <PairedProbe />
      {searching && <NearbyDevices />}
      {!blocked && !hasProbe && !searching && (
        <EmptyState icon="thermostat" title={t('probe.first.title')} text={t('probe.first.text')} />
      )}
      {!searching && !trying && <ProbeAccuracy />}
      <ShareLogButton />
    </Screen>
  );
}
