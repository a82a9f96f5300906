import type { DocumentPickerResult } from 'expo-document-picker';

import { disk } from './expo-file-system';

/** The content of the file that the user will choose. Null is a cancel. */
export const picker = { choice: null as string | Uint8Array | null };

let open = false;
let copies = 0;

/** It copies the whole file to the cache, need not know its size or type, and cannot be opened twice. */
export async function getDocumentAsync(): Promise<DocumentPickerResult> {
  if (open) throw new Error('Different document picking in progress. Await other document picking first.');
  open = true;
  await Promise.resolve();
  open = false;
  if (picker.choice === null) return { canceled: true, assets: null };
  const uri = `file:///cache/DocumentPicker/${++copies}.json`;
  disk.put(uri, picker.choice);
  const asset = { uri, name: 'checklist.json', mimeType: 'application/octet-stream', lastModified: 0 };
  return { canceled: false, assets: [asset] };
}
