import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chilledItems } from '../../../test/support/builders';
import { aGroup, changing, createKitchen, inGroup, TODAY } from '../../../test/support/dayFacts';
import { createRandom, type Random } from '../../../test/support/random';
import { slowChecks, slowFails } from '../../../test/support/slowDay';
import type { Group } from '../profile/profile';
import { DAY_MS, MINUTE_MS, wallClockMs, type Stamp } from '../basics/time';
import type { Check } from './checks';
import { daysOf, type DayFacts } from './days';

const [FIRST, LAST] = [TODAY, TODAY + 2];
const GROUPS = ['Fridges', 'Hot wells', 'Bar'];
const LABELS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const SEEDS = Array.from({ length: 150 }, (_, seed) => seed);

function randomSchedule(random: Random): Pick<Group, 'times' | 'days'> {
  const times: number[] = [];
  const gaps = random.pick([[30, 45, 60, 400], [35, 90, 150, 600], [700]]);
  for (let time = random.pick([0, 20, 420]); time < 1440 && random.chance(0.93); time += random.pick(gaps))
    times.push(time);
  if (times.length > 0 && times.at(-1)! < 1380 && random.chance(0.4)) times.push(1410);
  return { times, days: random.chance(0.3) ? [3, 4, 5].filter(() => random.chance(0.6)) : undefined };
}

/** Three days of random work and edits, in any zone, with the clocks changing on the way. */
function randomKitchen(seed: number) {
  const random = createRandom(seed);
  const [zone, shift] = [random.pick([0, -300, 330, 780]), random.pick([60, -60, 30, 0])];
  const start = FIRST * DAY_MS - zone * MINUTE_MS;
  const change = start + DAY_MS + random.pick([0, 60, 120, 700]) * MINUTE_MS;
  const stampAt = (instant: number): Stamp => ({
    instant,
    offsetMin: instant < change ? zone : zone + shift,
  });
  let now = stampAt(start + random.below(600) * MINUTE_MS);
  const kitchen = createKitchen(
    {
      groups: GROUPS.map((name) => ({ ...aGroup(name, []), ...randomSchedule(random) })),
      items: [
        ...LABELS.slice(0, 5).flatMap((label) => inGroup(random.pick(GROUPS), [label])),
        ...chilledItems(LABELS.slice(5)),
      ],
    },
    now,
  );
  const { readings, notInUse, closed } = kitchen.facts;
  const outcome = () => ({ value: random.chance(0.2) ? 9000 : 3000, note: random.pick([null, 'Moved']) });
  const withOne = <One>(all: One[], act: (one: One) => unknown) =>
    all.length > 0 && act(random.pick(all.slice(-4)));
  const failed = () => readings.filter(({ result }) => result === 'F');
  const itemChanges = [{ active: false }, { active: true }, { high: 6000 }, { ask: 'Which?' }];
  const rare = [
    () => kitchen.notInUse(random.pick(LABELS), now),
    () =>
      withOne(failed(), (one) => kitchen.read(one.label, now, { ...outcome(), about: one.about ?? one.id })),
    () => withOne(failed(), (one) => kitchen.note(one, 'Discarded', now)),
    () => withOne(failed(), (one) => kitchen.noRecheck(one, now)),
    () => withOne(readings, (one) => kitchen.remove(one, now)),
    () => withOne([...closed, ...notInUse.slice(-1)], (one) => kitchen.takeBack(one, now)),
    () => random.chance(0.2) && kitchen.close(FIRST + random.below(3), now),
    () => kitchen.edit(now, changing(random.pick(LABELS), random.pick(itemChanges))),
    () => kitchen.edit(now, changing(random.pick(LABELS), { group: random.pick(GROUPS) })),
    () =>
      kitchen.edit(now, ({ groups }) => ({
        groups: groups.map((group) => (random.chance(0.4) ? { ...group, ...randomSchedule(random) } : group)),
      })),
  ];

  const end = start + random.between(0.5, 3) * DAY_MS;
  while (now.instant < end) {
    now = stampAt(now.instant + random.pick([1, 1, 1, 2, 2, 3, 5, 14, 30, 60, 130]) * MINUTE_MS);
    if (random.chance(0.75)) kitchen.read(random.pick(LABELS), now, outcome());
    else random.pick(rare)();
  }
  return { kitchen, random, now: stampAt(now.instant + random.pick([0, 10, 59, 60, 720]) * MINUTE_MS) };
}

const checksOf = (facts: DayFacts, now: Stamp) =>
  daysOf(facts, FIRST, LAST, now).flatMap(({ checks }) => checks);

const plainly = ({ group, at, state, items }: Check) => ({
  name: group.name,
  time: at / MINUTE_MS,
  state,
  items: items.map(({ item }) => item.id),
  answers: items.flatMap(({ readings, notInUse }) => [...readings, ...notInUse].map(({ id }) => id)).sort(),
});

const inOrder = <One extends { name: string; time: number }>(checks: One[]) =>
  checks.sort((a, b) => a.time - b.time || a.name.localeCompare(b.name));

test('checks, open fails and rechecks agree with a plain, slow reading of the rules', () => {
  const states = new Set<string>();
  for (const seed of SEEDS) {
    const { kitchen, now } = randomKitchen(seed);
    const { facts } = kitchen;
    const checks = checksOf(facts, now).map(plainly);
    for (const { state } of checks) states.add(state);
    assert.deepEqual(inOrder(checks), inOrder(slowChecks(facts, FIRST, LAST, now)), `checks, seed ${seed}`);

    const fails = [kitchen.openFails(), kitchen.agenda(now).rechecks];
    assert.deepEqual(
      fails.map((found) => found.map(({ id }) => id).sort()),
      slowFails(facts, now),
      `fails, seed ${seed}`,
    );
  }
  assert.equal(states.size, 8);
});

test('a day is the same whatever order its facts arrived in, and whatever range it is asked for in', () => {
  for (const seed of SEEDS.slice(0, 40)) {
    const { kitchen, random, now } = randomKitchen(seed);
    const { facts } = kitchen;
    const shuffled = <One>(all: One[]) =>
      all
        .map((one) => ({ one, place: random.next() }))
        .sort((a, b) => a.place - b.place)
        .map(({ one }) => one);
    const arrived = {
      ...facts,
      readings: shuffled([...facts.readings, ...facts.readings.slice(0, 9)]),
      notInUse: shuffled(facts.notInUse),
      closed: shuffled(facts.closed),
    };
    assert.deepEqual(
      [FIRST, FIRST + 1, LAST].flatMap((day) => daysOf(arrived, day, day, now)),
      daysOf(facts, FIRST, LAST, now),
      `seed ${seed}`,
    );
  }
});

test('no edit changes a check that had ended before it', () => {
  let compared = 0;
  for (const seed of SEEDS.slice(0, 60)) {
    const { kitchen, random, now } = randomKitchen(seed);
    const { facts } = kitchen;
    const cut = 1 + random.below(facts.versions.length);
    const edits = facts.versions
      .slice(cut)
      .map(({ since, offsetMin }) => wallClockMs({ instant: since, offsetMin }));
    const ended = (checks: Check[]) =>
      inOrder(checks.filter(({ ends }) => ends < Math.min(...edits)).map(plainly)).map(
        // Which day a later reading belongs to can decide whether Closed stands.
        ({ state, ...check }) => ({ ...check, done: state === 'done' }),
      );
    const before = ended(checksOf({ ...facts, versions: facts.versions.slice(0, cut) }, now));
    compared += before.length;
    assert.deepEqual(ended(checksOf(facts, now)), before, `seed ${seed}`);
  }
  assert.ok(compared > 500);
});
