import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { counted } from '../../domain/text';
import { useBackedUpProfiles, useBackupStatus, useRestore } from '../../hooks/useBackup';
import { useProfiles } from '../../hooks/useProfiles';
import { SignInAgainNotice } from './SignInAgainNotice';

const TITLE = 'Restore';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { signIn } = useBackupStatus();
  const listed = useBackedUpProfiles();
  const restore = useRestore();
  const ownIds = new Set(useProfiles().data?.map(({ id }) => id));
  // Nothing starts ticked: an account may hold other kitchens' profiles.
  const [ticked, setTicked] = useState<Record<string, boolean>>({});

  if (restore.outcome) {
    const { restored, stopped } = restore.outcome;
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={() => navigation.popTo('Profiles')} />}>
        {stopped ? (
          <Notice look="caution" text="Restore stopped" detail="Restore again to fetch the rest." />
        ) : (
          <Notice icon="cloud-done" text="Restore finished" />
        )}
        <View className="gap-2">
          {restored.map(({ id, name, added }) => (
            <ListRow key={id} title={name} detail={`${counted(added, 'reading')} added`} />
          ))}
        </View>
      </Screen>
    );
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

  const chosen = listed.data.filter(({ id }) => ticked[id]);
  const footer = restore.busy ? (
    <>
      <Progress label="Restoring readings" {...restore.progress} />
      <Button look="outline" label="Stop" onPress={restore.stop} />
    </>
  ) : (
    <>
      {restore.error && <Notice look="alarm" text="Restore did not finish" detail={restore.error} />}
      <Button label="Restore" disabled={chosen.length === 0} onPress={() => restore.run(chosen)} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Words tone="muted">
        Tick the profiles to bring to this phone. A restore only adds what the phone lacks.
      </Words>
      <View className="gap-2">
        {listed.data.map(({ id, name, location, readingCount }) => (
          <ListRow
            key={id}
            title={name}
            detail={[location, counted(readingCount, 'reading'), ownIds.has(id) && 'On this phone']
              .filter(Boolean)
              .join(' · ')}
            choice={{ role: 'checkbox', checked: !!ticked[id] }}
            onPress={() => !restore.busy && setTicked({ ...ticked, [id]: !ticked[id] })}
          />
        ))}
      </View>
    </Screen>
  );
}
