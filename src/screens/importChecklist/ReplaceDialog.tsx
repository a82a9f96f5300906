import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { type Differences, areNone } from '../../language/differences';
import { ChangeList } from '../shared/checklist/ChangeList';

interface ReplaceDialogProps {
  name: string;
  readingCount: number;
  changes: Differences;
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceDialog({ name, readingCount, changes, ...answers }: ReplaceDialogProps) {
  const { t } = useTranslation();
  const kept =
    readingCount > 0 ? t('checklist.replace.keeps', { count: readingCount }) : t('profile.editor.noReadings');
  return (
    <ConfirmDialog
      title={t('checklist.replace.title', { name })}
      text={areNone(changes) ? `${kept} ${t('checklist.replace.unchanged')}` : kept}
      confirmLabel={t('checklist.replace.confirm')}
      {...answers}
    >
      <ChangeList changes={changes} />
    </ConfirmDialog>
  );
}
