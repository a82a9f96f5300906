import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { Verdict } from '../../components/Verdict';
import { needsAction } from '../../domain/day/fails';
import { deletionIn } from '../../domain/journal/amendments';
import { describeDeletion, doubtWords } from '../../domain/readings/remarks';
import type { ListedReading } from '../../language/rowWords';
import { useProfile } from '../../hooks/useProfiles';
import { useReading } from '../../hooks/useReadings';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { DeleteDialog } from '../shared/readings/DeleteDialog';
import { Facts } from './Facts';
import { FailStory } from './FailStory';

type Props = ScreenProps<'ReadingDetail'>;

function Detail({ reading, navigation }: { reading: ListedReading } & Pick<Props, 'navigation'>) {
  const profileQuery = useProfile(reading.profileId);
  const { unit } = useDisplay();
  const { readings } = useServices();
  const toast = useToast();
  const [step, setStep] = useState<'note' | 'delete' | null>(null);
  const close = () => setStep(null);
  const profile = profileQuery.data;
  if (!profile) return <PendingScreen title="Reading" query={profileQuery} />;
  const deletion = deletionIn(reading.amendments);

  function onDeleted() {
    close();
    navigation.goBack();
    toast('Reading deleted');
  }

  return (
    <Screen
      title={profile.practice ? 'Practice reading' : 'Reading'}
      footer={
        !deletion && (
          <ButtonRow>
            <Button look="outline" icon="delete-outline" label="Delete" onPress={() => setStep('delete')} />
            <Button icon="add" label="Add note" onPress={() => setStep('note')} />
          </ButtonRow>
        )
      }
    >
      {deletion && <Notice icon="delete-outline" text={describeDeletion(deletion)} />}
      <View
        className={`rounded-card border p-4 ${reading.result === 'F' ? 'border-alarm bg-failGround' : 'border-hairline bg-card'}`}
      >
        <Verdict reading={reading} unit={unit} />
      </View>
      {doubtWords(reading.doubts).map((doubt) => (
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
          text="It leaves the list and the CSV for good. The print still shows it, with who deleted it and why."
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
  const reading = useReading(route.params.readingId);
  return reading.data ? (
    <Detail reading={reading.data} navigation={navigation} />
  ) : (
    <PendingScreen title="Reading" query={reading} />
  );
}
