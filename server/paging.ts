/** Takes the rows of a query that asked for one more than the limit, which tells whether a page follows. */
export function cutPage<Row extends { id: string }>(found: Row[], limit: number) {
  const rows = found.slice(0, limit);
  return { rows, next: found.length > limit ? rows[limit - 1]!.id : null };
}
