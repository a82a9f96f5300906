import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';

import { EMPTY_FORM, withChecklist } from '../src/domain/checklist/form';
import { emptyProfile, mergeForm } from '../src/domain/checklist/merge';
import { readChecklist } from '../src/domain/checklist/read';
import { stampOf } from '../src/domain/basics/time';
import { editFor } from '../src/domain/journal/editFor';

const CHILLED = { low: 0, high: 5, unit: 'C' };
const HOT = { low: 63, high: 300, unit: 'C' };

const checklistAt = (now: Date) => ({
  profile: { name: 'Sample kitchen' },
  users: ['Cook', 'Supervisor'],
  // A check opens an hour before its time, so this one is due at once.
  groups: [{ name: 'Fridges', times: [lightFormat(addHours(now, 1), 'HH:00')] }],
  items: [
    { label: 'Whole milk', ...CHILLED },
    { label: 'Tuna mayo', ...CHILLED },
    { label: 'Potato salad', ...CHILLED },
    { label: 'Chicken soup', ...HOT },
    { label: 'Hot rice', ...HOT },
    { label: 'Walk-in', ...CHILLED, group: 'Fridges' },
    { label: 'Line fridge', ...CHILLED, group: 'Fridges' },
    { label: 'Cooked dish', ...HOT, low: 75, ask: 'Which dish?' },
    {
      label: 'Cooling soup',
      ...CHILLED,
      low: -50,
      // The simulated probe's Hot starts it, and its Warm and Cold meet the stages.
      cooling: {
        from: 63,
        stages: [
          { to: 25, minutes: 2 },
          { to: 5, minutes: 5 },
        ],
      },
    },
  ],
  notes: ['Moved to walk-in', 'Reheated', 'Discarded'],
});

/** The entry that makes the sample kitchen, as a phone would write it. */
export function sampleKitchen(now: Date) {
  const outcome = readChecklist(Buffer.from(JSON.stringify(checklistAt(now))));
  if ('problems' in outcome)
    throw new TypeError(`The sample kitchen is not valid: ${JSON.stringify(outcome.problems)}`);
  const stamp = stampOf(now);
  const form = withChecklist(EMPTY_FORM, outcome.checklist, randomUUID);
  const profile = mergeForm(emptyProfile(randomUUID(), stamp.instant), form, stamp.instant);
  return editFor(profile, [], { ...stamp, phoneId: randomUUID() });
}
