import { toTypedDegrees } from '../temperature';
import type { ProfileForm, TextEntry } from './form';

const texts = (entries: readonly TextEntry[]) => entries.map(({ text }) => text);

/** The text of a checklist file, with each limit in its item's own unit. */
export function writeChecklist({ name, location, users, items, notes, recipients }: ProfileForm): string {
  const file = {
    profile: { name, location },
    users: texts(users),
    items: items.map(({ label, low, high, unit }) => ({
      label,
      low: toTypedDegrees(low, unit),
      high: toTypedDegrees(high, unit),
      unit,
    })),
    notes: texts(notes),
    recipients: texts(recipients),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
