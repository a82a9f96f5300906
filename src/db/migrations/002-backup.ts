export const backupSchema = `
-- The one server and account that every sync state in this database speaks of.
CREATE TABLE backup_account (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  server TEXT NOT NULL,
  email TEXT NOT NULL,
  signed_in INTEGER NOT NULL,
  -- The reading that the server took last. If it no longer has it, it has lost data.
  witness_id TEXT,
  -- Readings up to this seq have yet to be put back in the queue.
  requeue_through INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Counting the safe readings, not the waiting ones, adds nothing to the cost of storing.
ALTER TABLE profiles ADD COLUMN synced_count INTEGER NOT NULL DEFAULT 0;

CREATE TRIGGER reading_synced AFTER UPDATE OF sync_state, deleted ON readings BEGIN
  UPDATE profiles SET synced_count = synced_count
    + (NEW.sync_state = 'synced' AND NOT NEW.deleted) - (OLD.sync_state = 'synced' AND NOT OLD.deleted)
    WHERE id = NEW.profile_id AND 'synced' IN (OLD.sync_state, NEW.sync_state);
END`;
