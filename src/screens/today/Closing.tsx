import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { canClose, describeClosed, type DayRecord } from '../../domain/day/days';
import type { Profile } from '../../domain/profile/profile';
import { dayOf, type Stamp } from '../../domain/basics/time';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { SigningSheet } from '../shared/day/SigningSheet';

interface ClosingProps {
  record: DayRecord;
  profile: Profile;
  now: Stamp;
}

function whatClosingDoes({ day, readings }: DayRecord, now: Stamp): string {
  if (day < dayOf(now))
    return 'Its checks will not count as missed. The record will show that this was said afterwards.';
  return readings.length > 0
    ? 'The checks still to come will not be owed. Its readings and earlier misses stay.'
    : 'None of its checks will be owed.';
}

/** Says that the kitchen is closed for the day, or takes that back. */
export function Closing({ record, profile, now }: ClosingProps) {
  const { day } = useServices();
  const date = useDisplay().day(record.day);
  const [step, setStep] = useState<'close' | 'takeBack'>();
  const [closed] = record.closed;
  const sheet = { profile, onDone: () => setStep(undefined) };
  return (
    <>
      {closed && (
        <ListRow
          icon="do-not-disturb-on"
          title={describeClosed(closed)}
          trailing={<Button look="quiet" label="Take back" onPress={() => setStep('takeBack')} />}
        />
      )}
      {canClose(record, now) && (
        <ListRow
          icon="do-not-disturb-on"
          title="Kitchen not open?"
          trailing={<Button look="outline" label="Closed" onPress={() => setStep('close')} />}
        />
      )}
      {step === 'close' && (
        <SigningSheet
          {...sheet}
          title={`Closed on ${date}?`}
          text={whatClosingDoes(record, now)}
          confirmLabel="Confirm"
          write={(by) => day.close(profile.id, record.day, by)}
        />
      )}
      {step === 'takeBack' && (
        <SigningSheet
          {...sheet}
          title="Take back Closed?"
          text={`The checks of ${date} will be owed again.`}
          confirmLabel="Take back"
          write={(by) => day.takeBack(record.closed, by)}
        />
      )}
    </>
  );
}
