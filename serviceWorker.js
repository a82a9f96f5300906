// Keeps the browser app's files, so that it opens with no connection. The build fills in their list.
import { precacheAndRoute } from 'workbox-precaching';

precacheAndRoute(self.APP_FILES, { ignoreURLParametersMatching: [/./] });

// Told nothing, Chrome asks the network for the page too while this worker wakes.
self.addEventListener('install', (event) =>
  event.addRoutes?.({ condition: { requestMode: 'navigate' }, source: 'fetch-event' }),
);
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
// A new version waits until a page that is just starting calls for it.
self.addEventListener('message', () => self.skipWaiting());

// A tap on a reminder brings the app forward, and tells it which task to open.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then((pages) => {
      for (const page of pages) page.postMessage(event.notification.data);
      return pages[0]?.focus() ?? self.clients.openWindow('/');
    }),
  );
});
