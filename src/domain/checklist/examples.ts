import uk from '../../../examples/uk-kitchen.json';
import us from '../../../examples/us-kitchen.json';
import { EMPTY_FORM, withChecklist, type ProfileForm } from './form';
import { readChecklist } from './read';

export const EXAMPLES = { uk, us };
export type Example = keyof typeof EXAMPLES;

/** A new profile starts with corrective actions, so that a first fail needs no keyboard. */
export const starterForm = (actions: string[], newId: () => string) =>
  withChecklist(EMPTY_FORM, { name: '', items: [], notes: actions }, newId);

/** The items, groups and corrective actions of an example's text. The people, and whatever was typed, stay. */
export function withExample(
  form: ProfileForm,
  text: string,
  starters: string[],
  newId: () => string,
): ProfileForm {
  const outcome = readChecklist(new TextEncoder().encode(text));
  if ('problems' in outcome) throw new TypeError('An example is not a valid checklist');
  const { name, groups, items, notes } = outcome.checklist;
  const started = withChecklist(form, { name: form.name || name, groups, items, notes }, newId);
  const hasOwnNotes = form.notes.some((note) => !starters.includes(note.text));
  return hasOwnNotes ? { ...started, notes: form.notes } : started;
}
