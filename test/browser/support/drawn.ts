import { expect, type Locator } from '@playwright/test';

/** Where each of these pieces of an element's text is drawn, in the same order. */
export const boxesOf = (element: Locator, pieces: string[]) =>
  element.evaluate((root, wanted) => {
    const texts: Text[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) texts.push(walker.currentNode as Text);
    return wanted.map((piece) => {
      const text = texts.find(({ data }) => data.includes(piece))!;
      const range = new Range();
      range.setStart(text, text.data.indexOf(piece));
      range.setEnd(text, text.data.indexOf(piece) + piece.length);
      const { left, right } = range.getBoundingClientRect();
      return { left, right, lines: new Set([...range.getClientRects()].map(({ top }) => top)).size };
    });
  }, pieces);

export async function assertLeftToRight(element: Locator, pieces: string[]) {
  await expect(async () => {
    const lefts = (await boxesOf(element, pieces)).map(({ left }) => left);
    expect(lefts).toStrictEqual([...lefts].sort((a, b) => a - b));
  }).toPass();
}
