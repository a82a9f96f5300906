import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

const eslint = new ESLint();

async function isForbidden(expression: string) {
  const [result] = await eslint.lintText(`export const value = ${expression};`, { filePath: 'App.tsx' });
  assert.equal(result!.fatalErrorCount, 0);
  return result!.messages.some(({ message }) => message.includes('Hermes'));
}

test('lint refuses what Hermes lacks, and allows what it has', async () => {
  for (const lacking of [
    '[2, 1].toSorted()',
    'new Uint8Array(2).toReversed()',
    'new Uint8Array(2).with(0, 1)',
    'new FinalizationRegistry(() => {})',
    'WebAssembly.compile',
    'Date.parse("6 Jan 2027")',
    'new Intl.PluralRules("es")',
    'new Intl.Segmenter()',
  ])
    assert.ok(await isForbidden(lacking), lacking);
  for (const present of ['[2, 1].sort()', 'new Intl.DateTimeFormat("es")', 'Date.UTC(2027)'])
    assert.ok(!(await isForbidden(present)), present);
});

test('the same rules hold for all the code that a phone runs', async () => {
  const rulesFor = async (file: string) => {
    const { rules } = await eslint.calculateConfigForFile(file);
    return [rules['no-restricted-properties'], rules['no-restricted-globals']];
  };
  for (const file of ['src/domain/any.ts', 'src/services/any.ts', 'src/screens/any/Any.tsx'])
    assert.deepEqual(await rulesFor(file), await rulesFor('App.tsx'), file);
});
