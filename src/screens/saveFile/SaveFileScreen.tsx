import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { dotted } from '../../domain/basics/text';
import { useSaveFile } from '../../hooks/useBackupFile';
import { useProfiles } from '../../hooks/useProfiles';
import { describeError } from '../../language/errors';
import { LagNotice } from '../shared/backup/LagNotice';
import { WorkProgress } from '../shared/backup/WorkProgress';

function Saved({ fileName, handover, confirmKept }: NonNullable<ReturnType<typeof useSaveFile>['outcome']>) {
  const { t } = useTranslation();
  const confirm = useMutation({ mutationFn: confirmKept });
  if (handover === 'cancelled') return null;
  if (handover === 'opened' && !confirm.isSuccess) {
    return (
      <Notice
        text={t('backup.saveFile.ask.title')}
        detail={confirm.error ? describeError(confirm.error, t) : t('backup.saveFile.ask.text')}
        action={{ label: t('backup.saveFile.ask.yes'), onPress: confirm.mutate }}
      />
    );
  }
  const text = handover === 'downloaded' ? t('backup.saveFile.downloaded') : t('backup.saveFile.saved');
  return <Notice icon="check" text={text} detail={fileName} />;
}

export function SaveFileScreen() {
  const { t } = useTranslation();
  const listed = useProfiles();
  const saving = useSaveFile();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});

  if (!listed.data) return <PendingScreen title={t('backup.saveFile.title')} query={listed} />;
  const profiles = listed.data.filter(({ practice }) => !practice);
  if (profiles.length === 0) {
    return (
      <Screen title={t('backup.saveFile.title')}>
        <EmptyState
          icon="save-alt"
          title={t('backup.saveFile.empty.title')}
          text={t('backup.saveFile.empty.text')}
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
      title={t('backup.saveFile.title')}
      footer={
        <>
          <WorkProgress label={t('backup.saveFile.progress')} work={saving} />
          <ErrorNotice text={t('backup.saveFile.failed')} error={saving.error} />
          {saving.outcome && <Saved {...saving.outcome} />}
          <ButtonRow>
            <Button look="outline" label={t('backup.saveFile.share')} {...by('share')} />
            <Button label={t('backup.saveFile.save')} {...by('save')} />
          </ButtonRow>
        </>
      }
    >
      {profiles.some(({ id, restoring }) => restoring && !unticked[id]) && (
        <Notice
          look="caution"
          text={t('backup.saveFile.partial.title')}
          detail={t('backup.saveFile.partial.text')}
        />
      )}
      <LagNotice />
      <AppText tone="muted">{t('backup.saveFile.help')}</AppText>
      <View className="gap-2">
        {profiles.map(({ id, name, location, readingCount, restoring }) => (
          <ListRow
            key={id}
            title={name}
            detail={dotted(
              location,
              t('backup.counts.readings', { count: readingCount }),
              restoring && t('backup.unfinished.title'),
            )}
            choice={{ role: 'checkbox', checked: !unticked[id] }}
            onPress={() => !saving.busy && setUnticked({ ...unticked, [id]: !unticked[id] })}
          />
        ))}
      </View>
    </Screen>
  );
}
