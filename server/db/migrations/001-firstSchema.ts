const owner = 'account_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE';

export const firstSchema = [
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL)`,

  `CREATE TABLE sign_ins (token_hash TEXT PRIMARY KEY, ${owner})`,

  // The phones choose the ids, so an id means something only within its account.
  `CREATE TABLE profiles (
    ${owner},
    id TEXT NOT NULL,
    document TEXT NOT NULL,
    posted_by TEXT NOT NULL,
    posted_revision BIGINT NOT NULL,
    PRIMARY KEY (account_id, id))`,

  `CREATE TABLE readings (
    ${owner},
    id TEXT NOT NULL,
    profile_id TEXT NOT NULL,
    taken_at BIGINT NOT NULL,
    seq BIGINT NOT NULL,
    deleted INTEGER NOT NULL,
    snapshot TEXT NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (account_id, id))`,

  // `deleted` is here so that counts come from the index alone.
  'CREATE INDEX readings_in_order ON readings (account_id, profile_id, taken_at, seq, id, deleted)',
];
