import { failTriggers } from './003-daySchema';

/** A reading can no longer be filled in by a later copy of it. */
const READINGS_ARE_FINAL = `
DROP TRIGGER reading_completed;
DROP TRIGGER reading_completed_once;
CREATE TRIGGER reading_details_kept BEFORE UPDATE OF phone_id, location, ordinal, note, about, extra ON readings
  BEGIN SELECT RAISE(ABORT, 'A stored entry cannot be altered'); END`;

/** What was derived from entries that are now outside the bounds is worked out again. */
const DERIVE_AGAIN = `
DROP TRIGGER fail_stored;
DROP TRIGGER fail_amended;
${failTriggers(`json_type(body, '$.text') = 'text' AND body ->> 'text' <> ''`)};
UPDATE readings SET amended = amended WHERE id IN (SELECT about FROM entries WHERE kind = 'note');
DELETE FROM projections;
UPDATE batch_verdicts SET verdict = NULL, open_since = NULL`;

/** When the phone last had all that the server had. */
const LAST_SYNC = 'ALTER TABLE backup_account ADD COLUMN synced_at INTEGER';

/** Another account does not have the rest of a record, so it cannot end the restore. */
const RESTORING_FROM = `
ALTER TABLE profile_ids ADD COLUMN restoring_from TEXT;
UPDATE profile_ids SET restoring_from = (SELECT server || ' ' || email FROM backup_account) WHERE restoring`;

/** A probe's last test in boiling water may lie behind years of tests in ice. */
const BOILING_TESTS = `CREATE INDEX boiling_tests ON entries (body ->> 'thermometerId', instant)
  WHERE kind = 'accuracy' AND about IS NOT NULL`;

export const release120 = [DERIVE_AGAIN, READINGS_ARE_FINAL, LAST_SYNC, RESTORING_FROM, BOILING_TESTS].join(
  ';',
);
