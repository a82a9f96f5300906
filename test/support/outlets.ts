import type { MailMessage } from '../../src/domain/export/mail';
import type { ReadingFilter } from '../../src/domain/reading';
import type { Unit } from '../../src/domain/temperature';
import { createDateStyle } from '../../src/domain/time';
import type { ExportFiles } from '../../src/platform/exportFiles.types';
import type { Core } from '../../src/services/core';
import { createExports } from '../../src/services/exports';

const DATES = createDateStyle('en-GB', true);

async function joined(pieces: AsyncIterable<string> | string[]) {
  let text = '';
  for await (const piece of pieces) text += piece;
  return text;
}

interface HandedFile {
  by: 'mail' | 'share' | 'save';
  name: string;
  mimeType: string;
  text: string;
  message?: MailMessage;
}

/** `handed` lists each file that left the app. */
export function createFakeExportFiles(): ExportFiles & { handed: HandedFile[] } {
  const handed: HandedFile[] = [];
  return {
    handed,
    async write(name, mimeType, pieces) {
      const text = await joined(pieces);
      const hand = (by: HandedFile['by']) => async (message?: MailMessage) => {
        handed.push({ by, name, mimeType, text, message });
        return 'opened' as const;
      };
      return { name, mail: hand('mail'), share: hand('share'), save: hand('save') };
    },
  };
}

export function createFakeOutlets() {
  const printed: string[] = [];
  return {
    exportFiles: createFakeExportFiles(),
    printer: { printed, print: async (html: string) => void printed.push(html) },
  };
}

/** Saves a filter's CSV, as Save to files does. */
export const saveCsv = (core: Core, exportFiles: ExportFiles, filter: ReadingFilter, unit: Unit) =>
  createExports(core, { ...createFakeOutlets(), exportFiles }).deliverCsv('save', filter, { unit, ...DATES });

export async function wholeCsv(core: Core, filter: ReadingFilter, unit: Unit) {
  const exportFiles = createFakeExportFiles();
  await saveCsv(core, exportFiles, filter, unit);
  return exportFiles.handed[0]!.text;
}
