import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimRecords } from './recordsClaim';

let connection: SQLiteDatabase | undefined;

/** Opened once and kept: on Android two wrappers share a native handle, which either one's collection closes. */
export async function openRecordsFile(): Promise<SQLiteDatabase> {
  await claimRecords();
  return (connection ??= await openDatabaseAsync('haccp-log.db', { useNewConnection: true }));
}
