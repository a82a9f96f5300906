import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useWaiting } from '../../hooks/useBackup';
import { useServices } from '../../hooks/useServices';

export function SignOutDialog({ onClose }: { onClose(): void }) {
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
