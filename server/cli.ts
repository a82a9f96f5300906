#!/usr/bin/env node
import { join } from 'node:path';

import { InvalidArgumentError, Option, program, type Command } from 'commander';
import { z } from 'zod';

import { version } from '../package.json';
import { emailField } from '../src/domain/basics/fields';
import { messageOf } from '../src/domain/basics/text';
import { runAdd, runPassword, runRemove } from './commands/account';
import { serve } from './commands/serve';
import { openDatabase } from './db/open';

const parsedBy =
  <Value>(schema: z.ZodType<Value>, advice: string) =>
  (text: string) => {
    const { success, data } = schema.safeParse(text);
    if (!success) throw new InvalidArgumentError(advice);
    return data;
  };

const port = parsedBy(
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65_535)),
  'Give a number from 0 to 65535.',
);
// An empty host would mean every interface, and an empty folder the current one.
const notEmpty = parsedBy(z.string().min(1), 'It cannot be empty.');
const email = parsedBy(emailField, 'Write it like name@example.com.');
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const proxies = parsedBy(
  z.string().refine((list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success)),
  'Give "loopback", or addresses and ranges such as 10.0.0.0/24, separated by commas.',
);

const withData = (command: Command) =>
  command.option(
    '--data <dir>',
    'folder of the SQLite database; unused when DATABASE_URL is set',
    notEmpty,
    'data',
  );
const storageOf = ({ data }: { data: string }) => ({ dataDir: data, databaseUrl: process.env.DATABASE_URL });

program.name('haccp-log').description('The HACCP Log browser app and backup server').version(version);

withData(program.command('serve'))
  .description('serve the browser app and the backup API')
  .addOption(
    new Option('--port <port>', 'port to listen on; 0 takes a free one')
      .env('PORT')
      .argParser(port)
      .default(8080),
  )
  .option('--host <address>', 'address to listen on', notEmpty, '127.0.0.1')
  .option('--trust-proxy <addresses>', 'the TLS proxy in front, such as "loopback"', proxies)
  .action((options) => serve(storageOf(options), { ...options, webRoot: join(__dirname, '../web') }));

const account = program.command('account').description('manage backup accounts');
const accountCommand = (name: string, run: typeof runRemove) =>
  withData(account.command(name))
    .argument('<email>', "the account's address", email)
    .action(async (address, options) => {
      const engine = await openDatabase(storageOf(options));
      console.log(await run(engine, address, options).finally(() => engine.db.destroy()));
    });

accountCommand('add', runAdd).description(
  'make an account; its password comes from a prompt or standard input',
);
accountCommand('password', runPassword).description('set a new password and sign out every phone');
accountCommand('remove', runRemove)
  .description('remove an account')
  .option('--delete-records', 'also destroy its profiles and readings', false);

program.parseAsync().catch((error: unknown) => program.error(`error: ${messageOf(error)}`));
