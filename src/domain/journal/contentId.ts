import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A version 8 UUID made from JSON, so that whoever makes the same entry gives it the same id. */
export const contentId = (...content: unknown[]) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
