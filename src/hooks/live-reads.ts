import { createContext } from 'react';

import type { Reader } from '@/db/reader';
import type { Store } from '@/db/store';

const LONGEST_HOLD_MS = 200;

/** Tells whether the tab around a query is the one on show. */
export const TabShownContext = createContext<() => boolean>(() => true);

let unanswered = 0;
const held: (() => void)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function showHeld(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const show of held.splice(0)) show();
}

/**
 * Runs a read that returns how to show its answer. Answers wait for the other reads in the queue, so that a screen
 * draws once, and no drawing holds up the reads behind it.
 */
export async function readTogether(store: Store, read: (reader: Reader) => Promise<() => void>): Promise<void> {
  unanswered++;
  held.push(await store.read(read));
  if (--unanswered === 0) showHeld();
  else timer ??= setTimeout(showHeld, LONGEST_HOLD_MS);
}
