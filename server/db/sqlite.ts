import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

import type { Engine } from './schema';

export const DATABASE_FILE = 'haccp-log.db';

function openPrivately(folder: string, file: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // SQLite gives its side files the permissions of this one.
  if (existsSync(file)) chmodSync(file, 0o600);
  else appendFileSync(file, '', { mode: 0o600 });

  const database = new Sqlite(file);
  database.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA foreign_keys = ON;`);
  return database;
}

export function sqliteIn(folder: string): Engine {
  const file = resolve(folder, DATABASE_FILE);
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database: async () => openPrivately(folder, file) }) }),
    place: file,
    beginAlone: ['BEGIN IMMEDIATE'],
  };
}
