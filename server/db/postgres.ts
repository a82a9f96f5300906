import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type ClientBase } from 'pg';

import type { Engine } from './schema';

/** Any number will do that no other program on the same database locks. */
const MIGRATION_LOCK = 7_226_843_901;

/** Well within the 10 seconds that a phone waits. */
const CONNECT_TIMEOUT_MS = 5000;

// A reply tells the phone that its reading is safe, so a commit must wait for the disk whatever the default is.
const WAIT_FOR_DISK = `SELECT set_config('synchronous_commit', 'on', false)
  WHERE current_setting('synchronous_commit') = 'off'`;

async function prepareConnection(client: ClientBase) {
  await client.query(WAIT_FOR_DISK);
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  if (rows[0]?.server_encoding !== 'UTF8')
    throw new Error("It cannot hold every script. Create it with ENCODING 'UTF8'.");
}

export function postgresAt(url: string): Engine {
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new Error('Write DATABASE_URL like postgres://user:password@host/database');

  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect: prepareConnection,
  });
  // A dropped connection fails its query and is replaced. With no listener it would also end the process.
  const carryOn = () => {};
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));

  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    place: 'the PostgreSQL database of DATABASE_URL',
    beginAlone: ['BEGIN', `SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`],
  };
}
