import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { AppText } from '../../components/AppText';
import type { BackedUpProfile } from '../../domain/backup/wire';
import { counted } from '../../domain/basics/text';
import { useAwakeScreen } from '../../hooks/useAwakeScreen';
import { useBackupStatus } from '../../hooks/useBackup';
import { useProfiles } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { RestoreEnd } from '../shared/backup/RestoreEnd';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';

const readingsIn = (profiles: { readingCount: number }[]) =>
  profiles.reduce((sum, { readingCount }) => sum + readingCount, 0);

export function RestoreProgress({ chosen }: { chosen: BackedUpProfile[] }) {
  const { backup } = useServices();
  const { problem } = useBackupStatus();
  const arrived = useProfiles().data?.filter(({ ids }) => chosen.some(({ id }) => ids.includes(id))) ?? [];
  const finished = arrived.length > 0 && !arrived.some(({ restoring }) => restoring);
  // A year's readings take minutes, and a locked phone suspends the app.
  useAwakeScreen(!finished);

  return (
    <RestoreEnd title="Restore" profileIds={chosen.map(({ id }) => id)} finished={finished}>
      {finished ? (
        <Notice icon="cloud-done" text="Restore finished" />
      ) : (
        <>
          <Progress label="Restoring readings" done={readingsIn(arrived)} total={readingsIn(chosen)} />
          <AppText tone="muted">
            You can leave this screen. The restore goes on while the app is open.
          </AppText>
          <SignInAgainNotice />
          {problem && (
            <Notice
              look="caution"
              text="Restore paused, will retry"
              detail={problem}
              action={{ label: 'Try now', onPress: backup.backUpNow }}
            />
          )}
        </>
      )}
      <View className="gap-2">
        {arrived.map(({ id, name, readingCount }) => (
          <ListRow key={id} title={name} detail={`${counted(readingCount, 'reading')} on this phone`} />
        ))}
      </View>
    </RestoreEnd>
  );
}
