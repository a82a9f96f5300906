import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ReadingRow } from '../../components/ReadingRow';
import { StepSheet } from '../../components/StepSheet';
import { AppText } from '../../components/AppText';
import { dayOf } from '../../domain/basics/time';
import type { Check } from '../../domain/day/checks';
import { checkTitle, describeCheck, describeWallTime } from '../../language/day';
import type { ItemProgress } from '../../domain/day/progress';
import { useOpenReading } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { signature } from '../../language/readings';
import type { ShownDay } from './shownDay';
import { UndoButton } from './UndoButton';

/** Each of a check's items, with its readings or why it has none. */
export function CheckSheet({ record, agenda, check, onClose }: ShownDay & { check: Check; onClose(): void }) {
  const display = useDisplay();
  const { t } = display;
  const openReading = useOpenReading();
  const fails = [...record.fails, ...agenda.openFails, ...agenda.rechecks];
  const [from, to] = [describeWallTime(check.opens, display), describeWallTime(check.closes, display)];

  function leaveFor(readingId: string) {
    onClose();
    openReading(readingId);
  }

  function rowsOf({ item, readings, notInUse, removed }: ItemProgress) {
    if (readings.length > 0)
      return readings.map((reading) => (
        <ReadingRow
          key={reading.id}
          alike
          reading={{ ...reading, fail: fails.find(({ first }) => first.id === reading.id) }}
          display={display}
          today={dayOf(agenda.now)}
          onPress={leaveFor}
        />
      ));
    const [said] = notInUse;
    const effect = t('day.check.undo.text', { label: item.label });
    const unmeasured = removed ? t('day.check.item.removed') : t('day.check.item.unmeasured');
    return (
      <ListRow
        key={item.id}
        title={item.label}
        detail={said ? t('day.check.item.notInUse', { signature: signature(said, display) }) : unmeasured}
        trailing={said && <UndoButton said={notInUse} effect={effect} profile={agenda.profile} />}
      />
    );
  }

  return (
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
  );
}
