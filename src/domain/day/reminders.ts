// When the phone should speak up while the app is closed.
import { isRunning, type Batch, type RunningBatch } from '../cooling/batch';
import { isWaiting, type Check } from './checks';
import { MINUTE_MS, stampOf, type Stamp } from '../basics/time';
import { hasCheckTimes, type Profile, type ProfileHeading } from '../profile/profile';
import type { KitchenClock } from './zones';
import type { TaskRef } from '../measuring/task';

/** What a tap on a reminder opens. */
export interface TaskLink {
  profileId: string;
  task: TaskRef;
}

export interface PlannedReminder {
  instant: number;
  about: Check | RunningBatch;
  profile: ProfileHeading;
  /** More will be needed after this one, and only the open app can plan them. */
  last?: boolean;
}

/** As the system shows it. */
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

/** Nobody has to do a practice profile's daily check. Its cooling shows a reminder. */
export const remindsOfChecks = (profile: Profile) => !profile.practice && hasCheckTimes(profile);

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

function ofChecks({ profile, checks, inKitchen }: Outlook, now: Stamp): PlannedReminder[] {
  return checks
    .filter((check) => check.state === 'later' || isWaiting(check))
    .map((check) => ({ instant: instantOf(check.at, now, inKitchen), about: check, profile }));
}

function ofBatches({ profile, batches }: Outlook): PlannedReminder[] {
  return batches.filter(isRunning).flatMap((batch) => {
    const [start, deadline] = [batch.timedFrom.instant, batch.next.deadline.instant];
    const instants = new Set([Math.round((start + deadline) / 2), deadline - LAST_CALL_MS, deadline]);
    return [...instants].filter((one) => one > start).map((instant) => ({ instant, about: batch, profile }));
  });
}

export interface Outlook {
  profile: ProfileHeading;
  inKitchen: KitchenClock;
  checks: Check[];
  batches: Batch[];
}

/** Cooling first, and then the soonest checks. */
export function planReminders(outlooks: readonly Outlook[], now: Stamp): PlannedReminder[] {
  const cooling = outlooks.flatMap(ofBatches);
  const checking = outlooks.flatMap((outlook) => ofChecks(outlook, now));
  const wanted = [cooling, checking]
    .flatMap((reminders) => reminders.sort((a, b) => a.instant - b.instant))
    .filter(({ instant }) => instant > now.instant - LATE_MS);
  const planned = wanted.slice(0, MOST_REMINDERS);
  // Checks come round for ever, and cooling ends.
  const runsOut = checking.length > 0 || wanted.length > planned.length;
  return planned.map((one) => ({ ...one, last: runsOut && one === planned.at(-1) }));
}

export const linkOf = ({ about, profile }: PlannedReminder): TaskLink => ({
  profileId: profile.id,
  task: 'group' in about ? { kind: 'check', groupId: about.group.id } : { kind: 'batch', batchId: about.id },
});
