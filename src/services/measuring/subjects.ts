import { pageOfReadings } from '../../db/readings';
import { rechecksFor, type Agenda } from '../../domain/day/agenda';
import type { Display } from '../../domain/display';
import { recentAnswersIn } from '../../domain/note';
import type { FoodItem, Profile } from '../../domain/profile';
import type { Task } from '../../domain/task';
import type { Core } from '../core';
import { foodSubject, recheckSubject } from './foodSubjects';
import type { Subject } from './subject';

const RECENT_READINGS = 50;

/** Every kind of thing that can be measured is listed here. */
export function createSubjects({ db }: Core, display: () => Display) {
  /** What is already under way for the item, then a new one. */
  function ofItem(profile: Profile, agenda: Agenda | null, item: FoodItem): Subject[] {
    const rechecks = agenda
      ? rechecksFor(agenda, item.id).map((fail) => recheckSubject(profile, item, fail, agenda.now, display()))
      : [];
    const filter = { profileId: profile.id, itemId: item.id };
    const recentAnswers = () =>
      db.run((sql) => pageOfReadings(sql, filter, RECENT_READINGS)).then(recentAnswersIn);
    return [...rechecks, { ...foodSubject(profile, item), recentAnswers }];
  }

  return {
    ofItem,

    /** Null when the task is no longer waiting. */
    async ofTask(profile: Profile, agenda: Agenda, task: Exclude<Task, { kind: 'check' }>) {
      if (task.kind !== 'recheck') return null;
      const itemId = agenda.openFails.find(({ id }) => id === task.failId)?.latest.itemId;
      const item = profile.items.find(({ id }) => id === itemId);
      return (item && ofItem(profile, agenda, item).find(({ key }) => key === task.failId)) ?? null;
    },
  };
}

export type Subjects = ReturnType<typeof createSubjects>;
