import type { Profile } from './profile';
import { RANGE_HIGH } from './temperature';

const CHILLED = { low: 0, high: 5000 };
const HOT = { low: 63_000, high: RANGE_HIGH };

/** A small checklist on which the practice probe's cold, warm and hot foods give both passes and fails. */
export const practiceProfile = (newId: () => string, now: number): Profile => ({
  id: newId(),
  name: 'Practice kitchen',
  location: '',
  practice: true,
  createdAt: now,
  updatedAt: now,
  users: ['Trainee', 'Trainer'].map((name) => ({ id: newId(), name, active: true })),
  items: [
    { label: 'Whole milk', ...CHILLED },
    { label: 'Tuna mayonnaise', ...CHILLED },
    { label: 'Potato salad', ...CHILLED },
    { label: 'Chicken soup', ...HOT },
    { label: 'Rice, hot held', ...HOT },
  ].map((item) => ({ ...item, id: newId(), unit: 'C', active: true })),
  notes: ['Moved to walk-in chiller', 'Reheated', 'Discarded'].map((text) => ({ id: newId(), text })),
  groups: [],
  recipients: [],
});
