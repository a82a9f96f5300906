import type { ProfileForm, TextEntry } from './form';
import { writtenGroup } from './group';
import { writtenItem } from './item';

const texts = (entries: readonly TextEntry[]) => entries.map(({ text }) => text);

/** The text of a checklist file. A profile with none of the optional parts gives a file with none. */
export function writeChecklist({
  name,
  location,
  users,
  groups,
  items,
  notes,
  recipients,
}: ProfileForm): string {
  const file = {
    profile: { name, location },
    users: texts(users),
    groups: groups.length > 0 ? groups.map(writtenGroup) : undefined,
    items: items.map(writtenItem),
    notes: texts(notes),
    recipients: texts(recipients),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
