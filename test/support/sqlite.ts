import Sqlite from 'better-sqlite3';

import type { Sql } from '../../src/db/database';

interface TestSql extends Sql {
  raw: Sqlite.Database;
}

/** Real SQLite behind expo-sqlite's interface. Like expo-sqlite, it prepares a statement on every call. */
export function openSql(path = ':memory:'): TestSql {
  const raw = new Sqlite(path);
  // better-sqlite3 turns these on by itself; a phone does not.
  raw.pragma('foreign_keys = OFF');
  return {
    raw,
    execAsync: async (source) => void raw.exec(source),
    runAsync: async (source, params) => raw.prepare(source).run(params),
    getAllAsync: async <Row>(source: string, params: unknown[]) => raw.prepare(source).all(params) as Row[],
  };
}
