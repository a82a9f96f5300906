import { Alert, Platform } from 'react-native';

import { printout } from '../../src/reports/print/pages';
import { SIDEWAYS, UPRIGHT } from '../../src/domain/export/paper';
import { DAY_MS } from '../../src/domain/basics/time';
import { deviceExportFiles } from '../../src/platform/exportFiles';
import { devicePrinter } from '../../src/platform/printer';
import { disk } from './__mocks__/expo-file-system';
import { mailApp } from './__mocks__/expo-mail-composer';
import { printDialog, sheetOf } from './__mocks__/expo-print';
import { shared } from './__mocks__/expo-sharing';

const message = { to: ['quality@example.com'], subject: 'Readings', body: 'Attached' };
const write = (pieces: AsyncIterable<string> | string[] = ['\uFEFFCrème', ' 🍲']) =>
  deviceExportFiles.write({ name: 'readings.csv', mimeType: 'text/csv', pieces });

const onAndroid = Platform.OS === 'android';

beforeEach(() => {
  for (const device of [disk, mailApp, printDialog]) device.reset();
  shared.length = 0;
});

test('the pieces become one UTF-8 file, attached to the mail under its name', async () => {
  expect(await (await write()).mail(message)).toBe('opened');
  const [uri] = disk.files();
  expect(uri).toMatch(/\/readings\.csv$/);
  expect(disk.text(uri!)).toBe('\uFEFFCrème 🍲');
  expect(mailApp.composed).toEqual([
    { recipients: message.to, subject: 'Readings', body: 'Attached', attachments: [uri] },
  ]);
});

test('a full disk or a failing source leaves no part of a file', async () => {
  async function* failing() {
    yield 'header';
    expect(disk.files()).not.toContainEqual(expect.stringContaining('readings.csv'));
    throw new Error('database is locked');
  }
  await expect(write(failing())).rejects.toThrow('database is locked');
  disk.freeBytes = 10;
  await expect(write()).rejects.toThrow('No space left');
  expect(disk.files()).toEqual([]);
});

test('a file outlives the next export of the same name, and is cleared away after a day', async () => {
  await write(['first']);
  await write(['second']);
  expect(disk.files().map(disk.text)).toEqual(['first', 'second']);
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS + 1000);
  await write(['third']);
  now.mockRestore();
  expect(disk.files().map(disk.text)).toEqual(['third']);
});

test('a phone without mail says so, and can still share', async () => {
  mailApp.state = 'absent';
  const file = await write();
  expect(await file.mail(message)).toBe('noMailAccount');
  await file.share();
  expect(shared).toMatchObject([{ uri: disk.files()[0], mimeType: 'text/csv' }]);
});

if (onAndroid) {
  test('saving copies the file to the chosen folder', async () => {
    expect(await (await write()).save()).toBe('saved');
    expect(disk.text(`${disk.chosenFolder}/readings.csv`)).toBe('\uFEFFCrème 🍲');
  });

  test('a cancelled or failed save leaves nothing in the folder', async () => {
    const file = await write();
    disk.freeBytes = 3;
    await expect(file.save()).rejects.toThrow('No space left');
    disk.chosenFolder = null;
    expect(await file.save()).toBe('cancelled');
    expect(disk.files().filter((uri) => uri.startsWith('content:'))).toEqual([]);
  });
} else {
  test('saving goes through the share sheet, and so claims nothing', async () => {
    expect(await (await write()).save()).toBe('opened');
    expect(shared).toHaveLength(1);
  });
}

const answerEachAlert = (label: string) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _text, buttons) => buttons!.find(({ text }) => text === label)!.onPress!());

test("the next file's sheet opens only when it is wanted", async () => {
  answerEachAlert('Cancel');
  const files = ['a.csv', 'b.csv', 'c.csv'].map((name) => ({ name, mimeType: 'text/csv', pieces: [name] }));
  await (await deviceExportFiles.write(...files)).share();
  expect(shared).toMatchObject([{ dialogTitle: 'a.csv' }]);
});

test('several files go in one mail, and each is shared and saved', async () => {
  answerEachAlert('Share');
  const files = await deviceExportFiles.write(
    ...['readings.csv', 'cooling.csv'].map((name) => ({ name, mimeType: 'text/csv', pieces: [name] })),
  );
  await files.mail(message);
  expect(mailApp.composed.map(({ attachments }) => attachments!.map(disk.text))).toEqual([
    ['readings.csv', 'cooling.csv'],
  ]);
  await files.save();
  const saved = onAndroid
    ? disk.files().filter((uri) => uri.startsWith('content:'))
    : shared.map(({ uri }) => uri);
  expect(saved.map(disk.text)).toEqual(['readings.csv', 'cooling.csv']);
});

const page = (paper = UPRIGHT) => printout(paper, 'en', 'Record', ['<p>Record</p>']);

test('a cancelled print is no fault, and a broken one is', async () => {
  printDialog.outcome = 'cancelled';
  await devicePrinter.print(page());
  expect(printDialog.opened[0]!.html).toContain('<p>Record</p>');
  printDialog.outcome = 'broken';
  await expect(devicePrinter.print(page())).rejects.toThrow('printing');
});

test.each([UPRIGHT, SIDEWAYS])(
  'a $orientation page gets its margins once, whatever the phone’s text size',
  async (paper) => {
    printDialog.textSize = 130;
    await devicePrinter.print(page(paper));
    expect(sheetOf(printDialog.opened[0]!)).toEqual({
      orientation: paper.orientation,
      margin: paper.margin,
      textZoom: 100,
    });
  },
);
