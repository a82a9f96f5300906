import type { Page } from '@playwright/test';

import { withPageRule, type Printout } from '../../../src/domain/export/paper';

export const PAPER_SIZES = ['A4', 'Letter'] as const;

/** The pages that a print says it has. */
export const pagesIn = ({ html }: Printout) => html.split('<section>').length - 1;

/** Turns prints into PDFs, in this page. */
export function pressOn(page: Page) {
  async function show(printout: Printout) {
    await page.setViewportSize({ width: Math.ceil(printout.paper.width / 0.75), height: 800 });
    await page.setContent(withPageRule(printout), { timeout: 0 });
  }

  return {
    show,
    /** How many sheets it takes. With a path, the PDF is kept there. */
    async sheets(printout: Printout, format: (typeof PAPER_SIZES)[number], path?: string) {
      await show(printout);
      const pdf = await page.pdf({ format, landscape: printout.paper.orientation === 'landscape', path });
      return pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
    },
  };
}
