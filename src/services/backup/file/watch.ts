/** How a screen follows long work, and stops it. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

/** Passes the pages on and counts their entries. It throws once it is told to stop. */
export async function* watched<Page extends unknown[]>(
  pages: AsyncIterable<Page>,
  total: number,
  { signal, onProgress }: Watch,
) {
  let done = 0;
  onProgress?.(done, total);
  for await (const page of pages) {
    if (signal?.aborted) throw new Error('stopped');
    yield page;
    onProgress?.((done += page.length), total);
  }
}
