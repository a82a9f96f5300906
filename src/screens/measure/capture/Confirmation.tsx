import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Verdict } from '../../../components/Verdict';
import { Words } from '../../../components/Words';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import type { StepProps } from './step';

export function Confirmation({ draft: reading, clockWentBack, frozen }: StepProps<'confirmed'>) {
  const { capture, selection } = useServices().measuring;
  const display = useDisplay();
  const next = selection.itemAfter(reading);
  const failed = reading.result === 'F';
  return (
    <Dialog
      testID="confirmation"
      title={selection.store.getState().profile?.practice ? 'Practice reading stored' : 'Reading stored'}
      quietTitle
      failing={failed}
      firm={failed}
      frozen={frozen}
      onDismiss={capture.acknowledge}
      footer={<Button large label="OK" onPress={capture.acknowledge} />}
    >
      <Verdict reading={reading} unit={display.unit} />
      {clockWentBack && (
        <Notice
          look="caution"
          icon="schedule"
          text="Check the phone's clock"
          detail={`It says ${display.date(reading)} ${display.time(reading)}, which is before the newest reading.`}
        />
      )}
      <Words tone="muted" className="text-center">
        {next ? `Next: ${next.label}` : 'End of the list'}
      </Words>
    </Dialog>
  );
}
