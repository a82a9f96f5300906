import type { Printer } from './printer.types';

const FRAME_ID = 'print-frame';

/** A browser prints a whole document, so the record gets one of its own, in a frame where no script may run. */
export const devicePrinter: Printer = {
  async print(html) {
    // Some browsers return from print() while the dialog still needs the frame, so it stays until the next time.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      inert: true,
    });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
