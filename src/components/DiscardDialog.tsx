import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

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
