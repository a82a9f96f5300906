import { ConfirmDialog } from './ConfirmDialog';

/** Typed text is never lost without this question. */
export function DiscardDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  return (
    <ConfirmDialog
      danger
      title="Discard changes?"
      text="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
