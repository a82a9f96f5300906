import type { Page } from '@playwright/test';

import { aWorkbook, LINE_CHECK, sheetXml } from '../support/spreadsheets';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  chooseFile,
  chooseItem,
  chooseUser,
  confirmPass,
  field,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

async function importFile(page: Page, name: string, content: Uint8Array | string) {
  await tap(page, 'Import checklist');
  await chooseFile(page, Buffer.from(content), name);
}

test('a spreadsheet of 40 items leads from an empty app to a stored reading in 15 taps and one typed name', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await button(page, 'Import checklist').waitFor();
  await page.evaluate(`window.taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  const rows = Array.from({ length: 40 }, (_, n) => [`Fridge ${n + 1}`, '0 to 5 °C']);
  await importFile(page, 'Quay_kitchen.xlsx', aWorkbook({ List: sheetXml([['Item', 'Limit'], ...rows]) }));
  await field(page, 'First user').click();
  await page.keyboard.type('Opener');
  await tap(page, 'Confirm');

  await openProfile(page, 'Quay kitchen');
  await pairProbe(page, 4);
  await chooseUser(page, 'Opener');
  await chooseItem(page, 'Fridge 1');
  await settle(page);
  await tap(page, 'Store Reading');
  await confirmPass(page, 'Fridge 1');

  // One more in each of the system's own choosers: the file and the probe.
  const taps = (await page.evaluate<number>('taps')) + 2;
  expect(taps).toBeLessThanOrEqual(15);
});

test('a workbook asks what it does not say, from the sheet that holds the list', async ({ openApp }) => {
  const { page } = await openApp({ locale: 'en-US' });
  const cover = sheetXml([['Site', 'Grill']]);
  await importFile(page, 'Grill.xlsx', aWorkbook({ Cover: cover, Line: sheetXml(LINE_CHECK) }));
  await see(page, '6 items, 2 rows left out');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await page.getByRole('radiogroup', { name: '41 °F' }).getByRole('radio', { name: 'or below' }).click();
  await page.getByRole('radiogroup', { name: '165 °F' }).getByRole('radio', { name: 'or above' }).click();
  await waitForText(page, 'review-row', '“15 seconds” is not checked');
  await assertAccessible(page);
  await tap(page, /^Rolls/);
  await field(page, 'Limit').waitFor();
  await assertAccessible(page);
  await tap(page, 'Cancel');
  await tap(page, 'Confirm');

  await tap(page, 'Edit Grill');
  await page.getByRole('tab', { name: 'Items' }).click();
  await waitForText(page, 'entry-row', /^Brisket \(HOT SIDE\)135.0\s°F or above · HOT SIDE/);
});

test('pasted rows, groups and cooling can be set in a new profile', async ({ openApp }) => {
  const { page } = await openApp();
  await tap(page, 'New profile');
  await button(page, 'UK example').waitFor();
  await assertAccessible(page);
  await tap(page, 'UK example');
  await tap(page, 'Paste rows');
  await field(page, 'Rows').fill('Bar fridge\t0\t5\nChest freezer\t\t−18');
  await assertAccessible(page);
  await tap(page, 'Review');
  await see(page, 'Which column is which?');
  await assertAccessible(page);
  await page.getByRole('group', { name: 'Column B' }).getByRole('checkbox', { name: 'Low' }).click();
  await page.getByRole('group', { name: 'Column C' }).getByRole('checkbox', { name: 'High' }).click();
  await tap(page, 'Use these columns');
  await page.getByRole('radio', { name: '°C' }).click();
  await tap(page, 'Confirm');
  await see(page, '11 items');

  await tap(page, 'Groups and times');
  await button(page, 'Add group').waitFor();
  await assertAccessible(page);
  await tap(page, /^Fridges, 3 items/);
  await page.getByRole('checkbox', { name: 'Bar fridge' }).click();
  await assertAccessible(page);
  await tap(page, 'Done');
  await button(page, /^Fridges, 4 items, 08:00, 20:00 every day/).waitFor();
  await tap(page, 'Close');

  await shown(page, 'entry-row')
    .getByRole('button', { name: /^Cooling,/ })
    .click();
  await expect(field(page, 'Down to the high limit within')).toHaveValue('90');
  await assertAccessible(page);
});

test('a Spanish spreadsheet is imported in Spanish, with Spanish corrective actions', async ({ openApp }) => {
  const { page } = await openApp({ locale: 'es-US' });
  await tap(page, 'Importar lista');
  const rows = 'Producto,Límite\nFRÍO\nLeche,41°F o menos\nCALIENTE,Cada 2 horas\nSopa,mínimo 135°F';
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Elegir archivo');
  await (await chooser).setFiles({ name: 'Taquería.csv', mimeType: 'text/csv', buffer: Buffer.from(rows) });
  await see(page, '2 artículos, 1 fila omitida');
  await expect(button(page, 'Confirmar')).toBeDisabled();
  await page.getByRole('radio', { name: 'Grupo nuevo' }).click();
  await tap(page, 'Confirmar');

  await tap(page, 'Editar Taquería');
  await page.getByRole('tab', { name: 'Artículos' }).click();
  await waitForText(page, 'entry-row', /^Sopa135.0\s°F o más · CALIENTE/);
  await page.getByRole('tab', { name: 'Notas' }).click();
  await waitForText(page, 'entry-row', 'Se desechó');
});
