import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { counted } from '../../domain/text';
import type { Outcome } from '../../hooks/useBackup';

interface RestoreOutcomeProps extends Outcome {
  title: string;
  onResume(): void;
  onDone(): void;
}

export function RestoreOutcome({ title, restored, stopped, onResume, onDone }: RestoreOutcomeProps) {
  const footer = (
    <>
      {stopped && <Button label="Restore the rest" onPress={onResume} />}
      <Button look={stopped ? 'outline' : 'main'} label="Done" onPress={onDone} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {stopped ? (
        <Notice look="caution" text="Restore stopped" detail="Some readings may not be on this phone yet." />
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
