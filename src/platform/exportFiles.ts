import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DAY_MS } from '../domain/time';
import { hasCode } from './errorCode';
import type { Handover, ExportFiles } from './exportFiles.types';

/** Android's mail apps read an attachment later, so each file has a folder of its own and stays for a day. */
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
async function fill(file: File, pieces: AsyncIterable<string> | string[]) {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    for await (const piece of pieces) handle.writeBytes(encoder.encode(piece));
  } finally {
    handle.close();
  }
}

async function copyToChosenFolder(file: File, name: string, mimeType: string): Promise<Handover> {
  let copy: File | undefined;
  try {
    copy = (await Directory.pickDirectoryAsync()).createFile(name, mimeType);
    copy.write(await file.bytes());
    return 'saved';
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    copy?.delete();
    throw error;
  }
}

export const deviceExportFiles: ExportFiles = {
  async write(name, mimeType, pieces) {
    const folder = freshFolder();
    const file = new File(folder, 'unfinished');
    try {
      await fill(file, pieces);
      file.rename(name);
    } catch (error) {
      folder.delete();
      throw error;
    }

    const share = () => shareAsync(file.uri, { mimeType, dialogTitle: name }).then((): Handover => 'opened');
    return {
      name,
      async mail({ to, subject, body }) {
        if (!(await isAvailableAsync())) return 'noMailAccount';
        await composeAsync({ recipients: to, subject, body, attachments: [file.uri] });
        return 'opened';
      },
      share,
      // The iOS share sheet has "Save to Files" in it; Android's may have nothing of the kind.
      save: Platform.OS === 'ios' ? share : () => copyToChosenFolder(file, name, mimeType),
    };
  },
};
