import { useState } from 'react';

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

const deadlineOf = (batch: Batch, stage: Stage) =>
  ((isRunning(batch) && batch.toCome.find(({ to }) => to === stage.to)) || stage).deadline;

/** A batch's stages, and all that was measured and said. */
export function BatchHistory({ batch, profile }: { batch: Batch; profile: Profile }) {
  const { batches } = useServices();
  const display = useDisplay();
  const { t } = display;
  const [deleting, setDeleting] = useState<BatchMeasurement>();
  const close = () => setDeleting(undefined);
  const nameOf = (one: BatchMeasurement) => describeMeasurement(batch, one, display);
  const effect = deleting?.id === batch.id ? 'deleteFirst' : 'deleteLater';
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
        {kept.map((one) => (
          <TaskRow
            key={one.id}
            icon={one.source === 'manual' ? 'keyboard' : 'thermostat'}
            tone="muted"
            title={nameOf(one)}
            detail={aboutMeasurement(batch, one, display)}
            trailing={
              <IconButton
                icon="delete-outline"
                label={t('cooling.measurement.delete', { measurement: nameOf(one) })}
                onPress={() => setDeleting(one)}
              />
            }
          />
        ))}
        {batch.deleted.map(({ measurement, deletion }) => (
          <TaskRow
            key={measurement.id}
            icon="history"
            tone="muted"
            title={t('cooling.measurement.deleted', { measurement: nameOf(measurement) })}
            detail={lines(signature(measurement, display), describeDeletion(deletion, display))}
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
          text={t(`cooling.measurement.${effect}`, { measurement: nameOf(deleting) })}
          profile={profile}
          write={(details) => batches.deleteMeasurement(batch, deleting.id, details)}
          onDeleted={close}
          onCancel={close}
        />
      )}
    </>
  );
}
