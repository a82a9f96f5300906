import type { Sql } from '../../db/database';
import { newestEntries, thisPhone } from '../../db/journal/entries';
import { pageOfReadings } from '../../db/readings/readings';
import { judge } from '../../domain/basics/limits';
import { fullLabel } from '../../domain/basics/text';
import type { Stamp } from '../../domain/basics/time';
import { canMeasure } from '../../domain/cooling/batch';
import { batchStartEntry } from '../../domain/cooling/entries';
import type { Agenda } from '../../domain/day/agenda';
import type { Fail } from '../../domain/day/fails';
import type { Outcome } from '../../domain/measuring/measurement';
import type { TaskRef } from '../../domain/measuring/task';
import { activeOnly, type FoodItem, type Profile } from '../../domain/profile/profile';
import { recentAnswersIn } from '../../domain/readings/note';
import type { Reading } from '../../domain/readings/reading';
import { describeValueAt } from '../../language/fails';
import type { Core } from '../core';
import { accuracySubject } from './accuracySubjects';
import { batchSubject, newBatchSubject, type Phone } from './coolingSubjects';
import type { Subject } from './subject';

export const outcomeOfReading = (reading: Reading): Outcome => ({
  entry: { ...reading, kind: 'reading' },
  result: reading.result,
});

function foodSubject(profile: Profile, item: FoodItem, recheckOf?: Fail): Subject {
  const { id: itemId, label, low, high, ask } = item;
  const answer = recheckOf?.first.answer;
  const recheck = recheckOf && { about: recheckOf.id, ...(answer && { answer }) };
  const snapshot = { itemId, label, low, high, location: profile.location, ...recheck };
  return {
    key: itemId,
    itemId,
    label,
    limits: { low, high },
    outcomeOf: (measurement) => ({
      ...outcomeOfReading({
        ...measurement,
        ...snapshot,
        result: judge(measurement.value, item),
        note: null,
      }),
      practice: profile.practice,
      ...(ask && !recheck && { ask }),
    }),
  };
}

const recheckSubject = (profile: Profile, item: FoodItem, fail: Fail, now: Stamp): Subject => ({
  ...foodSubject(profile, item, fail),
  key: fail.id,
  label: fullLabel(fail.first),
  caption: (display) =>
    display.t('measuring.recheck.caption', { reading: describeValueAt(fail.latest, now, display) }),
});

const RECENT = 50;

/** Every kind of thing that can be measured is listed here. */
export function createSubjects(core: Core, newestAgenda: () => Agenda | null) {
  const { db, clock, serverClock, report } = core;
  const phone: Phone = { clock, serverClock };
  db.runFirst(thisPhone).then(
    (id) => (phone.id = id),
    (error: unknown) => report('agenda_not_read', error),
  );

  const batchesOf = ({ batches, now }: Agenda) =>
    batches
      .filter((batch) => canMeasure(batch, now.instant))
      .map((batch) =>
        batchSubject(batch, now, phone, () => newestAgenda()?.batches.find(({ id }) => id === batch.id)),
      );

  function newOf(profile: Profile, item: FoodItem): Subject {
    const filter = { profileId: profile.id, itemId: item.id };
    const recent = async (sql: Sql) =>
      item.cooling
        ? (await newestEntries(sql, profile.id, batchStartEntry, RECENT))
            .filter(({ itemId }) => itemId === item.id)
            .reverse()
        : pageOfReadings(sql, filter, RECENT);
    return {
      ...(item.cooling ? newBatchSubject(profile, item, item.cooling, phone) : foodSubject(profile, item)),
      recentAnswers: () => db.run(recent).then(recentAnswersIn),
    };
  }

  /** The item's running batches or its rechecks, and last a new batch or reading. */
  function ofItem(profile: Profile, agenda: Agenda | null, item: FoodItem): Subject[] {
    if (!agenda) return [newOf(profile, item)];
    const rechecks = agenda.rechecks
      .filter(({ latest }) => latest.itemId === item.id)
      .map((fail) => recheckSubject(profile, item, fail, agenda.now));
    const batches = batchesOf(agenda).filter(({ itemId }) => itemId === item.id);
    return [...batches, ...rechecks, newOf(profile, item)];
  }

  return {
    ofItem,

    /** Null when the task is no longer waiting. */
    ofTask(profile: Profile, agenda: Agenda, task: Exclude<TaskRef, { kind: 'check' }>) {
      if (task.kind === 'accuracy') return accuracySubject(profile, agenda.accuracy, task);
      if (task.kind === 'batch') {
        const batch = batchesOf(agenda).find(({ key }) => key === task.batchId);
        // A batch runs on when its item has left the list.
        const listed = activeOnly(profile.items).some(({ id }) => id === batch?.itemId);
        return batch ? { ...batch, itemId: listed ? batch.itemId : undefined } : null;
      }
      const fail = agenda.rechecks.find(({ id }) => id === task.failId);
      const item = profile.items.find(({ id }) => id === fail?.latest.itemId);
      return fail && item ? recheckSubject(profile, item, fail, agenda.now) : null;
    },
  };
}

export type Subjects = ReturnType<typeof createSubjects>;
