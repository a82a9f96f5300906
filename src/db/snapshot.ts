import type { Reading } from '../domain/reading';
import type { SqlValue } from './database';

/** The columns that a draft and a reading share, by the name of their field. */
const COLUMN_OF = {
  id: 'id',
  profileId: 'profile_id',
  userId: 'operator_id',
  userName: 'operator_name',
  itemId: 'item_id',
  label: 'label',
  low: 'low',
  high: 'high',
  value: 'value',
  result: 'result',
  instant: 'taken_at',
  offsetMin: 'offset_min',
  source: 'source',
  probeId: 'probe_id',
  probeName: 'probe_name',
  note: 'note',
} satisfies Partial<Record<keyof Reading, string>>;

const FIELDS = Object.keys(COLUMN_OF) as (keyof typeof COLUMN_OF)[];

export const SNAPSHOT_COLUMNS = Object.values(COLUMN_OF).join(', ');
export const SNAPSHOT_SLOTS = FIELDS.map(() => '?').join(', ');
export const SNAPSHOT_AS_FIELDS = FIELDS.map((field) => `${COLUMN_OF[field]} AS ${field}`).join(', ');

export const snapshotValues = (reading: Reading): SqlValue[] => FIELDS.map((field) => reading[field]);
