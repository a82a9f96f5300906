import type { Page } from '@playwright/test';

import type { Reading } from '../../../src/domain/readings/reading';
import { NOON } from '../../support/builders';

export const OLDEST = 'The oldest';

/** Rows of all heights, 40 a day, newest first. The last is labelled OLDEST. */
export const longRecord = (count: number): Partial<Reading>[] =>
  Array.from({ length: count }, (_, n) => ({
    instant: NOON - n * 36 * 60_000,
    value: n % 25 ? 3000 : 9000,
    note: n % 10 ? null : 'Moved to the walk-in',
    ...(n === count - 1 && { label: OLDEST }),
  }));

/** Scrolls View Readings down by that much, lets a frame be drawn, and tells what is in view. */
export const scrollBy = (page: Page, pixels: number) =>
  page.evaluate(
    async ([distance, oldest]) => {
      const list = document.querySelector('[data-testid=reading-list]')!;
      list.scrollTop += distance;
      await new Promise(requestAnimationFrame);
      const view = list.getBoundingClientRect();
      let [covered, blank, atOldest] = [view.top, 0, false];
      for (const line of list.querySelectorAll('[data-testid=reading-row], [data-testid=day-heading]')) {
        const { top, bottom } = line.getBoundingClientRect();
        if (bottom < view.top || top > view.bottom) continue;
        blank = Math.max(blank, top - covered);
        covered = bottom;
        atOldest = line.textContent!.startsWith(oldest);
      }
      // A gap that a row would fit in.
      const isBlank = Math.max(blank, view.bottom - covered) > 56;
      return { isBlank, atOldest, offset: list.scrollTop, elements: list.querySelectorAll('*').length };
    },
    [pixels, OLDEST] as const,
  );
