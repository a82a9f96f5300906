import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { AppText } from '../../../components/AppText';
import { useReadout, useSelection } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeBreach, describeRange } from '../../../language/common';
import { nameOf } from '../../../language/measuring';
import { useLayout } from '../../../theme/layout';
import { Battery } from './Battery';
import { describeTarget } from './describeTarget';
import { Digits } from './Digits';
import { StabilityPill } from './StabilityPill';
import { Trace } from './Trace';
import { useLinkNotice } from './useLinkNotice';

interface ReadoutProps {
  /** The digits are pinned above, while this card scrolls. */
  withoutDigits?: boolean;
  onCheckUnit(): void;
}

/** The live value. It is the only part of the screen that renders again with each sample. */
export function Readout({ withoutDigits, onCheckUnit }: ReadoutProps) {
  const { sample, outOfRange, run, stable, seldom, failing, unmovedSince } = useReadout();
  const { subject } = useSelection();
  const display = useDisplay();
  const { t, unit } = display;
  const { short, textScale } = useLayout();
  const linkNotice = useLinkNotice(onCheckUnit);

  const breach = failing && sample && subject && describeBreach(sample.value, subject.limits, unit, t);
  const unmoved = unmovedSince
    ? t('measuring.readout.unmoved', { label: nameOf(unmovedSince, t) })
    : undefined;
  // A probe is out of the limits whenever it is between foods. Only a real fail may turn the whole card red.
  const realFail = failing && stable && !unmoved;

  function banner() {
    if (linkNotice) return <Notice {...linkNotice} />;
    if (outOfRange)
      return <Notice look="caution" text={t('measuring.readout.range', { range: describeRange(unit, t) })} />;
    if (breach)
      return <Notice silent testID="limit-alert" look="alarm" text={breach.alert} detail={unmoved} />;
    if (unmoved) return <Notice look="caution" text={unmoved} />;
    if (seldom)
      return (
        <Notice
          look="caution"
          text={t('measuring.readout.seldom')}
          detail={t('measuring.readout.seldomRemedy')}
        />
      );
    return subject && <Trace run={run} limits={subject.limits} />;
  }
  const told = banner();
  if (withoutDigits && !told) return null;

  // The space is kept for as long as there is an item, so that nothing moves when an alert comes or goes.
  const bannerSpace = told && (
    <View className="justify-center" style={{ minHeight: 48 * textScale }}>
      {told}
    </View>
  );

  const target = subject && (
    <AppText kind={short ? 'label' : 'title'} tone="muted" className="text-center">
      {describeTarget(subject, display)}
    </AppText>
  );

  return (
    <View
      testID="readout"
      className={`rounded-card border ${short ? 'gap-1 p-2' : 'gap-2 p-4'} ${realFail ? 'border-alarm bg-failGround' : 'border-hairline bg-card'}`}
    >
      {withoutDigits ? (
        // Only the top of this card may be in view, and Stable is what the cook is waiting for.
        <>
          {sample && (
            <View className="flex-row flex-wrap items-center justify-center gap-x-2">
              <StabilityPill />
              <Battery />
            </View>
          )}
          {bannerSpace}
          {target}
        </>
      ) : (
        <>
          <Digits />
          <View className={`items-center justify-center gap-x-2 ${short ? 'flex-row flex-wrap' : 'gap-y-2'}`}>
            {target}
            <StabilityPill />
          </View>
          <Battery className="absolute right-3 top-2" />
          {bannerSpace}
        </>
      )}
    </View>
  );
}
