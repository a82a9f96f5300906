import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useServices();
  const { signIn, account, sending } = useBackupStatus();
  const [signingOut, setSigningOut] = useState(false);

  if (signIn === 'loading') return null;
  if (signIn === 'out' || !account) {
    return (
      <Section title={t('backup.title')}>
        <ListRow
          icon="cloud-upload"
          title={t('backup.signIn.button')}
          detail={t('backup.signIn.offer')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Section>
    );
  }
  return (
    <Section title={t('backup.title')}>
      <ListRow icon="account-circle" title={account.email} detail={account.server} />
      <SignInAgainNotice />
      {signIn === 'in' && (
        <>
          <QueueState />
          <ListRow
            icon="cloud-download"
            title={t('backup.restore.open')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      )}
      <ButtonRow>
        <Button look="outline" label={t('backup.signOut.button')} onPress={() => setSigningOut(true)} />
        {signIn === 'in' && (
          <Button
            look="outline"
            label={t('backup.queue.backUpNow')}
            busy={sending}
            onPress={backup.backUpNow}
          />
        )}
      </ButtonRow>
      <SameKitchenQuestion />
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Section>
  );
}
