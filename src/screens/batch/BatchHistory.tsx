import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { isRunning, type Batch, type BatchMeasurement, type Stage } from '../../domain/cooling/batch';
import { describeMeasurement, describeStage, noteText, whyNotCounted } from '../../domain/cooling/words';
import type { Profile } from '../../domain/profile/profile';
import { describeDeletion, doubtWords, signature } from '../../domain/readings/remarks';
import { useDisplay } from '../../hooks/useSettings';
import { DeleteMeasurement } from './DeleteMeasurement';

function aboutMeasurement(batch: Batch, measurement: BatchMeasurement) {
  const { id, source, probeName, doubts, note } = measurement;
  const how = [
    signature(measurement),
    source === 'manual' ? 'Manual entry' : probeName,
    id === batch.timedFrom.id && 'Timed from here',
  ];
  return [how.filter(Boolean).join(' · '), ...doubtWords(doubts), whyNotCounted(batch, measurement), note]
    .filter(Boolean)
    .join('\n');
}

const deadlineOf = (batch: Batch, stage: Stage) =>
  ((isRunning(batch) && batch.toCome.find(({ to }) => to === stage.to)) || stage).deadline;

/** A batch's stages, and all that was measured and said. */
export function BatchHistory({ batch, profile }: { batch: Batch; profile: Profile }) {
  const display = useDisplay();
  const [deleting, setDeleting] = useState<BatchMeasurement>();
  const said = [...batch.notes, ...(batch.end ? [batch.end] : [])];
  const kept = batch.measurements.filter(
    (one) => !batch.deleted.some(({ measurement }) => measurement === one),
  );
  return (
    <>
      <Section title="Stages">
        {batch.stages.map((stage) => (
          <TaskRow
            key={stage.minutes}
            icon={stage.proof ? 'check-circle' : batch.state === 'running' ? 'schedule' : 'highlight-off'}
            tone={stage.proof ? 'good' : 'muted'}
            title={describeStage(batch, stage, display)}
            detail={`By ${display.time(deadlineOf(batch, stage))}`}
          />
        ))}
      </Section>
      <Section title="Measurements">
        {kept.map((measurement) => (
          <View key={measurement.id} className="flex-row items-center rounded-row bg-card">
            <View className="flex-1">
              <TaskRow
                icon={measurement.source === 'manual' ? 'keyboard' : 'thermostat'}
                tone="muted"
                title={describeMeasurement(batch, measurement, display)}
                detail={aboutMeasurement(batch, measurement)}
              />
            </View>
            <IconButton
              icon="delete-outline"
              label={`Delete ${describeMeasurement(batch, measurement, display)}`}
              onPress={() => setDeleting(measurement)}
            />
          </View>
        ))}
        {batch.deleted.map(({ measurement, deletion }) => (
          <TaskRow
            key={measurement.id}
            icon="history"
            tone="muted"
            title={`${describeMeasurement(batch, measurement, display)}, deleted`}
            detail={`${signature(measurement)}\n${describeDeletion(deletion)}`}
          />
        ))}
      </Section>
      {said.length > 0 && (
        <Section title="Notes">
          {said.map((note) => (
            <TaskRow
              key={note.id}
              icon="sticky-note-2"
              tone="muted"
              title={noteText(note)}
              detail={signature(note)}
            />
          ))}
        </Section>
      )}
      {deleting && (
        <DeleteMeasurement
          {...{ batch, profile }}
          measurement={deleting}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
