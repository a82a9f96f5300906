import { firstSchema } from './001-firstSchema';
import { backupSchema } from './002-backup';

/** A migration's number is its place here. A released one never changes; add the next. */
export const MIGRATIONS: readonly string[] = [firstSchema, backupSchema];
