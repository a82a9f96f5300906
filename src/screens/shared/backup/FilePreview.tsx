import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { AppText } from '../../../components/AppText';
import { useRestoreFile } from '../../../hooks/useBackupFile';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useDisplay } from '../../../hooks/useSettings';
import { describeEntries } from '../../../language/backup';
import { FiledProfileRow } from './FiledProfileRow';
import { RestoreEnd } from './RestoreEnd';
import { SameKitchenDialog } from './SameKitchenDialog';
import { WorkProgress } from './WorkProgress';

type Choice = { unticked?: boolean; sameKitchen?: boolean };

export function FilePreview({ preview }: { preview: Parameters<typeof useRestoreFile>[0] }) {
  const display = useDisplay();
  const { t } = display;
  const title = t('backup.restoreFile.title');
  const restoring = useRestoreFile(preview);
  const guard = useLeaveGuard(restoring.busy);
  const [choices, setChoices] = useState<Choice[]>([]);

  if (restoring.outcome) {
    const restored = restoring.input!.map(({ profile }) => profile);
    const counts = describeEntries(restoring.outcome, t);
    const partial = restored.some((profile) => profile.partial);
    return (
      <RestoreEnd title={title} profileIds={restored.map(({ ids }) => ids[0]!)} finished>
        <Notice
          look={partial ? 'caution' : 'plain'}
          icon={partial ? undefined : 'check'}
          text={partial ? t('backup.restoreFile.wasPartial') : t('backup.restore.finished')}
          detail={counts ? t('backup.restoreFile.added', { counts }) : t('backup.restoreFile.addedNothing')}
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
          <WorkProgress label={t('backup.restoreFile.progress')} work={restoring} />
          <ErrorNotice text={t('backup.restoreFile.failed')} error={restoring.error} />
          <Button
            label={t('backup.restore.button')}
            disabled={chosen.length === 0}
            busy={restoring.busy}
            onPress={start}
          />
        </>
      }
    >
      <AppText tone="muted">
        {t('backup.restoreFile.help', { date: display.date(preview.head), time: display.time(preview.head) })}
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
          profile={{ ...asked.profile, name: asked.profile.namesake!.name }}
          source="file"
          preview={asked.profile.namesake!.preview}
          onAnswer={(sameKitchen) => asked.choose({ sameKitchen })}
          onDismiss={() => asked.choose({ unticked: true })}
        />
      )}
      {guard.asking && restoring.busy && (
        <ConfirmDialog
          title={t('backup.restoreFile.leave.title')}
          text={t('backup.restoreFile.leave.text')}
          confirmLabel={t('backup.restoreFile.leave.confirm')}
          cancelLabel={t('backup.restoreFile.leave.keep')}
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
