import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { counted } from '../../domain/text';
import { useBackupStatus, useWaitingCount } from '../../hooks/useBackup';

export function QueueState() {
  const { online, problem } = useBackupStatus();
  const waiting = useWaitingCount();
  if (waiting === undefined) return null;
  return (
    <>
      <ListRow
        icon={!online || problem ? 'cloud-off' : waiting ? 'cloud-queue' : 'cloud-done'}
        title={waiting ? `${counted(waiting, 'reading')} waiting` : 'No readings waiting'}
        detail={online ? undefined : 'No connection. Backup goes on when it returns.'}
      />
      {problem && <Notice look="caution" text="Backup failed, will retry" detail={problem} />}
    </>
  );
}
