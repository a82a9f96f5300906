import type { MailMessage } from '../../src/domain/export/mail';
import type { Printout } from '../../src/domain/export/paper';
import type { ReadingFilter } from '../../src/domain/readings/reading';
import type { Unit } from '../../src/domain/basics/temperature';
import type { ExportFiles, FileToWrite } from '../../src/platform/exportFiles.types';
import type { Core } from '../../src/services/core';
import { createExports } from '../../src/services/export';
import { displayIn } from './language';

async function whole({ name, mimeType, pieces }: FileToWrite) {
  const parts: Uint8Array[] = [];
  for await (const piece of pieces) parts.push(typeof piece === 'string' ? Buffer.from(piece) : piece);
  const bytes = Buffer.concat(parts);
  return { name, mimeType, bytes, text: bytes.toString() };
}

type WholeFile = Awaited<ReturnType<typeof whole>>;
type HandedFile = WholeFile & { by: 'mail' | 'share' | 'save'; message?: MailMessage };

/** `handed` lists each file that left the app. */
export function createFakeExportFiles(): ExportFiles & { handed: HandedFile[] } {
  const handed: HandedFile[] = [];
  return {
    handed,
    async write(...wanted) {
      const files: WholeFile[] = [];
      for (const file of wanted) files.push(await whole(file));
      const hand = (by: HandedFile['by']) => async (message?: MailMessage) => {
        handed.push(...files.map((file) => ({ ...file, by, message })));
        return 'opened' as const;
      };
      return { mail: hand('mail'), share: hand('share'), save: hand('save') };
    },
  };
}

export function createFakeOutlets() {
  const printed: string[] = [];
  return {
    exportFiles: createFakeExportFiles(),
    printer: { printed, print: async ({ html }: Printout) => void printed.push(html) },
  };
}

/** Saves a filter's CSV, as Save to files does. */
export const saveCsv = (core: Core, exportFiles: ExportFiles, filter: ReadingFilter, unit: Unit) =>
  createExports(core, { ...createFakeOutlets(), exportFiles }).deliverCsv(
    'save',
    filter,
    displayIn('en', unit),
  );

export async function wholeCsv(core: Core, filter: ReadingFilter, unit: Unit) {
  const exportFiles = createFakeExportFiles();
  await saveCsv(core, exportFiles, filter, unit);
  return exportFiles.handed[0]!.text;
}
