import { useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { IconButton } from '../../components/IconButton';
import { AppText } from '../../components/AppText';
import { type DayRecord, glanceAt } from '../../domain/day/days';
import { dayMarks } from '../../language/day';
import { DAY_MS, type Day } from '../../domain/basics/time';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';
import { COLORS, type Color } from '../../theme/tokens';

export const DAYS_IN_STRIP = 7;
const MOST_MARKS = 3;
const DAY_WIDTH = 50;
const RING_WIDTH = 2.5;
/** So that "4 missed" stands clear of its neighbours on the narrowest phone. */
const NARROWED = { transform: [{ scale: 0.9 }], letterSpacing: -0.2, marginHorizontal: -4 };

function Ring({ share, tone, size }: { share: number; tone: Color; size: number }) {
  const [middle, radius] = [size / 2, (size - RING_WIDTH) / 2];
  const around = 2 * Math.PI * radius;
  const circle = { cx: middle, cy: middle, r: radius, fill: 'none', strokeWidth: RING_WIDTH };
  return (
    <Svg width={size} height={size} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
      <Circle {...circle} stroke={COLORS.line} />
      <Circle {...circle} stroke={COLORS[tone]} strokeDasharray={[share * around, around]} />
    </Svg>
  );
}

/** How full a day's ring is, and the colour of anything that is wrong. */
function lookOf(record: DayRecord) {
  const { owed, done, late, missed, failed } = glanceAt(record);
  const share = owed > 0 ? (done + late) / owed : Number(record.worked);
  const alert = failed > 0 ? 'fail' : (missed + late > 0 || record.changedSinceSignOff) && 'caution';
  return { share, alert } as const;
}

interface DayOptionProps {
  day: Day;
  /** Absent while it is being read. */
  record?: DayRecord;
  chosen: boolean;
  onPress(): void;
}

function DayOption({ day, record, chosen, onPress }: DayOptionProps) {
  const display = useDisplay();
  const { textScale } = useLayout();
  const { share = 0, alert } = record ? lookOf(record) : {};
  const words = record ? dayMarks(record, display.t) : ['…'];
  const size = 12 + 22 * textScale;
  return (
    <Pressable
      testID="strip-day"
      role="radio"
      aria-checked={chosen}
      aria-label={[`${display.weekday(day)} ${display.dayAndMonth(day)}`, ...words].join(', ')}
      onPress={() => onPress()}
      className={`grow items-center gap-0.5 rounded-row py-1.5 active:bg-raised ${chosen ? 'bg-control' : ''}`}
      style={{ width: DAY_WIDTH * textScale }}
    >
      <AppText kind="caption" tone={chosen ? 'ink' : 'muted'}>
        {display.weekday(day)}
      </AppText>
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <Ring share={share} tone={alert || 'ink'} size={size} />
        <AppText kind="label">{new Date(day * DAY_MS).getUTCDate()}</AppText>
      </View>
      <AppText
        kind="caption"
        tone={alert || 'faint'}
        className="text-center"
        style={[NARROWED, { maxWidth: 58 * textScale }]}
      >
        {words.slice(0, MOST_MARKS).join('\n') || ' '}
      </AppText>
    </Pressable>
  );
}

interface DayPickerProps {
  first: Day;
  records: DayRecord[];
  chosen: Day;
  onChoose(day: Day): void;
}

export function DayPicker({ first, records, chosen, onChoose }: DayPickerProps) {
  const display = useDisplay();
  const { t } = display;
  const scroller = useRef<ScrollView>(null);
  const days = Array.from({ length: DAYS_IN_STRIP }, (_, index) => first + index);

  const { textScale } = useLayout();
  const tapped = useRef<Day>(null);
  const showChosen = useCallback(() => {
    // A tapped day is in sight, and must not move under the finger.
    if (chosen === tapped.current) return;
    tapped.current = null;
    const x = Math.max(0, chosen - first - 1) * DAY_WIDTH * textScale;
    scroller.current?.scrollTo({ x, animated: false });
  }, [chosen, first, textScale]);
  useEffect(showChosen, [showChosen]);

  return (
    <View className="-mx-3 -mt-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label={t('day.picker.weekBefore')}
          onPress={() => onChoose(chosen - DAYS_IN_STRIP)}
        />
        <AppText kind="label" tone="muted" className="shrink text-center">
          {t('day.picker.week', { first: display.dayAndMonth(first), last: display.day(days.at(-1)!) })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('day.picker.weekAfter')}
          onPress={() => onChoose(chosen + DAYS_IN_STRIP)}
        />
      </View>
      {/* It scrolls only when large text or a narrow phone leaves no room. */}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        onContentSizeChange={showChosen}
      >
        <View role="radiogroup" aria-label={t('day.picker.day')} className="grow flex-row">
          {days.map((day) => (
            <DayOption
              key={day}
              day={day}
              record={records.find((record) => record.day === day)}
              chosen={day === chosen}
              onPress={() => {
                tapped.current = day;
                onChoose(day);
              }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
