import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';

import { DAY_MS } from '../domain/basics/time';
import { i18n } from '../language';
import { hasCode } from './errorCode';
import type { ExportFiles, FileToWrite, Handover } from './exportFiles.types';

/** Android's mail apps read an attachment later, so each export has a folder of its own and stays for a day. */
function freshFolder(): Directory {
  const all = new Directory(Paths.cache, 'exports');
  all.create({ idempotent: true });
  for (const folder of all.list()) {
    if (Date.now() - parseInt(folder.name, 10) > DAY_MS) folder.delete();
  }
  const folder = new Directory(all, `${Date.now()}_${randomUUID()}`);
  folder.create();
  return folder;
}

// Through a handle, because on iOS `write` with `append` meets a full disk with an exception that Swift cannot catch.
async function fill(file: File, pieces: FileToWrite['pieces']) {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    for await (const piece of pieces)
      handle.writeBytes(typeof piece === 'string' ? encoder.encode(piece) : piece);
  } finally {
    handle.close();
  }
}

type CachedFile = Omit<FileToWrite, 'pieces'> & { file: File };

async function copyToChosenFolder(files: CachedFile[]): Promise<Handover> {
  const copies: File[] = [];
  try {
    const folder = await Directory.pickDirectoryAsync();
    for (const { file, name, mimeType } of files) {
      const copy = folder.createFile(name, mimeType);
      copies.push(copy);
      copy.write(await file.bytes());
    }
    return 'saved';
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    for (const copy of copies) copy.delete();
    throw error;
  }
}

const wantsNext = (fileName: string) =>
  new Promise<boolean>((resolve) =>
    Alert.alert(i18n.t('export.email.shareNext'), fileName, [
      { text: i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
      { text: i18n.t('export.email.share'), onPress: () => resolve(true) },
    ]),
  );

/** expo-sharing takes one file, and does not tell whether its sheet was cancelled. So it asks before each further one. */
async function share(files: CachedFile[]): Promise<Handover> {
  for (const [place, { file, name, mimeType }] of files.entries()) {
    if (place > 0 && !(await wantsNext(name))) break;
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  }
  return 'opened';
}

export const deviceExportFiles: ExportFiles = {
  async write(...wanted) {
    const folder = freshFolder();
    const files: CachedFile[] = [];
    try {
      for (const { name, mimeType, pieces } of wanted) {
        const file = new File(folder, 'unfinished');
        await fill(file, pieces);
        file.rename(name);
        files.push({ name, mimeType, file });
      }
    } catch (error) {
      folder.delete();
      throw error;
    }

    return {
      async mail({ to, subject, body }) {
        if (!(await isAvailableAsync())) return 'noMailAccount';
        await composeAsync({ recipients: to, subject, body, attachments: files.map(({ file }) => file.uri) });
        return 'opened';
      },
      share: () => share(files),
      // The iOS share sheet has "Save to Files" in it; Android's may have nothing of the kind.
      save: () => (Platform.OS === 'ios' ? share(files) : copyToChosenFolder(files)),
    };
  },
};
