import { firstSchema } from './001-firstSchema';

/** A migration's number is its place here. A released one never changes; add the next. */
export const MIGRATIONS: readonly string[] = [firstSchema];
