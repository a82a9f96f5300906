import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useToast } from '../../components/useToast';
import { useLinkState } from '../../hooks/useMeasuring';

const LOOKS = {
  unpaired: { icon: 'bluetooth', tone: 'muted' },
  connecting: { icon: 'bluetooth-searching', tone: 'muted' },
  live: { icon: 'bluetooth-connected', tone: 'good' },
  lost: { icon: 'bluetooth-disabled', tone: 'caution' },
} as const;

export function ProbeChip({ practice }: { practice: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const status = useLinkState((link) => link.status);
  return (
    <Chip
      testID="probe-status"
      label={t(`probe.status.${status}`)}
      {...LOOKS[status]}
      onPress={() => (practice ? toast(t('measuring.practice.onlyProbe')) : navigation.navigate('PairProbe'))}
    />
  );
}
