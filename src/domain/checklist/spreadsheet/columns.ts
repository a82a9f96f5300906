import type { Unit } from '../../basics/temperature';
import { parseUnit, withDegreeSigns } from '../degrees';
import { parseLimit, splitLimit, withoutAccents } from './limitText';
import { filledCells, MOST_COLUMNS, type Row } from './worksheet';

export const ROLES = ['item', 'limit', 'low', 'high', 'itemWithLimit', 'unit', 'group'] as const;
export type Role = (typeof ROLES)[number];

/** The role of the column at each place. A column with none is not used. */
export type Columns = (Role | undefined)[];

/** The places of one list's columns. With no column for a limit, the item's cell holds it. */
export interface ListColumns {
  item: number;
  limits: number[];
  low?: number;
  high?: number;
  unit?: number;
  group?: number;
}

const FILLERS =
  /\b(?:temp(?:eratur[ea])?s?|limite?s?|critic(?:al|[oa])|safe|segura|required|acceptable|allowed|target|holding|in|en|de|deg(?:rees)?|grados|o?[cf]|celsius|fahrenheit)\b/g;
const MOST_HEADING_UNITS = 60;
const MOST_ROWS_SAMPLED = 30;

const LOW = /^(?:low(?:er|est)?|min(?:imum|im[oa])?)$/;
const HIGH = /^(?:high(?:er|est)?|upper|max(?:imum|im[oa])?)$/;
const NAMES_LIMIT =
  /^(?:range|rango|standard)$|^only.*\b(?:limit|critic|safe|segura|required|acceptable|target)/;

// A role's later patterns count only where no heading fits an earlier one: beside "Limit", "Temp" is the reading.
const HEADINGS: [Role, RegExp[]][] = [
  [
    'item',
    [
      /^(?:(?:food|menu) )?(?:item|label|product|food|dish|articulo|producto|alimento)s?(?: name)?(?: (?:or )?equipment)?$/,
      /^(?:name|description|equipment|appliance|nombre|descripcion|equipo)$/,
    ],
  ],
  ['limit', [NAMES_LIMIT, /^only.*\btemp/]],
  ['low', [LOW]],
  ['high', [HIGH]],
  ['unit', [/^(?:units?|unidad(?:es)?|scale)(?: display)?$/]],
  ['group', [/^(?:group|grupo)s?$/, /^(?:section|station|area|category|seccion|estacion|categoria)$/]],
];

/** "Máx. temp (°C)" and "max_temp_c" are "max temp c". */
const wordsOf = (heading: string) =>
  withoutAccents(withDegreeSigns(heading.slice(0, MOST_HEADING_UNITS).replace(/([a-z])([A-Z])/g, '$1 $2')))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** "Max. temp (°C)" is "max". A heading of nothing but fillers, such as "Safe temp", is "only safe temp". */
function gistOf(heading: string): string {
  const words = wordsOf(heading);
  return words.replace(FILLERS, '').replace(/ +/g, ' ').trim() || `only ${words}`;
}

function knownHeadings({ cells }: Row): Columns {
  const gists = cells.map(gistOf);
  const best = HEADINGS.map(([, patterns]) =>
    patterns.find((pattern) => gists.some((gist) => pattern.test(gist))),
  );
  return gists.map((gist) => HEADINGS[best.findIndex((pattern) => pattern?.test(gist))]?.[0]);
}

export const limitPlaces = ({ limits, low, high }: ListColumns) =>
  [...limits, low, high].filter((place) => place !== undefined);

const isItem = (role: Role | undefined) => role === 'item' || role === 'itemWithLimit';

/** One list for each item column. Nothing unless each has its limit in exactly one way. */
export function listsOf(columns: Columns): ListColumns[] | undefined {
  const items = columns.flatMap((role, place) => (isItem(role) ? place : []));
  // A column belongs to the item on its left, unless the first list has such a column before its item.
  const leading = columns.slice(0, items[0]);
  const ownerOf = (place: number) =>
    (leading.includes(columns[place]) ? items.find((item) => item > place) : undefined) ??
    items.findLast((item) => item < place);
  const lists = items.flatMap((item) => {
    const placesOf = (role: Role) =>
      columns.flatMap((other, place) => (other === role && ownerOf(place) === item ? place : []));
    const singles = (['low', 'high', 'unit', 'group'] as const).map(placesOf);
    const [low, high, unit, group] = singles.map(([place]) => place);
    const limits = placesOf('limit');
    const ways = [columns[item] === 'itemWithLimit', limits.length > 0, (low ?? high) !== undefined];
    const isClear = ways.filter(Boolean).length === 1 && singles.every(({ length }) => length <= 1);
    return isClear ? { item, limits, low, high, unit, group } : [];
  });
  return items.length > 0 && lists.length === items.length ? lists : undefined;
}

/** The columns that a row names, if it is a row of headings that leaves no doubt. */
export function columnsNamedBy(row: Row): Columns | undefined {
  // Most rows are items, and have a figure where a heading would be.
  if (filledCells(row).filter((cell) => !/\d/.test(cell)).length < 2) return undefined;
  let columns = knownHeadings(row);
  const [low, high] = [columns.indexOf('low'), columns.indexOf('high')];
  // Beside Min and Max, "Temp" is the reading. Beside "Limit", they may be the readings, so the user is asked.
  if (low >= 0 && high >= 0)
    columns = columns.map((role, place) =>
      role === 'limit' && !NAMES_LIMIT.test(gistOf(row.cells[place]!)) ? undefined : role,
    );
  else if (low >= 0 || high >= 0) {
    // A lone "Min" may be minutes, and the other side may be under a heading that is not known.
    const isBare = !wordsOf(row.cells[Math.max(low, high)]!).includes(' ');
    if (isBare || row.cells.some((cell, place) => cell && !columns[place])) return undefined;
  }
  const [list, other] = listsOf(columns) ?? [];
  return list && !other && list.limits.length <= 1 ? columns : undefined;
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
export function columnsAmendedBy({ cells }: Row, list: ListColumns): ListColumns | undefined {
  const places = limitPlaces(list);
  const filled = places.filter((place) => cells[place]);
  if (filled.length === 0 || filled.some((place) => /\d/.test(cells[place]!))) return undefined;
  const gists = cells.map((cell, place) =>
    place !== list.item && places.some((other) => Math.abs(other - place) <= 1) ? gistOf(cell) : '',
  );
  const find = (...patterns: RegExp[]) => {
    const place = gists.findIndex((gist) => patterns.some((pattern) => pattern.test(gist)));
    return place < 0 ? undefined : place;
  };
  const [low, high] = [find(LOW, /^(?:from|desde)$/), find(HIGH, /^(?:to|hasta)$/)];
  const isPair = low !== undefined && high !== undefined;
  // By itself, "High" may be an oven's setting.
  const isSide = (place: number) => (place === low || place === high) && (isPair || /^m/.test(gists[place]!));
  const isUnit = (place: number) =>
    (gists[place]!.startsWith('only') || withDegreeSigns(cells[place]!).includes('°')) &&
    unitInHeading(cells[place]);
  if (!filled.every((place) => isSide(place) || isUnit(place))) return undefined;
  if (!filled.some(isSide) || list.limits.length > 1) return list;
  const unless = (taken?: number, place?: number) => (place === taken ? undefined : place);
  return { ...list, limits: [], low: low ?? unless(high, list.low), high: high ?? unless(low, list.high) };
}

/** Each column that has anything in it, with its first cells. Titles and headings across a list are skipped. */
export function columnSamples(rows: readonly Row[]): { place: number; samples: string[] }[] {
  const wide = rows.filter((row) => filledCells(row).length > 1);
  const sampled = wide.length > 1 ? wide : rows;
  return Array.from({ length: MOST_COLUMNS }, (_, place) => ({
    place,
    samples: sampled.flatMap(({ cells }) => cells[place] || []).slice(0, MOST_ROWS_SAMPLED),
  })).filter(({ samples }) => samples.length > 0);
}

const mostly = (cells: string[], fits: (cell: string) => unknown) =>
  cells.filter(fits).length * 2 >= cells.length;

/** Whether a column that is not used holds whole limits, such as "135°F+". "Min" and "Max" may then be stock levels. */
export const hasOtherLimits = (rows: readonly Row[], columns: Columns) =>
  columnSamples(rows.slice(0, MOST_ROWS_SAMPLED)).some(
    ({ place, samples }) =>
      !columns[place] &&
      mostly(samples, (cell) => {
        const limit = parseLimit(cell, 'C');
        return limit?.direction ?? limit?.figures.length === 2;
      }),
  );

/** The first marks for the user who has to say which column is which. Low and High are never among them. */
export function likelyColumns(rows: readonly Row[]): Columns {
  const sampled = rows.slice(0, MOST_ROWS_SAMPLED);
  const known = sampled.map(knownHeadings).find((roles) => roles.includes('item')) ?? [];
  const columns: Columns = known.map((role) => (role === 'unit' || role === 'group' ? role : undefined));
  const filled = columnSamples(sampled);
  const figures = filled.filter(({ samples }) => mostly(samples, (cell) => parseLimit(cell, 'C')));
  const names =
    filled.find(({ place }) => known[place] === 'item') ?? filled.find((column) => !figures.includes(column));
  if (names) columns[names.place] = mostly(names.samples, splitLimit) ? 'itemWithLimit' : 'item';
  if (figures.length === 1 && columns.includes('item')) columns[figures[0]!.place] = 'limit';
  return columns;
}
