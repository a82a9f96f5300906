import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { openSql } from '../support/sqlite';
import { records } from './__mocks__/expo-sqlite';
import { elapse, launchApp } from './support/app';

test('an upgrade says that it is under way, until the records open', async () => {
  // These two bytes say that a file keeps a write-ahead log, which a database in memory cannot.
  const sql = openSql(readFileSync('test/fixtures/phone-1.1.0.db').fill(1, 18, 20));
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  records.sql = {
    ...sql,
    execAsync: (source) => (source === 'VACUUM' ? finished : sql.execAsync(source)),
  };
  await launchApp();
  expect(screen.getByRole('heading', { name: 'Updating your records' })).toBeOnTheScreen();

  finish();
  await elapse(100);
  expect(await screen.findByText('Harbour Kitchen')).toBeOnTheScreen();
  expect(screen.queryByText('Updating your records')).toBeNull();
});
