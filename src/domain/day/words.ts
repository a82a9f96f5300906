// What is said of checks, days and what is waiting.
import { tIn } from '../../language';
import { describeStanding } from '../../language/accuracy';
import { describeBatchCounts } from '../../language/cooling';
import type { Display } from '../../language/display';
import { counted, fullLabel } from '../basics/text';
import { DAY_MS, dayOf, type DateStyle, type Stamp } from '../basics/time';
import { isRunning } from '../cooling/batch';
import { signature } from '../readings/remarks';
import {
  checkFor,
  dueTestOf,
  MOST_OLDER_FAILS,
  nextCheckOf,
  openFailCount,
  waitingChecks,
  type Agenda,
  type Task,
} from './agenda';
import { isFinished, isWaiting, type Check } from './checks';
import { lateIn, missedIn, saidAfterwards, type DayRecord } from './days';
import type { Closed } from './entries';
import { describeFail } from './failWords';
import { glanceAt } from './glance';
import { answeredCount, describeCount, namesIn, tallyOf } from './progress';

type Part = string | false | undefined;

const present = (parts: Part[]) => parts.filter((part): part is string => !!part);
const dotted = (...parts: Part[]) => present(parts).join(' · ');
const listed = (...parts: Part[]) => present(parts).join(', ');

/** A wall-clock time, in the phone's style. */
export const describeWallTime = (time: number, style: DateStyle) =>
  style.time({ instant: time, offsetMin: 0 });

/** "Fridges, 12:00" */
export const checkTitle = ({ group, at }: Check, style: DateStyle) =>
  `${group.name}, ${describeWallTime(at, style)}`;

const STATE_WORDS = {
  later: 'Later',
  due: 'Due',
  overdue: 'Overdue',
  done: 'Done',
  late: 'Late',
  notInUse: 'Not in use',
  missed: 'Missed',
  closed: 'Closed',
};

/** "Due · 4 of 10", "Late, 10:10 · 10 of 10 · 1 failed · Early shift", "Missed · 3 of 10 not measured" */
export function describeCheck(check: Check, style: DateStyle): string {
  const { state, items, finishedAt } = check;
  const names = isFinished(check) && listed(...namesIn(check));
  if (state === 'notInUse') return dotted(STATE_WORDS[state], names);
  const answered = answeredCount(check);
  const removed = items.filter((line) => line.removed).length;
  const { failed, unused } = tallyOf(check);
  return dotted(
    listed(STATE_WORDS[state], finishedAt !== undefined && describeWallTime(finishedAt, style)),
    state === 'missed'
      ? `${items.length - answered} of ${items.length} not measured`
      : (answered > 0 || isWaiting(check)) && describeCount(check),
    !isWaiting(check) && failed > 0 && `${failed} failed`,
    !isWaiting(check) && unused > 0 && `${unused} not in use`,
    names,
    removed > 0 && `${removed} removed from the checklist`,
  );
}

/** "Closed (Late shift, 4 Jan 06:30)", or "Closed (said afterwards by Late shift, 5 Jan 09:10)" */
export const describeClosed = (closed: Closed) =>
  `Closed (${saidAfterwards(closed) ? 'said afterwards by ' : ''}${signature(closed)})`;

/** "21 readings, 1 failed · 1 cooling batch, 0 failed · 1 of 3 checks done, 1 late, 1 missed" */
export function describeDay(record: DayRecord): string {
  const { readings, batches } = record;
  const { failedReadings, failedBatches, owed, done, late, missed } = glanceAt(record);
  return dotted(
    readings.length > 0
      ? `${counted(readings.length, 'reading')}, ${failedReadings} failed`
      : batches.length === 0 && 'No readings',
    batches.length > 0 && describeBatchCounts({ total: batches.length, failed: failedBatches }, tIn('en')),
    owed > 0 &&
      listed(
        `${done} of ${counted(owed, 'check')} done`,
        late > 0 && `${late} late`,
        missed > 0 && `${missed} missed`,
      ),
  );
}

/** For the day picker. What went wrong comes first, so that "Signed" cannot push it out of sight. */
export function dayMarks(record: DayRecord): string[] {
  const { open, failed, missed, late } = glanceAt(record);
  return present([
    open > 0 ? `${open} open` : failed > 0 && `${failed} failed`,
    missed > 0 && `${missed} missed`,
    late > 0 && `${late} late`,
    record.signOffs.length > 0 && (record.changedSinceSignOff ? 'Changed' : 'Signed'),
    record.closed.length > 0 && 'Closed',
  ]);
}

const lapses = (checks: readonly Check[]) => {
  const [missed, late] = [missedIn(checks).length, lateIn(checks).length];
  return listed(
    missed > 0 && `${counted(missed, 'check')} missed`,
    late > 0 && `${counted(late, 'check')} late`,
  );
};

/** "Yesterday: 2 failed, 3 checks missed", or nothing if all went well. */
export function describeLastDay(record: DayRecord, now: Stamp, style: DateStyle): string {
  const { failed } = glanceAt(record);
  const wrong = listed(failed > 0 && `${failed} failed`, lapses(record.checks));
  return wrong && `${record.day === dayOf(now) - 1 ? 'Yesterday' : style.weekday(record.day)}: ${wrong}`;
}

/** "Kitchen time 03:35", on a phone whose clock reads otherwise. */
export const describeKitchenTime = ({ now, inOtherZone }: Agenda, style: DateStyle) =>
  inOtherZone ? `Kitchen time ${style.time(now)}` : undefined;

/** For a timed item between its checks, so that nobody walks the fridges believing that it counts for one. */
export function describeWait(agenda: Agenda, itemId: string, style: DateStyle): string | undefined {
  const next = nextCheckOf(agenda, itemId);
  if (!next || checkFor(agenda, itemId)) return undefined;
  const tomorrow = next.opens >= (dayOf(agenda.now) + 1) * DAY_MS ? ' tomorrow' : '';
  return `Between checks. The next opens${tomorrow} at ${describeWallTime(next.opens, style)}.`;
}

const countedUpTo = (count: number, noun: string) =>
  count > MOST_OLDER_FAILS ? `Over ${counted(MOST_OLDER_FAILS, noun)}` : counted(count, noun);

export function describeTask(task: Exclude<Task, { kind: 'batch' }>, now: Stamp, display: Display) {
  switch (task.kind) {
    case 'fail':
      return {
        title: `${fullLabel(task.fail.latest)} failed`,
        detail: describeFail(task.fail, now, display),
      };
    case 'olderFails':
      return { title: countedUpTo(task.count, 'older fail'), detail: 'No action recorded' };
    case 'check':
      return { title: checkTitle(task, display), detail: describeCheck(task, display) };
    case 'accuracy':
      return { title: 'Probe accuracy', detail: describeStanding(task.last, dayOf(now), display) };
    case 'recheck':
      return {
        title: `Recheck ${fullLabel(task.fail.first)}`,
        detail: describeFail(task.fail, now, display),
      };
  }
}

/** "1 open fail · Fridges overdue" */
export function describeAgenda(agenda: Agenda, probeId?: string): string {
  const { batches, failing, checks, now } = agenda;
  const dueTest = dueTestOf(agenda, probeId);
  const fails = openFailCount(agenda);
  const cooling = batches.filter(isRunning).length;
  const named = (state: Check['state']) => {
    const found = waitingChecks(checks).filter((check) => check.state === state);
    return (
      found.length > 0 &&
      `${found.length > 1 ? counted(found.length, 'check') : found[0]!.group.name} ${state}`
    );
  };
  return dotted(
    fails > 0 && countedUpTo(fails, 'open fail'),
    failing.length > 0 &&
      `${failing.length > 1 ? counted(failing.length, 'item') : failing[0]!.label} failing`,
    cooling > 0 && `${cooling} cooling`,
    named('overdue'),
    named('due'),
    dueTest && (dueTest.failedIn ? 'Probe check failed' : 'Probe check due'),
    lapses(checks.filter(({ day }) => day === dayOf(now))),
  );
}

/** What to say when nothing is waiting. */
export function describeLull({ checks, closedToday, now }: Agenda, display: Display): string {
  if (closedToday) return 'Closed today';
  const next = checks.find(({ day, state }) => day === dayOf(now) && state === 'later');
  return next ? `Next: ${checkTitle(next, display)}` : 'Nothing due';
}
