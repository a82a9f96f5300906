import { Layer } from '../../../components/layers/Layer';
import type { PresetNote } from '../../../domain/profile';
import { useCapture } from '../../../hooks/useMeasuring';
import { Confirmation } from './Confirmation';
import { NoteSheet } from './NoteSheet';
import { NotSavedDialog } from './NotSavedDialog';
import { WarningDialog } from './WarningDialog';

/** Draws whichever step the capture machine is in. */
export function CaptureSteps({ notes }: { notes: PresetNote[] }) {
  const { flow, listening } = useCapture();
  const frozen = !listening;
  switch (flow.step) {
    case 'idle':
      return null;
    case 'drafting':
      // Keeps the cook from leaving, or changing the item, during a slow write.
      return <Layer title="Storing" firm onDismiss={() => {}} />;
    case 'warning':
      return <WarningDialog {...flow} frozen={frozen} />;
    case 'note':
      return <NoteSheet {...flow} notes={notes} frozen={frozen} />;
    case 'notSaved':
      return <NotSavedDialog {...flow} frozen={frozen} />;
    case 'confirmed':
      return <Confirmation {...flow} frozen={frozen} />;
  }
}
