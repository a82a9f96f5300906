import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import { formatAgainst, judge } from '../../../domain/limits';
import { useReadout, type Doubt } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import type { StepProps } from './step';

function titleOf(doubt: Doubt) {
  if (doubt.kind === 'unmoved') return `Probe hasn't moved since ${doubt.since}`;
  return doubt.kind === 'unstable' ? 'Not stable yet' : `Still ${doubt.kind}, and close to the limit`;
}

export function WarningDialog({ draft, doubt, frozen }: StepProps<'warning'>) {
  const { capture } = useServices().measuring;
  const { unit } = useDisplay();
  // The dialog covers the live digits, which may turn red while a passing value waits here.
  const { sample } = useReadout();
  const failsNow = sample && judge(sample.value, draft) === 'F';
  return (
    <Dialog
      firm
      frozen={frozen}
      title={titleOf(doubt)}
      text={`This may not be the true temperature of ${draft.label}.`}
      onDismiss={capture.wait}
      footer={
        <ButtonRow>
          <Button look="outline" label="Store anyway" onPress={capture.storeAnyway} />
          <Button label="Wait" onPress={capture.wait} />
        </ButtonRow>
      }
    >
      <Words kind="display" tone={draft.result === 'F' ? 'fail' : 'ink'} className="text-center">
        {formatAgainst(draft.value, draft, unit)}
      </Words>
      {draft.result === 'P' && (
        <Notice
          silent
          look={failsNow ? 'alarm' : 'plain'}
          text={
            sample
              ? `Now ${formatAgainst(sample.value, draft, unit)}${failsNow ? ', outside the limits' : ''}`
              : 'No value now'
          }
        />
      )}
    </Dialog>
  );
}
