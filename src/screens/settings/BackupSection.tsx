import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useBackupStatus, useWaiting } from '../../hooks/useBackup';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../language/errors';
import { SameKitchenQuestion } from '../shared/backup/SameKitchenQuestion';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';

function QueueState() {
  const { t } = useTranslation();
  const { online, problem } = useBackupStatus();
  const waiting = useWaiting();
  if (waiting === undefined) return null;
  return (
    <>
      <ListRow
        icon={!online || problem ? 'cloud-off' : waiting ? 'cloud-queue' : 'cloud-done'}
        title={waiting ? t('backup.queue.waiting', { counts: waiting }) : t('backup.queue.empty')}
        detail={online ? undefined : t('backup.queue.offline')}
      />
      {!!problem && (
        <Notice look="caution" text={t('backup.queue.failed')} detail={describeError(problem, t)} />
      )}
    </>
  );
}

function SignOutDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const waiting = useWaiting();
  const signOut = useMutation({ mutationFn: backup.signOut, onSuccess: onClose });
  return (
    <ConfirmDialog
      title={t('backup.signOut.title')}
      confirmLabel={t('backup.signOut.button')}
      busy={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {!!waiting && <Notice look="caution" text={t('backup.signOut.waiting', { counts: waiting })} />}
      <AppText tone="muted">{t('backup.signOut.text')}</AppText>
      <ErrorNotice text={t('backup.signOut.failed')} error={signOut.error} />
    </ConfirmDialog>
  );
}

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
