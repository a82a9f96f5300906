import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useBackupStatus, useWaiting } from '../../hooks/useBackup';

export function QueueState() {
  const { online, problem } = useBackupStatus();
  const waiting = useWaiting();
  if (waiting === undefined) return null;
  return (
    <>
      <ListRow
        icon={!online || problem ? 'cloud-off' : waiting ? 'cloud-queue' : 'cloud-done'}
        title={`${waiting || 'Nothing'} waiting`}
        detail={online ? undefined : 'No connection. Backup goes on when it returns.'}
      />
      {problem && <Notice look="caution" text="Backup failed, will retry" detail={problem} />}
    </>
  );
}
