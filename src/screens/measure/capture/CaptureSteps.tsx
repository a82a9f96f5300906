import { useTranslation } from 'react-i18next';

import { Layer } from '../../../components/layers/Layer';
import { useCapture } from '../../../hooks/useMeasuring';
import { AskSheet } from './AskSheet';
import { Confirmation } from './Confirmation';
import { NoteSheet } from './NoteSheet';
import { NotSavedDialog } from './NotSavedDialog';
import { WarningDialog } from './WarningDialog';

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
