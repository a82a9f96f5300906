import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useChosenFile, type OfferedFile } from '../../../hooks/useBackupFile';
import { FilePreview } from './FilePreview';
import { WorkProgress } from './WorkProgress';

export const RestoreFileScreen = () => <RestoreFile />;

export function RestoreFile({ offered }: { offered?: OfferedFile }) {
  const { t } = useTranslation();
  const choosing = useChosenFile(offered);
  if (choosing.outcome) return <FilePreview preview={choosing.outcome} />;
  return (
    <Screen
      title={t('backup.restoreFile.title')}
      footer={
        <>
          <WorkProgress label={t('backup.restoreFile.checking')} work={choosing} />
          <ErrorNotice text={t('backup.restoreFile.failed')} error={choosing.error} />
          <Button
            label={t('backup.restoreFile.choose')}
            busy={choosing.busy}
            onPress={() => choosing.run(undefined)}
          />
        </>
      }
    >
      <EmptyState
        icon="settings-backup-restore"
        title={t('backup.restoreFile.empty.title')}
        text={t('backup.restoreFile.empty.text')}
      />
    </Screen>
  );
}
