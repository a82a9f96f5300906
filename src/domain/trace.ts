import type { Limits } from './limits';
import { limitsInView, scaleFor, type Plot } from './plot';
import type { Sample } from './stability';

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
