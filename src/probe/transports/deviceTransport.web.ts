import type { RadioBlock, Remedy } from '../../domain/measuring/probe';
import { TransportError, type ChooserFilter, type ChooserFinder, type Transport } from './transport';
import type { WebBluetooth, WebDevice, WebFilter } from './webBluetooth.types';
import { connectWeb } from './webConnection';

function stepsFor(block: RadioBlock): Remedy['steps'] {
  if (block === 'refused') return 'allowInBrowser';
  if (block !== 'unsupported') return 'turnOnForBrowser';
  if (!globalThis.isSecureContext) return 'useHttps';
  return /X11.*Linux.*Chrome\//.test(navigator.userAgent) ? 'linuxFlag' : 'useChrome';
}

const bluetooth = () => (navigator as { bluetooth?: WebBluetooth }).bluetooth;

/** The devices chosen since the page loaded. */
const chosen = new Map<string, WebDevice>();

function webFilter(filter: ChooserFilter): WebFilter {
  if ('namePrefix' in filter) return filter;
  if ('service' in filter) return { services: [filter.service] };
  return { manufacturerData: [{ companyIdentifier: filter.companyId }] };
}

const choose: ChooserFinder['choose'] = async (filters, optionalServices) => {
  const api = bluetooth();
  if (!api) throw new TransportError('unsupported');
  const shown = filters.length ? { filters: filters.map(webFilter) } : { acceptAllDevices: true };
  try {
    const device = await api.requestDevice({ ...shown, optionalServices });
    chosen.set(device.id, device);
    return { id: device.id, name: device.name ?? null };
  } catch (error) {
    const { name, message } = error as Error;
    // A closed chooser and a blocked one share a name, and differ only in their words.
    if (name === 'SecurityError' || /denied|disabled/i.test(message)) throw new TransportError('refused');
    if (name === 'NotFoundError') return null;
    throw error;
  }
};

/** Some browsers also remember the devices that were chosen before a reload. */
async function deviceWith(id: string): Promise<WebDevice> {
  const api = bluetooth();
  const device = chosen.get(id) ?? (await api?.getDevices?.().catch(() => []))?.find((one) => one.id === id);
  if (!device) throw new TransportError('unknownDevice');
  return device;
}

export const deviceTransport: Transport = {
  finder: { kind: 'chooser', choose },
  // The chooser is the browser's permission prompt.
  requestAccess: async () => undefined,
  async radioState() {
    const api = bluetooth();
    if (!api) return 'unsupported';
    return (await api.getAvailability?.()) === false ? 'off' : 'ready';
  },
  onRadioChange: (listener) => bluetooth()?.addEventListener?.('availabilitychanged', listener),
  connect: async (id, scope, onDrop) => connectWeb(await deviceWith(id), scope, onDrop),
  // A page cannot open the browser's settings or the system's.
  remedyFor: (block) => ({ steps: stepsFor(block) }),
  openSettings: () => undefined,
};
