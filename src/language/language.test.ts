import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { displayIn, english, spanish } from '../../test/support/language';
import { holds } from '../../test/support/property';
import { UserError } from '../domain/basics/errors';
import { fieldProblem, labelField, recipientField } from '../domain/basics/fields';
import { languageOf } from '.';
import { describeLimits, nameDay, someOf } from './common';
import { describeError, describeProblem } from './errors';

test('a region does not change the language, and a language that the app lacks gets English', () => {
  assert.deepEqual(['es', 'es-419', 'es-MX', 'en-US', 'et', 'fr-CA', ''].map(languageOf), [
    'es',
    'es',
    'es',
    'en',
    'en',
    'en',
    'en',
  ]);
});

test("Spanish says “la” before one o'clock, and “las” before any other hour", () => {
  assert.deepEqual(
    ['1:00 p. m.', '01:59', '11:00', '13:00'].map((time) =>
      spanish('cooling.valueAt', { value: '4 °C', time }),
    ),
    ['4 °C a la 1:00 p. m.', '4 °C a la 01:59', '4 °C a las 11:00', '4 °C a las 13:00'],
  );
});

const COUNTS = [0, 1, 2, 1204, 1_000_000];
const COUNTED = ['0 lecturas', '1 lectura', '2 lecturas', '1,204 lecturas', '1,000,000 lecturas'].map(
  (readings) => `Preparando ${readings}`,
);

test('counts have their plurals, and a comma for thousands', () => {
  assert.deepEqual(
    COUNTS.map((count) => spanish('common.preparing', { count })),
    COUNTED,
  );
  assert.equal(english('common.preparing', { count: 1 }), 'Preparing 1 reading');
});

test('the plurals are the same on an engine that has only the Intl of Hermes', () => {
  const script = `
    for (const lacking of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale']) delete Intl[lacking];
    const t = require('./src/language').tIn('es');
    console.log(JSON.stringify([${COUNTS}].map((count) => t('common.preparing', { count }))));`;
  const printed = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], { encoding: 'utf8' });
  assert.deepEqual(JSON.parse(printed), COUNTED);
});

test("a user's text stays text inside a sentence, even where it looks like the next placeholder", () => {
  const piece = fc.constantFrom(
    '{{limit}}',
    '{{value}}',
    '{{- limit}}',
    '{{',
    '}}',
    '$t(common.back)',
    '$t(',
    ')',
    '<b>',
    '&',
    '$&',
    '$1',
    '/',
    "'",
    'x',
  );
  const text = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
  holds(
    fc.property(text, text, (value, limit) => {
      assert.equal(spanish('common.comparison.above', { value, limit }), `${value} es más que ${limit}`);
    }),
  );
});

test('limits, days and lists are worded in Spanish, with the decimal point', () => {
  assert.equal(describeLimits({ low: 57_222, high: 300_000 }, 'C', spanish), '57.2 °C (135 °F) o más');
  assert.equal(describeLimits({ low: 556, high: 5000 }, 'C', spanish), '0.6 a 5.0 °C (33 a 41 °F)');
  assert.deepEqual(
    [5, 4, 3].map((day) => nameDay(day, 5, displayIn('es'))),
    ['Hoy', 'Ayer', 'dom 4 ene 1970'],
  );
  assert.equal(someOf(['Milk', 'Ham', 'Rice'], spanish, 1), '“Milk” y 2 más');
});

test("a field's refusal is worded for the screen, and keeps its English message for the server", () => {
  const refusals = [
    labelField.safeParse(' '),
    labelField.safeParse('x'.repeat(61)),
    labelField.safeParse(4),
    recipientField.safeParse('sam'),
  ].map(({ error }) => error!);
  assert.deepEqual(
    refusals.map((error) => [describeProblem(fieldProblem(error), spanish), error.issues[0]!.message]),
    [
      ['Escriba el nombre del artículo', 'Enter the label'],
      ['Acorte el nombre del artículo a 60 caracteres', 'Shorten the label to 60 characters'],
      ['Escriba esto como texto', 'Write the label as text'],
      ['Escriba la dirección así: nombre@ejemplo.com', 'Write the address like name@example.com'],
    ],
  );
});

test("the app's errors are translated, and the system's are passed on", () => {
  assert.equal(describeError(new UserError('profileDeleted'), spanish), 'Este perfil fue eliminado.');
  assert.equal(describeError(new Error('database or disk is full'), spanish), 'database or disk is full');
});
