import type { Limits } from './limits';
import type { Sample } from './stability';
import type { MilliC } from './temperature';

const SHOWN_MS = 15_000;
// Without a floor on the scale, sensor noise would look like a swing.
const NARROWEST_SPAN: MilliC = 2000;

/** A safe band up to this wide is drawn whole. */
const WIDEST_WHOLE_BAND: MilliC = 10_000;

/** Fractions of the drawing's width and height, from its top left. The band may run past its edges. */
interface TracePlot {
  points: { x: number; y: number }[];
  safeBand: { top: number; bottom: number } | null;
}

function limitsInView(value: MilliC, { low, high }: Limits): MilliC[] {
  if (high - low <= WIDEST_WHOLE_BAND) return [low, high];
  return [value - low < high - value ? low : high];
}

/** Scales the last seconds of samples so that they and the limits that matter fit. */
export function plotTrace(run: readonly Sample[], limits: Limits | null): TracePlot | null {
  const latest = run.at(-1);
  if (!latest) return null;
  const shown = run.filter(({ at }) => latest.at - at <= SHOWN_MS);
  const values = shown.map(({ value }) => value);
  if (limits) values.push(...limitsInView(latest.value, limits));

  const [least, most] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(NARROWEST_SPAN, (most - least) * 1.6);
  // A band that ended at the edge would seem to have a limit there.
  const yOf = (value: MilliC) => Math.min(2, Math.max(-1, 0.5 - (value - (least + most) / 2) / span));
  return {
    points: shown.map(({ value, at }) => ({ x: 1 - (latest.at - at) / SHOWN_MS, y: yOf(value) })),
    safeBand: limits && { top: yOf(limits.high), bottom: yOf(limits.low) },
  };
}
