import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '../../src/db/prepare';
import { createChanges, type Core } from '../../src/services/core';
import { createFakeClock } from './fakeClock';
import { openSql } from './sqlite';

/** The services' surroundings for a test: real SQLite, a clock that the test moves, and a list of reports. */
export async function createTestCore(sql = openSql(), clock = createFakeClock()) {
  const reports: string[] = [];
  const core = {
    db: await prepareDatabase(sql),
    clock,
    newId: () => randomUUID() as string,
    changes: createChanges(),
    report: (code: string) => void reports.push(code),
  } satisfies Core;
  return { ...core, sql, reports };
}
