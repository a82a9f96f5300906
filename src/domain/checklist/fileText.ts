export const EMPTY_FILE = 'The file is empty.';

/** Null for anything but UTF-8 text. UTF-16 of plain letters is valid UTF-8, and is known by its zeros. */
export function decodeText(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) return null;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
