import { LOST_AFTER_MS } from '../../domain/measuring/probe';
import { wallClockMs, type Clock } from '../../domain/basics/time';

/** A stamp is in whole seconds, and a packet may be a little late. */
const SLACK_MS = 1500;
/** Longer than the slack, so that a stamp which stands still cannot seem to keep pace. */
const PACED_AFTER_MS = 1900;

/**
 * Tells a value taken just now from one that the device stored earlier: its stamp is near the phone's time, or,
 * where the device's clock is wrong or unset, the stamps have been keeping pace with the phone's.
 */
export function createStampJudge(clock: Clock): (stampMs: number) => boolean {
  let run = { since: 0, least: -Infinity, most: Infinity };
  return (stampMs) => {
    const now = clock.monotonic();
    const lead = stampMs - now;
    run = { since: run.since, least: Math.min(run.least, lead), most: Math.max(run.most, lead) };
    if (run.most - run.least >= SLACK_MS) run = { since: now, least: lead, most: lead };
    return Math.abs(stampMs - wallClockMs(clock.now())) < LOST_AFTER_MS || now - run.since >= PACED_AFTER_MS;
  };
}
