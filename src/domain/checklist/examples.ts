import uk from '../../../examples/uk-kitchen.json';
import us from '../../../examples/us-kitchen.json';
import { withChecklist, type ProfileForm } from './form';
import { readChecklist } from './read';

export const EXAMPLES = [
  { label: 'UK example', source: 'UK hygiene regulations and guidance', file: uk },
  { label: 'US example', source: 'the FDA Food Code', file: us },
];
export type Example = (typeof EXAMPLES)[number];

/** The example's items, groups and corrective actions. The people, and whatever was typed already, stay. */
export function withExample(form: ProfileForm, { file }: Example, newId: () => string): ProfileForm {
  const outcome = readChecklist(new TextEncoder().encode(JSON.stringify(file)));
  if ('problems' in outcome) throw new Error(outcome.problems[0]);
  const { name, groups, items, notes } = outcome.checklist;
  const started = withChecklist(form, { name: form.name || name, groups, items, notes }, newId);
  return form.notes.length > 0 ? { ...started, notes: form.notes } : started;
}
