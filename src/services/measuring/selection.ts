import { createStore } from 'zustand/vanilla';

import { checkFor, tasksOf, type Agenda } from '../../domain/day/agenda';
import { isWaiting } from '../../domain/day/checks';
import {
  activeOnly,
  inListOrder,
  isKnownAs,
  presentId,
  type FoodItem,
  type Profile,
  type User,
} from '../../domain/profile/profile';
import type { Reading } from '../../domain/readings/reading';
import type { TaskRef, UpNext } from '../../domain/measuring/task';
import { MINUTE_MS } from '../../domain/basics/time';
import type { Core } from '../core';
import type { DayService } from '../day/day';
import type { CurrentUser } from './currentUser';
import type { Draft } from './flow';
import {
  checkAt,
  placeAfter,
  placeAfterReading,
  placeIn,
  placeOnChoosing,
  placeOnReturn,
  type Place,
} from './place';
import type { Subject } from './subject';
import type { Subjects } from './subjects';

/** A selection that is older than this would hide what has come due since. */
const KEPT_FOR_MS = 60 * MINUTE_MS;

interface SelectionState {
  profile: Profile | null;
  users: User[];
  /** The active ones, in the order of measuring. */
  items: FoodItem[];
  /** Null until it has been read. Measuring does not wait for it. */
  agenda: Agenda | null;
  /** Whether To do has anything. It waits while a sheet is open, as a new layout would close the sheet. */
  hasTasks: boolean;
  subject: Subject | null;
  /** The batches of the cooling item just chosen, and a new one, while the cook decides. */
  offers: Subject[] | null;
  place: Place;
  /** The confirmation's last line. */
  upNext: UpNext | null;
}

interface SelectionParts extends Pick<Core, 'report'> {
  day: DayService;
  subjects: Subjects;
  currentUser: CurrentUser;
  pairedProbeId(): string | undefined;
  /** While this holds, an edit from anywhere waits: nothing may change under the cook's finger. */
  isBusy(): boolean;
  /** `fresh` is false when it is the same subject as before, perhaps with other limits. */
  onSubject(fresh: boolean): void;
}

const NOTHING_SELECTED = { subject: null, offers: null, place: {} };

/** What is being measured, and what comes after it. Only the place is kept in memory. */
export function createSelection(parts: SelectionParts) {
  const { report, day, subjects, currentUser, pairedProbeId, isBusy, onSubject } = parts;
  const store = createStore<SelectionState>(() => ({
    profile: null,
    users: [],
    items: [],
    agenda: null,
    hasTasks: false,
    upNext: null,
    ...NOTHING_SELECTED,
  }));
  const now = store.getState;
  let newestProfile: Profile | null = null;
  let loading = Promise.resolve();
  let loads = 0;
  const waitingUntilFree: (() => void)[] = [];

  const anyTasksIn = (agenda: Agenda | null) => !!agenda && tasksOf(agenda, pairedProbeId()).length > 0;

  function itemOf(id: unknown) {
    const { profile, items } = now();
    const present = profile && typeof id === 'string' && presentId(profile, id);
    return items.find((item) => item.id === present);
  }

  function subjectsOf(item: FoodItem | undefined): Subject[] {
    const { profile, agenda } = now();
    return profile && item ? subjects.ofItem(profile, agenda, item) : [];
  }

  const subjectAt = ({ itemId }: Place) => subjectsOf(itemOf(itemId)).at(-1) ?? null;

  function take(subject: Subject | null, place = now().place) {
    currentUser.noteUse();
    store.setState({ subject, place, offers: null });
    onSubject(true);
  }

  const goTo = (place: Place) => take(subjectAt(place), place);

  function takeOffer(subject: Subject) {
    const { agenda, place } = now();
    const item = itemOf(subject.itemId);
    // A new reading or batch has its item's id for a key.
    take(subject, item?.id === subject.key ? placeOnChoosing(agenda, place, item) : place);
  }

  function showProfile(profile: Profile) {
    currentUser.keepTo(profile);
    store.setState({
      profile,
      users: activeOnly(profile.users),
      items: inListOrder(activeOnly(profile.items)),
    });
  }

  /** Brings the lists and the selected subject up to date with the record. */
  function catchUp() {
    if (isBusy() || !newestProfile) return;
    waitingUntilFree.splice(0).forEach((goOn) => goOn());
    if (newestProfile !== now().profile) showProfile(newestProfile);
    const { agenda, subject, place } = now();
    const hasTasks = anyTasksIn(agenda);
    if (hasTasks !== now().hasTasks) store.setState({ hasTasks });
    if (subject && currentUser.idleMs() >= KEPT_FOR_MS) return take(null, {});
    if (!subject?.itemId) return;
    const key = presentId(newestProfile, subject.key);
    const renewed = subjectsOf(itemOf(subject.itemId)).find((offer) => offer.key === key);
    // Another food must never slip into the place of one that the probe may be in.
    if (!renewed) return take(null, { checkId: place.checkId });
    store.setState({ subject: renewed });
    onSubject(false);
  }

  async function load(profileId: string) {
    const turn = ++loads;
    const notRead = (error: unknown) => void report('agenda_not_read', error);
    const last = now().agenda ? undefined : await day.lastReadingHere(profileId).catch(notRead);
    const agenda = (await day.agenda(profileId).catch(notRead)) ?? null;
    if (turn !== loads) return;
    store.setState({ agenda });
    if (agenda && last && !now().subject && !isBusy()) reopenAfter(last, agenda);
    catchUp();
  }

  /** Goes on from this phone's last reading if that is recent, unless To do has something to show. */
  function reopenAfter({ id, itemId, instant }: Reading, agenda: Agenda) {
    const item = itemOf(itemId);
    const recent = Math.abs(agenda.now.instant - instant) < KEPT_FOR_MS;
    if (item && recent && !anyTasksIn(agenda)) goTo(placeAfterReading(now().items, agenda, {}, { id, item }));
  }

  /** Waits until the agenda holds every change so far. */
  async function upToDate() {
    for (let awaited; awaited !== loading;) await (awaited = loading);
  }

  function placeAfterStoring({ id, entry }: Draft): Place {
    const { items, agenda, place } = now();
    const item = entry.kind === 'reading' && itemOf(entry.itemId);
    // A recheck moves on only if its item was the selected one.
    return item && (!entry.about || item.id === place.itemId)
      ? placeAfterReading(items, agenda, place, { id, item })
      : placeOnReturn(agenda, place);
  }

  return {
    store,
    catchUp,
    take: takeOffer,
    clear: () => goTo({}),
    /** For leaving Measure: whoever comes back to it would not expect to be measuring water. */
    stopAccuracyTest: () => void (now().subject?.water && goTo({})),
    dropOffers: () => store.setState({ offers: null }),

    /** Reads the agenda again. */
    refresh() {
      if (newestProfile) loading = load(newestProfile.id);
    },

    /** Takes up a profile, or the edited lists of the current one. */
    setProfile(profile: Profile) {
      newestProfile = profile;
      if (isKnownAs(profile, now().profile?.id)) return catchUp();
      loads++;
      store.setState({ agenda: null, hasTasks: false, ...NOTHING_SELECTED });
      showProfile(profile);
    },

    chooseItem(id: string) {
      const item = itemOf(id);
      const offers = subjectsOf(item);
      if (item?.cooling && offers.length > 1) store.setState({ offers });
      else if (item) takeOffer(offers.at(-1)!);
    },

    /** False when the task is no longer waiting. One from a reminder waits for the reading under way. */
    async start(task: TaskRef): Promise<boolean> {
      while (isBusy()) await new Promise<void>((goOn) => waitingUntilFree.push(goOn));
      await upToDate();
      const { profile, agenda } = now();
      if (!profile || !agenda) return false;
      if (task.kind === 'check') {
        const check = agenda.checks.find((one) => one.group.id === task.groupId && isWaiting(one));
        if (check) goTo(placeIn(check));
        return !!check;
      }
      const subject = subjects.ofTask(profile, agenda, task);
      if (subject) take(subject);
      return !!subject;
    },

    /** Answers for the selected item in its open check, and moves on. */
    async notInUse(by: User) {
      const { profile, agenda, subject, place } = now();
      const itemId = subject?.itemId;
      const check = agenda && itemId && checkFor(agenda, itemId);
      if (!profile || !check) return;
      await day.notInUse(profile.id, itemId, by.name);
      await upToDate();
      if (now().subject?.key !== subject.key) return;
      const outOfTurn = place.itemId && place.itemId !== itemId;
      const present = checkAt(now().agenda, { checkId: check.id }) ?? check;
      goTo(outOfTurn ? placeOnReturn(now().agenda, place) : placeAfter(present, itemId));
    },

    /** Works out what follows a stored draft, and gives the step that goes there. */
    async planAfter(draft: Draft): Promise<() => void> {
      store.setState({ upNext: null });
      const own = now().subject?.next?.(draft.entry);
      await upToDate();
      const place = placeAfterStoring(draft);
      const next = own ?? subjectAt(place);
      // A recheck, a batch or water is no step along the list, so it ends nothing.
      const listed = draft.entry.kind === 'reading' && !draft.entry.about;
      if (next || listed) store.setState({ upNext: { next, check: checkAt(now().agenda, place) } });
      return () => (own ? take(own) : goTo(placeOnReturn(now().agenda, place)));
    },
  };
}
