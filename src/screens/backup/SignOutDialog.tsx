import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { counted } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useWaitingCount } from '../../hooks/useBackup';
import { useServices } from '../../hooks/useServices';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { backup } = useServices();
  const waiting = useWaitingCount();
  const signOut = useAction(() => backup.signOut().then(onClose));
  return (
    <ConfirmDialog
      title="Stop backing up?"
      confirmLabel="Sign out"
      busy={signOut.busy}
      onConfirm={signOut.run}
      onCancel={onClose}
    >
      {!!waiting && <Notice look="caution" text={`${counted(waiting, 'reading')} not backed up yet`} />}
      <Words tone="muted">The records stay on this phone, and the server keeps its copy.</Words>
      {signOut.error && <Notice look="alarm" text="Could not sign out" detail={signOut.error} />}
    </ConfirmDialog>
  );
}
