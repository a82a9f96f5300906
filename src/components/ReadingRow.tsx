import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Display } from '../domain/display';
import { formatAgainst, resultWord } from '../domain/limits';
import type { Reading } from '../domain/reading';
import { shortLabel } from '../domain/shortLabel';
import { formatTemperature } from '../domain/temperature';
import { useLayout } from '../theme/layout';
import { Icon } from './Icon';
import { ResultBadge } from './ResultBadge';
import { Words } from './Words';

interface ReadingRowProps {
  reading: Reading;
  display: Display;
  onPress(id: string): void;
}

// Fixed columns keep badges, dates and values in line down the list.
const WHEN_WIDTH = 80;
const VALUE_WIDTH = 72;

export const ReadingRow = memo(function ReadingRow({ reading, display, onPress }: ReadingRowProps) {
  const { cramped, textScale } = useLayout();
  const failed = reading.result === 'F';
  const [tone, softTone] = failed ? (['fail', 'fail'] as const) : (['ink', 'muted'] as const);
  const [date, time] = [display.date(reading), display.time(reading)];
  const manual = reading.source === 'manual';

  const spoken = [
    reading.label,
    resultWord(reading.result),
    formatAgainst(reading.value, reading, display.unit),
    `${date} ${time}`,
    manual && 'manual entry',
    reading.note && 'has a note',
  ];
  const label = (
    <Words kind="label" tone={tone} className="flex-1">
      {shortLabel(reading.label)}
    </Words>
  );
  const when = (
    <View style={{ minWidth: WHEN_WIDTH * textScale }}>
      <Words kind="caption" tone={softTone}>
        {date}
      </Words>
      <View className="flex-row items-center gap-0.5">
        <Words kind="caption" tone={softTone}>
          {time}
        </Words>
        {manual && <Icon name="keyboard" size={13 * textScale} tone={softTone} />}
        {!!reading.note && <Icon name="sticky-note-2" size={13 * textScale} tone={softTone} />}
      </View>
    </View>
  );
  const value = (
    <Words
      kind="title"
      tone={tone}
      className={cramped ? 'grow text-right' : 'text-right'}
      style={{ minWidth: VALUE_WIDTH * textScale }}
    >
      {formatTemperature(reading.value, display.unit)}
    </Words>
  );

  return (
    <Pressable
      testID="reading-row"
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(reading.id)}
      className={`min-h-14 justify-center rounded-row px-3 py-2 active:opacity-70 ${failed ? 'bg-failGround' : 'bg-card'}`}
    >
      <View className="flex-row items-center gap-2">
        {label}
        <ResultBadge result={reading.result} />
        {!cramped && when}
        {!cramped && value}
      </View>
      {cramped && (
        <View className="flex-row flex-wrap items-center">
          {when}
          {value}
        </View>
      )}
    </Pressable>
  );
});
