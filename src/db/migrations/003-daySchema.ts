// What lets a day, and the fails that are still open, be found without a walk through the years.

/** The readings of the same fail that are not deleted. */
const OF_SAME_FAIL = `readings AS other
  WHERE (other.id = coalesce(readings.about, readings.id) OR other.about = coalesce(readings.about, readings.id))
    AND NOT other.deleted`;

// The same rule as `noAction` in domain/day/fails.ts. A property test holds the two together.
const mark = (
  isAction: string,
) => `WHEN NEW.phone_id IS NOT NULL AND (NEW.result = 'F' OR NEW.about IS NOT NULL) BEGIN
  UPDATE readings SET needs_action = (
    result = 'F' AND phone_id IS NOT NULL AND NOT deleted AND coalesce(note, '') = ''
    AND NOT EXISTS (SELECT 1 FROM ${OF_SAME_FAIL} AND other.about IS NOT NULL
      AND (readings.about IS NULL
        OR (other.instant, other.ordinal, other.id) > (readings.instant, readings.ordinal, readings.id)))
    AND NOT EXISTS (SELECT 1 FROM ${OF_SAME_FAIL} AND EXISTS (
      SELECT 1 FROM entries WHERE entries.about = other.id AND kind = 'note' AND ${isAction}
        AND (other.id = readings.id OR entries.instant > readings.instant))))
  WHERE id = coalesce(NEW.about, NEW.id) OR about = coalesce(NEW.about, NEW.id);
END`;

export const failTriggers = (
  isAction: string,
) => `CREATE TRIGGER fail_stored AFTER INSERT ON readings ${mark(isAction)};
CREATE TRIGGER fail_amended AFTER UPDATE OF amended, phone_id ON readings ${mark(isAction)}`;

export const daySchema = `
CREATE INDEX entries_by_day ON entries (profile, kind, body ->> 'day') WHERE kind IN ('closed', 'signOff');

-- Derived: set on the latest reading of a fail for which no corrective action is noted.
ALTER TABLE readings ADD COLUMN needs_action INTEGER NOT NULL DEFAULT 0;
CREATE INDEX fails_needing_action ON readings (profile, instant) WHERE needs_action;
${failTriggers(`body ->> 'text' <> ''`)}`;
