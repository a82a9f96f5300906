import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Verdict } from '../../../components/Verdict';
import { AppText } from '../../../components/AppText';
import { useMeasuring, useSelection, type FlowAt } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeOutcome, describeUpNext, nameOf } from '../../../language/measuring';
import { doubtWords } from '../../../language/readings';
import { EndWithNote } from '../../shared/cooling/EndWithNote';

export function Confirmation({ draft }: FlowAt<'confirmed'>) {
  const { capture } = useMeasuring();
  const { upNext } = useSelection();
  const display = useDisplay();
  const { t } = display;
  const { title, detail } = describeOutcome(draft, display);
  const failed = draft.result === 'F';
  const { id, entry, note, userName } = draft;
  const stillCooling = draft.result === null;
  // The other warnings were shown before storing. This one is only found as the value is stored.
  const [probeWarning] =
    entry.kind === 'batchMeasurement' && draft.doubts?.includes('inaccurate')
      ? doubtWords(['inaccurate'], t)
      : [];
  return (
    <Dialog
      testID="confirmation"
      title={title}
      quietTitle
      failing={failed}
      firm={failed || draft.clockJumped}
      onDismiss={capture.acknowledge}
      footer={<Button large label={t('measuring.stored.ok')} onPress={capture.acknowledge} />}
    >
      <Verdict reading={draft.water ? { ...draft, label: nameOf(draft, t) } : draft} unit={display.unit} />
      {!!detail && <AppText className="text-center">{detail}</AppText>}
      {probeWarning && !detail?.includes(probeWarning) && <Notice look="caution" text={probeWarning} />}
      {stillCooling && !!note && (
        <EndWithNote batchId={entry.about ?? id} by={userName} note={note} onEnded={capture.acknowledge} />
      )}
      {draft.clockJumped && (
        <Notice
          look="caution"
          icon="schedule"
          text={t('measuring.stored.checkClock')}
          detail={t('measuring.stored.clockSays', { date: display.date(draft), time: display.time(draft) })}
        />
      )}
      {/* It is known a moment after the dialog shows, and must not move OK when it comes. */}
      <AppText tone="muted" numberOfLines={1} className="text-center">
        {upNext ? describeUpNext(upNext, t) : ' '}
      </AppText>
    </Dialog>
  );
}
