import { expect, type Locator } from '@playwright/test';

/** Where each of these pieces of an element's text starts, in the same order. */
const leftsOf = (element: Locator, pieces: string[]) =>
  element.evaluate((root, wanted) => {
    const texts: Text[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) texts.push(walker.currentNode as Text);
    return wanted.map((piece) => {
      const text = texts.find(({ data }) => data.includes(piece))!;
      const range = new Range();
      range.setStart(text, text.data.indexOf(piece));
      range.setEnd(text, text.data.indexOf(piece) + piece.length);
      return range.getBoundingClientRect().left;
    });
  }, pieces);

export async function assertLeftToRight(element: Locator, pieces: string[]) {
  await expect(async () => {
    const lefts = await leftsOf(element, pieces);
    expect(lefts).toStrictEqual([...lefts].sort((a, b) => a - b));
  }).toPass();
}

/** The texts in these rows that reach their row's edge, or come within 6 px of the text beside them. */
export const crowdedTexts = (rows: Locator) =>
  rows.evaluateAll((all) =>
    all.flatMap((row) => {
      const edge = row.getBoundingClientRect();
      const texts = [...row.querySelectorAll('div[dir]:not([aria-hidden])')].map((element) => {
        const range = new Range();
        range.selectNodeContents(element);
        // A long name or note is cut short on purpose, so only its own box is drawn.
        const cut = getComputedStyle(element).overflowX !== 'visible';
        return { text: element.textContent, box: (cut ? element : range).getBoundingClientRect() };
      });
      if (texts.length < 5) return [`only ${texts.length} parts in ${row.textContent}`];
      const touch = (a: DOMRect, b: DOMRect) =>
        a.left < b.right + 6 &&
        b.left < a.right + 6 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > a.height / 3;
      return texts.flatMap(({ text, box }, at) => [
        ...(box.left < edge.left + 8 || box.right > edge.right - 8 ? [`${text} is at the edge`] : []),
        ...texts
          .slice(at + 1)
          .flatMap((next) => (touch(box, next.box) ? `${text} touches ${next.text}` : [])),
      ]);
    }),
  );
