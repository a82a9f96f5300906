import { StepSheet } from '../../../components/StepSheet';
import { TaskRow } from '../../../components/TaskRow';
import { useSideStep, type Subject } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';

/** For an item that has batches cooling. The last offer is always a new batch. */
export function OffersSheet({ offers }: { offers: Subject[] }) {
  const { selection } = useServices().measuring;
  const fresh = offers.at(-1);
  useSideStep();
  return (
    <StepSheet title={fresh?.label ?? ''} onDismiss={selection.dropOffers}>
      {offers.map((subject) => (
        <TaskRow
          key={subject.key}
          icon={subject === fresh ? 'add' : 'ac-unit'}
          title={subject.offer?.title ?? subject.label}
          detail={subject.offer?.detail}
          onPress={() => selection.take(subject)}
        />
      ))}
    </StepSheet>
  );
}
