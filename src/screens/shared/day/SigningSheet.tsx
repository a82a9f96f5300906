import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { FormSheet, type FormSheetProps } from '../../../components/FormSheet';
import type { Profile } from '../../../domain/profile/profile';
import { useSigner } from '../readings/useSigner';

interface SigningSheetProps extends Omit<FormSheetProps, 'saving' | 'onSubmit'> {
  profile: Profile;
  text?: string;
  /** What the signer should read before giving a name. */
  summary?: ReactNode;
  /** The name must be chosen here, whoever is measuring. */
  deliberate?: boolean;
  write(by: string): Promise<void>;
}

/** Adds something to the record under a user's name, and then closes. */
export function SigningSheet({ profile, text, summary, deliberate, write, ...sheet }: SigningSheetProps) {
  const { picker, signed } = useSigner(profile, deliberate);
  // The second click of a double click comes before the button is drawn busy, or after the save.
  const sent = useRef(false);
  const save = useMutation({
    mutationFn: write,
    onSuccess: sheet.onClose,
    onError: () => (sent.current = false),
  });

  function writeUnlessSent(by: string) {
    if (!sent.current) save.mutate(by);
    sent.current = true;
  }

  return (
    <FormSheet {...sheet} saving={save} onSubmit={() => signed(writeUnlessSent)}>
      {!!text && <AppText tone="muted">{text}</AppText>}
      {summary}
      {picker}
      {sheet.children}
    </FormSheet>
  );
}
