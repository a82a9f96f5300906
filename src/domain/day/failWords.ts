// What is said of a fail and how it ended.
import { formatAgainst } from '../basics/limits';
import { isolated } from '../basics/text';
import { dayOf, type Display, type Stamp } from '../basics/time';
import type { StoredReading } from '../readings/reading';
import type { CorrectiveAction, Fail } from './fails';

/** "Failed yesterday 10:10, 11.2 °C" */
export function describeFailing(reading: StoredReading, now: Stamp, display: Display): string {
  const daysAgo = dayOf(now) - dayOf(reading);
  const day = daysAgo === 0 ? 'today' : daysAgo === 1 ? 'yesterday' : display.date(reading);
  return `Failed ${day} ${display.time(reading)}, ${formatAgainst(reading.value, reading, display.unit)}`;
}

/** "3.6 °C at 07:41", with the date if it is not of the day in mind. */
export function describeValueAt(reading: StoredReading, inMind: Stamp, display: Display): string {
  const date = dayOf(reading) === dayOf(inMind) ? '' : ` on ${display.date(reading)}`;
  return `${formatAgainst(reading.value, reading, display.unit)} at ${display.time(reading)}${date}`;
}

const oneLine = (actions: readonly CorrectiveAction[]) =>
  [...new Set(actions.flatMap(({ text }) => text.split('\n')))].map(isolated).join('; ');

/** What was done since the fail's latest reading. */
export function describeAction({ latest, rechecks, actions, end }: Fail): string {
  if (end === 'noAction') return 'No action recorded';
  return oneLine(actions.filter(({ instant }) => rechecks.length === 0 || instant >= latest.instant));
}

/** "9.6 °C at 06:33 · Moved to the walk-in" */
export const describeFail = (fail: Fail, now: Stamp, display: Display) =>
  `${describeValueAt(fail.latest, now, display)} · ${describeAction(fail)}`;

/** "Door closed · 3.6 °C at 07:41", "Discarded", "No action recorded" */
export function describeFailEnd(fail: Fail, display: Display): string {
  const { first, latest, rechecks, actions, end } = fail;
  const recheck = () => describeValueAt(latest, first, display);
  if (end === 'passed') return `${oneLine(actions) || 'No action recorded'} · ${recheck()}`;
  const before = rechecks.length > 0 && [
    oneLine(actions.filter(({ instant }) => instant < latest.instant)),
    `still ${recheck()}`,
  ];
  return [...(before || []), describeAction(fail)].filter(Boolean).join(' · ');
}
