import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { counted } from '../../domain/text';
import { useBackedUpProfiles, useBackupStatus, useRestore } from '../../hooks/useBackup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfiles } from '../../hooks/useProfiles';
import { RestoreOutcome } from './RestoreOutcome';
import { SignInAgainNotice } from './SignInAgainNotice';

const TITLE = 'Restore';

/** The number shows up a restore that was cut short. */
const describeOwn = (count?: number) => count !== undefined && `${counted(count, 'reading')} on this phone`;

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { signIn } = useBackupStatus();
  const listed = useBackedUpProfiles();
  const restore = useRestore();
  const guard = useLeaveGuard(restore.busy);
  const ownCounts = new Map(useProfiles().data?.map(({ id, readingCount }) => [id, readingCount]));
  // Nothing starts ticked: an account may hold other kitchens' profiles.
  const [ticked, setTicked] = useState<Record<string, boolean>>({});

  const chosen = listed.data?.filter(({ id }) => ticked[id]) ?? [];
  function start() {
    // A question that the last run outlived must not come back.
    guard.stay();
    restore.run(chosen);
  }

  if (restore.outcome) {
    const finish = () => navigation.popTo('Profiles');
    return <RestoreOutcome title={TITLE} {...restore.outcome} onResume={start} onDone={finish} />;
  }
  if (signIn === 'expired') {
    return (
      <Screen title={TITLE}>
        <SignInAgainNotice />
      </Screen>
    );
  }
  if (!listed.data) return <PendingScreen title={TITLE} query={listed} />;
  if (listed.data.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cloud-queue"
          title="Nothing to restore"
          text="No phone has backed up to this account yet."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {restore.busy && <Progress label="Restoring readings" {...restore.progress} />}
      {restore.error && <Notice look="alarm" text="Restore did not finish" detail={restore.error} />}
      <Button label="Restore" disabled={chosen.length === 0} busy={restore.busy} onPress={start} />
    </>
  );
  // Away from Restore, where the second half of a double tap would land on it.
  const stop = restore.busy && <Button look="outline" label="Stop" onPress={restore.stop} />;
  return (
    <Screen title={TITLE} actions={stop} footer={footer}>
      <Words tone="muted">
        Tick the profiles to bring to this phone. A restore only adds what the phone lacks.
      </Words>
      <View className="gap-2">
        {listed.data.map(({ id, name, location, readingCount }) => (
          <ListRow
            key={id}
            title={name}
            detail={[counted(readingCount, 'reading'), describeOwn(ownCounts.get(id)), location]
              .filter(Boolean)
              .join(' · ')}
            choice={{ role: 'checkbox', checked: !!ticked[id] }}
            onPress={() => !restore.busy && setTicked({ ...ticked, [id]: !ticked[id] })}
          />
        ))}
      </View>
      {guard.asking && restore.busy && (
        <ConfirmDialog
          title="Stop the restore?"
          text="Some readings are not on this phone yet. You can restore the rest later."
          confirmLabel="Leave"
          cancelLabel="Keep restoring"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
