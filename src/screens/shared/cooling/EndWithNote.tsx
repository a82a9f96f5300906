import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';

interface EndWithNoteProps {
  batchId: string;
  by: string;
  note: string;
  onEnded(): void;
}

/** A note such as "Binned" may mean that the food has gone. Left running, its batch would fail with no action. */
export function EndWithNote({ batchId, by, note, onEnded }: EndWithNoteProps) {
  const { t } = useTranslation();
  const { batches } = useServices();
  const end = useMutation({
    mutationFn: () => batches.end(batchId, by, { reason: note }),
    onSuccess: onEnded,
  });
  return (
    <>
      <ErrorNotice text={t('cooling.end.failed')} error={end.error} />
      <Button look="outline" label={t('cooling.end.withNote')} busy={end.isPending} onPress={end.mutate} />
    </>
  );
}
