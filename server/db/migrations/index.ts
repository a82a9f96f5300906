import type { Db } from '../schema';
import { firstSchema } from './001-firstSchema';
import { journal } from './002-journal';
import { release120 } from './003-release120';

/** Statements that SQLite and PostgreSQL both understand, and steps that take code. */
export type Migration = readonly (string | ((db: Db) => Promise<void>))[];

/** A migration's number is its place here. A released one never changes; add the next. */
export const MIGRATIONS: readonly Migration[] = [firstSchema, journal, release120];
