/** A checklist file with 3 users and 5 items. */
export const CHECKLIST = {
  profile: { name: 'Harbour Kitchen', location: 'Main line' },
  users: ['Early shift', 'Late shift', 'Supervisor'],
  items: [
    { label: 'Whole milk', low: 0, high: 5, unit: 'C' },
    { label: 'Tuna mayonnaise', low: 0, high: 5, unit: 'C' },
    { label: 'Potato salad', low: 0, high: 5, unit: 'C' },
    { label: 'Ice cream', low: -50, high: -18, unit: 'C' },
    { label: 'Chicken soup', low: 135, high: 572, unit: 'F' },
  ],
  notes: ['Moved to walk-in chiller', 'Discarded', 'Told the supervisor'],
  recipients: ['quality@example.com', 'manager@example.org'],
};
