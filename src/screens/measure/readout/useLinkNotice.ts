import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { NoticeProps } from '../../../components/Notice';
import { isBlocked, MOST_RETRIES } from '../../../domain/measuring/probe';
import { useLink, useLinkState } from '../../../hooks/useMeasuring';

/** What stands between the cook and a storable value from the probe, with the way past it. */
export function useLinkNotice(onCheckUnit: () => void): NoticeProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useLink();
  const { status, radio, fault, retry, unitCheck } = useLinkState(
    useShallow(({ status, radio, fault, retry, unitCheck }) => ({ status, radio, fault, retry, unitCheck })),
  );
  const openPairing = () => navigation.navigate('PairProbe');
  const caution = { look: 'caution', icon: 'bluetooth-disabled' } as const;

  if (isBlocked(radio) && status !== 'live') {
    const action = {
      label: radio === 'unsupported' ? t('measuring.link.help') : t('measuring.link.fix'),
      onPress: openPairing,
    };
    return { ...caution, text: t(`probe.block.${radio}`), detail: t('measuring.link.manualWorks'), action };
  }
  if (status === 'unpaired') {
    return {
      icon: 'bluetooth',
      text: t('measuring.link.unpaired'),
      action: { label: t('measuring.link.pair'), onPress: openPairing },
    };
  }
  if (status === 'lost') {
    return {
      ...caution,
      text: fault ? t(`probe.fault.${fault}`) : t('measuring.link.lost'),
      detail: retry > 0 ? t('measuring.link.retrying', { retry, most: MOST_RETRIES }) : undefined,
      action: { label: t('measuring.link.reconnect'), onPress: link.reconnect },
    };
  }
  if (fault) return { look: 'caution', icon: 'warning', text: t(`probe.fault.${fault}`) };
  if (status === 'connecting') return { icon: 'bluetooth-searching', text: t('measuring.link.waiting') };
  if (unitCheck === 'settled') return null;
  return {
    look: 'caution',
    text: t(`measuring.unitCheck.${unitCheck}`),
    action: { label: t('measuring.unitCheck.open'), onPress: onCheckUnit },
  };
}
