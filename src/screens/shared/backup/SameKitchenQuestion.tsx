import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Notice } from '../../../components/Notice';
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
    return (
      <Notice look="alarm" text="Your answer was not saved" detail={answer.error.message} action={action} />
    );
  }
  if (!namesake || !focused || answer.isPending) return null;
  return (
    <SameKitchenDialog
      {...namesake}
      source="the backup"
      onAnswer={answer.mutate}
      onDismiss={() => answer.mutate(null)}
    />
  );
}
