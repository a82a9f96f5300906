import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { fullLabel } from '../../domain/basics/text';
import { glanceAt } from '../../domain/day/days';
import { needsAction } from '../../domain/day/fails';
import { deletionIn } from '../../domain/journal/amendments';
import { useOpenReading } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { describeFailEnd, describeFailing, describeValueAt } from '../../language/fails';
import { describeDeletion } from '../../language/readings';
import type { ShownDay } from './shownDay';

const MOST_LISTED = 20;

export function DeletedFails({ record }: Pick<ShownDay, 'record'>) {
  const display = useDisplay();
  const { t } = display;
  return glanceAt(record).deletedFails.map((reading) => (
    <TaskRow
      key={reading.id}
      icon="delete-outline"
      tone="caution"
      title={t('day.fail.deleted', { label: fullLabel(reading) })}
      detail={`${describeValueAt(reading, reading, display)} · ${describeDeletion(deletionIn(reading.amendments)!, display)}`}
    />
  ));
}

/** The day's fails that need no action, after the items that are still failing today. Open fails have cards of their own. */
export function Fails({ record, agenda: { failing, openFails, now } }: ShownDay) {
  const display = useDisplay();
  const { t } = display;
  const openReading = useOpenReading();
  const stillFailing = failing.filter(
    ({ id }) => record.isToday && !openFails.some(({ latest }) => latest.id === id),
  );
  const ended = record.fails.filter(
    (fail) => !needsAction(fail) && !stillFailing.some(({ id }) => id === fail.latest.id),
  );
  const rows = [
    ...stillFailing.map((reading) => ({ reading, detail: describeFailing(reading, now, display) })),
    ...ended.slice(0, MOST_LISTED).map((fail) => ({
      reading: fail.first,
      detail: `${describeValueAt(fail.first, fail.first, display)} · ${describeFailEnd(fail, display)}`,
    })),
  ];
  if (rows.length + glanceAt(record).deletedFails.length === 0) return null;
  return (
    <Section title={t('day.fails.title')}>
      {rows.map(({ reading, detail }) => (
        <TaskRow
          key={reading.id}
          testID="fail-row"
          icon="error-outline"
          tone="fail"
          title={fullLabel(reading)}
          detail={detail}
          onPress={() => openReading(reading.id)}
        />
      ))}
      {ended.length > MOST_LISTED && (
        <AppText kind="small" tone="muted" className="px-1">
          {t('day.fails.more', { count: ended.length - MOST_LISTED })}
        </AppText>
      )}
      <DeletedFails record={record} />
    </Section>
  );
}
