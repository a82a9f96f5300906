import type { ColumnType, Kysely } from 'kysely';

/** PostgreSQL hands a bigint back as text. */
type BigInteger = ColumnType<number | string, number, number>;

// What users wrote is kept as JSON, whose escapes carry a NUL or half a surrogate pair through PostgreSQL.
type Json = string;

export interface Tables {
  schema_versions: { version: number };
  accounts: { id: string; email: string; password_hash: string };
  sign_ins: { token_hash: string; account_id: string };
  profiles: {
    account_id: string;
    id: string;
    /** Its `revision` is the highest that any phone has posted. */
    document: Json;
    /** The sign-in that posted it last, and the revision that it gave. */
    posted_by: string;
    posted_revision: BigInteger;
  };
  readings: {
    account_id: string;
    id: string;
    profile_id: string;
    taken_at: BigInteger;
    seq: BigInteger;
    snapshot: Json;
    note: Json;
    deleted: number;
  };
}

export type Db = Kysely<Tables>;

export interface Engine {
  db: Db;
  /** Where the records are, in words that are safe to print. */
  place: string;
  /** Statements that begin a transaction and keep out every other server that runs them. */
  beginAlone: string[];
}
