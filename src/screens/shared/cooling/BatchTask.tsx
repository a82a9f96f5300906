import { useNavigation } from '@react-navigation/native';

import { TaskRow } from '../../../components/TaskRow';
import { doubtsOnPass, isFail, isRunning, timeUsed, type Batch } from '../../../domain/cooling/batch';
import { useDisplay } from '../../../hooks/useSettings';
import { batchTitle, describeProgress, timeLeft } from '../../../language/cooling';

/** From here on, the time left is in the colour of caution. */
const RUNNING_OUT = 0.75;

interface BatchTaskProps {
  batch: Batch;
  now: number;
  testID?: string;
  /** Without it, the row opens the batch. */
  onPress?(): void;
}

/** A batch as something to do, or done. */
export function BatchTask({ batch, now, onPress, testID = 'cooling-row' }: BatchTaskProps) {
  const navigation = useNavigation();
  const display = useDisplay();
  const share = isRunning(batch) ? timeUsed(batch, now) : undefined;
  const finishedTone = isFail(batch) ? 'fail' : doubtsOnPass(batch).length > 0 ? 'caution' : 'good';
  return (
    <TaskRow
      testID={testID}
      icon={isFail(batch) ? 'error-outline' : 'ac-unit'}
      tone={share === undefined ? finishedTone : share >= RUNNING_OUT ? 'caution' : 'ink'}
      title={batchTitle(batch)}
      detail={describeProgress(batch, display)}
      share={share}
      figure={isRunning(batch) ? timeLeft(batch, now, display.t) : undefined}
      onPress={onPress ?? (() => navigation.navigate('Batch', { batchId: batch.id }))}
    />
  );
}
