import type { ColumnType, Kysely } from 'kysely';

/** PostgreSQL hands a bigint back as text. */
type BigInteger = ColumnType<number | string, number, number>;
type Counter = ColumnType<number | string, number | undefined, number>;

// What users wrote is kept as JSON, whose escapes carry a NUL or half a surrogate pair through PostgreSQL.
type Json = string;

/** The kinds of entry that the GET routes show. The server keeps every other kind without reading it. */
export type Role = 'reading' | 'note' | 'deletion' | 'edit' | 'join' | 'apart';

export interface Tables {
  schema_versions: { version: number };
  accounts: { id: string; email: string; password_hash: string; last_arrival: Counter };
  sign_ins: { token_hash: string; account_id: string; used_at: BigInteger };
  /** The profile that `POST /profiles` last accepted. */
  documents: { account_id: string; id: string; document: Json };
  /** Running totals of each profile's entries, so that no request has to count them. */
  streams: {
    account_id: string;
    profile_id: string;
    last_cursor: string | null;
    /** The deleted ones too. */
    reading_count: Counter;
    deleted_count: Counter;
    last_reading_at: BigInteger | null;
  };
  entries: {
    account_id: string;
    profile_id: string;
    arrival: BigInteger;
    mark: string;
    id: string;
    /** Always 1. It is part of the primary key, which 1.1.0 needed for second copies. */
    copy: 1;
    role: Role | null;
    /** The reading that a note or a deletion amends, or the profile of the other roles but readings. */
    about: string | null;
    /** These two sort the readings, and are null for other kinds. */
    taken_at: BigInteger | null;
    seq: BigInteger | null;
    size: number;
    /** Null if it came by `POST /entries`. Otherwise the posted fields that its body spells differently. */
    as_posted: Json | null;
    body: Json;
  };
}

export type Db = Kysely<Tables>;

export const entriesOf = (db: Db, accountId: string) =>
  db.selectFrom('entries').where('account_id', '=', accountId);
export const streamsOf = (db: Db, accountId: string) =>
  db.selectFrom('streams').where('account_id', '=', accountId);

export interface Engine {
  db: Db;
  /** Where the records are, in words that are safe to print. */
  place: string;
  /** Statements that begin a transaction and keep out every other server that runs them. */
  beginAlone: string[];
}
