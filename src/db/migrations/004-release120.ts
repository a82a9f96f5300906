/** A reading can no longer be filled in by a later copy of it. */
const READINGS_ARE_FINAL = `
DROP TRIGGER reading_completed;
DROP TRIGGER reading_completed_once;
CREATE TRIGGER reading_details_kept BEFORE UPDATE OF phone_id, location, ordinal, note, about, extra ON readings
  BEGIN SELECT RAISE(ABORT, 'A stored entry cannot be altered'); END`;

/** What was derived from entries that are now outside the bounds is worked out again. */
const DERIVE_AGAIN = `
DELETE FROM projections;
UPDATE batch_verdicts SET verdict = NULL, open_since = NULL`;

/** When the phone last had all that the server had. */
const LAST_SYNC = 'ALTER TABLE backup_account ADD COLUMN synced_at INTEGER';

export const release120 = [DERIVE_AGAIN, READINGS_ARE_FINAL, LAST_SYNC].join(';');
