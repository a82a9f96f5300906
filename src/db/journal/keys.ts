// Pieces of SQL for the keys that stand for profiles and for repeated text.

/** A profile's key, from any of its ids. */
export const profileKey = (id = '?') => `(SELECT profile FROM profile_ids WHERE profile_ids.id = ${id})`;

export const wordKey = (text = '?') => `(SELECT key FROM words WHERE text = ${text})`;

export const wordAt = (column: string) => `(SELECT text FROM words WHERE key = ${column})`;

export const LAST_SEQ = '(SELECT seq FROM last_seq)';
