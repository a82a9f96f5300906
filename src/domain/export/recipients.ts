import { UserError } from '../basics/errors';
import { MOST_ENTRIES, recipientField, fieldProblem } from '../basics/fields';
import type { Recipient } from '../profile/profile';
import { nameKey } from '../basics/text';

export const withTick = (recipients: Recipient[], id: string, selected: boolean) =>
  recipients.map((recipient) => (recipient.id === id ? { ...recipient, selected } : recipient));

/** The list with this address in it and ticked. It throws when it cannot be added. */
export function withAddress(recipients: Recipient[], typed: string, id: string): Recipient[] {
  const known = recipients.find((recipient) => nameKey(recipient.email) === nameKey(typed));
  if (known) return withTick(recipients, known.id, true);
  const { data: email, error } = recipientField.safeParse(typed);
  if (error) throw new UserError(fieldProblem(error));
  if (recipients.length >= MOST_ENTRIES.recipients)
    throw new UserError({ code: 'tooManyAddresses', most: MOST_ENTRIES.recipients });
  return [...recipients, { id, email, selected: true }];
}
