import type { ProfileHeading } from '../domain/profile';
import type { Sql } from './database';

interface ListedProfile extends ProfileHeading {
  readingCount: number;
}

type Row = Omit<ListedProfile, 'practice'> & { practice: number };

const SELECT = `SELECT id, name, location, practice, created_at AS createdAt, updated_at AS updatedAt,
  reading_count AS readingCount FROM profiles`;

const fromRow = (row: Row): ListedProfile => ({ ...row, practice: !!row.practice });

export const listProfiles = async (sql: Sql) =>
  (await sql.getAllAsync<Row>(`${SELECT} ORDER BY practice, name COLLATE NOCASE`, [])).map(fromRow);

export async function findProfile(sql: Sql, id: string): Promise<ListedProfile | null> {
  const [row] = await sql.getAllAsync<Row>(`${SELECT} WHERE id = ?`, [id]);
  return row ? fromRow(row) : null;
}

/** `practice` is set once and for all: a practice profile can never turn into a real one. */
export const upsertProfile = (
  sql: Sql,
  { id, name, location, practice, createdAt, updatedAt }: ProfileHeading,
) =>
  sql.runAsync(
    `INSERT INTO profiles (id, name, location, practice, created_at, updated_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, location = excluded.location,
       updated_at = excluded.updated_at, revision = revision + 1`,
    [id, name, location, Number(practice), createdAt, updatedAt],
  );

/** Its lists and readings go with it. */
export const deleteProfile = (sql: Sql, id: string) =>
  sql.runAsync('DELETE FROM profiles WHERE id = ?', [id]);
