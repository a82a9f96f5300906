// Several phones in one account of the real server, which runs in this process on loopback.
import type { TestContext } from 'node:test';

import { sql } from 'kysely';

import { addAccount } from '../../server/accounts';
import type { Storage } from '../../server/db/open';
import { SyncError, type SyncApi } from '../../src/domain/backup/syncApi';
import { createPhone, type Phone } from './backup';
import { patientSyncApi, serveForTest } from './loopback';
import { openServer } from './serverHarness';
import { ACCOUNT } from './syncApi';

/** Stands between a phone and the server. It may fail a call before or after sending it, or change its body. */
export type Link = (
  method: keyof SyncApi,
  send: (changed?: object) => Promise<unknown>,
  body?: object,
) => Promise<unknown>;

export const CUT = new SyncError('unavailable', 'serverUnreachable');

const RECORDS = ['entries', 'streams', 'documents'];

export async function openAccount(t: TestContext, storage?: Storage) {
  const server = await openServer(t, storage);
  await addAccount(server.db, ACCOUNT.email, ACCOUNT.password);
  await server.app.ready();
  /** Replace `refuses` to give the status with which a proxy answers a path itself. */
  const proxy = { refuses: (_path: string): number | null => null };
  /** Give it `now` to date the replies. Phones run on fake clocks, so the real date would make them all wrong. */
  const serverClock: { now?: () => number } = {};
  const url = await serveForTest(t, (request, response) => {
    response.sendDate = false;
    if (serverClock.now) response.setHeader('Date', new Date(serverClock.now()).toUTCString());
    const status = proxy.refuses(request.url!);
    if (status) response.writeHead(status).end('<html>Refused</html>');
    else server.app.routing(request, response);
  });
  let copies = 0;

  const runAll = (statements: string[]) =>
    server.db.transaction().execute(async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
    });

  return {
    server,
    url,
    proxy,
    serverClock,

    /** A new phone, signed out. Replace its `link.through` to spoil its calls. */
    async newPhone(records?: Phone['sql']) {
      const link = { through: ((_, send) => send()) as Link };
      const connect: Phone['connect'] = (_, onTime) =>
        Object.fromEntries(
          Object.entries(patientSyncApi(url, onTime)).map(([method, call]) => [
            method,
            (first: unknown, body?: object) =>
              link.through(method as keyof SyncApi, (changed = body) => call(first, changed), body),
          ]),
        ) as unknown as SyncApi;
      return Object.assign(await createPhone(connect, records), { link });
    },

    /** Copies the server's records, and gives the way to roll it back to them. */
    async copy() {
      const copy = `copy${++copies}`;
      await runAll(
        [...RECORDS, 'accounts'].map((table) => `CREATE TABLE ${copy}_${table} AS SELECT * FROM ${table}`),
      );
      return () =>
        runAll([
          `UPDATE accounts SET last_arrival = (SELECT last_arrival FROM ${copy}_accounts WHERE id = accounts.id)`,
          ...RECORDS.flatMap((table) => [
            `DELETE FROM ${table}`,
            `INSERT INTO ${table} SELECT * FROM ${copy}_${table}`,
          ]),
        ]);
    },
  };
}

export type LinkedPhone = Awaited<ReturnType<Awaited<ReturnType<typeof openAccount>>['newPhone']>>;

/** Puts the phones online and runs each one's queue twice, so that each has what the others sent. */
export async function bringInStep(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.network.set(true);
    await phone.backup.backUpNow();
  }
}
