import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { listProfiles } from '../../src/db/profiles/profiles';
import { loadProfile } from '../../src/db/profiles/wholeProfiles';
import type { Profile } from '../../src/domain/profile/profile';
import { aProfile, aReading } from '../support/builders';
import { disk } from './__mocks__/expo-file-system';
import { shared } from './__mocks__/expo-sharing';
import { records } from './__mocks__/expo-sqlite';
import { button, launchApp, openProfile, press, seed, tap } from './support/app';

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const openTab = (name: string) => press(screen.getByRole('tab', { name }));
const stored = async ({ id }: Pick<Profile, 'id'>) => (await loadProfile(records.sql, id))!;

/** The editor of a kitchen with one reading, of its first item by its first user. */
async function edit(profile = aProfile()) {
  await seed(profile, [aReading(profile)]);
  await launchApp();
  await tap('Edit Harbour Kitchen');
  return profile;
}

test('acceptance 12: after an item is renamed, its old reading still shows the old label', async () => {
  const profile = await edit();
  await openTab('Items');
  await tap(/^Whole milk,/);
  type('Label', 'Oat drink');
  await tap('Done');
  await tap('Save');
  expect((await stored(profile)).items[0]).toEqual({ ...profile.items[0], label: 'Oat drink' });

  await openProfile();
  await tap('View Readings');
  expect(screen.getByTestId('reading-row')).toHaveTextContent(/^Whole milk/);
});

test('a figure typed in the wrong field is pointed out on adding it, and again beside Save', async () => {
  await edit();
  await openTab('Items');
  await tap('Add item');
  type('Label', 'Chest freezer');
  type('Low limit', '-18');
  await tap('Add');
  expect(screen.getByText(/Lukewarm food would pass/)).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByText('Check the limits of “Chest freezer”')).toBeOnTheScreen();
  await tap(/^Chest freezer,/);
  expect(screen.getByText(/^Chest freezer: -18.0\s°C or above/)).toBeOnTheScreen();
});

test('switching the unit converts the limits, and only a retyped one changes', async () => {
  const gravy = { ...aProfile().items[0]!, label: 'Gravy', low: 57_222, high: 300_000, unit: 'F' } as const;
  const profile = await edit(aProfile({ items: [gravy] }));
  await openTab('Items');
  await tap(/^Gravy,/);
  expect(screen.getByLabelText('Low limit')).toHaveDisplayValue('135');
  await press(screen.getByRole('radio', { name: '°C' }));
  expect(screen.getByLabelText('Low limit')).toHaveDisplayValue('57.222');
  type('High limit', '90,5');
  await tap('Done');
  await tap('Save');
  expect((await stored(profile)).items).toEqual([{ ...gravy, unit: 'C', high: 90_500 }]);
});

test('limits typed over a stored item stay as typed when the unit is switched', async () => {
  const profile = await edit();
  await openTab('Items');
  await tap(/^Sliced ham,/);
  type('Low limit', '33');
  type('High limit', '41');
  await press(screen.getByRole('radio', { name: '°F' }));
  await tap('Done');
  await tap('Save');
  expect((await stored(profile)).items[1]).toMatchObject({ low: 556, high: 5000, unit: 'F' });
});

test('converted limits are pointed out, and their figures can be kept', async () => {
  await edit();
  await openTab('Items');
  await tap(/^Sliced ham,/);
  await press(screen.getByRole('radio', { name: '°F' }));
  expect(screen.getByText('0 °C became 32 °F, 5 °C became 41 °F')).toBeTruthy();
  await tap('Keep the numbers');
  expect(screen.getByLabelText('High limit')).toHaveDisplayValue('5');
});

test('a group gets its times, days and items, and an item its question and cooling', async () => {
  const profile = await edit();
  await openTab('Items');
  await tap('Groups and times');
  await tap('Add group');
  type('Group name', 'Fridges');
  type('Times', '7, 12:00');
  await tap('Done');
  expect(screen.getByText(/"7" is not a time of day/)).toBeTruthy();
  type('Times', '7am, 12:00');
  for (const name of ['Sun', 'Whole milk']) await press(screen.getByRole('checkbox', { name }));
  await tap('Done');
  await tap('Close');

  await tap('Add item');
  type('Label', 'Stock');
  await press(screen.getByRole('radio', { name: '°F' }));
  await tap('Group, question and cooling');
  type('Question before storing', 'Which food?');
  await press(screen.getByRole('radio', { name: 'Two stages (US)' }));
  await tap('Add');
  await tap('Close');
  await tap('Save');

  const { groups, items } = await stored(profile);
  expect(groups).toMatchObject([{ name: 'Fridges', times: [420, 720], days: [1, 2, 3, 4, 5, 6] }]);
  expect(items.map(({ group }) => group)).toEqual(['Fridges', undefined, undefined, undefined]);
  expect(items[3]).toMatchObject({ ask: 'Which food?', high: 5000, cooling: { from: 57_222 } });
});

test('pasted rows are reviewed, then join the list or change their namesakes', async () => {
  const profile = await edit();
  await openTab('Items');
  await tap('Paste rows');
  type('Rows', 'Whole milk\t0\t3\nChest freezer\t\t−18\n');
  await tap('Review');
  expect(button('Use these columns')).toBeDisabled();
  await press(within(screen.getByLabelText('Column B')).getByRole('checkbox', { name: 'Low' }));
  await press(within(screen.getByLabelText('Column C')).getByRole('checkbox', { name: 'High' }));
  await tap('Use these columns');
  expect(button('Confirm')).toBeDisabled();
  await press(screen.getByRole('radio', { name: '°C' }));
  expect(screen.getByText(/Whole milk: was 0.0 to 5.0.°C, now 0.0 to 3.0/)).toBeTruthy();
  await tap('Confirm');
  await tap('Save');
  const { items } = await stored(profile);
  expect(items[0]).toEqual({ ...profile.items[0], high: 3000 });
  expect(items[3]).toMatchObject({ label: 'Chest freezer', low: -50_000, high: -18_000 });
});

test('a new profile can start from an example, which asks for a user and offers its unit', async () => {
  await launchApp();
  await tap('New profile');
  type('Name', 'Diner');
  await tap('US example');
  expect(screen.getByText('These are starting values')).toBeTruthy();
  type('First user', 'Opener');
  await press(screen.getByRole('checkbox', { name: /^Switch the app to °F/ }));
  await tap('Save');
  const { name, users, groups, items, notes } = await stored((await listProfiles(records.sql))[0]!);
  expect([name, users[0]?.name, groups.length, items.length, notes.length]).toEqual([
    'Diner',
    'Opener',
    2,
    10,
    6,
  ]);
  await tap('Settings');
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('a profile made by hand starts with five corrective actions, which can be deleted', async () => {
  await launchApp();
  await tap('New profile');
  type('Name', 'Diner');
  await openTab('Notes');
  await tap('Thrown away');
  await tap('Delete note');
  await tap('Delete');
  await tap('Save');
  expect((await stored((await listProfiles(records.sql))[0]!)).notes).toHaveLength(4);
});

test('a new item keeps its figures when the unit is corrected, and the next starts with only that unit', async () => {
  const profile = await edit();
  await openTab('Items');
  await tap('Add item');
  type('Label', 'Salad bar');
  type('Low limit', '32');
  type('High limit', '41');
  await press(screen.getByRole('radio', { name: '°F' }));
  await tap('Add');
  expect(screen.getByText('Added Salad bar')).toBeTruthy();
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  for (const label of ['Label', 'Low limit', 'High limit'])
    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  expect(screen.queryByText('Enter the label')).toBeNull();

  await tap('Close');
  await tap('Save');
  expect((await stored(profile)).items.at(-1)).toMatchObject({ label: 'Salad bar', low: 0, high: 5000 });
});

test('the sheet closes with the entry that fills its list', async () => {
  const recipients = Array.from({ length: 19 }, (_, n) => ({
    id: randomUUID(),
    email: `site${n}@example.com`,
    selected: true,
  }));
  await edit(aProfile({ recipients }));
  await openTab('Recipients');
  await tap('Add recipient');
  type('E-mail address', 'audit@example.com');
  await tap('Add');
  expect(screen.queryByLabelText('E-mail address')).toBeNull();
  expect(button('Add recipient')).toBeDisabled();
});

test('a repeated name is refused beside its field, with the text kept', async () => {
  await edit();
  await tap('Add user');
  type('User name', ' late SHIFT');
  await tap('Add');
  expect(screen.getByText('This is already in the list')).toBeTruthy();
  expect(screen.getByLabelText('User name')).toHaveDisplayValue(' late SHIFT');
});

test('entries can be moved without dragging, deleted and added', async () => {
  const profile = await edit();
  await tap('Early shift');
  await tap('Delete user');
  expect(screen.getByText('Delete Early shift?')).toBeTruthy();
  await tap('Delete');
  await openTab('Items');
  await tap(/^Potato salad,/);
  expect(button('Move down')).toBeDisabled();
  await tap('Move up');
  await tap('Done');
  await openTab('Recipients');
  await tap('Add recipient');
  type('E-mail address', ' audit@example.com ');
  await tap('Add');
  await tap('Close');
  expect(await stored(profile)).toMatchObject(profile);
  await tap('Save');

  const { users, items, recipients } = await stored(profile);
  expect(users.filter(({ active }) => !active).map(({ name }) => name)).toEqual(['Early shift']);
  expect(items.map(({ label }) => label)).toEqual(['Whole milk', 'Potato salad', 'Sliced ham']);
  expect(recipients.at(-1)?.email).toBe('audit@example.com');
});

test('typing is lost only after a question, in a sheet and on the screen', async () => {
  const profile = await edit();
  await tap('Add user');
  type('User name', 'Porter');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Add');
  await tap('Close');
  await tap('Back');
  await tap('Keep editing');
  expect(button('Porter')).toBeTruthy();

  await tap('Back');
  await tap('Discard');
  expect(button('New profile')).toBeTruthy();
  expect(await stored(profile)).toMatchObject(profile);
});

test('a failed save says so and keeps the form', async () => {
  const profile = await edit();
  type('Location', 'Cellar');
  jest.spyOn(records.sql, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Save');
  expect(screen.getByText(/This device is full/)).toBeTruthy();
  await tap('Save');
  expect((await stored(profile)).location).toBe('Cellar');
});

test('Export checklist hands what the editor shows to the share sheet', async () => {
  await edit();
  type('Name', 'Bar/Grill');
  await tap(/^Export checklist/);
  const { uri, mimeType } = shared.at(-1)!;
  expect([uri.split('/').at(-1), mimeType]).toEqual(['checklist_Bar_Grill.json', 'application/json']);
  expect(JSON.parse(disk.text(uri)).profile).toEqual({ name: 'Bar/Grill', location: 'Main line' });
});

test('a name with an apostrophe can be typed on any keyboard to delete its profile', async () => {
  await seed(aProfile({ name: "Baker's Arms" }), []);
  await launchApp();
  await tap("Edit Baker's Arms");
  await tap('Delete profile');
  type("Type the profile's name", 'Baker’s Arms');
  await tap('Delete');
  expect(screen.getByText('No profiles yet')).toBeTruthy();
});

test('a profile with unsaved changes is deleted by its stored name, with no second question', async () => {
  await edit();
  type('Name', 'Renamed');
  await tap('Delete profile');
  type("Type the profile's name", 'Renamed');
  await tap('Delete');
  type("Type the profile's name", 'Harbour Kitchen');
  await tap('Delete');
  expect(screen.getByText('No profiles yet')).toBeTruthy();
  expect(records.sql.raw.prepare('SELECT count(*) FROM readings').pluck().get()).toBe(0);
});
