import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { useShield } from '../../components/layers/shield';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { dotted } from '../../domain/basics/text';
import { canMeasure, isOpenFail, isRunning } from '../../domain/cooling/batch';
import { useBatch } from '../../hooks/useBatches';
import { useDisplay } from '../../hooks/useSettings';
import { describeClockBack, describeWithdrawn } from '../../language/cooling';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { BatchHistory } from './BatchHistory';
import { BatchVerdict } from './BatchVerdict';
import { EndEarlySheet } from './EndEarlySheet';

export function BatchScreen({ route, navigation }: ScreenProps<'Batch'>) {
  const found = useBatch(route.params.batchId);
  const display = useDisplay();
  const { t } = display;
  const [step, setStep] = useState<'note' | 'end' | null>(null);
  // A deadline changes the buttons by itself.
  useShield(found.data?.batch.state);
  if (!found.data) return <PendingScreen title={t('cooling.batch')} query={found} />;

  const { batch, profile, now } = found.data;
  const open = isOpenFail(batch);
  const close = () => setStep(null);
  const measure = () =>
    navigation.popTo('Measure', { profileId: profile.id, task: { kind: 'batch', batchId: batch.id } });
  const withdrawn = describeWithdrawn(batch, display);
  const clockBack = describeClockBack(batch, t);
  return (
    <Screen
      title={profile.practice ? t('cooling.practiceBatch') : t('cooling.batch')}
      subtitle={dotted(display.date(batch.start), batch.start.location)}
      footer={
        isRunning(batch) ? (
          <ButtonRow>
            <Button look="outline" label={t('cooling.end.open')} onPress={() => setStep('end')} />
            <Button icon="thermostat" label={t('cooling.measure')} onPress={measure} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            {canMeasure(batch, now) && (
              <Button look="outline" label={t('cooling.measure')} onPress={measure} />
            )}
            <Button
              label={open ? t('cooling.action.add') : t('cooling.addNote')}
              onPress={() => setStep('note')}
            />
          </ButtonRow>
        )
      }
    >
      <BatchVerdict batch={batch} now={now} />
      {open && (
        <Notice silent look="caution" text={t('cooling.action.none')} detail={t('cooling.action.needed')} />
      )}
      {withdrawn && <Notice silent icon="history" text={withdrawn} />}
      {clockBack && <Notice silent look="caution" icon="schedule" text={clockBack} />}
      <BatchHistory batch={batch} profile={profile} />
      {step === 'note' && (
        <AddNoteSheet about={batch.id} ofBatch corrective={open} profile={profile} onClose={close} />
      )}
      {step === 'end' && <EndEarlySheet batch={batch} profile={profile} onClose={close} />}
    </Screen>
  );
}
