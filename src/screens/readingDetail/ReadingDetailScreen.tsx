import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { Verdict } from '../../components/Verdict';
import type { StoredReading } from '../../domain/reading';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfiles';
import { useReading } from '../../hooks/useReadings';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { AddNoteSheet } from './AddNoteSheet';
import { Facts } from './Facts';

function Detail({ reading, onDeleted }: { reading: StoredReading; onDeleted(): void }) {
  const { readings } = useServices();
  const { data: profile } = useProfile(reading.profileId);
  const { unit } = useDisplay();
  const toast = useToast();
  const [step, setStep] = useState<'note' | 'delete' | null>(null);
  const close = () => setStep(null);
  const remove = useAction(async () => {
    await readings.remove(reading.id);
    close();
    onDeleted();
    toast('Reading deleted');
  });

  return (
    <Screen
      title={profile?.practice ? 'Practice reading' : 'Reading'}
      footer={
        <ButtonRow>
          <Button look="outline" icon="delete-outline" label="Delete" onPress={() => setStep('delete')} />
          <Button icon="add" label="Add note" onPress={() => setStep('note')} />
        </ButtonRow>
      }
    >
      <View
        className={`rounded-card border p-4 ${reading.result === 'F' ? 'border-alarm bg-failGround' : 'border-hairline bg-card'}`}
      >
        <Verdict reading={reading} unit={unit} />
      </View>
      <Facts reading={reading} practice={!!profile?.practice} />
      {step === 'note' && (
        <AddNoteSheet readingId={reading.id} presets={profile?.notes ?? []} onClose={close} />
      )}
      {step === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this reading?"
          text="It leaves the list and the CSV, and cannot be brought back. A printed record says how many readings were deleted."
          confirmLabel="Delete reading"
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={close}
        >
          {remove.error && <Notice look="alarm" text="Not deleted" detail={remove.error} />}
        </ConfirmDialog>
      )}
    </Screen>
  );
}

export function ReadingDetailScreen({ route, navigation }: ScreenProps<'ReadingDetail'>) {
  const reading = useReading(route.params.readingId);
  return reading.data ? (
    <Detail reading={reading.data} onDeleted={navigation.goBack} />
  ) : (
    <PendingScreen title="Reading" query={reading} />
  );
}
