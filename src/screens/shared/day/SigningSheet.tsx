import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components/Button';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/Notice';
import type { Profile } from '../../../domain/profile/profile';
import { useSigner } from '../readings/useSigner';

interface SigningSheetProps {
  profile: Profile;
  title: string;
  text: string;
  confirmLabel: string;
  /** The name must be chosen here, whoever is measuring. */
  deliberate?: boolean;
  disabled?: boolean;
  /** Stands above the buttons, and so above the keyboard. */
  field?: ReactNode;
  write(by: string): Promise<void>;
  onDone(): void;
  onCancel?(): void;
  children?: ReactNode;
}

/** Something that is said of the day under a user's name. */
export function SigningSheet({ profile, write, onDone, onCancel = onDone, ...sheet }: SigningSheetProps) {
  const { t } = useTranslation();
  const { picker, signed } = useSigner(profile, sheet.deliberate);
  // The second click of a double click comes before the button is drawn busy, or after the save.
  const sent = useRef(false);
  const save = useMutation({
    mutationFn: (by: string) => write(by),
    onSuccess: onDone,
    onError: () => (sent.current = false),
  });

  function saveOnce(by: string) {
    if (!sent.current) save.mutate(by);
    sent.current = true;
  }

  return (
    <StepSheet
      title={sheet.title}
      onDismiss={onCancel}
      footer={
        <>
          <ErrorNotice error={save.error} />
          {sheet.field}
          <ButtonRow>
            <Button look="outline" label={t('common.cancel')} onPress={onCancel} />
            <Button
              label={sheet.confirmLabel}
              disabled={sheet.disabled}
              busy={save.isPending}
              onPress={() => signed(saveOnce)}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText tone="muted">{sheet.text}</AppText>
      {sheet.children}
      {picker}
    </StepSheet>
  );
}
