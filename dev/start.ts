// `npm run dev`: Expo's development server, and beside it the tester's page and a backup server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { InvalidArgumentError, program } from 'commander';

import { messageOf } from '../src/domain/basics/text';
import { startBackupServer } from './backupServer';
import { startTesterPage } from './testerPage';

function readPort(text: string) {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1024 && port <= 65_533) return port;
  throw new InvalidArgumentError('Give a number from 1024 to 65533.');
}

/** Expo would move to another port, and the tester's page would then show whatever has this one. */
async function refuseIfTaken(port: number) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that has it, or run: npm run dev -- --port ${port + 10}`,
    );
  });
  await once(server.close(), 'close');
}

function startExpo(args: string[], backupUrl: string) {
  const expo = spawn('expo', ['start', '--dev-client', ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_BACKUP_URL: backupUrl, ...process.env, APP_VARIANT: 'development' },
    // The command is a batch file on Windows.
    shell: process.platform === 'win32',
  });
  expo.on('exit', (status) => process.exit(status));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function start({ port }: { port: number }) {
  const [pagePort, backupPort] = [port + 1, port + 2];
  for (const one of [port, pagePort, backupPort]) await refuseIfTaken(one);
  const expoUrl = `http://localhost:${port}`;
  const backup = await startBackupServer(join(__dirname, 'data'), backupPort);
  const page = await startTesterPage(expoUrl, pagePort);
  startExpo(['--port', String(port), ...program.args], backup.url);

  while (!(await fetch(expoUrl).catch(() => null))) await pause(500);
  console.log(`
Open ${page.url} for the app with a simulated probe.
To sign in, go to Settings, and tap Sign in under Cloud backup.

  Server    ${backup.url}
  E-mail    ${backup.email}
  Password  ${backup.password}
`);
}

program
  .name('npm run dev --')
  .description('Any other option goes to "expo start".')
  .option(
    '-p, --port <port>',
    "Expo's port; the tester's page and the backup server take the next two",
    readPort,
    8081,
  )
  .allowUnknownOption()
  .allowExcessArguments()
  .action(start)
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${messageOf(error)}`));
