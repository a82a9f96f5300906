import { useShield } from '../../components/layers/shield';
import { isRunning } from '../../domain/cooling/batch';
import type { Agenda } from '../../domain/day/agenda';
import { useSelection } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';
import { BatchTask } from '../shared/cooling/BatchTask';

/** More would push the latest readings off the screen. Today has them all. */
const MOST_BESIDE_AN_ITEM = 2;

/** A tap measures a running batch. It opens one that has failed, or that is in hand already. */
export function CoolingToDo({ agenda: { batches, now } }: { agenda: Agenda }) {
  const { selection } = useServices().measuring;
  const { subject } = useSelection();
  const inHand = batches.filter(({ id }) => id === subject?.key);
  // A deadline does not wait for the end of a round.
  const shown = !subject ? batches : inHand.length > 0 ? inHand : batches.slice(0, MOST_BESIDE_AN_ITEM);
  useShield(subject ? null : shown.map(({ id, state }) => `${id} ${state}`).join());
  return shown.map((batch) => (
    <BatchTask
      key={batch.id}
      testID={subject ? undefined : 'to-do-row'}
      batch={batch}
      now={now.instant}
      onPress={
        isRunning(batch) && inHand.length === 0
          ? () => void selection.start({ kind: 'batch', batchId: batch.id })
          : undefined
      }
    />
  ));
}
