import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { SameKitchenDialog } from '../../../components/SameKitchenDialog';
import { useBackupStatus } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';

/** Asked only by the screen in front, so never over Measure. */
export function SameKitchenQuestion() {
  const { backup } = useServices();
  const [namesake] = useBackupStatus().namesakes;
  const focused = useIsFocused();
  const answer = useMutation({
    mutationFn: (same: boolean | null) => backup.answerNamesake(namesake!, same),
  });

  if (answer.error) {
    const action = { label: 'OK', onPress: answer.reset };
    return <ErrorNotice text="Your answer was not saved" error={answer.error} action={action} />;
  }
  if (!namesake || !focused || answer.isPending) return null;
  return (
    <SameKitchenDialog
      {...namesake}
      source="backup"
      onAnswer={answer.mutate}
      onDismiss={() => answer.mutate(null)}
    />
  );
}
