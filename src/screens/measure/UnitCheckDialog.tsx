import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { AppText } from '../../components/AppText';
import { formatTemperature } from '../../domain/basics/temperature';
import { useLink, useLinkState, useSideStep } from '../../hooks/useMeasuring';

/** Nobody knows for sure what an instrument set to °F sends. A wrong guess would pass 140 °F food as 140 °C. */
export function UnitCheckDialog({ onClose }: { onClose(): void }) {
  useSideStep();
  const link = useLink();
  const sample = useLinkState((state) => state.sample);
  const answer = (agrees: boolean) => {
    link.answerUnitCheck(agrees);
    onClose();
  };
  return (
    <Dialog
      title="Does the probe show this too?"
      text="This probe is set to °F. Compare its own display with the app's value, once."
      onDismiss={onClose}
      footer={
        <>
          <Button label="Yes, they agree" disabled={!sample} onPress={() => answer(true)} />
          <Button look="outline" label="No, they differ" disabled={!sample} onPress={() => answer(false)} />
        </>
      }
    >
      <AppText kind="display" className="text-center">
        {sample ? formatTemperature(sample.value, 'F') : 'No value'}
      </AppText>
    </Dialog>
  );
}
