import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { useBackupStatus, useWaiting } from '../../../hooks/useBackup';

function Expired({ quiet }: { quiet?: boolean }) {
  const navigation = useNavigation();
  const waiting = useWaiting();
  return (
    <Notice
      look={quiet ? 'plain' : 'caution'}
      icon="cloud-off"
      text={quiet ? 'Backup stopped' : 'Backup has stopped'}
      detail={waiting && !quiet ? `${waiting} waiting` : undefined}
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

/** On Measure it is `quiet`, since the cook can go on. */
export function SignInAgainNotice({ quiet }: { quiet?: boolean }) {
  return useBackupStatus().signIn === 'expired' ? <Expired quiet={quiet} /> : null;
}
