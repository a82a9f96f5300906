import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Layer } from '../../../components/layers/Layer';
import { formatAgainst } from '../../../domain/basics/limits';
import { useCapture, useMeasuring, type FlowAt } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeError } from '../../../language/errors';
import { nameOf } from '../../../language/measuring';
import { AskSheet } from './AskSheet';
import { Confirmation } from './Confirmation';
import { NoteSheet } from './NoteSheet';
import { WarningDialog } from './WarningDialog';

function NotSavedDialog({ draft, error }: FlowAt<'notSaved'>) {
  const { capture } = useMeasuring();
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

/** Draws whichever step the capture machine is in. */
export function CaptureSteps() {
  const { t } = useTranslation();
  const { flow } = useCapture();
  switch (flow.step) {
    case 'idle':
      return null;
    case 'drafting':
      // Keeps the cook from leaving, or changing the item, during a slow write.
      return <Layer title={t('measuring.draft.storing')} firm onDismiss={() => {}} />;
    case 'warning':
      return <WarningDialog {...flow} />;
    case 'ask':
      return <AskSheet {...flow} />;
    case 'note':
      return <NoteSheet {...flow} />;
    case 'notSaved':
      return <NotSavedDialog {...flow} />;
    case 'confirmed':
      return <Confirmation {...flow} />;
  }
}
