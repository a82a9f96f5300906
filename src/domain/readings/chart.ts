// One item's readings over time.
import type { DayRange } from '../export/filter';
import { formatAgainst, judge, type Limits } from '../basics/limits';
import { extremesOf, limitsInView, scaleFor, type Plot, type PlotPoint } from '../basics/plot';
import type { Reading } from './reading';
import { formatNumber, RANGE_HIGH, RANGE_LOW, type Unit } from '../basics/temperature';
import { DAY_MS, dayOf, wallClockMs, type DateStyle, type Day } from '../basics/time';

export type Charted = Pick<Reading, 'id' | 'instant' | 'offsetMin' | 'value' | 'low' | 'high'>;

/** Words beside an axis, at a fraction of its length. */
export interface Tick {
  at: number;
  text: string;
}

export interface Chart extends Plot {
  points: (PlotPoint & { id: string })[];
  values: Tick[];
  dates: Tick[];
  /** The lowest and the highest value, with their unit. */
  least: string;
  most: string;
  /** Those of the latest reading. */
  limits: Limits;
}

/** Past this many, a dot on each pass would only thicken the line. */
const MOST_DOTTED = 62;
const CLOSEST_TICKS = 0.17;
/** A date can do with this share of its room, which lets a phone show a month by weeks. */
const TIGHTEST_DATES = 0.9;

const sameLimits = (a: Charted, b: Charted) => a.low === b.low && a.high === b.high;

/** About `most` of them, or fewer. A day's name stands in the middle of that day. */
function dateTicks(from: Day, days: number, most: number, display: DateStyle): Tick[] {
  if (days === 1) {
    const hours = most < 3 ? [12] : [6, 12, 18];
    return hours.map((hour) => ({
      at: hour / 24,
      text: display.time({ instant: from * DAY_MS + (hour * DAY_MS) / 24, offsetMin: 0 }),
    }));
  }
  const [name, room] =
    days <= 7
      ? [display.weekday, 2 * most]
      : days <= 365
        ? [display.dayAndMonth, most]
        : [display.day, most - 1];
  const step = Math.ceil((TIGHTEST_DATES * days) / Math.max(1, room));
  const count = Math.floor(days / step);
  const first = Math.floor((days - 1 - step * (count - 1)) / 2);
  return Array.from({ length: count }, (_, n) => first + n * step).map((n) => ({
    at: (n + 0.5) / days,
    text: name(from + n),
  }));
}

/** Draws readings, oldest first, each against its own limits. `mostDates` is how many dates fit under it. */
export function chartOf(
  readings: readonly Charted[],
  range: DayRange,
  display: DateStyle & { unit: Unit },
  mostDates: number,
): Chart | null {
  const latest = readings.at(-1);
  if (!latest) return null;
  const dated = extremesOf(readings.map(dayOf));
  const from = range.fromDay ?? dated.least;
  const days = (range.toDay ?? dated.most) - from + 1;
  const xOf = (reading: Charted) => (wallClockMs(reading) / DAY_MS - from) / days;

  const limits = new Set(
    readings
      .flatMap((reading) => limitsInView(reading.value, reading))
      .filter((limit) => limit !== RANGE_LOW && limit !== RANGE_HIGH)
      .reverse(),
  );
  const { least, most } = extremesOf(readings.map(({ value }) => value));
  const yOf = scaleFor([...limits, most, least], 1.25);
  // A figure inside the band would be taken for a limit, but one figure alone gives no scale.
  const marked = [
    ...limits,
    ...[most, least].filter((value) => limits.size < 2 || judge(value, latest) === 'F'),
  ];

  const values: Tick[] = [];
  for (const value of marked) {
    const at = yOf(value);
    if (values.every((tick) => Math.abs(tick.at - at) >= CLOSEST_TICKS))
      values.push({ at, text: formatNumber(value, display.unit) });
  }

  // New limits are known to hold from the first reading that was judged by them.
  const changes = readings.filter((reading, n) => n === 0 || !sameLimits(reading, readings[n - 1]!));
  const bands = changes.map((reading, n) => ({
    left: n === 0 ? 0 : xOf(reading),
    right: changes[n + 1] ? xOf(changes[n + 1]!) : 1,
    top: yOf(reading.high),
    bottom: yOf(reading.low),
  }));

  const passDot = readings.length <= MOST_DOTTED ? 'pass' : undefined;
  const format = (value: number) =>
    formatAgainst(
      value,
      readings.find((reading) => reading.value === value)!,
      display.unit,
    );
  return {
    points: readings.map((reading) => ({
      id: reading.id,
      x: xOf(reading),
      y: yOf(reading.value),
      dot: judge(reading.value, reading) === 'F' ? 'fail' : passDot,
    })),
    bands,
    values,
    dates: dateTicks(from, days, mostDates, display),
    least: format(least),
    most: format(most),
    limits: latest,
  };
}

const REACH = 24;

/** The reading within a thumb's reach of a tap on a drawing of that size. A fail is the larger target. */
export function readingAt({ points }: Chart, tap: PlotPoint, size: { width: number; height: number }) {
  let nearest: { id?: string; distance: number } = { distance: REACH };
  for (const { id, x, y, dot } of points) {
    const distance = Math.hypot(x * size.width - tap.x, y * size.height - tap.y) - (dot === 'fail' ? 4 : 0);
    if (distance < nearest.distance) nearest = { id, distance };
  }
  return nearest.id;
}
