import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { isOpenFail } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { isOpenAt } from '../../domain/day/checks';
import type { DayRecord } from '../../domain/day/days';
import { needsAction } from '../../domain/day/fails';
import { describeDay } from '../../language/day';
import { dayOf } from '../../domain/basics/time';
import { useDisplay } from '../../hooks/useSettings';
import { BatchTask } from '../shared/cooling/BatchTask';
import { Accuracy } from './Accuracy';
import { Checks } from './Checks';
import { ClosedRow } from './Closing';
import { Fails } from './Fails';
import { OpenFails } from './OpenFails';
import { SignOffs } from './SignOffs';

/** One day's record. Today also has whatever other days have left to do. */
export function DayView({ record, agenda }: { record: DayRecord; agenda: Agenda }) {
  const display = useDisplay();
  const { profile, now } = agenda;
  const isToday = record.day === dayOf(now);
  const overMidnight = agenda.checks.filter(
    (check) => isToday && check.day !== record.day && isOpenAt(check, now),
  );
  const checks = [...overMidnight, ...record.checks].sort((a, b) => a.at - b.at);
  const unsettled = isToday ? agenda.batches : [];
  const settled = record.batches.filter(({ id }) => !unsettled.some((batch) => batch.id === id));
  const batches = [...unsettled, ...settled.reverse()];
  const cooling = batches.filter((batch) => !isOpenFail(batch));
  const scheduled = checks.length > 0 || profile.groups.some(({ times }) => times.length > 0);
  return (
    <>
      <AppText testID="day-summary" kind="label" className="px-1">
        {describeDay(record, display)}
      </AppText>
      <ClosedRow record={record} agenda={agenda} />
      <SignOffs record={record} />
      <OpenFails
        agenda={agenda}
        fails={isToday ? agenda.openFails : record.fails.filter(needsAction)}
        batches={batches.filter(isOpenFail)}
        older={isToday ? agenda.olderFails : 0}
      />
      <Fails record={record} agenda={agenda} />
      {cooling.length > 0 && (
        <Section title={display.t('cooling.title')}>
          {cooling.map((batch) => (
            <BatchTask key={batch.id} batch={batch} now={now.instant} />
          ))}
        </Section>
      )}
      <Checks
        checks={checks}
        profile={profile}
        fails={[...record.fails, ...agenda.openFails, ...agenda.rechecks]}
      />
      {!scheduled && (
        <AppText kind="small" tone="muted" className="px-1">
          {display.t('day.checks.none')}
        </AppText>
      )}
      <Accuracy day={record.day} agenda={agenda} />
    </>
  );
}
