import { createStore } from 'zustand/vanilla';

import type { Sql } from '../../db/database';
import { listProfiles } from '../../db/profiles/profiles';
import { loadProfile } from '../../db/profiles/wholeProfiles';
import { contentId } from '../../domain/journal/frozen';
import { hasReminders, planReminders, type TaskLink } from '../../domain/day/reminders';
import { MINUTE_MS } from '../../domain/basics/time';
import { describeReminder } from '../../language/day';
import type { Foreground } from '../../platform/foreground';
import type { Notifier, NotifierAccess } from '../../platform/notifier.types';
import type { Core } from '../core';
import type { LanguageService } from '../language';
import type { SettingsService } from '../settings';
import type { DayService } from './day';

/** Planning waits for a pause, so that it is never in the way of a cook going from one food to the next. */
const PAUSE_MS = 3000;
/** A tablet that is left on moves the week along by itself. */
const REFRESH_MS = 60 * MINUTE_MS;
/** iOS drops the fraction of a second, and refuses a time that has then passed. */
const LEAST_NOTICE_MS = 1500;

interface ReminderParts {
  day: DayService;
  notifier: Notifier;
  foreground: Foreground;
  language: LanguageService;
  settings: SettingsService;
}

async function allProfiles(sql: Sql) {
  const profiles = [];
  for (const { id } of await listProfiles(sql)) profiles.push((await loadProfile(sql, id))!);
  return profiles;
}

/** Keeps the system's pending notifications the same as the plan. */
export function createReminders({ db, clock, changes, report }: Core, parts: ReminderParts) {
  const { day, notifier, foreground, language, settings } = parts;
  const store = createStore<{ access: NotifierAccess | null; opened: TaskLink | null }>(() => ({
    access: null,
    opened: null,
  }));
  /**
   * Emptied at each return to the front, so that all are scheduled again. Android makes an alarm exact only if that
   * is allowed when it is scheduled, and drops every alarm at a forced stop.
   */
  const scheduled = new Set<string>();
  let asked = false;
  let turn = Promise.resolve();
  let cancelTimer = () => {};

  const channelName = () => language.store.getState().kitchen.t('day.reminder.channel');

  async function plan() {
    const { remindersOff } = settings.store.getState();
    // Every profile, since a batch runs on when its item has left the list.
    const ids = (await db.run(listProfiles)).map(({ id }) => id);
    const outlooks = await day.outlooks(ids.filter((id) => !remindersOff.includes(id)));
    const { kitchen } = language.store.getState();
    const reminders = planReminders(outlooks, clock.now()).map((one) => describeReminder(one, kitchen));
    return new Map(reminders.map((reminder) => [contentId(reminder), reminder]));
  }

  async function apply(mayAsk: boolean) {
    const planned = await plan();
    const access = await notifier.access();
    store.setState({ access });
    if (access === 'unasked' && planned.size > 0 && mayAsk && !asked) {
      asked = true;
      // Not waited for: a browser's question can stay open for ever.
      notifier.ask(channelName()).then(() => refresh(), fail);
    }
    if (access !== 'granted') planned.clear();

    for (const id of (await notifier.pending()).filter((one) => !planned.has(one))) {
      await notifier.cancel(id);
      scheduled.delete(id);
    }
    for (const [id, reminder] of planned) {
      if (scheduled.has(id) || reminder.instant < clock.now().instant + LEAST_NOTICE_MS) continue;
      await notifier.schedule(id, reminder, channelName());
      scheduled.add(id);
    }
  }

  const fail = (error: unknown) => report('reminders_failed', error);

  function refreshAfter(ms: number) {
    cancelTimer();
    cancelTimer = clock.after(ms, () => void refresh());
  }

  function refresh(inFront = true) {
    refreshAfter(REFRESH_MS);
    return (turn = turn.then(() => apply(inFront)).catch(fail));
  }

  return {
    store,
    needsOpenApp: notifier.needsOpenApp,
    allowExactTimes: notifier.allowExactTimes,
    openSettings: notifier.openSettings,
    profiles: async () => (await db.run(allProfiles)).filter(hasReminders),
    ask: () => notifier.ask(channelName()).then(() => refresh()),
    markOpened: () => store.setState({ opened: null }),

    /** Returns the way to stop. */
    start(): () => void {
      const soon = () => refreshAfter(PAUSE_MS);
      const stops = [
        notifier.onOpened((opened) => store.setState({ opened })),
        changes.subscribe((topics) => topics.some((topic) => topic !== 'backup') && soon()),
        settings.store.subscribe(soon),
        // Timers stop in the background, so leaving the app cannot wait for the pause.
        foreground.subscribe((inFront) => {
          if (inFront) turn = turn.then(() => scheduled.clear());
          void refresh(inFront);
        }),
        () => cancelTimer(),
      ];
      soon();
      return () => stops.forEach((stop) => stop());
    },
  };
}
