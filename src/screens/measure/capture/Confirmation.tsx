import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Verdict } from '../../../components/Verdict';
import { AppText } from '../../../components/AppText';
import { doubtWords } from '../../../domain/readings/remarks';
import { useSelection } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { EndWithNote } from '../../shared/cooling/EndWithNote';
import type { StepProps } from './step';

export function Confirmation({ draft }: StepProps<'confirmed'>) {
  const { capture } = useServices().measuring;
  const { upNext } = useSelection();
  const display = useDisplay();
  const failed = draft.result === 'F';
  const { id, entry, note, userName } = draft;
  const stillCooling = draft.result === null;
  // The other doubts were shown before storing. This one is only found as the value is stored.
  const [probeWarning] =
    entry.kind === 'batchMeasurement' && draft.doubts?.includes('inaccurate')
      ? doubtWords(['inaccurate'])
      : [];
  return (
    <Dialog
      testID="confirmation"
      title={draft.title}
      quietTitle
      failing={failed}
      firm={failed || draft.clockJumped}
      onDismiss={capture.acknowledge}
      footer={<Button large label="OK" onPress={capture.acknowledge} />}
    >
      <Verdict reading={draft} unit={display.unit} />
      {!!draft.detail && <AppText className="text-center">{draft.detail}</AppText>}
      {probeWarning && !draft.detail?.includes(probeWarning) && <Notice look="caution" text={probeWarning} />}
      {stillCooling && !!note && (
        <EndWithNote batchId={entry.about ?? id} by={userName} note={note} onEnded={capture.acknowledge} />
      )}
      {draft.clockJumped && (
        <Notice
          look="caution"
          icon="schedule"
          text="Check the phone's clock"
          detail={`It says ${display.date(draft)} ${display.time(draft)}, which does not follow from the last reading on this phone.`}
        />
      )}
      {/* It is known a moment after the dialog shows, and must not move OK when it comes. */}
      <AppText tone="muted" numberOfLines={1} className="text-center">
        {upNext || ' '}
      </AppText>
    </Dialog>
  );
}
