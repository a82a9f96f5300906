// How a reading is laid out in its table, in one place for writing and for reading back.
import type { Entry } from '../../domain/journal/entry';
import type { ReadingEntry } from '../../domain/journal/readingEntry';
import { dayOf } from '../../domain/basics/time';
import type { Sql } from '../database';
import { LAST_SEQ, profileKey, wordAt, wordKey } from '../journal/keys';

/** The fields that are kept as keys of words, and those that are kept as they are. Any other goes in `extra`. */
export const WORD_COLUMNS = {
  profileId: 'profile_id',
  userId: 'user_id',
  userName: 'user_name',
  itemId: 'item_id',
  label: 'label',
  source: 'source',
  probeId: 'probe_id',
  probeName: 'probe_name',
  phoneId: 'phone_id',
  location: 'location',
} satisfies Partial<Record<keyof ReadingEntry, string>>;

const VALUE_COLUMNS = {
  id: 'id',
  low: 'low',
  high: 'high',
  value: 'value',
  result: 'result',
  instant: 'instant',
  offsetMin: 'offset_min',
  ordinal: 'ordinal',
  note: 'note',
  about: 'about',
} satisfies Partial<Record<keyof ReadingEntry, string>>;

const COLUMN_OF = { ...WORD_COLUMNS, ...VALUE_COLUMNS };
type Field = keyof typeof COLUMN_OF;
const FIELDS = Object.keys(COLUMN_OF) as Field[];
const WORD_FIELDS = Object.keys(WORD_COLUMNS) as Field[];

export type ReadingRow = Record<Field, unknown> & { extra: string | null };

/** The SELECT list that gives a `ReadingRow`, but for the fields that are given SQL of their own. */
export const readingFields = (own: Partial<Record<Field, string>> = {}) =>
  FIELDS.map((field) => {
    const column = `readings.${COLUMN_OF[field]}`;
    return `${own[field] ?? (field in WORD_COLUMNS ? wordAt(column) : column)} AS ${field}`;
  }).join(', ') + ', extra';

/** A field that an entry lacked is absent again, not null. */
export function fromRow<Row extends ReadingRow>({ extra, phoneId, location, about, ...fields }: Row) {
  return {
    ...(extra !== null && (JSON.parse(extra) as object)),
    ...fields,
    ...(phoneId !== null && { phoneId }),
    ...(location !== null && { location }),
    ...(about !== null && { about }),
  };
}

function toValues(reading: Entry) {
  const others = Object.entries(reading).filter(
    ([field, value]) => field !== 'kind' && !Object.hasOwn(COLUMN_OF, field) && value !== undefined,
  );
  const extra = others.length > 0 ? JSON.stringify(Object.fromEntries(others)) : null;
  return [...FIELDS.map((field) => reading[field]), extra, dayOf(reading)];
}

const given = (field: Field) => `given.value ->> ${FIELDS.indexOf(field)}`;
const amendedBy = (condition: string) =>
  `EXISTS (SELECT 1 FROM entries WHERE about = ${given('id')} ${condition})`;
const PROFILE = profileKey(given('profileId'));

const INSERT = `
INSERT INTO readings (seq, ${Object.values(COLUMN_OF).join(', ')}, extra, local_day, profile, item, amended, deleted)
SELECT ${LAST_SEQ} + given.key + 1,
  ${FIELDS.map((field) => (field in WORD_COLUMNS ? wordKey(given(field)) : given(field))).join(', ')},
  given.value ->> ${FIELDS.length}, given.value ->> ${FIELDS.length + 1}, ${PROFILE},
  ${wordKey(`coalesce((SELECT same_as FROM aliases WHERE profile = ${PROFILE} AND aliases.id = ${given('itemId')}), ${given('itemId')})`)},
  ${amendedBy('')}, ${amendedBy(`AND kind = 'deletion'`)}
FROM json_each(?) AS given WHERE true ON CONFLICT (id) DO NOTHING`;

export const keepWords = (sql: Sql, words: Iterable<unknown>) =>
  sql.runAsync('INSERT OR IGNORE INTO words (text) SELECT value FROM json_each(?)', [
    JSON.stringify([...new Set(words)]),
  ]);

/** Adds those that are new, and counts them. A word that is left over by a failure does no harm. */
export async function insertReadingRows(sql: Sql, readings: readonly Entry[]) {
  await keepWords(
    sql,
    readings.flatMap((reading) => WORD_FIELDS.map((field) => reading[field])),
  );
  const { changes } = await sql.runAsync(INSERT, [JSON.stringify(readings.map(toValues))]);
  return changes;
}
