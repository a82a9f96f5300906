// A kitchen's record in memory, for the rules of its day.
import { randomUUID } from 'node:crypto';

import { agendaOf, olderBefore, tasksOf } from '../../src/domain/day/agenda';
import { describeCheck, describeTask } from '../../src/language/day';
import { daysOf, type DayFacts } from '../../src/domain/day/days';
import { failsOf, needsAction } from '../../src/domain/day/fails';
import { DAY_MS, dayOf, MINUTE_MS, type Day, type Stamp } from '../../src/domain/basics/time';
import type { FoodItem, Profile } from '../../src/domain/profile/profile';
import type { Reading, StoredReading } from '../../src/domain/readings/reading';
import { aProfile, aReading, chilledItems, NOON } from './builders';
import { displayIn } from './language';

/** A Wednesday. */
export const TODAY = dayOf({ instant: NOON, offsetMin: 0 });
export const DISPLAY = displayIn('en');

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The moment when the kitchen's clock reads that time. */
export const at = (time: string, day: Day = TODAY, offsetMin = 0): Stamp => ({
  instant: day * DAY_MS + (minutesOf(time) - offsetMin) * MINUTE_MS,
  offsetMin,
});

export const inGroup = (group: string, labels: string[]): FoodItem[] =>
  chilledItems(labels).map((item) => ({ ...item, group }));

export const aGroup = (name: string, times: string[], days?: number[]) => ({
  id: randomUUID(),
  name,
  times: times.map(minutesOf),
  ...(days && { days }),
});

/** Three fridges, checked at those times. */
export const fridgesAt = (...times: string[]) => ({
  groups: [aGroup('Fridges', times)],
  items: inGroup('Fridges', ['Walk-in', 'Line fridge', 'Fish fridge']),
});

type Growing<Facts> = { [Key in keyof Facts]: Facts[Key] extends readonly (infer One)[] ? One[] : never };

export function createKitchen(lists: Partial<Profile> = {}, made = at('00:00', TODAY - 7)) {
  let profile = aProfile(lists);
  const facts: Growing<DayFacts> = {
    versions: [{ since: made.instant, offsetMin: made.offsetMin, profile }],
    zones: [],
    readings: [],
    notInUse: [],
    closed: [],
    takenBack: [],
    signOffs: [],
    batches: [],
    accuracyTests: [],
  };
  const phoneId = randomUUID();
  const entry = <Kind extends string, Fields>(kind: Kind, when: Stamp, fields: Fields) => ({
    ...{ id: randomUUID(), profileId: profile.id, phoneId, by: 'Late shift', kind },
    ...when,
    ...fields,
  });
  const keep = <One>(list: One[], one: One) => list[list.push(one) - 1]!;
  const item = (label: string) => profile.items.find((one) => one.label === label)!;
  const amend = (reading: StoredReading, kind: string, when: Stamp, fields = {}) =>
    void reading.amendments.push(entry(kind, when, { about: reading.id, ...fields }));
  const day = (now: Stamp, which: Day = TODAY) => daysOf(facts, which, which, now)[0]!;
  const openFails = () => failsOf(facts.readings).filter(needsAction);

  function agenda(now: Stamp) {
    const older = openFails().filter(({ latest }) => latest.instant < olderBefore(now));
    return agendaOf(
      profile,
      facts,
      { batches: [], accuracy: [], failing: [], olderFails: older.length },
      now,
    );
  }

  function read(label: string, when: Stamp, changes: Partial<Reading> = {}) {
    const { id: itemId, low, high } = item(label);
    const reading = aReading(profile, { itemId, label, low, high, phoneId, ...when, ...changes });
    return keep(facts.readings, {
      ...reading,
      seq: facts.readings.length,
      ordinal: facts.readings.length,
      location: profile.location,
      syncState: 'local',
      amendments: [],
    });
  }

  return {
    facts,
    item,
    read,
    day,
    readAll: (when: Stamp) => profile.items.map(({ label }) => read(label, when)),
    edit(when: Stamp, change: (before: Profile) => Partial<Profile>) {
      profile = { ...profile, ...change(profile) };
      facts.versions.push({ since: when.instant, offsetMin: when.offsetMin, profile });
    },
    note: (reading: StoredReading, text: string, when: Stamp) => amend(reading, 'note', when, { text }),
    remove: (reading: StoredReading, when: Stamp) => amend(reading, 'deletion', when),
    noRecheck: (reading: StoredReading, when: Stamp) => amend(reading, 'noRecheck', when),
    notInUse: (label: string, when: Stamp) =>
      keep(facts.notInUse, entry('notInUse', when, { itemId: item(label).id })),
    close: (which: Day, when: Stamp) => keep(facts.closed, entry('closed', when, { day: which })),
    setZone: (zone: string, when: Stamp, chosen?: boolean) =>
      keep(facts.zones, entry('timeZone', when, { zone, chosen })),
    takeBack: ({ id }: { id: string }, when: Stamp) =>
      keep(facts.takenBack, entry('takenBack', when, { about: id })),
    signOff: (which: Day, when: Stamp) =>
      keep(facts.signOffs, entry('signOff', when, { day: which, seen: day(when, which).fingerprint })),
    states: (now: Stamp, which?: Day) => day(now, which).checks.map(({ state }) => state),
    words: (now: Stamp, which?: Day) => day(now, which).checks.map((check) => describeCheck(check, DISPLAY)),
    openFails,
    agenda,
    toDo: (now: Stamp) =>
      tasksOf(agenda(now)).flatMap((task) => (task.kind === 'batch' ? [] : describeTask(task, now, DISPLAY))),
    fails: () => failsOf(facts.readings),
  };
}

/** An edit that changes one item. */
export const changing = (label: string, changes: Partial<FoodItem>) => (profile: Profile) => ({
  items: profile.items.map((item) => (item.label === label ? { ...item, ...changes } : item)),
});

/** An edit that gives the first group other times. */
export const retiming =
  (...times: string[]) =>
  ({ groups: [first, ...others] }: Profile) => ({
    groups: [{ ...first!, times: times.map(minutesOf) }, ...others],
  });
