import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { anyUnit, holds } from '../../../../test/support/property';
import type { Unit } from '../../basics/temperature';
import { parseLimit } from './limitText';

function read(text: string, preferred: Unit = 'C') {
  const limit = parseLimit(text, preferred);
  return limit && [limit.figures.join(' to '), limit.unit, limit.direction].filter(Boolean).join(' ');
}

test('a limit is read as it is written', () => {
  const cases = {
    '0-4': '0 to 4',
    '0 to 5 °C': '0 to 5 C',
    '+5...+8': '5 to 8',
    '34–41°F': '34 to 41 F',
    '-18°C à -22°C': '-22 to -18 C',
    '-22--18': '-22 to -18',
    '-2-4 ℃': '-2 to 4 C',
    'between 1 and 4,5': '1 to 4.5',
    'min 0, max 5': '0 to 5',
    '0 min 5 max': '0 to 5',
    'max 5, 0 min': '0 to 5',
    '8°C max for 4 hrs': '8 C below',
    'max: -18': '-18 below',
    '41°F or below': '41 F below',
    'under 40 F': '40 F below',
    'max 8': '8 below',
    'Max.8': '8 below',
    '≤ +7': '7 below',
    'no more than 5°': '5 below',
    'must not exceed 8 degrees C': '8 C below',
    'minus 18 or colder': '-18 below',
    "'-18": '-18',
    'at least 63oC': '63 C above',
    '135°F+': '135 F above',
    '≥ 63 ºC': '63 C above',
    '63 min': '63 above',
    '63˚C min.': '63 C above',
    'not below 140℉': '140 F above',
    '>75◦C for 30 s': '75 C above',
    '165°F min 15 sec': '165 F above',
    '41°F': '41 F',
    '165° F/15 seconds': '165 F',
    '٦٣+': '63 above',
    '41°F o menos': '41 F below',
    '4 o menos': '4 below',
    '-18 o más frío': '-18 below',
    'máx. 4': '4 below',
    'no más de 4 grados C': '4 C below',
    'por debajo de 5': '5 below',
    'mínimo 135°F': '135 F above',
    '63 O MAS': '63 above',
    'al menos 165°F por 15 segundos': '165 F above',
    'menor o igual a 4': '4 below',
    'de 0 a 4': '0 to 4',
    'entre 0 y 4': '0 to 4',
  };
  for (const [text, expected] of Object.entries(cases)) assert.equal(read(text), expected, text);
});

test('of a limit in both units, the figure in the app’s unit is taken', () => {
  const cases = {
    '41°F/5°C': ['5 C', '41 F'],
    '135°F (57°C) or above': ['57 C above', '135 F above'],
    '≤5°C / ≤41°F': ['5 C below', '41 F below'],
    '0-5°C (32-41°F)': ['0 to 5 C', '32 to 41 F'],
    '32°F (0°C) to 41°F (5°C)': ['0 to 5 C', '32 to 41 F'],
    '0°F/-18°C': ['-18 C', '0 F'],
    '0°F -18°C': [undefined, undefined],
  };
  for (const [text, expected] of Object.entries(cases))
    assert.deepEqual([read(text, 'C'), read(text, 'F')], expected, text);
});

test('what could mean two things, or something else, is not read', () => {
  for (const text of [
    'Room Temp',
    'discard if above 8',
    'below 5 or above 63',
    'min 8 max 2',
    '-18-22',
    '-20-5',
    'max - 8',
    'Max-5C',
    '5 ≥',
    '63°C <=',
    '135F to 70F in 2 hours',
    '57-21°C 2 hrs',
    '40 below',
    'menos 18',
    '18 bajo cero',
    'máximo - 8',
    'de 135 a 70 en 2 horas',
    '41°F/8°C',
    '≤5°C / ≥41°F',
    '5/41',
    '(18)',
    '18-',
    '4.5.1',
    '1 4',
    '1-Apr',
    '2027-01-04',
    '2 days',
    '15 seconds',
    '1e2',
    '#REF!',
    '',
  ])
    assert.equal(parseLimit(text, 'C'), undefined, text);
});

test('random limits in each written form are read back', () => {
  const tenths = fc.integer({ min: -500, max: 3000 }).map((count) => count / 10);
  const style = fc.record({
    minus: fc.constantFrom('-', '−', '–'),
    plus: fc.constantFrom('', '+'),
    point: fc.constantFrom('.', ','),
    degree: fc.constantFrom('°', ' °', 'º', ' ˚', '◦', 'o', ' ', '° ', ' deg '),
    upper: fc.boolean(),
  });
  const ONE_SIDED = {
    below: [
      '# or below',
      '# and under',
      'under #',
      'max #',
      '# max',
      '≤ #',
      '<=#',
      '<#',
      'at most #',
      'not above #',
    ],
    above: [
      '# or above',
      '# or hotter',
      'at least #',
      'min. #',
      '# minimum',
      '#+',
      '≥#',
      '>= #',
      'over #',
      'no less than #',
    ],
  };
  const form = fc.constantFrom(
    ...Object.entries(ONE_SIDED).flatMap(([direction, forms]) => forms.map((text) => ({ direction, text }))),
    ...['@-#', '@ - #', '@–#', '@ to #', '@...#', '@ … #', 'between @ and #'].map((text) => ({
      direction: '',
      text,
    })),
  );
  return holds(
    fc.property(
      tenths,
      tenths,
      fc.option(anyUnit),
      style,
      form,
      (other, figure, unit, how, { direction, text }) => {
        const write = (degrees: number) =>
          (degrees < 0 ? how.minus : how.plus) + String(Math.abs(degrees)).replace('.', how.point);
        const written = text
          .replace('@', write(other))
          .replace('#', write(figure) + (unit ? how.degree + unit : ''));
        const figures = direction ? [figure] : [other, figure].sort((a, b) => a - b);
        // A dash after a negative figure may be the minus of the next.
        const doubtful =
          /^@ ?[-–]/.test(text) && other < 0 && figure > 0 && Math.max(-other, figure) > 9 && !how.plus;
        const expected = doubtful
          ? undefined
          : [figures.join(' to '), unit, direction].filter(Boolean).join(' ');
        assert.equal(read(how.upper ? written.toUpperCase() : written), expected, written);
      },
    ),
  );
});
