const CHUNK = 500;

/** Both databases limit the values of one statement. */
export const inChunks = <Item>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / CHUNK) }, (_, n) => items.slice(n * CHUNK, (n + 1) * CHUNK));

/** The first rows, up to and including the one that reaches the size. */
export function withinSize<Row extends { size: number }>(rows: Row[], most: number): Row[] {
  let before = 0;
  return rows.filter(({ size }) => (before += size) - size < most);
}

/** In characters. A page of the GET routes ends early rather than pass it by more than one record. */
export const PAGE_SIZE = 8 * 1024 * 1024;

/** What to pass as `after`, when the query asked for one more than the limit to tell whether a page follows. */
export const nextAfter = (page: { id: string }[], found: unknown[]) =>
  found.length > page.length ? page.at(-1)!.id : null;
