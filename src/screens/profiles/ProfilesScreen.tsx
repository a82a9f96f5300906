import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { IconButton } from '../../components/IconButton';
import { useLayerStack } from '../../components/layers/Layer';
import { ListRow } from '../../components/ListRow';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useOpenedChecklists } from '../../hooks/useChecklists';
import { useProfiles } from '../../hooks/useProfiles';
import { useReminders } from '../../hooks/useReminders';
import { useServices } from '../../hooks/useServices';
import { BackupNotices } from './BackupNotices';
import { OnlyCopyNotice } from './OnlyCopyNotice';
import { ProfileCard } from './ProfileCard';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const services = useServices();
  const profiles = useProfiles();
  useOpenedChecklists();

  const measure = (profileId: string) => navigation.navigate('Measure', { profileId });
  const practise = useMutation({ mutationFn: () => services.profiles.openPractice(t), onSuccess: measure });

  return (
    <Screen
      home
      title={t('day.profiles.title')}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <ButtonRow>
          <Button
            look="outline"
            label={t('day.profiles.new')}
            onPress={() => navigation.navigate('ProfileEditor', {})}
          />
          <Button label={t('day.profiles.import')} onPress={() => navigation.navigate('ImportChecklist')} />
        </ButtonRow>
      }
    >
      <Reminders />
      <BackupNotices />
      <ErrorNotice text={t('day.profiles.practice.failed')} error={practise.error} />
      {!profiles.data ? (
        <Pending query={profiles} />
      ) : (
        <View className="grow gap-2">
          {profiles.data.length === 0 && (
            <EmptyState
              icon="thermostat"
              title={t('day.profiles.none')}
              text={t('day.profiles.howToStart')}
            />
          )}
          {profiles.data.map((profile) => (
            <ProfileCard
              key={profile.id}
              profile={profile}
              onOpen={() => (profile.practice ? practise.mutate() : measure(profile.id))}
            />
          ))}
          <OnlyCopyNotice />
          {!profiles.data.some(({ practice }) => practice) && (
            <View className="mt-auto pt-4">
              {profiles.data.some(({ readingCount }) => readingCount > 0) ? (
                <Button look="quiet" label={t('day.profiles.practice.start')} onPress={practise.mutate} />
              ) : (
                <ListRow
                  icon="school"
                  title={t('day.profiles.practice.start')}
                  detail={t('day.profiles.practice.detail')}
                  onPress={practise.mutate}
                />
              )}
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

/** Draws nothing. It is a separate component, so that Profiles does not render again each time a sheet opens. */
function Reminders() {
  useReminders(useLayerStack(({ layers }) => layers.size > 0));
  return null;
}
