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

const PAGES_AT_ONCE = 10;

/** A browser prints a whole document, so the record gets one of its own, in a frame where no script may run. */
export const devicePrinter: Printer = {
  async print(printout) {
    const [head, ...pages] = withPageRule(printout).split(/(?=<section>)/);
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      // The frame is never seen, so only the print dialog need lay its pages out.
      srcdoc: head!.replace('</style>', '@media screen { body { display: none } }</style>'),
      inert: true,
    });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    // Given a year of pages at once, the browser would stop for half a second to read them.
    while (pages.length > 0) {
      frame.contentDocument!.body.insertAdjacentHTML('beforeend', pages.splice(0, PAGES_AT_ONCE).join(''));
      if (pages.length > 0) await new Promise((resume) => setTimeout(resume));
    }
    frame.contentWindow?.print();
    removeOnceBackInTheApp(frame);
  },
};
