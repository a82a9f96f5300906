import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

const ROOT = join(__dirname, '../..');

const children = new Set<ReturnType<typeof spawn>>();
const folders: string[] = [];
process.on('exit', () => {
  for (const child of children) child.kill('SIGKILL');
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** An empty folder that lasts until the tests end, so a server can be started on it again. */
export function newDataDir(): string {
  const folder = mkdtempSync(join(tmpdir(), 'haccp-server-'));
  folders.push(folder);
  return folder;
}

// `npm run test:browser` builds before Playwright starts its workers.
let built = process.env.TEST_WORKER_INDEX !== undefined;

/** Starts the built command. The developer's own DATABASE_URL and PORT never reach it. */
function spawnCli(args: string[], env: Record<string, string | undefined>) {
  if (!built) execFileSync(process.execPath, [join(ROOT, 'scripts/build.js'), 'server']);
  built = true;

  const child = spawn(process.execPath, [join(ROOT, 'dist/server/cli.js'), ...args], {
    env: { ...process.env, DATABASE_URL: undefined, PORT: undefined, ...env },
  });
  children.add(child);
  let printed = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
  const ended = once(child, 'close').then(([status]) => {
    children.delete(child);
    return status as number | null;
  });
  return { child, ended, output: () => printed };
}

/** Runs `haccp-log` to its end. */
export async function runCli(
  args: string[],
  { input = '', env = {} as Record<string, string | undefined> } = {},
) {
  const { child, ended, output } = spawnCli(args, env);
  // A command that refuses may end without reading its input.
  child.stdin.on('error', () => {}).end(input);
  return { status: await ended, output: output() };
}

interface ServerOptions {
  dataDir?: string;
  databaseUrl?: string;
  port?: number;
}

/** Runs `haccp-log serve` on loopback, in a process of its own. */
export async function startServer({ dataDir = newDataDir(), databaseUrl, port = 0 }: ServerOptions = {}) {
  const env = { DATABASE_URL: databaseUrl };
  const { child, ended, output } = spawnCli(['serve', '--port', String(port), '--data', dataDir], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /(http:\/\/\S+)\n/.exec(output()) ?? [];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`The server did not start: ${output()}`)));
  });

  function end(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }

  return {
    url,
    dataDir,
    /** All that the server has printed. */
    output,
    async addAccount(email: string, password: string) {
      const result = await runCli(['account', 'add', email, '--data', dataDir], { input: password, env });
      if (result.status !== 0) throw new Error(result.output);
    },
    stop: async () => void (await end('SIGTERM')),
    kill: async () => void (await end('SIGKILL')),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Test options that report a test as skipped when there is no PostgreSQL to run it on. */
export const NEEDS_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

export async function administerPostgres(statement: string) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the server of TEST_DATABASE_URL. */
export async function newPostgresDatabase(encoding = 'UTF8') {
  const name = `haccp_test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return { name, url: url.href, drop: () => administerPostgres(`DROP DATABASE ${name} WITH (FORCE)`) };
}
