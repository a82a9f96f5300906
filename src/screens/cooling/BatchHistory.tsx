import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import type { Batch, BatchMeasurement } from '../../domain/cooling/batch';
import { describeMeasurement, describeStage, whyNoProof } from '../../domain/cooling/words';
import { doubtWords, signature } from '../../domain/remarks';
import { useDisplay } from '../../hooks/useSettings';

function aboutMeasurement(batch: Batch, measurement: BatchMeasurement) {
  const { id, source, probeName, doubts, note } = measurement;
  const how = [
    signature(measurement),
    source === 'manual' ? 'Manual entry' : probeName,
    id === batch.timedFrom.id && 'Timed from here',
  ];
  return [
    how.filter(Boolean).join(' · '),
    ...doubtWords(doubts),
    id !== batch.id && whyNoProof(measurement),
    note,
  ]
    .filter(Boolean)
    .join('\n');
}

/** A batch's stages, and all that was measured and said. */
export function BatchHistory({ batch }: { batch: Batch }) {
  const display = useDisplay();
  const said = [...batch.notes, ...(batch.end ? [{ ...batch.end, text: batch.end.reason }] : [])];
  return (
    <>
      <Section title="Stages">
        {batch.stages.map((stage) => (
          <TaskRow
            key={stage.minutes}
            icon={stage.proof ? 'check-circle' : batch.state === 'running' ? 'schedule' : 'highlight-off'}
            tone={stage.proof ? 'good' : 'muted'}
            title={describeStage(batch, stage, display)}
            detail={`By ${display.time(stage.deadline)}`}
          />
        ))}
      </Section>
      <Section title="Measurements">
        {batch.measurements.map((measurement) => (
          <TaskRow
            key={measurement.id}
            icon={measurement.source === 'manual' ? 'keyboard' : 'thermostat'}
            tone="muted"
            title={describeMeasurement(batch, measurement, display)}
            detail={aboutMeasurement(batch, measurement)}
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
              title={note.text}
              detail={signature(note)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
