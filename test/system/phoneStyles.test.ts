import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

test('on a phone, a class named after a token sets that token and nothing else', () => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const propertiesOf = (name: string) =>
    [...css.matchAll(new RegExp(`\\.${name} \\{([^}]*)`, 'g'))].flatMap(([, rule]) =>
      rule!.match(/[\w-]+(?=:)/g),
    );
  assert.deepEqual(propertiesOf('border-hairline'), ['border-color']);
  assert.deepEqual(propertiesOf('font-medium'), ['font-family']);
});
