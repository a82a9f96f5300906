// Moves what 1.0.0 stored into the journal. It has SQL of its own, since the rest of src/db follows later schemas.
import {
  editOfDocument,
  unsignedAmendments,
  type MarkedReading,
  type ProfileDocument,
} from '../../domain/journal/frozen';
import type { Sql } from '../database';
import { batchSchema } from './003-batchSchema';
import { backupStateSchema, MOVE_BACKUP_STATE } from './003-backupSchema';
import { daySchema } from './003-daySchema';
import { journalSchema } from './003-journalSchema';

const SET_ASIDE = `
DROP TRIGGER reading_stored; DROP TRIGGER reading_deleted; DROP TRIGGER reading_synced;
DROP INDEX readings_by_time; DROP INDEX failures_by_time;
DROP TABLE tallies;
ALTER TABLE profiles RENAME TO old_profiles;
ALTER TABLE readings RENAME TO old_readings;
ALTER TABLE drafts RENAME TO old_drafts`;

const WORDS = [
  'profile_id',
  'operator_id',
  'operator_name',
  'item_id',
  'label',
  'source',
  'probe_id',
  'probe_name',
];
const key = (column: string) => `(SELECT key FROM words WHERE text = old.${column})`;

const MOVE = `
INSERT INTO profiles (id, practice, unticked)
  SELECT id, practice, (SELECT json_group_array(id) FROM recipients WHERE profile_id = old.id AND NOT selected)
  FROM old_profiles AS old ORDER BY created_at, rowid;
INSERT INTO profile_ids (id, profile) SELECT id, key FROM profiles;

${WORDS.map((column) => `INSERT OR IGNORE INTO words (text) SELECT DISTINCT ${column} FROM old_readings;`).join('')}
INSERT INTO readings (seq, id, profile_id, user_id, user_name, item_id, label, source, probe_id, probe_name,
    low, high, value, result, instant, offset_min, ordinal, profile, item, local_day)
  SELECT seq, id, ${WORDS.map(key).join(', ')}, low, high, value, result, taken_at, offset_min, seq,
    (SELECT key FROM profiles WHERE id = old.profile_id), ${key('item_id')}, local_day
  FROM old_readings AS old ORDER BY seq;
UPDATE outgoing SET state = sync_state FROM old_readings AS old WHERE old.seq = outgoing.seq AND sync_state <> 'local';

INSERT INTO drafts (id, profile, instant, body)
  SELECT id, (SELECT key FROM profiles WHERE id = old.profile_id), taken_at, json_object(
    'id', id, 'profileId', profile_id, 'userId', operator_id, 'userName', operator_name, 'itemId', item_id,
    'label', label, 'low', low, 'high', high, 'value', value, 'result', result, 'instant', taken_at,
    'offsetMin', offset_min, 'source', source, 'probeId', probe_id, 'probeName', probe_name, 'note', note)
  FROM old_drafts AS old`;

const CLEAR_AWAY = [
  'old_readings',
  'old_drafts',
  'operators',
  'items',
  'preset_notes',
  'recipients',
  'old_profiles',
]
  .map((table) => `DROP TABLE ${table}`)
  .join(';');

type Stamped = Record<'instant' | 'offsetMin', number>;

const dayOf = ({ instant, offsetMin }: Stamped) => Math.floor((instant + offsetMin * 60_000) / 86_400_000);

async function insert(sql: Sql, made: { entry: Stamped; synced: number }[]) {
  const rows = JSON.stringify(made.map(({ entry, synced }) => ({ entry, synced, day: dayOf(entry) })));
  await sql.runAsync(
    `INSERT INTO entries (seq, id, body, kind, instant, local_day, about, profile)
     SELECT (SELECT seq FROM last_seq) + key + 1, value ->> '$.entry.id', value -> 'entry', value ->> '$.entry.kind',
       value ->> '$.entry.instant', value ->> 'day', value ->> '$.entry.about',
       (SELECT profile FROM profile_ids WHERE profile_ids.id = value ->> '$.entry.profileId')
     FROM json_each(?)`,
    [rows],
  );
  await sql.runAsync(
    `UPDATE outgoing SET state = 'synced' WHERE seq IN (
       SELECT seq FROM json_each(?) AS made CROSS JOIN entries ON entries.id = made.value ->> '$.entry.id'
       WHERE made.value ->> 'synced')`,
    [rows],
  );
}

async function moveLists(sql: Sql) {
  const headings = await sql.getAllAsync<ProfileDocument & { synced: number }>(
    `SELECT id, name, location, created_at AS createdAt, updated_at AS updatedAt,
       remote_id IS NOT NULL AND revision = synced_revision AS synced FROM old_profiles`,
    [],
  );
  for (const { synced, ...heading } of headings) {
    const list = async <Row>(table: string) => {
      const rows = await sql.getAllAsync<Row & { active?: number }>(
        `SELECT * FROM ${table} WHERE profile_id = ? ORDER BY sort_order`,
        [heading.id],
      );
      return rows.map((row) => ({ ...row, active: row.active !== 0 }));
    };
    const entry = editOfDocument({
      ...heading,
      users: await list<ProfileDocument['users'][number]>('operators'),
      items: await list<ProfileDocument['items'][number]>('items'),
      notes: await list<ProfileDocument['notes'][number]>('preset_notes'),
      recipients: await list<ProfileDocument['recipients'][number]>('recipients'),
    });
    await insert(sql, [{ entry, synced }]);
  }
}

type Amended = Omit<MarkedReading, 'deleted'> & Record<'seq' | 'deleted' | 'synced', number>;

async function moveAmendments(sql: Sql) {
  for (let after: number | undefined = 0; after !== undefined;) {
    const page: Amended[] = await sql.getAllAsync<Amended>(
      `SELECT seq, id, profile_id AS profileId, taken_at AS instant, offset_min AS offsetMin, note, deleted,
         sync_state = 'synced' AS synced
       FROM old_readings WHERE seq > ? AND (note IS NOT NULL OR deleted) ORDER BY seq LIMIT 1000`,
      [after],
    );
    const made = page.flatMap(({ deleted, synced, ...reading }) =>
      unsignedAmendments({ ...reading, deleted: !!deleted }).map((entry) => ({ entry, synced })),
    );
    await insert(sql, made);
    after = page.at(-1)?.seq;
  }
}

export async function moveToJournal(sql: Sql) {
  await sql.execAsync(
    `${SET_ASIDE}; ${journalSchema}; ${daySchema}; ${batchSchema}; ${backupStateSchema}; ${MOVE}`,
  );
  await moveLists(sql);
  await moveAmendments(sql);
  await sql.execAsync(`${MOVE_BACKUP_STATE}; ${CLEAR_AWAY}`);
}
