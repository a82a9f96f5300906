import { printAsync } from 'expo-print';

import { MARGIN_PT } from '../domain/export/printLayout';
import { hasCode } from './errorCode';
import type { Printer } from './printer.types';

// iOS takes its margins from here, and Android from the page's own style.
const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

export const devicePrinter: Printer = {
  print: (html) =>
    printAsync({ html, margins }).catch((error: unknown) => {
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }),
};
