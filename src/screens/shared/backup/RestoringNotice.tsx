import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { canRestoreFrom } from '../../../domain/backup/signIn';
import { useBackupStatus } from '../../../hooks/useBackup';
import { useRestoring } from '../../../hooks/useProfiles';
import { useServices } from '../../../hooks/useServices';
import { describeError } from '../../../language/errors';

/** For every screen that shows or judges a record, until all of it is on this phone. */
export function RestoringNotice({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const profile = useRestoring(profileId);
  const { signIn, account } = useBackupStatus();
  const [asking, setAsking] = useState(false);
  const giveUp = useMutation({ mutationFn: backup.giveUpRestore, onSettled: () => setAsking(false) });
  if (!profile) return null;
  const stuck = signIn === 'out' || (!!account && !canRestoreFrom(account, profile.restoringFrom));
  return (
    <>
      <Notice
        testID="restoring"
        look="caution"
        icon="settings-backup-restore"
        text={t('backup.unfinished.title')}
        detail={giveUp.error ? describeError(giveUp.error, t) : t('backup.unfinished.text')}
        action={stuck ? { label: t('backup.unfinished.end'), onPress: () => setAsking(true) } : undefined}
      />
      {asking && (
        <ConfirmDialog
          title={t('backup.unfinished.confirm.title')}
          text={t('backup.unfinished.confirm.text')}
          confirmLabel={t('backup.unfinished.confirm.button')}
          onConfirm={() => giveUp.mutate(profile.ids)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
