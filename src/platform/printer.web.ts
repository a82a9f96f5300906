import { withPageRule } from '../domain/export/paper';
import type { Printer } from './printer.types';

/** Some browsers return from print(), and fire afterprint, while their dialog still needs the frame. */
function removeOnceBackInTheApp(frame: HTMLIFrameElement) {
  const listening = new AbortController();
  const remove = () => {
    listening.abort();
    frame.remove();
  };
  for (const event of ['click', 'keydown', 'popstate'])
    window.addEventListener(event, remove, { capture: true, signal: listening.signal });
}

/** A browser prints a whole document, so the record gets one of its own, in a frame where no script may run. */
export const devicePrinter: Printer = {
  async print(printout) {
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      // The frame is never seen, so only the print dialog need lay its pages out.
      srcdoc: withPageRule(printout).replace('</style>', '@media screen { body { display: none } }</style>'),
      inert: true,
    });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
    removeOnceBackInTheApp(frame);
  },
};
