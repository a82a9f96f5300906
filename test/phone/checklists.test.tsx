import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { listProfiles } from '../../src/db/profiles/profiles';
import { loadProfile } from '../../src/db/profiles/wholeProfiles';
import { aProfile } from '../support/builders';
import { aChecklist, anItem, fileText } from '../support/checklistFiles';
import { aWorkbook, LINE_CHECK, sheetXml } from '../support/spreadsheets';
import { picker } from './__mocks__/expo-document-picker';
import { disk } from './__mocks__/expo-file-system';
import { records } from './__mocks__/expo-sqlite';
import { button, elapse, launchApp, openProfile, press, seed, tap } from './support/app';

const ATTACHMENT = 'content://mail.attachments/4711';

const profileNames = async () => (await listProfiles(records.sql)).map(({ name }) => name);
const textsOf = (elements: { props: { children?: unknown } }[]) =>
  elements.flatMap(({ props }) => props.children);

async function chooseFile(content: object) {
  picker.choice = fileText(content);
  await tap('Import checklist');
  await tap('Choose file');
}

async function chooseSpreadsheet(text: string, name: string) {
  picker.choice = text;
  await tap('Import checklist');
  await tap('Choose file');
  fireEvent.changeText(await screen.findByLabelText('Profile name'), name);
}

const onlyProfile = async () => (await loadProfile(records.sql, (await listProfiles(records.sql))[0]!.id))!;

async function openWith(content: object) {
  disk.put(ATTACHMENT, fileText(content));
  act(() =>
    jest.mocked(Linking.addEventListener).mock.calls.forEach(([, send]) => send({ url: ATTACHMENT })),
  );
  await elapse(500);
}

beforeEach(() => {
  disk.reset();
  jest
    .mocked(Linking.addEventListener)
    .mockClear()
    .mockReturnValue({ remove() {} } as never);
});

// A process is launched only once, so this test comes first.
test('a file that starts the app by "Open with" leads straight to its summary', async () => {
  disk.put(ATTACHMENT, fileText(aChecklist()));
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(ATTACHMENT);
  await launchApp();
  await tap('Confirm');
  expect(button(/^Station Café, Platform 2/)).toBeTruthy();
});

test('acceptance 2: an imported file gives its 3 users and 5 items, and Measure lists them in file order', async () => {
  await launchApp();
  await chooseFile(aChecklist());
  expect(textsOf(screen.getAllByText(/^\d (users|items|notes)$/))).toEqual(['3 users', '5 items', '2 notes']);
  expect([await profileNames(), disk.files()]).toEqual([[], []]);
  await tap('Confirm');

  await openProfile('Station Café');
  await press(screen.getByTestId('user-picker'));
  expect(textsOf(screen.getAllByText(/^(Opener|Closer|Manager)$/))).toEqual(aChecklist().users);
  await tap('Opener');
  await press(screen.getByTestId('item-picker'));
  const labels = aChecklist().items.map(({ label }) => label);
  const listed = within(screen.getByLabelText('Items')).getAllByText(new RegExp(`^(${labels.join('|')})$`));
  expect(textsOf(listed)).toEqual(labels);
});

test('acceptance 3: an item with low 10 and high 5 is named in the error, and no profile is created', async () => {
  await launchApp();
  await chooseFile(aChecklist({ items: [anItem('Yoghurt'), anItem('Brie', { low: 10, high: 5 })] }));
  expect(screen.getByTestId('import-problem')).toHaveTextContent(/"Brie": The low limit \(10\) must be less/);
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  await tap('Back');
  expect(screen.getByText('No profiles yet')).toBeTruthy();
  expect(await profileNames()).toEqual([]);
});

test('a file opened over Measure can replace that profile, but only after the question', async () => {
  await seed(aProfile({ name: 'Station Café', location: 'Old place' }));
  await launchApp();
  await openProfile('Station Café');
  await openWith(aChecklist());
  await tap('Confirm');
  await tap('Cancel');
  expect(await listProfiles(records.sql)).toMatchObject([{ location: 'Old place' }]);
  await tap('Confirm');
  await tap('Replace');
  expect(button(/^Station Café, Platform 2/)).toBeTruthy();
});

test('a file opened during editing waits, and then replaces the profile that has taken its name', async () => {
  await launchApp();
  await tap('New profile');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Station Café');
  await openWith(aChecklist());
  expect(screen.getByText(/will open when you leave the editor/)).toBeTruthy();
  await tap('Save');

  expect(screen.getByText('Replaces the checklist of Station Café')).toBeTruthy();
  await tap('Confirm');
  await tap('Replace');
  expect(await profileNames()).toEqual(['Station Café']);
  expect(button(/^Station Café, Platform 2/)).toBeTruthy();
});

test('a failed write says so, and Confirm can be pressed again', async () => {
  await launchApp();
  await chooseFile(aChecklist());
  jest.spyOn(records.sql, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Confirm');
  expect(screen.getByText(/This device is full/)).toBeTruthy();
  await tap('Confirm');
  expect(await profileNames()).toEqual(['Station Café']);
});

test('the summary points out lookalike labels, and offers the unit of a file wholly in the other one', async () => {
  await launchApp();
  const items = ['Chicken breast raw', 'Chicken breast cooked'].map((label) => anItem(label, { unit: 'F' }));
  await chooseFile(aChecklist({ items }));
  expect(screen.getByText(/“Chicken breast raw”, “Chicken breast cooked”/)).toBeTruthy();
  await press(screen.getByRole('checkbox', { name: /^Switch the app to °F/ }));
  await tap('Confirm');
  await tap('Settings');
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('the summary shows each item with its limits, the keys that were ignored and a list with no items', async () => {
  await launchApp();
  await chooseFile(aChecklist({ Staff: [] }));
  expect(screen.getAllByTestId('review-row')[3]).toHaveTextContent(/^Gravy135.0.°F or above/);
  expect(screen.getByText('Check the spelling of “Staff”.')).toBeTruthy();
  picker.choice = fileText(aChecklist({ items: [] }));
  await tap('Choose another file');
  expect(screen.getByText('This checklist has no items')).toBeTruthy();
});

test('a workbook is imported once its questions are answered, and a group can be made an item', async () => {
  await launchApp();
  picker.choice = aWorkbook({ Line: sheetXml(LINE_CHECK) });
  await tap('Import checklist');
  await tap('Choose file');
  expect(await screen.findByText('6 items, 2 rows left out')).toBeTruthy();
  await press(within(screen.getByLabelText('5 °C')).getByRole('radio', { name: 'or below' }));
  expect(button('Confirm')).toBeDisabled();
  await press(within(screen.getByLabelText('165 °F')).getByRole('radio', { name: 'or below' }));
  expect(screen.getByText('5 items, 3 rows left out')).toBeTruthy();
  await press(within(screen.getByLabelText('165 °F')).getByRole('radio', { name: 'or above' }));
  await tap(/^FREEZER/);
  fireEvent.changeText(screen.getByLabelText('Limit'), 'max -18 C');
  await tap('Make this row an item');
  expect(screen.getByText('7 items, 2 rows left out')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Profile name'), 'Grill');
  expect(await profileNames()).toEqual([]);
  await tap('Confirm');
  expect(await profileNames()).toEqual(['Grill']);
});

test('a lukewarm limit is saved only once its row is confirmed, and Back asks before it drops that', async () => {
  await launchApp();
  await chooseSpreadsheet('Item,Temp\nCooler,41°F or below\nRice,135-70°F\nDough,75-85°F', 'Bakery');
  await tap(/^Dough/);
  await tap('Allow lukewarm food');
  await tap('Back');
  await tap('Keep editing');
  await tap('Confirm');
  const { items, notes } = await onlyProfile();
  expect([items.map(({ label }) => label), notes.length]).toEqual([['Cooler', 'Dough'], 5]);
});

test('a replace shows each item as it will be, and keeps the item of a row that is left out', async () => {
  const profile = aProfile();
  profile.items[0]!.ask = 'Which jug?';
  await seed(profile);
  await launchApp();
  await chooseSpreadsheet('Item,Limit\nWhole milk,0-3 °C\nSliced ham,ask the chef', profile.name);
  expect(await screen.findByText(/^0.0 to 3.0.°C · “Which jug\?”/)).toBeTruthy();
  expect(screen.getByText(/^Row 3: .*\sThe saved item stays: 0.0 to 5.0/)).toBeTruthy();
  await tap('Confirm');
  await tap('Replace');
  const { items, notes } = await onlyProfile();
  expect([items[1], notes]).toEqual([profile.items[1], profile.notes]);
});

test('a heading with a limit is asked about, and then gives that limit to the rows below', async () => {
  await launchApp();
  await chooseSpreadsheet('Item,Limit\nBAR,0-8°C\nMilk,0-5°C\nHOT,63°C+\nSoup\nGravy', 'Diner');
  expect(button('Confirm')).toBeDisabled();
  await press(screen.getByRole('radio', { name: 'New group' }));
  await tap(/^BAR/);
  await tap('Make this row a heading');
  await tap('Confirm');
  expect((await onlyProfile()).items).toMatchObject([
    { label: 'Milk', high: 5000, group: 'BAR' },
    { label: 'Soup', low: 63_000, group: 'HOT' },
    { label: 'Gravy', low: 63_000, group: 'HOT' },
  ]);
});
