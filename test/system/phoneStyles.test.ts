import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

test('on a phone, a class named after a token sets that token and nothing else', () => {
  const css = execSync('npm exec --no -- tailwindcss -i global.css', {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const propertiesOf = (name: string) =>
    [...css.matchAll(new RegExp(`\\.${name} \\{([^}]*)`, 'g'))].flatMap(([, rule]) =>
      rule!.match(/[\w-]+(?=:)/g),
    );
  assert.deepEqual(propertiesOf('border-divider'), ['border-color']);
  assert.deepEqual(propertiesOf('font-medium'), ['font-family']);
});
