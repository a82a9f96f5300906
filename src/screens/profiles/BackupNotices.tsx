import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useBackupStatus, useWaiting } from '../../hooks/useBackup';
import { useProfiles } from '../../hooks/useProfiles';
import { LimitNews } from '../shared/backup/LimitNews';
import { SameKitchenQuestion } from '../shared/backup/SameKitchenQuestion';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';

function StalledNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaiting();
  return (
    <Notice
      look="caution"
      icon="cloud-off"
      text={t('backup.queue.stalled')}
      detail={waiting && t('backup.queue.waiting', { counts: waiting })}
      action={{ label: t('backup.seeWhy'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}

/** What Profiles says of the backup and of other phones. Most days that is nothing. */
export function BackupNotices() {
  const { stalled } = useBackupStatus();
  const profiles = useProfiles().data?.filter(({ practice }) => !practice);
  return (
    <>
      <SignInAgainNotice />
      {stalled && <StalledNotice />}
      {profiles?.map(({ id, name }) => (
        <LimitNews key={id} profileId={id} name={name} />
      ))}
      <SameKitchenQuestion />
    </>
  );
}
