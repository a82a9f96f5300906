import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { RECORDS_NAME } from './recordsFile.types';

let connection: SQLiteDatabase | undefined;

/** Opened once and kept: on Android two wrappers share a native handle, which either one's collection closes. */
export const connect = async () =>
  (connection ??= await openDatabaseAsync(RECORDS_NAME, { useNewConnection: true }));

export async function disconnect() {
  const open = connection;
  connection = undefined;
  await open?.closeAsync();
}
