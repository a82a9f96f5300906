export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** A connection inside a transaction. Work of several statements asks for one, so that it is all or nothing. */
export type Transaction = Sql & { readonly inTransaction: true };

type Job<Outcome, Connection = Sql> = (sql: Connection) => Promise<Outcome>;

/** The connection has no lock of its own: a stray query would join an open transaction. So jobs take turns. */
export interface Database {
  run<Outcome>(job: Job<Outcome>): Promise<Outcome>;
  /** Goes ahead of every waiting job, so that a cook never queues behind an export or a backup. */
  runFirst<Outcome>(job: Job<Outcome>): Promise<Outcome>;
  transaction<Outcome>(job: Job<Outcome, Transaction>): Promise<Outcome>;
}

/** Work that the transaction can do without. If it fails, it is undone and the rest goes on. */
export async function attempt(tx: Transaction, job: () => Promise<unknown>) {
  await tx.execAsync('SAVEPOINT attempt');
  // A full disk has rolled the whole transaction back, and then nothing may go on.
  await job().catch((error) => tx.execAsync('ROLLBACK TO attempt').catch(() => Promise.reject(error)));
  await tx.execAsync('RELEASE attempt');
}

export function createDatabase(sql: Sql): Database {
  const urgent: (() => Promise<void>)[] = [];
  const ordinary: (() => Promise<void>)[] = [];
  let working = false;

  async function work() {
    working = true;
    for (let turn; (turn = urgent.shift() ?? ordinary.shift());) await turn();
    working = false;
  }

  const enqueue = <Outcome>(lane: typeof urgent, job: Job<Outcome>) =>
    new Promise<Outcome>((resolve, reject) => {
      lane.push(async () => {
        try {
          resolve(await job(sql));
        } catch (error) {
          reject(error);
        }
      });
      if (!working) void work();
    });

  async function inTransaction<Outcome>(job: Job<Outcome, Transaction>) {
    await sql.execAsync('BEGIN IMMEDIATE');
    try {
      const outcome = await job(sql as Transaction);
      await sql.execAsync('COMMIT');
      return outcome;
    } catch (error) {
      // A full disk has already rolled back, and that first error is the one to report.
      await sql.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    run: (job) => enqueue(ordinary, job),
    runFirst: (job) => enqueue(urgent, job),
    transaction: (job) => enqueue(ordinary, () => inTransaction(job)),
  };
}
