import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aGroup, at, changing, inGroup, TODAY } from '../../../test/support/dayFacts';
import { openKitchen } from '../../../test/support/handedOver';
import { displayIn } from '../../../test/support/language';
import { gridPieces, textOf } from '../../../test/support/printed';
import { seedKitchen, THRICE_DAILY } from '../../../test/support/seededKitchen';
import { makeList } from './list';
import { makeWeekSheets } from './weekSheet';

process.env.TZ = 'UTC';

const SPANISH = displayIn('es');

test('the mail and both prints are in the language that they are given', async () => {
  const kitchen = await openKitchen({
    items: inGroup('Fríos', ['Leche']),
    groups: [aGroup('Fríos', ['08:00'])],
  });
  await kitchen.read('Leche', at('10:10'), { value: 9000 });
  const [file] = await kitchen.mail({}, SPANISH);
  assert.equal(file!.message!.subject, 'Lecturas de temperatura: Harbour Kitchen');
  assert.match(file!.message!.body, /Todas las fechas · Todos los usuarios\n.*\nArchivo: readings_/);

  const [list, week] = [
    await kitchen.print('list', {}, SPANISH),
    await kitchen.print('weekSheet', {}, SPANISH),
  ];
  for (const html of [list, week]) {
    assert.match(html, /<html lang="es">/);
    assert.match(
      textOf(html),
      /3 revisiones: 0 hechas, 1 hecha tarde, 2 no se hicieron.*Página 1 de 1.*Revisado por/s,
    );
  }
  assert.deepEqual(
    gridPieces(week).map(({ text, small }) => `${text} ${small}`.trim()),
    ['S/M', 'S/M', '9.0 10:10 tarde #1'],
  );
});

for (const typed of ['{{time}} {{name}} {{text}}', '$t(common.back) $& $1', '<b>&amp;'])
  test(`"${typed}" stays text inside a translated sentence`, async () => {
    const kitchen = await openKitchen({ name: typed, practice: true, items: inGroup('Fríos', [typed]) });
    await kitchen.read(typed, at('07:00', TODAY - 1), { note: typed });
    await kitchen.edit(at('06:00'), (profile) => ({
      ...changing(typed, { label: 'Leche' })(profile),
      location: typed,
    }));
    await kitchen.read('Leche', at('07:00'));
    const [list, week] = [
      await kitchen.print('list', {}, SPANISH),
      await kitchen.print('weekSheet', {}, SPANISH),
    ];
    const [file] = await kitchen.mail({}, SPANISH);
    assert.equal(file!.message!.subject, `Lecturas de temperatura: SOLO PRÁCTICA: ${typed}`);
    assert.ok(textOf(list).includes(`Nota: ${typed}`));
    for (const sentence of [`SOLO PRÁCTICA: ${typed}`, `07:00: ${typed}`, `antes ${typed}`])
      assert.ok(textOf(week).includes(sentence), sentence);
    assert.doesNotMatch(list + week, /<b>|&amp/);
  });

test('a busy week prints in Spanish with no English but what the kitchen typed', async () => {
  const plan = {
    firstDay: TODAY - 9,
    days: 7,
    items: 8,
    times: THRICE_DAILY,
    failsOneIn: 5,
    lateChecks: true,
  };
  const { core, filter, profile, ledger } = await seedKitchen(plan);
  const wordsIn = (text: string) => new Set(text.toLowerCase().match(/\p{L}{2,}/gu));
  const typed = wordsIn(
    JSON.stringify([
      profile.name,
      ledger.map(({ label, answer, note, userName, location }) => [label, answer, note, userName, location]),
    ]) +
      profile.groups.map(({ name }) => name).join() +
      ' Moved to the walk-in, Wrong item, Manager, Cooling: chicken stock, ThermapenBlue, ES, LS',
  );
  const inBoth = ['extra', 'manual', 'no'];
  for (const make of [makeList, makeWeekSheets]) {
    const printed = async (display: typeof SPANISH) =>
      wordsIn(textOf((await make(core, filter, display, {})).html));
    const [english, spanish] = [await printed(displayIn('en')), await printed(SPANISH)];
    assert.deepEqual(
      [...spanish].filter((word) => english.has(word) && !typed.has(word) && !inBoth.includes(word)),
      [],
    );
  }
});
