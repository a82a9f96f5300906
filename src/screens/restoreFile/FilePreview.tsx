import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { counted } from '../../domain/basics/text';
import { useRestoreFile } from '../../hooks/useBackupFile';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDisplay } from '../../hooks/useSettings';
import { FiledProfileRow } from './FiledProfileRow';
import { RestoreEnd } from '../shared/backup/RestoreEnd';
import { SameKitchenDialog } from '../shared/backup/SameKitchenDialog';
import { WorkProgress } from '../shared/backup/WorkProgress';

type Choice = { unticked?: boolean; sameKitchen?: boolean };

const describeAdded = ({ readings, others }: { readings: number; others: number }) =>
  readings + others === 0
    ? 'This device already had everything in the file.'
    : `Added ${counted(readings, 'reading')} and ${counted(others, 'other change')}.`;

export function FilePreview({
  title,
  preview,
}: {
  title: string;
  preview: Parameters<typeof useRestoreFile>[0];
}) {
  const display = useDisplay();
  const restoring = useRestoreFile(preview);
  const guard = useLeaveGuard(restoring.busy);
  const [choices, setChoices] = useState<Choice[]>([]);

  if (restoring.outcome) {
    const restored = restoring.input!.map(({ profile }) => profile);
    const partial = restored.some((profile) => profile.partial);
    return (
      <RestoreEnd title={title} profileIds={restored.map(({ ids }) => ids[0]!)} finished>
        <Notice
          look={partial ? 'caution' : 'plain'}
          icon={partial ? undefined : 'check'}
          text={partial ? 'The file held only part of the record' : 'Restore finished'}
          detail={describeAdded(restoring.outcome)}
        />
      </RestoreEnd>
    );
  }

  const rows = preview.profiles.map((profile, place) => ({
    profile,
    ...choices[place],
    choose: (choice: Choice) => setChoices(Object.assign([...choices], { [place]: choice })),
  }));
  const chosen = rows.filter(({ unticked }) => !unticked);
  const asked = chosen.find(({ profile, sameKitchen }) => profile.namesake && sameKitchen === undefined);

  function start() {
    // A question that the last run outlived must not come back.
    guard.stay();
    restoring.run(chosen);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <WorkProgress label="Restoring" work={restoring} />
          {restoring.error && <Notice look="alarm" text="Nothing was restored" detail={restoring.error} />}
          <Button label="Restore" disabled={chosen.length === 0} busy={restoring.busy} onPress={start} />
        </>
      }
    >
      <AppText tone="muted">
        Saved {display.date(preview.head)} at {display.time(preview.head)}. Tick the profiles to restore.
      </AppText>
      {rows.map(({ choose, ...row }, place) => (
        <FiledProfileRow
          key={place}
          {...row}
          onToggle={() => !restoring.busy && choose({ unticked: !row.unticked })}
        />
      ))}
      {asked && (
        <SameKitchenDialog
          key={asked.profile.ids[0]}
          name={asked.profile.namesake!.name}
          location={asked.profile.location}
          source="file"
          preview={asked.profile.namesake!.preview}
          onAnswer={(sameKitchen) => asked.choose({ sameKitchen })}
          onDismiss={() => asked.choose({ unticked: true })}
        />
      )}
      {guard.asking && restoring.busy && (
        <ConfirmDialog
          title="Stop the restore?"
          text="Nothing from the file will be kept."
          confirmLabel="Leave"
          cancelLabel="Keep restoring"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
