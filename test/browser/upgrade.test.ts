import { readFileSync } from 'node:fs';

import { expect, test } from './support/app';
import {
  chooseItem,
  chooseUser,
  confirmPass,
  downloadBy,
  importChecklist,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

// The app's SQLite is not the one that the logic tests run on, and refuses some statements that theirs accepts.
test("1.0.0's database opens in the app, with its unfinished reading and the CSV that it gave", async ({
  openApp,
}) => {
  const database = readFileSync('test/fixtures/phone-1.0.0.db');
  // These two bytes say that a file keeps a write-ahead log, as a phone's does and a browser's cannot.
  const { page } = await openApp({ database: database.fill(1, 18, 20) });
  await see(page, 'The app closed before this reading was stored');
  await tap(page, 'Discarded');
  await tap(page, 'OK');
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').first().waitFor();
  await tap(page, 'E-mail results');
  const { text } = await downloadBy(page, 'Save to files');

  const [released] = Object.values<{ C: string }>(
    JSON.parse(readFileSync('test/fixtures/phone-1.0.0-csv.json', 'utf8')),
  );
  const finished =
    'Café du Port,Main line,2027-01-06,12:00:09,Early shift,Sliced ham,0.0,5.0,7.0,C,F,probe,Discarded';
  expect(text).toBe(released!.C.replace('\r\n', `\r\n${finished}\r\n`));
});

for (const release of ['1.1.0', '1.2.0'])
  test(`${release}'s database opens in the app, with the CSV that it gave`, async ({ openApp }) => {
    const database = readFileSync(`test/fixtures/phone-${release}.db`);
    const { page } = await openApp({ database: database.fill(1, 18, 20) });
    const { csv } = JSON.parse(readFileSync(`test/fixtures/record-${release}.json`, 'utf8'));
    await openProfile(page, csv.split('\r\n')[1].split(',')[0]);
    await tap(page, 'View Readings');
    await shown(page, 'reading-row').first().waitFor();
    await tap(page, 'E-mail results');
    expect((await downloadBy(page, 'Save to files')).text).toBe(csv);
  });

const WITH_PRACTICE = {
  database: readFileSync('test/fixtures/phone-1.2.0-practice.db'),
  time: new Date('2027-01-08T14:00:00Z'),
};

test("1.2.0's practice profile keeps its reading and its mark, and measures with the paired probe", async ({
  openApp,
}) => {
  const { page } = await openApp(WITH_PRACTICE);
  await tap(page, /^Practice kitchen,.*Practice only.*1 reading/);
  await pairProbe(page, 4.4);
  await chooseUser(page, 'Trainee');
  await chooseItem(page, 'Whole milk');
  await settle(page, '4.4');
  await tap(page, 'Store Reading');
  await confirmPass(page, 'Practice reading stored');
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').first().waitFor();
  await tap(page, 'E-mail results');
  const { text } = await downloadBy(page, 'Save to files');
  expect(text.trim().split('\r\n').slice(1)).toStrictEqual([
    expect.stringMatching(/^PRACTICE ONLY: Practice kitchen,.*,Whole milk,0.0,5.0,4.4,C,P,probe/),
    expect.stringMatching(/^PRACTICE ONLY: Practice kitchen,.*,Walk-in,0.0,5.0,3.1,C,P,probe/),
  ]);
});

test('an accuracy check that is begun in a practice profile stays out of the real kitchen', async ({
  openApp,
}) => {
  const { page } = await openApp(WITH_PRACTICE);
  await importChecklist(page);
  await openProfile(page, 'Practice kitchen');
  await pairProbe(page, 0.2);
  await shown(page, 'probe-status').click();
  await tap(page, 'Check accuracy');
  await tap(page, 'Start');
  await waitForText(page, 'item-picker', 'Iced water');
  await expect(page.getByRole('heading', { name: /kitchen$/i })).toHaveText('Practice kitchen');
});
