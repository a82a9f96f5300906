import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import type { StepProps } from './step';

export function NotSavedDialog({ draft, cause }: StepProps<'notSaved'>) {
  const { capture } = useServices().measuring;
  const { unit } = useDisplay();
  return (
    <Dialog
      firm
      failing
      title="Not saved"
      text={`${draft.label}, ${formatAgainst(draft.value, draft, unit)}, is not in the record yet. If the phone is full, free some space and retry.`}
      onDismiss={() => {}}
      footer={
        <>
          <Button label="Retry" onPress={capture.retry} />
          {draft.result !== 'F' && <Button look="quiet" label="Cancel reading" onPress={capture.cancel} />}
        </>
      }
    >
      <AppText kind="small" tone="muted">
        {cause}
      </AppText>
    </Dialog>
  );
}
