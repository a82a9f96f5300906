import { judge, type Limits } from '../basics/limits';
import type { MilliC } from '../basics/temperature';

export interface Sample {
  value: MilliC;
  /** Milliseconds on the monotonic clock. */
  at: number;
}

export interface StabilityRule {
  windowS: number;
  tolerance: MilliC;
}

export type Creep = 'rising' | 'falling';

export const LONGEST_WINDOW_S = 30;
export const LONGEST_GAP_MS = 2500;
const FEWEST_SAMPLES = 3;
const KEPT_MS = LONGEST_WINDOW_S * 1000 + LONGEST_GAP_MS;
const LOOK_AHEAD_MS = 5000;

/** Extends an unbroken run of samples. A gap starts a new run, as nothing is known of what happened in it. */
export function addSample(run: readonly Sample[], sample: Sample): Sample[] {
  const last = run.at(-1);
  if (!last || sample.at - last.at > LONGEST_GAP_MS) return [sample];
  return [...run.filter(({ at }) => sample.at - at <= KEPT_MS), sample];
}

/** The samples that span the window, or null while the run is too short to. */
function spanningWindow(run: readonly Sample[], windowS: number): readonly Sample[] | null {
  const opensAt = (run.at(-1)?.at ?? 0) - windowS * 1000;
  let first = run.length - FEWEST_SAMPLES;
  while ((run[first]?.at ?? -Infinity) > opensAt) first--;
  return first < 0 ? null : run.slice(first);
}

export function isStable(run: readonly Sample[], { windowS, tolerance }: StabilityRule): boolean {
  const latest = run.at(-1);
  const window = spanningWindow(run, windowS);
  return !!latest && !!window && window.every(({ value }) => Math.abs(value - latest.value) <= tolerance);
}

function leastSquaresSlope(samples: readonly Sample[]): number {
  const meanAt = samples.reduce((sum, { at }) => sum + at, 0) / samples.length;
  const origin = samples[0]?.value ?? 0;
  let covariance = 0;
  let variance = 0;
  for (const { at, value } of samples) {
    covariance += (at - meanAt) * (value - origin);
    variance += (at - meanAt) ** 2;
  }
  return covariance / variance;
}

/** A slow probe looks stable before it has arrived. This tells when a pass is on course to cross a limit. */
export function creepTowardLimit(
  run: readonly Sample[],
  { windowS }: StabilityRule,
  limits: Limits,
): Creep | null {
  const latest = run.at(-1);
  const window = spanningWindow(run, windowS);
  if (!latest || !window || judge(latest.value, limits) === 'F') return null;
  const ahead = Math.round(latest.value + leastSquaresSlope(window) * LOOK_AHEAD_MS);
  return ahead > limits.high ? 'rising' : ahead < limits.low ? 'falling' : null;
}
