// Weeks of a working kitchen on a real database, with a ledger of what happened that the app had no part in.
import { randomUUID } from 'node:crypto';

import { readDays } from '../../src/db/day/days';
import { addEntries } from '../../src/db/journal/journal';
import { loadProfile, saveProfile } from '../../src/db/profiles/wholeProfiles';
import type { Entry } from '../../src/domain/journal/entry';
import type { FoodItem, Profile } from '../../src/domain/profile/profile';
import type { Reading } from '../../src/domain/readings/reading';
import { RANGE_HIGH, RANGE_LOW, toGrid } from '../../src/domain/basics/temperature';
import { DAY_MS, stampOf, type Day } from '../../src/domain/basics/time';
import { anAmendment } from './amendments';
import { aProfile, aReading, chilledItems } from './builders';
import { aBatchStart, aboutBatch, anAccuracyPoint } from './cooling';
import { createTestCore } from './core';
import { aGroup, minutesOf } from './dayFacts';
import { createFakeClock } from './fakeClock';
import { createRandom } from './random';

export interface KitchenPlan {
  firstDay: Day;
  days: number;
  items: number;
  /** When every item is measured. */
  times: string[];
  /** A checklist of the spec's fields only: the times are then just the cooks' habit. */
  plain?: boolean;
  /** One reading in this many fails. */
  failsOneIn?: number;
  /** Some checks of 12:00 are done at 14:30. */
  lateChecks?: boolean;
  /** The kitchen's time zone, and that of a second phone, which does the last check of each fourth day. */
  zones?: [kitchen: string, visitor: string];
}

export interface LedgerLine extends Reading {
  /** The check that it was taken for. */
  check?: { day: Day; time: string; late: boolean };
  /** The time zone of its phone, if not the kitchen's. */
  zone?: string;
  deleted: boolean;
}

export const THRICE_DAILY = ['07:00', '12:00', '23:30'];
export const HOURLY = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

const GROUPS = [
  { name: 'Fridges', label: 'Line fridge', low: 0, high: 5000, usual: 2500 },
  { name: 'Freezers', label: 'Chest freezer', low: RANGE_LOW, high: -18_000, usual: -20_500 },
  { name: 'Hot wells', label: 'Soup kettle', low: 63_000, high: RANGE_HIGH, usual: 71_000 },
  { name: 'Display', label: 'Crème brûlée, tray', low: 0, high: 8000, usual: 5000 },
];

const offsetIn = (timeZone: string, instant: number) =>
  Math.round((Date.parse(`${new Date(instant).toLocaleString('sv', { timeZone })}Z`) - instant) / 60_000);

/** Minutes into a day on the machine's clock, so that a test's time zone brings its clock changes. */
const onTheClock = (day: Day, minutes: number) => {
  const date = new Date(day * DAY_MS);
  return stampOf(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, 0, minutes * 60));
};

function profileFor({ firstDay, items, times, plain }: KitchenPlan): Profile {
  const made = onTheClock(firstDay, 0).instant;
  const measured = Array.from({ length: items }, (_, n): FoodItem => {
    const { name, label, low, high } = GROUPS[Math.floor((n * GROUPS.length) / items)]!;
    return { ...chilledItems([`${label} ${n + 1}`])[0]!, low, high, ...(!plain && { group: name }) };
  });
  const [salad, delivery] = chilledItems(['Salad bar', 'Delivery']) as [FoodItem, FoodItem];
  return aProfile({
    createdAt: made,
    updatedAt: made,
    groups: plain ? [] : GROUPS.map(({ name }) => aGroup(name, times)),
    items: plain ? measured : [...measured, salad, { ...delivery, ask: 'Which supplier?' }],
  });
}

/**
 * On the third day of each week an item is renamed and another's limit tightened, and the kitchen moves in the
 * second week. The fifth day closes early, and the seventh is closed. Fails, rechecks, notes, deletions, and early,
 * late and missed checks fall at random.
 */
export async function seedKitchen(plan: KitchenPlan) {
  const { firstDay, days, times, plain, zones, failsOneIn = 50 } = plan;
  const random = createRandom(73);
  const now = onTheClock(firstDay + days, 4 * 60);
  const core = await createTestCore(undefined, createFakeClock(now.instant, now.offsetMin));
  let profile = profileFor(plan);
  const [profileId, phoneId] = [profile.id, randomUUID()];
  await core.db.transaction((tx) => saveProfile(tx, profile));

  const ledger: LedgerLine[] = [];
  const missed: { day: Day; time: string; label: string }[] = [];
  const checks: { day: Day; state: 'done' | 'late' | 'missed' | 'notInUse' }[] = [];
  const entries: Entry[] = [];
  const say = (kind: string, day: Day, minutes: number, fields: object) =>
    entries.push({
      id: randomUUID(),
      profileId,
      phoneId,
      kind,
      by: 'Late shift',
      ...onTheClock(day, minutes),
      ...fields,
    });

  function take(
    item: FoodItem,
    day: Day,
    minutes: number,
    changes: Partial<Reading>,
    check?: LedgerLine['check'],
  ) {
    const { id: userId, name: userName } = profile.users[minutes < 14 * 60 ? 0 : 1]!;
    const { id: itemId, label, low, high } = item;
    const stamp = onTheClock(day, minutes);
    const zone = check && check.time === times.at(-1) && day % 4 === 0 ? zones?.[1] : undefined;
    const reading = aReading(profile, {
      ...{ itemId, label, low, high, userId, userName, phoneId, location: profile.location },
      ...stamp,
      ...(zone && { offsetMin: offsetIn(zone, stamp.instant) }),
      ...changes,
    });
    entries.push({ ...reading, kind: 'reading', ordinal: ledger.length + 1 });
    return ledger[ledger.push({ ...reading, check, zone, deleted: false }) - 1]!;
  }

  function measure(item: FoodItem, usual: number, day: Day, minutes: number, check: LedgerLine['check']) {
    const value = usual + 100 * (random.below(21) - 10);
    const beyond = item.high === RANGE_HIGH ? item.low - 1500 : item.high + 1500;
    const fails = random.chance(1 / failsOneIn);
    const reading = take(
      item,
      day,
      minutes,
      {
        value: fails ? beyond : value,
        ...(fails && random.chance(0.7) && { note: 'Door closed' }),
        ...(random.chance(0.02) && { source: 'manual', probeId: null, probeName: null }),
        ...(random.chance(0.01) && { doubts: ['unstable'] }),
      },
      check,
    );
    if (random.chance(fails ? 0.15 : 0.002)) {
      entries.push(anAmendment(reading, { kind: 'deletion', reason: 'Wrong item' }));
      reading.deleted = true;
    } else if (fails && check?.time === times[0] && times.length < 6) {
      take(item, day, minutes + 150, { value, about: reading.id });
    } else if (random.chance(fails ? 0.5 : 0.002)) {
      entries.push(anAmendment(reading, { kind: 'note', text: 'Moved to the walk-in' }));
    }
    return reading;
  }

  function runCheck(day: Day, time: string) {
    const sometimes = (chance: number) => (!plain && random.chance(chance) ? random.pick(GROUPS) : undefined);
    const [skipped, unused, delayed] = [
      sometimes(0.05),
      sometimes(0.03),
      time === '12:00' && plan.lateChecks && sometimes(0.3),
    ];
    const earliest = time === times[0] ? 0 : -45;
    const after = times.length < 6 ? earliest + random.below(40 - earliest) : 0;
    const measured = profile.items.slice(0, plan.items);
    for (const [place, group] of GROUPS.entries()) {
      const late = group === delayed;
      const ends = measured.flatMap((item, n) => {
        if (Math.floor((n * GROUPS.length) / plan.items) !== place) return [];
        const minutes = minutesOf(time) + (late ? 150 : after) + (n * 20) / plan.items;
        if (!plain && !late && (group === unused || random.chance(0.004))) {
          say('notInUse', day, minutes, { itemId: item.id });
          return 'notInUse';
        }
        if (group !== skipped && !measure(item, group.usual, day, minutes, { day, time, late }).deleted)
          return late ? 'late' : 'done';
        missed.push({ day, time, label: item.label });
        return 'missed';
      });
      const state = (['missed', 'late', 'done', 'notInUse'] as const).find((one) => ends.includes(one));
      if (state) checks.push({ day, state });
    }
  }

  async function edit(day: Day, week: number) {
    const opened = (await loadProfile(core.sql, profileId))!;
    const items = opened.items.map((item, n) =>
      n === 0
        ? { ...item, label: `Fish fridge, week ${week + 1}` }
        : n === 1
          ? { ...item, high: 5000 - 100 * (1 + (week % 5)) }
          : item,
    );
    const location = week === 1 ? 'Back kitchen' : opened.location;
    // Between one day's last reading and the next day's first check.
    const { instant } = onTheClock(day, minutesOf(times[0]!) - 35);
    profile = { ...opened, items, location, updatedAt: instant };
    await core.db.transaction((tx) => saveProfile(tx, profile));
  }

  function besides(day: Day, weekday: number) {
    const [salad, delivery] = profile.items.slice(-2) as [FoodItem, FoodItem];
    for (const minutes of [11 * 60, 15 * 60]) take(salad, day, minutes, { value: 3000 + 100 * weekday });
    const { location } = profile;
    if (weekday === 0) entries.push(anAccuracyPoint(profileId, { location, ...onTheClock(day, 6 * 60) }));
    if (weekday % 3 === 1) take(delivery, day, 8 * 60, { value: 3400, answer: 'dairy' });
    if (weekday % 2 === 0 && weekday > 0) {
      const start = aBatchStart(profileId, { location, ...onTheClock(day, 10 * 60) });
      const then = (minutes: number, degrees: number) =>
        aboutBatch(start, start.instant + minutes * 60_000, {
          offsetMin: start.offsetMin,
          value: toGrid(degrees, 'F'),
        });
      entries.push(start, then(115, weekday === 2 ? 68 : 90), then(350, 40));
    }
  }

  if (zones) say('timeZone', firstDay, 0, { zone: zones[0] });
  for (let n = 0; n < days; n++) {
    const [day, weekday] = [firstDay + n, n % 7];
    if (weekday === 2) await edit(day, Math.floor(n / 7));
    if (weekday === 6 && !plain) say('closed', day, 0, { day });
    else {
      const closing = weekday === 4 && !plain ? 20 * 60 + 30 : Infinity;
      if (closing < Infinity) say('closed', day, closing, { day });
      for (const time of times) if (minutesOf(time) < closing) runCheck(day, time);
      if (!plain) besides(day, weekday);
    }
    await core.db.transaction((tx) => addEntries(tx, entries.splice(0)));
  }
  for (const { day, fingerprint } of await readDays(
    core.sql,
    profileId,
    firstDay,
    firstDay + Math.min(days, 5) - 1,
    now,
  ))
    say('signOff', day + 1, 9 * 60, { day, seen: fingerprint, by: 'Manager' });
  await core.db.transaction((tx) => addEntries(tx, entries));

  return {
    core,
    profile,
    ledger,
    missed,
    checks,
    filter: { profileId, fromDay: firstDay, toDay: firstDay + days - 1 },
  };
}
