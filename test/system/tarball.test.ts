import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { test } from 'node:test';

import { newDataDir } from '../support/server';

test('the server runs on the few libraries that its tarball names, and packing leaves package.json as it was', () => {
  const copy = newDataDir();
  const node = (...args: string[]) =>
    execFileSync(process.execPath, args, {
      cwd: copy,
      input: 'a long enough password',
      encoding: 'utf8',
      env: { ...process.env, DATABASE_URL: undefined },
    });
  execFileSync(process.execPath, ['scripts/build.js', 'server']);
  for (const entry of ['package.json', 'scripts', 'dist/server'])
    cpSync(entry, join(copy, entry), { recursive: true });
  const manifest = () => readFileSync(join(copy, 'package.json'), 'utf8');

  node('scripts/packManifest.js', 'narrow');
  const libraries = Object.keys(JSON.parse(manifest()).dependencies);
  assert.deepEqual(libraries, ['@node-rs/argon2', 'better-sqlite3']);
  for (const name of libraries) {
    const link = join(copy, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link, 'junction');
  }
  assert.match(node('dist/server/cli.js', 'account', 'add', 'quality@example.com'), /^Added/);

  node('scripts/packManifest.js', 'restore');
  assert.equal(manifest(), readFileSync('package.json', 'utf8'));
});
