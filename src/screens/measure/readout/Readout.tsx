import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import { describeBreach, describeLimits } from '../../../domain/limits';
import { describeRange } from '../../../domain/temperature';
import { useReadout, useSelection } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { useLayout } from '../../../theme/layout';
import { Battery } from './Battery';
import { Digits } from './Digits';
import { StabilityPill } from './StabilityPill';
import { Trace } from './Trace';
import { useLinkNotice } from './useLinkNotice';

/** The live value. It is the only part of the screen that renders again with each sample. */
export function Readout({ onCheckUnit }: { onCheckUnit(): void }) {
  const { sample, outOfRange, run, stable, creep, unmovedSince } = useReadout();
  const { item } = useSelection();
  const { unit } = useDisplay();
  const { short, cramped, textScale } = useLayout();
  const linkNotice = useLinkNotice(onCheckUnit);

  const breach = sample && item && describeBreach(sample.value, item, unit);
  const unmoved = unmovedSince ? `Probe hasn't moved since ${unmovedSince}` : undefined;

  function banner() {
    if (linkNotice) return <Notice {...linkNotice} />;
    if (outOfRange) return <Notice look="caution" text={`The probe reads only ${describeRange(unit)}`} />;
    if (breach)
      return <Notice silent testID="limit-alert" look="alarm" text={breach.alert} detail={unmoved} />;
    if (unmoved) return <Notice look="caution" text={unmoved} />;
    return <Trace run={run} limits={item} />;
  }

  return (
    <View
      className={`rounded-card border ${short ? 'gap-1 p-2' : 'gap-2 p-4'} ${breach ? 'border-alarm bg-failGround' : 'border-hairline bg-card'}`}
    >
      {!cramped && <Digits />}
      <Battery className={cramped ? 'self-center' : 'absolute right-3 top-2'} />
      <View className={`items-center justify-center gap-x-2 ${short ? 'flex-row flex-wrap' : 'gap-y-2'}`}>
        <Words kind={short ? 'label' : 'title'} tone="muted" className="text-center">
          {item ? `Limits ${describeLimits(item, unit)}` : 'No item chosen'}
        </Words>
        <StabilityPill hasValue={!!sample} stable={stable} creep={creep} failing={!!breach} />
      </View>
      {/* The space is always kept, so that nothing moves when an alert comes or goes. */}
      <View className="justify-center" style={{ minHeight: 48 * textScale }}>
        {banner()}
      </View>
    </View>
  );
}
