import type { MessageKey } from '@/lib/text/problem';

import type { Step } from '../types';
import { beforeStart, expecting, inPage } from './device';

// These stand between the release build and SQLite's worker.

declare global {
  /** The database gets no message while the page's text matches this. */
  var stalledBy: RegExp | undefined;
}

/** Runs in the page. */
function stallWhile(pattern: string): void {
  const POLL_MS = 20;
  const isFirst = !window.stalledBy;
  window.stalledBy = new RegExp(pattern);
  if (!isFirst) return;
  const { postMessage } = Worker.prototype;
  const held: (() => void)[] = [];
  const pass = (): void => {
    while (held.length > 0 && !stalledBy!.test(document.body.textContent)) held.shift()!();
  };
  setInterval(pass, POLL_MS);
  Worker.prototype.postMessage = function (message) {
    held.push(() => postMessage.call(this, message));
    pass();
  };
}

const stalling =
  (pattern: string | null): Step =>
  (visit) => {
    visit.holding = pattern !== null;
    return inPage(stallWhile, pattern ?? '(?!)')(visit);
  };

/** Keeps long work at its present step, however fast the machine is. */
export const stall = stalling('');
export const resume = stalling(null);

export const stallAt =
  (key: MessageKey): Step =>
  (visit) =>
    stalling(visit.words(key))(visit);

export const fillStorage = inPage(() => {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (JSON.stringify(message).includes('COMMIT')) throw new DOMException('No room', 'QuotaExceededError');
    postMessage.call(this, message);
  };
});

/** Runs in the page. */
function refuseAll(): void {
  Worker.prototype.postMessage = () => {
    throw new Error('The disk is broken');
  };
}

export const breakDatabase = [expecting(/The disk is broken/), inPage(refuseAll)];
export const withBrokenDatabase = [expecting(/The disk is broken/), beforeStart(refuseAll)];

export const withNewerDatabase = beforeStart(() => {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const text = JSON.stringify(message).replace('"PRAGMA user_version"', '"SELECT 999 AS user_version"');
    postMessage.call(this, JSON.parse(text));
  };
});
