// What lets running batches, open ones and a thermometer's last check be found without a walk through the years.
export const batchSchema = `
-- Derived, by the rules in domain/cooling. A verdict is null while its batch runs, or has a new entry to weigh.
CREATE TABLE batch_verdicts (
  id TEXT PRIMARY KEY,
  profile INTEGER NOT NULL REFERENCES profiles (key) ON DELETE CASCADE,
  verdict TEXT CHECK (verdict IN ('passed', 'failed', 'open')),
  open_since INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX batches_by_verdict ON batch_verdicts (profile, verdict, open_since);

CREATE TRIGGER batch_started AFTER INSERT ON entries WHEN NEW.kind = 'batch' BEGIN
  INSERT INTO batch_verdicts (id, profile) VALUES (NEW.id, NEW.profile);
END;
CREATE TRIGGER batch_continued AFTER INSERT ON entries WHEN NEW.about IS NOT NULL BEGIN
  UPDATE batch_verdicts SET verdict = NULL, open_since = NULL WHERE id = NEW.about;
END;

-- What the clock last read, so that one put back while the app was closed is noticed.
ALTER TABLE phone ADD COLUMN seen_at INTEGER;

CREATE INDEX checks_by_probe ON entries (body ->> 'thermometerId', instant) WHERE kind = 'accuracy';
CREATE INDEX typed_checks ON entries (profile, kind, instant) WHERE kind = 'accuracy' AND body ->> 'source' = 'manual'`;
