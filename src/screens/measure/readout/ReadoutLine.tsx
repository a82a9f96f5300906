import { AppText } from '../../../components/AppText';
import { formatTemperature } from '../../../domain/basics/temperature';
import { useReadout } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';

/** The live value on one line, while To do has the screen. */
export function ReadoutLine() {
  const { sample, outOfRange } = useReadout();
  const { t, unit } = useDisplay();
  return (
    <AppText testID="live-value" kind="lead" tone={sample ? 'ink' : 'faint'} className="min-w-20 text-right">
      {outOfRange
        ? t('measuring.readout.outOfRange')
        : sample
          ? formatTemperature(sample.value, unit)
          : '– –'}
    </AppText>
  );
}
