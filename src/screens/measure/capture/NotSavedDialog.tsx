import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeError } from '../../../language/errors';
import type { StepProps } from './step';

export function NotSavedDialog({ draft, error }: StepProps<'notSaved'>) {
  const { t } = useTranslation();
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
        {describeError(error, t)}
      </AppText>
    </Dialog>
  );
}
