import type { Printout } from '../domain/export/print/paper';

export interface Printer {
  /** Opens the system's print dialog. No system tells whether anything was printed, and a cancel is no fault. */
  print(printout: Printout): Promise<void>;
}
