import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useBackupStatus } from '../../hooks/useBackup';
import { useServices } from '../../hooks/useServices';
import { QueueState } from './QueueState';
import { SameKitchenQuestion } from '../shared/backup/SameKitchenQuestion';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';
import { SignOutDialog } from './SignOutDialog';

export function BackupSection() {
  const navigation = useNavigation();
  const { backup } = useServices();
  const { signIn, account, sending } = useBackupStatus();
  const [signingOut, setSigningOut] = useState(false);

  if (signIn === 'loading') return null;
  if (signIn === 'out' || !account) {
    return (
      <Section title="Cloud backup">
        <ListRow
          icon="cloud-upload"
          title="Sign in"
          detail="Keep a copy of this phone's records on your own server"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Section>
    );
  }
  return (
    <Section title="Cloud backup">
      <ListRow icon="account-circle" title={account.email} detail={account.server} />
      <SignInAgainNotice />
      {signIn === 'in' && (
        <>
          <QueueState />
          <ListRow
            icon="cloud-download"
            title="Restore from backup"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      )}
      <ButtonRow>
        <Button look="outline" label="Sign out" onPress={() => setSigningOut(true)} />
        {signIn === 'in' && (
          <Button look="outline" label="Back up now" busy={sending} onPress={backup.backUpNow} />
        )}
      </ButtonRow>
      <SameKitchenQuestion />
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Section>
  );
}
