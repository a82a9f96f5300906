import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useLayerStack } from '../../components/layers/Layer';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useOpenedChecklists } from '../../hooks/useChecklists';
import { useProfiles } from '../../hooks/useProfiles';
import { useReminders } from '../../hooks/useReminders';
import { BackupNotices } from './BackupNotices';
import { OnlyCopyNotice } from './OnlyCopyNotice';
import { ProfileCard } from './ProfileCard';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const profiles = useProfiles();
  useOpenedChecklists();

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
              onOpen={() => navigation.navigate('Measure', { profileId: profile.id })}
            />
          ))}
          <OnlyCopyNotice />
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
