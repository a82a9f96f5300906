/** A reading can no longer be filled in by a later copy of it. */
const READINGS_ARE_FINAL = `
DROP TRIGGER reading_completed;
DROP TRIGGER reading_completed_once;
CREATE TRIGGER reading_details_kept BEFORE UPDATE OF phone_id, location, ordinal, note, about, extra ON readings
  BEGIN SELECT RAISE(ABORT, 'A stored entry cannot be altered'); END`;

export const release120 = [READINGS_ARE_FINAL].join(';');
