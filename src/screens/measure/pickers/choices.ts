import { groupKey, type FoodItem } from '../../../domain/profile/profile';
import { characterCount } from '../../../domain/basics/text';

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

interface Room {
  /** What the label has of the row. */
  labelWidth: number;
  textScale: number;
}

// Generous for this typeface, as lines also break early, between words.
const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 22;
const CAPTION_HEIGHT = 16;
const PADDING = 18;

export function layOutChoices(
  items: readonly FoodItem[],
  { labelWidth, textScale }: Room,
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

/** The top, if the chosen row shows from there: a list that is told to scroll and cannot leaves the rows above blank. */
export function rowToOpenAt(choices: readonly Choice[], chosenId: string | undefined, listHeight: number) {
  const place = choices.findIndex(({ id }) => id === chosenId);
  const row = choices[place];
  return row && row.offset + row.headingHeight + row.rowHeight > listHeight ? Math.max(0, place - 1) : 0;
}
