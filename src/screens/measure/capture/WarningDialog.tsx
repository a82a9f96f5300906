import { Button, ButtonRow } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useMeasuring, useReadout, type FlowAt } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { nameOf } from '../../../language/measuring';
import { useLayout } from '../../../theme/layout';

export function WarningDialog({ draft, warning, crossed }: FlowAt<'warning'>) {
  const { capture } = useMeasuring();
  const { t, unit } = useDisplay();
  const { cramped } = useLayout();
  // The dialog covers the live digits, which may turn red while a passing value waits here.
  const { sample, failing } = useReadout();
  const now = sample
    ? t(failing ? 'measuring.warning.nowFailing' : 'measuring.warning.now', {
        value: formatAgainst(sample.value, draft, unit),
      })
    : t('measuring.warning.silent');
  return (
    <Dialog
      firm
      title={
        warning.doubt === 'unmoved'
          ? t('measuring.readout.unmoved', { label: nameOf(warning.since, t) })
          : t(`measuring.warning.${warning.doubt}`)
      }
      text={t('measuring.warning.text', { label: nameOf(draft, t) })}
      onDismiss={capture.wait}
      footer={
        <ButtonRow>
          <Button
            look="outline"
            label={t('measuring.warning.storeAnyway')}
            disabled={crossed}
            onPress={capture.storeAnyway}
          />
          <Button label={t('measuring.warning.wait')} onPress={capture.wait} />
        </ButtonRow>
      }
    >
      <AppText
        kind={cramped ? 'headline' : 'display'}
        tone={draft.result === 'F' ? 'fail' : 'ink'}
        className="text-center"
      >
        {formatAgainst(draft.value, draft, unit)}
      </AppText>
      {draft.result !== 'F' && (
        <Notice
          silent
          look={crossed ? 'alarm' : 'plain'}
          text={now}
          detail={crossed ? t('measuring.warning.crossed') : undefined}
        />
      )}
    </Dialog>
  );
}
