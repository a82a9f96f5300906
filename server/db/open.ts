import { messageOf } from '../../src/domain/basics/text';
import { migrate } from './migrate';
import { postgresAt } from './postgres';
import type { Engine } from './schema';
import { sqliteIn } from './sqlite';

export interface Storage {
  dataDir: string;
  /** When set, PostgreSQL is used and the folder is not. */
  databaseUrl?: string;
}

/** Opens the database and brings it up to date. One that it cannot use is left as it is. */
export async function openDatabase({ dataDir, databaseUrl }: Storage): Promise<Engine> {
  const engine = databaseUrl ? postgresAt(databaseUrl) : sqliteIn(dataDir);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.db.destroy();
    // A name with several addresses fails once for each, under an error with no message of its own.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot open ${engine.place}: ${messageOf(cause)}`);
  }
}
