import { Pending } from '../../components/Pending';
import { Section } from '../../components/Section';
import { isOpenFail, isRunning } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { dayOf, type Day } from '../../domain/time';
import { useBatchesOn, useOlderFailedBatches } from '../../hooks/useBatches';
import { BatchTask } from './BatchTask';

/** The batches that started on a day. Today also has those that other days left running or open. */
export function Cooling({ day, agenda: { profile, now, batches } }: { day: Day; agenda: Agenda }) {
  const started = useBatchesOn(profile.id, day);
  if (started.error) return <Pending query={started} />;
  const unsettled = day === dayOf(now) ? batches : [];
  const others = (started.data ?? []).filter(({ id }) => !unsettled.some((batch) => batch.id === id));
  const all = [...unsettled.filter(isOpenFail), ...unsettled.filter(isRunning), ...others.reverse()];
  if (all.length === 0) return null;
  return (
    <Section title="Cooling">
      {all.map((batch) => (
        <BatchTask key={batch.id} batch={batch} now={now.instant} />
      ))}
    </Section>
  );
}

/** The failed batches among the open fails that are over a day old. */
export function OlderFailedBatches({ agenda: { profile, now }, most }: { agenda: Agenda; most: number }) {
  const batches = useOlderFailedBatches(profile.id, most);
  if (batches.error) return <Pending query={batches} />;
  return batches.data?.map((batch) => <BatchTask key={batch.id} batch={batch} now={now.instant} />);
}
