import { refuseWhileRestoring } from '../../db/backup/streams';
import { lastAccuracyTest } from '../../db/day/accuracy';
import { readDays } from '../../db/day/days';
import { failsOfReadings, needingActionBefore } from '../../db/readings/fails';
import { lastReadingHere } from '../../db/readings/storingOrder';
import { UserError } from '../../domain/basics/errors';
import { olderBefore } from '../../domain/day/agenda';
import { canClose, type DayRecord, isWorkingDay } from '../../domain/day/days';
import { failIdOf, type Fail } from '../../domain/day/fails';
import { DAYS_AHEAD, remindsOfChecks, type Outlook } from '../../domain/day/reminders';
import { kitchenClock } from '../../domain/day/zones';
import type { Entry } from '../../domain/journal/entry';
import { dayOf, type Day, type Stamp } from '../../domain/basics/time';
import type { Foreground } from '../../platform/foreground';
import type { Core } from '../core';
import { createAgendas } from './agendas';

/** Checks open and close on whole and half minutes. */
const TICK_MS = 30_000;

/** How far back the last working day is looked for. Further back, a weekday would not name it. */
const LOOK_BACK_DAYS = 6;

type Said = Pick<Entry, 'id' | 'profileId'>;

export function createDay(
  core: Core,
  foreground: Foreground,
  pairedProbeId = (): string | undefined => undefined,
) {
  const { db, clock, journal } = core;
  const agendas = createAgendas(core, pairedProbeId);
  const tickListeners = new Set<() => void>();
  let cancelTick = () => {};

  const days = (profileId: string, fromDay: Day, toDay: Day) =>
    db.run((sql) => readDays(sql, profileId, fromDay, toDay, clock.now()));

  /** It goes ahead of other work, since a cook waits for it. */
  async function present(profileId: string) {
    const now = await agendas.look();
    return db.runFirst((sql) => agendas.at(sql, profileId, now));
  }

  async function lastWorkedBefore(profileId: string, today: Day) {
    const [yesterday] = await days(profileId, today - 1, today - 1);
    if (isWorkingDay(yesterday!)) return yesterday!;
    return (await days(profileId, today - LOOK_BACK_DAYS, today - 2)).filter(isWorkingDay).at(-1) ?? null;
  }

  async function outlookOf(profileId: string, now: Stamp): Promise<Outlook> {
    const { agenda, otherDays } = await db.run((sql) => agendas.at(sql, profileId, now));
    const { profile, batches } = agenda;
    const [today, inKitchen] = [dayOf(agenda.now), kitchenClock(agenda.zones)];
    if (!remindsOfChecks(profile)) return { profile, inKitchen, batches, checks: [] };
    otherDays.laterChecks ??= (await days(profileId, today + 2, today + DAYS_AHEAD)).flatMap(
      ({ checks }) => checks,
    );
    const checks = [...agenda.checks, ...otherDays.laterChecks].filter(({ day }) => day >= today);
    return { profile, inKitchen, batches, checks };
  }

  function awaitTick() {
    cancelTick();
    if (tickListeners.size > 0) cancelTick = clock.after(TICK_MS - (clock.now().instant % TICK_MS), tick);
  }

  function tick() {
    awaitTick();
    tickListeners.forEach((listener) => listener());
  }

  // Timers stop in the background.
  foreground.subscribe(tick);

  return {
    days,

    /** The kitchen as it is now. */
    agenda: async (profileId: string) => (await present(profileId)).agenda,

    async lastWorkingDay(profileId: string): Promise<DayRecord | null> {
      const { agenda, otherDays } = await present(profileId);
      if (otherDays.lastWorked === undefined)
        otherDays.lastWorked = await lastWorkedBefore(profileId, dayOf(agenda.now));
      return otherDays.lastWorked;
    },

    /** What reminders are planned from. */
    async outlooks(profileIds: readonly string[]) {
      const now = await agendas.look();
      const outlooks: Outlook[] = [];
      for (const id of profileIds) outlooks.push(await outlookOf(id, now));
      return outlooks;
    },

    async adoptPhoneZone(profileId: string) {
      const zone = clock.zone();
      if (zone) await journal.add({ kind: 'timeZone', profileId, zone, chosen: true });
    },

    lastReadingHere: (profileId: string) => db.runFirst((sql) => lastReadingHere(sql, profileId)),

    lastTest: (profileId: string, probeId: string | null) =>
      db.run(async (sql) => (await lastAccuracyTest(sql, profileId, probeId)) ?? null),

    /** The newest of the open fails that the agenda only counts. */
    olderFails: (profileId: string, most: number): Promise<Fail[]> =>
      db.run(async (sql) => {
        const latest = await needingActionBefore(sql, profileId, olderBefore(clock.now()), most);
        const fails = await failsOfReadings(sql, latest);
        return latest.map((reading) => fails.get(failIdOf(reading))!);
      }),

    /** Calls back whenever time alone may have changed what is due. */
    onTick(listener: () => void): () => void {
      tickListeners.add(listener);
      if (tickListeners.size === 1) awaitTick();
      return () => {
        tickListeners.delete(listener);
        if (tickListeners.size === 0) cancelTick();
      };
    },

    notInUse: (profileId: string, itemId: string, by: string) =>
      journal.add({ kind: 'notInUse', profileId, itemId, by }),

    /** Takes a fail's latest reading. */
    dismissRecheck: ({ id, profileId }: Said, by?: string) =>
      journal.add({ kind: 'noRecheck', profileId, about: id, by }),

    async close(profileId: string, day: Day, by: string) {
      await db.run((sql) => refuseWhileRestoring(sql, profileId));
      const [record] = await days(profileId, day, day);
      if (record!.closed.length > 0) return;
      if (!canClose(record!, (await present(profileId)).agenda.now)) throw new UserError('dayHasReadings');
      await journal.add({ kind: 'closed', profileId, day, by });
    },

    /** Withdraws a Not in use or a Closed, from each phone that said it. */
    async takeBack(said: readonly Said[], by: string) {
      const entries = said.map(({ id, profileId }) => ({ kind: 'takenBack', profileId, about: id, by }));
      if (entries[0]) await journal.add(entries[0], ...entries.slice(1));
    },

    /** Signs the day as it was shown, so that whatever arrived meanwhile counts as a change. */
    async signOff(profileId: string, { day, fingerprint: seen }: DayRecord, by: string, comment: string) {
      await db.run((sql) => refuseWhileRestoring(sql, profileId));
      await journal.add({ kind: 'signOff', profileId, day, by, seen, ...(comment && { comment }) });
    },
  };
}

export type DayService = ReturnType<typeof createDay>;
