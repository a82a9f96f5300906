import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ReadingRow } from '../../components/ReadingRow';
import { StepSheet } from '../../components/StepSheet';
import { AppText } from '../../components/AppText';
import type { Check } from '../../domain/day/checks';
import { checkTitle, describeCheck, describeWallTime } from '../../language/day';
import type { Fail } from '../../domain/day/fails';
import type { ItemProgress } from '../../domain/day/progress';
import type { Profile } from '../../domain/profile/profile';
import { useCurrentDay } from '../../hooks/useDay';
import { useOpenReading } from '../../hooks/useReadings';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { signature } from '../../language/readings';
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
  const { t } = display;
  const today = useCurrentDay();
  const openReading = useOpenReading();
  const [takingBack, setTakingBack] = useState<ItemProgress>();
  const [from, to] = [describeWallTime(check.opens, display), describeWallTime(check.closes, display)];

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
    const unmeasured = removed ? t('day.check.item.removed') : t('day.check.item.unmeasured');
    return (
      <ListRow
        key={item.id}
        title={item.label}
        detail={said ? t('day.check.item.notInUse', { signature: signature(said, display) }) : unmeasured}
        trailing={said && <Button look="quiet" label={t('day.undo')} onPress={() => setTakingBack(line)} />}
      />
    );
  }

  return (
    <>
      <StepSheet
        title={checkTitle(check, display)}
        onDismiss={onClose}
        footer={<Button look="outline" label={t('day.check.close')} onPress={onClose} />}
      >
        <AppText kind="small" tone="muted">
          {describeCheck(check, display)} · {t('day.check.hours', { from, to })}
        </AppText>
        {check.items.flatMap(rowsOf)}
      </StepSheet>
      {takingBack && (
        <SigningSheet
          profile={profile}
          title={t('day.check.undo.title')}
          text={t('day.check.undo.text', { label: takingBack.item.label })}
          confirmLabel={t('day.undo')}
          write={(by) => day.takeBack(takingBack.notInUse, by)}
          onDone={() => setTakingBack(undefined)}
        />
      )}
    </>
  );
}
