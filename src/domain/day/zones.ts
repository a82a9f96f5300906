// A kitchen's time zone, in which its checks are judged wherever a phone is.
import { memoize } from '../basics/memoize';
import { DAY_MS, offsetAt, systemZone, type Stamp } from '../basics/time';
import { byTime } from '../journal/entry';
import type { KitchenZone } from './entries';

function offsetIn(zone: string, instant: number): number | null {
  try {
    return offsetAt(instant, zone === systemZone() ? undefined : zone);
  } catch {
    // An old phone may not know a new zone's name.
    return null;
  }
}

/** Asking is slow on a phone, so it is done once a day, and for each instant only on a day when the clocks change. */
const offsetsAtMidnight = memoize((zone: string) => memoize((day: number) => offsetIn(zone, day * DAY_MS)));

/** Two phones may each have stored the first reading. The earlier holds until someone chooses another. */
const inForce = (zones: readonly KitchenZone[]) =>
  [...zones].sort(byTime).filter(({ chosen }, place) => chosen || place === 0);

/** Gives the same moment as the kitchen's clock read it. What happened before it had a zone keeps its own time. */
export function kitchenClock(zones: readonly KitchenZone[]) {
  const newestFirst = inForce(zones).reverse();
  return <Moment extends Stamp>(moment: Moment): Moment => {
    const zone = newestFirst.find(({ instant }) => instant <= moment.instant)?.zone;
    if (!zone) return moment;
    const day = Math.floor(moment.instant / DAY_MS);
    const [before, after] = [day, day + 1].map(offsetsAtMidnight(zone));
    const offsetMin = (before === after ? before : offsetIn(zone, moment.instant)) ?? moment.offsetMin;
    return offsetMin === moment.offsetMin ? moment : { ...moment, offsetMin };
  };
}

export type KitchenClock = ReturnType<typeof kitchenClock>;
