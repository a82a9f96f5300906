import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ReadingRow } from '../../components/ReadingRow';
import { StepSheet } from '../../components/StepSheet';
import { AppText } from '../../components/AppText';
import type { Check } from '../../domain/day/checks';
import { checkTitle, describeCheck, describeWallTime } from '../../domain/day/words';
import type { Fail } from '../../domain/day/fails';
import type { ItemProgress } from '../../domain/day/progress';
import type { Profile } from '../../domain/profile/profile';
import { signature } from '../../domain/readings/remarks';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { useOpenReading } from '../../hooks/useOpenReading';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { SigningSheet } from '../shared/day/SigningSheet';

interface CheckSheetProps {
  check: Check;
  profile: Profile;
  /** Those that its readings may have begun. */
  fails: Fail[];
  onClose(): void;
}

/** What answers for each of a check's items. */
export function CheckSheet({ check, profile, fails, onClose }: CheckSheetProps) {
  const { day } = useServices();
  const display = useDisplay();
  const today = useCurrentDay();
  const openReading = useOpenReading();
  const [takingBack, setTakingBack] = useState<ItemProgress>();
  const hours = [check.opens, check.closes].map((time) => describeWallTime(time, display)).join(' to ');

  function leaveFor(readingId: string) {
    onClose();
    openReading(readingId);
  }

  function rowsOf(line: ItemProgress) {
    const { item, readings, notInUse, removed } = line;
    if (readings.length > 0)
      return readings.map((reading) => (
        <ReadingRow
          key={reading.id}
          alike
          reading={{ ...reading, fail: fails.find(({ first }) => first.id === reading.id) }}
          display={display}
          today={today}
          onPress={leaveFor}
        />
      ));
    const [said] = notInUse;
    const unmeasured = removed ? 'Not measured, and removed from the checklist' : 'Not measured';
    return (
      <ListRow
        key={item.id}
        title={item.label}
        detail={said ? `Not in use (${signature(said)})` : unmeasured}
        trailing={said && <Button look="quiet" label="Take back" onPress={() => setTakingBack(line)} />}
      />
    );
  }

  return (
    <>
      <StepSheet
        title={checkTitle(check, display)}
        onDismiss={onClose}
        footer={<Button look="outline" label="Close" onPress={onClose} />}
      >
        <AppText kind="small" tone="muted">
          {describeCheck(check, display)} · on time {hours}
        </AppText>
        {check.items.flatMap(rowsOf)}
      </StepSheet>
      {takingBack && (
        <SigningSheet
          profile={profile}
          title="Take back Not in use?"
          text={`This check will then lack ${takingBack.item.label}.`}
          confirmLabel="Take back"
          write={(by) => day.takeBack(takingBack.notInUse, by)}
          onDone={() => setTakingBack(undefined)}
        />
      )}
    </>
  );
}
