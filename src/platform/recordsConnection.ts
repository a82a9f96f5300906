import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { keepingStatements, type Statements } from './statements';

let open: { connection: SQLiteDatabase; statements: Statements } | undefined;

/** Opened once and kept: on Android two wrappers share a native handle, which either one's collection closes. */
export async function connect(name: string): Promise<Statements> {
  if (open) return open.statements;
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  open = { connection, statements: keepingStatements(connection) };
  return open.statements;
}

export async function disconnect() {
  const closing = open;
  open = undefined;
  await closing?.statements.releaseAll();
  await closing?.connection.closeAsync();
}
