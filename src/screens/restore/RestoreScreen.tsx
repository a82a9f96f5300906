import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import type { BackedUpProfile } from '../../domain/backup/wire';
import { failedAs } from '../../domain/backup/syncApi';
import { dotted } from '../../domain/basics/text';
import { stampOf } from '../../domain/basics/time';
import { useBackedUpProfiles, useBackupStatus } from '../../hooks/useBackup';
import { useProfiles } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { RestoreProgress } from './RestoreProgress';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';

export function RestoreScreen() {
  const { backup } = useServices();
  const { signIn } = useBackupStatus();
  const display = useDisplay();
  const { t } = display;
  const listed = useBackedUpProfiles();
  const own = useProfiles().data?.flatMap(({ ids }) => ids);
  const restore = useMutation({ mutationFn: backup.restore });
  // Nothing starts ticked: an account may hold other kitchens' profiles.
  const [ticked, setTicked] = useState<Record<string, boolean>>({});

  if (restore.isSuccess) return <RestoreProgress chosen={restore.variables} />;
  if (signIn === 'expired') {
    return (
      <Screen title={t('backup.restore.title')}>
        <SignInAgainNotice />
      </Screen>
    );
  }
  if (!listed.data) return <PendingScreen title={t('backup.restore.title')} query={listed} />;
  if (listed.data.length === 0) {
    return (
      <Screen title={t('backup.restore.title')}>
        <EmptyState
          icon="cloud-queue"
          title={t('backup.restore.empty.title')}
          text={t('backup.restore.empty.text')}
        />
      </Screen>
    );
  }

  const describe = ({ id, location, readingCount, lastReadingAt }: BackedUpProfile) =>
    dotted(
      location,
      t('backup.counts.readings', { count: readingCount }),
      lastReadingAt &&
        t('backup.restore.lastReading', { date: display.date(stampOf(new Date(lastReadingAt))) }),
      own?.includes(id) && t('backup.restore.here'),
    );

  const chosen = listed.data.filter(({ id }) => ticked[id]);
  const footer = (
    <>
      {/* A lost sign-in has its own notice, which goes with the next sign-in. */}
      {restore.error && !failedAs('unauthorized', restore.error) && (
        <ErrorNotice text={t('backup.restore.failed')} error={restore.error} />
      )}
      <Button
        label={t('backup.restore.button')}
        disabled={chosen.length === 0}
        busy={restore.isPending}
        onPress={() => restore.mutate(chosen)}
      />
    </>
  );
  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      <AppText tone="muted">{t('backup.restore.help')}</AppText>
      <View className="gap-2">
        {listed.data.map((profile) => (
          <ListRow
            key={profile.id}
            title={profile.name}
            detail={describe(profile)}
            choice={{ role: 'checkbox', checked: !!ticked[profile.id] }}
            onPress={() => restore.isPending || setTicked({ ...ticked, [profile.id]: !ticked[profile.id] })}
          />
        ))}
      </View>
    </Screen>
  );
}
