import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { useBackupStatus } from '../../../hooks/useBackup';
import { useRestoring } from '../../../hooks/useProfiles';
import { useServices } from '../../../hooks/useServices';
import { describeError } from '../../../language/errors';

/** For every screen that shows or judges a record, until all of it is on this phone. */
export function RestoringNotice({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const profile = useRestoring(profileId);
  const signedOut = useBackupStatus().signIn === 'out';
  const [asking, setAsking] = useState(false);
  const giveUp = useMutation({ mutationFn: backup.giveUpRestore, onSettled: () => setAsking(false) });
  if (!profile) return null;
  return (
    <>
      <Notice
        testID="restoring"
        look="caution"
        icon="settings-backup-restore"
        text="Restore not finished"
        detail={
          giveUp.error
            ? describeError(giveUp.error, t)
            : 'Some readings, checks and cooling batches are not on this phone yet.'
        }
        action={signedOut ? { label: 'End restore', onPress: () => setAsking(true) } : undefined}
      />
      {asking && (
        <ConfirmDialog
          title="Go on without the rest?"
          text="Checks whose readings are missing will show as missed. To get the rest, sign in to the backup in Settings, or restore a complete backup file."
          confirmLabel="Go on without it"
          onConfirm={() => giveUp.mutate(profile.ids)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
