import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeError } from '../../../language/errors';
import { nameOf } from '../../../language/measuring';
import type { StepProps } from './step';

export function NotSavedDialog({ draft, error }: StepProps<'notSaved'>) {
  const { capture } = useServices().measuring;
  const { t, unit } = useDisplay();
  return (
    <Dialog
      firm
      failing
      title={t('common.notSaved')}
      text={t('measuring.draft.notSaved', {
        label: nameOf(draft, t),
        value: formatAgainst(draft.value, draft, unit),
      })}
      onDismiss={() => {}}
      footer={
        <>
          <Button label={t('measuring.draft.retry')} onPress={capture.retry} />
          {draft.result !== 'F' && (
            <Button look="quiet" label={t('measuring.draft.cancel')} onPress={capture.cancel} />
          )}
        </>
      }
    >
      <AppText kind="small" tone="muted">
        {describeError(error, t)}
      </AppText>
    </Dialog>
  );
}
