import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useOpenedChecklists } from '../../hooks/useOpenedChecklists';
import { useProfiles } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { BackupNotices } from './BackupNotices';
import { OnlyCopyNotice } from './OnlyCopyNotice';
import { ProfileCard } from './ProfileCard';
import { Reminders } from './Reminders';

const PRACTICE = 'Try the practice probe';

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
      title="Profiles"
      actions={
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
      footer={
        <ButtonRow>
          <Button
            look="outline"
            label="New profile"
            onPress={() => navigation.navigate('ProfileEditor', {})}
          />
          <Button label="Import checklist" onPress={() => navigation.navigate('ImportChecklist')} />
        </ButtonRow>
      }
    >
      <Reminders />
      <BackupNotices />
      <ErrorNotice text="Could not start practice" error={practise.error} />
      {!profiles.data ? (
        <Pending query={profiles} />
      ) : (
        <View className="grow gap-2">
          {profiles.data.length === 0 && (
            <EmptyState
              icon="thermostat"
              title="No profiles yet"
              text="A profile holds one kitchen's users, foods and limits. Import its checklist, or make a new one. A backup is restored under Settings."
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
                <Button look="quiet" label={PRACTICE} onPress={practise.mutate} />
              ) : (
                <ListRow
                  icon="school"
                  title={PRACTICE}
                  detail="Learn the app with no hardware"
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
