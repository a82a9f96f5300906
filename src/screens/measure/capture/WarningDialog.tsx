import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useReadout, type Warning } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import type { StepProps } from './step';

function titleOf(warning: Warning) {
  if (warning.doubt === 'unmoved') return `Probe hasn't moved since ${warning.since}`;
  return warning.doubt === 'unstable' ? 'Not stable yet' : `Still ${warning.doubt}, and close to the limit`;
}

export function WarningDialog({ draft, warning, crossed }: StepProps<'warning'>) {
  const { capture } = useServices().measuring;
  const { unit } = useDisplay();
  // The dialog covers the live digits, which may turn red while a passing value waits here.
  const { sample, failing } = useReadout();
  const now = sample
    ? `Now ${formatAgainst(sample.value, draft, unit)}${failing ? ', outside the limits' : ''}`
    : 'No value now';
  return (
    <Dialog
      firm
      title={titleOf(warning)}
      text={`This may not be the true temperature of ${draft.label}.`}
      onDismiss={capture.wait}
      footer={
        <ButtonRow>
          <Button look="outline" label="Store anyway" disabled={crossed} onPress={capture.storeAnyway} />
          <Button label="Wait" onPress={capture.wait} />
        </ButtonRow>
      }
    >
      <AppText kind="display" tone={draft.result === 'F' ? 'fail' : 'ink'} className="text-center">
        {formatAgainst(draft.value, draft, unit)}
      </AppText>
      {draft.result !== 'F' && (
        <Notice
          silent
          look={crossed ? 'alarm' : 'plain'}
          text={now}
          detail={crossed ? 'The probe crossed a limit. Measure again.' : undefined}
        />
      )}
    </Dialog>
  );
}
