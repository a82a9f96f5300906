import type { PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

export const printDialog = {
  outcome: 'printed' as 'printed' | 'cancelled' | 'broken',
  opened: [] as PrintOptions[],
  reset() {
    printDialog.outcome = 'printed';
    printDialog.opened = [];
  },
};

export async function printAsync(options: PrintOptions) {
  if (printDialog.outcome === 'broken') throw new Error('Error occurred while printing to PDF');
  printDialog.opened.push(options);
  // Android has already resolved by the time of a cancel.
  if (printDialog.outcome === 'cancelled' && Platform.OS === 'ios')
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
}
