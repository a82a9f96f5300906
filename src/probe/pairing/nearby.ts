import type { NearbyDevice } from '../../domain/measuring/probe';
import type { Clock } from '../../domain/basics/time';
import { recognise, type Target } from '../drivers';
import type { Advert } from '../transports/transport';

const QUIET_AFTER_MS = 10_000;

/** The devices heard in a search, in the order first heard, so that no row moves under a finger. */
export function createNearbyList(clock: Clock) {
  const heard = new Map<string, { advert: Advert; target: Target; at: number }>();

  return {
    /** Tells whether the advert came from a probe not listed before. */
    add(latest: Advert): boolean {
      // A device may spread its name, services and maker's data over separate packets.
      const earlier = heard.get(latest.id)?.advert;
      const advert = {
        id: latest.id,
        name: latest.name ?? earlier?.name ?? null,
        // Both systems report 127 for "not known".
        rssi: latest.rssi !== null && latest.rssi < 0 ? latest.rssi : (earlier?.rssi ?? null),
        services: latest.services.length ? latest.services : (earlier?.services ?? []),
        manufacturerData: (latest.manufacturerData.length || !earlier ? latest : earlier).manufacturerData,
      };
      const target = recognise(advert);
      if (!target) return false;
      const isNew = !heard.has(target.id);
      heard.set(target.id, { advert, target, at: clock.monotonic() });
      return isNew && target.driver !== null;
    },
    targetOf: (id: string) => heard.get(id)?.target,
    clear: () => heard.clear(),
    list: (): NearbyDevice[] =>
      [...heard.values()].map(({ advert, target, at }) => ({
        id: target.id,
        name: target.name,
        isProbe: target.driver !== null,
        rssi: clock.monotonic() - at < QUIET_AFTER_MS ? advert.rssi : null,
      })),
  };
}
