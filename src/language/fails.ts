// What is said of a fail and how it ended.
import type { TFunction } from 'i18next';

import { formatAgainst } from '../domain/basics/limits';
import { dotted, isolated } from '../domain/basics/text';
import { dayOf, type Stamp } from '../domain/basics/time';
import type { StoredReading } from '../domain/readings/reading';
import type { CorrectiveAction, Fail } from '../domain/day/fails';
import type { Display } from './display';

/** "Failed yesterday 10:10, 11.2 °C" */
export function describeFailing(reading: StoredReading, now: Stamp, display: Display): string {
  const daysAgo = dayOf(now) - dayOf(reading);
  const facts = { time: display.time(reading), value: formatAgainst(reading.value, reading, display.unit) };
  if (daysAgo === 0) return display.t('day.fail.today', facts);
  if (daysAgo === 1) return display.t('day.fail.yesterday', facts);
  return display.t('day.fail.earlier', { ...facts, date: display.date(reading) });
}

/** "3.6 °C at 07:41", with the date if it is not of the day in mind. */
export function describeValueAt(reading: StoredReading, inMind: Stamp, display: Display): string {
  const facts = { time: display.time(reading), value: formatAgainst(reading.value, reading, display.unit) };
  return dayOf(reading) === dayOf(inMind)
    ? display.t('day.fail.valueAt', facts)
    : display.t('day.fail.valueOn', { ...facts, date: display.date(reading) });
}

const oneLine = (actions: readonly CorrectiveAction[]) =>
  [...new Set(actions.flatMap(({ text }) => text.split('\n')))].map(isolated).join('; ');

/** What was done since the fail's latest reading. */
function describeAction({ latest, rechecks, actions, end }: Fail, t: TFunction): string {
  if (end === 'noAction') return t('day.fail.noAction');
  return oneLine(actions.filter(({ instant }) => rechecks.length === 0 || instant >= latest.instant));
}

/** "9.6 °C at 06:33 · Moved to the walk-in" */
export const describeFail = (fail: Fail, now: Stamp, display: Display) =>
  `${describeValueAt(fail.latest, now, display)} · ${describeAction(fail, display.t)}`;

/** "Door closed · 3.6 °C at 07:41", "Discarded", "No action recorded" */
export function describeFailEnd(fail: Fail, display: Display): string {
  const { first, latest, rechecks, actions, end } = fail;
  const { t } = display;
  if (rechecks.length === 0) return describeAction(fail, t);
  const recheck = describeValueAt(latest, first, display);
  if (end === 'passed') return dotted(oneLine(actions) || t('day.fail.noAction'), recheck);
  const before = actions.filter(({ instant }) => instant < latest.instant);
  return dotted(oneLine(before), t('day.fail.still', { reading: recheck }), describeAction(fail, t));
}
