import type { Unit } from '../../temperature';
import { nameKey } from '../../text';
import { parseUnit, withPlainDegrees } from '../degrees';
import { parseLimit } from './limitText';
import { filledCells, type Row } from './sheet';

export const ROLES = ['item', 'limit', 'low', 'high', 'unit', 'group'] as const;
export type Role = (typeof ROLES)[number];

/** The place of each column that is used. */
export type Columns = Partial<Record<Role, number>>;

const FILLERS =
  /\b(?:temp(?:erature)?s?|limits?|critical|safe|required|acceptable|allowed|target|holding|in|deg(?:rees)?|o?[cf]|celsius|fahrenheit)\b/g;
const MOST_HEADING_UNITS = 60;

// A role's later patterns count only where no heading fits an earlier one: beside "Limit", "Temp" is the reading.
const HEADINGS: Record<Role, RegExp[]> = {
  item: [
    /^(?:(?:food|menu) )?(?:item|label|product|food|dish)s?(?: name)?(?: (?:or )?equipment)?$/,
    /^(?:name|description|equipment|appliance)$/,
  ],
  limit: [/^(?:range|standard)$/],
  low: [/^(?:low(?:er|est)?|min(?:imum)?)$/],
  high: [/^(?:high(?:er|est)?|upper|max(?:imum)?)$/],
  unit: [/^(?:units?|scale)(?: display)?$/],
  group: [/^groups?$/, /^(?:section|station|area|category)$/],
};
const LIMIT_HEADINGS = [/\b(?:limits?|critical|safe|required|acceptable|target)\b/, /\btemp/];

/** "Max. temp (°C)" and "max_temp_c" are "max temp c". */
const wordsOf = (heading: string) =>
  nameKey(withPlainDegrees(heading.slice(0, MOST_HEADING_UNITS).replace(/([a-z])([A-Z])/g, '$1 $2')))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Each role's candidates among a row's cells, from the best pattern that has any. */
function candidatesIn({ cells }: Row): Record<Role, number[]> {
  const words = cells.map(wordsOf);
  const cores = words.map((text) => text.replace(FILLERS, '').replace(/ +/g, ' ').trim());
  const placesOf = (texts: string[], pattern: RegExp) =>
    texts.flatMap((text, place) => (pattern.test(text) ? place : []));
  const found = ROLES.map((role) => {
    const tiers = HEADINGS[role].map((pattern) => placesOf(cores, pattern));
    if (role === 'limit')
      tiers.push(
        ...LIMIT_HEADINGS.map((pattern) => placesOf(words, pattern).filter((place) => !cores[place])),
      );
    return [role, tiers.find((places) => places.length > 0) ?? []];
  });
  return Object.fromEntries(found);
}

export const areEnough = ({ item, limit, low, high }: Columns) =>
  item !== undefined && (limit ?? low ?? high) !== undefined;

/** The columns that a row names, if it is a row of headings that leaves no doubt. */
export function columnsNamedBy(row: Row): Columns | undefined {
  // Most rows are items, and have a figure where a heading would be.
  if (filledCells(row).filter((cell) => !/\d/.test(cell)).length < 2) return undefined;
  const candidates = candidatesIn(row);
  const { low, high, limit } = candidates;
  // With one side only, the other may be there under a heading that is not known.
  if (low.length > 0 && high.length > 0) limit.length = 0;
  else if (
    low.length + high.length > 0 &&
    filledCells(row).length > Object.values(candidates).flat().length - limit.length
  )
    return undefined;
  if (ROLES.some((role) => candidates[role].length > 1)) return undefined;
  const columns: Columns = Object.fromEntries(
    ROLES.flatMap((role) => candidates[role].map((place) => [role, place])),
  );
  return areEnough(columns) ? columns : undefined;
}

/** The one unit that a heading names, as in "Max (°F)". */
export function unitInHeading(heading: string | undefined): Unit | undefined {
  if (!heading || /\d/.test(heading)) return undefined;
  const [unit, ...others] = new Set(
    wordsOf(heading)
      .split(' ')
      .flatMap((word) => parseUnit(word) ?? []),
  );
  return others.length === 0 ? unit : undefined;
}

/** The place of each column that has anything in it, with its first few cells. */
export function columnSamples(rows: readonly Row[]): { place: number; samples: string[] }[] {
  const listed = rows.filter((row) => filledCells(row).length > 1);
  const width = Math.max(0, ...listed.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, place) => ({
    place,
    samples: listed.flatMap(({ cells }) => cells[place] || []).slice(0, 3),
  })).filter(({ samples }) => samples.length > 0);
}

const MOST_ROWS_SAMPLED = 30;

/** What the columns look like, as a start for the user who has to say. It is never used unasked. */
export function likelyColumns(rows: readonly Row[]): Columns {
  const sampled = rows.filter((row) => filledCells(row).length > 1).slice(0, MOST_ROWS_SAMPLED);
  const headed = sampled
    .map(candidatesIn)
    .find(({ item, low, high }) => item.length > 0 && low.length + high.length > 0);
  if (headed)
    return Object.fromEntries(ROLES.flatMap((role) => (role === 'limit' ? [] : [[role, headed[role][0]]])));
  const places = columnSamples(sampled).map(({ place }) => place);
  const mostly = (place: number, fits: (cell: string) => unknown) => {
    const cells = sampled.flatMap((row) => row.cells[place] || []);
    return cells.filter(fits).length * 2 >= cells.length;
  };
  const isLimit = (cell: string) => parseLimit(cell, 'C');
  const unit = places.find((place) => mostly(place, parseUnit));
  const item = places.find((place) => place !== unit && !mostly(place, isLimit));
  const [first, second, ...more] = places.filter((place) => place > (item ?? -1) && mostly(place, isLimit));
  if (more.length > 0) return { item, unit };
  return second === undefined ? { item, limit: first, unit } : { item, low: first, high: second, unit };
}

/** Gives a column this role, or takes it away. A column has one role, and a limit is in one column or in two. */
export function withRole(columns: Columns, role: Role, place: number): Columns {
  const rivals: Role[] =
    role === 'limit' ? ['low', 'high'] : role === 'low' || role === 'high' ? ['limit'] : [];
  const kept = ROLES.filter((other) => columns[other] !== place && !rivals.includes(other));
  const others: Columns = Object.fromEntries(kept.map((other) => [other, columns[other]]));
  return columns[role] === place ? others : { ...others, [role]: place };
}
