// The rules of checks and fails, read as plainly as they can be: every half minute is looked at in turn.
import type { DayFacts } from '../../src/domain/day/days';
import type { Profile } from '../../src/domain/profile/profile';
import type { StoredReading } from '../../src/domain/readings/reading';
import type { Stamp } from '../../src/domain/basics/time';

const DAY = 1440;
const TICK = 0.5;
const HOUR_MS = 3_600_000;

const minuteOf = ({ instant, offsetMin }: Stamp) => instant / 60_000 + offsetMin;
const dateOf = (stamp: Stamp) => Math.floor(minuteOf(stamp) / DAY);
const has = (reading: StoredReading, kind: string) => reading.amendments.some((one) => one.kind === kind);
const keptReadings = ({ readings }: DayFacts) =>
  readings.filter((one) => !has(one, 'deletion')).sort((a, b) => a.instant - b.instant);

function* ticks(from: number, to: number) {
  for (let minute = from; minute <= to; minute += TICK) yield minute;
}

const membersOf = (profile: Profile, name: string) =>
  profile.items.filter(({ active, cooling, group }) => active && !cooling && group === name);

const onTimeUntil = ({ closes, answers }: { closes: number; answers: Stamp[] }) =>
  closes + (answers.some((answer) => minuteOf(answer) < closes) ? 15 : 0);

export function slowChecks(facts: DayFacts, firstDay: number, lastDay: number, now: Stamp) {
  const versions = facts.versions.map(({ since, offsetMin, profile }) => {
    const timesOf = (name: string) => {
      const { times = [], days } = profile.groups.find((group) => group.name === name) ?? {};
      const all: number[] = [];
      for (let day = firstDay - 2; day <= lastDay + 2; day++)
        if (membersOf(profile, name).length > 0 && (days?.includes((day + 4) % 7) ?? true))
          all.push(...times.map((time) => day * DAY + time));
      return all;
    };
    const times = new Map(profile.groups.map(({ name }) => [name, timesOf(name)]));
    return { from: minuteOf({ instant: since, offsetMin }), profile, times };
  });
  const inForce = (minute: number) => versions.findLast(({ from }) => from <= minute);
  const stands = ({ id }: { id: string }) => !facts.takenBack.some(({ about }) => about === id);
  const answers = [...keptReadings(facts), ...facts.notInUse.filter(stands)].sort(
    (a, b) => minuteOf(a) - minuteOf(b) || a.instant - b.instant,
  );

  const checks = [...new Set(versions.flatMap(({ times }) => [...times.keys()]))].flatMap((name) => {
    const listed = (minute: number) => inForce(minute)?.times.get(name) ?? [];
    const owed = [...new Set(versions.flatMap(({ times }) => times.get(name) ?? []))]
      .filter((time) => listed(time).includes(time))
      .sort((a, b) => a - b);
    const nearEnough = (minute: number, time: number, before: number) =>
      minute >= time - 60 && minute >= (before + time) / 2;

    const own = owed.map((time) => {
      const closes =
        [...ticks(time, time + 120)].find((minute) =>
          listed(minute).some(
            (next) => next > time && next >= inForce(minute)!.from && nearEnough(minute, next, time),
          ),
        ) ?? time + 120;
      const opens = [...ticks(time - 60, time)].find(
        (minute) =>
          listed(minute).includes(time) &&
          listed(minute).every((before) => before >= time || nearEnough(minute, time, before)),
      )!;
      const items = membersOf(inForce(time)!.profile, name).map(({ id }) => id);
      const midnight = (Math.floor(time / DAY) + 1) * DAY;
      let lateUntil = time;
      const pastHalfway = (minute: number) =>
        listed(minute).some(
          (next) => next > time && next >= inForce(minute)!.from && minute >= (time + next) / 2,
        );
      while (lateUntil < midnight && !pastHalfway(lateUntil)) lateUntil += TICK;
      return { name, time, opens, closes, lateUntil, items, answers: [] as typeof answers };
    });

    for (const answer of answers) {
      const minute = minuteOf(answer);
      const finishing = own.find(
        (check) =>
          check.items.includes(answer.itemId) &&
          minute >= check.closes &&
          (minute < onTimeUntil(check) || (minute < check.lateUntil && 'value' in answer)) &&
          check.answers.every(({ itemId }) => itemId !== answer.itemId),
      );
      const open = own.find(({ opens, closes }) => minute >= opens && minute < closes);
      (finishing ?? (open?.items.includes(answer.itemId) ? open : undefined))?.answers.push(answer);
    }
    return own.map((check, place) => ({
      ...check,
      opens: Math.max(check.opens, own[place - 1]?.closes ?? -Infinity),
    }));
  });

  const workDayOf = (reading: StoredReading) => {
    const last = checks.filter((check) => check.answers.includes(reading)).map(({ time }) => time);
    return last.length > 0 ? Math.floor(Math.max(...last) / DAY) : dateOf(reading);
  };

  function stateOf(check: (typeof checks)[number]) {
    const { time, opens, closes, lateUntil, items, answers: given } = check;
    if (items.every((id) => given.some(({ itemId }) => itemId === id))) {
      if (given.some((answer) => minuteOf(answer) >= onTimeUntil(check))) return 'late';
      return given.some((answer) => 'value' in answer) ? 'done' : 'notInUse';
    }
    const [day, ends] = [Math.floor(time / DAY), Math.max(onTimeUntil(check), lateUntil)];
    for (const closed of facts.closed.filter((one) => one.day === day && stands(one))) {
      const worked = facts.readings.some(
        (one) => workDayOf(one) === day || (dateOf(one) === day && workDayOf(one) > day),
      );
      if (!worked || minuteOf(closed) < time) return 'closed';
    }
    const minute = minuteOf(now);
    if (minute >= ends) return 'missed';
    if (minute >= time + 30 || minute >= (time + closes) / 2) return 'overdue';
    return minute >= opens ? 'due' : 'later';
  }

  return checks
    .filter(({ time }) => time >= firstDay * DAY && time < (lastDay + 1) * DAY)
    .map((check) => ({
      name: check.name,
      time: check.time,
      state: stateOf(check),
      items: check.items,
      answers: check.answers.map(({ id }) => id).sort(),
    }));
}

/** Replays what happened to each fail, and gives the ids of those that are open and of those on offer for a recheck. */
export function slowFails(facts: DayFacts, now: Stamp) {
  const events = keptReadings(facts)
    .flatMap((reading) => [reading, ...reading.amendments].map((what) => ({ reading, what })))
    .sort((a, b) => a.what.instant - b.what.instant);
  const fails = new Map<string, { last: StoredReading; acted: boolean; waived: boolean }>();
  for (const { reading, what } of events) {
    const id = reading.about ?? reading.id;
    const fail = fails.get(id);
    if (what === reading && reading.result === 'P') fails.delete(id);
    else if (what === reading) fails.set(id, { last: reading, acted: reading.note !== null, waived: false });
    else if (fail && 'text' in what) fail.acted = true;
    else if (fail?.last === reading) fail.waived = true;
  }
  const offered = [...fails].filter(([, { last, waived }]) => {
    const item = facts.versions.at(-1)!.profile.items.find((one) => one.id === last.itemId)!;
    const readings = keptReadings(facts);
    const since = readings.slice(readings.indexOf(last));
    const passed = !item.ask && since.some(({ itemId, result }) => itemId === item.id && result === 'P');
    return (
      item.active && item.high === last.high && now.instant < last.instant + 4 * HOUR_MS && !waived && !passed
    );
  });
  const open = [...fails].filter(([, { acted }]) => !acted);
  return [open, offered].map((found) => found.map(([id]) => id).sort());
}
