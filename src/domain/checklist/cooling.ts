import { MOST_COOLING_MINUTES, type Cooling } from '../profile/profile';
import { RANGE_HIGH, toGrid, toTypedDegrees, unitSign, type MilliC, type Unit } from '../basics/temperature';
import { definedIn, isBlank } from './checklist';
import { checkDegrees, numberIn } from './degrees';

export const COOLING_SHAPE =
  '{"from": 135, "stages": [{"to": 70, "minutes": 120}, {"to": 41, "minutes": 360}]}';

/** Cooling as a file or the editor has it. The last stage may leave its `to` to the item's high limit. */
export interface GivenCooling {
  from?: unknown;
  stages: { to?: unknown; minutes?: unknown }[];
}

/** `first…` are of the first of two stages; `to` and `minutes` of the last. */
export type CoolingFaults = Partial<
  Record<'stages' | 'from' | 'firstTo' | 'firstMinutes' | 'to' | 'minutes', string>
>;

export function checkCooling(
  given: GivenCooling,
  high: MilliC,
  unit: Unit,
): { cooling?: Cooling; faults: CoolingFaults } {
  const last = given.stages.at(-1);
  if (!last || given.stages.length > 2) return { faults: { stages: 'Give cooling one or two stages' } };
  if (high === RANGE_HIGH) return { faults: { to: 'Enter the high limit: cooling ends there' } };

  const faults: CoolingFaults = {};
  const written = (value: MilliC) => toTypedDegrees(value, unit);
  function temperature(key: keyof CoolingFaults, what: string, figure: unknown, above?: MilliC) {
    const { degrees, fault } = checkDegrees(what, figure, unit);
    const value = degrees === undefined ? undefined : toGrid(degrees, unit);
    if (fault) faults[key] = fault;
    else if (above !== undefined && value! <= above)
      faults[key] = `The ${what} must be above ${written(above)}`;
    return value;
  }
  function duration(key: keyof CoolingFaults, figure: unknown) {
    const minutes = numberIn(figure) ?? 0;
    if (!Number.isInteger(minutes) || minutes < 1 || minutes > MOST_COOLING_MINUTES)
      faults[key] = `Give the minutes of cooling as a whole number from 1 to ${MOST_COOLING_MINUTES}`;
    return minutes;
  }

  const earlier = given.stages.slice(0, -1).map((stage) => ({
    to: temperature('firstTo', 'first cooling target', stage.to, high) ?? high,
    minutes: duration('firstMinutes', stage.minutes),
  }));
  const minutes = duration('minutes', last.minutes);
  if (earlier[0] && !faults.firstMinutes && minutes <= earlier[0].minutes)
    faults.minutes ??= `Both stages are timed from the start, so give the last more than ${earlier[0].minutes} minutes`;
  if (!isBlank(last.to) && temperature('to', 'last cooling target', last.to) !== high)
    faults.to ??= `The last cooling target must be the high limit (${written(high)})`;
  const from = isBlank(given.from)
    ? undefined
    : temperature('from', 'start of cooling', given.from, earlier[0]?.to ?? high);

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

/** "from 135 °F to 70 °F in 2 h, and to 41 °F in 6 h" */
export function describeCoolingRule(cooling: Cooling, unit: Unit): string {
  const { from, stages } = writtenCooling(cooling, unit);
  const steps = stages.map(
    ({ to, minutes }) =>
      `to ${to} ${unitSign(unit)} in ${minutes % 60 ? `${minutes} min` : `${minutes / 60} h`}`,
  );
  return (from === undefined ? '' : `from ${from} ${unitSign(unit)} `) + steps.join(', and ');
}
