import { aChecklist, anItem } from '../support/checklistFiles';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  chooseFile,
  chooseUser,
  downloadBy,
  openProfile,
  see,
  shown,
  storeManually,
  tap,
} from './support/jobs';

test('acceptance 2: an imported file gives its 3 users and 5 items, and Measure lists them in file order', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await tap(page, 'Import checklist');
  await button(page, 'Choose file').waitFor();
  await assertAccessible(page);
  await chooseFile(page, aChecklist());
  for (const text of ['Station Café', '3 users', '5 items', '2 notes']) await see(page, text);
  await assertAccessible(page);
  await tap(page, 'Confirm');

  await tap(page, 'Edit Station Café');
  await see(page, '3 users');
  await page.getByRole('tab', { name: 'Items' }).click();
  await see(page, '5 items');
  await tap(page, 'Back');

  await openProfile(page, 'Station Café');
  await shown(page, 'user-picker').click();
  await button(page, 'Manager').waitFor();
  await expect(page.getByRole('dialog')).toHaveText(/Opener.*Closer.*Manager/s, { useInnerText: true });
  await tap(page, 'Opener');
  await shown(page, 'item-picker').click();
  const items = page.getByRole('group', { name: 'Items' });
  await items.getByText('Coleslaw').waitFor();
  await expect(items).toHaveText(/Yoghurt.*Pâté.*Ice cream.*Gravy.*Coleslaw/s, { useInnerText: true });
});

test('acceptance 3: an item with low 10 and high 5 is named in the error, and no profile is created', async ({
  openApp,
}) => {
  const { page } = await openApp();
  await tap(page, 'Import checklist');
  await chooseFile(page, aChecklist({ items: [anItem('Yoghurt'), anItem('Brie', { low: 10, high: 5 })] }));
  await see(page, '1 problem with this file');
  await expect(shown(page, 'import-problem')).toHaveText(/"Brie": The low limit \(10\) must be less/, {
    useInnerText: true,
  });
  await expect(button(page, 'Confirm')).toHaveCount(0);
  await assertAccessible(page);

  await chooseFile(page, Buffer.alloc(2_000_000, ' '));
  await see(page, /larger than 1 MB/);
  await page.reload();
  await see(page, 'No profiles yet');
});

test('a replace asks first, shows the changed limits and keeps the readings', async ({ openApp }) => {
  const { page } = await openApp({ checklist: aChecklist() });
  await openProfile(page, 'Station Café');
  await chooseUser(page, 'Opener');
  await storeManually(page, 'Pâté', '4');
  await tap(page, 'Back');

  await tap(page, 'Import checklist');
  await chooseFile(page, { profile: { name: 'station café' }, items: [anItem('Yoghurt', { high: 3 })] });
  await see(page, 'The users stay as they are');
  await tap(page, 'Confirm');
  await expect(page.getByRole('dialog')).toHaveText(
    /keeps its 1 reading.*Yoghurt: was 0.0 to 5.0\s°C, now 0.0 to 3.0\s°C.*Pâté \(item,/s,
    { useInnerText: true },
  );
  await assertAccessible(page);
  await tap(page, 'Replace');

  await openProfile(page, 'station café');
  await tap(page, 'View Readings');
  await button(page, /^Pâté, Pass/).waitFor();
});

test('Export checklist downloads the file that was imported, with every field stated', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: aChecklist() });
  await tap(page, 'Edit Station Café');
  const { name, text } = await downloadBy(page, /^Export checklist/);
  expect(name).toBe('checklist_Station_Café.json');
  const items = aChecklist().items.map((item) => ({ ...item, group: null, ask: null, cooling: null }));
  expect(JSON.parse(text)).toStrictEqual(aChecklist({ groups: [], items }));
});
