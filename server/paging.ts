const CHUNK = 500;

/** Both databases limit the values of one statement. */
export const inChunks = <Item>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / CHUNK) }, (_, n) => items.slice(n * CHUNK, (n + 1) * CHUNK));

/** The first rows, up to and with the one that fills the size. */
export function withinSize<Row extends { size: number }>(rows: Row[], most: number): Row[] {
  let before = 0;
  return rows.filter(({ size }) => (before += size) - size < most);
}

/** Takes the rows of a query that asked for one more than the limit, which tells whether a page follows. */
export function cutPage<Row extends { id: string }>(found: Row[], limit: number) {
  const rows = found.slice(0, limit);
  return { rows, next: found.length > limit ? rows[limit - 1]!.id : null };
}
