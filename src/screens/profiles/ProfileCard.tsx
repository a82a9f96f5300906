import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { AppText } from '../../components/AppText';
import { dotted } from '../../domain/basics/text';
import { openFailCount } from '../../domain/day/agenda';
import { describeAgenda, describeKitchenTime, describeLastDay, describeLull } from '../../language/day';
import type { ProfileHeading } from '../../domain/profile/profile';
import { useAgenda, useLastWorkingDay } from '../../hooks/useDay';
import { useLinkState } from '../../hooks/useLink';
import { useDisplay } from '../../hooks/useSettings';

function TodayLine({ id, name, practice }: ProfileHeading) {
  const navigation = useNavigation();
  const display = useDisplay();
  const { t } = display;
  const [present, past] = [useAgenda(id), useLastWorkingDay(id)];
  const [agenda, error] = [present.data, present.error ?? past.error];
  const probeId = useLinkState(({ device }) => device?.identity);
  const lastDay = agenda && past.data && describeLastDay(past.data, agenda.now, display);
  const waiting = dotted(agenda && describeAgenda(agenda, t, probeId), lastDay);
  const failing = agenda && openFailCount(agenda) + agenda.failing.length > 0;
  // Practice is missed every day that nobody trains, and must not draw the eye from a real kitchen.
  const tone = practice ? 'muted' : failing ? 'fail' : waiting || error ? 'caution' : 'muted';
  const line = error
    ? t('day.waiting.notRead')
    : agenda && dotted(describeKitchenTime(agenda, display), waiting || describeLull(agenda, display));
  return (
    <Pressable
      testID="today-line"
      role="button"
      aria-label={[t('day.profiles.todayAt', { name }), line].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Today', { profileId: id })}
      className="min-h-12 flex-row items-center gap-3 rounded-b-row border-t border-divider py-1 pl-4 pr-5 active:bg-raised"
    >
      <Icon name="today" tone={tone} size={24} />
      <AppText kind="small" tone={tone} className="flex-1">
        {line}
      </AppText>
      <Icon name="chevron-right" tone="muted" size={24} />
    </Pressable>
  );
}

interface ProfileCardProps {
  profile: ProfileHeading & { readingCount: number; restoring: boolean };
  onOpen(): void;
}

export function ProfileCard({ profile, onOpen }: ProfileCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, location, practice, readingCount, restoring } = profile;
  return (
    <View className="rounded-row bg-card">
      <ListRow
        icon={practice ? 'school' : 'restaurant'}
        title={name}
        detail={dotted(
          practice && t('day.profiles.practiceOnly'),
          location,
          t('day.count.readings', { count: readingCount }),
          restoring && t('backup.unfinished.title'),
        )}
        onPress={onOpen}
        trailing={
          <IconButton
            icon="edit"
            label={t('day.profiles.edit', { name })}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: id })}
          />
        }
      />
      {!restoring && <TodayLine {...profile} />}
    </View>
  );
}
