import { fireEvent, screen } from '@testing-library/react-native';

import { loadProfile } from '../../src/db/wholeProfiles';
import type { Profile } from '../../src/domain/profile';
import { aProfile, aReading } from '../support/builders';
import { disk } from './__mocks__/expo-file-system';
import { shared } from './__mocks__/expo-sharing';
import { records } from './__mocks__/expo-sqlite';
import { button, launchApp, openProfile, press, seed, tap } from './support/app';

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const openTab = (name: string) => press(screen.getByRole('tab', { name }));
const stored = async ({ id }: Profile) => (await loadProfile(records.sql, id))!;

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

test('switching the unit converts the limits, and only a retyped one changes', async () => {
  const gravy = { id: 'gravy', label: 'Gravy', low: 57_222, high: 300_000, unit: 'F', active: true } as const;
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
    id: `site${n}`,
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
  expect(await stored(profile)).toEqual(profile);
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
  expect(await stored(profile)).toEqual(profile);
});

test('a failed save says so and keeps the form', async () => {
  const profile = await edit();
  type('Location', 'Cellar');
  jest.spyOn(records.sql, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Save');
  expect(screen.getByText('database or disk is full')).toBeTruthy();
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
