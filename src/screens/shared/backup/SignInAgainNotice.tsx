import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useBackupStatus, useWaiting } from '../../../hooks/useBackup';

function Expired({ quiet }: { quiet?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaiting();
  return (
    <Notice
      look={quiet ? 'plain' : 'caution'}
      icon="cloud-off"
      text={t('backup.queue.stopped')}
      detail={waiting && !quiet ? t('backup.queue.waiting', { counts: waiting }) : undefined}
      action={{ label: t('backup.signIn.again'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

/** On Measure it is `quiet`, since the cook can go on. */
export function SignInAgainNotice({ quiet }: { quiet?: boolean }) {
  return useBackupStatus().signIn === 'expired' ? <Expired quiet={quiet} /> : null;
}
