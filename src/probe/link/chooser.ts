import { PROBE_FILTERS, PROBE_SERVICES, type Target } from '../drivers';
import { serialInName } from '../drivers/serial';
import type { Memory } from './memory';
import type { ChooserFilter, ChooserFinder } from '../transports/transport';

const UNNAMED = 'Unnamed device';

const identityIn = (name: string) => serialInName(name) ?? name;

/** Null if the user picks nothing. */
export async function chooseDevice(finder: ChooserFinder, filters: ChooserFilter[]): Promise<Target | null> {
  const chosen = await finder.choose(filters, PROBE_SERVICES);
  return chosen && { id: chosen.id, name: chosen.name || UNNAMED, driver: null };
}

/** A browser forgets its devices on a reload, and may give the same probe a new id. */
export async function chooseAgain(
  finder: ChooserFinder,
  memory: Memory,
  then: { onSame(): void; onOther(chosen: Target): void },
) {
  const { probe, unitAgrees } = memory.get();
  if (!probe) return;
  const namePrefix = identityIn(probe.name);
  const filters = probe.name === UNNAMED ? PROBE_FILTERS : [{ namePrefix }];
  const chosen = await chooseDevice(finder, filters).catch(() => null);
  if (!chosen) return;
  // Nothing shows that this is the same probe, so the user's pick counts as pairing a new one.
  if (chosen.name === UNNAMED || identityIn(chosen.name) !== namePrefix) return then.onOther(chosen);

  const { [probe.id]: agrees, ...others } = unitAgrees;
  void memory.change({
    probe: { ...probe, id: chosen.id },
    unitAgrees: agrees === undefined ? others : { ...others, [chosen.id]: agrees },
  });
  then.onSame();
}
