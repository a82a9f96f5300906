import type { Fail } from '../../domain/day/fails';
import type { Stamp } from '../../domain/basics/time';
import { judge } from '../../domain/basics/limits';
import type { FoodItem, Profile } from '../../domain/profile/profile';
import type { Reading } from '../../domain/readings/reading';
import { fullLabel } from '../../domain/basics/text';
import type { Outcome } from '../../domain/measuring/measurement';
import { describeValueAt } from '../../language/fails';
import type { Subject } from './subject';

export const outcomeOfReading = (reading: Reading): Outcome => ({
  entry: { ...reading, kind: 'reading' },
  result: reading.result,
});

/** `followsOn` ties a recheck to its fail, and carries over the answer that the fail was given. */
function subjectOf(profile: Profile, item: FoodItem, followsOn?: Pick<Reading, 'about' | 'answer'>) {
  const { id: itemId, label, low, high } = item;
  return {
    itemId,
    limits: { low, high },
    outcomeOf(measurement) {
      const result = judge(measurement.value, item);
      const snapshot = { itemId, label, low, high, location: profile.location };
      return {
        ...outcomeOfReading({ ...measurement, ...snapshot, ...followsOn, result, note: null }),
        practice: profile.practice,
        ...(item.ask && !followsOn && { ask: item.ask }),
      };
    },
  } satisfies Partial<Subject>;
}

export const foodSubject = (profile: Profile, item: FoodItem): Subject => ({
  ...subjectOf(profile, item),
  key: item.id,
  label: item.label,
});

export function recheckSubject(
  profile: Profile,
  item: FoodItem,
  { id, first, latest }: Fail,
  now: Stamp,
): Subject {
  return {
    ...subjectOf(profile, item, { about: id, ...(first.answer && { answer: first.answer }) }),
    key: id,
    label: fullLabel(first),
    caption: (display) =>
      display.t('measuring.recheck.caption', { reading: describeValueAt(latest, now, display) }),
  };
}
