import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { Reading } from '../../src/domain/readings/reading';
import { DAY_MS } from '../../src/domain/basics/time';
import { PAGE_SIZE } from '../../src/services/export/snapshot';
import { markDeleted } from '../support/amendments';
import { aProfile, aReading, NOON } from '../support/builders';
import { fridgesAt } from '../support/dayFacts';
import { calendar } from './__mocks__/@react-native-community/datetimepicker';
import { disk } from './__mocks__/expo-file-system';
import { mailApp } from './__mocks__/expo-mail-composer';
import { printDialog } from './__mocks__/expo-print';
import { shared } from './__mocks__/expo-sharing';
import { records } from './__mocks__/expo-sqlite';
import {
  button,
  elapse,
  launchApp,
  openProfile,
  press,
  seed,
  shieldDown,
  shieldIsUp,
  tap,
} from './support/app';

beforeEach(() => {
  for (const device of [disk, mailApp, printDialog]) device.reset();
  shared.length = 0;
});

async function openReadings(readings: Partial<Reading>[], profile = aProfile()) {
  await seed(
    profile,
    readings.map((changes) => aReading(profile, changes)),
  );
  await launchApp();
  await openProfile();
  await tap('View Readings');
}

async function openEmail(profile = aProfile()) {
  await openReadings([{}], profile);
  await tap('E-mail results');
}

const tickBox = (name: string) => screen.getByRole('checkbox', { name });
const choose = (name: string) => press(screen.getByRole('radio', { name }));
const typeAddress = (text: string) => fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
const rows = () => screen.queryAllByTestId('reading-row');

test('acceptance 9: the failed readings go to two ticked recipients as a CSV of a header and 2 rows', async () => {
  const recipients = ['a@example.com', 'b@example.com', 'c@example.com'].map((email) => ({
    id: randomUUID(),
    email,
    selected: false,
  }));
  const values = [1, 2, 9.2, 3, 4, 5, -0.5, 0, 1, 2];
  await openReadings(
    values.map((value) => ({ value: value * 1000 })),
    aProfile({ recipients }),
  );
  await press(tickBox('Failed only'));
  expect(rows()).toHaveLength(2);
  await tap('E-mail results');
  expect(button('Send')).toBeDisabled();
  await press(tickBox('a@example.com'));
  await press(tickBox('c@example.com'));
  await tap('Send');

  expect(mailApp.composed).toMatchObject([
    {
      recipients: ['a@example.com', 'c@example.com'],
      attachments: [expect.stringMatching(/\/readings_Harbour_Kitchen_\d{8}-\d{4}\.csv$/)],
    },
  ]);
  expect(disk.text(mailApp.composed[0]!.attachments![0]!).split('\r\n')).toEqual([
    '\uFEFFprofile,location,date,time,operator,item,low,high,value,unit,result,source,note',
    expect.stringMatching(/,-0\.5,C,F,|,31\.1,F,F,/),
    expect.stringMatching(/,9\.2,C,F,|,48\.6,F,F,/),
    '',
  ]);
  expect(screen.queryByText(/sent/i)).toBeNull();
});

test('acceptance 10: with no readings there is nothing to send, and E-mail is disabled', async () => {
  await openReadings([]);
  expect(screen.getByText('No readings to send')).toBeOnTheScreen();
  expect(button('E-mail results')).toBeDisabled();
  expect(button('Print')).toBeDisabled();
});

test('the quick ranges count today, and a picked range includes both ends in either order', async () => {
  const daysAgo = [0, 6, 7, 29, 30];
  await openReadings(
    daysAgo.map((days) => ({ instant: NOON - days * DAY_MS, offsetMin: -new Date().getTimezoneOffset() })),
  );
  let chip = 'All dates';
  for (const [name, count] of [
    ['Today', 1],
    ['7 days', 2],
    ['30 days', 4],
  ] as const) {
    await tap(chip);
    await choose((chip = name));
    expect(rows()).toHaveLength(count);
  }
  await tap(chip);
  calendar.answer = new Date(NOON - 7 * DAY_MS);
  await tap(/^From/);
  calendar.answer = new Date(NOON - 30 * DAY_MS);
  await tap(/^To\b/);
  await tap('Show these dates');
  expect(rows()).toHaveLength(3);
});

test('the user filter offers an inactive user', async () => {
  const profile = aProfile();
  const left = Object.assign(profile.users[1]!, { active: false });
  await openReadings([{}, {}, { userName: left.name }], profile);
  await tap('All users');
  await choose('Late shift');
  expect(rows()).toHaveLength(1);
});

test('an address is checked, and one that is typed but not added still gets the mail', async () => {
  await openEmail(aProfile({ recipients: [] }));
  typeAddress('inspector@example');
  await tap('Send');
  expect(screen.getByText('Correct or clear the typed address')).toBeOnTheScreen();
  expect(screen.getAllByText('Write the address like name@example.com')).toHaveLength(2);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('inspector@example');
  typeAddress('inspector@example.net');
  expect(screen.queryByText('Correct or clear the typed address')).toBeNull();
  await tap('Send');
  expect(mailApp.composed).toMatchObject([{ recipients: ['inspector@example.net'] }]);
  expect(tickBox('inspector@example.net')).toBeChecked();
});

test('a tick that cannot be saved goes back, and says so', async () => {
  await openEmail();
  records.sql.raw.pragma('query_only = ON');
  await press(tickBox('quality@example.com'));
  expect(screen.getByText('Your choice of addresses was not saved')).toBeOnTheScreen();
  expect(tickBox('quality@example.com')).toBeChecked();
});

test.each([
  ['absent', 'No mail account is set up'],
  ['broken', 'The mail app did not take the message'],
] as const)('when the mail app is %s, the file can be shared or saved instead', async (state, message) => {
  mailApp.state = state;
  await openEmail();
  await tap('Send');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(button('Save to files')).toBeEnabled();
  await tap('Share');
  expect(disk.text(shared[0]!.uri)).toContain('Whole milk');
  expect(screen.queryByText(message)).toBeNull();
});

test('a full disk gets a message and no mail, and a double tap afterwards gets one mail', async () => {
  await openEmail();
  disk.freeBytes = 100;
  await tap('Send');
  expect(screen.getByText(/Check the free space/)).toBeOnTheScreen();
  expect(disk.files()).toEqual([]);
  disk.freeBytes = Infinity;
  await shieldDown();
  fireEvent.press(button('Send'));
  await elapse(150);
  expect([mailApp.composed.length, shieldIsUp()]).toEqual([1, true]);
});

test.each(['E-mail results', 'Print'])(
  'a second tap on %s meets the shield, not the button that takes its place',
  async (opening) => {
    await openReadings([{}]);
    await shieldDown();
    fireEvent.press(button(opening));
    await elapse(200);
    expect(shieldIsUp()).toBe(true);
  },
);

test('a long export shows its progress, and Cancel leaves no file', async () => {
  await openReadings(Array.from({ length: 1600 }, () => ({})));
  await tap('E-mail results');
  const { getAllAsync } = records.sql;
  jest.spyOn(records.sql, 'getAllAsync').mockImplementation(async (source, params) => {
    const found = await getAllAsync(source, params);
    if (found.length === PAGE_SIZE) await new Promise((resolve) => setTimeout(resolve, 450));
    return found;
  });
  await tap('Send');
  expect(screen.getByRole('progressbar', { name: 'Preparing 1,600 readings' })).toHaveAccessibilityValue({
    now: 31,
  });
  await elapse(400);
  await tap('Cancel');
  expect(shieldIsUp()).toBe(true);
  await elapse(4000);
  expect([disk.files(), mailApp.composed]).toEqual([[], []]);
  expect(button('Send')).toBeEnabled();
  expect(screen.queryByText(/Could not export/)).toBeNull();
});

test('Print previews the filter and hands all of it to the system, and a cancel there says nothing', async () => {
  await openReadings(Array.from({ length: 130 }, (_, n) => ({ note: `Tray ${n}` })));
  await tap('Print');
  expect(screen.getByText('Note: Tray 129')).toBeOnTheScreen();
  printDialog.outcome = 'cancelled';
  await tap('Print');
  expect(printDialog.opened[0]!.html!.match(/Note: Tray/g)).toHaveLength(130);
  expect(screen.queryByText(/Could not print|Printed/)).toBeNull();
  printDialog.outcome = 'broken';
  await tap('Print');
  expect(screen.getByText(/Could not print/)).toBeOnTheScreen();
});

test('past 5,000 readings, Print asks for a narrower filter or the CSV', async () => {
  await openReadings(Array.from({ length: 5001 }, () => ({})));
  await tap('Print');
  expect(button('Narrow the filter')).toBeEnabled();
  await tap('E-mail results');
  expect(button('Send')).toBeEnabled();
});

test('the week sheet is a second layout, which prints on its side even where every check was missed', async () => {
  const made = NOON - 2 * DAY_MS;
  await openReadings([], aProfile({ ...fridgesAt('18:00'), createdAt: made, updatedAt: made }));
  expect(button('E-mail results')).toBeDisabled();
  await tap('Print');
  expect(await screen.findByText(/0 readings, 0 failed\s\d checks?: 0 done/)).toBeOnTheScreen();
  await tap('List');
  expect(button('Print')).toBeDisabled();
  await tap('Week sheet');
  await tap('Print');
  expect(printDialog.opened).toMatchObject([
    { orientation: 'landscape', html: expect.stringContaining('Fish fridge') },
  ]);
});

test('a filter with only a deletion left can be printed but not mailed, and the preview shows it', async () => {
  const profile = aProfile();
  const reading = aReading(profile, { value: 9200 });
  await seed(profile, [reading]);
  await markDeleted(records.sql, reading);
  await launchApp();
  await openProfile();
  await tap('View Readings');
  expect(button('E-mail results')).toBeDisabled();
  await tap('Print');
  expect(await screen.findByText(/^Deleted: Duplicate \(Late shift/)).toBeOnTheScreen();
  await tap('Print');
  expect(printDialog.opened[0]!.html).toContain('9.2 °C');
});
