import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';

import type { Engine } from './schema';

export const DATABASE_FILE = 'haccp-log.db';

/** When two programs switch a new file at once, SQLite turns one away without waiting. */
async function switchToWal(database: Sqlite.Database, triesLeft = 5): Promise<void> {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (triesLeft === 0 || !(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'))
      throw error;
    await pause(50);
    await switchToWal(database, triesLeft - 1);
  }
}

const LONGEST_REMEMBERED = 2000;

/** Kysely compiles a statement at every use. Values are always bound, so the short ones are few. */
function rememberingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = statements.get(text) ?? database.prepare(text);
      if (text.length <= LONGEST_REMEMBERED) statements.set(text, statement);
      return statement;
    },
  };
}

async function openPrivately(folder: string, file: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // SQLite gives its side files the permissions of this one.
  if (existsSync(file)) chmodSync(file, 0o600);
  else appendFileSync(file, '', { mode: 0o600 });

  const database = new Sqlite(file);
  await switchToWal(database);
  database.exec(`
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA foreign_keys = ON;`);
  return rememberingStatements(database);
}

export function sqliteIn(folder: string): Engine {
  const file = resolve(folder, DATABASE_FILE);
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database: () => openPrivately(folder, file) }) }),
    place: file,
    beginAlone: ['BEGIN IMMEDIATE'],
  };
}
