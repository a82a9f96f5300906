import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useBackupStatus, useWaiting } from '../../hooks/useBackup';
import { describeError } from '../../language/errors';

export function QueueState() {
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
