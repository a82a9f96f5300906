import { createStore } from 'zustand/vanilla';

import type { NearbyDevice } from '../../domain/measuring/probe';
import { chooseDevice } from '../link/chooser';
import type { LinkParts, PairOutcome, ProbeLink } from '../link/link';
import { PROBE_FILTERS, type Target } from '../drivers';
import { createNearbyList } from './nearby';
import { createScope, type Scope } from '../scope';
import { faultOf, isRadioFault, type ChooserFinder } from '../transports/transport';

const LIST_REFRESH_MS = 1000;

type Problem = 'notAProbe' | 'unreachable' | 'notSaved' | 'notForgotten' | 'noList' | 'noAnswer';

interface PairingState {
  /** `waiting` while the system holds back the scan. */
  search: 'idle' | 'scanning' | 'waiting';
  nearby: NearbyDevice[];
  /** The id of the device being tried. */
  trying: string | null;
  /** A probe has been paired since the screen opened. */
  paired: boolean;
  problem: { code: Problem; name?: string } | null;
}

const IDLE: PairingState = { search: 'idle', nearby: [], trying: null, paired: false, problem: null };

/** Finding, changing and forgetting the probe. */
export function createPairing(link: ProbeLink, { clock, transport, memory }: LinkParts) {
  const { radio, presence, scanner, pair, restart } = link.forPairing;
  const store = createStore(() => IDLE);
  const nearby = createNearbyList(clock);
  let wanted = false;
  let scan: Scope | null = null;
  let latestTry: Promise<PairOutcome> | null = null;

  /** Scanning pauses while connecting, which it disturbs on some phones, and resumes by itself after any block. */
  function updateScan() {
    const due =
      wanted && !store.getState().trying && presence.store.getState() && radio.store.getState() === 'ready';
    if (!due) {
      scan?.close();
      scan = null;
      store.setState({ search: 'idle' });
    } else if (!scan && scanner) {
      scan = createScope(clock);
      const showList = () => store.setState({ nearby: nearby.list() });
      scan.every(LIST_REFRESH_MS, showList);
      scanner.listen(scan, {
        onAdvert: (advert) => nearby.add(advert) && showList(),
        onScanning: (scanning) => store.setState({ search: scanning ? 'scanning' : 'waiting' }),
      });
    }
  }
  radio.store.subscribe(() => {
    store.setState({ problem: null });
    updateScan();
  });
  presence.store.subscribe(updateScan);

  function endSearch(changes: Partial<PairingState>) {
    wanted = false;
    nearby.clear();
    store.setState({ ...IDLE, ...changes });
    updateScan();
  }

  async function pairWith(target: Target) {
    store.setState({ trying: target.id, paired: false, problem: null });
    updateScan();
    const thisTry = (latestTry = pair(target));
    const outcome = await thisTry;
    if (thisTry !== latestTry) return;
    const problem =
      outcome === 'paired' || outcome === 'interrupted' ? null : { code: outcome, name: target.name };
    if (outcome === 'paired' || outcome === 'notSaved') return endSearch({ paired: !problem, problem });
    store.setState({ trying: null, problem });
    updateScan();
  }

  async function choose(finder: ChooserFinder, anyDevice: boolean) {
    try {
      const chosen = await chooseDevice(finder, anyDevice ? [] : PROBE_FILTERS);
      if (chosen) await pairWith(chosen);
    } catch (error) {
      const fault = faultOf(error);
      if (isRadioFault(fault)) radio.set(fault);
      else store.setState({ problem: { code: 'noList' } });
    }
  }

  return {
    store,
    findsBy: transport.finder.kind,
    /** For as long as the pairing screen shows. Returns the way to close. */
    open() {
      // A browser tells its state without a prompt, so it can say at once that it has no Bluetooth.
      if (!scanner) void radio.look();
      const release = presence.hold();
      return () => {
        latestTry = null;
        endSearch({});
        // Location matters only to a scan.
        if (scanner && radio.store.getState() === 'locationOff') radio.refresh();
        release();
      };
    },
    /** Call it during a tap. `anyDevice` widens a chooser; a scan always lists every named device. */
    async find(anyDevice = false) {
      store.setState({ paired: false, problem: null });
      wanted = true;
      await radio.ask();
      if (transport.finder.kind === 'scan') updateScan();
      else if (radio.store.getState() === 'ready') await choose(transport.finder, anyDevice);
    },
    /** Pairs with a device from `nearby`. The earlier probe stays remembered unless this one proves to be a probe. */
    async pair(id: string) {
      const target = nearby.targetOf(id);
      if (target && store.getState().trying !== id) await pairWith(target);
    },
    async forget() {
      const { probe, unitAgrees } = memory.get();
      if (!probe) return;
      const { [probe.id]: _, ...others } = unitAgrees;
      const saved = memory.change({ probe: null, unitAgrees: others });
      restart();
      store.setState({
        paired: false,
        problem: (await saved) ? null : { code: 'notForgotten', name: probe.name },
      });
    },
    /** Tells whether the probe was asked to flash its lights. */
    async identify(): Promise<boolean> {
      const sending = link.store.getState().identify?.();
      const sent = await sending?.then(() => true).catch(() => false);
      store.setState({ problem: sent ? null : { code: 'noAnswer' } });
      return !!sent;
    },
  };
}
