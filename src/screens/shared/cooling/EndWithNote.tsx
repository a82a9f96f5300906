import { useMutation } from '@tanstack/react-query';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useServices } from '../../../hooks/useServices';

interface EndWithNoteProps {
  batchId: string;
  by: string;
  note: string;
  onEnded(): void;
}

/** A note such as "Binned" may mean that the food has gone. Left running, its batch would fail with no action. */
export function EndWithNote({ batchId, by, note, onEnded }: EndWithNoteProps) {
  const { batches } = useServices();
  const end = useMutation({
    mutationFn: () => batches.end(batchId, by, { reason: note }),
    onSuccess: onEnded,
  });
  return (
    <>
      <ErrorNotice text="The batch was not ended" error={end.error} />
      <Button look="outline" label="End batch with this note" busy={end.isPending} onPress={end.mutate} />
    </>
  );
}
