import { ConfirmDialog } from '../../components/ConfirmDialog';
import { areNone, type Differences } from '../../domain/checklist/differences';
import { counted } from '../../domain/basics/text';
import { ChangeList } from '../shared/checklist/ChangeList';

interface ReplaceDialogProps {
  name: string;
  readingCount: number;
  changes: Differences;
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceDialog({ name, readingCount, changes, ...answers }: ReplaceDialogProps) {
  const kept = readingCount > 0 ? `It keeps its ${counted(readingCount, 'reading')}.` : 'It has no readings.';
  return (
    <ConfirmDialog
      title={`Replace ${name}?`}
      text={areNone(changes) ? `${kept} Nothing changes.` : kept}
      confirmLabel="Replace"
      {...answers}
    >
      <ChangeList changes={changes} />
    </ConfirmDialog>
  );
}
