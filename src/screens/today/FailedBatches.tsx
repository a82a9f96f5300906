import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { OpenFailCard } from '../../components/OpenFailCard';
import { Pending } from '../../components/Pending';
import { canMeasure, type Batch } from '../../domain/cooling/batch';
import { batchTitle, describeActions, describeVerdict, formatBatchValue } from '../../domain/cooling/words';
import type { Agenda } from '../../domain/day/agenda';
import { dayOf } from '../../domain/basics/time';
import { useOlderFailedBatches } from '../../hooks/useBatches';
import { useDisplay } from '../../hooks/useSettings';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { useStartTask } from './useStartTask';

export function FailedBatch({ batch, agenda: { profile, now } }: { batch: Batch; agenda: Agenda }) {
  const navigation = useNavigation();
  const display = useDisplay();
  const startTask = useStartTask(profile.id);
  const [noting, setNoting] = useState(false);
  const { id: batchId, start, last, latest } = batch;
  const date = dayOf(start) !== dayOf(now) && display.date(start);
  return (
    <OpenFailCard
      label={batchTitle(batch)}
      value={formatBatchValue(batch, last.value, display.unit)}
      story={[date, describeVerdict(batch, display), describeActions(batch)].filter(Boolean).join(' · ')}
      onOpen={() => navigation.navigate('Batch', { batchId })}
    >
      <Button look="outline" className="grow" label="Add an action" onPress={() => setNoting(true)} />
      {canMeasure(batch, now.instant) && (
        <Button
          look="outline"
          className="grow"
          icon="thermostat"
          label="Measure"
          onPress={() => startTask({ kind: 'batch', batchId })}
        />
      )}
      {noting && (
        <AddNoteSheet
          corrective
          about={batchId}
          after={latest}
          profile={profile}
          onClose={() => setNoting(false)}
        />
      )}
    </OpenFailCard>
  );
}

/** The batches among the open fails that are over a day old. */
export function OlderFailedBatches({ agenda, most }: { agenda: Agenda; most: number }) {
  const batches = useOlderFailedBatches(agenda.profile.id, most);
  if (batches.error) return <Pending query={batches} />;
  return batches.data?.map((batch) => <FailedBatch key={batch.id} batch={batch} agenda={agenda} />);
}
