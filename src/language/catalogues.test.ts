import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { CATALOGUES, LANGUAGES } from '.';

const entriesOf = (tree: object, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[path + key, value]] : entriesOf(value, `${path}${key}.`),
  );

const ENGLISH = new Map(entriesOf(CATALOGUES.en));
const PLURAL = /_(one|other)$/;
const placeholdersIn = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

/** i18next would take a value of one of these names for an option. */
const OPTIONS = /{{(lngs?|ns|context|replace|ordinal|defaultValue|nest|interpolation)\b/;

for (const language of LANGUAGES) {
  // Only Spanish puts an article before a time.
  const entries = entriesOf(CATALOGUES[language]).map(
    ([key, text]) => [key, text.replaceAll(', withArticle}}', '}}')] as const,
  );

  test(`the catalogue "${language}" has the keys and the placeholders of the English one`, () => {
    assert.deepEqual(entries.map(([key]) => key).sort(), [...ENGLISH.keys()].sort());
    for (const [key, text] of entries)
      assert.deepEqual(placeholdersIn(text), placeholdersIn(ENGLISH.get(key)!), key);
  });

  test(`the catalogue "${language}" has only whole texts, plain placeholders and complete plurals`, () => {
    for (const [key, text] of entries) {
      assert.ok(text !== '' && text === text.trim(), `${key} is empty or a fragment`);
      assert.doesNotMatch(text, OPTIONS, key);
      assert.doesNotMatch(text.replace(/{{\w+(, number)?}}/g, ''), /{{|}}|\$t\(/, key);
      assert.doesNotMatch(text, /{{count}}/, `${key} needs {{count, number}}`);
      if (PLURAL.test(key) || text.includes('{{count,'))
        for (const form of ['_one', '_other'])
          assert.ok(ENGLISH.has(key.replace(PLURAL, '') + form), `${key} lacks ${form}`);
    }
  });
}

const SOURCE = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

test('every key is used', () => {
  const quoted = new Set(SOURCE.match(/(?<=')\w+\.[\w.]+(?=')/g));
  // `common.result.${result}` uses the keys of that one group.
  const templates = (SOURCE.match(/(?<=`)\w+\.\w+\.(\w|\.|\$\{[^}]+\})+(?=`)/g) ?? []).map(
    (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  );
  const unused = [...ENGLISH.keys()]
    .map((key) => key.replace(PLURAL, ''))
    .filter((key) => !quoted.has(key) && !templates.some((template) => template.test(key)));
  assert.deepEqual(unused, []);
});

// The types catch any other missing value.
test('no plural is asked for without its count', () => {
  const alone = SOURCE.match(/(?<=\bt\(')[\w.]+(?='\))/g)!;
  assert.deepEqual(
    alone.filter((key) => ENGLISH.has(`${key}_other`)),
    [],
  );
});
