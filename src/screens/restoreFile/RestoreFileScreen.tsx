import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useChosenFile, type OfferedFile } from '../../hooks/useBackupFile';
import { FilePreview } from './FilePreview';
import { WorkProgress } from '../shared/backup/WorkProgress';

const TITLE = 'Restore from a file';

export const RestoreFileScreen = () => <RestoreFile />;

export function RestoreFile({ offered }: { offered?: OfferedFile }) {
  const choosing = useChosenFile(offered);
  if (choosing.outcome) return <FilePreview title={TITLE} preview={choosing.outcome} />;
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <WorkProgress label="Checking the file" work={choosing} />
          {choosing.error && <Notice look="alarm" text="Nothing was restored" detail={choosing.error} />}
          <Button label="Choose file" busy={choosing.busy} onPress={() => choosing.run(undefined)} />
        </>
      }
    >
      <EmptyState
        icon="settings-backup-restore"
        title="Choose a backup file"
        text="You will see what it holds before anything changes. A restore only adds what this device lacks, so it is safe to repeat."
      />
    </Screen>
  );
}
