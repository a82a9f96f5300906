import { Section } from '../../components/Section';
import type { Batch } from '../../domain/cooling/batch';
import { BatchTask } from '../shared/cooling/BatchTask';

export function Cooling({ batches, now }: { batches: Batch[]; now: number }) {
  if (batches.length === 0) return null;
  return (
    <Section title="Cooling">
      {batches.map((batch) => (
        <BatchTask key={batch.id} batch={batch} now={now} />
      ))}
    </Section>
  );
}
