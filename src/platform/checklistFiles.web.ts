import { getDocumentAsync } from 'expo-document-picker';

import type { ChecklistFiles } from './checklistFiles.types';

export const deviceChecklistFiles: ChecklistFiles = {
  async pick() {
    // By default the picker reads the whole file, whatever its size.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    return {
      name: file.name,
      size: () => file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      bytesAt: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
  // No other program can open a file in a web page.
  onOpened: () => () => {},
};
