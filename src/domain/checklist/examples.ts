import uk from '../../../examples/uk-kitchen.json';
import us from '../../../examples/us-kitchen.json';
import { EMPTY_FORM, withChecklist, type ProfileForm } from './form';
import { readChecklist } from './read';

export const EXAMPLES = [
  { label: 'UK example', source: 'UK hygiene regulations and guidance', file: uk },
  { label: 'US example', source: 'the FDA Food Code', file: us },
];
export type Example = (typeof EXAMPLES)[number];

/** A new profile starts with these, so that a first fail needs no keyboard. */
export const STARTER_ACTIONS = [
  'Cooked or reheated longer',
  'Moved to another fridge',
  'Checked again',
  'Thrown away',
  'Told the manager',
];

export const starterForm = (newId: () => string) =>
  withChecklist(EMPTY_FORM, { name: '', items: [], notes: STARTER_ACTIONS }, newId);

/** The example's items, groups and corrective actions. The people, and whatever was typed already, stay. */
export function withExample(form: ProfileForm, { file }: Example, newId: () => string): ProfileForm {
  const outcome = readChecklist(new TextEncoder().encode(JSON.stringify(file)));
  if ('problems' in outcome) throw new Error(outcome.problems[0]);
  const { name, groups, items, notes } = outcome.checklist;
  const started = withChecklist(form, { name: form.name || name, groups, items, notes }, newId);
  const hasOwnNotes = form.notes.some(({ text }) => !STARTER_ACTIONS.includes(text));
  return hasOwnNotes ? { ...started, notes: form.notes } : started;
}
