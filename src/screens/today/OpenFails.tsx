import { useState } from 'react';

import { Pending } from '../../components/Pending';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import type { Batch } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { needsAction, type Fail } from '../../domain/day/fails';
import { useOlderFails } from '../../hooks/useDay';
import { useDisplay } from '../../hooks/useSettings';
import { describeTask } from '../../language/day';
import { FailedBatchCard, FailedReadingCard } from './OpenFailCards';
import type { ShownDay } from './shownDay';

/** As each is answered, an older one takes its place. */
const OLDER_AT_ONCE = 20;

const cardsOf = ({ batches, fails }: { batches: Batch[]; fails: Fail[] }, agenda: Agenda) => [
  ...batches.map((batch) => <FailedBatchCard key={batch.id} batch={batch} agenda={agenda} />),
  ...fails.map((fail) => <FailedReadingCard key={fail.id} fail={fail} agenda={agenda} />),
];

function OlderFails({ agenda }: { agenda: Agenda }) {
  const older = useOlderFails(agenda.profile.id, OLDER_AT_ONCE);
  return older.data ? cardsOf(older.data, agenda) : <Pending query={older} />;
}

/** Today has those of every day, with the ones that are over a day old folded into one line. */
export function OpenFails({ record, agenda, batches }: ShownDay & { batches: Batch[] }) {
  const { openFails, olderFails, now } = agenda;
  const display = useDisplay();
  const { t } = display;
  const [unfolded, setUnfolded] = useState(false);
  const fails = record.isToday ? openFails : record.fails.filter(needsAction);
  const hasOlder = record.isToday && olderFails > 0;
  if (fails.length + batches.length === 0 && !hasOlder) return null;
  return (
    <Section title={t('day.fails.open')}>
      {cardsOf({ batches, fails }, agenda)}
      {hasOlder && (
        <TaskRow
          icon="history"
          tone="fail"
          {...describeTask({ kind: 'olderFails', id: 'olderFails', count: olderFails }, now, display)}
          figure={unfolded ? t('day.fails.hide') : t('day.fails.show')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {hasOlder && unfolded && <OlderFails agenda={agenda} />}
    </Section>
  );
}
