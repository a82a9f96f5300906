import { MOST_COOLING_MINUTES, type Cooling } from '../profile/profile';
import { RANGE_HIGH, toGrid, toTypedDegrees, type MilliC, type Unit } from '../basics/temperature';
import { definedIn, isBlank } from './checklist';
import { checkDegrees, numberIn } from './degrees';
import type { Fault } from './fault';

/** Cooling as a file or the editor has it. The last stage may leave its `to` to the item's high limit. */
export interface GivenCooling {
  from?: unknown;
  stages: { to?: unknown; minutes?: unknown }[];
}

/** `first…` are of the first of two stages; `to` and `minutes` of the last. */
export type CoolingFaults = Partial<
  Record<'stages' | 'from' | 'firstTo' | 'firstMinutes' | 'to' | 'minutes', Fault>
>;

export function checkCooling(
  given: GivenCooling,
  high: MilliC,
  unit: Unit,
): { cooling?: Cooling; faults: CoolingFaults } {
  const last = given.stages.at(-1);
  if (!last || given.stages.length > 2) return { faults: { stages: { code: 'stages' } } };
  if (high === RANGE_HIGH) return { faults: { to: { code: 'coolingNeedsHigh' } } };

  const faults: CoolingFaults = {};
  const written = (value: MilliC) => toTypedDegrees(value, unit);
  function temperature(key: 'from' | 'firstTo' | 'to', figure: unknown, above?: MilliC) {
    const { degrees, fault } = checkDegrees(key, figure, unit);
    const value = degrees === undefined ? undefined : toGrid(degrees, unit);
    if (fault) faults[key] = fault;
    else if (above !== undefined && value! <= above)
      faults[key] = { code: key === 'from' ? 'fromTooCold' : 'firstTooCold', figure: written(above) };
    return value;
  }
  function duration(key: keyof CoolingFaults, figure: unknown) {
    const minutes = numberIn(figure) ?? 0;
    if (!Number.isInteger(minutes) || minutes < 1 || minutes > MOST_COOLING_MINUTES)
      faults[key] = { code: 'notMinutes', figure: MOST_COOLING_MINUTES };
    return minutes;
  }

  const earlier = given.stages.slice(0, -1).map((stage) => ({
    to: temperature('firstTo', stage.to, high) ?? high,
    minutes: duration('firstMinutes', stage.minutes),
  }));
  const minutes = duration('minutes', last.minutes);
  if (earlier[0] && !faults.firstMinutes && minutes <= earlier[0].minutes)
    faults.minutes ??= { code: 'lastTooSoon', figure: earlier[0].minutes };
  if (!isBlank(last.to) && temperature('to', last.to) !== high)
    faults.to ??= { code: 'lastNotHigh', figure: written(high) };
  const from = isBlank(given.from) ? undefined : temperature('from', given.from, earlier[0]?.to ?? high);

  if (Object.keys(faults).length > 0) return { faults };
  return { cooling: definedIn({ from, stages: [...earlier, { to: high, minutes }] }), faults };
}

export const writtenCooling = ({ from, stages }: Cooling, unit: Unit) => ({
  from: from === undefined ? undefined : toTypedDegrees(from, unit),
  stages: stages.map(({ to, minutes }) => ({ to: toTypedDegrees(to, unit), minutes })),
});

/** The same times, for an item whose high limit has changed. A figure that is no longer above it goes. */
export function coolingTo({ from, stages }: Cooling, high: MilliC): Cooling | undefined {
  if (high === RANGE_HIGH) return undefined;
  return definedIn({
    from: from !== undefined && from > high ? from : undefined,
    stages: [...stages.slice(0, -1).filter(({ to }) => to > high), { ...stages.at(-1)!, to: high }],
  });
}
