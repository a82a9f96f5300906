import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { counted } from '../../domain/basics/text';
import { useSaveFile } from '../../hooks/useBackupFile';
import { useProfiles } from '../../hooks/useProfiles';
import { describeError } from '../../language/errors';
import { LagNotice } from '../shared/backup/LagNotice';
import { WorkProgress } from '../shared/backup/WorkProgress';

const TITLE = 'Save a backup file';

function Saved({ fileName, handover, confirmKept }: NonNullable<ReturnType<typeof useSaveFile>['outcome']>) {
  const { t } = useTranslation();
  const confirm = useMutation({ mutationFn: confirmKept });
  if (handover === 'cancelled') return null;
  if (handover === 'opened' && !confirm.isSuccess) {
    return (
      <Notice
        text="Did you save or send it?"
        detail={confirm.error ? describeError(confirm.error, t) : 'The system does not tell the app.'}
        action={{ label: 'Yes', onPress: confirm.mutate }}
      />
    );
  }
  const text = handover === 'downloaded' ? 'Look in your downloads' : 'Backup file saved';
  return <Notice icon="check" text={text} detail={fileName} />;
}

export function SaveFileScreen() {
  const listed = useProfiles();
  const saving = useSaveFile();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});

  if (!listed.data) return <PendingScreen title={TITLE} query={listed} />;
  const profiles = listed.data.filter(({ practice }) => !practice);
  if (profiles.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="save-alt"
          title="Nothing to save yet"
          text="Make a profile or import a checklist first."
        />
      </Screen>
    );
  }

  const profileIds = profiles.map(({ id }) => id).filter((id) => !unticked[id]);
  const by = (way: 'save' | 'share') => ({
    disabled: profileIds.length === 0 || saving.busy,
    onPress: () => saving.run({ profileIds, way }),
  });
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <WorkProgress label="Writing the file" work={saving} />
          {saving.error && <Notice look="alarm" text="The file was not saved" detail={saving.error} />}
          {saving.outcome && <Saved {...saving.outcome} />}
          <ButtonRow>
            <Button look="outline" label="Share" {...by('share')} />
            <Button label="Save file" {...by('save')} />
          </ButtonRow>
        </>
      }
    >
      {profiles.some(({ id, restoring }) => restoring && !unticked[id]) && (
        <Notice
          look="caution"
          text="The file will hold only part of the record"
          detail="Save another when the restore has finished."
        />
      )}
      <LagNotice />
      <AppText tone="muted">
        One file holds all that this device has of each ticked profile. Keep it somewhere other than this
        device. It is not encrypted, so anyone who has it can read it.
      </AppText>
      <View className="gap-2">
        {profiles.map(({ id, name, location, readingCount, restoring }) => (
          <ListRow
            key={id}
            title={name}
            detail={[location, counted(readingCount, 'reading'), restoring && 'Restore not finished']
              .filter(Boolean)
              .join(' · ')}
            choice={{ role: 'checkbox', checked: !unticked[id] }}
            onPress={() => !saving.busy && setUnticked({ ...unticked, [id]: !unticked[id] })}
          />
        ))}
      </View>
    </Screen>
  );
}
