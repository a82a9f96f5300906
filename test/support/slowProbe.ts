import { judge } from '../../src/domain/basics/limits';
import { addSample, creepTowardLimit, isStable, type Sample } from '../../src/domain/measuring/stability';
import { toGrid } from '../../src/domain/basics/temperature';
import { createRandom, type Random } from './random';

const RULE = { windowS: 3, tolerance: 200 };
const LIMITS = { low: 0, high: 5000 };
const NOISE_C = 0.05;

const PROBES = [0.6, 2, 5].flatMap((timeConstantS) => [1, 4].map((hertz) => ({ timeConstantS, hertz })));
/** Each approach starts at the far limit, so the probe reads a pass on its way to the food's own temperature. */
const APPROACHES = [
  { from: 0, outside: 5.3, inside: 4 },
  { from: 5, outside: -0.3, inside: 1 },
];

/** The worst case: a cook who stores the moment that Stable shows. */
function storeAtFirstStable(
  random: Random,
  { timeConstantS, hertz }: (typeof PROBES)[number],
  from: number,
  to: number,
) {
  let run: Sample[] = [];
  for (let s = random.next() / hertz; !isStable(run, RULE); s += 1 / hertz) {
    const celsius = to + (from - to) * Math.exp(-s / timeConstantS) + NOISE_C * random.gaussian();
    run = addSample(run, { value: toGrid(celsius, 'C'), at: Math.round(s * 1000) });
  }
  return {
    passes: judge(run.at(-1)!.value, LIMITS) === 'P',
    warned: creepTowardLimit(run, RULE, LIMITS) !== null,
  };
}

/** Each rate is that of the worst of the twelve pairs of probe and direction. */
export function slowProbeRates(runs: number, seed = 1) {
  const random = createRandom(seed);
  const cases = PROBES.flatMap((probe) =>
    APPROACHES.map(({ from, outside, inside }) => {
      const trials = (to: number) =>
        Array.from({ length: runs }, () => storeAtFirstStable(random, probe, from, to));
      return { bad: trials(outside), good: trials(inside) };
    }),
  );
  const worst = (count: (trials: (typeof cases)[number]) => unknown[]) =>
    Math.max(...cases.map((one) => count(one).length)) / runs;
  return {
    unguarded: worst(({ bad }) => bad.filter(({ passes }) => passes)),
    unwarnedPasses: worst(({ bad }) => bad.filter(({ passes, warned }) => passes && !warned)),
    needlessWarnings: worst(({ good }) => good.filter(({ warned }) => warned)),
  };
}
