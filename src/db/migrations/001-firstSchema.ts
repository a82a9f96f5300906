// Temperatures are whole thousandths of a degree Celsius, and times are milliseconds since 1970.
const snapshotColumns = `
  profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  operator_id TEXT NOT NULL,
  operator_name TEXT NOT NULL,
  item_id TEXT NOT NULL,
  label TEXT NOT NULL,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL,
  value INTEGER NOT NULL,
  result TEXT NOT NULL CHECK (result = CASE WHEN value BETWEEN low AND high THEN 'P' ELSE 'F' END),
  taken_at INTEGER NOT NULL,
  offset_min INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('probe', 'manual')),
  probe_id TEXT,
  probe_name TEXT,
  note TEXT`;

const listColumns = `
  id TEXT PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  sort_order INTEGER NOT NULL`;

export const firstSchema = `
CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  location TEXT NOT NULL,
  practice INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  reading_count INTEGER NOT NULL DEFAULT 0,
  remote_id TEXT,
  revision INTEGER NOT NULL DEFAULT 1,
  synced_revision INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE operators (${listColumns},
  name TEXT NOT NULL,
  active INTEGER NOT NULL,
  has_readings INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX operators_in_order ON operators (profile_id, sort_order);

CREATE TABLE items (${listColumns},
  label TEXT NOT NULL,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL CHECK (low < high),
  unit TEXT NOT NULL CHECK (unit IN ('C', 'F')),
  active INTEGER NOT NULL,
  has_readings INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX items_in_order ON items (profile_id, sort_order);

CREATE TABLE preset_notes (${listColumns}, text TEXT NOT NULL) STRICT;

CREATE TABLE recipients (${listColumns}, email TEXT NOT NULL, selected INTEGER NOT NULL) STRICT;

CREATE TABLE drafts (id TEXT PRIMARY KEY, ${snapshotColumns}) STRICT, WITHOUT ROWID;

CREATE TABLE readings (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE, ${snapshotColumns},
  local_day INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  sync_state TEXT NOT NULL DEFAULT 'local' CHECK (sync_state IN ('local', 'synced', 'failed')),
  revision INTEGER NOT NULL DEFAULT 1
) STRICT;

-- One index for each shape of filter, so that a page costs the same at any size.
CREATE INDEX readings_by_time ON readings (profile_id, taken_at);
CREATE INDEX readings_by_operator ON readings (operator_id, taken_at);
CREATE INDEX failures_by_time ON readings (profile_id, taken_at) WHERE result = 'F';
CREATE INDEX failures_by_operator ON readings (operator_id, taken_at) WHERE result = 'F';
CREATE INDEX readings_to_send ON readings (taken_at) WHERE sync_state <> 'synced';

-- Counts for any filter come from here, without a walk through the readings.
CREATE TABLE tallies (
  profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  local_day INTEGER NOT NULL,
  operator_id TEXT NOT NULL,
  result TEXT NOT NULL,
  stored INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  PRIMARY KEY (profile_id, local_day, operator_id, result)
) STRICT, WITHOUT ROWID;

-- With this trigger a single INSERT turns a draft into a counted reading, all or nothing.
CREATE TRIGGER reading_stored AFTER INSERT ON readings BEGIN
  DELETE FROM drafts WHERE id = NEW.id;
  UPDATE profiles SET reading_count = reading_count + 1 - NEW.deleted WHERE id = NEW.profile_id;
  UPDATE operators SET has_readings = 1 WHERE id = NEW.operator_id AND NOT has_readings;
  UPDATE items SET has_readings = 1 WHERE id = NEW.item_id AND NOT has_readings;
  INSERT INTO tallies VALUES (NEW.profile_id, NEW.local_day, NEW.operator_id, NEW.result, 1, NEW.deleted)
    ON CONFLICT DO UPDATE SET stored = stored + 1, deleted = deleted + NEW.deleted;
END;

CREATE TRIGGER reading_deleted AFTER UPDATE OF deleted ON readings WHEN NEW.deleted > OLD.deleted BEGIN
  UPDATE profiles SET reading_count = reading_count - 1 WHERE id = NEW.profile_id;
  UPDATE tallies SET deleted = deleted + 1
    WHERE (profile_id, local_day, operator_id, result) = (NEW.profile_id, NEW.local_day, NEW.operator_id, NEW.result);
END`;
