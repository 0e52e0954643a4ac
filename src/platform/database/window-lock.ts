import type { HandOver } from './types';

const NAME = 'notchbook-database';
const HAND_OVER_WAIT_MS = 10_000;

let held = false;

/** Returns whether it got the lock. It is held until the page closes, since SQLite's worker keeps its files as long. */
export function holdLock(options: LockOptions): Promise<boolean> {
  if (held) return Promise.resolve(true);
  return new Promise((resolve) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        held = lock !== null;
        resolve(held);
        return held && new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

export const handOver: HandOver = {
  async request() {
    const channel = new BroadcastChannel(NAME);
    const refusal = new AbortController();
    channel.onmessage = ({ data }) => data === 'busy' && refusal.abort();
    // Queued first, so that the other window cannot take the lock back as it reloads.
    const granted = holdLock({ signal: AbortSignal.any([refusal.signal, AbortSignal.timeout(HAND_OVER_WAIT_MS)]) });
    channel.postMessage('release');
    const answer = (await granted) ? 'granted' : refusal.signal.aborted ? 'busy' : 'silent';
    channel.close();
    return answer;
  },
  onRequest(release) {
    const channel = new BroadcastChannel(NAME);
    channel.onmessage = async ({ data }) => {
      if (data !== 'release') return;
      // Only a reload ends SQLite's worker.
      if (await release()) location.reload();
      else channel.postMessage('busy');
    };
    return () => channel.close();
  },
};
