import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '../../src/db/prepare';
import { createCore, type Core } from '../../src/services/core';
import { createFakeClock } from './fakeClock';
import { openSql } from './sqlite';

/** The services' surroundings for a test: real SQLite, a clock that the test moves, and a list of reports. */
export async function createTestCore(sql = openSql(), clock = createFakeClock()) {
  const reports: string[] = [];
  const core = createCore({
    db: await prepareDatabase(sql),
    clock,
    newId: () => randomUUID() as string,
    report: (code: string) => void reports.push(code),
  });
  return { ...core, sql, reports };
}

export async function joinProfiles({ db, journal, changes }: Core, one: string, other: string) {
  await db.transaction((tx) => journal.joinWithin(tx, one, other));
  changes.announce('profiles', 'record');
}
