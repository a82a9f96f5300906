import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { useBackupStatus, useWaiting } from '../../../hooks/useBackup';

function Expired() {
  const navigation = useNavigation();
  const waiting = useWaiting();
  return (
    <Notice
      look="caution"
      icon="cloud-off"
      text="Backup has stopped"
      detail={waiting ? `${waiting} waiting` : undefined}
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

export function SignInAgainNotice() {
  return useBackupStatus().signIn === 'expired' ? <Expired /> : null;
}
