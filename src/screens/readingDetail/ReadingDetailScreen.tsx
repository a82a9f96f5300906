import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { Verdict } from '../../components/Verdict';
import { needsAction, type ListedReading } from '../../domain/day/fails';
import { deletionIn } from '../../domain/journal/amendments';
import { useProfile } from '../../hooks/useProfiles';
import { useReading } from '../../hooks/useReadings';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { describeDeletion, doubtWords } from '../../language/readings';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { DeleteDialog } from '../shared/readings/DeleteDialog';
import { Facts } from './Facts';
import { FailStory } from './FailStory';

type Props = ScreenProps<'ReadingDetail'>;

function Detail({ reading, navigation }: { reading: ListedReading } & Pick<Props, 'navigation'>) {
  const profileQuery = useProfile(reading.profileId);
  const display = useDisplay();
  const { t, unit } = display;
  const { readings } = useServices();
  const toast = useToast();
  const [step, setStep] = useState<'note' | 'delete' | null>(null);
  const close = () => setStep(null);
  const profile = profileQuery.data;
  if (!profile) return <PendingScreen title={t('readings.detail.title')} query={profileQuery} />;
  const deletion = deletionIn(reading.amendments);

  function onDeleted() {
    close();
    navigation.goBack();
    toast(t('readings.delete.done'));
  }

  return (
    <Screen
      title={t(profile.practice ? 'readings.detail.practiceTitle' : 'readings.detail.title')}
      footer={
        !deletion && (
          <ButtonRow>
            <Button
              look="outline"
              icon="delete-outline"
              label={t('readings.delete.button')}
              onPress={() => setStep('delete')}
            />
            <Button label={t('readings.note.add')} onPress={() => setStep('note')} />
          </ButtonRow>
        )
      }
    >
      {deletion && <Notice icon="delete-outline" text={describeDeletion(deletion, display)} />}
      <View
        className={`rounded-card border p-4 ${reading.result === 'F' ? 'border-alarm bg-failGround' : 'border-divider bg-card'}`}
      >
        <Verdict reading={reading} unit={unit} />
      </View>
      {doubtWords(reading.doubts, t).map((doubt) => (
        <Notice key={doubt} silent look="caution" icon="help-outline" text={doubt} />
      ))}
      {/* An action with no recheck is told among the notes. */}
      {reading.fail && (reading.fail.end !== 'acted' || reading.fail.rechecks.length > 0) && !deletion && (
        <FailStory
          fail={reading.fail}
          shownId={reading.id}
          onOpen={(readingId) => navigation.replace('ReadingDetail', { readingId })}
        />
      )}
      <Facts reading={reading} practice={profile.practice} />
      {step === 'note' && (
        <AddNoteSheet
          about={reading.id}
          corrective={reading.fail && needsAction(reading.fail)}
          profile={profile}
          onClose={close}
        />
      )}
      {step === 'delete' && (
        <DeleteDialog
          noun="reading"
          text={t('readings.delete.text')}
          write={(details) => readings.remove({ profileId: profile.id, about: reading.id, ...details })}
          profile={profile}
          onDeleted={onDeleted}
          onCancel={close}
        />
      )}
    </Screen>
  );
}

export function ReadingDetailScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const reading = useReading(route.params.readingId);
  return reading.data ? (
    <Detail reading={reading.data} navigation={navigation} />
  ) : (
    <PendingScreen title={t('readings.detail.title')} query={reading} />
  );
}
