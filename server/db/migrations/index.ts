import { firstSchema } from './001-firstSchema';

/** Statements that SQLite and PostgreSQL both understand. */
export type Migration = readonly string[];

/** A migration's number is its place here. A released one never changes; add the next. */
export const MIGRATIONS: readonly Migration[] = [firstSchema];
