import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { dotted, lines } from '../../domain/basics/text';
import { isRunning, type Batch, type BatchMeasurement, type Stage } from '../../domain/cooling/batch';
import type { Profile } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { describeMeasurement, describeStage, noteText, whyNotCounted } from '../../language/cooling';
import type { Display } from '../../language/display';
import { describeDeletion, doubtWords, signature } from '../../language/readings';
import { DeleteDialog } from '../shared/readings/DeleteDialog';

function aboutMeasurement(batch: Batch, measurement: BatchMeasurement, display: Display) {
  const { t } = display;
  const { id, source, probeName, doubts, note } = measurement;
  const how = dotted(
    signature(measurement, display),
    source === 'manual' ? t('cooling.measurement.manual') : probeName,
    id === batch.timedFrom.id && t('cooling.measurement.timedFrom'),
  );
  return lines(how, ...doubtWords(doubts, t), whyNotCounted(batch, measurement, t), note);
}

function effectOfDeleting(batch: Batch, measurement: BatchMeasurement, display: Display) {
  const key =
    measurement.id === batch.id ? 'cooling.measurement.deleteFirst' : 'cooling.measurement.deleteLater';
  const effect = display.t(key, { measurement: describeMeasurement(batch, measurement, display) });
  return `${effect} ${display.t('cooling.measurement.staysOnRecord')}`;
}

const deadlineOf = (batch: Batch, stage: Stage) =>
  ((isRunning(batch) && batch.toCome.find(({ to }) => to === stage.to)) || stage).deadline;

/** A batch's stages, and all that was measured and said. */
export function BatchHistory({ batch, profile }: { batch: Batch; profile: Profile }) {
  const { batches } = useServices();
  const display = useDisplay();
  const { t } = display;
  const [deleting, setDeleting] = useState<BatchMeasurement>();
  const close = () => setDeleting(undefined);
  const said = [...batch.notes, ...(batch.end ? [batch.end] : [])];
  const kept = batch.measurements.filter(
    (one) => !batch.deleted.some(({ measurement }) => measurement === one),
  );
  return (
    <>
      <Section title={t('cooling.stage.title')}>
        {batch.stages.map((stage) => (
          <TaskRow
            key={stage.minutes}
            icon={stage.proof ? 'check-circle' : batch.state === 'running' ? 'schedule' : 'highlight-off'}
            tone={stage.proof ? 'good' : 'muted'}
            title={describeStage(batch, stage, display)}
            detail={t('cooling.stage.deadline', { time: display.time(deadlineOf(batch, stage)) })}
          />
        ))}
      </Section>
      <Section title={t('cooling.measurement.title')}>
        {kept.map((measurement) => (
          <View key={measurement.id} className="flex-row items-center rounded-row bg-card">
            <View className="flex-1">
              <TaskRow
                icon={measurement.source === 'manual' ? 'keyboard' : 'thermostat'}
                tone="muted"
                title={describeMeasurement(batch, measurement, display)}
                detail={aboutMeasurement(batch, measurement, display)}
              />
            </View>
            <IconButton
              icon="delete-outline"
              label={t('cooling.measurement.delete', {
                measurement: describeMeasurement(batch, measurement, display),
              })}
              onPress={() => setDeleting(measurement)}
            />
          </View>
        ))}
        {batch.deleted.map(({ measurement, deletion }) => (
          <TaskRow
            key={measurement.id}
            icon="history"
            tone="muted"
            title={t('cooling.measurement.deleted', {
              measurement: describeMeasurement(batch, measurement, display),
            })}
            detail={`${signature(measurement, display)}\n${describeDeletion(deletion, display)}`}
          />
        ))}
      </Section>
      {said.length > 0 && (
        <Section title={t('cooling.notes')}>
          {said.map((note) => (
            <TaskRow
              key={note.id}
              icon="sticky-note-2"
              tone="muted"
              title={noteText(note, t)}
              detail={signature(note, display)}
            />
          ))}
        </Section>
      )}
      {deleting && (
        <DeleteDialog
          noun="measurement"
          text={effectOfDeleting(batch, deleting, display)}
          profile={profile}
          write={(details) => batches.deleteMeasurement(batch, deleting.id, details)}
          onDeleted={close}
          onCancel={close}
        />
      )}
    </>
  );
}
