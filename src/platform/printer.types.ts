import type { Printout } from '../domain/export/paper';

export interface Printer {
  /** Opens the system's print dialog. No system tells whether anything was printed, and a cancel is no fault. */
  print(printout: Printout): Promise<void>;
}
