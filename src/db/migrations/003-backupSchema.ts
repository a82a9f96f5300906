/** Counts a row of outgoing in, or out of, what waits in its profile. */
const count = (row: 'NEW' | 'OLD', sign: '+' | '-') => `
  UPDATE profiles SET waiting = waiting ${sign} 1,
    waiting_others = waiting_others ${sign} EXISTS (SELECT 1 FROM entries WHERE seq = ${row}.seq)
  WHERE key = ${row}.profile AND ${row}.state <> 'synced';`;

export const backupStateSchema = `
-- The server keeps a stream of entries for each id. The cursor is the last arrival that this phone has from it.
ALTER TABLE profile_ids ADD COLUMN cursor TEXT;
ALTER TABLE profile_ids ADD COLUMN restoring INTEGER NOT NULL DEFAULT 0;
-- The stream's entries up to this seq have yet to be put back in outgoing.
ALTER TABLE profile_ids ADD COLUMN resend_through INTEGER NOT NULL DEFAULT 0;

ALTER TABLE profiles ADD COLUMN posted INTEGER NOT NULL DEFAULT 0;
-- What other phones did to its limits has been pointed out up to this seq.
ALTER TABLE profiles ADD COLUMN limits_seen INTEGER NOT NULL DEFAULT 0;

-- All the entries that wait to be sent, and those of them that are not readings.
ALTER TABLE profiles ADD COLUMN waiting INTEGER NOT NULL DEFAULT 0;
ALTER TABLE profiles ADD COLUMN waiting_others INTEGER NOT NULL DEFAULT 0;
CREATE TRIGGER outgoing_added AFTER INSERT ON outgoing BEGIN ${count('NEW', '+')} END;
CREATE TRIGGER outgoing_changed AFTER UPDATE ON outgoing BEGIN ${count('OLD', '-')} ${count('NEW', '+')} END;
CREATE TRIGGER outgoing_removed AFTER DELETE ON outgoing BEGIN ${count('OLD', '-')} END;

ALTER TABLE backup_account ADD COLUMN failing_since INTEGER`;

export const MOVE_BACKUP_STATE = `
UPDATE profiles SET limits_seen = (SELECT seq FROM last_seq), posted = remote_id IS NOT NULL
  FROM old_profiles AS old WHERE old.id = profiles.id`;
