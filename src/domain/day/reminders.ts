// When the phone should speak up while the app is closed.
import { batchTitle, describeGoal } from '../../language/cooling';
import type { Display } from '../../language/display';
import { isRunning, type Batch, type RunningBatch } from '../cooling/batch';
import type { Check } from './checks';
import { checkTitle } from './words';
import { MINUTE_MS, stampOf, type Stamp } from '../basics/time';
import type { Profile, ProfileHeading } from '../profile/profile';
import type { KitchenClock } from './zones';
import type { TaskRef } from '../measuring/task';

/** What a tap on a reminder opens. */
export interface TaskLink {
  profileId: string;
  task: TaskRef;
}

export interface Reminder {
  instant: number;
  title: string;
  body: string;
  link: TaskLink;
}

/** iOS keeps no more than 64. */
export const MOST_REMINDERS = 60;
export const DAYS_AHEAD = 7;
const LAST_CALL_MS = 20 * MINUTE_MS;
/** Android may deliver one this late, so it stays planned although its time has passed. */
const LATE_MS = 60 * MINUTE_MS;

/** The practice profile always has a check coming, and would never be quiet. Its cooling shows a reminder. */
export const remindsOfChecks = ({ practice, groups }: Profile) =>
  !practice && groups.some(({ times }) => times.length > 0);

/** Whether Settings has a switch for it. */
export const hasReminders = (profile: Profile) =>
  remindsOfChecks(profile) ||
  (!profile.practice && profile.items.some((item) => item.active && item.cooling));

/** When the kitchen's clock will read this, though the clocks change in between. */
function instantOf(wallTime: number, now: Stamp, inKitchen: KitchenClock): number {
  const zoneAt = (instant: number) => inKitchen(stampOf(new Date(instant))).offsetMin;
  const unchanged = wallTime - inKitchen(now).offsetMin * MINUTE_MS;
  return unchanged - (zoneAt(unchanged) - zoneAt(now.instant)) * MINUTE_MS;
}

function ofCheck(
  { profile: { id: profileId, name }, inKitchen }: Outlook,
  check: Check,
  now: Stamp,
  display: Display,
): Reminder {
  return {
    instant: instantOf(check.at, now, inKitchen),
    title: checkTitle(check, display),
    body: `${name} · Check due`,
    link: { profileId, task: { kind: 'check', groupId: check.group.id } },
  };
}

function ofBatch({ id: profileId, name }: ProfileHeading, batch: RunningBatch, display: Display): Reminder[] {
  const [start, deadline] = [batch.timedFrom.instant, batch.next.deadline.instant];
  const instants = new Set([Math.round((start + deadline) / 2), deadline - LAST_CALL_MS, deadline]);
  const goal = describeGoal(batch, batch.next, display);
  return [...instants]
    .filter((instant) => instant > start)
    .map((instant) => ({
      instant,
      title: batchTitle(batch),
      body: `${name} · ${instant === deadline ? 'Time is up' : 'Measure it'}: ${goal}`,
      link: { profileId, task: { kind: 'batch', batchId: batch.id } },
    }));
}

export interface Outlook {
  profile: ProfileHeading;
  inKitchen: KitchenClock;
  checks: Check[];
  batches: Batch[];
}

/** Cooling first, and then the soonest checks. Only the open app can plan more, so the last one says so. */
export function planReminders(outlooks: readonly Outlook[], now: Stamp, display: Display): Reminder[] {
  const cooling = outlooks.flatMap(({ profile, batches }) =>
    batches.filter(isRunning).flatMap((batch) => ofBatch(profile, batch, display)),
  );
  const checking = outlooks.flatMap((outlook) =>
    outlook.checks
      .filter(({ state }) => state === 'later' || state === 'due' || state === 'overdue')
      .map((check) => ofCheck(outlook, check, now, display)),
  );
  const wanted = [cooling, checking]
    .flatMap((reminders) => reminders.sort((a, b) => a.instant - b.instant))
    .filter(({ instant }) => instant > now.instant - LATE_MS);
  const planned = wanted.slice(0, MOST_REMINDERS);
  // Checks come round for ever, and cooling ends.
  const runsOut = checking.length > 0 || wanted.length > planned.length;
  return planned.map((reminder) =>
    runsOut && reminder === planned.at(-1)
      ? { ...reminder, body: `${reminder.body}\nOpen the app to keep getting reminders.` }
      : reminder,
  );
}
