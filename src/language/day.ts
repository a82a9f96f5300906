// What is said of checks, days and what is waiting.
import type { TFunction } from 'i18next';

import { fullLabel, dotted, lines } from '../domain/basics/text';
import { DAY_MS, dayOf, type DateStyle, type Stamp } from '../domain/basics/time';
import { isRunning } from '../domain/cooling/batch';
import {
  checkFor,
  dueTestOf,
  MOST_OLDER_FAILS,
  nextCheckOf,
  openFailCount,
  waitingChecks,
  type Agenda,
  type Task,
} from '../domain/day/agenda';
import { isFinished, isWaiting, type Check } from '../domain/day/checks';
import { lateIn, missedIn, saidAfterwards, type DayRecord, glanceAt } from '../domain/day/days';
import type { Closed } from '../domain/day/entries';
import { answeredCount, namesIn, tallyOf } from '../domain/day/progress';
import { linkOf, type PlannedReminder, type Reminder } from '../domain/day/reminders';
import { describeStanding } from './accuracy';
import { batchTitle, describeBatchCounts, describeGoal } from './cooling';
import type { Display } from './display';
import { describeFail } from './fails';
import { signature } from './readings';

type Part = string | false | undefined;

const present = (parts: Part[]) => parts.filter((part): part is string => !!part);
const listed = (...parts: Part[]) => present(parts).join(', ');

/** A wall-clock time, in the phone's style. */
export const describeWallTime = (time: number, style: DateStyle) =>
  style.time({ instant: time, offsetMin: 0 });

/** "Fridges, 12:00" */
export const checkTitle = ({ group, at }: Check, style: DateStyle) =>
  `${group.name}, ${describeWallTime(at, style)}`;

/** "2 failed", and nothing for none. */
const ifAny = (
  what: 'failed' | 'open' | 'missed' | 'late' | 'checksMissed' | 'checksLate',
  count: number,
  t: TFunction,
) => count > 0 && t(`day.count.${what}`, { count });

/** "Due · 4 of 10", "Late, 10:10 · 10 of 10 · 1 failed · Early shift", "Missed · 3 of 10 not measured" */
export function describeCheck(check: Check, display: Display): string {
  const { t } = display;
  const { state, items, finishedAt } = check;
  const names = isFinished(check) && listed(...namesIn(check));
  if (state === 'notInUse') return dotted(t(`day.check.state.${state}`), names);
  const answered = answeredCount(check);
  const removed = items.filter((line) => line.removed).length;
  const { failed, unused } = tallyOf(check);
  return dotted(
    listed(t(`day.check.state.${state}`), finishedAt !== undefined && describeWallTime(finishedAt, display)),
    state === 'missed'
      ? t('day.check.unmeasured', { left: items.length - answered, total: items.length })
      : (answered > 0 || isWaiting(check)) && t('day.check.progress', { answered, total: items.length }),
    !isWaiting(check) && ifAny('failed', failed, t),
    !isWaiting(check) && unused > 0 && t('day.check.unused', { items: unused }),
    names,
    removed > 0 && t('day.check.removed', { count: removed }),
  );
}

/** "Closed (Late shift, 4 Jan 06:30)", or "Closed (said afterwards by Late shift, 5 Jan 09:10)" */
export const describeClosed = (closed: Closed, display: Display) =>
  display.t(saidAfterwards(closed) ? 'day.closed.afterwardsBy' : 'day.closed.by', {
    signature: signature(closed, display),
  });

/** "21 readings, 1 failed · 1 cooling batch, 0 failed · 1 of 3 checks done, 1 late, 1 missed" */
export function describeDay(record: DayRecord, { t }: Display): string {
  const { readings, batches } = record;
  const { failedReadings, failedBatches, owed, done, late, missed } = glanceAt(record);
  return dotted(
    readings.length > 0
      ? listed(
          t('day.count.readings', { count: readings.length }),
          t('day.count.failed', { count: failedReadings }),
        )
      : batches.length === 0 && t('day.count.noReadings'),
    batches.length > 0 && describeBatchCounts({ total: batches.length, failed: failedBatches }, t),
    owed > 0 &&
      listed(
        t('day.count.checksDone', { done, count: owed }),
        ifAny('late', late, t),
        ifAny('missed', missed, t),
      ),
  );
}

/** For the day picker. What went wrong comes first, so that "Signed" cannot push it out of sight. */
export function dayMarks(record: DayRecord, t: TFunction): string[] {
  const { open, failed, missed, late } = glanceAt(record);
  return present([
    ifAny('open', open, t) || ifAny('failed', failed, t),
    ifAny('missed', missed, t),
    ifAny('late', late, t),
    record.signOffs.length > 0 && t(record.changedSinceSignOff ? 'day.picker.changed' : 'day.picker.signed'),
    record.closed.length > 0 && t('day.check.state.closed'),
  ]);
}

const lapses = (checks: readonly Check[], t: TFunction) =>
  listed(ifAny('checksMissed', missedIn(checks).length, t), ifAny('checksLate', lateIn(checks).length, t));

/** "Yesterday: 2 failed, 3 checks missed", or nothing if all went well. */
export function describeLastDay(record: DayRecord, now: Stamp, display: Display): string {
  const { t } = display;
  const { failed } = glanceAt(record);
  const wrong = listed(ifAny('failed', failed, t), lapses(record.checks, t));
  return (
    wrong &&
    `${record.day === dayOf(now) - 1 ? t('common.yesterday') : display.weekday(record.day)}: ${wrong}`
  );
}

/** "Kitchen time 03:35", on a phone whose clock reads otherwise. */
export const describeKitchenTime = ({ now, inOtherZone }: Agenda, display: Display) =>
  inOtherZone ? display.t('day.kitchenTime', { time: display.time(now) }) : undefined;

/** For a timed item between its checks, so that nobody walks the fridges believing that it counts for one. */
export function describeWait(agenda: Agenda, itemId: string, display: Display): string | undefined {
  const next = nextCheckOf(agenda, itemId);
  if (!next || checkFor(agenda, itemId)) return undefined;
  const tomorrow = next.opens >= (dayOf(agenda.now) + 1) * DAY_MS;
  return display.t(tomorrow ? 'day.check.waitTomorrow' : 'day.check.wait', {
    time: describeWallTime(next.opens, display),
  });
}

export function describeTask(task: Exclude<Task, { kind: 'batch' }>, now: Stamp, display: Display) {
  const { t } = display;
  switch (task.kind) {
    case 'fail':
    case 'recheck':
      return {
        title: t(`day.task.${task.kind}`, { label: fullLabel(task.fail.latest) }),
        detail: describeFail(task.fail, now, display),
      };
    case 'olderFails':
      return {
        title:
          task.count > MOST_OLDER_FAILS
            ? t('day.task.manyOlderFails', { most: MOST_OLDER_FAILS })
            : t('day.task.olderFails', { count: task.count }),
        detail: t('day.fail.noAction'),
      };
    case 'check':
      return { title: checkTitle(task, display), detail: describeCheck(task, display) };
    case 'accuracy':
      return { title: t('accuracy.title'), detail: describeStanding(task.last, dayOf(now), display) };
  }
}

/** "1 open fail · Fridges overdue" */
export function describeAgenda(agenda: Agenda, t: TFunction, probeId?: string): string {
  const { batches, failing, checks, now } = agenda;
  const dueTest = dueTestOf(agenda, probeId);
  const fails = openFailCount(agenda);
  const cooling = batches.filter(isRunning).length;
  const named = (state: 'overdue' | 'due') => {
    const found = waitingChecks(checks).filter((check) => check.state === state);
    if (found.length > 1) return t(`day.waiting.${state}.checks`, { checks: found.length });
    return found[0] && t(`day.waiting.${state}.group`, { group: found[0].group.name });
  };
  return dotted(
    fails > MOST_OLDER_FAILS
      ? t('day.waiting.manyOpenFails', { most: MOST_OLDER_FAILS })
      : fails > 0 && t('day.waiting.openFails', { count: fails }),
    failing.length > 1
      ? t('day.waiting.failing.items', { items: failing.length })
      : failing[0] && t('day.waiting.failing.item', { label: failing[0].label }),
    cooling > 0 && t('day.waiting.cooling', { batches: cooling }),
    named('overdue'),
    named('due'),
    dueTest && t(dueTest.failedIn ? 'day.waiting.accuracyFailed' : 'day.waiting.accuracyDue'),
    lapses(
      checks.filter(({ day }) => day === dayOf(now)),
      t,
    ),
  );
}

/** What to say when nothing is waiting. */
export function describeLull({ checks, closedToday, now }: Agenda, display: Display): string {
  const { t } = display;
  if (closedToday) return t('day.waiting.closed');
  const next = checks.find(({ day, state }) => day === dayOf(now) && state === 'later');
  return next ? t('day.waiting.next', { check: checkTitle(next, display) }) : t('day.waiting.nothing');
}

function reminderWords({ instant, about }: PlannedReminder, display: Display) {
  const { t } = display;
  if ('group' in about) return { title: checkTitle(about, display), what: t('day.reminder.check') };
  const goal = describeGoal(about, about.next, display);
  const timeUp = instant === about.next.deadline.instant;
  return {
    title: batchTitle(about),
    what: t(timeUp ? 'day.reminder.timeUp' : 'day.reminder.measure', { goal }),
  };
}

export function describeReminder(planned: PlannedReminder, display: Display): Reminder {
  const { instant, profile, last } = planned;
  const { title, what } = reminderWords(planned, display);
  const body = lines(dotted(profile.name, what), last && display.t('day.reminder.last'));
  return { instant, title, body, link: linkOf(planned) };
}
