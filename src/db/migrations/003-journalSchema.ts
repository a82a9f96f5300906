// Temperatures are whole thousandths of a degree Celsius, and times are milliseconds since 1970.
const profile = 'profile INTEGER NOT NULL REFERENCES profiles (key) ON DELETE CASCADE';

const refuse = `BEGIN SELECT RAISE(ABORT, 'A stored entry cannot be altered'); END`;
const profileRemains = 'EXISTS (SELECT 1 FROM profiles WHERE key = OLD.profile)';

export const journalSchema = `
CREATE TABLE phone (
  id TEXT NOT NULL,
  -- A seq is never used twice, even after the profile that had it was deleted.
  used_seq INTEGER NOT NULL DEFAULT 0,
  -- Counts the plain copies that were completed in place, which takes no new seq.
  completions INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO phone (id) VALUES (lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6)))));

CREATE TABLE profiles (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  practice INTEGER NOT NULL DEFAULT 0,
  -- The ids of the recipients that are not ticked on this phone.
  unticked TEXT NOT NULL DEFAULT '[]',
  -- Its readings up to this seq are in a backup file.
  saved_seq INTEGER NOT NULL DEFAULT 0,
  reading_count INTEGER NOT NULL DEFAULT 0
) STRICT;

-- What a profile's edits come to. A profile with no row here is projected again when the database opens.
CREATE TABLE projections (
  ${profile} PRIMARY KEY,
  name TEXT NOT NULL,
  location TEXT NOT NULL,
  first_location TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  whole TEXT NOT NULL
) STRICT;

-- A joined profile has the id of each profile that went into it.
CREATE TABLE profile_ids (id TEXT PRIMARY KEY, ${profile}) STRICT, WITHOUT ROWID;

-- Likewise an item that two phones each added.
CREATE TABLE aliases (${profile}, id TEXT NOT NULL, same_as TEXT NOT NULL, PRIMARY KEY (profile, id))
  STRICT, WITHOUT ROWID;

CREATE TABLE drafts (id TEXT PRIMARY KEY, ${profile}, instant INTEGER, body TEXT NOT NULL) STRICT, WITHOUT ROWID;

-- Ids and names repeat all through the readings, which hold these keys in their place at half the size.
CREATE TABLE words (key INTEGER PRIMARY KEY, text TEXT NOT NULL UNIQUE) STRICT;

-- The journal is these two tables, which share one run of seq.
CREATE TABLE readings (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  profile_id INTEGER NOT NULL,
  user_id INTEGER NOT NULL,
  user_name INTEGER NOT NULL,
  item_id INTEGER NOT NULL,
  label INTEGER NOT NULL,
  source INTEGER NOT NULL,
  probe_id INTEGER,
  probe_name INTEGER,
  phone_id INTEGER,
  location INTEGER,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL,
  value INTEGER NOT NULL,
  result TEXT NOT NULL CHECK (result = CASE WHEN value BETWEEN low AND high THEN 'P' ELSE 'F' END),
  instant INTEGER NOT NULL,
  offset_min INTEGER NOT NULL,
  ordinal INTEGER NOT NULL,
  note TEXT,
  about TEXT,
  -- Every other field, known or not, as JSON.
  extra TEXT,
  -- The rest is derived.
  ${profile},
  item INTEGER NOT NULL,
  local_day INTEGER NOT NULL,
  amended INTEGER NOT NULL DEFAULT 0,
  deleted INTEGER NOT NULL DEFAULT 0
) STRICT;

-- One index for each shape of filter, so that a page costs the same at any size.
CREATE INDEX readings_by_time ON readings (profile, instant);
CREATE INDEX readings_by_user ON readings (profile, user_name, instant);
-- This one also holds what an item's counts and chart need, as its readings lie scattered through the table.
CREATE INDEX readings_by_item ON readings (profile, item, instant, local_day, value, low, high, result, deleted);
CREATE INDEX failures_by_time ON readings (profile, instant) WHERE result = 'F';
CREATE INDEX failures_by_user ON readings (profile, user_name, instant) WHERE result = 'F';
CREATE INDEX failures_by_item ON readings (profile, item, instant) WHERE result = 'F';
CREATE INDEX deleted_by_time ON readings (profile, instant) WHERE deleted;
CREATE INDEX rechecks ON readings (about) WHERE about IS NOT NULL;

CREATE TABLE entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- The whole entry, as JSON. The other columns find it.
  body TEXT NOT NULL,
  kind TEXT NOT NULL,
  instant INTEGER NOT NULL,
  local_day INTEGER NOT NULL,
  about TEXT,
  ${profile}
) STRICT;
CREATE INDEX entries_by_time ON entries (profile, kind, instant);
CREATE INDEX entries_about ON entries (about) WHERE about IS NOT NULL;

CREATE VIEW last_seq AS SELECT max(
  used_seq, (SELECT coalesce(max(seq), 0) FROM readings), (SELECT coalesce(max(seq), 0) FROM entries)
) AS seq FROM phone;

-- The entries that the server is not known to keep. One that it accepted stays, as synced, until it comes back.
CREATE TABLE outgoing (
  seq INTEGER PRIMARY KEY,
  ${profile},
  state TEXT NOT NULL DEFAULT 'local' CHECK (state IN ('local', 'synced', 'failed'))
) STRICT;
CREATE INDEX outgoing_by_state ON outgoing (profile, state);

-- Counts for dates and users come from here, without a walk through the readings.
CREATE TABLE tallies (
  ${profile},
  local_day INTEGER NOT NULL,
  user_name INTEGER NOT NULL,
  result TEXT NOT NULL,
  stored INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  PRIMARY KEY (profile, local_day, user_name, result)
) STRICT, WITHOUT ROWID;

-- With these triggers a single INSERT turns a draft into a counted entry that waits to be sent, all or nothing.
CREATE TRIGGER reading_stored AFTER INSERT ON readings BEGIN
  DELETE FROM drafts WHERE id = NEW.id;
  INSERT INTO outgoing (seq, profile) VALUES (NEW.seq, NEW.profile);
  UPDATE profiles SET reading_count = reading_count + 1 - NEW.deleted WHERE key = NEW.profile;
  INSERT INTO tallies VALUES (NEW.profile, NEW.local_day, NEW.user_name, NEW.result, 1, NEW.deleted)
    ON CONFLICT DO UPDATE SET stored = stored + 1, deleted = deleted + NEW.deleted;
END;

CREATE TRIGGER entry_stored AFTER INSERT ON entries BEGIN
  DELETE FROM drafts WHERE id = NEW.id;
  INSERT INTO outgoing (seq, profile) VALUES (NEW.seq, NEW.profile);
  UPDATE readings SET amended = 1, deleted = deleted OR NEW.kind = 'deletion' WHERE id = NEW.about;
END;

CREATE TRIGGER reading_deleted AFTER UPDATE OF deleted ON readings WHEN NEW.deleted > OLD.deleted BEGIN
  UPDATE profiles SET reading_count = reading_count - 1 WHERE key = NEW.profile;
  UPDATE tallies SET deleted = deleted + 1
    WHERE (profile, local_day, user_name, result) = (NEW.profile, NEW.local_day, NEW.user_name, NEW.result);
END;

CREATE TRIGGER reading_kept BEFORE UPDATE OF seq, id, profile_id, user_id, user_name, item_id, label, source,
  probe_id, probe_name, low, high, value, result, instant, offset_min ON readings ${refuse};
-- A copy that came through the plain route lacks these, until the phone's own arrives.
CREATE TRIGGER reading_completed_once BEFORE UPDATE OF phone_id, location, ordinal, note, about, extra ON readings
  WHEN OLD.phone_id IS NOT NULL OR NEW.phone_id IS NULL ${refuse};
CREATE TRIGGER reading_completed AFTER UPDATE OF phone_id ON readings BEGIN
  UPDATE phone SET completions = completions + 1;
  DELETE FROM outgoing WHERE seq = NEW.seq;
  INSERT INTO outgoing (seq, profile) VALUES (NEW.seq, NEW.profile);
END;
CREATE TRIGGER deletion_kept BEFORE UPDATE OF deleted ON readings
  WHEN NEW.deleted IS NOT EXISTS (SELECT 1 FROM entries WHERE about = NEW.id AND kind = 'deletion') ${refuse};
CREATE TRIGGER entry_kept BEFORE UPDATE OF seq, id, body, kind, instant, about ON entries ${refuse};
CREATE TRIGGER reading_stays BEFORE DELETE ON readings WHEN ${profileRemains} ${refuse};
CREATE TRIGGER entry_stays BEFORE DELETE ON entries WHEN ${profileRemains} ${refuse};

CREATE TRIGGER profile_deleted BEFORE DELETE ON profiles BEGIN
  UPDATE phone SET used_seq = (SELECT seq FROM last_seq);
END;

-- Made afresh, because the SQLite in expo-sqlite cannot drop a last column that follows a comment.
ALTER TABLE backup_account RENAME TO old_account;
CREATE TABLE backup_account (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  server TEXT NOT NULL,
  email TEXT NOT NULL,
  signed_in INTEGER NOT NULL
) STRICT;
INSERT INTO backup_account SELECT only_row, server, email, signed_in FROM old_account;
DROP TABLE old_account`;
