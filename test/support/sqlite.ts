import { statSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import type { Sql } from '../../src/db/database';
import { keepingStatements } from '../../src/platform/statements';

interface TestSql extends Sql {
  raw: Sqlite.Database;
}

/** Real SQLite in place of expo-sqlite's. */
export function openSql(path: string | Buffer = ':memory:'): TestSql {
  const raw = new Sqlite(path);
  // better-sqlite3 turns these on by itself; a phone does not.
  raw.pragma('foreign_keys = OFF');
  const statements = keepingStatements({
    execAsync: async (source) => void raw.exec(source),
    async prepareAsync(source) {
      const statement = raw.prepare(source);
      return {
        async executeAsync(params) {
          const rows = statement.reader ? statement.all(params) : [];
          return {
            changes: statement.reader ? 0 : statement.run(params).changes,
            getAllAsync: async () => rows,
          };
        },
        finalizeAsync: async () => {},
      };
    },
  });
  return { raw, ...statements };
}

/** The bytes that a database on disk takes with its log, and those of a copy that has no room to spare. */
export function spaceOf({ raw }: TestSql) {
  const taken = statSync(raw.name).size + statSync(`${raw.name}-wal`).size;
  raw.prepare('VACUUM INTO ?').run(`${raw.name}-packed`);
  return { taken, needed: statSync(`${raw.name}-packed`).size };
}

/** Gives the way to ask how many statements have run since. */
export function countStatements(sql: Sql) {
  let count = 0;
  for (const name of ['execAsync', 'runAsync', 'getAllAsync'] as const) {
    const run = sql[name] as (...args: unknown[]) => unknown;
    Object.assign(sql, { [name]: (...args: unknown[]) => (count++, run(...args)) });
  }
  return () => count;
}
