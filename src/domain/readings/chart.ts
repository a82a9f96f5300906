// One item's readings over time.
import type { DayRange } from '../export/filter';
import { formatAgainst, judge } from '../basics/limits';
import { extremesOf, limitsInView, scaleFor, type PlotPoint } from '../basics/plot';
import type { Reading } from './reading';
import { formatNumber, RANGE_HIGH, RANGE_LOW, type Unit } from '../basics/temperature';
import { DAY_MS, dayOf, wallClockMs, type DateStyle, type Day, type Stamp } from '../basics/time';

export type Charted = Pick<Reading, 'id' | 'instant' | 'offsetMin' | 'value' | 'low' | 'high'>;

/** Past this many, a dot on each pass would only thicken the line. */
const MOST_DOTTED = 62;
const CLOSEST_TICKS = 0.17;

const sameLimits = (a: Charted, b: Charted) => a.low === b.low && a.high === b.high;

/** Each label names the middle of its equal share of the axis. `room` is how many like "6 Jan" would fit. */
function dateLabels(from: Day, days: number, room: number, display: DateStyle): string[] {
  function middles(most: number): Stamp[] {
    const length = Math.max(1, Math.floor(most));
    const share = (days * DAY_MS) / length;
    return Array.from({ length }, (_, n) => ({ instant: from * DAY_MS + (n + 0.5) * share, offsetMin: 0 }));
  }
  if (days === 1) return middles(Math.min(3, room)).map(display.time);
  if (days > 365) return middles(room / 2).map(display.date);
  const [name, most] = days <= 7 ? [display.weekday, 2 * room] : [display.dayAndMonth, room];
  return middles(Math.min(days, most)).map((middle) => name(dayOf(middle)));
}

/** Draws readings, oldest first, each against its own limits. `mostDates` is how many dates fit under it. */
export function chartOf(
  readings: readonly Charted[],
  range: DayRange,
  display: DateStyle & { unit: Unit },
  mostDates: number,
) {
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

  const values: { at: number; text: string }[] = [];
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
  const readingOf = (value: number) => readings.find((reading) => reading.value === value)!;
  return {
    points: readings.map((reading): PlotPoint & { id: string } => ({
      id: reading.id,
      x: xOf(reading),
      y: yOf(reading.value),
      dot: judge(reading.value, reading) === 'F' ? 'fail' : passDot,
    })),
    bands,
    values,
    dates: dateLabels(from, days, mostDates, display),
    least: formatAgainst(least, readingOf(least), display.unit),
    most: formatAgainst(most, readingOf(most), display.unit),
    latest,
  };
}

export type Chart = NonNullable<ReturnType<typeof chartOf>>;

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
