export const release120 = [
  // 1.1.0 stored a reading twice if it came first without its phone's fields. The fuller, second copy is kept.
  `UPDATE entries SET (taken_at, seq) = (
    SELECT taken_at, seq FROM entries AS earlier
    WHERE earlier.account_id = entries.account_id AND earlier.id = entries.id AND earlier.copy = 1)
    WHERE copy = 2`,
  'DELETE FROM entries WHERE copy = 1 AND (account_id, id) IN (SELECT account_id, id FROM entries WHERE copy = 2)',
  'UPDATE entries SET copy = 1 WHERE copy = 2',

  'ALTER TABLE documents DROP COLUMN posted_by',
  'ALTER TABLE documents DROP COLUMN posted_revision',
];
