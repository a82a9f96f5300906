import { chromium } from 'playwright-core';

import { ensureBrowser } from '../../../scripts/browser';
import { withPageRule, type Printout } from '../../../src/domain/export/print/paper';

export const PAPER_SIZES = ['A4', 'Letter'] as const;

/** The pages that a print says it has. */
export const pagesIn = ({ html }: Printout) => html.split('<section>').length - 1;

/** A browser that turns prints into PDFs. */
export async function openPress() {
  const browser = await chromium.launch({ executablePath: ensureBrowser() });
  const page = await browser.newPage();

  async function show(printout: Printout) {
    await page.setViewportSize({ width: Math.ceil(printout.paper.width / 0.75), height: 800 });
    await page.setContent(withPageRule(printout), { timeout: 0 });
  }

  return {
    page,
    show,
    /** How many sheets it takes. With a path, the PDF is kept there. */
    async sheets(printout: Printout, format: (typeof PAPER_SIZES)[number], path?: string) {
      await show(printout);
      const pdf = await page.pdf({ format, landscape: printout.paper.orientation === 'landscape', path });
      return pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
    },
    close: () => browser.close(),
  };
}
