// Temperatures over their safe band, as the live trace and an item's chart both draw them.
import type { Limits } from './limits';
import type { MilliC } from './temperature';
import type { Sample } from '../measuring/stability';

// Without a floor on the scale, sensor noise would look like a swing.
const NARROWEST_SPAN: MilliC = 2000;

/** A safe band up to this wide is drawn whole. */
const WIDEST_WHOLE_BAND: MilliC = 10_000;

/** Fractions of the drawing's width and height, from its top left. */
export interface PlotPoint {
  x: number;
  y: number;
  dot?: 'pass' | 'fail' | 'latest';
}

export interface Plot {
  points: PlotPoint[];
  /** One for each stretch with the same limits. A band may run past the top and the bottom. */
  bands: { left: number; right: number; top: number; bottom: number }[];
}

/** The limits that matter to a value: both of a narrow band, or else the nearer. */
export function limitsInView(value: MilliC, { low, high }: Limits): MilliC[] {
  if (high - low <= WIDEST_WHOLE_BAND) return [low, high];
  return [value - low < high - value ? low : high];
}

export const extremesOf = (values: readonly number[]) => ({
  least: values.reduce((a, b) => Math.min(a, b)),
  most: values.reduce((a, b) => Math.max(a, b)),
});

/** Gives a temperature's height on a drawing that is `room` times as tall as the values need. */
export function scaleFor(values: readonly MilliC[], room: number) {
  const { least, most } = extremesOf(values);
  const span = Math.max(NARROWEST_SPAN, (most - least) * room);
  // A band that ended at the edge would seem to have a limit there.
  return (value: MilliC) => Math.min(2, Math.max(-1, 0.5 - (value - (least + most) / 2) / span));
}

const SHOWN_MS = 15_000;

/** The last seconds of samples, with a dot on the latest. */
export function plotTrace(run: readonly Sample[], limits: Limits | null): Plot | null {
  const latest = run.at(-1);
  if (!latest) return null;
  const shown = run.filter(({ at }) => latest.at - at <= SHOWN_MS);
  const values = shown.map(({ value }) => value);
  const yOf = scaleFor(limits ? [...values, ...limitsInView(latest.value, limits)] : values, 1.6);
  return {
    points: shown.map((sample) => ({
      x: 1 - (latest.at - sample.at) / SHOWN_MS,
      y: yOf(sample.value),
      dot: sample === latest ? 'latest' : undefined,
    })),
    bands: limits ? [{ left: 0, right: 1, top: yOf(limits.high), bottom: yOf(limits.low) }] : [],
  };
}
