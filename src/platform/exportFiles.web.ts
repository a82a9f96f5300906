import { mailtoLink } from '../domain/export/mail';
import { MINUTE_MS } from '../domain/basics/time';
import type { ExportFiles, Handover } from './exportFiles.types';

const follow = (link: Partial<Pick<HTMLAnchorElement, 'href' | 'download' | 'target'>>) =>
  Object.assign(document.createElement('a'), link).click();

function download(files: File[]): Handover {
  for (const file of files) {
    const href = URL.createObjectURL(file);
    follow({ href, download: file.name });
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  }
  return 'downloaded';
}

export const deviceExportFiles: ExportFiles = {
  async write(...wanted) {
    const files: File[] = [];
    for (const { name, mimeType, pieces } of wanted) {
      // The browser keeps blobs outside the page's heap.
      const parts: Blob[] = [];
      for await (const piece of pieces) parts.push(new Blob([piece]));
      files.push(new File(parts, name, { type: mimeType }));
    }

    return {
      async mail(message) {
        download(files);
        // A web mail service would otherwise take the place of the app.
        follow({ href: mailtoLink(message), target: '_blank' });
        return 'attachByHand';
      },
      async share() {
        try {
          await navigator.share({ files });
          return 'opened';
        } catch (error) {
          // Many browsers cannot share a file, and the rest refuse when the tap was long ago.
          return error instanceof Error && error.name === 'AbortError' ? 'cancelled' : download(files);
        }
      },
      save: async () => download(files),
    };
  },
};
