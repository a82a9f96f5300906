import { StepSheet } from '../../../components/StepSheet';
import { TaskRow } from '../../../components/TaskRow';
import { useSideStep, type Subject } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';

/** For an item that has batches cooling. The last offer is always a new batch. */
export function OffersSheet({ offers }: { offers: Subject[] }) {
  const { selection } = useServices().measuring;
  const display = useDisplay();
  const fresh = offers.at(-1);
  useSideStep();
  return (
    <StepSheet title={fresh?.label ?? ''} onDismiss={selection.dropOffers}>
      {offers.map((subject) => (
        <TaskRow
          key={subject.key}
          icon={subject === fresh ? 'add' : 'ac-unit'}
          title={subject.label}
          {...subject.offer?.(display)}
          onPress={() => selection.take(subject)}
        />
      ))}
    </StepSheet>
  );
}
