import { useMutation } from '@tanstack/react-query';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useWaiting } from '../../hooks/useBackup';
import { useServices } from '../../hooks/useServices';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { backup } = useServices();
  const waiting = useWaiting();
  const signOut = useMutation({ mutationFn: backup.signOut, onSuccess: onClose });
  return (
    <ConfirmDialog
      title="Stop backing up?"
      confirmLabel="Sign out"
      busy={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {!!waiting && <Notice look="caution" text={`${waiting} not backed up yet`} />}
      <AppText tone="muted">The records stay on this phone, and the server keeps its copy.</AppText>
      <ErrorNotice text="Could not sign out" error={signOut.error} />
    </ConfirmDialog>
  );
}
