import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { ChecklistFiles, OfferedFile } from './checklistFiles.types';

const FILE_ADDRESS = /^(content|file):/;
// iOS hands over a copy, in Documents/Inbox or in tmp/<app id>-Inbox.
const INBOX_COPY = /^file:.*[/-]Inbox\/[^/]+$/;

/** An attachment on Android can only be read whole. A backup of a million readings is within this. */
const LARGEST_ATTACHMENT = 64e6;

function offer(uri: string, isCopy: boolean): OfferedFile {
  const isAttachment = uri.startsWith('content:');
  let whole: Promise<Uint8Array> | undefined;
  const bytes = () => (whole ??= new File(uri).bytes());
  return {
    name: isAttachment ? undefined : new File(uri).name,
    size: () => new File(uri).size,
    bytes,
    async bytesAt(start, length) {
      if (isAttachment && (whole || new File(uri).size <= LARGEST_ATTACHMENT))
        return (await bytes()).subarray(start, start + length);
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      if (isCopy) new File(uri).delete();
    },
  };
}

// The system repeats the launching address whenever it is asked, and iOS sends it as an event too.
const opened = new Set<string>();

export const deviceChecklistFiles: ChecklistFiles = {
  async pick() {
    // Mail apps and file providers often type a .json file as plain bytes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? { ...offer(assets[0].uri, true), name: assets[0].name } : null;
  },

  onOpened(listener) {
    let listening = true;
    const hear = (url: string) => {
      opened.add(url);
      if (FILE_ADDRESS.test(url)) listener(offer(url, Platform.OS === 'ios' && INBOX_COPY.test(url)));
    };
    const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
    void Linking.getInitialURL().then((url) => {
      if (listening && url && !opened.has(url)) hear(url);
    });
    return () => {
      listening = false;
      subscription.remove();
    };
  },
};
