import { knownChecks, refuseWhileRestoring } from '../../db/backup/streams';
import { readAgenda, readDays, readKitchenClock } from '../../db/day/days';
import { failsOfReadings, needingActionBefore } from '../../db/readings/fails';
import { lastReadingHere } from '../../db/readings/storingOrder';
import { loadProfile } from '../../db/profiles/wholeProfiles';
import { UserError } from '../../domain/basics/errors';
import { olderBefore } from '../../domain/day/agenda';
import { canClose, type DayRecord } from '../../domain/day/days';
import { failIdOf, type Fail } from '../../domain/day/fails';
import { isWorkingDay } from '../../domain/day/glance';
import type { Entry } from '../../domain/journal/entry';
import { dayOf, type Day } from '../../domain/basics/time';
import type { Foreground } from '../../platform/foreground';
import type { Core } from '../core';

/** Checks open and close on whole and half minutes. */
const TICK_MS = 30_000;

/** How far back the last working day is looked for. Further back, a weekday would not name it. */
const LOOK_BACK_DAYS = 6;

type Said = Pick<Entry, 'id' | 'profileId'>;

export function createDay(
  { db, clock, journal, watchClock }: Core,
  foreground: Foreground,
  pairedProbeId?: () => string | undefined,
) {
  const days = (profileId: string, fromDay: Day, toDay: Day) =>
    db.run((sql) => readDays(sql, profileId, fromDay, toDay, clock.now()));

  const kitchenNow = (profileId: string) =>
    db.run(async (sql) => (await readKitchenClock(sql, profileId))(clock.now()));

  return {
    days,

    async lastWorkingDay(profileId: string): Promise<DayRecord | null> {
      const today = dayOf(await kitchenNow(profileId));
      const [yesterday] = await days(profileId, today - 1, today - 1);
      if (isWorkingDay(yesterday!)) return yesterday!;
      return (await days(profileId, today - LOOK_BACK_DAYS, today - 2)).filter(isWorkingDay).at(-1) ?? null;
    },

    async adoptPhoneZone(profileId: string) {
      const zone = clock.zone();
      if (zone) await journal.add({ kind: 'timeZone', profileId, zone, chosen: true });
    },

    /** The kitchen as it is now. It goes ahead of other work, since a cook waits for it. */
    agenda: (profileId: string) =>
      db.runFirst(async (sql) => {
        const profile = await loadProfile(sql, profileId);
        if (!profile) throw new UserError('profileDeleted');
        const agenda = await readAgenda(
          sql,
          profile,
          await watchClock(sql),
          profile.practice ? undefined : pairedProbeId?.(),
        );
        return { ...agenda, checks: await knownChecks(sql, profileId, agenda.checks) };
      }),

    lastReadingHere: (profileId: string) => db.runFirst((sql) => lastReadingHere(sql, profileId)),

    /** The newest of the open fails that the agenda only counts. */
    olderFails: (profileId: string, most: number): Promise<Fail[]> =>
      db.run(async (sql) => {
        const latest = await needingActionBefore(sql, profileId, olderBefore(clock.now()), most);
        const fails = await failsOfReadings(sql, latest);
        return latest.map((reading) => fails.get(failIdOf(reading))!);
      }),

    /** Calls back whenever time alone may have changed what is due. Timers stop in the background. */
    onTick(listener: () => void): () => void {
      let cancel = () => {};
      function wait() {
        cancel();
        cancel = clock.after(TICK_MS - (clock.now().instant % TICK_MS), tick);
      }
      function tick() {
        wait();
        listener();
      }
      wait();
      const unsubscribe = foreground.subscribe(tick);
      return () => {
        cancel();
        unsubscribe();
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
      if (!canClose(record!, await kitchenNow(profileId))) throw new UserError('dayHasReadings');
      await journal.add({ kind: 'closed', profileId, day, by });
    },

    /** Withdraws a Not in use or a Closed, from each phone that said it. */
    async takeBack(said: readonly Said[], by: string) {
      const [first, ...others] = said.map(({ id, profileId }) => ({
        kind: 'takenBack',
        profileId,
        about: id,
        by,
      }));
      if (first) await journal.add(first, ...others);
    },

    /** Signs the day as it was shown, so that whatever arrived meanwhile counts as a change. */
    async signOff(profileId: string, { day, fingerprint }: DayRecord, by: string, comment: string) {
      await db.run((sql) => refuseWhileRestoring(sql, profileId));
      return journal.add({
        kind: 'signOff',
        profileId,
        day,
        by,
        seen: fingerprint,
        ...(comment && { comment }),
      });
    },
  };
}

export type DayService = ReturnType<typeof createDay>;
