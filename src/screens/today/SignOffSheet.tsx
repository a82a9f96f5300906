import { useState } from 'react';

import { NoteField } from '../../components/NoteField';
import { TaskRow } from '../../components/TaskRow';
import { dotted, fullLabel, tidy } from '../../domain/basics/text';
import { isOpenFail, isRunning } from '../../domain/cooling/batch';
import { needsAction } from '../../domain/day/fails';
import { noteProblem } from '../../domain/readings/note';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { batchTitle, describeProgress } from '../../language/cooling';
import { describeDay } from '../../language/day';
import { describeFail } from '../../language/fails';
import { SigningSheet } from '../shared/day/SigningSheet';
import { CheckRow } from './CheckRow';
import { DeletedFails } from './Fails';
import type { ShownDay } from './shownDay';

/** What went wrong on the day, and what is unfinished. */
function Shortcomings({ record, agenda: { now } }: ShownDay) {
  const display = useDisplay();
  const { t } = display;
  const openFail = (id: string, label: string, detail: string) => (
    <TaskRow key={id} icon="warning" tone="fail" title={t('day.fail.open', { label })} detail={detail} />
  );
  return (
    <>
      {record.checks
        .filter(({ state }) => state === 'missed' || state === 'late' || state === 'overdue')
        .map((check) => (
          <CheckRow key={check.id} check={check} />
        ))}
      {record.fails
        .filter(needsAction)
        .map((fail) => openFail(fail.id, fullLabel(fail.latest), describeFail(fail, now, display)))}
      {record.batches
        .filter(isOpenFail)
        .map((batch) => openFail(batch.id, batchTitle(batch), describeProgress(batch, display)))}
      <DeletedFails record={record} />
      {record.batches.filter(isRunning).map((batch) => (
        <TaskRow
          key={batch.id}
          icon="ac-unit"
          title={batchTitle(batch)}
          detail={dotted(t('day.signOff.stillCooling'), describeProgress(batch, display))}
        />
      ))}
    </>
  );
}

export function SignOffSheet({ record, agenda, onClose }: ShownDay & { onClose(): void }) {
  const { day } = useServices();
  const display = useDisplay();
  const { t } = display;
  const [comment, setComment] = useState('');
  return (
    <SigningSheet
      deliberate
      profile={agenda.profile}
      title={t('day.signOff.title', { date: display.day(record.day) })}
      text={describeDay(record, display)}
      summary={<Shortcomings record={record} agenda={agenda} />}
      submitLabel={t('day.signOff.confirm')}
      disabled={!!noteProblem(comment)}
      unsaved={!!tidy(comment)}
      footer={<NoteField label={t('day.signOff.comment')} text={comment} onChange={setComment} />}
      write={(by) => day.signOff(agenda.profile.id, record, by, tidy(comment))}
      onClose={onClose}
    />
  );
}
