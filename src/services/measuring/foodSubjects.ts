import type { Fail } from '../../domain/day/fails';
import { describeValueAt } from '../../domain/day/failWords';
import type { Display, Stamp } from '../../domain/basics/time';
import { judge } from '../../domain/basics/limits';
import type { FoodItem, Profile } from '../../domain/profile/profile';
import type { Reading } from '../../domain/readings/reading';
import { fullLabel } from '../../domain/basics/text';
import type { Outcome, Subject } from './subject';

export const outcomeOfReading = (reading: Reading, title = 'Reading stored'): Outcome => ({
  entry: { ...reading, kind: 'reading' },
  result: reading.result,
  title,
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
        ...outcomeOfReading(
          { ...measurement, ...snapshot, ...followsOn, result, note: null },
          profile.practice ? 'Practice reading stored' : undefined,
        ),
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
  display: Display,
): Subject {
  return {
    ...subjectOf(profile, item, { about: id, ...(first.answer && { answer: first.answer }) }),
    key: id,
    label: fullLabel(first),
    caption: `Recheck of ${describeValueAt(latest, now, display)}`,
  };
}
