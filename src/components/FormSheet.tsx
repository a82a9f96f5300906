import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { ErrorNotice } from './Notice';
import { StepSheet } from './StepSheet';

export interface FormSheetProps {
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  disabled?: boolean;
  /** Something has been entered, so closing asks first. */
  unsaved?: boolean;
  /** The mutation that `onSubmit` starts. The sheet shows that it is under way, or why it failed. */
  saving?: { isPending: boolean; error: unknown };
  /** Stands above the buttons, and so above the keyboard. */
  footer?: ReactNode;
  onSubmit(): void;
  onClose(): void;
  children?: ReactNode;
}

/** A sheet to fill in, with Cancel and one main button. */
export function FormSheet({ unsaved, saving, onSubmit, onClose, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = () => (unsaved ? setAsking(true) : onClose());
  const footer = (
    <>
      <ErrorNotice error={saving?.error} />
      {sheet.footer}
      <ButtonRow>
        <Button look="outline" label={sheet.cancelLabel ?? t('common.cancel')} onPress={cancel} />
        <Button
          label={sheet.submitLabel}
          disabled={sheet.disabled}
          busy={saving?.isPending}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );
  return (
    <>
      <StepSheet title={sheet.title} onDismiss={cancel} footer={footer}>
        {sheet.children}
      </StepSheet>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
