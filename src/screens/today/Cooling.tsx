import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import type { Batch } from '../../domain/cooling/batch';
import { BatchTask } from '../shared/cooling/BatchTask';

export function Cooling({ batches, now }: { batches: Batch[]; now: number }) {
  const { t } = useTranslation();
  if (batches.length === 0) return null;
  return (
    <Section title={t('cooling.title')}>
      {batches.map((batch) => (
        <BatchTask key={batch.id} batch={batch} now={now} />
      ))}
    </Section>
  );
}
