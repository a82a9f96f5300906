import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For a step that destroys something. */
  danger?: boolean;
  busy?: boolean;
  /** Ignores taps outside, for a dialog with something typed in it. */
  firm?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      onDismiss={onCancel}
      footer={
        <ButtonRow>
          <Button look="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button look={danger ? 'danger' : 'main'} label={confirmLabel} busy={busy} onPress={onConfirm} />
        </ButtonRow>
      }
    />
  );
}

/** Typed text is never lost without this question. */
export function DiscardDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
