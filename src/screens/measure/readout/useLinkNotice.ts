import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import type { NoticeProps } from '../../../components/Notice';
import { BLOCK_WORDS, isBlocked, MOST_RETRIES } from '../../../domain/measuring/probe';
import { useLink, useLinkState } from '../../../hooks/useMeasuring';

/** What stands between the cook and a storable value from the probe, with the way past it. */
export function useLinkNotice(onCheckUnit: () => void): NoticeProps | null {
  const navigation = useNavigation();
  const link = useLink();
  const { status, radio, fault, retry, unitCheck } = useLinkState(
    useShallow(({ status, radio, fault, retry, unitCheck }) => ({ status, radio, fault, retry, unitCheck })),
  );
  const openPairing = () => navigation.navigate('PairProbe');
  const caution = { look: 'caution', icon: 'bluetooth-disabled' } as const;

  if (isBlocked(radio) && status !== 'live') {
    const action = { label: radio === 'unsupported' ? 'Help' : 'Fix', onPress: openPairing };
    return { ...caution, text: BLOCK_WORDS[radio], detail: 'Manual entry still works', action };
  }
  if (status === 'unpaired') {
    return { icon: 'bluetooth', text: 'No probe yet', action: { label: 'Pair probe', onPress: openPairing } };
  }
  if (status === 'lost') {
    return {
      ...caution,
      text: fault ?? 'Probe lost',
      detail: retry > 0 ? `Reconnecting, ${retry} of ${MOST_RETRIES}` : undefined,
      action: { label: 'Reconnect', onPress: link.reconnect },
    };
  }
  if (fault) return { look: 'caution', icon: 'warning', text: fault };
  if (status === 'connecting') return { icon: 'bluetooth-searching', text: 'Waiting for the probe' };
  if (unitCheck === 'settled') return null;
  return {
    look: 'caution',
    text: unitCheck === 'needed' ? 'Check this probe before storing' : 'Set the probe to °C to store from it',
    action: { label: 'Check', onPress: onCheckUnit },
  };
}
