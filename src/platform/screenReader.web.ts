import type { ScreenReader } from './screenReader.types';

// Outside the app's root, so that it is still heard while a dialog covers the screen.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.role = 'status';
liveRegion.className = 'announcer';

export const deviceScreenReader: ScreenReader = {
  // A browser does not tell.
  watch: (listener) => listener(false),
  announce: (message) => liveRegion.replaceChildren(message),
};
