import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BandPlot } from '../../../components/BandPlot';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { Limits } from '../../../domain/basics/limits';
import { plotTrace } from '../../../domain/basics/plot';
import type { Sample } from '../../../domain/measuring/stability';
import { useLinkState } from '../../../hooks/useLink';
import { useLinkCanStore, useReadout, useSelection, type Subject } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeBreach, describeLimits, describeRange } from '../../../language/common';
import type { Display } from '../../../language/display';
import { nameOf } from '../../../language/measuring';
import { useLayout } from '../../../theme/layout';
import { TYPE_SCALE } from '../../../theme/tokens';
import { Digits } from './Digits';
import { LinkNotice } from './LinkNotice';

export const describeTarget = ({ aim, limits }: Subject, display: Display) =>
  aim?.(display) ??
  display.t('measuring.readout.limits', { limits: describeLimits(limits, display.unit, display.t) });

function lookOf({ stable, seldom, creep, failing }: ReturnType<typeof useReadout>) {
  if (creep === 'rising') return { word: 'rising', icon: 'trending-up', tone: 'caution' } as const;
  if (creep === 'falling') return { word: 'falling', icon: 'trending-down', tone: 'caution' } as const;
  // A tick, or green, would say that the food is fine.
  if (stable && failing) return { word: 'stable', icon: null, tone: 'ink' } as const;
  if (stable) return { word: 'stable', icon: 'check', tone: 'good' } as const;
  if (seldom) return { word: 'seldom', icon: 'hourglass-empty', tone: 'caution' } as const;
  return { word: 'settling', icon: 'more-horiz', tone: 'muted' } as const;
}

function StabilityPill() {
  const { t } = useTranslation();
  const readout = useReadout();
  const { subject } = useSelection();
  const { word, icon, tone } = lookOf(readout);
  const { textScale } = useLayout();
  // With nothing to wait for it says nothing, but keeps its room.
  if (!readout.sample || !(subject ?? readout.stable))
    return <View style={{ height: 8 + TYPE_SCALE.small[1] * textScale }} />;
  return (
    <View
      testID="stability-pill"
      className="flex-row items-center justify-center gap-1 rounded-full bg-control px-2 py-1"
      // As wide as its longest word, so that the row never wraps anew when the word changes.
      style={{ minWidth: 36 + 7.75 * t('measuring.stability.settling').length * textScale }}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText testID="stability" kind="label" tone={tone}>
        {t(`measuring.stability.${word}`)}
      </AppText>
    </View>
  );
}

function Battery({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const battery = useLinkState((link) => (link.status === 'live' ? link.battery : null));
  if (!battery || (!battery.low && battery.percent === null)) return null;
  const tone = battery.low ? 'caution' : 'faint';
  const level = battery.low ? t('measuring.battery.low') : `${battery.percent}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('measuring.battery.label', { level })}
      className={`flex-row items-center ${className}`}
    >
      <Icon name={battery.low ? 'battery-alert' : 'battery-std'} size={14} tone={tone} />
      <AppText kind="caption" tone={tone}>
        {level}
      </AppText>
    </View>
  );
}

const BANNER_HEIGHT = 48;

/** The last seconds of the value over the safe band, so that settling can be seen. */
function Trace({ run, limits }: { run: readonly Sample[]; limits: Limits | null }) {
  const [width, setWidth] = useState(0);
  const plot = plotTrace(run, limits);
  return (
    <View
      aria-hidden
      style={{ height: BANNER_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plot && width > 0 && <BandPlot plot={plot} width={width} height={BANNER_HEIGHT} />}
    </View>
  );
}

/** The card that is drawn again with each sample. Where it has to scroll, the digits are pinned above it instead. */
export function Readout({ withoutDigits }: { withoutDigits: boolean }) {
  const { sample, outOfRange, run, stable, seldom, failing, unmovedSince } = useReadout();
  const { subject } = useSelection();
  const display = useDisplay();
  const { t, unit } = display;
  const { short, textScale } = useLayout();
  const linkCanStore = useLinkCanStore();

  const breach = failing && sample && subject && describeBreach(sample.value, subject.limits, unit, t);
  const unmoved = unmovedSince
    ? t('measuring.readout.unmoved', { label: nameOf(unmovedSince, t) })
    : undefined;
  // A probe is out of the limits whenever it is between foods. Only a real fail may turn the whole card red.
  const realFail = failing && stable && !unmoved;

  function banner() {
    if (!linkCanStore) return <LinkNotice />;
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
    <View className="justify-center" style={{ minHeight: BANNER_HEIGHT * textScale }}>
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
      className={`rounded-card border ${short ? 'gap-1 p-2' : 'gap-2 p-4'} ${realFail ? 'border-alarm bg-failGround' : 'border-divider bg-card'}`}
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
