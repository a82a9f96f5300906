import { MOST_RETRIES, type LinkState, type ProbeFault } from '../../domain/measuring/probe';
import type { Target } from '../drivers';
import type { Scope } from '../scope';
import { runSession, type Ending, type SessionParts } from './session';

/** Doubles with each try, which leaves time to walk back into range or to switch the probe on. */
const FIRST_PAUSE_MS = 1000;

/** All that is known only while connected. */
export const DISCONNECTED = {
  sample: null,
  fault: null,
  retry: 0,
  battery: null,
  caution: null,
  unitCheck: 'settled',
  canIdentify: false,
} satisfies Partial<LinkState>;

interface RetryParts extends SessionParts {
  /** After the last try. `endings` holds how each session of the outage ended. */
  onGiveUp(endings: Ending[]): void;
}

/** Runs one session after another: up to three more for each outage, counted afresh only after a sample. */
export function keepConnected(target: Target, scope: Scope, parts: RetryParts) {
  let endings: Ending[] = [];

  function onEnd(ending: Ending) {
    parts.onEnd(ending);
    if (!scope.open) return;
    const retry = endings.push(ending);
    if (retry > MOST_RETRIES || ending === 'unknownDevice') return parts.onGiveUp(endings);
    const pause = scope.child();
    // After a restart, Android cannot reach a probe with a random address until a scan has heard it.
    if (ending === 'unreachable') parts.scanner?.sweep(pause);
    pause.after(FIRST_PAUSE_MS * 2 ** (retry - 1), () => {
      pause.close();
      connect();
    });
    parts.show({ ...DISCONNECTED, status: 'lost', retry });
  }

  function onSample() {
    endings = [];
    parts.onSample();
  }

  const connect = () => runSession(target, scope, { ...parts, onEnd, onSample });
  connect();
}

/** Why the link gave up, where more can be said than "Lost". */
export function explainOutage(endings: Ending[], hasChooser: boolean): ProbeFault | null {
  if (endings.includes('unknownDevice')) return hasChooser ? 'chooseAgain' : 'pairAgain';
  if (endings.at(-1) === 'silent') return 'silent';
  return endings.includes('shutdown') ? 'switchedOff' : null;
}
