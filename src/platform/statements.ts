type Value = string | number | null;

interface Statement {
  executeAsync(params: Value[]): Promise<{ changes: number; getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}

interface Connection {
  execAsync(source: string): Promise<void>;
  prepareAsync(source: string): Promise<Statement>;
}

const MOST_KEPT = 100;

/**
 * expo-sqlite's own calls compile a statement each time, triggers and all, which costs as much as the write. And in
 * a browser they report every fault, a damaged file or a full disk, as "Error finalizing statement".
 */
export function keepingStatements(connection: Connection) {
  /** Those that are not running, the longest unused first. */
  const kept = new Map<string, Statement>();
  const release = (statement: Statement) => statement.finalizeAsync().catch(() => {});

  async function keep(source: string, statement: Statement) {
    if (kept.has(source)) return release(statement);
    kept.set(source, statement);
    if (kept.size <= MOST_KEPT) return;
    const [oldest, unused] = kept.entries().next().value!;
    kept.delete(oldest);
    await release(unused);
  }

  async function execute(source: string, params: Value[]) {
    const ready = kept.get(source);
    kept.delete(source);
    const statement = ready ?? (await connection.prepareAsync(source));
    try {
      const result = await statement.executeAsync(params);
      // Read to its end, so that it holds no lock while it is kept.
      const rows = await result.getAllAsync();
      await keep(source, statement);
      return { changes: result.changes, rows };
    } catch (error) {
      await release(statement);
      throw error;
    }
  }

  return {
    execAsync: (source: string) => connection.execAsync(source),
    runAsync: (source: string, params: Value[]): Promise<{ changes: number }> => execute(source, params),
    getAllAsync: async <Row>(source: string, params: Value[]) =>
      (await execute(source, params)).rows as Row[],
    /** A connection cannot be closed while it has statements. */
    releaseAll: () => Promise.all([...kept.values()].map(release)),
  };
}

export type Statements = ReturnType<typeof keepingStatements>;
