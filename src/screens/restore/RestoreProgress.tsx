import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { AppText } from '../../components/AppText';
import { canRestoreFrom } from '../../domain/backup/signIn';
import type { BackedUpProfile } from '../../domain/backup/wire';
import { useAwakeScreen } from '../../hooks/useAwakeScreen';
import { useBackupStatus } from '../../hooks/useBackup';
import { useProfiles } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../language/errors';
import { RestoreEnd } from '../shared/backup/RestoreEnd';
import { RestoringNotice } from '../shared/backup/RestoringNotice';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';

const readingsIn = (profiles: { readingCount: number }[]) =>
  profiles.reduce((sum, { readingCount }) => sum + readingCount, 0);

export function RestoreProgress({ chosen }: { chosen: BackedUpProfile[] }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { problem, account } = useBackupStatus();
  const arrived = useProfiles().data?.filter(({ ids }) => chosen.some(({ id }) => ids.includes(id))) ?? [];
  const finished = arrived.length > 0 && !arrived.some(({ restoring }) => restoring);
  const stuck = arrived.find((one) => one.restoring && !canRestoreFrom(account, one.restoringFrom));
  // A year's readings take minutes, and a locked phone suspends the app.
  useAwakeScreen(!finished);

  return (
    <RestoreEnd title={t('backup.restore.title')} profileIds={chosen.map(({ id }) => id)} finished={finished}>
      {finished ? (
        <Notice icon="cloud-done" text={t('backup.restore.finished')} />
      ) : (
        <>
          <Progress
            label={t('backup.restore.progress')}
            done={readingsIn(arrived)}
            total={readingsIn(chosen)}
          />
          <AppText tone="muted">{t('backup.restore.canLeave')}</AppText>
          <SignInAgainNotice />
          {stuck && <RestoringNotice profileId={stuck.id} />}
          {!!problem && (
            <Notice
              look="caution"
              text={t('backup.restore.paused')}
              detail={describeError(problem, t)}
              action={{ label: t('backup.restore.tryNow'), onPress: backup.backUpNow }}
            />
          )}
        </>
      )}
      <View className="gap-2">
        {arrived.map(({ id, name, readingCount }) => (
          <ListRow key={id} title={name} detail={t('backup.restore.arrived', { count: readingCount })} />
        ))}
      </View>
    </RestoreEnd>
  );
}
