import type { OfferedFile } from '../../src/platform/checklistFiles.types';

export const anItem = (label: string, changes: object = {}) => ({
  label,
  low: 0,
  high: 5,
  unit: 'C',
  ...changes,
});

/** The JSON of a valid file with 3 users and 5 items, neither of them in alphabetical order. */
export const aChecklist = (changes: object = {}) => ({
  profile: { name: 'Station Café', location: 'Platform 2' },
  users: ['Opener', 'Closer', 'Manager'],
  items: [
    anItem('Yoghurt'),
    anItem('Pâté'),
    anItem('Ice cream', { low: -25.5, high: -18 }),
    anItem('Gravy', { low: 135, high: 572, unit: 'F' }),
    anItem('Coleslaw', { low: -50, high: 8 }),
  ],
  notes: ['Thrown away', 'Chilled again'],
  recipients: ['audit@example.com'],
  ...changes,
});

export const fileText = (content: object) => JSON.stringify(content, null, 2);

export const fileBytes = (content: object | string) =>
  new TextEncoder().encode(typeof content === 'string' ? content : fileText(content));

export const anOfferedFile = (bytes: Uint8Array, changes: Partial<OfferedFile> = {}): OfferedFile => ({
  size: () => bytes.length,
  bytes: async () => bytes,
  bytesAt: async (start, length) => bytes.subarray(start, start + length),
  release() {},
  ...changes,
});
