import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { useLinkState } from '../../hooks/useLink';
import { useTasks } from '../../hooks/useMeasuring';
import { useLayout } from '../../theme/layout';

/** Opens Today, and counts what is waiting there. */
export function TodayChip({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A recheck is only an offer.
  const count = useTasks().filter(({ kind }) => kind !== 'recheck').length;
  return (
    <View testID="today" className="min-h-12 min-w-12 items-center justify-center">
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-control px-3 py-1">
        <Icon name="today" size={18} />
        {count > 0 && (
          <AppText role="img" aria-label={t('measuring.toDo.count', { count })} kind="label" tone="caution">
            {count}
          </AppText>
        )}
      </View>
      {/* It lies over the count, so that its name stays the same whatever that is. */}
      <Pressable
        role="button"
        aria-label={t('common.today')}
        onPress={() => navigation.navigate('Today', { profileId })}
        className="absolute inset-0 rounded-full active:bg-scrim"
      />
    </View>
  );
}

const LOOKS = {
  unpaired: { icon: 'bluetooth', tone: 'muted' },
  connecting: { icon: 'bluetooth-searching', tone: 'muted' },
  live: { icon: 'bluetooth-connected', tone: 'good' },
  lost: { icon: 'bluetooth-disabled', tone: 'caution' },
} as const;

export function ProbeChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useLinkState((link) => link.status);
  const { cramped } = useLayout();
  const { icon, tone } = LOOKS[status];
  return (
    <View className={cramped ? '-mr-2 shrink' : ''}>
      <Chip
        testID="probe-status"
        label={t(`probe.status.${status}`)}
        icon={cramped ? undefined : icon}
        tone={tone}
        onPress={() => navigation.navigate('PairProbe')}
      />
    </View>
  );
}
