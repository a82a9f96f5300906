import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { StepSheet } from '../../components/StepSheet';
import type { Agenda } from '../../domain/day/agenda';
import { canClose, type DayRecord } from '../../domain/day/days';
import { describeClosed } from '../../domain/day/words';
import { dayOf, type Stamp } from '../../domain/basics/time';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { SigningSheet } from '../shared/day/SigningSheet';

interface ClosingProps {
  record: DayRecord;
  agenda: Agenda;
}

function whatClosingDoes({ day, worked, closed }: DayRecord, now: Stamp): string {
  if (closed.length > 0) return 'This day is already marked Closed.';
  if (day >= dayOf(now))
    return worked ? 'No more checks today. Earlier checks still count.' : 'No checks on this day.';
  return worked
    ? 'Food was measured on this day, so it cannot be marked Closed.'
    : 'No checks on this day. The record will show that you said so afterwards.';
}

/** The chosen day's menu, where the kitchen is said to be closed. */
export function DayMenu({ record, agenda: { profile, now }, onClose }: ClosingProps & { onClose(): void }) {
  const { day } = useServices();
  const date = useDisplay().day(record.day);
  const [closing, setClosing] = useState(false);
  const text = whatClosingDoes(record, now);
  if (closing)
    return (
      <SigningSheet
        profile={profile}
        title={`Closed on ${date}?`}
        text={text}
        confirmLabel="Confirm"
        write={(by) => day.close(profile.id, record.day, by)}
        onDone={onClose}
      />
    );
  return (
    <StepSheet
      title={date}
      onDismiss={onClose}
      footer={<Button look="quiet" label="Cancel" onPress={onClose} />}
    >
      <ListRow
        title="Kitchen not open?"
        detail={text}
        trailing={
          <Button
            look="outline"
            label="Closed"
            disabled={!canClose(record, now)}
            onPress={() => setClosing(true)}
          />
        }
      />
    </StepSheet>
  );
}

/** Says who marked the day Closed, and takes that back. */
export function ClosedRow({ record, agenda: { profile } }: ClosingProps) {
  const { day } = useServices();
  const date = useDisplay().day(record.day);
  const [takingBack, setTakingBack] = useState(false);
  const [closed] = record.closed;
  return (
    <>
      {closed && (
        <ListRow
          icon="do-not-disturb-on"
          title={describeClosed(closed)}
          trailing={<Button look="quiet" label="Take back" onPress={() => setTakingBack(true)} />}
        />
      )}
      {takingBack && (
        <SigningSheet
          profile={profile}
          title="Take back Closed?"
          text={`The checks of ${date} will count again.`}
          confirmLabel="Take back"
          write={(by) => day.takeBack(record.closed, by)}
          onDone={() => setTakingBack(false)}
        />
      )}
    </>
  );
}
