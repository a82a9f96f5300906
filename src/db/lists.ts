import type { FoodItem, User, PresetNote, Recipient } from '../domain/profile';
import type { Sql } from './database';

interface ListShape<Entry> {
  table: string;
  columns: (keyof Entry & string)[];
  /** The column that is a boolean in the app. */
  flag?: keyof Entry & string;
}

/** A profile's four lists are stored alike: rows in order, replaced as a whole. */
function orderedList<Entry extends { id: string }>({ table, columns, flag }: ListShape<Entry>) {
  return {
    async load(sql: Sql, profileId: string): Promise<Entry[]> {
      const rows = await sql.getAllAsync<Entry>(
        `SELECT id, ${columns.join(', ')} FROM ${table} WHERE profile_id = ? ORDER BY sort_order`,
        [profileId],
      );
      return flag ? rows.map((row) => ({ ...row, [flag]: !!row[flag] })) : rows;
    },

    /** An entry that is left out is removed, or goes inactive when readings refer to it. */
    async replace(sql: Sql, profileId: string, entries: readonly Entry[]) {
      const params = [profileId, JSON.stringify(entries)];
      const leftOut = `profile_id = ? AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`;
      if (flag === 'active') {
        await sql.runAsync(`DELETE FROM ${table} WHERE ${leftOut} AND NOT has_readings`, params);
        await sql.runAsync(`UPDATE ${table} SET active = 0 WHERE ${leftOut}`, params);
      } else {
        await sql.runAsync(`DELETE FROM ${table} WHERE ${leftOut}`, params);
      }
      await sql.runAsync(
        `INSERT INTO ${table} (id, profile_id, sort_order, ${columns.join(', ')})
         SELECT value ->> 'id', ?, key, ${columns.map((column) => `value ->> '${column}'`).join(', ')}
         FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET sort_order = excluded.sort_order,
           ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
        params,
      );
    },
  };
}

export const users = orderedList<User>({
  table: 'operators',
  columns: ['name', 'active'],
  flag: 'active',
});

export const items = orderedList<FoodItem>({
  table: 'items',
  columns: ['label', 'low', 'high', 'unit', 'active'],
  flag: 'active',
});

export const presetNotes = orderedList<PresetNote>({ table: 'preset_notes', columns: ['text'] });

export const recipients = orderedList<Recipient>({
  table: 'recipients',
  columns: ['email', 'selected'],
  flag: 'selected',
});
