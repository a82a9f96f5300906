import type { ReadingCounts } from '../readings/reading';

/** Lengths are points. */
export interface Paper {
  orientation: 'portrait' | 'landscape';
  margin: number;
  /** What fits inside the margins on both A4 and US Letter, also in WebKit, which prints 7% larger. */
  width: number;
  height: number;
  font: number;
  line: number;
  /** A cell's padding. */
  across: number;
  down: number;
}

export const UPRIGHT: Paper = {
  orientation: 'portrait',
  margin: 36,
  width: 505,
  height: 670,
  font: 9,
  line: 11.5,
  across: 4,
  down: 2.5,
};

export const SIDEWAYS: Paper = {
  orientation: 'landscape',
  margin: 24,
  width: 696,
  height: 526,
  font: 7.5,
  line: 9,
  across: 3,
  down: 0.75,
};

/** The page says nothing of its margins, because the systems do not all take them from there. */
export interface Printout {
  paper: Paper;
  html: string;
}

/** For a system that takes the margins and the way up from the page's own style. */
export const withPageRule = ({ paper, html }: Printout) =>
  html.replace('<style>', `<style>@page { size: ${paper.orientation}; margin: ${paper.margin}pt }`);

/** A piece of a page, and the most that it takes of the page's height. */
export interface Block {
  html: string;
  height: number;
}

/** `head` opens the table, and is repeated on each page that its rows run to. */
export interface Table {
  head: Block;
  rows: Block[];
}

export const escape = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

export type PrintLayout = 'list' | 'weekSheet';

/** In readings, as one web view lays a whole print out at once. A busy kitchen's year fits on week sheets. */
export const MOST_PRINTED: Record<PrintLayout, number> = { list: 5000, weekSheet: 120_000 };

/** Missed checks fill pages too. */
export const MOST_PAGES = 1000;

export const printedCount = ({ total, deleted }: ReadingCounts) => total + deleted;
