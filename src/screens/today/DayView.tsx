import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { dotted } from '../../domain/basics/text';
import { isOpenFail } from '../../domain/cooling/batch';
import { useDisplay } from '../../hooks/useSettings';
import { describeClosed, describeDay } from '../../language/day';
import { signature } from '../../language/readings';
import { BatchTask } from '../shared/cooling/BatchTask';
import { Accuracy } from './Accuracy';
import { Checks } from './Checks';
import { Fails } from './Fails';
import { OpenFails } from './OpenFails';
import type { ShownDay } from './shownDay';
import { UndoButton } from './UndoButton';

/** One day's record. Today also has whatever other days have left to do. */
export function DayView({ record, agenda }: ShownDay) {
  const display = useDisplay();
  const { t } = display;
  const unsettled = record.isToday ? agenda.batches : [];
  const settled = record.batches.filter(({ id }) => !unsettled.some((batch) => batch.id === id));
  const batches = [...unsettled, ...settled.reverse()];
  const cooling = batches.filter((batch) => !isOpenFail(batch));
  const reopening = t('day.closed.undo.text', { date: display.day(record.day) });
  return (
    <>
      <AppText testID="day-summary" kind="label" className="px-1">
        {describeDay(record, display)}
      </AppText>
      {record.closed[0] && (
        <ListRow
          icon="do-not-disturb-on"
          title={describeClosed(record.closed[0], display)}
          trailing={<UndoButton said={record.closed} effect={reopening} profile={agenda.profile} />}
        />
      )}
      {record.changedSinceSignOff && (
        <Notice look="caution" text={t('day.signOff.changed')} detail={t('day.signOff.changedDetail')} />
      )}
      {record.signOffs.map((signOff) => (
        <TaskRow
          key={signOff.id}
          icon="draw"
          title={t('day.signOff.done')}
          detail={dotted(signature(signOff, display), signOff.comment)}
        />
      ))}
      <OpenFails record={record} agenda={agenda} batches={batches.filter(isOpenFail)} />
      <Fails record={record} agenda={agenda} />
      {cooling.length > 0 && (
        <Section title={t('cooling.title')}>
          {cooling.map((batch) => (
            <BatchTask key={batch.id} batch={batch} now={agenda.now.instant} />
          ))}
        </Section>
      )}
      <Checks record={record} agenda={agenda} />
      <Accuracy record={record} agenda={agenda} />
    </>
  );
}
