import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { counted } from '../../domain/text';
import { useBackupStatus, useWaitingCount } from '../../hooks/useBackup';

function Expired() {
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  return (
    <Notice
      look="caution"
      icon="cloud-off"
      text="Backup has stopped"
      detail={waiting ? `${counted(waiting, 'reading')} waiting` : undefined}
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

export function SignInAgainNotice() {
  return useBackupStatus().signIn === 'expired' ? <Expired /> : null;
}
