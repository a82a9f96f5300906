import { mailtoLink } from '../domain/export/mail';
import { MINUTE_MS } from '../domain/time';
import type { Handover, ExportFiles } from './exportFiles.types';

const follow = (link: Partial<Pick<HTMLAnchorElement, 'href' | 'download' | 'target'>>) =>
  Object.assign(document.createElement('a'), link).click();

function download(file: File): Handover {
  const href = URL.createObjectURL(file);
  follow({ href, download: file.name });
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return 'downloaded';
}

export const deviceExportFiles: ExportFiles = {
  async write(name, type, pieces) {
    // The browser keeps blobs outside the page's heap.
    const parts: Blob[] = [];
    for await (const piece of pieces) parts.push(new Blob([piece]));
    const file = new File(parts, name, { type });

    return {
      name,
      async mail(message) {
        download(file);
        // A web mail service would otherwise take the place of the app.
        follow({ href: mailtoLink(message), target: '_blank' });
        return 'attachByHand';
      },
      async share() {
        try {
          await navigator.share({ files: [file] });
          return 'opened';
        } catch (error) {
          // Many browsers cannot share a file, and the rest refuse when the tap was long ago.
          return error instanceof Error && error.name === 'AbortError' ? 'cancelled' : download(file);
        }
      },
      save: async () => download(file),
    };
  },
};
