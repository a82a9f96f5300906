import { printAsync, type FilePrintOptions, type PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { withPageRule, type Printout } from '../domain/export/paper';
import { hasCode } from './errorCode';
import type { Printer } from './printer.types';

/** Older WebKit ignores a page's own margins, and newer adds them to these. */
const forIos = ({ html, paper: { margin } }: Printout): PrintOptions => ({
  html,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
});

/** Without `textZoom`, which printing takes too, the print follows the phone's text size. */
const forAndroid = (printout: Printout): FilePrintOptions => ({
  html: withPageRule(printout),
  textZoom: 100,
});

export const devicePrinter: Printer = {
  print: (printout) =>
    printAsync({
      ...(Platform.OS === 'ios' ? forIos : forAndroid)(printout),
      orientation: printout.paper.orientation,
    }).catch((error: unknown) => {
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }),
};
