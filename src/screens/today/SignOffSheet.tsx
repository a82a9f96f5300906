import { useState } from 'react';

import { DiscardDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { TaskRow } from '../../components/TaskRow';
import { isOpenFail, isRunning } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import type { DayRecord } from '../../domain/day/days';
import { needsAction } from '../../domain/day/fails';
import { describeDay } from '../../language/day';
import { noteProblem } from '../../domain/readings/note';
import { fullLabel, tidy } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { batchTitle, describeProgress } from '../../language/cooling';
import { describeProblem } from '../../language/errors';
import { describeFail } from '../../language/fails';
import { CheckRow } from './CheckRow';
import { DeletedFails } from './Fails';
import { SigningSheet } from '../shared/day/SigningSheet';

interface SignOffSheetProps {
  record: DayRecord;
  agenda: Agenda;
  onClose(): void;
}

/** The name goes under what the day still lacks. */
export function SignOffSheet({ record, agenda, onClose }: SignOffSheetProps) {
  const { profile, now } = agenda;
  const { day } = useServices();
  const display = useDisplay();
  const { t } = display;
  const [comment, setComment] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const problem = describeProblem(noteProblem(comment), t);
  const { batches, checks } = record;
  const openFails = [
    ...record.fails.filter(needsAction).map((fail) => ({
      id: fail.id,
      name: fullLabel(fail.latest),
      detail: describeFail(fail, now, display),
    })),
    ...batches
      .filter(isOpenFail)
      .map((batch) => ({ id: batch.id, name: batchTitle(batch), detail: describeProgress(batch, display) })),
  ];
  return (
    <>
      <SigningSheet
        deliberate
        profile={profile}
        title={t('day.signOff.title', { date: display.day(record.day) })}
        text={describeDay(record, display)}
        confirmLabel={t('day.signOff.confirm')}
        disabled={!!problem}
        field={
          <Field
            hideLabel
            label={t('day.signOff.comment')}
            placeholder={t('day.signOff.commentHint')}
            returnKeyType="done"
            value={comment}
            error={problem}
            onChangeText={setComment}
          />
        }
        write={(by) => day.signOff(profile.id, record, by, tidy(comment))}
        onDone={onClose}
        onCancel={() => (tidy(comment) ? setDiscarding(true) : onClose())}
      >
        {checks
          .filter(({ state }) => state === 'missed' || state === 'late' || state === 'overdue')
          .map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        {openFails.map(({ id, name, detail }) => (
          <TaskRow
            key={id}
            icon="warning"
            tone="fail"
            title={t('day.fail.open', { label: name })}
            detail={detail}
          />
        ))}
        <DeletedFails record={record} />
        {batches.filter(isRunning).map((batch) => (
          <TaskRow
            key={batch.id}
            icon="ac-unit"
            title={batchTitle(batch)}
            detail={`${t('day.signOff.stillCooling')} · ${describeProgress(batch, display)}`}
          />
        ))}
      </SigningSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
