import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

let connection: SQLiteDatabase | undefined;

/** Opened once and kept: on Android two wrappers share a native handle, which either one's collection closes. */
export async function openRecordsFile(): Promise<SQLiteDatabase> {
  return (connection ??= await openDatabaseAsync('haccp-log.db', { useNewConnection: true }));
}
