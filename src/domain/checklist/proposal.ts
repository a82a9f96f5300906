import type { Profile } from '../profile/profile';
import type { Checklist } from './checklist';
import { EMPTY_FORM, formOf, withChecklist, withoutExtras, type ProfileForm } from './form';

/** What the user is asked to confirm. */
export interface Proposal {
  checklist: Checklist;
  /** The profile of its name, as it was shown. */
  replaces: Profile | null;
  /** The groups, times, questions and cooling that the file does not mention are to go. */
  dropsExtras?: boolean;
}

export function proposedForm(
  { checklist, replaces, dropsExtras }: Proposal,
  newId: () => string,
): ProfileForm {
  const before = replaces ? formOf(replaces) : EMPTY_FORM;
  return withChecklist(dropsExtras ? withoutExtras(before) : before, checklist, newId);
}
