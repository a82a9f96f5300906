import { useState } from 'react';

import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { TaskRow } from '../../components/TaskRow';
import { describeToDo, type Agenda } from '../../domain/day/agenda';
import { missedIn, type DayRecord } from '../../domain/day/days';
import { openAmong } from '../../domain/day/fails';
import { describeDay } from '../../domain/day/glance';
import { noteProblem } from '../../domain/note';
import { fullLabel } from '../../domain/shortLabel';
import { tidy } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { CheckRow } from './CheckRow';
import { SigningSheet } from './SigningSheet';

interface SignOffSheetProps {
  record: DayRecord;
  agenda: Agenda;
  onClose(): void;
}

/** The name goes under what the day still lacks. */
export function SignOffSheet({ record, agenda: { profile, now }, onClose }: SignOffSheetProps) {
  const { day } = useServices();
  const display = useDisplay();
  const [comment, setComment] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const problem = noteProblem(comment);
  return (
    <>
      <SigningSheet
        deliberate
        profile={profile}
        title={`Sign off ${display.day(record.day)}`}
        text={describeDay(record)}
        confirmLabel="Sign off"
        disabled={!!problem}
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
        {openAmong(record.fails, profile.items, now).map((fail) => (
          <TaskRow
            key={fail.id}
            icon="warning"
            tone="fail"
            title={`Open fail: ${fullLabel(fail.latest)}`}
            detail={describeToDo({ kind: 'fail', id: fail.id, fail }, now, display).detail}
          />
        ))}
      </SigningSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
