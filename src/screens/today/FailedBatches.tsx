import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { OpenFailCard } from '../../components/OpenFailCard';
import { Pending } from '../../components/Pending';
import { dotted } from '../../domain/basics/text';
import { canMeasure, type Batch } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { dayOf } from '../../domain/basics/time';
import { formatBatchValue } from '../../domain/cooling/figures';
import { useOlderFailedBatches } from '../../hooks/useBatches';
import { useDisplay } from '../../hooks/useSettings';
import { batchTitle, describeActions, describeVerdict } from '../../language/cooling';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { useStartTask } from './useStartTask';

export function FailedBatch({ batch, agenda: { profile, now } }: { batch: Batch; agenda: Agenda }) {
  const navigation = useNavigation();
  const display = useDisplay();
  const { t } = display;
  const startTask = useStartTask(profile.id);
  const [noting, setNoting] = useState(false);
  const { id: batchId, start, last } = batch;
  const date = dayOf(start) !== dayOf(now) && display.date(start);
  return (
    <OpenFailCard
      label={batchTitle(batch)}
      value={formatBatchValue(batch, last.value, display.unit)}
      story={dotted(date, describeVerdict(batch, display), describeActions(batch, t))}
      onOpen={() => navigation.navigate('Batch', { batchId })}
    >
      <Button
        look="outline"
        className="grow"
        label={t('cooling.action.add')}
        onPress={() => setNoting(true)}
      />
      {canMeasure(batch, now.instant) && (
        <Button
          look="outline"
          className="grow"
          icon="thermostat"
          label={t('cooling.measure')}
          onPress={() => startTask({ kind: 'batch', batchId })}
        />
      )}
      {noting && (
        <AddNoteSheet corrective about={batchId} ofBatch profile={profile} onClose={() => setNoting(false)} />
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
