import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/Notice';
import { useBackupStatus, useJoinPreview } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';
import { SameKitchenDialog } from './SameKitchenDialog';

/** Asked only by the screen in front, so never over Measure, and only once it is known what joining would change. */
export function SameKitchenQuestion() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const [namesake] = useBackupStatus().namesakes;
  const focused = useIsFocused();
  const preview = useJoinPreview(focused ? namesake : undefined);
  const answer = useMutation({
    mutationFn: (same: boolean | null) => backup.answerNamesake(namesake!, same),
  });

  if (answer.error) {
    const action = { label: t('backup.ok'), onPress: answer.reset };
    return <ErrorNotice error={answer.error} action={action} />;
  }
  if (!namesake || !preview || answer.isPending) return null;
  return (
    <SameKitchenDialog
      profile={namesake}
      source="backup"
      preview={preview}
      onAnswer={answer.mutate}
      onDismiss={() => answer.mutate(null)}
    />
  );
}
