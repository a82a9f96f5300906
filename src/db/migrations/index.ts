import type { Sql } from '../database';
import { firstSchema } from './001-firstSchema';
import { backupSchema } from './002-backup';
import { moveToJournal } from './003-journal';
import { release120 } from './004-release120';

export type Migration = string | ((sql: Sql) => Promise<void>);

/** A migration's number is its place here. A released one never changes; add the next. */
export const MIGRATIONS: readonly Migration[] = [firstSchema, backupSchema, moveToJournal, release120];
