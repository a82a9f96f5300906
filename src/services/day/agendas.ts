import { isRestoring } from '../../db/backup/streams';
import { unsettledBatches } from '../../db/day/batches';
import { readAgenda } from '../../db/day/days';
import type { Sql } from '../../db/database';
import { entryKindsAfter, thisPhone } from '../../db/journal/entries';
import { lastSeq } from '../../db/journal/journal';
import { loadProfile } from '../../db/profiles/wholeProfiles';
import { readingsAfter } from '../../db/readings/readingChanges';
import { UserError } from '../../domain/basics/errors';
import { carriedOn, type Agenda } from '../../domain/day/agenda';
import type { Check } from '../../domain/day/checks';
import type { DayRecord } from '../../domain/day/days';
import type { StoredReading } from '../../domain/readings/reading';
import type { Stamp } from '../../domain/basics/time';
import { isRunning } from '../../domain/cooling/batch';
import type { Core } from '../core';

/** After a restore, starting again is quicker than looking at each new entry. */
const MOST_LOOKED_AT = 100;

/** Profiles share their probes, and are told apart by their names. */
const BEAR_ON_EVERY_PROFILE = ['accuracy', 'edit', 'join'];

interface Kept {
  agenda: Agenda;
  probeId: string | undefined;
  /** The readings stored since the agenda was worked out. */
  readings: StoredReading[];
  /** Cached with the agenda, because any change to these also makes it reload. */
  otherDays: { lastWorked?: DayRecord | null; laterChecks?: Check[] };
}

async function readAfresh(sql: Sql, profileId: string, now: Stamp, probeId?: string): Promise<Agenda> {
  const profile = await loadProfile(sql, profileId);
  if (!profile) throw new UserError('profileDeleted');
  // Practice does not ask for the probe's due test, because one that is made there counts for no kitchen.
  const agenda = await readAgenda(sql, profile, now, profile.practice ? undefined : probeId);
  if (!(await isRestoring(sql, profileId))) return agenda;
  // A restore goes oldest first. An open check may be done already, and another phone's fail may have been put right.
  const thisPhoneId = await thisPhone(sql);
  const isOwn = ({ phoneId }: { phoneId?: string }) => phoneId === thisPhoneId;
  return {
    ...agenda,
    checks: agenda.checks.filter(({ state }) => state === 'later'),
    batches: agenda.batches.filter((batch) => isRunning(batch) || batch.measurements.some(isOwn)),
    openFails: agenda.openFails.filter(({ latest }) => isOwn(latest)),
    rechecks: agenda.rechecks.filter(({ latest }) => isOwn(latest)),
    failing: agenda.failing.filter(isOwn),
    olderFails: 0,
    completeTo: Infinity,
  };
}

/** Caches each profile's agenda, so that a clock tick or a passing reading does not reload the whole day. */
export function createAgendas({ db, changes, watchClock }: Core, pairedProbeId: () => string | undefined) {
  const kept = new Map<string, Kept>();
  let seen = 0;
  let nextLook: Promise<Stamp> | undefined;
  changes.subscribe((topics) => topics.includes('profiles') && kept.clear());

  async function takeIn(sql: Sql, seq: number) {
    const [entries, readings] = [await entryKindsAfter(sql, seen), await readingsAfter(sql, seen)];
    for (const [id, one] of kept) {
      const isOwn = ({ profileId }: { profileId: string }) => profileId === one.agenda.profile.id;
      if (entries.some((entry) => isOwn(entry) || BEAR_ON_EVERY_PROFILE.includes(entry.kind)))
        kept.delete(id);
      else one.readings.push(...readings.filter(isOwn));
    }
    seen = seq;
  }

  async function lookNow(sql: Sql) {
    nextLook = undefined;
    const now = await watchClock(sql);
    const seq = await lastSeq(sql);
    if (seq - seen > MOST_LOOKED_AT) kept.clear();
    if (kept.size === 0) seen = seq;
    if (seq !== seen) await takeIn(sql, seq);
    return now;
  }

  async function carriedOnWithBatches(sql: Sql, { agenda, readings }: Kept, now: Stamp) {
    const next = carriedOn(agenda, readings, now);
    if (!next || agenda.batches.length === 0) return next;
    const batches = await unsettledBatches(sql, agenda.profile.id, next.now);
    const unchanged = agenda.batches.every(({ state }, place) => state === batches[place]?.state);
    return unchanged ? { ...next, batches } : null;
  }

  return {
    /** Reads the clock and the journal's new entries. Calls that overlap share one read. */
    look: () => (nextLook ??= Promise.resolve().then(() => db.runFirst(lookNow))),

    /** A profile as it is at the time that `look` gave. */
    async at(sql: Sql, profileId: string, now: Stamp): Promise<Kept> {
      const [last, probeId] = [kept.get(profileId), pairedProbeId()];
      const next = last && last.probeId === probeId && (await carriedOnWithBatches(sql, last, now));
      if (next) return Object.assign(last, { agenda: next, readings: [] });
      const agenda = await readAfresh(sql, profileId, now, probeId);
      const fresh = { agenda, probeId, readings: [], otherDays: {} };
      kept.set(profileId, fresh);
      return fresh;
    },
  };
}
