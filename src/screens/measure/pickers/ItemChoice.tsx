import { createRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ResultBadge } from '../../../components/ResultBadge';
import { formatAgainst } from '../../../domain/basics/limits';
import { characterCount } from '../../../domain/basics/text';
import { groupKey, type FoodItem } from '../../../domain/profile/profile';
import { useSelection } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeLimits } from '../../../language/common';

/** A row of the item list. Its place is worked out beforehand, so that the list can open at any of them. */
export interface Choice {
  id: string;
  item: FoodItem;
  /** On the first row of a group. */
  heading: string | undefined;
  lines: number;
  headingHeight: number;
  rowHeight: number;
  offset: number;
}

// Generous for this typeface, as lines also break early, between words.
const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 22;
const CAPTION_HEIGHT = 16;
const PADDING = 18;

export function layOutChoices(
  items: readonly FoodItem[],
  labelWidth: number,
  textScale: number,
  noGroup: string,
): Choice[] {
  const headed = items.some(({ group }) => group);
  let end = 0;
  return items.map((item, place) => {
    const startsGroup = place === 0 || groupKey(item) !== groupKey(items[place - 1]!);
    const heading = headed && startsGroup ? (item.group ?? noGroup) : undefined;
    const lines = Math.ceil((characterCount(item.label) * CHARACTER_WIDTH * textScale) / labelWidth);
    const headingHeight = heading ? Math.ceil(LINE_HEIGHT * textScale) + PADDING : 0;
    const rowHeight = Math.ceil((lines * LINE_HEIGHT + CAPTION_HEIGHT) * textScale) + PADDING;
    const offset = end;
    end += headingHeight + rowHeight;
    return { id: item.id, item, heading, lines, headingHeight, rowHeight, offset };
  });
}

/** Opens at the top if the chosen row shows from there. A list too short to scroll would leave its first rows blank. */
export function rowToOpenAt(choices: readonly Choice[], chosenId: string | undefined, listHeight: number) {
  const place = choices.findIndex(({ id }) => id === chosenId);
  const row = choices[place];
  return row && row.offset + row.headingHeight + row.rowHeight > listHeight ? Math.max(0, place - 1) : 0;
}

/** The item box's list, so that a tap on Store can open it. */
export const itemPicker = createRef<{ open(): void }>();

/** Puts a group's heading above its first row, and outside the part that is pressed. */
export function ChoiceCell({ item, onLayout, children }: ViewProps & { item: Choice }) {
  return (
    <View onLayout={onLayout}>
      {!!item.heading && (
        <View className="justify-end px-4 pb-1" style={{ height: item.headingHeight }}>
          <AppText role="heading" aria-level={2} kind="label" tone="faint" numberOfLines={1}>
            {item.heading}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

export function ItemChoice({ choice: { item, lines, rowHeight } }: { choice: Choice }) {
  const { t, unit, time } = useDisplay();
  const lastToday = useSelection().agenda?.lastToday.get(item.id);
  const failed = lastToday?.result === 'F';
  return (
    <View accessible role="button" className="flex-row items-center gap-2 px-4" style={{ height: rowHeight }}>
      <View className="flex-1">
        <AppText kind="title" numberOfLines={lines}>
          {item.label}
        </AppText>
        <AppText kind="caption" tone="muted" numberOfLines={1}>
          {describeLimits(item, unit, t)}
        </AppText>
      </View>
      {failed && <ResultBadge result="F" />}
      {lastToday && (
        <View className="items-end">
          {/* The true red is too dark for the chosen row's ground. The badge carries it. */}
          <AppText kind="label" tone={failed ? 'onAlarm' : 'ink'}>
            {formatAgainst(lastToday.value, lastToday, unit)}
          </AppText>
          <AppText kind="caption" tone="muted">
            {time(lastToday)}
          </AppText>
        </View>
      )}
    </View>
  );
}
