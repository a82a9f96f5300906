import { createStore } from 'zustand/vanilla';

import { progressFor, type Agenda } from '../../domain/day/agenda';
import { isWaiting, type Check } from '../../domain/day/checks';
import { answeredCount, describeCount, itemsLeft } from '../../domain/day/progress';
import type { Round } from '../../domain/day/rounds';
import {
  activeOnly,
  isKnownAs,
  presentId,
  type FoodItem,
  type Profile,
  type User,
} from '../../domain/profile/profile';
import type { Task } from '../../domain/measuring/task';
import { MINUTE_MS } from '../../domain/basics/time';
import type { Core } from '../core';
import type { DayService } from '../day/day';
import type { CurrentUser } from './currentUser';
import type { Draft } from './flow';
import {
  placeAfter,
  placeAfterReading,
  placeIn,
  placeOnChoosing,
  placeOnOpening,
  placeOnReturn,
  progressAt,
  type Place,
} from './place';
import type { Subject } from './subject';
import type { Subjects } from './subjects';

/** An item left in hand for this long would hide what has come due since. */
const PUT_DOWN_AFTER_MS = 60 * MINUTE_MS;

interface SelectionState {
  profile: Profile | null;
  users: User[];
  items: FoodItem[];
  /** Null until it has been read. Measuring does not wait for it. */
  agenda: Agenda | null;
  subject: Subject | null;
  /** What the item just chosen could be measured as, while the cook decides. */
  offers: Subject[] | null;
  place: Place;
  /** The confirmation's last line. */
  upNext: string;
}

interface SelectionParts extends Pick<Core, 'report'> {
  day: DayService;
  subjects: Subjects;
  currentUser: CurrentUser;
  /** While this holds, an edit from anywhere waits: nothing may change under the cook's finger. */
  isBusy(): boolean;
  /** `fresh` is false when it is the same subject as before, perhaps with other limits. */
  onSubject(fresh: boolean): void;
}

const NOTHING_IN_HAND = { subject: null, offers: null, place: {} };

/** What is being measured, and what comes after it. Only the place is kept in memory. */
export function createSelection({ report, day, subjects, currentUser, isBusy, onSubject }: SelectionParts) {
  const store = createStore<SelectionState>(() => ({
    profile: null,
    users: [],
    items: [],
    agenda: null,
    upNext: '',
    ...NOTHING_IN_HAND,
  }));
  const now = store.getState;
  let newestProfile: Profile | null = null;
  let loading = Promise.resolve();
  let loads = 0;
  const waitingUntilFree: (() => void)[] = [];

  function itemOf(id: unknown) {
    const { profile, items } = now();
    const present = profile && typeof id === 'string' && presentId(profile, id);
    return items.find((item) => item.id === present);
  }

  function offersOf(item: FoodItem | undefined): Subject[] {
    const { profile, agenda } = now();
    return profile && item ? subjects.ofItem(profile, agenda, item) : [];
  }

  const subjectAt = ({ itemId }: Place) => offersOf(itemOf(itemId)).at(-1) ?? null;

  function take(subject: Subject | null, place = now().place) {
    currentUser.noteUse();
    store.setState({ subject, place, offers: null });
    onSubject(true);
  }

  const goTo = (place: Place) => take(subjectAt(place), place);

  function takeOffer(subject: Subject) {
    const { agenda, place } = now();
    const item = itemOf(subject.itemId);
    const fresh = item && subject.key === offersOf(item).at(-1)?.key;
    take(subject, fresh ? placeOnChoosing(agenda, place, item) : place);
  }

  function showProfile(profile: Profile) {
    currentUser.keepTo(profile);
    store.setState({ profile, users: activeOnly(profile.users), items: activeOnly(profile.items) });
  }

  /** Brings the lists and the subject in hand up to date with the record. */
  function catchUp() {
    if (isBusy() || !newestProfile) return;
    waitingUntilFree.splice(0).forEach((goOn) => goOn());
    if (newestProfile !== now().profile) showProfile(newestProfile);
    const { subject, place } = now();
    if (!subject?.itemId) return;
    if (currentUser.idleMs() >= PUT_DOWN_AFTER_MS) return take(null, {});
    const key = presentId(newestProfile, subject.key);
    const renewed = offersOf(itemOf(subject.itemId)).find((offer) => offer.key === key);
    // Another food must never slip into the place of one that the probe may be in.
    if (!renewed) return take(null, { progressId: place.progressId });
    store.setState({ subject: renewed });
    onSubject(false);
  }

  async function load(profileId: string) {
    const turn = ++loads;
    const agenda = await day.agenda(profileId).catch((error: unknown) => {
      report('agenda_not_read', error);
      return null;
    });
    if (turn !== loads) return;
    const opening = !now().agenda && !now().subject && !isBusy();
    store.setState({ agenda });
    if (opening && agenda?.batches.length === 0) goTo(placeOnOpening(agenda));
    catchUp();
  }

  /** Waits until the agenda holds every change so far. */
  async function upToDate() {
    for (let awaited; awaited !== loading;) await (awaited = loading);
  }

  function describeEnd(place: Place) {
    const progress = progressAt(now().agenda, place);
    if (!progress || answeredCount(progress) === 0) return '';
    if (itemsLeft(progress).length > 0) return `End of the list: ${describeCount(progress)} measured`;
    return progress.kind === 'check' ? 'Check done' : 'End of the list';
  }

  function placeAfterStoring({ id, entry }: Draft): Place {
    const { profile, agenda, place } = now();
    const item = entry.kind === 'reading' && !entry.about && itemOf(entry.itemId);
    return profile && item
      ? placeAfterReading(profile, agenda, place, { id, item })
      : placeOnReturn(agenda, place);
  }

  return {
    store,
    catchUp,
    take: takeOffer,
    putDown: () => goTo({}),
    dropOffers: () => store.setState({ offers: null }),
    resume: (progress: Check | Round) => goTo(placeIn(progress)),

    /** Reads the agenda again. */
    refresh() {
      if (newestProfile) loading = load(newestProfile.id);
    },

    /** Takes up a profile, or the edited lists of the one in hand. */
    setProfile(profile: Profile) {
      newestProfile = profile;
      if (isKnownAs(profile, now().profile?.id)) return catchUp();
      loads++;
      store.setState({ agenda: null, ...NOTHING_IN_HAND });
      showProfile(profile);
    },

    chooseItem(id: string) {
      const offers = offersOf(itemOf(id));
      if (offers.length > 1) store.setState({ offers });
      else if (offers[0]) takeOffer(offers[0]);
    },

    /** False when the task is no longer waiting. One from a reminder waits for the reading under way. */
    async start(task: Task): Promise<boolean> {
      while (isBusy()) await new Promise<void>((goOn) => waitingUntilFree.push(goOn));
      await upToDate();
      const { profile, agenda } = now();
      if (!profile || !agenda) return false;
      if (task.kind === 'check') {
        const check = agenda.checks.find((one) => one.group.id === task.groupId && isWaiting(one));
        if (check) goTo(placeIn(check));
        return !!check;
      }
      const subject = await subjects.ofTask(profile, agenda, task);
      if (subject) take(subject);
      return !!subject;
    },

    /** Answers for the item in hand in its open check, and moves on. */
    async notInUse(by: User) {
      const { profile, agenda, subject, place } = now();
      const itemId = subject?.itemId;
      const check = agenda && itemId && progressFor(agenda, itemId);
      if (!profile || !check) return;
      await day.notInUse(profile.id, itemId, by.name);
      await upToDate();
      if (now().subject?.key !== subject.key) return;
      const outOfTurn = place.itemId && place.itemId !== itemId;
      const present = progressAt(now().agenda, { progressId: check.id }) ?? check;
      goTo(outOfTurn ? placeOnReturn(now().agenda, place) : placeAfter(present, itemId));
    },

    /** Works out what follows a stored draft, and gives the step that goes there. */
    async planAfter(draft: Draft): Promise<() => void> {
      store.setState({ upNext: '' });
      const own = await now()
        .subject?.next?.(draft.entry)
        .catch((error: unknown) => report('agenda_not_read', error));
      await upToDate();
      const place = placeAfterStoring(draft);
      const next = own ?? subjectAt(place);
      store.setState({ upNext: next ? `Next: ${next.label}` : describeEnd(place) });
      return () => (own ? take(own) : goTo(placeOnReturn(now().agenda, place)));
    },
  };
}
