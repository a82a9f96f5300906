import { screen } from '@testing-library/react-native';
import { Alert, Linking, Platform } from 'react-native';

import { profilesWithOnlyCopy } from '../../src/db/backup/file';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { DAY_MS } from '../../src/domain/basics/time';
import { backupFileOn } from '../support/backupFile';
import { aProfile, aReading, NOON } from '../support/builders';
import { createTestCore } from '../support/core';
import { openSql } from '../support/sqlite';
import { picker } from './__mocks__/expo-document-picker';
import { disk, File } from './__mocks__/expo-file-system';
import { shared } from './__mocks__/expo-sharing';
import { records } from './__mocks__/expo-sqlite';
import { launchApp, seed, tap } from './support/app';

const NOTICE = /only on this device/;

beforeEach(() => {
  disk.reset();
  shared.length = 0;
});

async function launchWithOldReadings() {
  const profile = aProfile();
  await seed(profile, [aReading(profile, { instant: NOON - 15 * DAY_MS }), aReading(profile)]);
  await launchApp();
  await screen.findByText(NOTICE);
}

test('the notice leads to a file, which another phone restores', async () => {
  await launchWithOldReadings();
  await tap('Save a backup file');
  await tap('Save file');
  if (Platform.OS === 'ios') {
    expect(await profilesWithOnlyCopy(records.sql)).toHaveLength(1);
    await tap('Yes');
  }
  await screen.findByText('Backup file saved');
  await tap('Back');
  expect(screen.queryByText(NOTICE)).toBeNull();

  const uri =
    Platform.OS === 'ios' ? shared[0]!.uri : disk.files().find((one) => one.startsWith('content:'))!;
  expect(uri).toMatch(/backup_\d{8}-\d{4}\.haccplog$/);
  picker.choice = await new File(uri).bytes();
  screen.unmount();
  disk.reset();
  records.sql = openSql();
  await launchApp();
  await screen.findByText('The records are gone');
  await tap('Start again');
  await tap('Settings');
  await tap('Restore from a file');
  await tap('Choose file');
  await screen.findByRole('checkbox', { name: /2 readings\sNew to this device/ });
  await tap('Restore');
  await screen.findByText('Added 2 readings and 1 other change.');
  await tap('Done');
  await screen.findByRole('button', { name: /^Harbour Kitchen,.*2 readings/ });
  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(disk.files()).toEqual([]);
});

test("a mail's attachment leads to its restore", async () => {
  const [other, profile] = [await createTestCore(), aProfile()];
  await other.db.transaction((tx) => saveProfile(tx, profile));
  disk.put('content://mail.attachments/7', await backupFileOn(other).save([profile.id]));
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('content://mail.attachments/7');
  await launchApp();
  await screen.findByRole('checkbox', { name: /New to this device/ });
  await tap('Restore');
  await tap('Done');
  await screen.findByRole('button', { name: /^Harbour Kitchen,/ });
});

test('a full disk is reported, and the notice stays', async () => {
  await launchWithOldReadings();
  disk.freeBytes = 100;
  await tap('Save a backup file');
  await tap('Save file');
  await screen.findByText('The file was not saved');
  expect(disk.files()).toEqual([]);
  await tap('Back');
  await screen.findByText(NOTICE);
  await tap('Not now');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test("another kind of file is refused, and the picker's copy of it is removed", async () => {
  await launchApp();
  picker.choice = '{"profile":{}}';
  await tap('Settings');
  await tap('Restore from a file');
  await tap('Choose file');
  await screen.findByText(/not a HACCP Log backup file/);
  expect(disk.files()).toEqual([]);
});

test('a damaged database is set aside with its log, beside an older one, and Settings hands all over', async () => {
  const folder = 'file:///documents/SQLite';
  disk.putFolder(folder);
  for (const name of ['haccp-log.db', 'haccp-log.db-wal', 'damaged.db']) disk.put(`${folder}/${name}`, name);
  records.sql.getAllAsync = () => Promise.reject(new Error('Error code 26: file is not a database'));
  await launchApp();
  await screen.findByText('The records are damaged');
  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Try to open the records');
  await tap('Start again');
  await tap('Start empty');
  await screen.findByText('No profiles yet');
  expect(disk.files().sort()).toEqual(
    ['damaged-2.db', 'damaged-2.db-wal', 'damaged.db'].map((name) => `${folder}/${name}`),
  );

  await tap('Settings');
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _text, buttons) => buttons![1]!.onPress!());
  await tap(/^Save the damaged database/);
  const handed =
    Platform.OS === 'ios'
      ? shared.map(({ uri }) => uri)
      : disk.files().filter((one) => one.startsWith('content:'));
  expect(handed.map(disk.text).sort()).toEqual(['damaged.db', 'haccp-log.db', 'haccp-log.db-wal']);
});
