import type { FilePrintOptions, PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

export const printDialog = {
  outcome: 'printed' as 'printed' | 'cancelled' | 'broken',
  opened: [] as PrintOptions[],
  /** The phone's own, in percent. */
  textSize: 100,
  reset() {
    printDialog.textSize = 100;
    printDialog.outcome = 'printed';
    printDialog.opened = [];
  },
};

/** What each system makes of the options. WebKit adds the page's margins to the given ones; Android has only the page's. */
export function sheetOf({
  html,
  margins,
  textZoom,
  orientation = 'portrait',
}: PrintOptions & FilePrintOptions) {
  const own = Number(/@page {[^}]*margin: (\d+)pt/.exec(html!)?.[1] ?? 0);
  return Platform.OS === 'ios'
    ? { orientation, margin: own + (margins?.top ?? 0), textZoom: 100 }
    : { orientation, margin: own, textZoom: textZoom ?? printDialog.textSize };
}

export async function printAsync(options: PrintOptions) {
  if (printDialog.outcome === 'broken') throw new Error('Error occurred while printing to PDF');
  printDialog.opened.push(options);
  // Android has already resolved by the time of a cancel.
  if (printDialog.outcome === 'cancelled' && Platform.OS === 'ios')
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
}
