import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Notice } from '../../../components/Notice';
import { isBlocked, MOST_RETRIES } from '../../../domain/measuring/probe';
import { useLink, useLinkState } from '../../../hooks/useLink';
import { UnitCheck } from './UnitCheck';

/** What stops the probe from giving a value to store, and what to tap. `brief` leaves out what the header says. */
export function LinkNotice({ brief }: { brief?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useLink();
  const { status, radio, fault, retry, unitCheck } = useLinkState(
    useShallow(({ status, radio, fault, retry, unitCheck }) => ({ status, radio, fault, retry, unitCheck })),
  );
  const pair = { label: t('measuring.link.pair'), onPress: () => navigation.navigate('PairProbe') };

  if (isBlocked(radio) && status !== 'live')
    return (
      <Notice
        look="caution"
        icon="bluetooth-disabled"
        text={t(`probe.block.${radio}`)}
        detail={t('measuring.link.manualWorks')}
        action={{ ...pair, label: t(radio === 'unsupported' ? 'measuring.link.help' : 'measuring.link.fix') }}
      />
    );
  if (status === 'lost')
    return (
      <Notice
        look="caution"
        icon="bluetooth-disabled"
        text={fault ? t(`probe.fault.${fault}`) : t('measuring.link.lost')}
        detail={retry > 0 ? t('measuring.link.retrying', { retry, most: MOST_RETRIES }) : undefined}
        action={fault === 'pairAgain' ? pair : { label: t('probe.reconnect'), onPress: link.reconnect }}
      />
    );
  if (fault) return <Notice look="caution" icon="warning" text={t(`probe.fault.${fault}`)} />;
  if (status === 'live') return unitCheck !== 'settled' && <UnitCheck state={unitCheck} />;
  if (brief) return null;
  if (status === 'connecting')
    return <Notice icon="bluetooth-searching" text={t('measuring.link.waiting')} />;
  return <Notice icon="bluetooth" text={t('measuring.link.unpaired')} action={pair} />;
}
