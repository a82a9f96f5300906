import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { TaskRow } from '../../components/TaskRow';
import { isOpenFail } from '../../domain/cooling/batch';
import { batchTitle, describeProgress } from '../../domain/cooling/words';
import type { Agenda } from '../../domain/day/agenda';
import { missedIn, type DayRecord } from '../../domain/day/days';
import { describeFail, needsAction } from '../../domain/day/fails';
import { describeDay } from '../../domain/day/glance';
import { noteProblem } from '../../domain/readings/note';
import { fullLabel, tidy } from '../../domain/basics/text';
import { useBatchesOn } from '../../hooks/useBatches';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { describeProblem } from '../../language/errors';
import { CheckRow } from './CheckRow';
import { SigningSheet } from '../shared/day/SigningSheet';

interface SignOffSheetProps {
  record: DayRecord;
  agenda: Agenda;
  onClose(): void;
}

/** The name goes under what the day still lacks. */
export function SignOffSheet({ record, agenda, onClose }: SignOffSheetProps) {
  const { t } = useTranslation();
  const { profile, now } = agenda;
  const { day } = useServices();
  const display = useDisplay();
  const [comment, setComment] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const problem = describeProblem(noteProblem(comment), t);
  const batches = useBatchesOn(record.day, agenda).query.data;
  const openFails = [
    ...record.fails.filter(needsAction).map((fail) => ({
      id: fail.id,
      name: fullLabel(fail.latest),
      detail: describeFail(fail, now, display),
    })),
    ...(batches ?? [])
      .filter(isOpenFail)
      .map((batch) => ({ id: batch.id, name: batchTitle(batch), detail: describeProgress(batch, display) })),
  ];
  return (
    <>
      <SigningSheet
        deliberate
        profile={profile}
        title={`Sign off ${display.day(record.day)}`}
        text={describeDay(record)}
        confirmLabel="Sign off"
        disabled={!!problem || !batches}
        field={
          <Field
            hideLabel
            label="Comment"
            placeholder="Comment, if any"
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
        {missedIn(record.checks).map((check) => (
          <CheckRow key={check.id} check={check} />
        ))}
        {openFails.map(({ id, name, detail }) => (
          <TaskRow key={id} icon="warning" tone="fail" title={`Open fail: ${name}`} detail={detail} />
        ))}
      </SigningSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
