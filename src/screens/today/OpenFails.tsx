import { useState } from 'react';

import { Button } from '../../components/Button';
import { OpenFailCard } from '../../components/OpenFailCard';
import { Pending } from '../../components/Pending';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import type { Batch } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { describeTask } from '../../language/day';
import type { Fail } from '../../domain/day/fails';
import { formatAgainst } from '../../domain/basics/limits';
import { fullLabel } from '../../domain/basics/text';
import { dayOf } from '../../domain/basics/time';
import { useOlderFails } from '../../hooks/useDay';
import { useOpenReading } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { describeAction } from '../../language/fails';
import { FailedBatch, OlderFailedBatches } from './FailedBatches';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';
import { useStartTask } from './useStartTask';

/** As each is answered, an older one takes its place. */
const OLDER_AT_ONCE = 20;

function FailCard({ fail, agenda: { profile, rechecks, now } }: { fail: Fail; agenda: Agenda }) {
  const display = useDisplay();
  const { t } = display;
  const openReading = useOpenReading();
  const start = useStartTask(profile.id);
  const [noting, setNoting] = useState(false);
  const { latest } = fail;
  const label = fullLabel(latest);
  const value = formatAgainst(latest.value, latest, display.unit);
  const date = dayOf(latest) === dayOf(now) ? '' : `${display.date(latest)} `;
  const story = `${date}${display.time(latest)} · ${latest.userName} · ${describeAction(fail, t)}`;

  return (
    <OpenFailCard {...{ label, value, story }} onOpen={() => openReading(latest.id)}>
      <Button
        look="outline"
        className="grow"
        label={t('day.fail.addAction')}
        onPress={() => setNoting(true)}
      />
      {rechecks.some(({ id }) => id === fail.id) && (
        <Button
          look="outline"
          className="grow"
          icon="replay"
          label={t('day.fail.recheck')}
          onPress={() => start({ kind: 'recheck', failId: fail.id })}
        />
      )}
      {noting && (
        <AddNoteSheet corrective about={latest.id} profile={profile} onClose={() => setNoting(false)} />
      )}
    </OpenFailCard>
  );
}

function OlderFails({ agenda }: { agenda: Agenda }) {
  const fails = useOlderFails(agenda.profile.id, OLDER_AT_ONCE);
  if (!fails.data) return <Pending query={fails} />;
  return fails.data.map((fail) => <FailCard key={fail.id} fail={fail} agenda={agenda} />);
}

interface OpenFailsProps {
  fails: Fail[];
  batches: Batch[];
  /** How many more to fold into one line. */
  older: number;
  agenda: Agenda;
}

export function OpenFails({ fails, batches, older, agenda }: OpenFailsProps) {
  const display = useDisplay();
  const { t } = display;
  const [unfolded, setUnfolded] = useState(false);
  if (fails.length + batches.length + older === 0) return null;
  return (
    <Section title={t('day.fails.open')}>
      {batches.map((batch) => (
        <FailedBatch key={batch.id} batch={batch} agenda={agenda} />
      ))}
      {fails.map((fail) => (
        <FailCard key={fail.id} fail={fail} agenda={agenda} />
      ))}
      {older > 0 && (
        <TaskRow
          icon="history"
          tone="fail"
          {...describeTask({ kind: 'olderFails', id: 'olderFails', count: older }, agenda.now, display)}
          figure={unfolded ? t('day.fails.hide') : t('day.fails.show')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {older > 0 && unfolded && <OlderFails agenda={agenda} />}
      {older > 0 && unfolded && <OlderFailedBatches agenda={agenda} most={OLDER_AT_ONCE} />}
    </Section>
  );
}
