import type { Unit } from '../../basics/temperature';
import { nameKey } from '../../basics/text';
import { parseUnit, withPlainDegrees } from '../degrees';
import { parseLimit } from './limitText';
import { filledCells, type Row } from './worksheet';

export const ROLES = ['item', 'limit', 'low', 'high', 'unit', 'group'] as const;
export type Role = (typeof ROLES)[number];

/** The place of each column that is used. */
export type Columns = Partial<Record<Role, number>>;

const FILLERS =
  /\b(?:temp(?:erature)?s?|limits?|critical|safe|required|acceptable|allowed|target|holding|in|deg(?:rees)?|o?[cf]|celsius|fahrenheit)\b/g;
const MOST_HEADING_UNITS = 60;
const MOST_ROWS_SAMPLED = 30;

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
const SIDE_HEADINGS = [
  new RegExp(`${HEADINGS.low[0]!.source}|^from$`),
  new RegExp(`${HEADINGS.high[0]!.source}|^to$`),
];
const LIMIT_HEADINGS = [/\b(?:limits?|critical|safe|required|acceptable|target)\b/, /\btemp/];

/** "Max. temp (°C)" and "max_temp_c" are "max temp c". */
const wordsOf = (heading: string) =>
  nameKey(withPlainDegrees(heading.slice(0, MOST_HEADING_UNITS).replace(/([a-z])([A-Z])/g, '$1 $2')))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const coreOf = (words: string) => words.replace(FILLERS, '').replace(/ +/g, ' ').trim();

/** Each role's candidates among a row's cells, from the best pattern that has any. */
function candidatesIn({ cells }: Row): Record<Role, number[]> {
  const words = cells.map(wordsOf);
  const cores = words.map(coreOf);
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

export const limitPlaces = ({ limit, low, high }: Columns) =>
  [limit, low, high].filter((place) => place !== undefined);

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

/** The columns from here on, if this row has only a side or a unit where a limit would be: "Min", "Max (°F)", "°C". */
export function columnsAmendedBy(row: Row, columns: Columns): Columns | undefined {
  const places = limitPlaces(columns).filter((place) => row.cells[place]);
  if (places.length === 0 || places.some((place) => /\d/.test(row.cells[place]!))) return undefined;
  const cores = row.cells.map((cell) => coreOf(wordsOf(cell)));
  const [low, high] = SIDE_HEADINGS.map((pattern) => cores.findIndex((core) => pattern.test(core)));
  // By itself, "High" may be an oven's setting.
  const sides = Object.entries({ low: low!, high: high! }).filter(
    ([, place]) => place >= 0 && (Math.min(low!, high!) >= 0 || /^m/.test(cores[place]!)),
  );
  const isHeading = (place: number) =>
    sides.some((side) => side[1] === place) || (!cores[place] && unitInHeading(row.cells[place]));
  if (!places.every(isHeading)) return undefined;
  return sides.reduce(
    (amended, [side, place]) =>
      amended[side as Role] === place ? amended : withRole(amended, side as Role, place),
    columns,
  );
}

/** Whether a row has a known heading in one of these columns. */
export function headsAnyOf(row: Row, columns: Columns): boolean {
  const candidates = candidatesIn(row);
  return ROLES.some((role) => candidates[role].includes(columns[role] ?? -1));
}

/** The first column that is not among these, and holds whole limits such as "135°F+". */
export function otherLimitColumn(rows: readonly Row[], columns: Columns): number | undefined {
  const sampled = rows.slice(0, MOST_ROWS_SAMPLED);
  const isWhole = (cell: string) => {
    const limit = parseLimit(cell, 'C');
    return limit?.direction ?? (limit?.unit && limit.figures.length > 1);
  };
  return columnSamples(sampled).find(
    ({ place }) => !Object.values(columns).includes(place) && mostlyIn(sampled, place, isWhole),
  )?.place;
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

function mostlyIn(rows: readonly Row[], place: number, fits: (cell: string) => unknown) {
  const cells = rows.flatMap((row) => row.cells[place] || []);
  return cells.filter(fits).length * 2 >= cells.length;
}

/** What the columns look like, as a start for the user who has to say. It is never used unasked. */
export function likelyColumns(rows: readonly Row[]): Columns {
  const sampled = rows.filter((row) => filledCells(row).length > 1).slice(0, MOST_ROWS_SAMPLED);
  const headed = sampled
    .map(candidatesIn)
    .find(({ item, low, high }) => item.length > 0 && low.length + high.length > 0);
  if (headed) {
    const named: Columns = Object.fromEntries(
      ROLES.flatMap((role) => (role === 'limit' ? [] : [[role, headed[role][0]]])),
    );
    // Beside whole limits, "Min" and "Max" are more likely stock levels or minutes.
    const whole = otherLimitColumn(sampled, named);
    return whole === undefined ? named : withRole(named, 'limit', whole);
  }
  const places = columnSamples(sampled).map(({ place }) => place);
  const mostly = (place: number, fits: (cell: string) => unknown) => mostlyIn(sampled, place, fits);
  const isLimit = (cell: string) => parseLimit(cell, 'C');
  const unit = places.find((place) => mostly(place, parseUnit) && !mostly(place, isLimit));
  const item = places.find((place) => place !== unit && !mostly(place, isLimit));
  const [first, second, ...more] = places.filter((place) => place > (item ?? -1) && mostly(place, isLimit));
  const whole = otherLimitColumn(sampled, {});
  if (whole !== undefined && whole === first) return { item, limit: whole, unit };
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
