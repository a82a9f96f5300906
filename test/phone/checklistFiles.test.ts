import { Linking, Platform } from 'react-native';

import { deviceChecklistFiles } from '../../src/platform/checklistFiles';
import type { OfferedFile } from '../../src/platform/checklistFiles.types';
import { picker } from './__mocks__/expo-document-picker';
import { disk } from './__mocks__/expo-file-system';

const ATTACHMENT = Platform.select({
  ios: 'file:///app/Documents/Inbox/kitchen.json',
  default: 'content://mail.attachments/4711',
});

const textOf = async (file?: OfferedFile | null) => Buffer.from((await file?.bytes()) ?? []).toString();

async function listen() {
  const heard: OfferedFile[] = [];
  const stop = deviceChecklistFiles.onOpened((file) => heard.push(file));
  const [, send] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  await Promise.resolve();
  return { heard, stop, send: (url: string) => send({ url }) };
}

beforeEach(() => {
  disk.reset();
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} } as never);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(ATTACHMENT);
});

test('the file that started the app is heard once, however often the system repeats it', async () => {
  disk.put(ATTACHMENT, 'cold');
  const first = await listen();
  expect(await Promise.all(first.heard.map(textOf))).toEqual(['cold']);
  first.stop();
  expect((await listen()).heard).toEqual([]);
});

test('a running app hears files, and no other kind of link', async () => {
  disk.put(ATTACHMENT, 'running');
  const { heard, send } = await listen();
  for (const url of ['https://example.com/kitchen.json', 'haccplog://start', ATTACHMENT]) send(url);
  expect(await Promise.all(heard.map(textOf))).toEqual(['running']);
});

test("only the system's copy is deleted, never someone's own file", async () => {
  const own = 'file:///storage/Download/kitchen.json';
  const { heard, send } = await listen();
  for (const uri of [ATTACHMENT, own]) {
    disk.put(uri, '{}');
    send(uri);
  }
  heard.forEach((file) => file.release());
  expect(disk.files()).toEqual(Platform.OS === 'ios' ? [own] : [ATTACHMENT, own]);
});

test('a picked file has a size even when the picker gives none, and a cancel gives no file', async () => {
  picker.choice = 'é';
  const file = await deviceChecklistFiles.pick();
  expect([file?.size(), await textOf(file)]).toEqual([2, 'é']);
  file?.release();
  expect(disk.files()).toEqual([]);

  picker.choice = null;
  expect(await deviceChecklistFiles.pick()).toBeNull();
});

test('a new activity in a process that is still running brings its own file', async () => {
  const second = `${ATTACHMENT}/2`;
  disk.put(second, 'warm');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(second);
  expect(await Promise.all((await listen()).heard.map(textOf))).toEqual(['warm']);
});
