import type { MailMessage } from '../../src/domain/export/mail';
import type { ReadingFilter } from '../../src/domain/reading';
import type { Unit } from '../../src/domain/temperature';
import type { Outbox } from '../../src/platform/outbox.types';
import type { Core } from '../../src/services/core';
import { createExports } from '../../src/services/exports';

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
export function createFakeOutbox(): Outbox & { handed: HandedFile[] } {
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
    outbox: createFakeOutbox(),
    printer: { printed, print: async (html: string) => void printed.push(html) },
  };
}

export const wholeCsv = (core: Core, filter: ReadingFilter, unit: Unit) =>
  joined(createExports(core, createFakeOutlets()).csvPieces(filter, unit));
