// The only code that released migrations share with the app, so it never changes and imports nothing of ours.
// A phone and a server each turn their own copy of 1.0.0's records into entries, and must arrive at the same ids.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A version 8 UUID made from JSON, so that whoever makes the same entry gives it the same id. */
export const contentId = (...content: unknown[]) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** A reading that carries its note and deletion mark itself, as in 1.0.0 and in `POST /readings`. */
export interface MarkedReading {
  id: string;
  profileId: string;
  instant: number;
  offsetMin: number;
  note: string | null;
  deleted: boolean;
}

/** Such a note and mark say neither who nor when, so their entries bear the reading's own time. */
export function unsignedAmendments({ id, profileId, instant, offsetMin, note, deleted }: MarkedReading) {
  const amending = { profileId, instant, offsetMin, about: id };
  return [
    ...(note ? [{ id: contentId('note', id, note), kind: 'note', ...amending, text: note }] : []),
    ...(deleted ? [{ id: contentId('deletion', id), kind: 'deletion', ...amending }] : []),
  ];
}

/** A profile as 1.0.0 kept it: whole, with no history. */
export interface ProfileDocument {
  id: string;
  name: string;
  location: string;
  createdAt: number;
  updatedAt: number;
  users: { id: string; name: string; active: boolean }[];
  items: { id: string; label: string; unit: string; active: boolean; low: number; high: number }[];
  notes: { id: string; text: string }[];
  recipients: { id: string; email: string }[];
}

/** A document does not say what its author had seen, so its limits conflict with any other copy's. */
export function editOfDocument(document: ProfileDocument) {
  const { id: profileId, name, location, createdAt, updatedAt } = document;
  const lists = Object.entries<{ id: string }[]>({
    users: document.users.map(({ id, name, active }) => ({ id, name, active })),
    items: document.items.map(({ id, label, unit, active, low, high }) => ({
      id,
      label,
      unit,
      active,
      limits: { low, high },
    })),
    notes: document.notes.map(({ id, text }) => ({ id, text, active: true })),
    recipients: document.recipients.map(({ id, email }) => ({ id, email, active: true })),
  });
  const orders = Object.fromEntries(lists.map(([list, rows]) => [list, rows.map(({ id }) => id)]));
  const changes = [
    { list: 'heading', ids: [], set: { name, location, createdAt, ...orders } },
    ...lists.flatMap(([list, rows]) => rows.map(({ id, ...set }) => ({ list, ids: [id], set }))),
  ];
  return {
    id: contentId('document', profileId, updatedAt, changes),
    kind: 'edit' as const,
    profileId,
    instant: updatedAt,
    offsetMin: 0,
    origin: 'document',
    replaces: [],
    changes,
  };
}
