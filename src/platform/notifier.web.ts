import type { TaskLink } from '../domain/day/reminders';
import type { Notifier } from './notifier.types';

const ACCESS = { granted: 'granted', default: 'unasked', denied: 'refused' } as const;

// A page that is not served over https has neither.
const worker =
  'Notification' in window ? (navigator.serviceWorker as ServiceWorkerContainer | undefined) : undefined;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

async function cancel(id: string) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export const deviceNotifier: Notifier = {
  needsOpenApp: true,
  access: async () => (worker ? ACCESS[Notification.permission] : 'refused'),
  ask: async () => void (await Notification.requestPermission()),
  openSettings: null,
  allowExactTimes: null,
  pending: async () => [...timers.keys()],

  async schedule(tag, { instant, title, body, link }) {
    // On Android only a service worker may show one. It passes a tap back as a message.
    const show = async () => (await worker?.ready)?.showNotification(title, { body, tag, data: { link } });
    clearTimeout(timers.get(tag));
    timers.set(
      tag,
      setTimeout(() => void show().catch(() => {}), instant - Date.now()),
    );
  },

  cancel,

  onOpened(listener) {
    const take = ({ data }: MessageEvent<{ link?: TaskLink } | null>) => data?.link && listener(data.link);
    worker?.addEventListener('message', take);
    return () => worker?.removeEventListener('message', take);
  },
};
