/** How a screen follows long work, and stops it. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

export function stopIfAsked({ signal }: Watch) {
  if (signal?.aborted) throw new Error('stopped');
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
    stopIfAsked({ signal });
    yield page;
    onProgress?.((done += page.length), total);
  }
}
